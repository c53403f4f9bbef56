import { hash } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";

import type { TileRegion } from "@date-record/core/tiles";

import type { TileFolders } from "./folders";
import type { RegionShapes } from "./streetScene";

// Each region's shapes are kept, because a tile that it shares with a later region shows both.

function fileOf(work: string, { name, bounds }: TileRegion): string {
  return join(work, "regions", `${hash("sha1", JSON.stringify([name, bounds]))}.json.gz`);
}

export async function keepShapes(work: string, shapes: RegionShapes): Promise<void> {
  const file = fileOf(work, shapes);
  await mkdir(dirname(file), { recursive: true });
  await writeFile(`${file}.part`, gzipSync(JSON.stringify(shapes)));
  await rename(`${file}.part`, file);
}

export async function loadShapes(folders: TileFolders, region: TileRegion): Promise<RegionShapes> {
  const file = fileOf(folders.work, region);
  if (!existsSync(file)) {
    throw new Error(
      `The shapes of the region "${region.name}" are gone from ${folders.work}. ` +
        `Delete ${folders.output} and add each extract again.`,
    );
  }
  return JSON.parse(gunzipSync(await readFile(file)).toString()) as RegionShapes;
}

export async function forgetShapes(work: string, region: TileRegion): Promise<void> {
  await rm(fileOf(work, region), { force: true });
}
