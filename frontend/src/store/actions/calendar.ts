import {
  firstDayOf,
  gapsIn,
  spanOf,
  type Span,
  type WallSpan,
} from "@date-record/core/calendar/span";
import type { WritableFields } from "@date-record/core/records/fields";
import type { Comment, Entry, SpecialDay } from "@date-record/core/records/types";
import type { PlainDate } from "@date-record/core/scalars";

import { amendment, creation, deletion, InvalidFields } from "../edits";
import type { Space } from "../space";
import { selectRecord } from "../view/tables";

// A form keeps only what was touched in it. The rest is left as it is, whoever changed it meanwhile.

export interface EntryValues extends Pick<
  Entry,
  "title" | "placeId" | "isAppointment" | "reminderLeadMin"
> {
  span: WallSpan;
}

export interface SpecialDayValues extends Omit<WritableFields<"specialDay">, "date"> {
  date: PlainDate | null;
}

export const entryDraftKey = (id = "new"): string => `entry/${id}`;
export const commentDraftKey = (entryId: string): string => `comment/${entryId}`;
export const specialDayDraftKey = (id = "new"): string => `specialDay/${id}`;

function storedSpan(span: WallSpan, zone: string, before?: Span): Span {
  const gaps = gapsIn(span);
  if (gaps.length > 0) throw new InvalidFields(gaps);
  return spanOf(span, zone, before);
}

/** Null for a place that was deleted while the form was open. */
const livingPlaceId = (space: Space, placeId: string | null): string | null =>
  selectRecord(space.state(), "place", placeId)?.id ?? null;

/** Gives the day that the entry starts on. */
export async function addEntry(
  space: Space,
  { span, ...rest }: EntryValues,
  zone: string,
): Promise<PlainDate> {
  const placeId = livingPlaceId(space, rest.placeId);
  const fields = { ...rest, ...storedSpan(span, zone), placeId };
  await space.save({ edits: [creation("entry", space.newId(), fields)], draft: entryDraftKey() });
  return firstDayOf(fields, zone);
}

export async function reviseEntry(
  space: Space,
  entry: Entry,
  { span, ...rest }: Partial<EntryValues>,
  zone: string,
): Promise<void> {
  const edit = amendment(entry, {
    ...rest,
    ...(span && storedSpan(span, zone, entry)),
    ...(rest.placeId && { placeId: livingPlaceId(space, rest.placeId) }),
  });
  await space.save({ edits: [edit], draft: entryDraftKey(entry.id) });
}

export async function deleteEntry(space: Space, entry: Entry): Promise<void> {
  await space.save({ edits: [deletion(entry)], draft: entryDraftKey(entry.id) });
  space.keepDraft(commentDraftKey(entry.id), null);
}

export async function addComment(space: Space, entryId: string, text: string): Promise<void> {
  const edit = creation("comment", space.newId(), { entryId, text });
  await space.save({ edits: [edit], draft: commentDraftKey(entryId) });
}

export function deleteComment(space: Space, comment: Comment): Promise<void> {
  return space.save({ edits: [deletion(comment)] });
}

/** Adds a special day, or changes in `before` whatever differs in `values`. */
export async function saveSpecialDay(
  space: Space,
  { date, ...rest }: SpecialDayValues,
  before?: SpecialDay,
): Promise<void> {
  if (!date) throw new InvalidFields([{ field: "date", message: "Choose a date." }]);
  const fields = { ...rest, date };
  const edit = before ? amendment(before, fields) : creation("specialDay", space.newId(), fields);
  await space.save({ edits: [edit], draft: specialDayDraftKey(before?.id) });
}

export function deleteSpecialDay(space: Space, day: SpecialDay): Promise<void> {
  return space.save({ edits: [deletion(day)], draft: specialDayDraftKey(day.id) });
}
