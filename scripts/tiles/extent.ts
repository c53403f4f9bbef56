import { stat } from "node:fs/promises";

import { BadExtract, ExtractFile } from "@date-record/backend/places/osm/blocks";
import { STREET_LAYER, type Bounds } from "@date-record/core/tiles";

import { boxOfBounds, project, tileRange } from "./grid";
import { STREET_KINDS, type MapFeature } from "./mapFeatures";

/** At the last zoom: a square of 39 km at the equator, or 24 km at London's latitude. */
export const MAX_REGION_TILES = 4096;
export const MAX_EXTRACT_MB = 200;

const SAMPLED_BLOCKS = 40;
/** Ferry routes and borders run far outside a town, so a sample must be well over the limit. */
const SAMPLE_ALLOWANCE = 3;

// Extracts keep whole any way that touches their area, and now and then a stray from far away.
const STRAY_GAP_DEGREES = 0.25;
const STRAY_SHARE = 0.1;
const FRINGE_SHARE = 0.01;
const FRINGE_REACH = 0.05;
const LEAST_SPAN_DEGREES = 0.002;

function tooLarge(path: string, reason: string): BadExtract {
  return new BadExtract(
    `${path} ${reason} The app carries every tile, so cut out one town first: ` +
      "osmium extract --bbox WEST,SOUTH,EAST,NORTH FILE -o town.osm.pbf",
  );
}

const tooWide = (path: string): BadExtract =>
  tooLarge(
    path,
    `covers too large an area. The limit is ${MAX_REGION_TILES} tiles at zoom ${STREET_LAYER.maxZoom}, a square of about 25 km.`,
  );

/** Refuses a country from its size or its first blocks, without reading it all. */
export async function refuseIfPlainlyTooLarge(path: string): Promise<void> {
  const extract = await ExtractFile.open(path);
  try {
    if ((await stat(path)).size > MAX_EXTRACT_MB * 1e6) {
      throw tooLarge(path, `is larger than the limit of ${MAX_EXTRACT_MB} MB.`);
    }
    const side = 2 ** STREET_LAYER.maxZoom;
    const tiles = new Set<number>();
    for (const block of extract.blocks.slice(0, SAMPLED_BLOCKS)) {
      for (const element of await extract.elementsOf(block)) {
        if (element.type !== "node") continue;
        const [x, y] = project(element);
        tiles.add(Math.floor(x * side) * side + Math.floor(y * side));
      }
      if (tiles.size > MAX_REGION_TILES * SAMPLE_ALLOWANCE) throw tooWide(path);
    }
  } finally {
    await extract.close();
  }
}

/** The range that holds nearly all of `values`, less far-off strays and thin fringes. */
function bulkOf(values: number[]): [low: number, high: number] {
  const sorted = Float64Array.from(values).sort();
  let [first, last] = [0, sorted.length - 1];
  for (let index = 1; index < sorted.length; index += 1) {
    if (sorted[index]! - sorted[index - 1]! < STRAY_GAP_DEGREES) continue;
    if (index <= sorted.length * STRAY_SHARE) first = index;
    else if (index >= sorted.length * (1 - STRAY_SHARE)) last = Math.min(last, index - 1);
  }
  const fringe = Math.floor((last - first) * FRINGE_SHARE);
  const [low, high] = [sorted[first + fringe]!, sorted[last - fringe]!];
  const reach = (high - low) * FRINGE_REACH;
  const padding = Math.max(0, LEAST_SPAN_DEGREES - (high - low)) / 2;
  return [
    Math.max(sorted[first]!, low - reach) - padding,
    Math.min(sorted[last]!, high + reach) + padding,
  ];
}

/** Where an extract's streets are. */
export function streetBounds(path: string, features: MapFeature[]): Bounds {
  const points = features
    .filter(({ kind }) => STREET_KINDS.includes(kind))
    .flatMap(({ lines }) => lines.flat());
  if (points.length === 0) throw new BadExtract(`${path} has no streets to draw.`);

  const [west, east] = bulkOf(points.map(({ lon }) => lon));
  const [south, north] = bulkOf(points.map(({ lat }) => lat));
  const bounds = { west, south, east, north };
  const { left, top, right, bottom } = tileRange(boxOfBounds(bounds), STREET_LAYER.maxZoom);
  if ((right - left + 1) * (bottom - top + 1) > MAX_REGION_TILES) throw tooWide(path);
  return bounds;
}
