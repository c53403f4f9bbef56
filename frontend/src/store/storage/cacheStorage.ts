import type { JournalRecord } from "@date-record/core/records/types";

import type { KeyValueStorage } from "@/services/device";

import { EMPTY_CACHE, type Cache, type CachedType, type Tables } from "../state/cache";
import { coalesced, createSerial } from "../tasks";
import { CachePages } from "./cachePages";

const FORMAT = 1;
const PREFIX = "cache/";
const HEAD_KEY = `${PREFIX}head`;
const PAGE_PREFIX = `${PREFIX}page/`;
// A first sync saves thousands of pages, which must not cross the native bridge as one message.
const PAGES_PER_WRITE = 100;

type Head = Pick<Cache, "owner" | "cursor" | "isWhole" | "aliases"> & {
  format: number;
  pageCount: number;
};

export interface CacheStorage {
  load(): Promise<Cache | undefined>;
  save(cache: Cache): Promise<void>;
  erase(): Promise<void>;
}

function decode(stored: (string | null)[], pages: CachePages): Cache {
  const [headJson, ...pageJsons] = stored;
  const { format, pageCount, ...head }: Head = JSON.parse(headJson!);
  if (format !== FORMAT || pageJsons.length < pageCount) throw new Error("Unusable cache");
  const tables: Record<string, Map<string, JournalRecord>> = {};
  for (const json of pageJsons) {
    for (const record of pages.restore(json!)) {
      (tables[record.type] ??= new Map()).set(record.id, record);
    }
  }
  return { ...EMPTY_CACHE, ...head, tables };
}

function applyDifference(pages: CachePages, before: Tables, after: Tables): void {
  for (const type of Object.keys(after) as CachedType[]) {
    const [old, now] = [before[type], after[type]!];
    if (old === now) continue;
    old?.forEach((_, id) => now.has(id) || pages.remove(id));
    now.forEach((record, id) => old?.get(id) === record || pages.put(record));
  }
}

/** Keeps the cache as many small pages and a head, which holds the cursor and is written last. */
export function createCacheStorage(storage: KeyValueStorage): CacheStorage {
  const serial = createSerial();
  let pages = new CachePages();
  /** What `pages` holds; null when storage holds nothing that can be built on. */
  let paged: Cache | null = null;
  let latest = EMPTY_CACHE;
  let savedHead = "";
  let readFailed = false;

  async function wipe(): Promise<void> {
    [pages, paged, savedHead] = [new CachePages(), null, ""];
    // The head goes first, so that leftover pages are never taken for a cache.
    await storage.remove([HEAD_KEY]);
    await storage.remove((await storage.keys()).filter((key) => key.startsWith(PREFIX)));
  }

  const writeLatest = coalesced(async () => {
    const cache = latest;
    if (readFailed || cache.owner === null) return;
    if (paged?.generation !== cache.generation) await wipe();
    applyDifference(pages, paged?.tables ?? {}, cache.tables);
    paged = cache;

    const unsaved = pages.unsavedPages();
    for (let start = 0; start < unsaved.length; start += PAGES_PER_WRITE) {
      const some = unsaved.slice(start, start + PAGES_PER_WRITE);
      await storage.write(some.map(([index, json]) => [PAGE_PREFIX + index, json]));
    }
    pages.markSaved();

    const { owner, cursor, isWhole, aliases } = cache;
    const head: Head = { format: FORMAT, pageCount: pages.count, owner, cursor, isWhole, aliases };
    const headJson = JSON.stringify(head);
    if (headJson !== savedHead) await storage.write([[HEAD_KEY, headJson]]);
    savedHead = headJson;
  }, serial);

  async function read(): Promise<(string | null)[]> {
    const pageKeys = (await storage.keys()).filter((key) => key.startsWith(PAGE_PREFIX));
    return storage.read([HEAD_KEY, ...pageKeys.map((_, index) => PAGE_PREFIX + index)]);
  }

  return {
    load: () =>
      serial(async () => {
        const stored = await read().catch(() => null);
        // What couldn't be read is left alone; this run works from the server instead.
        readFailed = stored === null;
        if (!stored?.[0]) return undefined;
        try {
          paged = decode(stored, pages);
          savedHead = stored[0];
          return paged;
        } catch {
          // It was read, and is damaged. The server holds all of it, so a pull replaces it.
          return undefined;
        }
      }),
    save(cache) {
      latest = cache;
      return writeLatest();
    },
    erase() {
      latest = EMPTY_CACHE;
      return serial(async () => {
        await wipe();
        readFailed = false;
      });
    },
  };
}
