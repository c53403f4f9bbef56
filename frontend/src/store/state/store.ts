import { configureStore, type Store } from "@reduxjs/toolkit";
import { persistReducer, persistStore, type PersistedState } from "redux-persist";

import type { CacheStorage } from "../storage/cacheStorage";
import { ignore } from "../tasks";
import { cacheReducer, type Cache } from "./cache";
import { linkSlice, type Link } from "./link";
import { sessionSlice, type Session } from "./session";
import { workSlice, type Work } from "./work";

export interface JournalState {
  session: Session;
  link: Link;
  cache: Cache;
  work: Work;
}

export interface PersistedStore {
  store: Store<JournalState>;
  /** Reads the stored cache, once. */
  restoreCache(): Promise<void>;
  flushCache(): Promise<void>;
}

export function createPersistedStore(cacheStorage: CacheStorage): PersistedStore {
  // redux-persist decides when to write. Its own format, one row for a whole reducer, would
  // outgrow Android's row limit, so the state reaches our paged storage unserialised.
  const cache = persistReducer<Cache>(
    {
      key: "cache",
      serialize: false,
      // The default gives up on a slow read after 5 s, then writes over what it didn't read.
      timeout: 0,
      getStoredState: async () => (await cacheStorage.load()) as unknown as PersistedState,
      storage: {
        getItem: cacheStorage.load,
        // Pages that failed stay marked, and go out with the next write.
        setItem: (_: string, state: Cache) => cacheStorage.save({ ...state }).catch(ignore),
        removeItem: cacheStorage.erase,
      },
    },
    cacheReducer,
  );
  const store = configureStore({
    reducer: {
      session: sessionSlice.reducer,
      link: linkSlice.reducer,
      work: workSlice.reducer,
      cache,
    },
    // Both checks walk every record, and the tables are Maps.
    middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }),
    devTools: false,
  });

  let persistor: ReturnType<typeof persistStore> | undefined;
  let restored: Promise<void> | undefined;
  return {
    store,
    restoreCache: () =>
      (restored ??= new Promise((resolve) => {
        persistor = persistStore(store, null, resolve);
      })),
    flushCache: async () => void (await persistor?.flush()),
  };
}
