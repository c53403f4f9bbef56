import type { ReactElement } from "react";

import type { Day } from "@date-record/core/calendar/month";

import { OccasionRow } from "@/components/specialDays/OccasionRow";
import { FirstFew } from "@/components/ui/FirstFew";
import { Loading } from "@/components/ui/Loading";
import { Txt } from "@/components/ui/Txt";
import { useJournalState } from "@/hooks/useJournal";
import { selectHasLoaded } from "@/store/view/people";

import { EntryRow } from "./EntryRow";

type Props = { day: Day; zone: string };

/** More than a real day holds. */
const SHOWN_AT_FIRST = 20;

export function DayAgenda({ day: { date, entries, occasions }, zone }: Props): ReactElement {
  const hasLoaded = useJournalState(selectHasLoaded);
  const items = [...occasions, ...entries];
  if (items.length === 0) {
    return hasLoaded ? (
      <Txt tone="secondary">Nothing planned yet. Tap + to add something.</Txt>
    ) : (
      <Loading label="Fetching your plans…" />
    );
  }
  return (
    <FirstFew items={items} count={SHOWN_AT_FIRST}>
      {(item) =>
        "kind" in item ? (
          <OccasionRow key={item.id} occasion={item} on={date} />
        ) : (
          <EntryRow key={item.id} entry={item} day={date} zone={zone} />
        )
      }
    </FirstFew>
  );
}
