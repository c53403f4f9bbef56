export interface Position {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_M = 6_371_000;

const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Haversine distance in metres. */
export function distanceM(from: Position, to: Position): number {
  const halfChord =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  // Rounding can push antipodes just past 1, where asin has no value.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(halfChord)));
}

/** The direction in which to set off, in degrees clockwise from north. */
export function bearingDegrees(from: Position, to: Position): number {
  const [fromLat, toLat] = [toRadians(from.lat), toRadians(to.lat)];
  const lonGap = toRadians(to.lon - from.lon);
  const east = Math.sin(lonGap) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonGap);
  return ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
}
