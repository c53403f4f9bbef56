import type { Position } from "../geo";
import {
  NAMELESS_WORLD_LAYER,
  STREET_LAYER,
  WORLD_LAYER,
  type TileAddress,
  type TileLayer,
  type TileRegion,
} from "../tiles";
import { project } from "./projection";

export const MIN_ZOOM = 0.5;
export const MAX_ZOOM = STREET_LAYER.maxZoom + 2;

/** From here on, a map without streets shows little but its pins. */
export const STREETS_MISSED_ZOOM = WORLD_LAYER.maxZoom + 3;

export interface WorldLook {
  layer: TileLayer;
  opacity: number;
}

const NAMED: WorldLook = { layer: WORLD_LAYER, opacity: 1 };
const NAMELESS: WorldLook = { layer: NAMELESS_WORLD_LAYER, opacity: 1 };
const FAINT: WorldLook = { layer: NAMELESS_WORLD_LAYER, opacity: 0.25 };

/** Enlarged, the world's names blur first. Then its coasts are so rough that they put towns at sea. */
export function worldLookAt(zoom: number): WorldLook {
  const enlargement = Math.round(zoom) - WORLD_LAYER.maxZoom;
  if (enlargement <= 1) return NAMED;
  return enlargement <= 4 ? NAMELESS : FAINT;
}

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
