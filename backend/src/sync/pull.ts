import type { PullReply } from "@date-record/core/api/sync";

import type { Sql } from "../db/database";
import { statement } from "../db/statement";
import type { Member } from "../http/auth";
import { notPaired } from "../http/refusal";
import { presentRecord } from "../journal/present";
import { fromRow } from "../journal/records";

export const PULL_PAGE_SIZE = 1000;

// A cursor is "<last sequence number delivered>.<newest one then>.<its stamp>.<couple>". A journal
// restored from an older backup has either not reached that number or given it under another stamp.
const CURSOR = /^(\d{1,15})\.(\d{1,15})\.([0-9a-f]{12})\.(.+)$/;

type InCouple = { coupleId: string };
const selectHead = statement((sql, { coupleId }: InCouple) =>
  sql
    .selectFrom("couples")
    .select(["seq", "stamp"])
    .where("id", "=", coupleId)
    .where("purge_at", "is", null),
);
const selectStamp = statement((sql, { coupleId, seq }: InCouple & { seq: number }) =>
  sql
    .selectFrom("journal_marks")
    .select("stamp")
    .where("couple_id", "=", coupleId)
    .where("seq", "<=", seq)
    .orderBy("seq", "desc")
    .limit(1),
);
const selectPage = statement((sql, page: Member & { after: number; upTo: number }) =>
  sql
    .selectFrom("records")
    .selectAll()
    .where("couple_id", "=", page.coupleId)
    .where("seq", ">", page.after)
    .where("seq", "<=", page.upTo)
    .where((row) => row.or([row("audience_id", "is", null), row("audience_id", "=", page.userId)]))
    .orderBy("seq")
    .limit(PULL_PAGE_SIZE + 1),
);

/** Where a cursor stands in this couple's journal, or null if it is not from there. */
async function positionOf(
  sql: Sql,
  coupleId: string,
  headSeq: number,
  cursor: string,
): Promise<number | null> {
  const [, position, seq, stamp, owner] = CURSOR.exec(cursor) ?? [];
  if (owner !== coupleId || Number(position) > Number(seq) || Number(seq) > headSeq) return null;
  const [mark] = await selectStamp(sql, { coupleId, seq: Number(seq) });
  return mark?.stamp === stamp ? Number(position) : null;
}

export async function pullRecords(sql: Sql, member: Member, since?: string): Promise<PullReply> {
  // Whatever is written from here on gets a higher number, and comes with the next pull.
  const [head] = await selectHead(sql, member);
  if (!head) throw notPaired();
  const after = since ? await positionOf(sql, member.coupleId, head.seq, since) : 0;
  const rows = await selectPage(sql, { after: after ?? 0, upTo: head.seq, ...member });
  const page = rows.slice(0, PULL_PAGE_SIZE);
  const more = rows.length > page.length;
  return {
    records: page.map((row) => presentRecord(fromRow(row), member.userId)),
    cursor: [more ? page.at(-1)!.seq : head.seq, head.seq, head.stamp, member.coupleId].join("."),
    more,
    reset: after === null,
  };
}
