import { useId, type CSSProperties, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { colors, radius, size, space, typeScale } from "@/theme/tokens";

import { FieldFrame, fieldStyles } from "./FieldFrame";

type Props = {
  type: "date" | "time";
  label: string;
  value: string | null;
  onChange: (value: string | null) => void;
  max?: string;
  hint?: string;
  error?: string | null;
  /** Beside the input. */
  children?: ReactNode;
};

/** The browser's own date or time input, in our look. Only web twins import it. */
export function BrowserField({
  label,
  value,
  onChange,
  hint,
  error,
  children,
  ...input
}: Props): ReactElement {
  const messageId = useId();
  return (
    <FieldFrame label={label} hint={hint} error={error} messageId={messageId}>
      <View style={fieldStyles.row}>
        <input
          {...input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? messageId : undefined}
          value={value ?? ""}
          onChange={(event) => onChange(event.target.value || null)}
          style={{
            ...inputStyle,
            color: value ? colors.text.main : colors.text.faint,
            border: `1px solid ${error ? colors.text.accent : colors.line.outline}`,
          }}
        />
        {children}
      </View>
    </FieldFrame>
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  minWidth: 0,
  minHeight: size.button,
  boxSizing: "border-box",
  padding: `0 ${space.lg}px`,
  borderRadius: radius.field,
  background: colors.surface.field,
  fontFamily: typeScale.body.fontFamily,
  fontSize: typeScale.body.fontSize,
};
