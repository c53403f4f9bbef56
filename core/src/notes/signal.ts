import { isAccurate, isFresh, type Fix } from "../fix";
import { onServerClock, type Clocks, type Reading } from "./reading";

/** After this long without a reading, the user is told. */
export const SILENCE_MS = 20_000;
/** A good fix outlives poor ones this long, so a signal on the edge doesn't flicker. */
export const HOLD_MS = 10_000;
/** A watch often begins with the system's cached fix, which is no cause for alarm. */
export const WARM_UP_MS = 3_000;

type Flaw = { kind: "mocked" } | { kind: "wrongTime" } | { kind: "weak"; accuracy: number };

/** What a stream of readings amounts to. A good signal's fix is as the device stamped it. */
export type Signal = { kind: "searching" } | { kind: "silent" } | { kind: "good"; fix: Fix } | Flaw;

interface Heard {
  reading: Reading;
  /** On the device's clock. */
  at: number;
}

export interface Track {
  startedAt: number;
  latest?: Heard;
  lastGood?: Heard;
}

function isCurrent(fix: Fix, clocks: Clocks): boolean {
  return isFresh(onServerClock(fix, clocks).fixAt, clocks.now + clocks.offsetMs);
}

function flawOf({ reading, at }: Heard, offsetMs: number): Flaw | null {
  if (reading.isMocked) return { kind: "mocked" };
  if (!isCurrent(reading, { now: at, offsetMs })) return { kind: "wrongTime" };
  return isAccurate(reading.accuracy) ? null : { kind: "weak", accuracy: reading.accuracy };
}

export function withReading(track: Track, reading: Reading, { now, offsetMs }: Clocks): Track {
  const latest = { reading, at: now };
  return { ...track, latest, lastGood: flawOf(latest, offsetMs) ? track.lastGood : latest };
}

export function signalOf({ startedAt, latest, lastGood }: Track, clocks: Clocks): Signal {
  const { now, offsetMs } = clocks;
  if (now - (latest?.at ?? startedAt) >= SILENCE_MS) return { kind: "silent" };
  if (!latest) return { kind: "searching" };

  // Judged anew each time, since the clock's offset may be learned after the reading came.
  const flaw = flawOf(latest, offsetMs);
  if (flaw?.kind === "mocked") return flaw;
  const held = lastGood && now - lastGood.at < HOLD_MS ? lastGood : undefined;
  const best = flaw ? held : latest;
  if (best && isCurrent(best.reading, clocks)) return { kind: "good", fix: best.reading };

  const isWarmingUp = flaw?.kind === "wrongTime" && now - startedAt < WARM_UP_MS;
  return flaw && !isWarmingUp ? flaw : { kind: "searching" };
}
