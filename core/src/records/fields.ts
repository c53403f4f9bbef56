import { z } from "zod";

import { PHOTO_LIMITS, TEXT_LIMITS } from "../limits";
import {
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  plainDateSchema,
} from "../scalars";
import { phrase, prose } from "../text";

// The fields that a client may write, by record type. Forms and the server both validate with these.

export const CATEGORIES = [
  "restaurant",
  "cafe",
  "attraction",
  "travel",
  "bar",
  "park",
  "other",
] as const;
export type Category = (typeof CATEGORIES)[number];

export const SPECIAL_DAY_KINDS = ["anniversary", "birthday", "custom"] as const;
export const REMINDER_LEADS_MIN = [10, 60, 1440] as const;

export const notifPrefsSchema = z.strictObject({
  calendarChanges: z.boolean(),
  comments: z.boolean(),
  reminders: z.boolean(),
  specialDays: z.boolean(),
  notes: z.boolean(),
});
export type NotifPrefs = z.infer<typeof notifPrefsSchema>;

/** Not made from the e-mail address, which the partner is never shown. */
export const DEFAULT_NICKNAME = "Sweetheart";
export const nicknameSchema = phrase("The nickname", TEXT_LIMITS.nickname);

const dateOrInstant = z.union(
  [plainDateSchema, instantSchema],
  "Expected an ISO 8601 time, or YYYY-MM-DD for an all-day entry.",
);

export const WRITABLE_FIELDS = {
  place: z.strictObject({
    name: phrase("The name", TEXT_LIMITS.placeName),
    category: z.enum(CATEGORIES),
    lat: latitudeSchema,
    lon: longitudeSchema,
    sourceRef: phrase("The map reference", TEXT_LIMITS.sourceRef).nullish(),
  }),
  memory: z.strictObject({
    placeId: idSchema,
    visitDate: plainDateSchema,
    text: prose("The text", TEXT_LIMITS.memoryText)
      .nullable()
      .overwrite((text) => text ?? "")
      .optional(),
  }),
  answer: z.strictObject({
    memoryId: idSchema,
    questionKey: phrase("The question key", TEXT_LIMITS.questionKey),
    questionText: prose("The question", TEXT_LIMITS.questionText, 1),
    answer: prose("An answer", TEXT_LIMITS.answer),
  }),
  rating: z.strictObject({
    placeId: idSchema,
    stars: z.literal([1, 2, 3, 4, 5], "A rating is a whole number from 1 to 5."),
  }),
  note: z.strictObject({
    title: phrase("The title", TEXT_LIMITS.noteTitle),
    body: prose("The note", TEXT_LIMITS.noteBody),
    placeId: idSchema.nullish(),
    lat: latitudeSchema.optional(),
    lon: longitudeSchema.optional(),
    photoId: idSchema.nullish(),
  }),
  entry: z.strictObject({
    title: phrase("The title", TEXT_LIMITS.entryTitle),
    start: dateOrInstant,
    end: dateOrInstant,
    allDay: z.boolean(),
    placeId: idSchema.nullish(),
    isAppointment: z
      .boolean()
      .nullable()
      .overwrite((isAppointment) => isAppointment ?? false)
      .optional(),
    reminderLeadMin: z.literal(REMINDER_LEADS_MIN).nullish(),
  }),
  comment: z.strictObject({
    entryId: idSchema,
    text: phrase("A comment", TEXT_LIMITS.comment),
  }),
  specialDay: z.strictObject({
    kind: z.enum(SPECIAL_DAY_KINDS),
    title: phrase("The title", TEXT_LIMITS.specialDayTitle),
    date: plainDateSchema,
    repeatsYearly: z.boolean(),
  }),
  user: z.strictObject({
    nickname: nicknameSchema,
    birthday: plainDateSchema.nullable(),
    notifPrefs: notifPrefsSchema.partial(),
  }),
  couple: z.strictObject({
    startDate: plainDateSchema.nullable(),
    albumCoverPhotoId: idSchema.nullable(),
  }),
  photo: z.strictObject({
    position: z
      .int()
      .min(0)
      .max(PHOTO_LIMITS.perMemory - 1),
  }),
} as const;

export type WritableType = keyof typeof WRITABLE_FIELDS;
export type WritableFields<T extends WritableType> = z.output<(typeof WRITABLE_FIELDS)[T]>;
export type Fields = Record<string, unknown>;
