import { resolve } from "node:path";

import { tilesCommand } from "./command";
import { APP_TILES } from "./folders";

const USAGE = `Usage: npm run tiles -- FILE
  Adds the streets of an .osm.pbf extract to the bundled map. Safe to repeat.`;

const [file, ...extra] = process.argv.slice(2);

if (file === "--help" || file === "-h") {
  console.log(USAGE);
} else if (!file || extra.length > 0) {
  console.error(USAGE);
  process.exitCode = 2;
} else {
  try {
    // npm runs scripts in the project's root, and names in INIT_CWD where the user stood.
    console.log(await tilesCommand(resolve(process.env.INIT_CWD ?? ".", file), APP_TILES));
  } catch (error) {
    console.error(`No tiles were added. ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
