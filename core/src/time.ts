import moment from "moment-timezone";

import type { PlainDate } from "./scalars";

// Zone rules come from bundled data: Hermes keeps the old zone after the phone's changes,
// and its Intl lacks some zone names.

/** The date on the wall in `zone` at a given moment. */
export function plainDateAt(epochMs: number, zone: string): PlainDate {
  return moment.tz(epochMs, zone).format("YYYY-MM-DD");
}

/** The date and time on the wall in `zone`, as `YYYY-MM-DDTHH:mm:ss`. */
export function wallClockAt(epochMs: number, zone: string): string {
  return moment.tz(epochMs, zone).format("YYYY-MM-DDTHH:mm:ss");
}
