import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radius, type Person } from "@/theme/tokens";

import { Txt } from "./Txt";

type Props = {
  who: Person;
  /** Shows this name's first letter, on a larger dot. */
  name?: string | null;
  size?: number;
};

/** Decorative: the name belongs in the text beside it. */
export const PersonDot = memo(function PersonDot({
  who,
  name,
  size = name ? 28 : 10,
}: Props): ReactElement {
  const [initial] = name?.trim().normalize("NFC") ?? "";
  return (
    <View
      aria-hidden
      style={[styles.dot, { width: size, height: size, backgroundColor: colors.person[who] }]}
    >
      {initial ? (
        <Txt
          variant="strong"
          tone="onAccent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.46, lineHeight: size * 0.64 }}
        >
          {initial.toUpperCase()}
        </Txt>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  dot: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
