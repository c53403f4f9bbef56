import type { FastifyInstance } from "fastify";
import type { WebSocket } from "ws";
import { z } from "zod";

import { Refusal } from "../http/refusal";
import type { Services } from "../services";
import { LiveHub, POLICY_VIOLATION } from "./hub";

const GREETING_DEADLINE_MS = 5_000;
/** Often enough that proxies keep an idle connection. */
const PING_EVERY_MS = 30_000;

const greetingSchema = z.object({
  token: z.string(),
  /** Asks for one hint as soon as hints flow, which closes the gap after the client's last pull. */
  catchUp: z.boolean().default(false),
});

function readGreeting(message: string): z.output<typeof greetingSchema> | null {
  try {
    return greetingSchema.parse(JSON.parse(message));
  } catch {
    return null;
  }
}

/** A phone that loses its network sends no goodbye. */
function dropWhenSilent(socket: WebSocket): void {
  let hasAnswered = true;
  socket.on("pong", () => (hasAnswered = true));
  const pings = setInterval(() => {
    if (!hasAnswered) return socket.terminate();
    hasAnswered = false;
    socket.ping();
  }, PING_EVERY_MS);
  socket.once("close", () => clearInterval(pings));
}

export async function liveRoutes(app: FastifyInstance, { db }: Services): Promise<void> {
  const hub = new LiveHub(db.read);
  await db.listen((signal) => hub.receive(signal));

  app.route({
    method: "GET",
    url: "/live",
    handler() {
      throw new Refusal("invalid", "Connect to /live with a WebSocket.");
    },
    wsHandler(socket) {
      const refuse = () => socket.close(POLICY_VIOLATION, 'Send {"token"} first.');
      const deadline = setTimeout(refuse, GREETING_DEADLINE_MS);
      socket.once("close", () => clearTimeout(deadline));
      socket.once("message", (message) => {
        clearTimeout(deadline);
        const greeting = readGreeting(String(message));
        if (greeting) void hub.admit(socket, greeting.token, greeting.catchUp);
        else refuse();
      });
      dropWhenSilent(socket);
    },
  });
}
