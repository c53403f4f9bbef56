import type { Position } from "@date-record/core/geo";
import { project as projectOnMap } from "@date-record/core/map/projection";
import type { Bounds, TileAddress, TileLayer } from "@date-record/core/tiles";

/** On the Web Mercator square, which runs from 0 to 1 eastward and southward, unless said otherwise. */
export type Point = readonly [x: number, y: number];
export type Line = Point[];

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const GLOBE: Box = { left: 0, top: 0, right: 1, bottom: 1 };

export function project(position: Position): Point {
  const { x, y } = projectOnMap(position);
  return [x, y];
}

export function boxOfBounds({ west, south, east, north }: Bounds): Box {
  return boxAround([project({ lat: north, lon: west }), project({ lat: south, lon: east })]);
}

export function boxAround(points: Line): Box {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const [x, y] of points) {
    box.left = Math.min(box.left, x);
    box.right = Math.max(box.right, x);
    box.top = Math.min(box.top, y);
    box.bottom = Math.max(box.bottom, y);
  }
  return box;
}

export function grown({ left, top, right, bottom }: Box, by: number): Box {
  return { left: left - by, top: top - by, right: right + by, bottom: bottom + by };
}

export function overlaps(a: Box, b: Box): boolean {
  return a.left <= b.right && b.left <= a.right && a.top <= b.bottom && b.top <= a.bottom;
}

export function commonPart(a: Box, b: Box): Box {
  return {
    left: Math.max(a.left, b.left),
    top: Math.max(a.top, b.top),
    right: Math.min(a.right, b.right),
    bottom: Math.min(a.bottom, b.bottom),
  };
}

export function holds(box: Box, [x, y]: Point): boolean {
  return x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;
}

/** Clockwise from the top left. */
export function cornersOf({ left, top, right, bottom }: Box): Line {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}

export function gap(a: Point, b: Point): number {
  return Math.hypot(a[0] - b[0], a[1] - b[1]);
}

export function between(a: Point, b: Point, share: number): Point {
  return [a[0] + (b[0] - a[0]) * share, a[1] + (b[1] - a[1]) * share];
}

export function zoomsOf({ minZoom, maxZoom }: TileLayer): number[] {
  return Array.from({ length: maxZoom - minZoom + 1 }, (_, index) => minZoom + index);
}

/** The first and last column and row of the tiles that touch `box`. */
export function tileRange(box: Box, z: number): Box {
  const index = (at: number): number => Math.max(0, Math.min(2 ** z - 1, Math.floor(at * 2 ** z)));
  const { left, top, right, bottom } = box;
  return { left: index(left), top: index(top), right: index(right), bottom: index(bottom) };
}

export function tilesTouching(box: Box, z: number): TileAddress[] {
  const { left, top, right, bottom } = tileRange(box, z);
  const tiles: TileAddress[] = [];
  for (let x = left; x <= right; x += 1) {
    for (let y = top; y <= bottom; y += 1) tiles.push({ z, x, y });
  }
  return tiles;
}

export function boxOfTile({ z, x, y }: TileAddress): Box {
  const side = 2 ** -z;
  return { left: x * side, top: y * side, right: (x + 1) * side, bottom: (y + 1) * side };
}
