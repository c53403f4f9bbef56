import type { FastifyRequest } from "fastify";

import { findSession, type Session } from "../accounts/sessions";
import type { Database } from "../db/database";
import { notPaired, notSignedIn } from "./refusal";

declare module "fastify" {
  interface FastifyRequest {
    /** Set on every route that needs a token. */
    session: Session;
  }
}

export type Member = Session & { coupleId: string };

/** An `onRequest` hook, so that a stranger's body is never read. */
export function requireSession(db: Database): (request: FastifyRequest) => Promise<void> {
  return async (request) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    const session = token && (await findSession(db.read, token));
    if (!session) throw notSignedIn();
    request.session = session;
  };
}

/** The caller, who must be in an active couple. */
export function memberOf({ session }: FastifyRequest): Member {
  if (!session.coupleId) throw notPaired();
  return session as Member;
}
