import { getCalendars } from "expo-localization";

import type { PlainDate } from "@date-record/core/scalars";
import { plainDateAt } from "@date-record/core/time";

/** Asked of the system each time: Hermes keeps the old zone after the phone's changes. */
export function deviceZone(): string {
  return getCalendars()[0].timeZone ?? "UTC";
}

export function today(): PlainDate {
  return plainDateAt(Date.now(), deviceZone());
}
