import { memo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { columnOf, type Day } from "@date-record/core/calendar/month";
import type { PlainDate } from "@date-record/core/scalars";
import { monthStart } from "@date-record/core/time";

import { IconButton } from "@/components/ui/IconButton";
import { Txt } from "@/components/ui/Txt";
import { useSpace } from "@/hooks/useJournal";
import { speak } from "@/services/screenReader";
import { weekStart } from "@/services/weekStart";
import { colors } from "@/theme/tokens";
import { formatMonth } from "@/utils/format";

import { COLUMN_PERCENT, DayCell } from "./DayCell";
import { WeekdayRow } from "./WeekdayRow";

type Props = {
  days: Day[];
  today: PlainDate;
  selected: PlainDate;
  onSelect: (date: PlainDate) => void;
};

export const MonthGrid = memo(function MonthGrid({
  days,
  today,
  selected,
  onSelect,
}: Props): ReactElement {
  const { userId } = useSpace().owner;
  const [firstDay] = useState(weekStart);
  const first = monthStart(selected);

  // Keyed by number, so that turning the month moves the cells instead of writing them anew.
  function cellOf({ date, entries, occasions }: Day, index: number): ReactElement {
    const myEntries = entries.filter((entry) => entry.authorId === userId).length;
    return (
      <DayCell
        key={index}
        date={date}
        isToday={date === today}
        isSelected={date === selected}
        myEntries={myEntries}
        theirEntries={entries.length - myEntries}
        specialDays={occasions.length}
        onSelect={onSelect}
      />
    );
  }

  function turn(months: number): void {
    const next = monthStart(first, months);
    speak(formatMonth(next));
    onSelect(next === monthStart(today) ? today : next);
  }

  return (
    <View>
      <View style={styles.head}>
        <IconButton
          icon="chevronLeft"
          label="Previous month"
          color={colors.accent.icon}
          onPress={() => turn(-1)}
        />
        <Txt variant="cardTitle" heading={2} centered style={styles.fill}>
          {formatMonth(first)}
        </Txt>
        <IconButton
          icon="chevronRight"
          label="Next month"
          color={colors.accent.icon}
          onPress={() => turn(1)}
        />
      </View>
      <WeekdayRow firstDay={firstDay} />
      <View role="radiogroup" aria-label="Day" style={styles.days}>
        <View style={{ width: `${columnOf(first, firstDay) * COLUMN_PERCENT}%` }} />
        {days.map(cellOf)}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  head: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
  days: { flexDirection: "row", flexWrap: "wrap" },
});
