import path from "node:path";

import { readConfig, type Config } from "./config";
import { importPlacesCommand } from "./places/importCommand";

interface Command {
  argument: string;
  purpose: string;
  /** Gives what to tell the operator. */
  run(config: Config, argument: string): Promise<string>;
}

/** npm runs scripts in the project's root, and names in INIT_CWD where the user stood. */
const userPath = (typed: string): string => path.resolve(process.env.INIT_CWD ?? ".", typed);

const COMMANDS = new Map<string, Command>([
  [
    "import-places",
    {
      argument: "FILE",
      purpose: "Adds an .osm.pbf extract to the place table. Safe to repeat.",
      run: (config, file) => importPlacesCommand(config, userPath(file)),
    },
  ],
]);

function usage(): string {
  const lines = [...COMMANDS].map(
    ([name, { argument, purpose }]) => `  npm run admin -- ${name} ${argument}\n      ${purpose}`,
  );
  return ["Usage:", ...lines].join("\n");
}

const [name = "", argument, ...extra] = process.argv.slice(2);
const command = COMMANDS.get(name);

if (["help", "--help", "-h"].includes(name)) {
  console.log(usage());
} else if (!command || !argument || extra.length > 0) {
  console.error(usage());
  process.exitCode = 2;
} else {
  try {
    console.log(await command.run(readConfig(process.env), argument));
  } catch (error) {
    console.error(`${name} failed. ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
