import { createStore, type UseStore } from "idb-keyval";

/** A key-value table in IndexedDB, whose writes are on disk before they resolve. */
export function browserTable(name: string): UseStore {
  const table = createStore(`couple-date-record-${name}`, name);
  // Browsers default to relaxed durability, which can lose a "saved" change in a power cut.
  return (mode, use) =>
    table("readonly", ({ transaction }) =>
      use(transaction.db.transaction(name, mode, { durability: "strict" }).objectStore(name)),
    );
}
