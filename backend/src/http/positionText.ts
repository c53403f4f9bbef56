import type { Position } from "@date-record/core/geo";
import { latitudeSchema, longitudeSchema } from "@date-record/core/scalars";

import { numberText } from "./numberText";
import { Refusal } from "./refusal";

/** The `lat` and `lon` of a query or a form that may come without a position. */
export const optionalPositionFields = {
  lat: numberText(latitudeSchema.optional()).optional(),
  lon: numberText(longitudeSchema.optional()).optional(),
};

export function positionIn({ lat, lon }: Partial<Position>): Position | null {
  if (lat === undefined && lon === undefined) return null;
  if (lat !== undefined && lon !== undefined) return { lat, lon };
  throw new Refusal("invalid", "Give both lat and lon, or neither.");
}
