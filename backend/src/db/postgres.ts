import type { Socket } from "node:net";

import { Kysely, PostgresDialect, sql } from "kysely";
import pg from "pg";

import { newStamp, newTransaction, type Database, type Sql } from "./database";
import { migrate } from "./migrate";
import { listenForSignals, SIGNAL_CHANNEL } from "./postgresSignals";

const CONNECT_TIMEOUT_MS = 5_000;
/** A machine that loses its power or network closes nothing, so each end gives up on silence. */
const SILENCE_MS = 15_000;

const socketOf = (client: pg.PoolClient): Socket =>
  (client as unknown as pg.Client).connection.stream as Socket;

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
    keepAliveInitialDelayMillis: SILENCE_MS,
    // Frees the couple's lock that a vanished server held.
    idle_in_transaction_session_timeout: SILENCE_MS,
  };
  const pool = new pg.Pool({ ...connection, types: numericTypes() });
  // A lost connection fails its query and leaves the pool. Unheard, it would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => {
    client.on("error", () => {});
    socketOf(client).on("timeout", () => socketOf(client).destroy());
  });

  const read: Sql = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const subscriptions: (() => Promise<void>)[] = [];
  try {
    await migrate(read);
  } catch (error) {
    await read.destroy();
    throw error;
  }
  // Only from here on, since a migration may rightly take longer.
  pool.on("acquire", (client) => socketOf(client).setTimeout(SILENCE_MS));
  pool.on("release", (_error, client) => socketOf(client).setTimeout(0));

  return {
    dialect: "postgres",
    read,
    write: (work) =>
      read.transaction().execute(async (trx) => {
        // PostgreSQL can be restored, or fail over, while this server keeps running.
        const tx = newTransaction("postgres", trx, newStamp());
        const value = await work(tx);
        if (tx.signals.length > 0) {
          const payloads = tx.signals.map((signal) => JSON.stringify(signal));
          await sql`select pg_notify(${SIGNAL_CHANNEL}, payload)
                    from unnest(${payloads}::text[]) as payload`.execute(trx);
        }
        return value;
      }),
    accountsVersion: () => null,
    async listen(listener) {
      subscriptions.push(await listenForSignals(connection, listener));
    },
    async close() {
      await Promise.all(subscriptions.map((stop) => stop()));
      await read.destroy();
    },
  };
}
