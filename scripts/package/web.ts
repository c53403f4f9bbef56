import { cpSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";

import {
  MANIFEST_FILE,
  TILES_FOLDER,
  WORLD_LAYER,
  type TileManifest,
} from "@date-record/core/tiles";

import { layerFolder } from "../tiles/folders";
import { WEB_EXPORT } from "../webExport";

/** Copies the browser app without this machine's regions, which say where its couples live. */
export function copyWebWithWorldOnly(target: string, source = WEB_EXPORT): void {
  const tiles = join(source, TILES_FOLDER);
  const world = layerFolder(tiles, WORLD_LAYER);
  const stamps = [".sources", ".tiles"].map((name) => join(source, name));
  cpSync(source, target, {
    recursive: true,
    filter: (path) => (dirname(path) === tiles ? path === world : !stamps.includes(path)),
  });
  const noRegions: TileManifest = { regions: [] };
  writeFileSync(join(target, TILES_FOLDER, MANIFEST_FILE), JSON.stringify(noRegions));
}
