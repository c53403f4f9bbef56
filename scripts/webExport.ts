import { createHash } from "node:crypto";
import {
  cpSync,
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { join, resolve } from "node:path";

import { TILES_FOLDER } from "@date-record/core/tiles";

import { FRONTEND, ROOT, runTool } from "./run";
import { APP_TILES } from "./tiles/folders";

export const WEB_EXPORT = resolve(process.env.WEB_DIR ?? join(FRONTEND, "dist"));

const SOURCES = [
  "package-lock.json",
  "core/src",
  "frontend/app.config.ts",
  "frontend/assets",
  "frontend/babel.config.js",
  "frontend/index.ts",
  "frontend/metro.config.js",
  "frontend/plugins",
  "frontend/public/index.html",
  "frontend/src",
];

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

/** Runs `update` unless `stamp` shows that it last ran on these same files. */
function whenChanged(sources: string[], stamp: string, update: () => void): void {
  const hash = createHash("sha256");
  for (const file of sources.flatMap(filesUnder)) {
    const { size, mtimeMs } = statSync(file);
    hash.update(`${file} ${size} ${mtimeMs}\n`);
  }
  const fingerprint = hash.digest("hex");
  if (existsSync(stamp) && readFileSync(stamp, "utf8") === fingerprint) return;

  rmSync(stamp, { force: true });
  update();
  writeFileSync(stamp, fingerprint);
}

/** New tiles are only copied, since the app reads them at run time. */
export function copyTilesIfStale(tiles: string, webFolder: string): void {
  whenChanged([tiles], join(webFolder, ".tiles"), () => {
    rmSync(join(webFolder, TILES_FOLDER), { recursive: true, force: true });
    cpSync(tiles, join(webFolder, TILES_FOLDER), { recursive: true });
  });
}

/** Exports the browser app and its map to where the backend serves them, unless they are current. */
export function exportWebIfStale(): void {
  const sources = SOURCES.map((source) => join(ROOT, source));
  whenChanged(sources, join(WEB_EXPORT, ".sources"), () => {
    console.log("Building the app for the browser. The first time takes a minute or two.");
    const args = ["export", "--platform", "web", "--output-dir", WEB_EXPORT];
    if (!runTool("expo", args, { cwd: FRONTEND })) {
      throw new Error("The browser build failed; the reason is above.");
    }
  });
  copyTilesIfStale(APP_TILES.output, WEB_EXPORT);
}
