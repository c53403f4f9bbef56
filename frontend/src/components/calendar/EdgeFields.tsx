import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";

import type { Edge } from "@date-record/core/calendar/span";

import { DateField } from "@/components/ui/DateField";
import { useHasLargeText } from "@/components/ui/layout";
import { TimeField } from "@/components/ui/TimeField";
import { space } from "@/theme/tokens";

type Props = {
  side: "start" | "end";
  edge: Edge;
  allDay: boolean;
  onChange: (edge: Edge) => void;
  /** The form's errors, by field. */
  errors: Readonly<Record<string, string>>;
};

/** The date and time of an entry's start or end. */
export function EdgeFields({ side, edge, allDay, onChange, errors }: Props): ReactElement {
  const name = side === "start" ? "Start" : "End";
  // iOS unfolds its wheels under the field, and they need the whole width.
  const wide = (useHasLargeText() || Platform.OS === "ios") && styles.wide;
  return (
    <View style={styles.row}>
      <View style={[styles.date, wide]}>
        <DateField
          label={`${name} date`}
          value={edge.date}
          error={errors[`${side}.date`] ?? errors[side]}
          onChange={(date) => onChange({ ...edge, date })}
        />
      </View>
      {!allDay && (
        <View style={[styles.time, wide]}>
          <TimeField
            label={`${name} time`}
            value={edge.time}
            error={errors[`${side}.time`]}
            onChange={(time) => onChange({ ...edge, time })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  date: { flexGrow: 1, flexBasis: 168 },
  time: { flexGrow: 1, flexBasis: 138 },
  wide: { flexBasis: "100%" },
});
