import { join } from "node:path";

import { STREET_LAYER, TILE_PIXELS, tilePath } from "@date-record/core/tiles";
import sharp from "sharp";

import type { ExtractElement } from "../../../backend/test/support/osmExtract";
import { mapColors } from "../../../frontend/src/theme/colors";
import type { TileFolders } from "../../tiles/folders";

export type Spot = [lat: number, lon: number];

export const foldersIn = (root: string): TileFolders => ({
  output: join(root, "tiles"),
  work: join(root, "work"),
});

let lastId = 0;

/** A way and its nodes, the way last. A null spot is a node that the file lacks. */
export function way(tags: Record<string, string>, ...spots: (Spot | null)[]): ExtractElement[] {
  const ids = spots.map(() => (lastId += 1));
  const nodes = spots.flatMap((spot, at) =>
    spot ? [{ id: ids[at], lat: spot[0], lon: spot[1] }] : [],
  );
  return [...nodes, { id: (lastId += 1), tags, nodes: ids }];
}

export const square = ([lat, lon]: Spot, half: number): Spot[] => [
  [lat - half, lon - half],
  [lat - half, lon + half],
  [lat + half, lon + half],
  [lat + half, lon - half],
  [lat - half, lon - half],
];

/** The slippy-map formula as the OpenStreetMap wiki gives it, apart from the builder's own. */
export function tileCoordinates([lat, lon]: Spot, z: number): [number, number] {
  const radians = (lat * Math.PI) / 180;
  const y = (1 - Math.log(Math.tan(radians) + 1 / Math.cos(radians)) / Math.PI) / 2;
  return [((lon + 180) / 360) * 2 ** z, y * 2 ** z];
}

/** The name of the map colour nearest to a pixel's, or "clear". */
export function colorName([red, green, blue, alpha]: Uint8Array): string {
  if (alpha < 128) return "clear";
  const distance = (hex: string) =>
    Math.hypot(...[...Buffer.from(hex.slice(1), "hex")].map((v, at) => v - [red, green, blue][at]));
  return Object.entries(mapColors).sort(([, a], [, b]) => distance(a) - distance(b))[0][0];
}

export async function colorAt(
  output: string,
  spot: Spot,
  z = 16,
  layer = STREET_LAYER,
): Promise<string> {
  const [x, y] = tileCoordinates(spot, z);
  const [left, top] = [x, y].map((at) => Math.floor((at % 1) * TILE_PIXELS));
  const file = join(output, tilePath(layer, { z, x: Math.floor(x), y: Math.floor(y) }));
  // Without this, sharp would answer from the file's earlier bytes.
  sharp.cache(false);
  const pixel = sharp(file).ensureAlpha().extract({ left, top, width: 1, height: 1 });
  return colorName(await pixel.raw().toBuffer());
}

/** How many of a tile's pixels are as bright as only lettering is. */
export async function letteringIn(file: string): Promise<number> {
  const pixels = await sharp(file).flatten().extractChannel("green").raw().toBuffer();
  return pixels.filter((green) => green > 150).length;
}
