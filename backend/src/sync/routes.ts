import type { PushReply } from "@date-record/core/api/sync";
import { SYNC_LIMITS } from "@date-record/core/limits";
import { idSchema } from "@date-record/core/scalars";
import type { FastifyRequest } from "fastify";
import { z } from "zod";

import type { Api } from "../http/api";
import { memberOf } from "../http/auth";
import { arrivalOf, longBodies } from "../http/longBodies";
import { notPaired, Refusal } from "../http/refusal";
import type { Services } from "../services";
import { pullRecords } from "./pull";
import { pushChanges, pushSchema } from "./push";

const pullSchema = z.object({
  since: z.string().optional(),
  /** The couple that the client believes it is in, so that it is never handed another's records. */
  coupleId: idSchema.optional(),
});

/** Runs before validation, which would otherwise work through every one of them. */
async function refuseLongQueues({ body }: FastifyRequest): Promise<void> {
  const changes = (body as { changes?: unknown } | null)?.changes;
  if (Array.isArray(changes) && changes.length > SYNC_LIMITS.changes) {
    throw new Refusal("too_large", `Send at most ${SYNC_LIMITS.changes} changes at a time.`);
  }
}

export async function syncRoutes(app: Api, services: Services): Promise<void> {
  app.get("/sync", { schema: { querystring: pullSchema } }, (request) => {
    const member = memberOf(request);
    const { since, coupleId = member.coupleId } = request.query;
    if (coupleId !== member.coupleId) throw notPaired();
    return pullRecords(services.db.read, member, since);
  });

  app.post(
    "/sync",
    {
      ...longBodies(SYNC_LIMITS.bytes, services.config.dataDir),
      preValidation: refuseLongQueues,
      schema: { body: pushSchema },
    },
    async (request): Promise<PushReply> => ({
      results: await pushChanges(services, memberOf(request), request.body, arrivalOf(request)),
    }),
  );
}
