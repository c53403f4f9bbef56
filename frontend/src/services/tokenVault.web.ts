import { del, get, set } from "idb-keyval";

import { browserTable } from "./browserDatabase";
import type { TokenVault } from "./device";

const KEY = "session";
const table = browserTable("vault");

export const tokenVault: TokenVault = {
  read: async () => (await get<string>(KEY, table)) ?? null,
  write: (secret) => set(KEY, secret, table),
  clear: () => del(KEY, table),
};
