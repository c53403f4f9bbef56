import { EARTH_RADIUS_M, type Position } from "@date-record/core/geo";

// Positions as points on a unit sphere, where the poles and the 180th meridian are nothing special.

export type Point = readonly [x: number, y: number, z: number];

const RADIANS_PER_DEGREE = Math.PI / 180;

export function pointOf({ lat, lon }: Position): Point {
  const [north, east] = [lat * RADIANS_PER_DEGREE, lon * RADIANS_PER_DEGREE];
  return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)];
}

/** The squared straight line between two points. It orders them as the haversine distance does. */
export function gapBetween(a: Point, b: Point): number {
  return (a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2 + (a[2] - b[2]) ** 2;
}

/** A gap a hair wider than that of two points `metres` apart, so that rounding loses nothing. */
export function gapOfMetres(metres: number): number {
  return (metres / EARTH_RADIUS_M) ** 2 * 1.000001;
}

/** The middle of the box around some positions, to the precision of OpenStreetMap. */
export function middleOf(positions: readonly Position[]): Position {
  const points = positions.map(pointOf);
  const [x, y, z] = ([0, 1, 2] as const).map(
    (axis) =>
      points.reduce((least, point) => Math.min(least, point[axis]), 1) +
      points.reduce((most, point) => Math.max(most, point[axis]), -1),
  ) as [number, number, number];
  const degrees = (radians: number): number =>
    Math.round((radians / RADIANS_PER_DEGREE) * 1e7) / 1e7;
  return { lat: degrees(Math.atan2(z, Math.hypot(x, y))), lon: degrees(Math.atan2(y, x)) };
}
