import { statSync } from "node:fs";

import type { Position } from "@date-record/core/geo";
import { NEARBY_RADIUS_M, type PlaceCandidate } from "@date-record/core/places/ranking";
import Sqlite from "better-sqlite3";

import { BITS_WITHIN_CELL, cataloguePath, LAST_WITHIN_CELL } from "./catalogueFile";
import { nearestFirst, WHOLE_GLOBE, type Cube } from "./cubes";
import { gapOfMetres } from "./globe";
import { partOfNameQuery, wholeNameQuery } from "./nameTokens";

/** A cube with more matches than this is split rather than read. */
const CROWDED = 24;

const COLUMNS = "sourceRef, name, englishName, category, lat, lon";
const IN_CUBE = `BETWEEN (:firstCell << ${BITS_WITHIN_CELL})
  AND (((:firstCell + :cellCount - 1) << ${BITS_WITHIN_CELL}) | ${LAST_WITHIN_CELL})`;
const MATCHES = `FROM placeName CROSS JOIN place ON place.id = placeName.rowid
  WHERE placeName MATCH :tokens AND placeName.rowid ${IN_CUBE} AND instr(searchNames, :wanted)`;

/** Best-first streams of imported places. Read as much of one as is needed. */
export interface CatalogueView {
  nearby(origin: Position): Iterable<PlaceCandidate>;
  /** `wanted` went through `searchText`. A whole-name match comes up again among the rest. */
  named(wanted: string, origin: Position | null): Iterable<PlaceCandidate>;
}

const NOTHING_IMPORTED: CatalogueView = { nearby: () => [], named: () => [] };

function viewOf(db: Sqlite.Database): CatalogueView {
  const places = (rest: string) => db.prepare<object, PlaceCandidate>(`SELECT ${COLUMNS} ${rest}`);
  const allIn = places(`FROM place WHERE id ${IN_CUBE}`);
  const matchesIn = places(MATCHES);
  const crowdIn = db.prepare(`SELECT 1 ${MATCHES} LIMIT 1 OFFSET ${CROWDED}`);
  const rangeOf = ({ firstCell, cellCount }: Cube) => ({ firstCell, cellCount });

  return {
    nearby: (origin) =>
      nearestFirst(
        origin,
        (cube) => (cube.cellCount > 1 ? null : allIn.all(rangeOf(cube))),
        gapOfMetres(NEARBY_RADIUS_M),
      ),

    *named(wanted, origin) {
      for (const tokens of [wholeNameQuery(wanted), partOfNameQuery(wanted)]) {
        const within = (cube: Cube) => ({ tokens, wanted, ...rangeOf(cube) });
        yield* origin
          ? nearestFirst(origin, (cube) =>
              cube.cellCount > 1 && crowdIn.get(within(cube)) ? null : matchesIn.all(within(cube)),
            )
          : matchesIn.iterate(within(WHOLE_GLOBE));
      }
    },
  };
}

/** The imported places. The file is opened on first use, and again if it was made anew. */
export class Catalogue {
  readonly #path: string;
  #open?: { db: Sqlite.Database; inode: number; view?: CatalogueView };

  constructor(dataDir: string) {
    this.#path = cataloguePath(dataDir);
  }

  /** Runs `work` on one snapshot, whatever an import commits meanwhile. */
  read<T>(work: (view: CatalogueView) => T): T {
    const inode = statSync(this.#path, { throwIfNoEntry: false })?.ino;
    if (inode !== this.#open?.inode) this.close();
    if (inode === undefined) return work(NOTHING_IMPORTED);

    const open = (this.#open ??= { db: new Sqlite(this.#path, { readonly: true }), inode });
    // The tables appear only when the first import commits.
    if (!open.view && open.db.prepare("SELECT 1 FROM sqlite_schema").get()) {
      open.view = viewOf(open.db);
    }
    return open.db.transaction(work)(open.view ?? NOTHING_IMPORTED);
  }

  close(): void {
    this.#open?.db.close();
    this.#open = undefined;
  }
}
