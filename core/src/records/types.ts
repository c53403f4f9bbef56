import type { Instant, PlainDate } from "../scalars";
import type { NotifPrefs, WritableFields, WritableType } from "./fields";

// Records as a pull delivers them.

interface Identified<T extends string> {
  type: T;
  id: string;
}

type Stored<T extends WritableType> = Identified<T> &
  Required<WritableFields<T>> & { coupleId: string; createdAt: Instant; updatedAt: Instant };

export type Place = Stored<"place">;
export type Memory = Stored<"memory"> & { authorId: string; text: string };
export type Answer = Stored<"answer"> & { userId: string };
export type Rating = Stored<"rating"> & { userId: string };
export type Entry = Stored<"entry"> & { authorId: string; isAppointment: boolean };
export type Comment = Stored<"comment"> & { authorId: string };
export type SpecialDay = Stored<"specialDay">;

export interface Photo extends Identified<"photo"> {
  memoryId: string;
  position: number;
  width: number;
  height: number;
  /** The camera's wall clock, `YYYY-MM-DDTHH:mm:ss`. */
  takenAt: string | null;
  lat: number | null;
  lon: number | null;
}

export const UNNAMED_SPOT = "A hidden spot";

/** All that a recipient learns of a note before opening it. */
export interface LockedNote extends Identified<"note"> {
  coupleId: string;
  authorId: string;
  recipientId: string;
  placeId: string | null;
  placeName: string;
  lat: number;
  lon: number;
  radiusM: number;
  status: "hidden" | "opened";
  createdAt: Instant;
}

export interface ReadableNote extends LockedNote {
  title: string;
  body: string;
  photoId: string | null;
  openedAt: Instant | null;
  /** Present until its photo is stored. Meanwhile only its author has the note. */
  awaitsPhoto?: true;
}

export type Note = LockedNote | ReadableNote;

export const isReadable = (note: Note): note is ReadableNote => "title" in note;

/** All that one partner learns of the other's account. */
export interface PartnerUser extends Identified<"user"> {
  nickname: string;
  birthday: PlainDate | null;
}

export interface OwnUser extends PartnerUser {
  /** Null for a platform sign-in, which is never linked by e-mail. */
  email: string | null;
  /** How this account proves itself. */
  provider: "password" | "apple" | "google";
  coupleId: string | null;
  notifPrefs: NotifPrefs;
  createdAt: Instant;
}

export interface Couple extends Identified<"couple"> {
  memberIds: string[];
  startDate: PlainDate | null;
  albumCoverPhotoId: string | null;
  status: "pending" | "active" | "dissolved";
  createdAt: Instant;
}

export type NotificationKind = "entry_added" | "entry_edited" | "comment" | "note_opened";

export interface Notification extends Identified<"notification"> {
  kind: NotificationKind;
  subjectId: string;
  text: string;
  createdAt: Instant;
}

export interface RecordsByType {
  place: Place;
  memory: Memory;
  answer: Answer;
  rating: Rating;
  photo: Photo;
  note: Note;
  entry: Entry;
  comment: Comment;
  specialDay: SpecialDay;
  user: OwnUser | PartnerUser;
  couple: Couple;
  notification: Notification;
}

export type RecordType = keyof RecordsByType;
export type JournalRecord = RecordsByType[RecordType];

export interface Tombstone extends Identified<RecordType> {
  deleted: true;
}

export type PulledRecord = JournalRecord | Tombstone;

export const isTombstone = (record: PulledRecord): record is Tombstone => "deleted" in record;
