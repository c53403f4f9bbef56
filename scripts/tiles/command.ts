import { progressPrinter } from "@date-record/backend/progress";

import { addRegion } from "./addRegion";
import type { TileFolders } from "./folders";
import { buildWorldIfMissing } from "./world";

/** Adds an extract's streets to the tiles in `folders`, and gives what to tell the operator. */
export async function tilesCommand(file: string, folders: TileFolders): Promise<string> {
  const report = progressPrinter();
  const { name, bounds } = await addRegion(file, folders, report);
  await buildWorldIfMissing(folders, report);
  const [west, south, east, north] = [bounds.west, bounds.south, bounds.east, bounds.north].map(
    (degrees) => degrees.toFixed(4),
  );
  return [
    `Added "${name}", from latitude ${south} to ${north} and longitude ${west} to ${east}.`,
    "Start the server again to see it in the browser. A phone gets it with its next build.",
    "Map data © OpenStreetMap contributors, under the ODbL.",
  ].join("\n");
}
