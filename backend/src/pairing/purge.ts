import type { Transaction } from "../db/database";
import { discardPhotoFiles } from "../photos/folder";
import type { Services } from "../services";
import { EXPIRED_CODE_KEPT_MS } from "./codes";
import { writeMembership } from "./membership";

const TABLES_BY_COUPLE = ["records", "journal_marks", "change_results", "pair_codes"] as const;

/** Deletes every row of a dissolved couple. Its files are erased after the commit. */
export async function purgeCouple(tx: Transaction, coupleId: string): Promise<void> {
  await tx.sql.deleteFrom("couples").where("id", "=", coupleId).execute();
  for (const table of TABLES_BY_COUPLE) {
    await tx.sql.deleteFrom(table).where("couple_id", "=", coupleId).execute();
  }
  await discardPhotoFiles(tx, coupleId, null);
  tx.erasedContent = true;
}

/** Removes what has outlived its time, and any files that a crash left behind a deletion. */
export async function purgeOverdue({ db, photoFolder }: Services): Promise<void> {
  await writeMembership(db, async (tx) => {
    const now = Date.now();
    const overdue = await tx.sql
      .selectFrom("couples")
      .select("id")
      .where("purge_at", "<=", now)
      .execute();
    for (const { id } of overdue) await purgeCouple(tx, id);
    await tx.sql
      .deleteFrom("pair_codes")
      .where("expires_at", "<", now - EXPIRED_CODE_KEPT_MS)
      .execute();
  });
  await photoFolder.erasePending();
}
