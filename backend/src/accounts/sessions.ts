import { hash, randomBytes } from "node:crypto";

import type { Sql, Transaction } from "../db/database";
import { statement } from "../db/statement";

export interface Session {
  userId: string;
  /** The active couple when the request arrived. */
  coupleId: string | null;
  tokenHash: string;
  /** Tells this session's edits from others'. Short, because each field stores one. */
  sessionTag: string;
}

// Tokens are 256 random bits, so a fast hash protects them as well as a slow one would.
const hashOf = (token: string): string => hash("sha256", token, "base64url");

const selectSession = statement((sql, { tokenHash }: { tokenHash: string }) =>
  sql
    .selectFrom("sessions")
    .innerJoin("accounts", "accounts.id", "sessions.user_id")
    .select(["accounts.id", "accounts.couple_id"])
    .where("token_hash", "=", tokenHash),
);

export async function findSession(sql: Sql, token: string): Promise<Session | null> {
  const tokenHash = hashOf(token);
  const [account] = await selectSession(sql, { tokenHash });
  if (!account) return null;
  const sessionTag = tokenHash.slice(0, 8);
  return { userId: account.id, coupleId: account.couple_id, tokenHash, sessionTag };
}

export async function createSession(tx: Transaction, userId: string): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await tx.sql
    .insertInto("sessions")
    .values({ token_hash: hashOf(token), user_id: userId })
    .execute();
  return token;
}

/** Ends one of a user's sessions, or all of them when no token's hash is given. */
export async function revokeSessions(
  tx: Transaction,
  { userId, tokenHash }: { userId: string; tokenHash?: string },
): Promise<void> {
  const all = tx.sql.deleteFrom("sessions").where("user_id", "=", userId);
  await (tokenHash ? all.where("token_hash", "=", tokenHash) : all).execute();
  tx.signals.push({ kind: "revoked", userId });
}
