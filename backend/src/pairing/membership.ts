import { sql } from "kysely";

import type { Session } from "../accounts/sessions";
import type { Database, Sql, Transaction } from "../db/database";
import type { CoupleRow } from "../db/schema";
import { notSignedIn } from "../http/refusal";
import { findRecord, type StoredRecord } from "../journal/records";

export const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * A transaction that changes who is paired with whom. They are rare and each touches several
 * users, so they all take turns, which leaves no order of locks to get wrong.
 */
export function writeMembership<T>(
  db: Database,
  work: (tx: Transaction) => Promise<T>,
): Promise<T> {
  return db.write(async (tx) => {
    if (tx.dialect === "postgres") {
      await sql`select pg_advisory_xact_lock(hashtext(current_schema() || '.membership'))`.execute(
        tx.sql,
      );
    }
    return work(tx);
  });
}

/** The user's active couple, if any, and those that wait to be purged. */
export function couplesOf(db: Sql, userId: string): Promise<CoupleRow[]> {
  return db
    .selectFrom("couples")
    .selectAll()
    .where((row) => row.or([row("member_a", "=", userId), row("member_b", "=", userId)]))
    .execute();
}

/** The user's record as it is now; the request's session may be a moment old. */
export async function currentUser(tx: Transaction, userId: string): Promise<StoredRecord> {
  const user = await findRecord(tx.sql, userId);
  if (!user) throw notSignedIn();
  return user;
}

export async function setActiveCouple(
  tx: Transaction,
  memberIds: readonly string[],
  coupleId: string | null,
): Promise<void> {
  await tx.sql
    .updateTable("accounts")
    .set({ couple_id: coupleId })
    .where("id", "in", memberIds)
    .execute();
}

/** The record with one field set, if a value was given. Queued edits that are older lose to it. */
export function withField(
  record: StoredRecord,
  name: string,
  value: string | null | undefined,
  { sessionTag }: Session,
): StoredRecord {
  if (!value) return record;
  return {
    ...record,
    fields: { ...record.fields, [name]: value },
    clocks: { ...record.clocks, [name]: [Date.now(), sessionTag] },
  };
}
