import { delMany, getMany, keys, setMany } from "idb-keyval";

import { browserTable } from "./browserDatabase";
import type { KeyValueStorage, StorageClaim } from "./device";

const WRITER_LOCK = "couple-date-record-writer";
// After a reload the old page holds the lock for a moment, which is no reason to warn.
const WAIT_BEFORE_WARNING_MS = 500;

const table = browserTable("records");
let claimed: Promise<StorageClaim> | undefined;

function holdWriterLock(onWait: () => void): Promise<StorageClaim> {
  return new Promise((resolve, reject) => {
    const warning = setTimeout(onWait, WAIT_BEFORE_WARNING_MS);
    navigator.locks
      .request(WRITER_LOCK, () => {
        clearTimeout(warning);
        resolve("granted");
        return new Promise<never>(() => {});
      })
      .catch(reject);
  });
}

export const storage: KeyValueStorage = {
  async claim(onWait) {
    // Locks, location and random ids all need HTTPS or localhost.
    if (!window.isSecureContext) return "insecure";
    claimed ??= holdWriterLock(onWait);
    return claimed;
  },
  keys: () => keys<string>(table),
  read: async (wanted) => (await getMany<string>([...wanted], table)).map((value) => value ?? null),
  write: (entries) => setMany(entries, table),
  remove: (unwanted) => delMany([...unwanted], table),
};
