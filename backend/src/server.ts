// First, because only schemas that are built after it are compiled to plain functions.
import "zod/compile";

import type { AddressInfo } from "node:net";

import { buildApp } from "./app";
import type { Config } from "./config";
import { openDatabase } from "./db/open";
import { purgeOverdue } from "./pairing/purge";
import { PhotoFolder } from "./photos/folder";
import type { Services } from "./services";

export { readConfig, type Config } from "./config";

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

/** More often than daily, so that nothing outlives its date by most of a day. */
const PURGE_EVERY_MS = 60 * 60 * 1000;

export async function startServer(config: Config): Promise<RunningServer> {
  const db = await openDatabase(config);
  const photoFolder = new PhotoFolder(config.dataDir, db, (err) =>
    app.log.error({ err }, "Deleted photos could not be erased yet"),
  );
  const services: Services = { config, db, photoFolder };
  const app = await buildApp(services).catch(async (error: unknown) => {
    await db.close();
    throw error;
  });

  const purge = (): Promise<void> =>
    purgeOverdue(services).catch((err: unknown) => app.log.error({ err }, "The purge failed"));
  let purging = purge();
  const purgeTimer = setInterval(() => (purging = purge()), PURGE_EVERY_MS).unref();

  async function close(): Promise<void> {
    clearInterval(purgeTimer);
    await app.close();
    await purging;
    await db.close();
  }

  try {
    await purging;
    await app.listen({ host: config.host, port: config.port });
  } catch (error) {
    await close();
    throw error;
  }
  const { port } = app.server.address() as AddressInfo;
  const host = config.host.includes(":") ? `[${config.host}]` : config.host;
  return { url: `http://${host}:${port}`, close };
}
