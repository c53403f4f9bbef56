import { existsSync } from "node:fs";
import path from "node:path";

import fastifyStatic from "@fastify/static";
import type { FastifyInstance, FastifyRequest } from "fastify";

import { notFound, Refusal } from "./refusal";

// "/notes" alone is a page of the app; everything below it belongs to the API.
const API_PATH = /^\/(auth|me|pair|sync|live|health|photos|places)(\/|$)|^\/notes\/./;
const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

function wantsPage(request: FastifyRequest): boolean {
  const [pathname = ""] = request.url.split("?");
  return (
    ["GET", "HEAD"].includes(request.method) &&
    !request.headers.authorization &&
    !API_PATH.test(pathname) &&
    path.extname(pathname) === ""
  );
}

/** Serves the exported app, and its one page for any address that the app routes itself. */
export async function serveWebApp(app: FastifyInstance, webDir: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: webDir,
    suppressWarning: true,
    cacheControl: false,
    setHeaders(reply, file) {
      const isImmutable = HASHED_FILE.test(file);
      reply.header("cache-control", isImmutable ? "max-age=31536000, immutable" : "no-cache");
    },
  });
  app.setNotFoundHandler((request, reply) => {
    if (!wantsPage(request)) throw notFound();
    if (!existsSync(path.join(webDir, "index.html"))) {
      throw new Refusal("not_found", "The web app is not built. Run `npm start` to build it.");
    }
    return reply.sendFile("index.html");
  });
}
