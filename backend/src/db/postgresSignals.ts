import pg from "pg";

import type { Signal, SignalListener } from "./database";

export const SIGNAL_CHANNEL = "date_record_signals";
const RECONNECT_MS = 500;

/** Hears every server's signals, across outages. Resolves to the function that stops it. */
export async function listenForSignals(
  connection: pg.ClientConfig,
  listener: SignalListener,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function connect(): Promise<void> {
    const attempt = (client = new pg.Client(connection));
    // Every error is followed by "end".
    attempt.on("error", () => {});
    attempt.on("notification", ({ payload }) => listener(JSON.parse(payload!) as Signal));
    try {
      await attempt.connect();
      await attempt.query(`listen ${SIGNAL_CHANNEL}`);
    } catch (error) {
      void attempt.end();
      throw error;
    }
    attempt.once("end", reconnectSoon);
  }

  function reconnectSoon(): void {
    if (isStopped) return;
    retry = setTimeout(() => {
      connect().then(() => listener({ kind: "missed" }), reconnectSoon);
    }, RECONNECT_MS);
  }

  await connect();
  return async () => {
    isStopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
