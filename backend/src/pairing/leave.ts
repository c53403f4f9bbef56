import { purgeTimeAfter } from "@date-record/core/retention";
import type { Instant } from "@date-record/core/scalars";

import type { Database, Transaction } from "../db/database";
import { notPaired } from "../http/refusal";
import { Journal } from "../journal/journal";
import { updateRecord } from "../journal/records";
import { currentUser, setActiveCouple, writeMembership } from "./membership";

/** Ends both partners' access at once, and gives the time at which the journal is purged. */
export function dissolveCouple(tx: Transaction, coupleId: string): Promise<number> {
  return Journal.edit(tx, coupleId, async (journal) => {
    const purgeAt = purgeTimeAfter(Date.now());
    await tx.sql
      .updateTable("couples")
      .set({ purge_at: purgeAt })
      .where("id", "=", coupleId)
      .execute();
    await setActiveCouple(tx, journal.memberIds, null);
    for (const userId of journal.memberIds) {
      // A profile is its user's own, and must not be purged with the journal.
      await updateRecord(tx.sql, { ...(await currentUser(tx, userId)), coupleId: null, seq: null });
      tx.signals.push({ kind: "changed", userId });
    }
    return purgeAt;
  });
}

export function leaveCouple(db: Database, userId: string): Promise<Instant> {
  return writeMembership(db, async (tx) => {
    const { coupleId } = await currentUser(tx, userId);
    if (!coupleId) throw notPaired();
    return new Date(await dissolveCouple(tx, coupleId)).toISOString();
  });
}
