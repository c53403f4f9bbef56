import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";

import { FRONTEND, ROOT, runTool } from "./run";

const SOURCES = [
  "package-lock.json",
  "core/src",
  "frontend/app.config.ts",
  "frontend/assets",
  "frontend/babel.config.js",
  "frontend/index.ts",
  "frontend/metro.config.js",
  "frontend/public",
  "frontend/src",
];

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

function sourceFingerprint(): string {
  const hash = createHash("sha256");
  for (const file of SOURCES.flatMap((source) => filesUnder(join(ROOT, source)))) {
    const { size, mtimeMs } = statSync(file);
    hash.update(`${file} ${size} ${mtimeMs}\n`);
  }
  return hash.digest("hex");
}

/** Exports the browser app to where the backend serves it, unless that copy is current. */
export function exportWebIfStale(): void {
  const folder = resolve(process.env.WEB_DIR ?? join(FRONTEND, "dist"));
  const stamp = join(folder, ".sources");
  const fingerprint = sourceFingerprint();
  if (existsSync(stamp) && readFileSync(stamp, "utf8") === fingerprint) return;

  console.log("Building the app for the browser. The first time takes a minute or two.");
  if (
    !runTool("expo", ["export", "--platform", "web", "--output-dir", folder], { cwd: FRONTEND })
  ) {
    throw new Error("The browser build failed; the reason is above.");
  }
  writeFileSync(stamp, fingerprint);
}
