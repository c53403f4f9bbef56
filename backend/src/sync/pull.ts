import type { PullReply } from "@date-record/core/api/sync";

import type { Sql } from "../db/database";
import { statement } from "../db/statement";
import type { Member } from "../http/auth";
import { cursorAt, headOf, positionOf } from "../journal/cursor";
import { presentRecord } from "../journal/present";
import { fromRow } from "../journal/records";

export const PULL_PAGE_SIZE = 1000;
/** A page stays in memory until its phone has taken it, so one of very long texts ends early. */
const PAGE_CHARACTERS = 1_000_000;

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

export async function pullRecords(sql: Sql, member: Member, since?: string): Promise<PullReply> {
  const head = await headOf(sql, member.coupleId);
  const after = since ? await positionOf(sql, head, since) : 0;
  const rows = await selectPage(sql, { after: after ?? 0, upTo: head.seq, ...member });
  let characters = 0;
  const page = rows
    .slice(0, PULL_PAGE_SIZE)
    .filter(({ fields }) => (characters += fields.length) <= PAGE_CHARACTERS);
  const more = rows.length > page.length;
  return {
    records: page.map((row) => presentRecord(fromRow(row), member.userId)),
    cursor: cursorAt(head, more ? page.at(-1)!.seq! : head.seq),
    more,
    reset: after === null,
  };
}
