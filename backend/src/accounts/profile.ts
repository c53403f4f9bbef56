import type { MeReply } from "@date-record/core/api/replies";
import type { Couple } from "@date-record/core/records/types";

import type { Sql } from "../db/database";
import { notSignedIn } from "../http/refusal";
import { presentOwnUser, presentPartner, presentRecord } from "../journal/present";
import { findRecord } from "../journal/records";
import { couplesOf } from "../pairing/membership";

export async function describeUser(sql: Sql, userId: string): Promise<MeReply> {
  const user = await findRecord(sql, userId);
  if (!user) throw notSignedIn();
  // One read decides: a couple shown as neither active nor restorable would lose its phone's queue.
  const couples = await couplesOf(sql, userId);
  const active = couples.find((couple) => couple.purge_at === null);
  const partnerId = active?.member_a === userId ? active.member_b : active?.member_a;
  const couple = active && (await findRecord(sql, active.id));
  const partner = partnerId && (await findRecord(sql, partnerId));
  const isPaired = couple && partner;
  return {
    user: { ...presentOwnUser(user), coupleId: isPaired ? couple.id : null },
    couple: isPaired ? (presentRecord(couple, userId) as Couple) : null,
    partner: isPaired ? presentPartner(partner) : null,
    restorable: couples.flatMap(({ id, purge_at: purgeAt }) =>
      purgeAt !== null && purgeAt > Date.now()
        ? [{ coupleId: id, purgeAt: new Date(purgeAt).toISOString() }]
        : [],
    ),
  };
}
