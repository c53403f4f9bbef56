import type { Position } from "../geo";
import { STREET_LAYER, WORLD_LAYER, type TileAddress, type TileRegion } from "../tiles";
import { project } from "./projection";

export const MIN_ZOOM = 0.5;
export const MAX_ZOOM = STREET_LAYER.maxZoom + 2;

/** From here on the world's coasts and names are too enlarged to read, and are drawn faint. */
export const FAINT_WORLD_ZOOM = WORLD_LAYER.maxZoom + 3;

export const worldOpacity = (zoom: number): number => (zoom < FAINT_WORLD_ZOOM ? 1 : 0.15);

/** What a map view has tiles for. */
export interface Coverage {
  regions: readonly TileRegion[];
  /** How far this kind of view can enlarge the world, outside the regions. */
  bareZoomLimit: number;
}

export function hasStreets({ lat, lon }: Position, regions: readonly TileRegion[]): boolean {
  return regions.some(
    ({ bounds: { west, south, east, north } }) =>
      lon >= west && lon <= east && lat >= south && lat <= north,
  );
}

export const zoomLimitAt = (position: Position, { regions, bareZoomLimit }: Coverage): number =>
  hasStreets(position, regions) ? MAX_ZOOM : bareZoomLimit;

export function hasStreetTile({ z, x, y }: TileAddress, regions: readonly TileRegion[]): boolean {
  const across = 2 ** z;
  return regions.some(({ bounds: { west, south, east, north } }) => {
    const from = project({ lat: north, lon: west });
    const to = project({ lat: south, lon: east });
    return (
      x < to.x * across && x + 1 > from.x * across && y < to.y * across && y + 1 > from.y * across
    );
  });
}
