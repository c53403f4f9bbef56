import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { colors, radius, space } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Txt } from "./Txt";

type Props = {
  label: string;
  /** Gold is for what is still pending. */
  tone?: "secondary" | "gold" | "success" | "accent";
  icon?: IconName;
  /** For a badge that has to fit a photo. */
  maxTextScale?: number;
  style?: StyleProp<ViewStyle>;
};

/** Its fill is near opaque, so it reads over a photo too. */
export function Badge({
  label,
  tone = "secondary",
  icon,
  maxTextScale,
  style,
}: Props): ReactElement {
  return (
    <View style={[styles.badge, style]}>
      {icon && <Icon name={icon} size={14} color={colors.text[tone]} />}
      <Txt variant="caption" tone={tone} maxFontSizeMultiplier={maxTextScale} style={styles.label}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line.hairline,
    backgroundColor: colors.surface.bar,
  },
  label: { flexShrink: 1 },
});
