import { placeNameKey } from "@date-record/core/places/samePlace";
import { DESCRIPTIONS, isWritableType } from "@date-record/core/records/descriptions";

import type { NewRecord } from "./records";

/** Shared by records that may be one and the same. Null for types that never merge. */
export function mergeKeyOf({ type, authorId, fields }: NewRecord): string | null {
  if (type === "place") return JSON.stringify([type, placeNameKey(fields.name as string)]);
  const identity = isWritableType(type) ? DESCRIPTIONS[type].onePerAuthor : undefined;
  if (!identity) return null;
  return JSON.stringify([type, authorId, ...identity.map((field) => fields[field])]);
}
