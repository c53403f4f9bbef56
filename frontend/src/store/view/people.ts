import type { Couple, OwnUser, PartnerUser } from "@date-record/core/records/types";

import type { JournalState } from "../state/store";
import { selectRecord, selectTable } from "./tables";

export function selectMe(state: JournalState): OwnUser | undefined {
  if (!("user" in state.session)) return undefined;
  const { user } = state.session;
  return (selectRecord(state, "user", user.id) as OwnUser | undefined) ?? user;
}

export const selectMyId = (state: JournalState): string | undefined =>
  "user" in state.session ? state.session.user.id : undefined;

export function selectPartner(state: JournalState): PartnerUser | undefined {
  const myId = selectMyId(state);
  return [...selectTable(state, "user").values()].find((user) => user.id !== myId);
}

export const selectPartnerName = (state: JournalState): string =>
  selectPartner(state)?.nickname ?? "Your partner";

export function selectCouple(state: JournalState): Couple | undefined {
  const { session } = state;
  return session.phase === "paired" ? selectRecord(state, "couple", session.coupleId) : undefined;
}

/** False until the first pull ends: an empty list then means "loading", not "nothing yet". */
export const selectHasLoaded = (state: JournalState): boolean => state.cache.isWhole;
