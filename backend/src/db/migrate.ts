import { Migrator, type Migration } from "kysely";

import type { Sql } from "./database";
import * as journal from "./migrations/001-journal";

const MIGRATIONS: Record<string, Migration> = {
  "001-journal": journal,
};

export async function migrate(db: Sql): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
