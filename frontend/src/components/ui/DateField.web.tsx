import { useId, type CSSProperties, type ReactElement } from "react";
import { View } from "react-native";

import { colors, radius, size, space, typeScale } from "@/theme/tokens";

import type { DateFieldProps } from "./dateFieldProps";
import { FieldFrame, fieldStyles } from "./FieldFrame";
import { IconButton } from "./IconButton";

/** Without a maximum, Chromium's year takes six digits. */
const LAST_PLAIN_DATE = "9999-12-31";

export function DateField({
  label,
  value,
  onChange,
  optional,
  latest = LAST_PLAIN_DATE,
  hint,
  error,
}: DateFieldProps): ReactElement {
  const messageId = useId();
  return (
    <FieldFrame label={label} hint={hint} error={error} messageId={messageId}>
      <View style={fieldStyles.row}>
        <input
          type="date"
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? messageId : undefined}
          value={value ?? ""}
          max={latest}
          onChange={(event) => onChange(event.target.value || null)}
          style={{
            ...inputStyle,
            color: value ? colors.text.main : colors.text.faint,
            border: `1px solid ${error ? colors.text.accent : colors.line.outline}`,
          }}
        />
        {optional && value ? (
          <IconButton icon="close" label="Clear the date" onPress={() => onChange(null)} />
        ) : null}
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
