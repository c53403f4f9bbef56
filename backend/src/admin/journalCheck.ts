import { existsSync } from "node:fs";
import path from "node:path";

import pg from "pg";

import type { Config } from "../config";
import { SQLITE_FILE } from "../db/open";

const CONNECT_TIMEOUT_MS = 5_000;

export async function connectToPostgres(connectionString: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // A lost connection fails its query. Unheard, it would end the process before any clearing up.
  client.on("error", () => {});
  await client.connect();
  return client;
}

/** Opening a database creates it, so a mistyped setting has to be caught before that. */
export async function requireJournal({ dataDir, databaseUrl }: Config): Promise<void> {
  const advice = "Run this with the server's DATA_DIR and DATABASE_URL.";
  if (!existsSync(databaseUrl ? dataDir : path.join(dataDir, SQLITE_FILE))) {
    throw new Error(`There is no journal in ${dataDir}. ${advice}`);
  }
  if (!databaseUrl) return;
  const client = await connectToPostgres(databaseUrl);
  const { rows } = await client
    .query<{ found: string | null }>("select to_regclass('journal_marks') as found")
    .finally(() => client.end());
  if (!rows[0]?.found) throw new Error(`There is no journal in that database. ${advice}`);
}
