import { hash } from "node:crypto";
import { mkdir, writeFile } from "node:fs/promises";
import { availableParallelism } from "node:os";
import { dirname, join } from "node:path";

import { tilePath, type TileAddress, type TileLayer } from "@date-record/core/tiles";
import pLimit from "p-limit";
import sharp from "sharp";

import { tileDrawer, type Scene } from "./scene";

function pngOf(svg: string, colours: number): Promise<Buffer> {
  // A dense town at a low zoom passes the XML parser's default limits.
  return sharp(Buffer.from(svg), { unlimited: true })
    .png({ palette: true, colours, dither: 0, effort: 1 })
    .toBuffer();
}

interface Job {
  scene: Scene;
  tiles: TileAddress[];
  layer: TileLayer;
  folder: string;
  /** The size of each PNG's palette. */
  colours: 16 | 256;
  onTile(): void;
  /** Pictures by their SVG's hash. Most tiles of the world are the same open sea or bare land. */
  known?: Map<string, Promise<Buffer>>;
}

export async function renderTiles(job: Job): Promise<void> {
  const { scene, tiles, layer, folder, onTile, known = new Map<string, Promise<Buffer>>() } = job;
  const draw = tileDrawer(scene);
  const limit = pLimit(availableParallelism() + 1);

  async function render(tile: TileAddress): Promise<void> {
    const svg = draw(tile);
    const key = hash("sha1", svg);
    if (!known.has(key)) known.set(key, pngOf(svg, job.colours));
    const bytes = await known.get(key)!;
    const file = join(folder, tilePath(layer, tile));
    await mkdir(dirname(file), { recursive: true });
    await writeFile(file, bytes);
    onTile();
  }

  // Every write has ended before a failure is passed on, so the caller can clear the folder.
  const outcomes = await Promise.allSettled(tiles.map((tile) => limit(render, tile)));
  for (const outcome of outcomes) if (outcome.status === "rejected") throw outcome.reason;
}
