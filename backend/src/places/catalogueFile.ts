import { join } from "node:path";

/** The catalogue can be rebuilt from its extracts, so it lives apart from the journal. */
export function cataloguePath(dataDir: string): string {
  return join(dataDir, "places.sqlite");
}

/** A row's id is its cell's number, then this many bits that tell the cell's rows apart. */
export const BITS_WITHIN_CELL = 15;
export const LAST_WITHIN_CELL = 2 ** BITS_WITHIN_CELL - 1;

/** Separates the names in `searchNames`. */
export const NAME_SEPARATOR = "\n";

/** The tables, in the database attached as `catalogue`. Ids put both in order of position. */
export const CATALOGUE_TABLES = `
  CREATE TABLE IF NOT EXISTS catalogue.place (
    id INTEGER PRIMARY KEY,
    sourceRef TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    englishName TEXT,
    searchNames TEXT NOT NULL,
    category TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL
  ) STRICT;
  CREATE VIRTUAL TABLE IF NOT EXISTS catalogue.placeName USING fts5(
    tokens, tokenize = 'ascii', prefix = '1 2', detail = none, content = '', contentless_delete = 1
  );
`;
