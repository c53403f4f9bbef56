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

const withinHalfTurn = (degrees: number): number => degrees - 360 * Math.round(degrees / 360);
const roundedAsMapped = (degrees: number): number => Math.round(degrees * 1e7) / 1e7;
const midway = (values: readonly number[]): number =>
  (values.reduce((a, b) => Math.min(a, b)) + values.reduce((a, b) => Math.max(a, b))) / 2;

/** The middle of the box around one or more positions, also across the 180th meridian. */
export function middleOf(positions: readonly Position[]): Position {
  const start = positions[0]?.lon ?? 0;
  const eastward = midway(positions.map(({ lon }) => withinHalfTurn(lon - start)));
  return {
    lat: roundedAsMapped(midway(positions.map(({ lat }) => lat))),
    lon: roundedAsMapped(withinHalfTurn(start + eastward)),
  };
}
