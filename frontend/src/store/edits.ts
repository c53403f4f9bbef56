import { shallowEqual } from "react-redux";

import { DESCRIPTIONS, type FieldProblem } from "@date-record/core/records/descriptions";
import type { Fields, WritableFields, WritableType } from "@date-record/core/records/fields";
import { validateFields } from "@date-record/core/records/validate";

import type { QueuedChange } from "./state/work";

/** A change before it is stamped and queued. */
export type Edit = Pick<QueuedChange, "op" | "type" | "id" | "fields" | "preview">;

export class InvalidFields extends Error {
  constructor(readonly problems: FieldProblem[]) {
    super(problems[0]?.message);
    this.name = "InvalidFields";
  }
}

function checked(type: WritableType, mode: "create" | "edit", fields: Fields): Fields {
  const result = validateFields(type, mode, fields);
  if (!result.ok) throw new InvalidFields(result.problems);
  return result.fields;
}

/** `preview` holds fields that the server will set, beyond the author, couple and times. */
export function creation<T extends WritableType>(
  type: T,
  id: string,
  fields: WritableFields<T>,
  preview: Fields = {},
): Edit {
  return { op: "put", type, id, fields: checked(type, "create", fields), preview };
}

/**
 * Only what differs from `before`, or null when nothing does. Pass the record as the form
 * opened it, so that untouched fields don't undo what the partner changed since.
 */
export function amendment<T extends WritableType>(
  before: { type: T; id: string },
  after: Partial<WritableFields<T>>,
): Edit | null {
  const { type, id } = before;
  const wanted = checked(type, "edit", after);
  const differs = (field: string): boolean =>
    wanted[field] !== undefined && !shallowEqual(wanted[field], (before as Fields)[field]);
  const group = DESCRIPTIONS[type].together ?? [];
  const changed = Object.entries(wanted).filter(([field]) =>
    group.includes(field) ? group.some(differs) : differs(field),
  );
  return changed.length > 0 ? { op: "put", type, id, fields: Object.fromEntries(changed) } : null;
}

export function deletion({ type, id }: { type: WritableType; id: string }): Edit {
  return { op: "delete", type, id };
}
