import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { readConfig, startServer, type RunningServer } from "@date-record/backend/server";

import { seed, type DemoCouple } from "./seed";

/** A temporary folder that goes when this process does, even by Ctrl+C or a closed terminal. */
export function throwawayFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), "date-record-demo-"));
  process.on("exit", () => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => process.exit());
  return folder;
}

/** Takes no setting from the environment, so it cannot touch a real journal or leave loopback. */
export async function startDemo(webDir: string): Promise<RunningServer & DemoCouple> {
  const settings = { PORT: "0", DATA_DIR: throwawayFolder(), WEB_DIR: webDir };
  const server = await startServer(readConfig(settings));
  return { ...server, ...(await seed(server.url)) };
}
