import type { Member } from "../http/auth";
import type { Journal } from "../journal/journal";

/** One change in the making: whose it is, and when it was made on the server's clock. */
export interface Edit {
  journal: Journal;
  member: Member;
  time: number;
}
