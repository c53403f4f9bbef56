import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

import type { RecordsByType } from "@date-record/core/records/types";

import type { CachedType, Table } from "../state/cache";
import type { JournalState } from "../state/store";
import type { QueuedUpload } from "../state/work";
import { overlay } from "./overlay";
import { selectQueuedChanges, selectUploads } from "./queue";

type Selector<Result> = (state: JournalState) => Result;

const NO_RECORDS = new Map<string, never>();
const NO_UPLOADS: QueuedUpload[] = [];
const NONE: readonly never[] = [];

/** Keeps the last result while its items are the same, so other types' changes recompute nothing. */
export const steadyResult = {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: shallowEqual },
} as const;

/** One type's records as the server last gave them. Screens use `selectTable`. */
export function selectCached<T extends CachedType>(state: JournalState, type: T): Table<T> {
  return (state.cache.tables[type] ?? NO_RECORDS) as Table<T>;
}

const selectSteadyUploads = createSelector([selectUploads], (all) => [...all], steadyResult);

function tableSelector(type: CachedType): Selector<unknown> {
  const selectChanges = createSelector(
    [selectQueuedChanges],
    (changes) => changes.filter((change) => change.type === type),
    steadyResult,
  );
  return createSelector(
    [
      (state: JournalState) => selectCached(state, type),
      selectChanges,
      type === "photo" ? selectSteadyUploads : () => NO_UPLOADS,
      (state: JournalState) => state.cache.aliases,
    ],
    overlay,
    { memoize: lruMemoize },
  );
}

const tableSelectors = new Map<CachedType, Selector<unknown>>();

/** One type's records as the user should see them: the server's, with the queue laid over. */
export function selectTable<T extends CachedType>(state: JournalState, type: T): Table<T> {
  if (!tableSelectors.has(type)) tableSelectors.set(type, tableSelector(type));
  return tableSelectors.get(type)!(state) as Table<T>;
}

/** Also finds a record by an id that the server has since merged into another. */
export function selectRecord<T extends CachedType>(
  state: JournalState,
  type: T,
  id: string | null | undefined,
): RecordsByType[T] | undefined {
  return id ? selectTable(state, type).get(state.cache.aliases[id] ?? id) : undefined;
}

type Lookup<T extends CachedType> = (key: string) => readonly RecordsByType[T][];

export interface Grouped<T extends CachedType> {
  (state: JournalState, key: string): readonly RecordsByType[T][];
  /** For a selector that reads many groups. It stays the same until the table changes. */
  lookup: Selector<Lookup<T>>;
}

/** Builds a selector for the records that share a key, such as a memory's photos. */
export function groupedBy<T extends CachedType>(
  type: T,
  keyOf: (record: RecordsByType[T]) => string | null,
  compare?: (a: RecordsByType[T], b: RecordsByType[T]) => number,
): Grouped<T> {
  const lookupIn = lruMemoize((table: Table<T>): Lookup<T> => {
    const groups = new Map<string | null, RecordsByType[T][]>();
    table.forEach((record) => {
      const key = keyOf(record);
      const group = groups.get(key);
      if (group) group.push(record);
      else groups.set(key, [record]);
    });
    // A screen shows a few groups out of thousands, so each is sorted when first asked for.
    const sorted = new Set<string>();
    return (key) => {
      const group = groups.get(key);
      if (group && compare && !sorted.has(key)) {
        group.sort(compare);
        sorted.add(key);
      }
      return group ?? NONE;
    };
  });
  const lookup = (state: JournalState): Lookup<T> => lookupIn(selectTable(state, type));
  return Object.assign((state: JournalState, key: string) => lookup(state)(key), { lookup });
}
