import { delMany, keys, promisifyRequest, setMany } from "idb-keyval";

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

/** One request for the span that the keys cover: a request each would double a launch's reading. */
async function read(wanted: readonly string[]): Promise<(string | null)[]> {
  if (wanted.length === 0) return [];
  const sorted = [...wanted].sort();
  const span = IDBKeyRange.bound(sorted[0], sorted.at(-1));
  const [found, values] = await table("readonly", (store) =>
    Promise.all([promisifyRequest(store.getAllKeys(span)), promisifyRequest(store.getAll(span))]),
  );
  const stored = new Map(found.map((key, index) => [key, values[index] as string]));
  return wanted.map((key) => stored.get(key) ?? null);
}

export const storage: KeyValueStorage = {
  async claim(onWait) {
    // Locks, location and random ids all need HTTPS or localhost.
    if (!window.isSecureContext) return "insecure";
    claimed ??= holdWriterLock(onWait);
    return claimed;
  },
  keys: () => keys<string>(table),
  read,
  write: (entries) => setMany(entries, table),
  remove: (unwanted) => delMany([...unwanted], table),
};
