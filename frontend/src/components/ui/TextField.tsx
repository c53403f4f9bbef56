import { codePointLength } from "@date-record/core/text";
import { memo, useId, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { useSteadyCallback } from "@/hooks/useSteadyCallback";
import { colors, size, space } from "@/theme/tokens";
import { formatCount } from "@/utils/format";

import { FieldFrame, fieldStyles } from "./FieldFrame";
import { Txt } from "./Txt";

// No `maxLength`: it counts UTF-16 units and drops the end of pasted text without a word.
type Props = Omit<TextInputProps, "maxLength" | "value"> & {
  label: string;
  /** See `FieldFrame`. */
  asks?: boolean;
  value: string;
  hint?: string;
  error?: string | null;
  /** In code points. Text past it is kept and flagged; the form's own check refuses it. */
  limit?: number;
  /** An `IconButton` inside the field's right end. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

/** A one-line field shows its counter only once this much of the limit is used. */
const COUNTER_FROM = 0.75;

/** A key pressed in one field of a form redraws no other. */
export function TextField({ onChangeText, ...props }: Props): ReactElement {
  const report = useSteadyCallback((text: string) => onChangeText?.(text));
  return <Field {...props} onChangeText={report} />;
}

const Field = memo(function Field({
  label,
  asks,
  hint,
  error,
  limit = Infinity,
  trailing,
  style,
  ...input
}: Props): ReactElement {
  const messageId = useId();
  const length = codePointLength(input.value);
  const excess = length - limit;
  const problem = error ?? (excess > 0 ? `Too long by ${formatCount(excess)}.` : null);
  const counted = limit < Infinity && (input.multiline || length >= limit * COUNTER_FROM);

  return (
    <FieldFrame
      label={label}
      asks={asks}
      hint={hint}
      error={problem}
      messageId={messageId}
      aside={
        counted && (
          <Txt variant="small" tone={excess > 0 ? "accent" : "faint"}>
            {formatCount(length)} / {formatCount(limit)}
          </Txt>
        )
      }
    >
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(problem)}
          aria-describedby={problem || hint ? messageId : undefined}
          accessibilityHint={problem ?? hint}
          placeholderTextColor={colors.text.faint}
          selectionColor={colors.text.accent}
          keyboardAppearance="dark"
          {...input}
          style={[
            fieldStyles.box,
            fieldStyles.text,
            input.multiline && styles.multiline,
            Boolean(trailing) && styles.beforeTrailing,
            Boolean(problem) && fieldStyles.invalid,
            style,
          ]}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </FieldFrame>
  );
});

const styles = StyleSheet.create({
  multiline: { minHeight: 112, maxHeight: 240, lineHeight: 22, textAlignVertical: "top" },
  beforeTrailing: { paddingRight: size.target + space.sm },
  trailing: { position: "absolute", top: 0, bottom: 0, right: space.xs, justifyContent: "center" },
});
