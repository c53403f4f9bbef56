import type { Database } from "../db/database";
import { findSession, type Session } from "./sessions";

/** The sessions that were looked up since the accounts last changed. */
export class KnownSessions {
  private byToken = new Map<string, Session>();
  private version: number | null = null;

  constructor(private readonly db: Database) {}

  /** Gives a known session at once, and asks the database about any other token. */
  find(token: string): Session | Promise<Session | null> {
    const version = this.db.accountsVersion();
    if (version === null) return findSession(this.db.read, token);
    // Replaced and not cleared, so that an answer which is still on its way lands in the old one.
    if (version !== this.version) this.byToken = new Map();
    this.version = version;
    return this.byToken.get(token) ?? this.learn(token, this.byToken);
  }

  private async learn(token: string, byToken: Map<string, Session>): Promise<Session | null> {
    const session = await findSession(this.db.read, token);
    if (session) byToken.set(token, session);
    return session;
  }
}
