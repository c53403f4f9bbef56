import { router } from "expo-router";
import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";

import { inComingOrder } from "@date-record/core/calendar/specialDays";

import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { useListClearance } from "@/components/ui/layout";
import { Loading } from "@/components/ui/Loading";
import { Screen } from "@/components/ui/Screen";
import { useJournalState } from "@/hooks/useJournal";
import { useToday } from "@/hooks/useToday";
import { selectOccasions } from "@/store/view/calendar";
import { selectHasLoaded } from "@/store/view/people";
import { space } from "@/theme/tokens";

import { OccasionRow } from "./OccasionRow";

const add = (): void => router.navigate("/special-days/new");

export function SpecialDayList(): ReactElement {
  const { today } = useToday();
  const occasions = useJournalState(selectOccasions);
  const hasLoaded = useJournalState(selectHasLoaded);

  return (
    <Screen
      back
      title="Special days"
      scroll={false}
      action={<IconButton disc icon="plus" label="New special day" onPress={add} />}
    >
      <FlatList
        data={inComingOrder(today, occasions)}
        keyExtractor={(occasion) => occasion.id}
        contentContainerStyle={[styles.list, { paddingBottom: useListClearance() }]}
        renderItem={({ item }) => <OccasionRow occasion={item} />}
        ListEmptyComponent={
          hasLoaded ? (
            <EmptyState
              icon="gift"
              title="Days to remember"
              message="Add an anniversary, a birthday or a day of your own. You'll both be reminded that morning."
              action={{ label: "Add a day", onPress: add }}
            />
          ) : (
            <Loading label="Fetching your special days…" />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: space.gutter, paddingTop: space.sm },
});
