import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { colors, radius, shadows, space } from "@/theme/tokens";

import { FeltPenOutline } from "./FeltPenOutline";
import { Press } from "./Press";
import { Txt } from "./Txt";

type Props = {
  children?: ReactNode;
  eyebrow?: string;
  title?: string;
  /** The felt-pen outline, for the one card that matters most on a screen. */
  outlined?: boolean;
  /** Makes the whole card a button, which must then hold no other control. */
  onPress?: () => void;
  /** What a screen reader says for a pressable card, in place of its text. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Card({
  children,
  eyebrow,
  title,
  outlined,
  onPress,
  label,
  style,
  testID,
}: Props): ReactElement {
  const frame = { testID, style: [styles.card, outlined && styles.raised, style] };
  const content = (
    <>
      {Boolean(eyebrow || title) && (
        <View style={styles.head}>
          {eyebrow ? (
            <Txt variant="eyebrow" tone="secondary">
              {eyebrow}
            </Txt>
          ) : null}
          {title ? (
            <Txt variant="cardTitle" heading={onPress ? undefined : 2}>
              {title}
            </Txt>
          ) : null}
        </View>
      )}
      {children}
      {outlined && <FeltPenOutline />}
    </>
  );

  if (!onPress) return <View {...frame}>{content}</View>;
  return (
    <Press {...frame} onPress={onPress} aria-label={label}>
      {content}
    </Press>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.xl,
    gap: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line.hairline,
    backgroundColor: colors.surface.card,
    boxShadow: shadows.card,
  },
  raised: { backgroundColor: colors.surface.raised, borderColor: colors.clear },
  head: { gap: space.sm },
});
