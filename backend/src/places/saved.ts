import type { PlaceCandidate } from "@date-record/core/places/ranking";
import { sql as raw } from "kysely";

import type { Sql } from "../db/database";
import { statement } from "../db/statement";

const selectPlaces = statement((sql, { coupleId }: { coupleId: string }) =>
  sql
    .selectFrom("records")
    .select(["id", "fields"])
    .where("couple_id", "=", coupleId)
    // A literal, or the planner could not tell that the index of places applies.
    .where("type", "=", raw.lit("place"))
    .where("deleted", "=", 0),
);

export async function savedPlaces(sql: Sql, coupleId: string): Promise<PlaceCandidate[]> {
  const rows = await selectPlaces(sql, { coupleId });
  return rows.map(({ id, fields }) => {
    const { name, category, lat, lon, sourceRef } = JSON.parse(fields) as PlaceCandidate;
    return { id, name, category, lat, lon, sourceRef };
  });
}
