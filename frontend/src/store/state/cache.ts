import { createAction, type UnknownAction } from "@reduxjs/toolkit";

import type { PullReply } from "@date-record/core/api/sync";
import {
  isTombstone,
  type JournalRecord,
  type PulledRecord,
  type RecordsByType,
  type RecordType,
} from "@date-record/core/records/types";

/** Notifications are shown on arrival and not kept. */
export type CachedType = Exclude<RecordType, "notification">;
export type Table<T extends CachedType> = ReadonlyMap<string, RecordsByType[T]>;
export type Tables = { readonly [T in CachedType]?: ReadonlyMap<string, JournalRecord> };

/** The server's records, as of `cursor`. */
export interface Cache {
  /** The user and couple that it belongs to. */
  owner: string | null;
  /** Grows when everything is thrown away, so that storage does the same. */
  generation: number;
  cursor: string | null;
  /** A pull has reached the end at least once. */
  isWhole: boolean;
  /** Ids made on this device, to the ids that the server merged them into. */
  aliases: Readonly<Record<string, string>>;
  tables: Tables;
}

export const EMPTY_CACHE: Cache = {
  owner: null,
  generation: 0,
  cursor: null,
  isWhole: false,
  aliases: {},
  tables: {},
};

export const cacheEmptied = createAction<{ owner: string | null }>("cache/emptied");
export const pagePulled = createAction<PullReply>("cache/pagePulled");
export const recordsReceived = createAction<JournalRecord[]>("cache/recordsReceived");
export const aliasLearned = createAction<{ sent: string; lasting: string }>("cache/aliasLearned");

/** A pull that began before a note was opened can land after it. */
function wouldRelock(known: JournalRecord | undefined, arrived: JournalRecord): boolean {
  return (
    known?.type === "note" &&
    arrived.type === "note" &&
    known.status === "opened" &&
    arrived.status === "hidden"
  );
}

function withRecords(tables: Tables, records: readonly PulledRecord[]): Tables {
  const changed: { [T in CachedType]?: Map<string, JournalRecord> } = {};
  for (const record of records) {
    if (record.type === "notification") continue;
    const table = (changed[record.type] ??= new Map(tables[record.type]));
    if (isTombstone(record)) table.delete(record.id);
    else if (!wouldRelock(table.get(record.id), record)) table.set(record.id, record);
  }
  return { ...tables, ...changed };
}

// Written without Immer, which would walk and freeze ten years of records on every change.
export function cacheReducer(cache: Cache = EMPTY_CACHE, action: UnknownAction): Cache {
  if (cacheEmptied.match(action)) {
    return { ...EMPTY_CACHE, owner: action.payload.owner, generation: cache.generation + 1 };
  }
  if (pagePulled.match(action)) {
    const { records, cursor, more, reset } = action.payload;
    if (!reset && records.length === 0 && cursor === cache.cursor && cache.isWhole) return cache;
    const base = reset
      ? { ...cache, generation: cache.generation + 1, isWhole: false, tables: {} }
      : cache;
    const tables = withRecords(base.tables, records);
    return { ...base, cursor, isWhole: base.isWhole || !more, tables };
  }
  if (recordsReceived.match(action)) {
    return { ...cache, tables: withRecords(cache.tables, action.payload) };
  }
  if (aliasLearned.match(action)) {
    const { sent, lasting } = action.payload;
    return { ...cache, aliases: { ...cache.aliases, [sent]: lasting } };
  }
  return cache;
}
