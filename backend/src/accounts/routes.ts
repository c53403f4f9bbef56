import type { HealthReply } from "@date-record/core/api/replies";
import {
  passwordProofSchema,
  passwordSignInSchema,
  providerProofSchema,
  signUpSchema,
  type SignInRequest,
} from "@date-record/core/api/requests";
import type { z } from "zod";

import { emptyBodySchema, type Api } from "../http/api";
import { createGuessGuard, createLimiter } from "../http/rateLimits";
import { parseOrRefuse } from "../http/refusal";
import type { Services } from "../services";
import { deleteAccount, proveOwnership } from "./deleteAccount";
import { platformTokens } from "./platformTokens";
import { describeUser } from "./profile";
import { revokeSessions } from "./sessions";
import { signIn, signUp } from "./signIn";

/** Picks the schema first: a union's refusal would not name the field at fault. */
function parseProof<S extends z.ZodType>(withPassword: S, body: unknown) {
  const isPlatform = typeof body === "object" && body !== null && "provider" in body;
  return isPlatform ? parseOrRefuse(providerProofSchema, body) : parseOrRefuse(withPassword, body);
}

/** The routes that need no token. */
export async function signInRoutes(app: Api, { config, db }: Services): Promise<void> {
  const scale = config.rateLimitScale;
  const tokens = platformTokens(config.providers);
  const signUps = createLimiter(app, scale, { what: "sign-ups", max: 60, minutes: 60 });
  const guard = createGuessGuard(app, scale, "failed sign-ins", ({ body, id }) => {
    // A bad platform token names no account, so only its address is limited.
    const attempt = body as SignInRequest;
    return "email" in attempt ? attempt.email : id;
  });

  app.get("/health", async (): Promise<HealthReply> => ({ providers: tokens.providers }));

  app.post("/auth/signup", { schema: { body: signUpSchema } }, async (request) => {
    await signUps.count(request);
    return signUp(db, request.body);
  });

  app.post("/auth/signin", async (request) => {
    const attempt = parseProof(passwordSignInSchema, request.body);
    request.body = attempt;
    return guard(request, () => signIn(db, tokens, attempt));
  });
}

export async function accountRoutes(app: Api, services: Services): Promise<void> {
  const { config, db } = services;
  const tokens = platformTokens(config.providers);
  const guard = createGuessGuard(
    app,
    config.rateLimitScale,
    "wrong passwords",
    (request) => request.session.userId,
  );

  app.post("/auth/signout", { schema: { body: emptyBodySchema } }, async ({ session }) => {
    await db.write((tx) => revokeSessions(tx, session));
    return {};
  });

  app.get("/me", ({ session }) => describeUser(db.read, session.userId));

  app.delete("/me", async (request) => {
    const { userId } = request.session;
    const proof = parseProof(passwordProofSchema, request.body);
    await guard(request, () => proveOwnership(db.read, tokens, userId, proof));
    await deleteAccount(services, userId);
    return {};
  });
}
