#!/usr/bin/env node
// First, as in the server: the commands below already build some of its schemas.
import "zod/compile";

import { join } from "node:path";
import { fileURLToPath } from "node:url";

import { ADMIN_COMMANDS, runCommand, userPath } from "@date-record/backend/admin/commands";
import { TILES_FOLDER } from "@date-record/core/tiles";

const PROGRAM = "couple-date-record";

const COMMANDS = new Map(ADMIN_COMMANDS).set("tiles", {
  argument: "FILE",
  purpose: "Adds an .osm.pbf extract's streets to the browser app's map. Repeat after an upgrade.",
  async run({ webDir }, file) {
    const { tilesCommand } = await import("../tiles/command");
    const folders = { output: join(webDir, TILES_FOLDER), work: `${webDir}-regions` };
    return tilesCommand(userPath(file), folders);
  },
});

const SERVING = [
  `  ${PROGRAM}`,
  "      Serves the app and its API.",
  "",
  "Settings are environment variables:",
  "  HOST, PORT      Where it listens (127.0.0.1, 8080)",
  "  DATA_DIR        The journal, photos and places (./data)",
  "  DATABASE_URL    PostgreSQL in place of SQLite",
  `The rest are in ${fileURLToPath(new URL("../docs/hosting.md", import.meta.url))}`,
];

if (!process.env.WEB_DIR?.trim()) {
  process.env.WEB_DIR = fileURLToPath(new URL("web", import.meta.url));
}

if (process.argv.length > 2) await runCommand(PROGRAM, COMMANDS, SERVING);
else await import("@date-record/backend/main");
