import type { ChangeRefusal } from "@date-record/core/api/sync";

/** Refuses one change and leaves the rest of its request alone. Throw it before writing anything. */
export class Rejection extends Error {
  constructor(
    readonly code: ChangeRefusal["code"],
    message: string,
  ) {
    super(message);
  }
}

/** One wording for an id that is unknown and one that is not the caller's to see. */
export const unknownId = (field: string): Rejection =>
  new Rejection("not_found", `${field}: There is no such record.`);

export const deletedId = (field: string): Rejection =>
  new Rejection("gone", `${field}: That record was deleted.`);
