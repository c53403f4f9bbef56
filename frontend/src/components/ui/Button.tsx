import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { colors, radius, size, space } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Press } from "./Press";
import { Txt } from "./Txt";

type Props = {
  label: string;
  onPress: () => void;
  /** `link` and `danger` are bare text. */
  kind?: "primary" | "secondary" | "link" | "danger";
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers, which should contain `label`. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

const TONES = {
  primary: "onAccent",
  secondary: "main",
  link: "secondary",
  danger: "accent",
} as const;

export function Button({
  label,
  kind = "primary",
  icon,
  busy = false,
  disabled = false,
  spokenLabel,
  style,
  ...rest
}: Props): ReactElement {
  const tone = disabled ? "faint" : TONES[kind];
  return (
    <Press
      {...rest}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-label={spokenLabel ?? label}
      style={[styles.button, styles[kind], style]}
    >
      {kind === "primary" && !disabled && (
        <LinearGradient
          colors={[colors.accent.fill, colors.accent.deep]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {busy && <ActivityIndicator aria-hidden color={colors.text[tone]} />}
      {icon && !busy && <Icon name={icon} size={20} color={colors.text[tone]} />}
      <Txt variant="strong" tone={tone} centered style={styles.label}>
        {label}
      </Txt>
    </Press>
  );
}

const bare = { minHeight: size.target, paddingHorizontal: space.md };

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    overflow: "hidden",
  },
  primary: { backgroundColor: colors.surface.raised },
  secondary: { borderWidth: 1, borderColor: colors.line.outline },
  link: bare,
  danger: bare,
  label: { flexShrink: 1 },
});
