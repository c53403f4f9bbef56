import { mkdir } from "node:fs/promises";
import path from "node:path";

import type { Config } from "../config";
import type { Database } from "./database";

export const SQLITE_FILE = "journal.sqlite";

/** Opens the configured database and brings its tables up to date. */
export async function openDatabase(config: Config): Promise<Database> {
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  if (config.databaseUrl && !config.inMemory) {
    const { openPostgres } = await import("./postgres");
    return openPostgres(config.databaseUrl);
  }
  const { openSqlite } = await import("./sqlite");
  return openSqlite(config.inMemory ? ":memory:" : path.join(config.dataDir, SQLITE_FILE));
}
