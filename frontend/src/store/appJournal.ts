import { thisDevice } from "@/services/thisDevice";

import { createJournal, type Journal } from "./journal";

let journal: Journal | undefined;

/** The screens and the background task share one journal, so that storage has one writer. */
export function appJournal(): Journal {
  return (journal ??= createJournal(thisDevice()));
}
