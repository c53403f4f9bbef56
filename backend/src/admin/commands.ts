import path from "node:path";

import { backupCommand } from "./backup";
import { resetPasswordCommand } from "./resetPassword";
import { readConfig, type Config } from "../config";
import { importPlacesCommand } from "../places/importCommand";

export interface Command {
  argument: string;
  purpose: string;
  /** Gives what to tell the operator. */
  run(config: Config, argument: string): Promise<string>;
}

/** npm runs scripts in the project's root, and names in INIT_CWD where the user stood. */
export const userPath = (typed: string): string => path.resolve(process.env.INIT_CWD ?? ".", typed);

export const ADMIN_COMMANDS = new Map<string, Command>([
  [
    "import-places",
    {
      argument: "FILE",
      purpose: "Adds an .osm.pbf extract to the place table. Safe to repeat.",
      run: (config, file) => importPlacesCommand(config, userPath(file)),
    },
  ],
  [
    "reset-password",
    {
      argument: "EMAIL",
      purpose: "Prints a new password and signs that user out everywhere.",
      run: resetPasswordCommand,
    },
  ],
  [
    "backup",
    {
      argument: "DIR",
      purpose: "Copies the journal, photos and places into a new folder, even while serving.",
      run: (config, dir) => backupCommand(config, userPath(dir)),
    },
  ],
]);

/** Runs the command that the arguments name. `program` is what the operator types before it. */
export async function runCommand(
  program: string,
  commands: Map<string, Command>,
  moreUsage: string[] = [],
): Promise<void> {
  const lines = [...commands].map(
    ([name, { argument, purpose }]) => `  ${program} ${name} ${argument}\n      ${purpose}`,
  );
  const usage = ["Usage:", ...lines, ...moreUsage].join("\n");
  const [name = "", argument, ...extra] = process.argv.slice(2);
  const command = commands.get(name);

  if (["help", "--help", "-h"].includes(name)) {
    console.log(usage);
  } else if (!command || !argument || extra.length > 0) {
    console.error(usage);
    process.exitCode = 2;
  } else {
    try {
      console.log(await command.run(readConfig(process.env), argument));
    } catch (error) {
      // A refused connection to a name with several addresses has a code and no message.
      const { message, code } = error as NodeJS.ErrnoException;
      console.error(`${name} failed. ${message || code}`);
      process.exitCode = 1;
    }
  }
}
