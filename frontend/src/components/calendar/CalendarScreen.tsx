import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { monthStart } from "@date-record/core/time";

import { OccasionRow } from "@/components/specialDays/OccasionRow";
import { Button } from "@/components/ui/Button";
import { FloatingPlus } from "@/components/ui/FloatingPlus";
import { useListClearance } from "@/components/ui/layout";
import { Loading } from "@/components/ui/Loading";
import { Screen } from "@/components/ui/Screen";
import { Txt } from "@/components/ui/Txt";
import { useJournalState } from "@/hooks/useJournal";
import { useSelectedDay } from "@/hooks/useSelectedDay";
import { useToday } from "@/hooks/useToday";
import { selectMonth } from "@/store/view/calendar";
import { selectHasLoaded } from "@/store/view/people";
import { colors, space } from "@/theme/tokens";
import { formatDate } from "@/utils/format";

import { EntryRow } from "./EntryRow";
import { MonthGrid } from "./MonthGrid";

export const CalendarScreen = memo(function CalendarScreen(): ReactElement {
  const { today, zone } = useToday();
  const [selected, select] = useSelectedDay(today);
  const first = monthStart(selected);
  const days = useJournalState((state) => selectMonth(state, first, zone));
  const hasLoaded = useJournalState(selectHasLoaded);
  const { entries, occasions } = days.find((day) => day.date === selected)!;
  const isToday = selected === today;
  const add = (): void => router.navigate({ pathname: "/entry/new", params: { day: selected } });

  return (
    <Screen
      title="Calendar"
      scroll={false}
      action={!isToday && <Button kind="link" label="Today" onPress={() => select(today)} />}
      floating={<FloatingPlus label="New entry" onPress={add} />}
    >
      <FlatList
        data={[...occasions, ...entries]}
        keyExtractor={(item) => item.id}
        initialNumToRender={4}
        windowSize={3}
        contentContainerStyle={[styles.list, { paddingBottom: useListClearance() }]}
        ListHeaderComponent={
          <>
            <View style={styles.month}>
              <MonthGrid days={days} today={today} selected={selected} onSelect={select} />
            </View>
            <Txt variant="eyebrow" tone="secondary" heading={2} style={styles.day}>
              {(isToday ? "Today · " : "") + formatDate(selected, "dayInYear")}
            </Txt>
          </>
        }
        ListEmptyComponent={
          hasLoaded ? (
            <Txt tone="secondary">Nothing planned yet. Tap + to add something.</Txt>
          ) : (
            <Loading label="Fetching your plans…" />
          )
        }
        renderItem={({ item }) =>
          "kind" in item ? (
            <OccasionRow occasion={item} on={selected} />
          ) : (
            <EntryRow entry={item} day={selected} zone={zone} />
          )
        }
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter },
  month: { marginHorizontal: -space.md },
  day: {
    marginTop: space.xs,
    paddingTop: space.lg,
    paddingBottom: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line.hairline,
  },
});
