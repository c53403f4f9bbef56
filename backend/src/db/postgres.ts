import { Kysely, PostgresDialect, sql } from "kysely";
import pg from "pg";

import type { Database, Sql, Transaction } from "./database";
import { migrate } from "./migrate";
import { listenForSignals, SIGNAL_CHANNEL } from "./postgresSignals";

const CONNECT_TIMEOUT_MS = 5_000;

/** Counts, sums and times come back as numbers, as they do from SQLite. */
function numericTypes(): pg.TypeOverrides {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  return types;
}

export async function openPostgres(connectionString: string): Promise<Database> {
  const connection = {
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  };
  const pool = new pg.Pool({ ...connection, types: numericTypes() });
  // A lost connection fails its query and leaves the pool. Unheard, it would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));

  const read: Sql = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const subscriptions: (() => Promise<void>)[] = [];
  try {
    await migrate(read);
  } catch (error) {
    await read.destroy();
    throw error;
  }

  return {
    dialect: "postgres",
    read,
    write: (work) =>
      read.transaction().execute(async (trx) => {
        const tx: Transaction = {
          dialect: "postgres",
          sql: trx,
          signals: [],
          erasedContent: false,
        };
        const value = await work(tx);
        if (tx.signals.length > 0) {
          const payloads = tx.signals.map((signal) => JSON.stringify(signal));
          await sql`select pg_notify(${SIGNAL_CHANNEL}, payload)
                    from unnest(${payloads}::text[]) as payload`.execute(trx);
        }
        return value;
      }),
    async listen(listener) {
      subscriptions.push(await listenForSignals(connection, listener));
    },
    async close() {
      await Promise.all(subscriptions.map((stop) => stop()));
      await read.destroy();
    },
  };
}
