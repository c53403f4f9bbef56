import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import pg from "pg";

import { openDatabase } from "../../src/db/open";
import { readConfig, startServer, type Config } from "../../src/server";

const POSTGRES_URL = process.env.TEST_DATABASE_URL;
export const isPostgres = Boolean(POSTGRES_URL);

export async function runOnPostgres(statement: string, values: unknown[] = []) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement, values).finally(() => client.end());
}

/** A real server on loopback with storage of its own: SQLite, or a database at TEST_DATABASE_URL. */
export async function startTestServer(
  env: Record<string, string> = {},
  overrides: Partial<Config> = {},
) {
  const dataDir = await mkdtemp(path.join(tmpdir(), "date-record-"));
  const databaseName = `test_${randomUUID().replaceAll("-", "")}`;
  let databaseUrl;
  if (POSTGRES_URL) {
    await runOnPostgres(`create database ${databaseName}`);
    databaseUrl = Object.assign(new URL(POSTGRES_URL), { pathname: databaseName }).href;
  }
  const logLines: string[] = [];
  const settings = {
    DATA_DIR: dataDir,
    WEB_DIR: path.join(dataDir, "web"),
    PORT: "0",
    RATE_LIMIT_SCALE: "1000",
    DATABASE_URL: databaseUrl,
    ...env,
  };
  const config: Config = {
    ...readConfig(settings),
    log: { write: (line) => void logLines.push(line) },
    ...overrides,
  };
  let running = await startServer(config);

  const server = {
    url: running.url,
    config,
    /** The environment that points a command at this server's storage. */
    settings,
    dataDir,
    databaseName,
    logLines,
    /** Every row of every table of the journal, as text. */
    async dump() {
      const db = await openDatabase(config);
      const rows: string[] = [];
      for (const { name } of await db.read.introspection.getTables()) {
        if (name.includes("catalogue")) continue;
        const found = await db.read
          .selectFrom(name as never)
          .selectAll()
          .execute();
        rows.push(...found.map((row) => `${name} ${JSON.stringify(row)}`));
      }
      await db.close();
      return rows.sort().join("\n");
    },
    async restart(whileStopped?: () => Promise<unknown>) {
      await running.close();
      await whileStopped?.();
      running = await startServer(config);
      server.url = running.url;
    },
    async close() {
      await running.close();
      await rm(dataDir, { recursive: true, force: true });
      if (POSTGRES_URL) await runOnPostgres(`drop database ${databaseName} with (force)`);
    },
  };
  return server;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
