import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState, type ReactElement } from "react";
import { Keyboard, Platform, View } from "react-native";

import { formatInstant } from "@/utils/format";

import { FieldFrame, fieldStyles } from "./FieldFrame";
import { PickerButton } from "./PickerButton";
import type { TimeFieldProps } from "./timeFieldProps";

// The picker deals in instants. In UTC it gives back the digits shown, whatever the phone's zone.
const PICKER_ZONE = "UTC";

export function TimeField({ label, value, onChange, error }: TimeFieldProps): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const instant = `2001-01-01T${value ?? "12:00"}:00Z`;
  const picker = {
    mode: "time",
    value: new Date(instant),
    timeZoneName: PICKER_ZONE,
    onValueChange: (_event: unknown, picked: Date) => onChange(picked.toISOString().slice(11, 16)),
  } as const;

  function choose(): void {
    Keyboard.dismiss();
    if (Platform.OS === "android") DateTimePickerAndroid.open(picker);
    else setUnfolded(!unfolded);
  }

  return (
    <FieldFrame label={label} error={error}>
      <View style={fieldStyles.row}>
        <PickerButton
          label={label}
          shown={value ? formatInstant(instant, PICKER_ZONE, "time") : "Choose a time"}
          isEmpty={!value}
          isInvalid={Boolean(error)}
          icon="clock"
          onPress={choose}
        />
      </View>
      {unfolded && <DateTimePicker {...picker} display="spinner" themeVariant="dark" />}
    </FieldFrame>
  );
}
