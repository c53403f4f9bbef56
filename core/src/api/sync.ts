import type { Fields, WritableType } from "../records/fields";
import type { PulledRecord } from "../records/types";
import type { Instant } from "../scalars";

export interface Change {
  changeId: string;
  op: "put" | "delete";
  type: WritableType;
  id: string;
  /** On the device's clock, right or wrong. */
  editedAt: Instant;
  fields?: Fields;
}

export interface PushRequest {
  coupleId: string;
  sentAt: Instant;
  changes: Change[];
}

export interface ChangeRefusal {
  code: "invalid" | "forbidden" | "not_found" | "gone" | "conflict";
  message: string;
}

export interface ChangeResult {
  changeId: string;
  status: "applied" | "rejected";
  /** The record's lasting id, which differs from the one sent after a merge. */
  id: string;
  error?: ChangeRefusal;
}

export interface PushReply {
  results: ChangeResult[];
}

export interface PullReply {
  records: PulledRecord[];
  cursor: string;
  more: boolean;
  reset: boolean;
}
