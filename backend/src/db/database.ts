import { randomBytes } from "node:crypto";

import type { Kysely } from "kysely";

import type { Schema } from "./schema";

export type Sql = Kysely<Schema>;
export type Dialect = "sqlite" | "postgres";

/** News for a user's live connections. `missed` means that any other signal may have been lost. */
export type Signal = { kind: "changed" | "revoked"; userId: string } | { kind: "missed" };
export type SignalListener = (signal: Signal) => void;

export interface Transaction {
  readonly dialect: Dialect;
  readonly sql: Sql;
  /** Shared only by transactions between which the database cannot have been restored. */
  readonly stamp: string;
  /** Sent to every server's listeners if the transaction commits. */
  readonly signals: Signal[];
  /** Set when something private was deleted, so that SQLite also empties its write-ahead log. */
  erasedContent: boolean;
  /** Set by work that touches neither `sessions` nor `accounts`, which spares `accountsVersion`. */
  keepsAccounts: boolean;
}

export const newTransaction = (dialect: Dialect, sql: Sql, stamp: string): Transaction => ({
  dialect,
  sql,
  stamp,
  signals: [],
  erasedContent: false,
  keepsAccounts: false,
});

export interface Database {
  readonly dialect: Dialect;
  /** Sees only what is committed. Never use it inside `write`: it would wait for that commit. */
  readonly read: Sql;
  /**
   * Runs `work` atomically and resolves once it is durable. On SQLite every other query waits
   * meanwhile, so slow steps such as hashing or decoding belong outside.
   */
  write<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
  /**
   * For a request as it arrives: a number that has changed if any process may have changed a
   * session or an account before that request was sent. Null where only a query can tell.
   */
  accountsVersion(): number | null;
  listen(listener: SignalListener): Promise<void>;
  close(): Promise<void>;
}

export const newStamp = (): string => randomBytes(6).toString("hex");

/** PostgreSQL's unique violation or deadlock: the transaction lost to one that ran beside it. */
export function isWriteConflict(error: unknown): boolean {
  const { code } = error as { code?: string };
  return code === "23505" || code === "40P01";
}
