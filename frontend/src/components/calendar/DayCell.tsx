import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { PlainDate } from "@date-record/core/scalars";

import { Press } from "@/components/ui/Press";
import { size } from "@/theme/tokens";
import { formatCount, formatDate } from "@/utils/format";

import { DayMarks } from "./DayMarks";
import { DayNumber } from "./DayNumber";

type Props = {
  date: PlainDate;
  isToday: boolean;
  isSelected: boolean;
  myEntries: number;
  theirEntries: number;
  specialDays: number;
  onSelect: (date: PlainDate) => void;
};

/** A hair under a seventh, so that rounding never pushes a week's last day to the next row. */
export const COLUMN_PERCENT = 14.28;

function spoken({ date, isToday, myEntries, theirEntries, specialDays }: Props): string {
  const counted = (count: number, one: string, many: string): string | false =>
    count > 0 && `${formatCount(count)} ${count === 1 ? one : many}`;
  const parts = [
    isToday && "Today",
    formatDate(date, "full"),
    counted(myEntries + theirEntries, "entry", "entries"),
    counted(specialDays, "special day", "special days"),
  ];
  return parts.filter(Boolean).join(", ");
}

export const DayCell = memo(function DayCell(props: Props): ReactElement {
  const { date, isToday, isSelected, myEntries, theirEntries, specialDays, onSelect } = props;
  return (
    <Press
      still
      role="radio"
      aria-checked={isSelected}
      aria-label={spoken(props)}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <DayNumber day={Number(date.slice(8))} isToday={isToday} isSelected={isSelected} />
      {myEntries + theirEntries + specialDays > 0 && (
        <DayMarks
          isSpecial={specialDays > 0}
          hasMine={myEntries > 0}
          hasTheirs={theirEntries > 0}
        />
      )}
    </Press>
  );
});

const styles = StyleSheet.create({
  cell: { width: `${COLUMN_PERCENT}%`, alignItems: "center", minHeight: size.button, gap: 2 },
});
