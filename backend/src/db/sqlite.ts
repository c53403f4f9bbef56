import { setImmediate as nextTurn } from "node:timers/promises";

import BetterSqlite from "better-sqlite3";
import { Kysely } from "kysely";

import {
  newStamp,
  newTransaction,
  type Database,
  type SignalListener,
  type Sql,
  type Transaction,
} from "./database";
import { migrate } from "./migrate";
import { cachingRunner, sqliteDialect, type RunQuery, type RunQuerySoon } from "./sqliteDialect";

const BUSY_TIMEOUT_MS = 10_000;
const ENOUGH_FOR_A_COMMIT = 64;
const OTHER_PROCESS_POLL_MS = 500;

interface Job {
  work(tx: Transaction): Promise<unknown>;
  resolve(value: unknown): void;
  reject(error: unknown): void;
}

/** One connection. Writes that arrive together share a commit, and so one disk flush. */
class SqliteDatabase implements Database {
  readonly dialect = "sqlite";
  readonly read: Sql;
  private readonly writer: Sql;
  private readonly run: RunQuery;
  /** A restored file is always opened anew. */
  private readonly stamp = newStamp();
  private readonly listeners: SignalListener[] = [];
  private waiting: Job[] = [];
  private openBatch: Promise<void> | null = null;
  private draining: Promise<void> | null = null;
  private poll?: NodeJS.Timeout;
  private ownAccountWrites = 0;
  private othersWritesThisTurn: number | null = null;

  constructor(private readonly handle: BetterSqlite.Database) {
    this.run = cachingRunner(handle);
    this.writer = new Kysely({ dialect: sqliteDialect(this.run) });
    const runBetweenBatches: RunQuerySoon = (query) =>
      this.openBatch ? this.openBatch.then(() => runBetweenBatches(query)) : this.run(query);
    this.read = new Kysely({ dialect: sqliteDialect(runBetweenBatches) });
  }

  write<T>(work: (tx: Transaction) => Promise<T>): Promise<T> {
    return new Promise<T>((resolve, reject) => {
      this.waiting.push({ work, resolve, reject });
      this.draining ??= this.drain();
    });
  }

  accountsVersion(): number {
    // Asked once a turn: all the requests of a turn had begun to arrive before the first was read.
    if (this.othersWritesThisTurn === null) {
      this.othersWritesThisTurn = this.othersWrites();
      setImmediate(() => (this.othersWritesThisTurn = null));
    }
    return this.ownAccountWrites + this.othersWritesThisTurn;
  }

  async listen(listener: SignalListener): Promise<void> {
    this.listeners.push(listener);
    let seen = this.othersWrites();
    this.poll ??= setInterval(() => {
      try {
        const version = this.othersWrites();
        if (version !== seen) this.listeners.forEach((tell) => tell({ kind: "missed" }));
        seen = version;
      } catch {
        // Requests report an unreadable database; the next poll catches up.
      }
    }, OTHER_PROCESS_POLL_MS).unref();
  }

  async close(): Promise<void> {
    clearInterval(this.poll);
    await this.draining;
    this.handle.close();
  }

  /** SQLite carries no messages between processes, but this grows when another has written. */
  private othersWrites(): number {
    const query = { sql: "pragma data_version", parameters: [] };
    return this.run<{ data_version: number }>(query).rows[0]!.data_version;
  }

  private async drain(): Promise<void> {
    while (this.waiting.length > 0) {
      await this.gather();
      const jobs = this.waiting;
      this.waiting = [];
      this.openBatch = this.commitTogether(jobs);
      await this.openBatch;
      this.openBatch = null;
    }
    this.draining = null;
  }

  /** Waits for as long as each turn brings more writes. A lone one waits a single turn. */
  private async gather(): Promise<void> {
    let count: number;
    do {
      count = this.waiting.length;
      await nextTurn();
    } while (this.waiting.length > count && this.waiting.length < ENOUGH_FOR_A_COMMIT);
  }

  private async commitTogether(jobs: Job[]): Promise<void> {
    const kept: Transaction[] = [];
    const replies: (() => void)[] = [];
    try {
      this.exec("begin immediate");
      for (const job of jobs) {
        const tx = newTransaction(this.dialect, this.writer, this.stamp);
        this.exec("savepoint job");
        try {
          const value = await job.work(tx);
          kept.push(tx);
          replies.push(() => job.resolve(value));
        } catch (error) {
          // A full or failing disk makes SQLite abandon the whole transaction by itself.
          if (!this.handle.inTransaction) throw error;
          this.exec("rollback to job");
          replies.push(() => job.reject(error));
        }
        this.exec("release job");
      }
      this.exec("commit");
    } catch (error) {
      if (this.handle.inTransaction) this.exec("rollback");
      for (const job of jobs) job.reject(error);
      return;
    }
    if (kept.some((tx) => !tx.keepsAccounts)) this.ownAccountWrites += 1;
    if (kept.some((tx) => tx.erasedContent)) this.emptyLog();
    for (const reply of replies) reply();
    for (const signal of kept.flatMap((tx) => tx.signals)) {
      for (const tell of this.listeners) tell(signal);
    }
  }

  /** The log keeps old copies of pages, deleted text included, until it is cut. */
  private emptyLog(): void {
    // A backup in progress blocks this. It is not worth waiting for: later writes reuse the log.
    this.handle.pragma("busy_timeout = 0");
    try {
      this.handle.pragma("wal_checkpoint(truncate)");
    } catch {
      // The commit stands even where the disk has no room to fold the log in.
    }
    this.handle.pragma(`busy_timeout = ${BUSY_TIMEOUT_MS}`);
  }

  private exec(sql: string): void {
    this.run({ sql, parameters: [] });
  }
}

export async function openSqlite(file: string): Promise<Database> {
  const handle = new BetterSqlite(file, { timeout: BUSY_TIMEOUT_MS });
  handle.pragma("journal_mode = wal");
  // In WAL mode the default does not flush on commit.
  handle.pragma("synchronous = full");
  // The log is folded in at 48 MB, not 4: an index page that many commits touch is copied once.
  handle.pragma("wal_autocheckpoint = 12000");
  handle.pragma("secure_delete = on");
  handle.pragma("foreign_keys = on");
  // Savepoint journals would otherwise spill private text into temporary files.
  handle.pragma("temp_store = memory");
  const db = new SqliteDatabase(handle);
  try {
    await db.write((tx) => migrate(tx.sql));
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
}
