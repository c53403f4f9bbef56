import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { colors, typeScale } from "@/theme/tokens";

type Props = TextProps & {
  variant?: keyof typeof typeScale;
  tone?: keyof typeof colors.text;
  centered?: boolean;
  /** Announces the text as a heading of this level. */
  heading?: 1 | 2 | 3;
};

export function Txt({
  variant = "body",
  tone = "main",
  centered,
  heading,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Text
      {...(heading && { role: "heading", "aria-level": heading })}
      // The hero size is already past what large text asks for, and would leave the screen.
      maxFontSizeMultiplier={variant === "hero" ? 1.2 : undefined}
      style={[variants[variant], tones[tone], centered && styles.centered, style]}
      {...rest}
    />
  );
}

// Registered, so that a browser gets them as classes and not as a style on every element.
const variants = StyleSheet.create({ ...typeScale });
const tones = StyleSheet.create(
  Object.fromEntries(Object.entries(colors.text).map(([tone, color]) => [tone, { color }])),
);
const styles = StyleSheet.create({ centered: { textAlign: "center" } });
