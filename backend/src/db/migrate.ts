import { Migrator, type Migration } from "kysely";

import type { Sql } from "./database";
import * as journal from "./migrations/001-journal";

const MIGRATIONS: Record<string, Migration> = {
  "001-journal": journal,
};

/** How Kysely refuses, before it changes anything, a database that is ahead of this list. */
const UNKNOWN_MIGRATION = /previously executed migration (\S+) is missing/;

export async function migrate(db: Sql): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return;
  const unknown = UNKNOWN_MIGRATION.exec(String(error))?.[1];
  if (!unknown) throw error;
  throw new Error(
    `The database is from a newer release (migration ${unknown}) and was left as it is. ` +
      "Run that release, or restore a backup from before the upgrade.",
  );
}
