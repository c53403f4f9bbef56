import { failureCode } from "@/api/errors";
import type { Clock } from "@/services/device";

import type { Link } from "../state/link";
import { backoffMs, coalesced } from "../tasks";

const LONGEST_WAIT_MS = 30_000;

export interface SyncLoop {
  /** Resolves after a round that began after this call. It never rejects. */
  run(): Promise<void>;
  stop(): void;
}

/** Runs one round at a time, and tries again with backoff after one that failed. */
export function createSyncLoop(
  clock: Clock,
  round: () => Promise<void>,
  report: (link: Link) => void,
): SyncLoop {
  let isStopped = false;
  let failures = 0;
  let cancelRetry = (): void => {};

  const run = coalesced(async () => {
    if (isStopped) return;
    cancelRetry();
    const link = await round().then(
      (): Link => "online",
      (error: unknown): Link => (failureCode(error) === "offline" ? "offline" : "serverError"),
    );
    if (isStopped) return;
    report(link);
    failures = link === "online" ? 0 : failures + 1;
    if (failures > 0) cancelRetry = clock.after(backoffMs(failures - 1, LONGEST_WAIT_MS), run);
  });

  return {
    run,
    stop() {
      isStopped = true;
      cancelRetry();
    },
  };
}
