import { plainDateSchema } from "../scalars";
import type { Fields, WritableFields, WritableType } from "./fields";

export type Operation = "create" | "edit" | "delete";

/** A rule across fields that was broken, and the field to show it beside. */
export interface FieldProblem {
  field: string;
  message: string;
}

/** How a record type behaves. Validation, sync and the offline view all follow from this. */
export interface RecordDescription {
  /** Who may change a stored record. A `user` is its own author. */
  writer: "author" | "either";
  operations: readonly Operation[];
  /** The field that names the author, where the record shows one. */
  authorField?: "authorId" | "userId";
  /** Fields that hold another record's id. */
  references?: Readonly<Record<string, WritableType>>;
  /** The reference whose deletion takes this record with it. */
  parentField?: string;
  /** Fields that keep their first value. */
  fixed?: readonly string[];
  /** Fields that are sent together and win or lose as one. */
  together?: readonly string[];
  /** Fields whose own keys are merged one by one. */
  mergedByKey?: readonly string[];
  /** An author has one record for each value of these fields; a second create merges into it. */
  onePerAuthor?: readonly string[];
  /** What a new record holds for fields that were left out. */
  defaults?: Fields;
  /** Fields that a person typed, which must not vanish with a refused change. */
  typed?: readonly string[];
  check?: (fields: Fields) => FieldProblem | null;
}

function checkNoteSpot(fields: Partial<WritableFields<"note">>): FieldProblem | null {
  const coordinates = [fields.lat, fields.lon].filter((value) => value !== undefined).length;
  const isClear = fields.placeId ? coordinates === 0 : coordinates === 2;
  return isClear
    ? null
    : { field: "placeId", message: "A note needs either a placeId or both lat and lon." };
}

function checkEntrySpan(fields: Partial<WritableFields<"entry">>): FieldProblem | null {
  const { start, end, allDay } = fields;
  if (start === undefined || end === undefined) return null;
  if ([start, end].some((edge) => plainDateSchema.safeParse(edge).success !== allDay)) {
    const message = allDay
      ? "An all-day entry takes plain dates, as YYYY-MM-DD."
      : "A timed entry takes ISO 8601 times.";
    return { field: "start", message };
  }
  return Date.parse(end) < Date.parse(start)
    ? { field: "end", message: "The end can't be before the start." }
    : null;
}

const EVERYTHING = ["create", "edit", "delete"] as const;

export const DESCRIPTIONS: Readonly<Record<WritableType, RecordDescription>> = {
  place: {
    writer: "either",
    operations: EVERYTHING,
    defaults: { sourceRef: null },
    typed: ["name"],
  },
  memory: {
    writer: "author",
    operations: EVERYTHING,
    authorField: "authorId",
    references: { placeId: "place" },
    defaults: { text: "" },
    typed: ["text"],
  },
  answer: {
    writer: "author",
    operations: EVERYTHING,
    authorField: "userId",
    references: { memoryId: "memory" },
    parentField: "memoryId",
    fixed: ["memoryId", "questionKey"],
    onePerAuthor: ["memoryId", "questionKey"],
    typed: ["answer"],
  },
  rating: {
    writer: "author",
    operations: EVERYTHING,
    authorField: "userId",
    references: { placeId: "place" },
    parentField: "placeId",
    fixed: ["placeId"],
    onePerAuthor: ["placeId"],
  },
  note: {
    writer: "author",
    operations: ["create", "delete"],
    authorField: "authorId",
    references: { placeId: "place" },
    defaults: { placeId: null, photoId: null },
    typed: ["title", "body"],
    check: checkNoteSpot,
  },
  entry: {
    writer: "either",
    operations: EVERYTHING,
    authorField: "authorId",
    references: { placeId: "place" },
    together: ["start", "end", "allDay"],
    defaults: { placeId: null, isAppointment: false, reminderLeadMin: null },
    typed: ["title"],
    check: checkEntrySpan,
  },
  comment: {
    writer: "author",
    operations: ["create", "delete"],
    authorField: "authorId",
    references: { entryId: "entry" },
    parentField: "entryId",
    typed: ["text"],
  },
  specialDay: { writer: "either", operations: EVERYTHING, typed: ["title"] },
  user: {
    writer: "author",
    operations: ["edit"],
    mergedByKey: ["notifPrefs"],
    typed: ["nickname"],
  },
  couple: { writer: "either", operations: ["edit"], references: { albumCoverPhotoId: "photo" } },
  photo: {
    writer: "author",
    operations: ["edit", "delete"],
    references: { memoryId: "memory" },
    parentField: "memoryId",
  },
};

export function isWritableType(type: string): type is WritableType {
  return Object.hasOwn(DESCRIPTIONS, type);
}
