import { existsSync } from "node:fs";
import { mkdir, rename, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";

import type { ReportProgress } from "@date-record/backend/places/osm/features";
import { loadTownTable, type Town } from "@date-record/backend/places/townTable";
import { MANIFEST_FILE, NAMELESS_WORLD_LAYER, WORLD_LAYER } from "@date-record/core/tiles";
import { geoMercator, geoPath, type GeoPermissibleObjects } from "d3-geo";
import { feature, mesh } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";

import { mapColors } from "../../frontend/src/theme/colors";
import { layerFolder, withDraft, type TileFolders } from "./folders";
import { cornersOf, GLOBE, grown, project, tilesTouching, zoomsOf, type Line } from "./grid";
import { LabelBoard, type Label } from "./labels";
import { drawableName } from "./lettering";
import { renderTiles } from "./render";
import type { Coat } from "./scene";

/** The smallest city named at each zoom. */
const LEAST_POPULATION = [Infinity, 7e6, 3e6, 1e6, 4e5, 1.5e5];
const GREAT_CITY = 3e6;
const CITY_CLEARANCE = 14;
/** d3 drops detail finer than a fraction of its unit, so it works on a large square. */
const SQUARE = 2 ** 16;

/** d3 cuts shapes at the antimeridian and closes Antarctica around the pole. */
function projectedLines(shape: GeoPermissibleObjects): Line[] {
  const lines: Line[] = [];
  const projection = geoMercator()
    .scale(SQUARE / (2 * Math.PI))
    .translate([SQUARE / 2, SQUARE / 2]);
  geoPath(projection, {
    moveTo: (x, y) => lines.push([[x / SQUARE, y / SQUARE]]),
    lineTo: (x, y) => lines.at(-1)!.push([x / SQUARE, y / SQUARE]),
    beginPath() {},
    closePath() {},
    arc() {},
  })(shape);
  return lines;
}

/** From Natural Earth (public domain), by way of the world-atlas package. */
function worldCoats(): Coat[] {
  const atlas = createRequire(import.meta.url)("world-atlas/countries-50m.json") as Topology<
    Record<"land" | "countries", GeometryCollection>
  >;
  const land = projectedLines(feature(atlas, atlas.objects.land));
  const borders = projectedLines(mesh(atlas, atlas.objects.countries, (a, b) => a !== b));
  return [
    { color: mapColors.water, shapes: [[cornersOf(grown(GLOBE, 1))]] },
    { color: mapColors.land, shapes: [land] },
    { color: mapColors.border, width: 0.7, shapes: borders.map((line) => [line]) },
  ];
}

export async function largestCitiesFirst(): Promise<Town[]> {
  const { populations, townAt } = await loadTownTable();
  return [...populations.keys()]
    .filter((index) => populations[index]! >= LEAST_POPULATION.at(-1)!)
    .map(townAt)
    .sort((a, b) => b.population - a.population);
}

export function cityLabels(cities: Town[], z: number): Label[] {
  const board = new LabelBoard(z, [GLOBE], CITY_CLEARANCE);
  for (const city of cities.filter(({ population }) => population >= LEAST_POPULATION[z]!)) {
    const name = drawableName([city.name]);
    const size = city.population >= GREAT_CITY && z > 2 ? 12 : 10.5;
    if (name) board.placeAt(name, project(city), { size, color: mapColors.label });
  }
  return board.labels;
}

export async function buildWorldIfMissing(
  { output, work }: TileFolders,
  report: ReportProgress,
): Promise<void> {
  const world = layerFolder(output, WORLD_LAYER);
  if (!existsSync(world)) {
    await withDraft(work, async (draft) => {
      await drawWorld(draft, report);
      await mkdir(output, { recursive: true });
      // Another process may have finished the same job meanwhile.
      if (!existsSync(world)) await rename(layerFolder(draft, WORLD_LAYER), world);
    });
  }
  const manifest = join(output, MANIFEST_FILE);
  if (!existsSync(manifest)) await writeFile(manifest, JSON.stringify({ regions: [] }));
}

async function drawWorld(folder: string, report: ReportProgress): Promise<void> {
  const [coats, cities] = [worldCoats(), await largestCitiesFirst()];
  const sheets = [
    ...zoomsOf(WORLD_LAYER).map((z) => ({ layer: WORLD_LAYER, z, labels: cityLabels(cities, z) })),
    { layer: NAMELESS_WORLD_LAYER, z: NAMELESS_WORLD_LAYER.maxZoom, labels: [] },
  ];
  const total = sheets.reduce((sum, { z }) => sum + 4 ** z, 0);
  const known = new Map<string, Promise<Buffer>>();
  let drawn = 0;
  for (const { layer, z, labels } of sheets) {
    await renderTiles({
      scene: { areas: [grown(GLOBE, 1)], coats, labels },
      tiles: tilesTouching(GLOBE, z),
      layer,
      folder,
      colours: 16,
      known,
      onTile: () => report("Drawing the world map", (drawn += 1) / total),
    });
  }
}
