import type { Device, LiveSocket } from "@/services/device";

import { backoffMs } from "../tasks";

const LONGEST_WAIT_MS = 30_000;

export interface LiveHints {
  /** A socket can die unnoticed while the app is put away. */
  reconnect(): void;
  stop(): void;
}

/** Holds the socket that says "something changed". While it can't, each retry is a poll. */
export function listenForHints(device: Device, token: string, onHint: () => void): LiveHints {
  const url = `${device.network.baseUrl.replace(/^http/, "ws")}/live`;
  let socket: LiveSocket | null = null;
  let cancelRetry = (): void => {};
  let failures = 0;

  function stop(): void {
    const closing = socket;
    socket = null;
    cancelRetry();
    closing?.close();
  }

  function connect(): void {
    stop();
    const mine: LiveSocket = device.network.openSocket(url, {
      // `catchUp` asks for a first hint, which covers whatever changed before the server listened.
      onOpen: () => mine.send(JSON.stringify({ token, catchUp: true })),
      onMessage() {
        failures = 0;
        if (socket === mine) onHint();
      },
      onClose() {
        if (socket !== mine) return;
        cancelRetry = device.clock.after(backoffMs(failures++, LONGEST_WAIT_MS), connect);
        onHint();
      },
    });
    socket = mine;
  }

  connect();
  return { reconnect: connect, stop };
}
