import { randomUUID } from "node:crypto";

import type { JoinRequest } from "@date-record/core/api/requests";
import type { Couple } from "@date-record/core/records/types";

import type { Session } from "../accounts/sessions";
import type { Database, Transaction } from "../db/database";
import type { PairCodeRow } from "../db/schema";
import { Refusal } from "../http/refusal";
import { Journal } from "../journal/journal";
import { presentRecord } from "../journal/present";
import { findRecord, insertRecord, withDefaults } from "../journal/records";
import { alreadyPaired, EXPIRED_CODE_KEPT_MS, takeLiveCode } from "./codes";
import { couplesOf, currentUser, setActiveCouple, withField, writeMembership } from "./membership";

function checkJoinable(code: PairCodeRow | undefined, joinerId: string): asserts code {
  const now = Date.now();
  if (!code || now > code.expires_at + EXPIRED_CODE_KEPT_MS) {
    throw new Refusal("code_unknown", "We don't know that code. Check it and try again.");
  }
  if (code.inviter_id === joinerId) {
    throw new Refusal("own_code", "That's your own code. Enter your partner's.");
  }
  if (code.joiner_id) throw new Refusal("space_full", "That space is already full.");
  if (now > code.expires_at) {
    throw new Refusal("code_expired", "That code has expired. Ask for a new one.");
  }
}

/** The id of the two's journal: their old one while it is still kept, or else a new one. */
async function openCouple(tx: Transaction, inviterId: string, joinerId: string): Promise<string> {
  const former = (await couplesOf(tx.sql, joinerId)).find(
    (couple) =>
      [couple.member_a, couple.member_b].includes(inviterId) && couple.purge_at! > Date.now(),
  );
  if (former) {
    await tx.sql
      .updateTable("couples")
      .set({ purge_at: null })
      .where("id", "=", former.id)
      .execute();
    return former.id;
  }
  const id = randomUUID();
  await tx.sql
    .insertInto("couples")
    .values({ id, member_a: inviterId, member_b: joinerId, seq: 0 })
    .execute();
  const fields = {
    memberIds: [inviterId, joinerId],
    startDate: null,
    albumCoverPhotoId: null,
    createdAt: new Date().toISOString(),
  };
  await insertRecord(tx.sql, withDefaults({ id, type: "couple", authorId: null, fields }));
  return id;
}

export async function joinCouple(
  db: Database,
  session: Session,
  request: JoinRequest,
): Promise<Couple> {
  const couple = await writeMembership(db, async (tx) => {
    const joiner = await currentUser(tx, session.userId);
    const code = await tx.sql
      .selectFrom("pair_codes")
      .selectAll()
      .where("code", "=", request.code)
      .executeTakeFirst();
    if (joiner.coupleId) {
      const isRepeat = code?.joiner_id === joiner.id && code.couple_id === joiner.coupleId;
      if (!isRepeat) throw alreadyPaired();
      return (await findRecord(tx.sql, joiner.coupleId))!;
    }
    checkJoinable(code, joiner.id);

    const coupleId = await openCouple(tx, code.inviter_id, joiner.id);
    const discarded = await takeLiveCode(tx, joiner.id);
    const startDate = code.start_date ?? request.startDate ?? discarded?.start_date;
    await tx.sql
      .updateTable("pair_codes")
      .set({ joiner_id: joiner.id, couple_id: coupleId })
      .where("code", "=", code.code)
      .execute();

    return Journal.edit(tx, coupleId, async (journal) => {
      await setActiveCouple(tx, journal.memberIds, coupleId);
      await journal.save(await currentUser(tx, code.inviter_id));
      await journal.save(withField(joiner, "nickname", request.nickname, session));
      const record = withField((await journal.find(coupleId))!, "startDate", startDate, session);
      return journal.save({ ...record, fields: { ...record.fields, status: "active" } });
    });
  });
  return presentRecord(couple, session.userId) as Couple;
}
