import type { JournalRecord } from "@date-record/core/records/types";

import type { Api } from "@/api/routes";
import type { Device } from "@/services/device";

import { eraseImages } from "./photoLibrary";
import { openSpace, type Space } from "./space";
import { cacheEmptied, recordsReceived } from "./state/cache";
import type { PersistedStore } from "./state/store";
import { workLoaded, workPutAway } from "./state/work";
import type { CacheStorage } from "./storage/cacheStorage";
import { loadWork, workFolder, type Owner } from "./storage/workStorage";
import { createSerial } from "./tasks";

/** Opens one couple's journal at a time, and clears the device between them. */
export interface SpaceSwitch {
  current(): Space | null;
  /** Rejects when the stored queue can't be read. `people` show until the first pull ends. */
  enter(owner: Owner, api: Api, people: JournalRecord[]): Promise<void>;
  /** Stops all activity, and resolves when the last write has landed. */
  close(): Promise<void>;
  /** Closes, then erases the cache, images and reminders. The queue and drafts stay stored. */
  clearDevice(): Promise<void>;
}

export function createSpaceSwitch(
  device: Device,
  persisted: PersistedStore,
  cacheStorage: CacheStorage,
  requestSync: () => void,
): SpaceSwitch {
  const { dispatch, getState } = persisted.store;
  const workSerial = createSerial();
  let space: Space | null = null;

  function close(): Promise<void> {
    const closing = space?.close();
    space = null;
    return workSerial(async () => closing);
  }

  async function clearDevice(): Promise<void> {
    const closed = close();
    dispatch(workPutAway());
    dispatch(cacheEmptied({ owner: null }));
    await persisted.flushCache();
    // Whatever fails here is erased again at the next start.
    await Promise.allSettled([
      cacheStorage.erase(),
      eraseImages(device),
      closed.then(() => device.notifier.clear()),
    ]);
  }

  async function enter(owner: Owner, api: Api, people: JournalRecord[]): Promise<void> {
    const cacheOwner = workFolder(owner);
    const work = await workSerial(() => loadWork(device, owner));
    if (getState().cache.owner !== cacheOwner) {
      if (getState().cache.owner !== null) await clearDevice();
      dispatch(cacheEmptied({ owner: cacheOwner }));
      dispatch(recordsReceived(people));
    }
    dispatch(workLoaded({ batches: work.batches, drafts: work.drafts }));
    space = openSpace({ owner, device, api, persisted, work, workSerial, requestSync });
  }

  return { current: () => space, enter, close, clearDevice };
}
