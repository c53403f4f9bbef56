import type { PushReply } from "@date-record/core/api/sync";
import { SYNC_LIMITS } from "@date-record/core/limits";
import type { FastifyRequest } from "fastify";
import { z } from "zod";

import type { Api } from "../http/api";
import { memberOf } from "../http/auth";
import { Refusal } from "../http/refusal";
import type { Services } from "../services";
import { pullRecords } from "./pull";
import { pushChanges, pushSchema } from "./push";

const pullSchema = z.object({ since: z.string().optional() });

/** Runs before validation, which would otherwise work through every one of them. */
async function refuseLongQueues({ body }: FastifyRequest): Promise<void> {
  const changes = (body as { changes?: unknown } | null)?.changes;
  if (Array.isArray(changes) && changes.length > SYNC_LIMITS.changes) {
    throw new Refusal("too_large", `Send at most ${SYNC_LIMITS.changes} changes at a time.`);
  }
}

export async function syncRoutes(app: Api, services: Services): Promise<void> {
  app.get("/sync", { schema: { querystring: pullSchema } }, (request) =>
    pullRecords(services.db.read, memberOf(request), request.query.since),
  );

  app.post(
    "/sync",
    { bodyLimit: SYNC_LIMITS.bytes, preValidation: refuseLongQueues, schema: { body: pushSchema } },
    async (request): Promise<PushReply> => ({
      results: await pushChanges(services, memberOf(request), request.body),
    }),
  );
}
