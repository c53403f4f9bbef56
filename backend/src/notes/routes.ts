import type { FastifyInstance } from "fastify";

import { memberOf } from "../http/auth";
import { createLimiter } from "../http/rateLimits";
import type { Services } from "../services";
import { openNote } from "./open";

export async function noteRoutes(app: FastifyInstance, { config, db }: Services): Promise<void> {
  const tries = createLimiter(app, config.rateLimitScale, {
    what: "tries at opening notes",
    max: 120,
    minutes: 1,
    key: (request) => request.session.userId,
  });

  // The body is checked inside, after the note and its recipient.
  app.post<{ Params: { id: string } }>("/notes/:id/open", async (request) => {
    await tries.count(request);
    return { note: await openNote(db, memberOf(request), request.params.id, request.body) };
  });
}
