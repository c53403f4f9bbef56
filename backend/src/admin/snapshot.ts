import path from "node:path";

import BetterSqlite from "better-sqlite3";
import { DEFAULT_MIGRATION_TABLE, sql } from "kysely";
import type pg from "pg";

import type { Config } from "../config";
import type { Sql } from "../db/database";
import { SQLITE_FILE } from "../db/open";
import { openSqlite } from "../db/sqlite";
import { connectToPostgres } from "./journalCheck";

/** A database as it stood at its first read. Holding one keeps no writer waiting. */
export interface Snapshot {
  rows<Row>(query: string): Promise<Row[]>;
  /** Writes all of it as a SQLite file. */
  saveAs(file: string): Promise<void>;
  close(): Promise<void>;
}

/** Times the widest table's columns, this stays under SQLite's 32,766 values a statement. */
const ROWS_AT_ONCE = 1000;

export function sqliteSnapshot(file: string): Snapshot {
  const handle = new BetterSqlite(file, { fileMustExist: true });
  // Outside a transaction SQLite's backup starts over at each write, and might never end.
  handle.exec("begin; select count(*) from sqlite_schema");
  return {
    rows: async <Row>(query: string) => handle.prepare<[], Row>(query).all(),
    saveAs: async (copy) => void (await handle.backup(copy)),
    close: async () => void handle.close(),
  };
}

async function copyTables(source: pg.Client, target: Sql): Promise<void> {
  const migrations = `select name from ${DEFAULT_MIGRATION_TABLE} order by name`;
  const [theirs, ours] = [
    await source.query(migrations),
    await sql.raw(migrations).execute(target),
  ];
  if (JSON.stringify(theirs.rows) !== JSON.stringify(ours.rows)) {
    throw new Error("The database is from another version. Back up with the server's version.");
  }
  await sql`pragma defer_foreign_keys = on`.execute(target);
  for (const { name } of await target.introspection.getTables()) {
    await source.query(`declare copied cursor for table ${source.escapeIdentifier(name)}`);
    for (;;) {
      // Big integers arrive as text, which SQLite's integer columns turn back into numbers.
      const { rows } = await source.query(`fetch ${ROWS_AT_ONCE} from copied`);
      if (rows.length === 0) break;
      await target
        .insertInto(name as never)
        .values(rows as never)
        .execute();
    }
    await source.query("close copied");
  }
}

async function postgresSnapshot(databaseUrl: string): Promise<Snapshot> {
  const client = await connectToPostgres(databaseUrl);
  await client.query("begin isolation level repeatable read read only");
  return {
    rows: async (query) => (await client.query(query)).rows,
    async saveAs(file) {
      const copy = await openSqlite(file);
      await copy.write((tx) => copyTables(client, tx.sql)).finally(() => copy.close());
    },
    close: () => client.end(),
  };
}

export async function journalSnapshot({ dataDir, databaseUrl }: Config): Promise<Snapshot> {
  return databaseUrl
    ? postgresSnapshot(databaseUrl)
    : sqliteSnapshot(path.join(dataDir, SQLITE_FILE));
}
