import { useMemo } from "react";

import { nearestFirst } from "@date-record/core/notes/finder";
import type { Note, ReadableNote } from "@date-record/core/records/types";

import { selectNoteDrafts, selectNoteLists, type StartedNote } from "@/store/view/notes";

import { useJournalState } from "./useJournal";
import { useRoughPosition } from "./useRoughPosition";

export type NoteSide = "forMe" | "mine";

export type NoteRow = { key: string } & (
  | { kind: "heading"; text: string }
  | { kind: "sealed"; note: Note; metres: number | null }
  | { kind: "readable"; note: ReadableNote }
  | { kind: "draft"; draft: StartedNote }
);

const section = (text: string, rows: NoteRow[]): NoteRow[] =>
  rows.length > 0 ? [{ kind: "heading", key: text, text }, ...rows] : [];

const readable = (note: ReadableNote): NoteRow => ({ kind: "readable", key: note.id, note });

/** One side of the Notes tab, in the order shown. */
export function useNoteRows(side: NoteSide): NoteRow[] {
  const { waiting, found, mine } = useJournalState(selectNoteLists);
  const drafts = useJournalState(selectNoteDrafts);
  const position = useRoughPosition(side === "forMe" && waiting.length > 0);

  return useMemo(() => {
    if (side === "mine") {
      const started = drafts.map((draft): NoteRow => ({ kind: "draft", key: draft.key, draft }));
      return [
        ...started,
        ...section("Not found yet", mine.filter((note) => !note.openedAt).map(readable)),
        ...section("Found", mine.filter((note) => note.openedAt).map(readable)),
      ];
    }
    const sealed = nearestFirst(waiting, position).map(({ item, metres }): NoteRow => ({
      kind: "sealed",
      key: item.id,
      note: item,
      metres,
    }));
    return [
      ...section(`${waiting.length} waiting for you`, sealed),
      ...section("Found", found.map(readable)),
    ];
  }, [side, waiting, found, mine, drafts, position]);
}
