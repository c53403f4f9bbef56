import type { Page } from "@playwright/test";

/** All that the page has stored: every key and value as one text, and the number of images. */
export function deviceContents(page: Page) {
  return page.evaluate(async () => {
    const settled = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const stored = [{ ...localStorage }, { ...sessionStorage }, await caches.keys()];
    for (const { name } of await indexedDB.databases()) {
      const db = await settled(indexedDB.open(name));
      for (const table of db.objectStoreNames) {
        const store = db.transaction(table).objectStore(table);
        const all = await Promise.all([settled(store.getAllKeys()), settled(store.getAll())]);
        stored.push(...all.flat());
      }
      db.close();
    }
    return {
      text: JSON.stringify(stored),
      images: stored.filter((value) => value instanceof Blob).length,
    };
  });
}
