import { TILE_POINTS, type TileRegion } from "@date-record/core/tiles";

import { mapColors } from "../../frontend/src/theme/colors";
import { boxAround, boxOfBounds, cornersOf, gap, project, type Box, type Line } from "./grid";
import { joined, ringsOf } from "./joining";
import { LabelBoard, type Label } from "./labels";
import type { Kind, MapFeature } from "./mapFeatures";
import { encloses, type Coat, type Scene } from "./scene";
import { seaIn } from "./sea";

export interface RegionShapes extends TileRegion {
  features: MapFeature[];
}

interface LineStyle {
  kind: Kind;
  color: string;
  /** In points at zoom 16. */
  width: number;
  shownFrom: number;
  namedFrom: number;
  nameColor?: string;
}

const { water, waterLabel } = mapColors;

/** From the bottom up. Names are placed in the opposite order, so main roads get theirs first. */
const LINE_STYLES: LineStyle[] = [
  { kind: "stream", color: water, width: 2, shownFrom: 14, namedFrom: 16, nameColor: waterLabel },
  { kind: "river", color: water, width: 9, shownFrom: 9, namedFrom: 12, nameColor: waterLabel },
  { kind: "path", color: mapColors.path, width: 1.1, shownFrom: 15, namedFrom: 16 },
  { kind: "street", color: mapColors.road, width: 3.4, shownFrom: 12, namedFrom: 15 },
  { kind: "road", color: mapColors.road, width: 4.8, shownFrom: 11, namedFrom: 14 },
  { kind: "mainRoad", color: mapColors.mainRoad, width: 6, shownFrom: 8, namedFrom: 13 },
];
const WIDENING_PER_ZOOM = 1.55;
const THINNEST = 0.4;
const NAME_SIZE = 10;
/** In points: a park, lake or square smaller than this goes unnamed. */
const LEAST_NAMED_AREA = 45;

type Shape = { name?: string; lines: Line[] };

function streetsByName(shapes: Shape[]): [name: string, line: Line][] {
  const named = new Map<string, Map<string, Line>>();
  for (const { name, lines } of shapes) {
    if (!name) continue;
    if (!named.has(name)) named.set(name, new Map());
    // Overlapping extracts repeat a way, and joining it to its twin would fold it in two.
    for (const line of lines) named.get(name)!.set(`${line}`, line);
  }
  const span = (line: Line): number => gap(line[0]!, line.at(-1)!);
  return [...named]
    .flatMap(([name, lines]) =>
      joined([...lines.values()]).map((line): [string, Line] => [name, line]),
    )
    .sort(([, a], [, b]) => span(b) - span(a));
}

function nameAreas(board: LabelBoard, shapes: Shape[], color: string, z: number): void {
  for (const { name, lines } of shapes) {
    if (!name) continue;
    const { left, top, right, bottom } = boxAround(lines.flat());
    const middle = [(left + right) / 2, (top + bottom) / 2] as const;
    const side = Math.sqrt((right - left) * (bottom - top)) * TILE_POINTS * 2 ** z;
    const isInside = lines.filter((ring) => encloses(ring, middle)).length % 2 === 1;
    if (side >= LEAST_NAMED_AREA && isInside)
      board.placeAt(name, middle, { size: NAME_SIZE, color });
  }
}

/** Prepares regions as one map, and gives its scene at any zoom. */
export function streetMap(regions: RegionShapes[]): (z: number) => Scene {
  const areas: Box[] = regions.map(({ bounds }) => boxOfBounds(bounds));
  const features = regions.flatMap((region) => region.features);
  const shapesOf = (wanted: Kind): Shape[] =>
    features
      .filter(({ kind }) => kind === wanted)
      .map(({ name, lines }) => ({ name, lines: lines.map((line) => line.map(project)) }));
  const areasOf = (kind: Kind): Shape[] =>
    shapesOf(kind).map(({ name, lines }) => ({ name, lines: ringsOf(lines) }));

  const [squares, parks, lakes] = [areasOf("square"), areasOf("park"), areasOf("water")];
  const coasts = shapesOf("coast").flatMap(({ lines }) => lines);
  const ground: Coat[] = [
    { color: mapColors.land, shapes: areas.map((area) => [cornersOf(area)]) },
    { color: mapColors.square, shapes: squares.map(({ lines }) => lines) },
    { color: mapColors.park, shapes: parks.map(({ lines }) => lines) },
    { color: water, shapes: areas.map((area) => seaIn(area, coasts)) },
    { color: water, shapes: lakes.map(({ lines }) => lines) },
  ];
  const networks = LINE_STYLES.map((style) => {
    const shapes = shapesOf(style.kind);
    return { ...style, shapes: shapes.map(({ lines }) => lines), names: streetsByName(shapes) };
  });

  function labelsAt(z: number): Label[] {
    const board = new LabelBoard(z, areas);
    for (const { kind, namedFrom, names, nameColor = mapColors.label } of networks.toReversed()) {
      if (kind === "street") {
        nameAreas(board, parks, mapColors.parkLabel, z);
        nameAreas(board, lakes, waterLabel, z);
      }
      for (const [name, line] of z >= namedFrom ? names : []) {
        board.placeAlong(name, line, { size: NAME_SIZE, color: nameColor });
      }
    }
    nameAreas(board, squares, mapColors.label, z);
    return board.labels;
  }

  return (z) => ({
    areas,
    coats: [
      ...ground,
      ...networks
        .filter(({ shownFrom }) => z >= shownFrom)
        .map(({ color, width, shapes }) => ({
          color,
          width: Math.max(THINNEST, width * WIDENING_PER_ZOOM ** (z - 16)),
          shapes,
        })),
    ],
    labels: labelsAt(z),
  });
}
