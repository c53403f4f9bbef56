import type { NotifPrefs } from "@date-record/core/records/fields";
import type { PlainDate } from "@date-record/core/scalars";

import { amendment } from "../edits";
import type { Space } from "../space";
import { selectCouple, selectMe } from "../view/people";

export const PROFILE_DRAFT = "profile";

export interface Profile {
  nickname: string;
  birthday: PlainDate | null;
  startDate: PlainDate | null;
}

/** Takes only the fields that were touched, so the rest can't undo a change made elsewhere. */
export function saveProfile(space: Space, touched: Partial<Profile>): Promise<void> {
  const { startDate, ...own } = touched;
  const { userId, coupleId } = space.owner;
  const state = space.state();
  const edits = [
    amendment(selectMe(state) ?? { type: "user", id: userId }, own),
    amendment(selectCouple(state) ?? { type: "couple", id: coupleId }, { startDate }),
  ];
  return space.save({ edits, draft: PROFILE_DRAFT });
}

/** Sends that toggle alone: the server merges them one by one. */
export function saveToggle(space: Space, toggle: keyof NotifPrefs, isOn: boolean): Promise<void> {
  const user = { type: "user", id: space.owner.userId } as const;
  return space.save({ edits: [amendment(user, { notifPrefs: { [toggle]: isOn } })] });
}
