import { getCalendars } from "expo-localization";

/** The day that the user's weeks start on, where Sunday is 0. */
export function weekStart(): number {
  const { firstWeekday } = getCalendars()[0];
  return firstWeekday ? firstWeekday - 1 : 1;
}
