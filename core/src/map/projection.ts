import { EARTH_RADIUS_M, type Position } from "../geo";
import { TILE_POINTS } from "../tiles";

/** Web Mercator, on a world one unit wide and high, from its north-west corner. */
export interface Point {
  x: number;
  y: number;
}

/** Where Mercator's square ends. */
export const LATITUDE_LIMIT = 85.0511;

const DEGREE = Math.PI / 180;

export function project({ lat, lon }: Position): Point {
  const onMap = Math.max(-LATITUDE_LIMIT, Math.min(LATITUDE_LIMIT, lat));
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(onMap * DEGREE)) / (2 * Math.PI) };
}

/** The longitude of the same meridian that lies nearest `lon`: within ±180 of it. */
export const longitudeNear = (meridian: number, lon: number): number =>
  meridian + 360 * Math.round((lon - meridian) / 360);

export function unproject({ x, y }: Point): Position {
  const lat = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / DEGREE;
  return { lat, lon: longitudeNear((x - 0.5) * 360, 0) };
}

/** The world's width on screen, in points. */
export const worldSize = (zoom: number): number => TILE_POINTS * 2 ** zoom;

export const metresPerPoint = (lat: number, zoom: number): number =>
  (2 * Math.PI * EARTH_RADIUS_M * Math.cos(lat * DEGREE)) / worldSize(zoom);
