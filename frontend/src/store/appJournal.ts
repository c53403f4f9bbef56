import { thisDevice } from "@/services/thisDevice";

import { createJournal, type Journal } from "./journal";

let journal: Journal | undefined;

/** The screens and the background task share one journal, so that storage has one writer. */
export function appJournal(): Journal {
  return (journal ??= createJournal(thisDevice()));
}

/** With no push vendor, this is how a closed app hears from the partner and sends what is left. */
export async function catchUp(): Promise<void> {
  const { start, sync, space } = appJournal();
  await start();
  await sync();
  await space()?.reconcileReminders();
  await space()?.sendPhotos();
}
