import { searchNames, type PlaceCandidate } from "@date-record/core/places/ranking";
import { sql as raw } from "kysely";

import type { Sql } from "../db/database";
import { statement } from "../db/statement";
import { cursorAt, headOf, positionOf } from "../journal/cursor";

/** Over all couples: some 10 MB. The couple that asked last is kept however many it has. */
const PLACES_KEPT = 20_000;

type InCouple = { coupleId: string };
const placesOf = (sql: Sql, { coupleId }: InCouple) =>
  sql
    .selectFrom("records")
    .select(["id", "deleted", "fields"])
    .where("couple_id", "=", coupleId)
    // A literal, or the planner could not tell that the index of places applies.
    .where("type", "=", raw.lit("place"));

const selectAll = statement((sql, couple: InCouple) =>
  placesOf(sql, couple).where("deleted", "=", 0),
);
const selectChanged = statement((sql, since: InCouple & { after: number }) =>
  placesOf(sql, since).where("seq", ">", since.after),
);

function candidateOf(id: string, fields: string): PlaceCandidate {
  const { name, category, lat, lon, sourceRef } = JSON.parse(fields) as PlaceCandidate;
  return { id, name, category, lat, lon, sourceRef, searchNames: searchNames({ name }) };
}

interface Copy {
  cursor: string;
  byId: ReadonlyMap<string, PlaceCandidate>;
}

const weightOf = ({ byId }: Copy): number => 1 + byId.size;

/** A new map, since another request may be catching up from the old one. */
function withRows(old: Copy["byId"], rows: Awaited<ReturnType<typeof selectAll>>): Copy["byId"] {
  const byId = new Map(old);
  for (const { id, deleted, fields } of rows) {
    if (deleted) byId.delete(id);
    else byId.set(id, candidateOf(id, fields));
  }
  return byId;
}

/** Couples' own places. Each request brings its copy up to date by a cursor, as a phone does. */
export class SavedPlaces {
  /** The couple that asked longest ago comes first. */
  private readonly copies = new Map<string, Copy>();
  private weight = 0;

  constructor(private readonly sql: Sql) {}

  async of(coupleId: string): Promise<PlaceCandidate[]> {
    const { sql } = this;
    const old = this.copies.get(coupleId);
    const head = await headOf(sql, coupleId);
    const after = old ? await positionOf(sql, head, old.cursor) : null;
    const rows = await (after === null
      ? selectAll(sql, { coupleId })
      : selectChanged(sql, { coupleId, after }));
    const known = after === null ? new Map<string, PlaceCandidate>() : old!.byId;
    const byId = rows.length === 0 ? known : withRows(known, rows);
    this.keep(coupleId, { cursor: cursorAt(head), byId });
    return [...byId.values()];
  }

  private keep(coupleId: string, copy: Copy): void {
    this.forget(coupleId);
    this.weight += weightOf(copy);
    for (const oldest of this.copies.keys()) {
      if (this.weight <= PLACES_KEPT) break;
      this.forget(oldest);
    }
    this.copies.set(coupleId, copy);
  }

  private forget(coupleId: string): void {
    const copy = this.copies.get(coupleId);
    if (copy) this.weight -= weightOf(copy);
    this.copies.delete(coupleId);
  }
}
