import { DAYS_KEPT_AFTER_UNPAIRING } from "./limits";

const DAY_MS = 86_400_000;

/** When the journal of a couple that unpairs at a given moment is deleted, in epoch milliseconds. */
export function purgeTimeAfter(unpairedAtMs: number): number {
  return unpairedAtMs + DAYS_KEPT_AFTER_UNPAIRING * DAY_MS;
}
