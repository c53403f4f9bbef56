import { memo, useState, type ComponentProps, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
// The package's index would also load its agenda, timeline and list views.
import Calendar from "react-native-calendars/src/calendar";

import type { Day } from "@date-record/core/calendar/month";
import type { PlainDate } from "@date-record/core/scalars";
import { monthStart } from "@date-record/core/time";

import { IconButton } from "@/components/ui/IconButton";
import { Txt } from "@/components/ui/Txt";
import { useSpace } from "@/hooks/useJournal";
import { speak } from "@/services/screenReader";
import { weekStart } from "@/services/weekStart";
import { colors } from "@/theme/tokens";
import { formatMonth } from "@/utils/format";

import { DayCell, type DayMarks } from "./DayCell";
import { WeekdayRow } from "./WeekdayRow";

type Props = {
  days: Day[];
  today: PlainDate;
  selected: PlainDate;
  onSelect: (date: PlainDate) => void;
};

type CalendarProps = ComponentProps<typeof Calendar>;

const THEME = { calendarBackground: colors.clear, weekVerticalMargin: 0 };
/** The library's header words its months in English, so ours stands above the grid instead. */
const noHeader = (): null => null;

function dotColorsOf({ entries, occasions }: Day, myId: string): string[] {
  const dots = [
    occasions.length > 0 && colors.gold,
    entries.some((entry) => entry.authorId === myId) && colors.person.me,
    entries.some((entry) => entry.authorId !== myId) && colors.person.partner,
  ];
  return dots.filter((color) => color !== false);
}

export const MonthGrid = memo(function MonthGrid({
  days,
  today,
  selected,
  onSelect,
}: Props): ReactElement {
  const { userId } = useSpace().owner;
  const [firstDay] = useState(weekStart);
  const first = monthStart(selected);
  const marks = days.map((day): [PlainDate, DayMarks] => [
    day.date,
    {
      date: day.date,
      isToday: day.date === today,
      isSelected: day.date === selected,
      entryCount: day.entries.length,
      specialCount: day.occasions.length,
      dotColors: dotColorsOf(day, userId),
      onSelect,
    },
  ]);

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
      <View role="radiogroup" aria-label="Day">
        <Calendar
          key={first}
          current={first}
          firstDay={firstDay}
          hideExtraDays
          customHeader={noHeader}
          // The library hands each day its marking untouched, whatever that holds.
          dayComponent={DayCell as CalendarProps["dayComponent"]}
          markedDates={Object.fromEntries(marks) as CalendarProps["markedDates"]}
          theme={THEME}
          style={styles.grid}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  head: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
  grid: { paddingLeft: 0, paddingRight: 0 },
});
