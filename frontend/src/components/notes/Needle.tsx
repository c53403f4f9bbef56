import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Txt } from "@/components/ui/Txt";
import { useHeading } from "@/hooks/useHeading";
import { colors, radius, shadows, size, space } from "@/theme/tokens";

import { DialLayer } from "./DialLayer";

type Props = { bearing: number };

/** Points from the dial's rim towards the note: by the compass, or with north at the top. */
export function Needle({ bearing }: Props): ReactElement {
  const heading = useHeading();
  const north = -(heading ?? 0);
  return (
    <>
      <DialLayer degrees={north}>
        <Txt variant="caption" tone="secondary" allowFontScaling={false} style={styles.north}>
          N
        </Txt>
      </DialLayer>
      <DialLayer testID="needle" degrees={north + bearing}>
        <View style={styles.pointer}>
          <Icon name="pointer" size={22} color={colors.text.onAccent} filled />
        </View>
      </DialLayer>
      {heading === null && (
        <Txt variant="caption" tone="faint" allowFontScaling={false} style={styles.hint}>
          North is up
        </Txt>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  north: { marginTop: size.target + space.lg },
  pointer: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.accent.fill,
    boxShadow: shadows.floating,
  },
  hint: { position: "absolute", bottom: size.target + space.xxl + space.xs },
});
