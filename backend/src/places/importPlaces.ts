import { mkdirSync } from "node:fs";

import { searchNames } from "@date-record/core/places/ranking";
import type { Category } from "@date-record/core/records/fields";
import Sqlite from "better-sqlite3";

import {
  BITS_WITHIN_CELL,
  CATALOGUE_TABLES,
  cataloguePath,
  LAST_WITHIN_CELL,
  NAME_SEPARATOR,
} from "./catalogueFile";
import { cellOf } from "./cubes";
import { nameTokens } from "./nameTokens";
import type { ReportProgress } from "./osm/features";
import { readMappedPlaces } from "./osm/mappedPlaces";

export interface ImportSummary {
  found: Partial<Record<Category, number>>;
  /** How many of those were new, or differed from what the catalogue held. */
  changed: number;
}

const WAIT_FOR_OTHER_IMPORT_MS = 3_600_000;
const FIELDS = "sourceRef, name, englishName, searchNames, category, lat, lon";

async function stage(db: Sqlite.Database, file: string, report: ReportProgress): Promise<void> {
  db.exec(`CREATE TABLE staged (cell INTEGER, ${FIELDS}, UNIQUE (sourceRef) ON CONFLICT REPLACE)`);
  const insert = db.prepare(`INSERT INTO staged VALUES (?, ?, ?, ?, ?, ?, ?, ?)`);
  db.exec("BEGIN");
  for await (const place of readMappedPlaces(file, report)) {
    const { sourceRef, name, englishName, category, lat, lon } = place;
    const names = searchNames(place).join(NAME_SEPARATOR);
    insert.run(cellOf(place), sourceRef, name, englishName, names, category, lat, lon);
  }
  db.exec("COMMIT");
}

/** Replaces the rows that differ from the staged ones, adds the rest, and says how many in all. */
function merge(db: Sqlite.Database, report: ReportProgress): number {
  const step = "Indexing";
  report(step, 0);
  const firstId = `(cell << ${BITS_WITHIN_CELL})`;
  const outdated = "SELECT id FROM staged JOIN place USING (sourceRef)";
  db.exec(`
    ${CATALOGUE_TABLES}
    DELETE FROM staged WHERE (${FIELDS}) IS
      (SELECT ${FIELDS} FROM place WHERE place.sourceRef = staged.sourceRef);
    DELETE FROM placeName WHERE rowid IN (${outdated} ORDER BY id);
    DELETE FROM place WHERE id IN (${outdated});

    CREATE TABLE numbered (
      id INTEGER PRIMARY KEY, cell, ${FIELDS},
      CONSTRAINT "too many places lie within 200 m" CHECK (id >> ${BITS_WITHIN_CELL} = cell)
    );
    INSERT INTO numbered
      SELECT row_number() OVER (PARTITION BY cell) + coalesce(
        (SELECT max(id) FROM place WHERE id BETWEEN ${firstId} AND ${firstId} | ${LAST_WITHIN_CELL}),
        ${firstId}
      ), cell, ${FIELDS} FROM staged;
  `);
  const { changes } = db.prepare(`INSERT INTO place SELECT id, ${FIELDS} FROM numbered`).run();
  if (changes === 0) return 0;

  let indexed = 0;
  db.function("nameTokens", (names: string) => {
    report(step, (indexed += 1) / changes);
    return nameTokens(names.split(NAME_SEPARATOR));
  });
  // FTS5 buffers rows only while their ids rise. One merge at the end costs less than many on the
  // way, and leaves the single segment that is fastest to read.
  db.exec(`
    INSERT INTO placeName (placeName, rank) VALUES ('automerge', 0), ('crisismerge', 200);
    INSERT INTO placeName (rowid, tokens) SELECT id, nameTokens(searchNames) FROM numbered ORDER BY id;
    INSERT INTO placeName (placeName) VALUES ('optimize');
  `);
  return changes;
}

/** Adds an extract's places. The catalogue is not touched until the whole file has been read. */
export async function importPlaces(
  dataDir: string,
  file: string,
  report: ReportProgress = () => {},
): Promise<ImportSummary> {
  // An empty name gives a scratch database on disk, which goes away with the process.
  const db = new Sqlite("", { timeout: WAIT_FOR_OTHER_IMPORT_MS });
  try {
    await stage(db, file, report);
    const counts = db.prepare<[], [Category, number]>(
      "SELECT category, count(*) FROM staged GROUP BY 1",
    );
    const found = Object.fromEntries(counts.raw().all());

    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    db.prepare("ATTACH ? AS catalogue").run(cataloguePath(dataDir));
    db.pragma("catalogue.journal_mode = WAL");
    db.pragma("catalogue.cache_size = -128000");
    const changed = db.transaction(merge).immediate(db, report);
    db.pragma("catalogue.wal_checkpoint(TRUNCATE)");
    return { found, changed };
  } finally {
    db.close();
  }
}
