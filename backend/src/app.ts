import compress from "@fastify/compress";
import rateLimit from "@fastify/rate-limit";
import websocket from "@fastify/websocket";
import Fastify, { type FastifyInstance } from "fastify";
import type { z } from "zod";

import { accountRoutes, signInRoutes } from "./accounts/routes";
import { requireSession } from "./http/auth";
import { answerError } from "./http/errors";
import { loggerOptions } from "./http/logging";
import { parseOrRefuse } from "./http/refusal";
import { securityHeadersFor } from "./http/securityHeaders";
import { serveWebApp } from "./http/webApp";
import { liveRoutes } from "./live/routes";
import { merged } from "./merged";
import { noteRoutes } from "./notes/routes";
import { pairingRoutes } from "./pairing/routes";
import { photoRoutes } from "./photos/routes";
import { placeRoutes } from "./places/routes";
import type { Services } from "./services";
import { syncRoutes } from "./sync/routes";

const DEFAULT_BODY_BYTES = 64 * 1024;
const LIVE_MESSAGE_BYTES = 1024;
/** Shorter replies fit one packet anyway. */
const COMPRESS_FROM_BYTES = 1400;

export async function buildApp(services: Services): Promise<FastifyInstance> {
  const { config, db } = services;
  const app = Fastify({
    logger: loggerOptions(config),
    // Only failures are logged, so a logger of its own for each request would go unused.
    childLoggerFactory: (logger) => logger,
    bodyLimit: DEFAULT_BODY_BYTES,
    trustProxy: config.trustProxy ?? false,
    frameworkErrors: answerError,
  });
  app.setErrorHandler(answerError);
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    try {
      return { value: parseOrRefuse(schema, input) };
    } catch (error) {
      return { error: error as Error };
    }
  });
  app.decorateRequest("session");
  app.addHook("preSerialization", (_request, reply, payload: object, done) => {
    reply.header("cache-control", "no-store");
    done(null, merged(payload, { serverTime: new Date().toISOString() }));
  });

  app.addHook("onRequest", (request, reply, done) => {
    reply.headers(securityHeadersFor(request.method));
    done();
  });
  await app.register(compress, { threshold: COMPRESS_FROM_BYTES, globalDecompression: false });
  await app.register(rateLimit, { global: false });
  await app.register(websocket, { options: { maxPayload: LIVE_MESSAGE_BYTES } });

  await app.register(signInRoutes, services);
  await app.register(liveRoutes, services);
  await app.register(async (signedIn) => {
    signedIn.addHook("onRequest", requireSession(db));
    await signedIn.register(accountRoutes, services);
    await signedIn.register(pairingRoutes, services);
    await signedIn.register(syncRoutes, services);
    await signedIn.register(noteRoutes, services);
    await signedIn.register(photoRoutes, services);
    await signedIn.register(placeRoutes, services);
  });
  await serveWebApp(app, config.webDir);
  return app;
}
