import type { PullReply } from "@date-record/core/api/sync";

import type { Sql } from "../db/database";
import { statement } from "../db/statement";
import type { Member } from "../http/auth";
import { cursorAt, headOf, positionOf } from "../journal/cursor";
import { presentRecord } from "../journal/present";
import { fromRow } from "../journal/records";

/** A page stays in memory until its phone has taken it, so one of very long texts ends early. */
const PAGE = { records: 1000, characters: 500_000 };
const ROWS_AT_ONCE = PAGE.records / 8;

const selectRows = statement((sql, page: Member & { after: number; upTo: number }) =>
  sql
    .selectFrom("records")
    .selectAll()
    .where("couple_id", "=", page.coupleId)
    .where("seq", ">", page.after)
    .where("seq", "<=", page.upTo)
    .where((row) => row.or([row("audience_id", "is", null), row("audience_id", "=", page.userId)]))
    .orderBy("seq")
    .limit(ROWS_AT_ONCE + 1),
);

export async function pullRecords(sql: Sql, member: Member, since?: string): Promise<PullReply> {
  const head = await headOf(sql, member.coupleId);
  const after = since ? await positionOf(sql, head, since) : 0;
  const records: PullReply["records"] = [];
  let [position, characters, more] = [after ?? 0, 0, true];
  while (more && records.length < PAGE.records && characters < PAGE.characters) {
    const rows = await selectRows(sql, { after: position, upTo: head.seq, ...member });
    more = rows.length > ROWS_AT_ONCE;
    for (const row of rows.slice(0, ROWS_AT_ONCE)) {
      records.push(presentRecord(fromRow(row), member.userId));
      characters += row.fields.length;
      position = row.seq!;
    }
  }
  return {
    records,
    cursor: cursorAt(head, more ? position : head.seq),
    more,
    reset: after === null,
  };
}
