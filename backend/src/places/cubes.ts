import type { Position } from "@date-record/core/geo";

import { gapBetween, pointOf, type Point } from "./globe";

// The box around the globe is halved 16 times, down to cells of about 200 m. Cells are numbered
// so that every larger cube is one run of numbers, which any ordered index can read as a range.

const HALVINGS = 16;

export interface Cube {
  corner: Point;
  side: number;
  firstCell: number;
  cellCount: number;
}

export const WHOLE_GLOBE: Cube = {
  corner: [-1, -1, -1],
  side: 2,
  firstCell: 0,
  cellCount: 8 ** HALVINGS,
};

export function cellOf(position: Position): number {
  const steps = 2 ** HALVINGS;
  const [x, y, z] = pointOf(position).map((value) =>
    Math.min(steps - 1, Math.floor(((value + 1) / 2) * steps)),
  ) as [number, number, number];
  let cell = 0;
  for (let bit = HALVINGS - 1; bit >= 0; bit -= 1) {
    cell = cell * 8 + ((x >> bit) & 1) * 4 + ((y >> bit) & 1) * 2 + ((z >> bit) & 1);
  }
  return cell;
}

function eighthsOf({ corner: [x, y, z], ...cube }: Cube): Cube[] {
  const [side, cellCount] = [cube.side / 2, cube.cellCount / 8];
  return [0, 1, 2, 3, 4, 5, 6, 7].map((n) => ({
    corner: [x + (n >> 2) * side, y + ((n >> 1) & 1) * side, z + (n & 1) * side],
    side,
    firstCell: cube.firstCell + n * cellCount,
    cellCount,
  }));
}

function leastGap([x, y, z]: Point, { corner, side }: Cube): number {
  const outside = (value: number, low: number): number =>
    Math.max(low - value, value - low - side, 0);
  return outside(x, corner[0]) ** 2 + outside(y, corner[1]) ** 2 + outside(z, corner[2]) ** 2;
}

function greatestGap([x, y, z]: Point, { corner, side }: Cube): number {
  const across = (value: number, low: number): number => Math.max(value - low, low + side - value);
  return across(x, corner[0]) ** 2 + across(y, corner[1]) ** 2 + across(z, corner[2]) ** 2;
}

const CENTRE: Point = [0, 0, 0];
const ROUNDING = 1e-12;

const touchesSurface = (cube: Cube): boolean =>
  leastGap(CENTRE, cube) <= 1 + ROUNDING && greatestGap(CENTRE, cube) >= 1 - ROUNDING;

/** What lies in a cube, or null to have it split first. A single cell is never split. */
export type CubeReader<T> = (cube: Cube) => readonly T[] | null;

/** Yields what `read` finds, nearest first, reading no cube before it could hold the next one. */
export function* nearestFirst<T extends Position>(
  origin: Position,
  read: CubeReader<T>,
  maxGap = Infinity,
): Generator<T> {
  const from = pointOf(origin);
  const antipode: Point = [-from[0], -from[1], -from[2]];
  // The gaps to a point and to its antipode add up to 4: the tighter bound on the far side.
  const gapTo = (cube: Cube): number =>
    Math.max(leastGap(from, cube), 4 - greatestGap(antipode, cube) - ROUNDING);

  type Waiting = { gap: number; cube: Cube } | { gap: number; item: T };
  const waiting: Waiting[] = [{ gap: 0, cube: WHOLE_GLOBE }];
  for (let next = waiting.pop(); next; next = waiting.pop()) {
    if ("item" in next) {
      yield next.item;
      continue;
    }
    const found: Waiting[] =
      read(next.cube)?.map((item) => ({ gap: gapBetween(from, pointOf(item)), item })) ??
      eighthsOf(next.cube)
        .filter(touchesSurface)
        .map((cube) => ({ gap: gapTo(cube), cube }));
    for (const entry of found) if (entry.gap <= maxGap) waiting.push(entry);
    if (found.length > 0) waiting.sort((a, b) => b.gap - a.gap);
  }
}
