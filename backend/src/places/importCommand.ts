import type { Config } from "../config";
import { progressPrinter } from "../progress";
import { cataloguePath } from "./catalogueFile";
import { importPlaces } from "./importPlaces";

export async function importPlacesCommand(config: Config, file: string): Promise<string> {
  const { found, changed } = await importPlaces(config.dataDir, file, progressPrinter());
  const counts = Object.entries(found);
  const total = counts.reduce((sum, [, count]) => sum + count, 0);
  if (total === 0) return `${file} has no named cafes, restaurants, bars, parks or attractions.`;
  return [
    `Found ${total} places, ${changed} of them new or changed.`,
    counts.map(([category, count]) => `${category}: ${count}`).join(", "),
    `They are in ${cataloguePath(config.dataDir)}.`,
    "Map data © OpenStreetMap contributors, under the ODbL.",
  ].join("\n");
}
