import { randomInt } from "node:crypto";

import type { PairCodeReply } from "@date-record/core/api/replies";
import type { PairingProfile } from "@date-record/core/api/requests";
import { PAIR_CODE_LENGTH, PAIR_CODE_LIFETIME_HOURS } from "@date-record/core/limits";

import type { Session } from "../accounts/sessions";
import type { Database, Transaction } from "../db/database";
import type { PairCodeRow } from "../db/schema";
import { Refusal } from "../http/refusal";
import { presentOwnUser } from "../journal/present";
import { updateRecord } from "../journal/records";
import { currentUser, DAY_MS, withField, writeMembership } from "./membership";

/** No 0, O, 1, I or L. */
const ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const LIFETIME_MS = PAIR_CODE_LIFETIME_HOURS * 60 * 60 * 1000;
/** How long an expired code is still told apart from a mistyped one. */
export const EXPIRED_CODE_KEPT_MS = 30 * DAY_MS;

export const alreadyPaired = (): Refusal =>
  new Refusal("already_paired", "You are already paired.");

/** Removes and gives the user's code that can still be joined, if there is one. */
export function takeLiveCode(tx: Transaction, userId: string): Promise<PairCodeRow | undefined> {
  return tx.sql
    .deleteFrom("pair_codes")
    .where("inviter_id", "=", userId)
    .where("joiner_id", "is", null)
    .where("expires_at", ">=", Date.now())
    .returningAll()
    .executeTakeFirst();
}

const randomCode = (): string =>
  Array.from({ length: PAIR_CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");

/** Asking again gives the same code while it lasts, so one already shared keeps working. */
export function issueCode(
  db: Database,
  session: Session,
  { nickname, startDate }: PairingProfile,
): Promise<PairCodeReply> {
  return writeMembership(db, async (tx) => {
    const user = await currentUser(tx, session.userId);
    if (user.coupleId) throw alreadyPaired();
    await updateRecord(tx.sql, withField(user, "nickname", nickname, session));

    const live = await takeLiveCode(tx, user.id);
    const expiresAt = live?.expires_at ?? Date.now() + LIFETIME_MS;
    for (;;) {
      const issued = await tx.sql
        .insertInto("pair_codes")
        .values({
          code: live?.code ?? randomCode(),
          inviter_id: user.id,
          start_date: startDate === undefined ? live?.start_date : startDate,
          expires_at: expiresAt,
        })
        .onConflict((conflict) => conflict.doNothing())
        .returning(["code", "start_date"])
        .executeTakeFirst();
      if (!issued) continue;
      return {
        code: issued.code,
        expiresAt: new Date(expiresAt).toISOString(),
        nickname: nickname ?? presentOwnUser(user).nickname,
        startDate: issued.start_date,
      };
    }
  });
}
