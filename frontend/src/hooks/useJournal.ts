import { use, useState } from "react";
import { useSelector } from "react-redux";

import type { RecordsByType } from "@date-record/core/records/types";

import type { Journal } from "@/store/journal";
import type { Space } from "@/store/space";
import type { CachedType } from "@/store/state/cache";
import type { JournalState } from "@/store/state/store";
import { selectRecord } from "@/store/view/tables";

import { JournalContext } from "./JournalProvider";

export const useJournalState = useSelector.withTypes<JournalState>();

export function useJournal(): Journal {
  const journal = use(JournalContext);
  if (!journal) throw new Error("useJournal needs a JournalProvider above it.");
  return journal;
}

/** For paired screens. It keeps the space it mounted in, so a leaving screen can still render. */
export function useSpace(): Space {
  const [space] = useState(useJournal().space);
  if (!space) throw new Error("useSpace is for screens that show only when paired.");
  return space;
}

export function useRecord<T extends CachedType>(
  type: T,
  id: string | null | undefined,
): RecordsByType[T] | undefined {
  return useJournalState((state) => selectRecord(state, type, id));
}
