import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { monthStart } from "@date-record/core/time";

import { Button } from "@/components/ui/Button";
import { FloatingPlus } from "@/components/ui/FloatingPlus";
import { Screen } from "@/components/ui/Screen";
import { Txt } from "@/components/ui/Txt";
import { useJournalState } from "@/hooks/useJournal";
import { useSelectedDay } from "@/hooks/useSelectedDay";
import { useSteadyCallback } from "@/hooks/useSteadyCallback";
import { useToday } from "@/hooks/useToday";
import { selectMonth } from "@/store/view/calendar";
import { colors, space } from "@/theme/tokens";
import { formatDate } from "@/utils/format";

import { DayAgenda } from "./DayAgenda";
import { MonthGrid } from "./MonthGrid";

export const CalendarScreen = memo(function CalendarScreen(): ReactElement {
  const { today, zone } = useToday();
  const [selected, select] = useSelectedDay(today);
  const first = monthStart(selected);
  const days = useJournalState((state) => selectMonth(state, first, zone));
  const isToday = selected === today;
  const add = useSteadyCallback(() =>
    router.navigate({ pathname: "/entry/new", params: { day: selected } }),
  );

  return (
    <Screen
      title="Calendar"
      contentStyle={styles.content}
      action={!isToday && <Button kind="link" label="Today" onPress={() => select(today)} />}
      floating={<FloatingPlus label="New entry" onPress={add} />}
    >
      <View style={styles.month}>
        <MonthGrid days={days} today={today} selected={selected} onSelect={select} />
      </View>
      <Txt variant="eyebrow" tone="secondary" heading={2} style={styles.day}>
        {(isToday ? "Today · " : "") + formatDate(selected, "dayInYear")}
      </Txt>
      <DayAgenda key={selected} day={days.find((day) => day.date === selected)!} zone={zone} />
    </Screen>
  );
});

const styles = StyleSheet.create({
  content: { gap: 0, paddingTop: 0 },
  month: { marginHorizontal: -space.md },
  day: {
    marginTop: space.xs,
    paddingTop: space.lg,
    paddingBottom: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line.hairline,
  },
});
