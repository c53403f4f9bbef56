import type { ChangeResult } from "@date-record/core/api/sync";
import { DESCRIPTIONS } from "@date-record/core/records/descriptions";
import type { WritableType } from "@date-record/core/records/fields";
import { describeIssues, idSchema, instantSchema } from "@date-record/core/scalars";
import { z } from "zod";

import { isWriteConflict } from "../db/database";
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

/** Applies a device's queued changes in order, and answers once they are durable. */
export async function pushChanges(
  { db, photoFolder }: Services,
  member: Member,
  push: Push,
): Promise<ChangeResult[]> {
  if (push.coupleId !== member.coupleId) throw notPaired();
  const arrival = Date.now();
  // Only the age of an edit is taken from the device, so a wrong clock cancels out.
  const timeOf = (editedAt: string): number =>
    Math.max(0, arrival - Math.max(0, Date.parse(push.sentAt) - Date.parse(editedAt)));

  const applyAll = async (journal: Journal) => {
    async function decide(sent: Push["changes"][number]): Promise<Omit<ChangeResult, "changeId">> {
      try {
        const { data: change, error } = changeSchema.safeParse(sent);
        if (error) throw new Rejection("invalid", describeIssues(error));
        const edit = { journal, member, time: timeOf(change.editedAt) };
        return { status: "applied", id: await applyChange(edit, change) };
      } catch (error) {
        if (!(error instanceof Rejection)) throw error;
        const id = idSchema.safeParse(sent.id).data ?? "";
        return { status: "rejected", id, error: { code: error.code, message: error.message } };
      }
    }

    const { tx } = journal;
    const results: ChangeResult[] = [];
    for (const sent of push.changes) {
      const { changeId } = sent;
      const key = { ...member, changeId: changeId.toLowerCase() };
      const [earlier] = await selectResult(tx.sql, key);
      const result = earlier ? (JSON.parse(earlier.result) as ChangeResult) : await decide(sent);
      if (!earlier) await insertResult(tx.sql, { ...key, result: JSON.stringify(result) });
      results.push({ changeId, ...result });
    }
    return { results, tx };
  };

  const attempt = () => writeJournal(db, member, applyAll);
  // Another couple, under its own lock, may have just taken one of these ids. A second try sees it.
  const { results, tx } = await attempt().catch((error: unknown) =>
    isWriteConflict(error) ? attempt() : Promise.reject(error),
  );
  if (tx.erasedContent) await photoFolder.erasePending();
  return results;
}
