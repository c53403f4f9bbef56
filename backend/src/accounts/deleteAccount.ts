import type { OwnershipProof } from "@date-record/core/api/requests";

import type { Sql } from "../db/database";
import { Refusal } from "../http/refusal";
import { couplesOf, writeMembership } from "../pairing/membership";
import { dissolveCouple } from "../pairing/leave";
import { purgeCouple } from "../pairing/purge";
import type { Services } from "../services";
import { isRightPassword } from "./passwords";
import type { PlatformTokens } from "./platformTokens";
import { revokeSessions } from "./sessions";

const FRESH_TOKEN_SECONDS = 10 * 60;

export async function proveOwnership(
  sql: Sql,
  tokens: PlatformTokens,
  userId: string,
  proof: OwnershipProof,
): Promise<void> {
  const account = await sql
    .selectFrom("accounts")
    .selectAll()
    .where("id", "=", userId)
    .executeTakeFirst();
  if ("password" in proof) {
    if (await isRightPassword(account?.password_hash, proof.password)) return;
    throw new Refusal("wrong_password", "That password is wrong.");
  }
  const subject = await tokens.subjectOf(proof, FRESH_TOKEN_SECONDS);
  if (account?.provider === proof.provider && account.login === subject) return;
  throw new Refusal("wrong_password", "Sign in again with the account that you want to delete.");
}

/** No journal that this user shared can ever be restored, so each is erased whole. */
export async function deleteAccount({ db, photoFolder }: Services, userId: string): Promise<void> {
  await writeMembership(db, async (tx) => {
    for (const couple of await couplesOf(tx.sql, userId)) {
      if (couple.purge_at === null) await dissolveCouple(tx, couple.id);
      await purgeCouple(tx, couple.id);
      // A former partner's Pairing screen may still promise that the journal can come back.
      const partnerId = couple.member_a === userId ? couple.member_b : couple.member_a;
      tx.signals.push({ kind: "changed", userId: partnerId });
    }
    await revokeSessions(tx, { userId });
    await tx.sql.deleteFrom("accounts").where("id", "=", userId).execute();
    await tx.sql.deleteFrom("records").where("id", "=", userId).execute();
    tx.erasedContent = true;
  });
  await photoFolder.erasePending();
}
