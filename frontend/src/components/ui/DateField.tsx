import type { PlainDate } from "@date-record/core/scalars";
import { plainDateAt } from "@date-record/core/time";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState, type ReactElement } from "react";
import { Keyboard, Platform, View } from "react-native";

import { today } from "@/services/timeZone";
import { formatDate } from "@/utils/format";

import type { DateFieldProps } from "./dateFieldProps";
import { FieldFrame, fieldStyles } from "./FieldFrame";
import { IconButton } from "./IconButton";
import { PickerButton } from "./PickerButton";

// The picker deals in instants. Running it in UTC keeps the device's zone out of a plain date.
const PICKER_ZONE = "UTC";
const noonOf = (date: PlainDate): Date => new Date(`${date}T12:00:00Z`);
// Given only a latest date, Android's dialog turns any date before 1970 into 1 January 1970.
const EARLIEST = noonOf("1900-01-01");

export function DateField({
  label,
  value,
  onChange,
  optional,
  latest,
  hint,
  error,
}: DateFieldProps): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const shown = value ? formatDate(value) : "Choose a date";

  const pickerAt = (date: PlainDate) => ({
    value: noonOf(date),
    minimumDate: EARLIEST,
    maximumDate: latest ? noonOf(latest) : undefined,
    timeZoneName: PICKER_ZONE,
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(plainDateAt(picked.getTime(), PICKER_ZONE)),
  });

  function choose(): void {
    Keyboard.dismiss();
    const start = value ?? today();
    if (Platform.OS === "android")
      return DateTimePickerAndroid.open({ ...pickerAt(start), mode: "date" });
    // iOS reports no tap on the day that is already highlighted, so that day counts as chosen.
    if (!value) onChange(start);
    setUnfolded(!value || !unfolded);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={fieldStyles.row}>
        <PickerButton
          label={label}
          shown={shown}
          isEmpty={!value}
          isInvalid={Boolean(error)}
          icon="calendar"
          onPress={choose}
        />
        {optional && value ? (
          <IconButton icon="close" label="Clear the date" onPress={() => onChange(null)} />
        ) : null}
      </View>
      {unfolded && value ? (
        <DateTimePicker {...pickerAt(value)} mode="date" display="spinner" themeVariant="dark" />
      ) : null}
    </FieldFrame>
  );
}
