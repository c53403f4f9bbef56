import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import pg from "pg";
import { afterAll, afterEach, beforeAll, onTestFinished, vi } from "vitest";

import { openDatabase } from "../../src/db/open";
import { readConfig, startServer, type Config } from "../../src/server";

const POSTGRES_URL = process.env.TEST_DATABASE_URL;
export const isPostgres = Boolean(POSTGRES_URL);

export async function runOnPostgres(statement: string, values: unknown[] = []) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement, values).finally(() => client.end());
}

/** An empty data folder, with an empty database of its own where TEST_DATABASE_URL is set. */
async function emptyStorage(env: Record<string, string> = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), "date-record-"));
  const databaseName = `test_${randomUUID().replaceAll("-", "")}`;
  let databaseUrl;
  if (POSTGRES_URL) {
    await runOnPostgres(`create database ${databaseName}`);
    databaseUrl = Object.assign(new URL(POSTGRES_URL), { pathname: databaseName }).href;
  }
  const settings = {
    DATA_DIR: dataDir,
    WEB_DIR: path.join(dataDir, "web"),
    PORT: "0",
    RATE_LIMIT_SCALE: "1000",
    DATABASE_URL: databaseUrl,
    ...env,
  };
  async function remove() {
    await rm(dataDir, { recursive: true, force: true });
    if (POSTGRES_URL) await runOnPostgres(`drop database ${databaseName} with (force)`);
  }
  return { dataDir, databaseName, settings, remove };
}

/** A real server on loopback with storage of its own: SQLite, or a database at TEST_DATABASE_URL. */
export async function startTestServer(
  env: Record<string, string> = {},
  overrides: Partial<Config> = {},
) {
  const { dataDir, databaseName, settings, remove } = await emptyStorage(env);
  const logLines: string[] = [];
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
      await remove();
    },
  };
  return server;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** One server for a test file, ready once its tests run. Time that a test sets is put back. */
export function serverForFile(env: Record<string, string> = {}): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.setPrototypeOf(server, await startTestServer(env)));
  afterEach(() => void vi.useRealTimers());
  afterAll(() => server.close());
  return server;
}

/** A server that is closed when the current test ends. */
export async function serverForTest(
  env: Record<string, string> = {},
  overrides: Partial<Config> = {},
) {
  const server = await startTestServer(env, overrides);
  onTestFinished(async () => {
    vi.useRealTimers();
    await server.close();
  });
  return server;
}

/** Empty storage that is removed when the current test ends. */
export async function storageForTest(env: Record<string, string> = {}) {
  const storage = await emptyStorage(env);
  onTestFinished(storage.remove);
  return storage;
}

/** Stops `Date` at a moment, for the server as well, and leaves timers running. */
export function setClock(epochMs: number) {
  vi.setSystemTime(epochMs);
  return epochMs;
}

async function filesOf(server: TestServer) {
  const entries = await readdir(server.dataDir, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((file) => path.join(file.parentPath, file.name));
}

/** The files in a server's data folder with `text` in their path. */
export async function filesNamed(server: TestServer, text: string) {
  return (await filesOf(server)).filter((file) => file.includes(text));
}

/** The files in a server's data folder with `text` among their bytes. */
export async function filesHolding(server: TestServer, text: string): Promise<string[]> {
  // Read by another process: closing a file here would drop this process's SQLite locks on it.
  const script = `const [text, ...files] = process.argv.slice(1);
    JSON.stringify(files.filter((file) => fs.readFileSync(file).includes(text)))`;
  const found = execFileSync(process.execPath, ["-p", script, text, ...(await filesOf(server))]);
  return JSON.parse(String(found));
}
