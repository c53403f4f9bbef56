import { REFUSAL_STATUS } from "@date-record/core/api/replies";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { RateLimited, Refusal } from "./refusal";

/** Fastify and its plugins mark the caller's mistakes with a 4xx status. */
function asRefusal(error: FastifyError, request: FastifyRequest): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error.code === "FST_ERR_CTP_BODY_TOO_LARGE") {
    return new Refusal(
      "too_large",
      `The request can be at most ${request.routeOptions.bodyLimit} bytes.`,
    );
  }
  const status = error.statusCode ?? 500;
  if (status < 400 || status >= 500) return null;
  return new Refusal(status === 413 ? "too_large" : "invalid", error.message);
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  // Errors raised before routing skip the hook that adds the time.
  const serverTime = new Date().toISOString();
  const refusal = asRefusal(error, request);
  reply.type("application/json; charset=utf-8");
  if (!refusal) {
    request.log.error({ err: error, route: request.routeOptions.url }, "Request failed");
    const message = "The server couldn't do that. Try again shortly.";
    reply.status(500).send({ error: { code: "server_error", message }, serverTime });
    return;
  }
  if (refusal instanceof RateLimited) reply.header("retry-after", refusal.retryAfterSeconds);
  reply.status(REFUSAL_STATUS[refusal.body.code]).send({ error: refusal.body, serverTime });
}
