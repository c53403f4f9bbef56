import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radius, size, space, typeScale } from "@/theme/tokens";

import { Txt } from "./Txt";

type Props = {
  label: string;
  /** The label is a question put to the user, so it is set as the main text. */
  asks?: boolean;
  children: ReactNode;
  hint?: string;
  error?: string | null;
  /** Shown under the field's right end. */
  aside?: ReactNode;
  /** Names the hint or error, for the input's `aria-describedby`. */
  messageId?: string;
};

/** A field's label above it, and its hint or error below. */
export function FieldFrame({
  label,
  asks,
  children,
  hint,
  error,
  aside,
  messageId,
}: Props): ReactElement {
  return (
    <View style={styles.frame}>
      <Txt variant={asks ? "strong" : "label"} tone={asks ? "main" : "secondary"}>
        {label}
      </Txt>
      {children}
      {Boolean(error || hint || aside) && (
        <View style={styles.foot}>
          <View id={messageId} style={styles.message}>
            {error ? (
              <Txt variant="small" tone="accent" role="alert" aria-live="polite">
                {error}
              </Txt>
            ) : null}
            {!error && hint ? (
              <Txt variant="small" tone="faint">
                {hint}
              </Txt>
            ) : null}
          </View>
          {aside}
        </View>
      )}
    </View>
  );
}

/** The box that every kind of field shares. */
export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: size.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.line.outline,
    backgroundColor: colors.surface.field,
  },
  // No line height: iOS sets a one-line input's text off centre with one.
  text: {
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    color: colors.text.main,
  },
  invalid: { borderColor: colors.text.accent },
  row: { flexDirection: "row", alignItems: "center", gap: space.xs },
});

const styles = StyleSheet.create({
  frame: { gap: space.sm },
  foot: { flexDirection: "row", gap: space.md },
  message: { flex: 1 },
});
