import type { FastifyRequest, onRequestHookHandler } from "fastify";

import { KnownSessions } from "../accounts/knownSessions";
import type { Session } from "../accounts/sessions";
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
export function requireSession(db: Database): onRequestHookHandler {
  const sessions = new KnownSessions(db);
  return (request, _reply, done) => {
    function admit(session: Session | null): void {
      if (!session) return done(notSignedIn());
      request.session = session;
      done();
    }
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    const found = token ? sessions.find(token) : null;
    if (found instanceof Promise) found.then(admit, done);
    else admit(found);
  };
}

/** The caller, who must be in an active couple. */
export function memberOf({ session }: FastifyRequest): Member {
  if (!session.coupleId) throw notPaired();
  return session as Member;
}
