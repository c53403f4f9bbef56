import { existsSync } from "node:fs";
import { mkdir, mkdtemp, readdir, readFile, rm, stat } from "node:fs/promises";
import { join } from "node:path";

import { MANIFEST_FILE, TILES_FOLDER } from "@date-record/core/tiles";
import type { TileLayer, TileManifest } from "@date-record/core/tiles";

import { FRONTEND } from "../run";

export interface TileFolders {
  /** What the app bundles and the backend serves. */
  output: string;
  /** Unfinished work and each region's shapes. On the same disk as `output`, and outside it. */
  work: string;
}

export const APP_TILES: TileFolders = {
  output: join(FRONTEND, "public", TILES_FOLDER),
  work: join(FRONTEND, ".tiles"),
};

const DRAFT_PREFIX = "draft-";
const ABANDONED_AFTER_MS = 24 * 60 * 60 * 1000;

export function layerFolder(folder: string, layer: TileLayer): string {
  return join(folder, layer.path.split("/")[0]!);
}

export async function readManifest(output: string): Promise<TileManifest> {
  const file = join(output, MANIFEST_FILE);
  if (!existsSync(file)) return { regions: [] };
  return JSON.parse(await readFile(file, "utf8")) as TileManifest;
}

/** Lends a folder to draw in, so that the app never sees half a map. */
export async function withDraft(
  work: string,
  draw: (draft: string) => Promise<void>,
): Promise<void> {
  await mkdir(work, { recursive: true });
  for (const name of await readdir(work)) {
    const path = join(work, name);
    if (
      name.startsWith(DRAFT_PREFIX) &&
      Date.now() - (await stat(path)).mtimeMs > ABANDONED_AFTER_MS
    ) {
      await rm(path, { recursive: true, force: true });
    }
  }
  const draft = await mkdtemp(join(work, DRAFT_PREFIX));
  try {
    await draw(draft);
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}
