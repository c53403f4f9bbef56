import { connect } from "@/api/connection";
import { routesOver, type Api } from "@/api/routes";
import type { Device } from "@/services/device";

import type { Link } from "./state/link";
import type { Account } from "./storage/accountStorage";
import { listenForHints } from "./sync/liveHints";
import { createSyncLoop } from "./sync/syncLoop";

/** Everything that runs under one token. */
export interface SignedIn {
  account: Account;
  api: Api;
  sync(): Promise<void>;
  reconnect(): void;
  stop(): void;
}

interface Hooks {
  round(signedIn: SignedIn): Promise<void>;
  onLink(link: Link): void;
  onRevoked(signedIn: SignedIn): void;
}

export function runSignedIn(device: Device, account: Account, hooks: Hooks): SignedIn {
  const requests = new AbortController();
  const loop = createSyncLoop(device.clock, () => hooks.round(signedIn), hooks.onLink);
  const hints = listenForHints(device, account.token, loop.run);
  const connection = connect({
    ...device,
    token: account.token,
    signal: requests.signal,
    onFailure: (code) => code === "unauthorized" && hooks.onRevoked(signedIn),
  });
  const signedIn: SignedIn = {
    account,
    api: routesOver(connection),
    sync: loop.run,
    reconnect: hints.reconnect,
    stop() {
      loop.stop();
      hints.stop();
      requests.abort();
    },
  };
  return signedIn;
}
