import { isFresh, type Fix } from "../fix";

/** A fix as the device reports it. An unknown accuracy is infinite. */
export interface Reading extends Fix {
  isMocked: boolean;
}

export interface Clocks {
  /** The device's time, right or wrong. */
  now: number;
  /** The server's clock minus the device's. */
  offsetMs: number;
}

/**
 * The fix as the server should get it. Most are stamped by the device's clock and need the offset;
 * some carry satellite time, which is right already.
 */
export function onServerClock({ lat, lon, accuracy, fixAt }: Fix, { now, offsetMs }: Clocks): Fix {
  const serverNow = now + offsetMs;
  const corrected = fixAt + offsetMs;
  const keepsOwnTime = !isFresh(corrected, serverNow) && isFresh(fixAt, serverNow);
  return { lat, lon, accuracy, fixAt: Math.round(keepsOwnTime ? fixAt : corrected) };
}
