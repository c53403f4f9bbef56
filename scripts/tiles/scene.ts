import { TILE_PIXELS, TILE_POINTS, type TileAddress } from "@date-record/core/tiles";

import { mapColors } from "../../frontend/src/theme/colors";
import { boxAround, boxOfTile, commonPart, cornersOf, grown, overlaps } from "./grid";
import type { Box, Line, Point } from "./grid";
import type { Label } from "./labels";
import { UNITS_PER_EM } from "./lettering";

/** Areas of one colour or, with a `width` in points, lines. A ring inside another is a hole. */
export interface Coat {
  color: string;
  width?: number;
  shapes: Line[][];
}

/** What one zoom shows, from the bottom up. Outside `areas` it is transparent. */
export interface Scene {
  areas: Box[];
  coats: Coat[];
  labels: Label[];
}

/** How far outside a tile, in points, a stroke or a letter can lie and still show in it. */
const BLEED = 16;
const HALO_WIDTH = 2.6;
const FINEST_STEP = 0.3;

/** One bit for each side of `box` that the point lies beyond. */
const sidesBeyond = ([x, y]: Point, box: Box): number =>
  +(x < box.left) | (+(x > box.right) << 1) | (+(y < box.top) << 2) | (+(y > box.bottom) << 3);

export function encloses(ring: Line, [x, y]: Point): boolean {
  let isInside = false;
  ring.forEach(([x1, y1], index) => {
    const [x2, y2] = ring.at(index - 1)!;
    if (y1 > y !== y2 > y && x < x1 + ((y - y1) / (y2 - y1)) * (x2 - x1)) isInside = !isInside;
  });
  return isInside;
}

/** Drops the points that make no difference inside `box`. */
function trimmed(line: Line, box: Box, isRing: boolean): Line {
  const sides = line.map((point) => sidesBeyond(point, box));
  const comesNear = sides.some((side, index) => (side & sides.at(index - 1)!) === 0);
  if (!comesNear) return isRing && encloses(line, [box.left, box.top]) ? cornersOf(box) : [];
  let lastKept = 0;
  return line.filter((_, index) => {
    if (lastKept & sides[index]! & (sides[index + 1] ?? 0)) return false;
    lastKept = sides[index]!;
    return true;
  });
}

const boxes = new WeakMap<Line[] | Label, Box>();

function isNear(thing: Line[] | Label, box: Box): boolean {
  if (!boxes.has(thing)) {
    const points = "letters" in thing ? thing.letters.map(({ at }) => at) : thing.flat();
    boxes.set(thing, boxAround(points));
  }
  return overlaps(boxes.get(thing)!, box);
}

const withBleed = (tile: TileAddress): Box =>
  grown(boxOfTile(tile), BLEED / TILE_POINTS / 2 ** tile.z);

/** The part of a scene that can show in `box`. */
function partOf({ areas, coats, labels }: Scene, box: Box): Scene {
  return {
    areas: areas.filter((area) => overlaps(area, box)).map((area) => commonPart(area, box)),
    coats: coats.map((coat) => ({
      ...coat,
      shapes: coat.shapes
        .filter((shape) => isNear(shape, box))
        .map((shape) =>
          shape
            .map((line) => trimmed(line, box, coat.width === undefined))
            .filter((line) => line.length > 0),
        ),
    })),
    labels: labels.filter((label) => isNear(label, box)),
  };
}

/** Gives the SVG of any tile of a scene. Tiles that look the same get the same text. */
export function tileDrawer(scene: Scene): (tile: TileAddress) => string {
  // Tiles come column by column, and sifting each column once spares most of the work.
  let column: { x: number; scene: Scene } | undefined;
  return (tile) => {
    const box = withBleed(tile);
    if (column?.x !== tile.x) {
      column = { x: tile.x, scene: partOf(scene, { ...box, top: -1, bottom: 2 }) };
    }
    return svgOf(partOf(column.scene, box), tile);
  };
}

function svgOf({ areas, coats, labels }: Scene, tile: TileAddress): string {
  const inTile = ([x, y]: Point): Point => [
    Math.round((x * 2 ** tile.z - tile.x) * TILE_POINTS * 20) / 20,
    Math.round((y * 2 ** tile.z - tile.y) * TILE_POINTS * 20) / 20,
  ];

  const pathOf = (line: Line, isRing: boolean): string => {
    let last: Point = [Infinity, Infinity];
    const points = line.map(inTile).filter((point, index, all) => {
      const step = Math.abs(point[0] - last[0]) + Math.abs(point[1] - last[1]);
      if (step < FINEST_STEP && index < all.length - 1) return false;
      last = point;
      return true;
    });
    return points.length < 2 ? "" : `M${points.join(" ")}${isRing ? "Z" : ""}`;
  };

  const paint = ({ color, width, shapes }: Coat): string => {
    const paths = shapes
      .map((shape) => shape.map((line) => pathOf(line, width === undefined)).join(""))
      .filter(Boolean);
    if (width === undefined) return paths.map((d) => `<path fill="${color}" d="${d}"/>`).join("");
    if (paths.length === 0) return "";
    return `<path fill="none" stroke="${color}" stroke-width="${width}" d="${paths.join("")}"/>`;
  };

  const write = ({ letters, size, color }: Label): string => {
    const scale = size / UNITS_PER_EM;
    const paths = letters
      .map(({ outline, at, turn }) => {
        const transform = `translate(${inTile(at)}) rotate(${(turn * 180) / Math.PI}) scale(${scale})`;
        return `<path transform="${transform}" d="${outline}"/>`;
      })
      .join("");
    const halo = `fill="none" stroke="${mapColors.land}" stroke-width="${HALO_WIDTH / scale}"`;
    return `<g ${halo}>${paths}</g><g fill="${color}" fill-rule="nonzero">${paths}</g>`;
  };

  const edge = areas.map((area) => pathOf(cornersOf(area), true)).join("");
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_PIXELS}" height="${TILE_PIXELS}" viewBox="0 0 ${TILE_POINTS} ${TILE_POINTS}">`,
    `<clipPath id="edge"><path d="${edge}"/></clipPath>`,
    `<g clip-path="url(#edge)" fill-rule="evenodd" stroke-linecap="round" stroke-linejoin="round">`,
    ...coats.map(paint),
    ...labels.map(write),
    "</g></svg>",
  ].join("");
}
