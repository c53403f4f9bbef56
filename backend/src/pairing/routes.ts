import { joinSchema, pairingProfileSchema } from "@date-record/core/api/requests";

import { emptyBodySchema, type Api } from "../http/api";
import { createGuessGuard } from "../http/rateLimits";
import type { Services } from "../services";
import { issueCode } from "./codes";
import { joinCouple } from "./join";
import { leaveCouple } from "./leave";

export async function pairingRoutes(app: Api, { config, db }: Services): Promise<void> {
  const guard = createGuessGuard(
    app,
    config.rateLimitScale,
    "failed pairing codes",
    (request) => request.session.userId,
  );

  app.post("/pair/code", { schema: { body: pairingProfileSchema } }, ({ session, body }) =>
    issueCode(db, session, body),
  );

  app.post("/pair/join", { schema: { body: joinSchema } }, async (request) => ({
    couple: await guard(request, () => joinCouple(db, request.session, request.body)),
  }));

  app.post("/pair/leave", { schema: { body: emptyBodySchema } }, async ({ session }) => ({
    purgeAt: await leaveCouple(db, session.userId),
  }));
}
