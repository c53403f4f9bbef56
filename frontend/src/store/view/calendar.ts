import { createSelector, lruMemoize } from "@reduxjs/toolkit";

import { daysOfMonth, type Day } from "@date-record/core/calendar/month";
import { profileOccasions, type Occasion } from "@date-record/core/calendar/specialDays";
import type { PlainDate } from "@date-record/core/scalars";

import type { JournalState } from "../state/store";
import { selectCouple } from "./people";
import { groupedBy, selectTable } from "./tables";

/** The special days entered by hand, and those that the profiles give. */
export const selectOccasions = createSelector(
  [
    (state: JournalState) => selectTable(state, "specialDay"),
    (state: JournalState) => selectTable(state, "user"),
    (state: JournalState) => selectCouple(state)?.startDate ?? null,
  ],
  (entered, people, startDate): Occasion[] => [
    ...entered.values(),
    ...profileOccasions([...people.values()], startDate),
  ],
);

const lastMonthShown = lruMemoize(daysOfMonth);

/** The days of the month that starts on `first`. */
export function selectMonth(state: JournalState, first: PlainDate, zone: string): Day[] {
  return lastMonthShown(first, zone, selectTable(state, "entry"), selectOccasions(state));
}

export const selectCommentsOn = groupedBy(
  "comment",
  (comment) => comment.entryId,
  (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
);
