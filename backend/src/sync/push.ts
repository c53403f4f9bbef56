import type { ChangeResult } from "@date-record/core/api/sync";
import { DESCRIPTIONS } from "@date-record/core/records/descriptions";
import type { WritableType } from "@date-record/core/records/fields";
import { describeIssues, idSchema, instantSchema } from "@date-record/core/scalars";
import { z } from "zod";

import { isWriteConflict, type Database, type Transaction } from "../db/database";
import { statement } from "../db/statement";
import type { Member } from "../http/auth";
import { notPaired } from "../http/refusal";
import { writeJournal, type Journal } from "../journal/journal";
import type { Services } from "../services";
import type { Edit } from "./edit";
import { resolveId } from "./lookup";
import { createRecord, editRecord } from "./put";
import { deletedId, Rejection, unknownId } from "./rejection";
import { removeRecord } from "./remove";

/** A change needs an id to be answered at all. Any other fault rejects that change alone. */
export const pushSchema = z.object({
  coupleId: idSchema,
  sentAt: instantSchema,
  changes: z.array(z.looseObject({ changeId: z.guid("Expected a UUID.") })),
});
type Push = z.output<typeof pushSchema>;
type SentChange = Push["changes"][number];
type Outcome = Omit<ChangeResult, "changeId">;

/** One request's changes. `sentAt` is on the device's clock and `arrival` on the server's. */
interface Delivery {
  member: Member;
  changes: SentChange[];
  sentAt: number;
  arrival: number;
}

interface Applied {
  results: ChangeResult[];
  tx: Transaction;
}

export const changeSchema = z.object({
  op: z.enum(["put", "delete"]),
  type: z.enum(Object.keys(DESCRIPTIONS) as WritableType[]),
  id: idSchema,
  editedAt: instantSchema,
  fields: z.unknown().optional(),
});

type ResultKey = { coupleId: string; userId: string; changeId: string };
const selectResult = statement((sql, key: ResultKey) =>
  sql
    .selectFrom("change_results")
    .select("result")
    .where("couple_id", "=", key.coupleId)
    .where("user_id", "=", key.userId)
    .where("change_id", "=", key.changeId),
);
const insertResult = statement((sql, row: ResultKey & { result: string }) =>
  sql.insertInto("change_results").values({
    couple_id: row.coupleId,
    user_id: row.userId,
    change_id: row.changeId,
    result: row.result,
  }),
);

/** Gives the record's lasting id. */
async function applyChange(edit: Edit, change: z.output<typeof changeSchema>): Promise<string> {
  const { type, op, id, fields } = change;
  const { writer, operations } = DESCRIPTIONS[type];
  const record = await resolveId(edit, type, id, "id");
  if (!record) {
    if (op === "delete" || !operations.includes("create")) throw unknownId("id");
    return createRecord(edit, type, id, fields);
  }
  if (record.deleted) throw deletedId("id");
  if (writer === "author" && record.authorId !== edit.member.userId) {
    throw new Rejection("forbidden", `Only its author can change this ${type}.`);
  }
  if (!operations.includes(op === "put" ? "edit" : "delete")) {
    throw new Rejection("invalid", `A ${type} can't be ${op === "put" ? "edited" : "deleted"}.`);
  }
  if (op === "put") await editRecord(edit, type, record, fields);
  else await removeRecord(edit.journal, record);
  return record.id;
}

async function decide(
  journal: Journal,
  { member, sentAt, arrival }: Delivery,
  sent: SentChange,
): Promise<Outcome> {
  try {
    const { data: change, error } = changeSchema.safeParse(sent);
    if (error) throw new Rejection("invalid", describeIssues(error));
    // Only the age of an edit is taken from the device, so a wrong clock cancels out.
    const time = Math.max(0, arrival - Math.max(0, sentAt - Date.parse(change.editedAt)));
    return { status: "applied", id: await applyChange({ journal, member, time }, change) };
  } catch (error) {
    if (!(error instanceof Rejection)) throw error;
    const id = idSchema.safeParse(sent.id).data ?? "";
    return { status: "rejected", id, error: { code: error.code, message: error.message } };
  }
}

/** A change that was decided before gets its first result again. */
async function applyAll(journal: Journal, delivery: Delivery): Promise<Applied> {
  const { tx, coupleId } = journal;
  const { userId } = delivery.member;
  const results: ChangeResult[] = [];
  for (const sent of delivery.changes) {
    const key = { coupleId, userId, changeId: sent.changeId.toLowerCase() };
    const [earlier] = await selectResult(tx.sql, key);
    const outcome = earlier
      ? (JSON.parse(earlier.result) as Outcome)
      : await decide(journal, delivery, sent);
    if (!earlier) await insertResult(tx.sql, { result: JSON.stringify(outcome), ...key });
    results.push({ changeId: sent.changeId, ...outcome });
  }
  return { results, tx };
}

const deliver = (db: Database, delivery: Delivery): Promise<Applied> =>
  writeJournal(db, delivery.member, (journal) => applyAll(journal, delivery));

/** Applies a device's queued changes in order, and answers once they are durable. */
export async function pushChanges(
  { db, photoFolder }: Services,
  member: Member,
  { coupleId, sentAt, changes }: Push,
  arrival: number,
): Promise<ChangeResult[]> {
  if (coupleId !== member.coupleId) throw notPaired();
  const delivery = { member, changes, sentAt: Date.parse(sentAt), arrival };
  // Another couple, under its own lock, may have just taken one of these ids. A second try sees it.
  const { results, tx } = await deliver(db, delivery).catch((error: unknown) =>
    isWriteConflict(error) ? deliver(db, delivery) : Promise.reject(error),
  );
  if (tx.erasedContent) await photoFolder.erasePending();
  return results;
}
