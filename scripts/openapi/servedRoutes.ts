import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { readConfig, startServer } from "@date-record/backend/server";
import type { FastifyInstance } from "fastify";
import type { z } from "zod";

export interface RouteSchemas {
  body?: z.ZodType;
  querystring?: z.ZodType;
}

const NEW_INSTANCE = "fastify.initialization";

/** The API routes that a real server registers, as "GET /me", with their request schemas. */
export async function servedRoutes(): Promise<Map<string, RouteSchemas>> {
  const routes = new Map<string, RouteSchemas>();
  const watch = (message: unknown): void => {
    const { fastify } = message as { fastify: FastifyInstance };
    fastify.addHook("onRoute", ({ method, url, schema = {} }) => {
      const isWebApp = url.endsWith("*");
      for (const verb of [method].flat()) {
        if (verb !== "HEAD" && !isWebApp) routes.set(`${verb} ${url}`, schema as RouteSchemas);
      }
    });
  };

  const dataDir = await mkdtemp(join(tmpdir(), "date-record-routes-"));
  subscribe(NEW_INSTANCE, watch);
  try {
    await (await startServer(readConfig({ PORT: "0", DATA_DIR: dataDir }))).close();
  } finally {
    unsubscribe(NEW_INSTANCE, watch);
    await rm(dataDir, { recursive: true, force: true });
  }
  return routes;
}
