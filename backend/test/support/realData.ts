import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";

/** A folder of real files beside the project, or null, with a line that says so, where it is absent. */
export function realData(folder: "photos" | "osm"): string | null {
  const dir = fileURLToPath(new URL(`../../../../shared/data/${folder}`, import.meta.url));
  if (existsSync(dir)) return dir;
  console.log(`Not testing on real files: ../shared/data/${folder} is absent.`);
  return null;
}
