import type { Sql } from "../db/database";
import type { CoupleRow } from "../db/schema";
import { statement } from "../db/statement";
import { notPaired } from "../http/refusal";

// A cursor is "<last sequence number delivered>.<newest one then>.<its stamp>.<couple>". A journal
// restored from an older backup has either not reached that number or given it under another stamp.
const CURSOR = /^(\d{1,15})\.(\d{1,15})\.([0-9a-f]{12})\.(.+)$/;

/** How far a journal has come. Whatever is written later gets a higher number. */
export type Head = Pick<CoupleRow, "id" | "seq" | "stamp">;

type InCouple = { coupleId: string };
const selectHead = statement((sql, { coupleId }: InCouple) =>
  sql
    .selectFrom("couples")
    .select(["id", "seq", "stamp"])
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

export async function headOf(sql: Sql, coupleId: string): Promise<Head> {
  const [head] = await selectHead(sql, { coupleId });
  if (!head) throw notPaired();
  return head;
}

export const cursorAt = (head: Head, position = head.seq): string =>
  [position, head.seq, head.stamp, head.id].join(".");

/** Where a cursor stands in this couple's journal, or null if it is not from there. */
export async function positionOf(sql: Sql, head: Head, cursor: string): Promise<number | null> {
  const [, position, seq, stamp, owner] = CURSOR.exec(cursor) ?? [];
  if (owner !== head.id || Number(position) > Number(seq) || Number(seq) > head.seq) return null;
  const [mark] = await selectStamp(sql, { coupleId: head.id, seq: Number(seq) });
  return mark?.stamp === stamp ? Number(position) : null;
}
