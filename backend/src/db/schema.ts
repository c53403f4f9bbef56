import type { OwnUser, RecordType } from "@date-record/core/records/types";

// Times are epoch milliseconds and flags are 0 or 1: SQLite binds neither dates nor booleans.

/** A `notePhoto` holds the id of a note's photo, so that nothing else can take it. */
export type StoredType = RecordType | "notePhoto";

export interface AccountRow {
  id: string;
  provider: OwnUser["provider"];
  /** The e-mail address, or the platform's subject. */
  login: string;
  password_hash: string | null;
  /** Set only while the couple is active. */
  couple_id: string | null;
}

export interface CoupleRow {
  id: string;
  member_a: string;
  member_b: string;
  /** The last sequence number given to one of its records. */
  seq: number;
  /** That of its newest mark. */
  stamp: string | null;
  /** Null while the couple is active. */
  purge_at: number | null;
}

export interface PairCodeRow {
  code: string;
  inviter_id: string;
  start_date: string | null;
  expires_at: number;
  joiner_id: string | null;
  couple_id: string | null;
}

export interface RecordRow {
  id: string;
  type: StoredType;
  couple_id: string | null;
  seq: number | null;
  author_id: string | null;
  audience_id: string | null;
  parent_id: string | null;
  alias_of: string | null;
  deleted: 0 | 1;
  merge_key: string | null;
  source_ref: string | null;
  /** JSON. */
  fields: string;
  /** JSON. */
  clocks: string;
}

export interface Schema {
  accounts: AccountRow;
  sessions: { token_hash: string; user_id: string };
  couples: CoupleRow;
  pair_codes: PairCodeRow;
  records: RecordRow;
  /** Where each run of commits with one `Transaction.stamp` began. A cursor proves its history by it. */
  journal_marks: { couple_id: string; seq: number; stamp: string };
  /** `result` is JSON. */
  change_results: { couple_id: string; user_id: string; change_id: string; result: string };
  /** One row for each photo whose files are stored, a memory's or a note's. */
  photo_files: { id: string; couple_id: string; bytes: number };
  /** Files still to be erased. Without a `photo_id`, the couple's whole folder. */
  pending_erasures: { id: string; couple_id: string; photo_id: string | null };
}
