import { GridLayer, TileLayer, type Coords, type DoneCallback } from "leaflet";

import {
  STREETS_MISSED_ZOOM,
  hasStreetTile,
  MAX_ZOOM,
  worldLookAt,
} from "@date-record/core/map/coverage";
import {
  MANIFEST_FILE,
  STREET_LAYER,
  TILE_PIXELS,
  tilePath,
  TILES_FOLDER,
  type TileAddress,
  type TileManifest,
  type TileRegion,
} from "@date-record/core/tiles";

import { colors, mapColors } from "@/theme/colors";

// Expo sets the base to the web view's own folder in a release build for Android.
const TILES_URL = `${process.env.EXPO_BASE_URL || "/"}${TILES_FOLDER}/`;
const GRID_LINES = 4;

/** None when the list can't be read: the map then shows the world alone. */
export function loadRegions(): Promise<TileRegion[]> {
  return new Promise((resolve) => {
    // Not `fetch`, which refuses the file: addresses of Android's web view.
    const request = new XMLHttpRequest();
    request.open("GET", TILES_URL + MANIFEST_FILE);
    request.responseType = "json";
    request.timeout = 3000;
    request.onloadend = () => resolve((request.response as TileManifest | null)?.regions ?? []);
    request.send();
  });
}

/** Gives ground without streets something that shows it moving and scaling. */
function drawGrid(pen: CanvasRenderingContext2D): void {
  pen.globalAlpha = 0.7;
  pen.fillStyle = colors.line.hairline;
  for (let at = 0; at < TILE_PIXELS; at += TILE_PIXELS / GRID_LINES) {
    pen.fillRect(at, 0, 2, TILE_PIXELS);
    pen.fillRect(0, at, TILE_PIXELS, 2);
  }
}

/** Leaflet would enlarge a whole tile, to millions of pixels. This cuts out the part in view. */
export class WorldLayer extends GridLayer {
  protected override createTile({ z, x, y }: Coords, done: DoneCallback): HTMLElement {
    const canvas = document.createElement("canvas");
    canvas.width = canvas.height = TILE_PIXELS;
    const pen = canvas.getContext("2d")!;
    const { layer, opacity } = worldLookAt(z);
    const level = Math.min(z, layer.maxZoom);
    const parts = 2 ** (z - level);
    const side = TILE_PIXELS / parts;
    const image = new Image();

    const draw = (isLoaded: boolean): void => {
      pen.fillStyle = mapColors.land;
      pen.fillRect(0, 0, TILE_PIXELS, TILE_PIXELS);
      if (isLoaded) {
        const [left, top] = [(x % parts) * side, (y % parts) * side];
        pen.globalAlpha = opacity;
        pen.drawImage(image, left, top, side, side, 0, 0, TILE_PIXELS, TILE_PIXELS);
      }
      if (!isLoaded || z >= STREETS_MISSED_ZOOM) drawGrid(pen);
      done(undefined, canvas);
    };
    image.onload = () => draw(true);
    image.onerror = () => draw(false);
    const source = { z: level, x: Math.floor(x / parts), y: Math.floor(y / parts) };
    image.src = TILES_URL + tilePath(layer, source);
    return canvas;
  }
}

/** One layer for all regions, since neighbours can share a tile. */
export class StreetLayer extends TileLayer {
  constructor(private readonly regions: readonly TileRegion[]) {
    super(TILES_URL + STREET_LAYER.path, {
      minZoom: STREET_LAYER.minZoom,
      maxNativeZoom: STREET_LAYER.maxZoom,
      maxZoom: MAX_ZOOM,
      zIndex: 2,
    });
  }

  protected override createTile(coords: Coords & TileAddress, done: DoneCallback): HTMLElement {
    if (hasStreetTile(coords, this.regions)) return super.createTile(coords, done);
    // Leaflet treats each of this layer's tiles as an image, so a missing one is a hidden image.
    const nothing = new Image();
    nothing.style.display = "none";
    queueMicrotask(() => done(undefined, nothing));
    return nothing;
  }
}
