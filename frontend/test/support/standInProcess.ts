// The real backend on an in-memory database. It runs apart from Jest, whose phone presets
// replace globals that the server needs, and ends when Jest lets go of it.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { readConfig, startServer } from "@date-record/backend/server";

const dataDir = mkdtempSync(join(tmpdir(), "date-record-native-"));
const config = readConfig({ PORT: "0", DATA_DIR: dataDir, RATE_LIMIT_SCALE: "1000" });
const overrides = JSON.parse(process.argv[2] ?? "{}");
const server = await startServer({ ...config, ...overrides, inMemory: true, log: { write() {} } });

process.on("disconnect", () => {
  rmSync(dataDir, { recursive: true, force: true });
  process.exit();
});
process.send(server.url);
