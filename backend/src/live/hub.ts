import type { WebSocket } from "ws";

import { findSession } from "../accounts/sessions";
import type { Signal, Sql } from "../db/database";

const HINT = JSON.stringify({ changed: true });

/** WebSocket close codes. */
export const POLICY_VIOLATION = 1008;
export const TRY_AGAIN_LATER = 1013;

/** This server's live connections. A hint says that there is something to pull, never what. */
export class LiveHub {
  private readonly tokensByUser = new Map<string, Map<WebSocket, string>>();

  constructor(private readonly sql: Sql) {}

  /** Starts hinting a socket, or closes it if its token is no good. */
  async admit(socket: WebSocket, token: string, wantsCatchUp: boolean): Promise<void> {
    const userId = await this.vouchFor(socket, token);
    if (!userId || socket.readyState !== socket.OPEN) return;
    const tokens = this.tokensByUser.get(userId) ?? new Map<WebSocket, string>();
    this.tokensByUser.set(userId, tokens.set(socket, token));
    socket.once("close", () => {
      tokens.delete(socket);
      if (tokens.size === 0) this.tokensByUser.delete(userId);
    });
    // A sign-out during the first check found no socket to close.
    if ((await this.vouchFor(socket, token)) && wantsCatchUp) socket.send(HINT);
  }

  receive(signal: Signal): void {
    const concerned =
      signal.kind === "missed"
        ? this.tokensByUser.values()
        : [this.tokensByUser.get(signal.userId)];
    for (const tokens of concerned) {
      for (const [socket, token] of tokens ?? []) {
        if (signal.kind === "changed") socket.send(HINT);
        else {
          void this.vouchFor(socket, token).then((userId) => {
            if (userId && signal.kind === "missed") socket.send(HINT);
          });
        }
      }
    }
  }

  /** Gives the token's user, or closes the socket. */
  private async vouchFor(socket: WebSocket, token: string): Promise<string | null> {
    try {
      const session = await findSession(this.sql, token);
      if (session) return session.userId;
      socket.close(POLICY_VIOLATION, "unauthorized");
    } catch {
      socket.close(TRY_AGAIN_LATER);
    }
    return null;
  }
}
