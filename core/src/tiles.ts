/** The bundled map: PNG tiles in the standard XYZ grid, made by `scripts/tiles`. */

/** Each tile covers what a 256 px tile does, at twice the density. */
export const TILE_POINTS = 256;
export const TILE_PIXELS = 512;

/** The folder's name in `frontend/public`, and so in the web app and Android's web view. */
export const TILES_FOLDER = "tiles";
/** Where the same folder lands on iOS, relative to the app bundle (`Paths.bundle`). */
export const IOS_TILES_FOLDER = TILES_FOLDER;

export interface TileLayer {
  /** Relative to the tiles folder. */
  path: string;
  minZoom: number;
  maxZoom: number;
}

/** Land, borders and large cities. Every tile of the globe is present. */
export const WORLD_LAYER: TileLayer = { path: "world/{z}/{x}/{y}.png", minZoom: 0, maxZoom: 5 };

/**
 * The world's last zoom without its names. Enlarge this one past about zoom 6, where a city's name
 * would otherwise grow into a blur that fills the screen.
 */
export const NAMELESS_WORLD_LAYER: TileLayer = {
  path: "world/nameless/{z}/{x}/{y}.png",
  minZoom: WORLD_LAYER.maxZoom,
  maxZoom: WORLD_LAYER.maxZoom,
};

/**
 * Drawn over the world. Every tile that touches a region's bounds is present at every zoom,
 * and is transparent outside the regions.
 */
export const STREET_LAYER: TileLayer = {
  path: "streets/{z}/{x}/{y}.png",
  minZoom: 6,
  maxZoom: 16,
};

/** Relative to the tiles folder. Holds a `TileManifest`, and is present whenever the world is. */
export const MANIFEST_FILE = "regions.json";

/** In degrees, with west < east: bounds never cross the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface TileRegion {
  name: string;
  bounds: Bounds;
}

export interface TileManifest {
  regions: TileRegion[];
}

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export function tilePath(layer: TileLayer, { z, x, y }: TileAddress): string {
  return layer.path.replace("{z}/{x}/{y}", `${z}/${x}/${y}`);
}
