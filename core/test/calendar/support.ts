import { planReminders } from "../../src/calendar/reminders";

export const entry = (fields): any => ({
  id: "e",
  title: "Dinner",
  allDay: false,
  isAppointment: false,
  reminderLeadMin: null,
  end: fields.start,
  ...fields,
});

export const yearly = (date, fields = {}): any => ({
  id: "s",
  kind: "birthday",
  title: "Birthday",
  date,
  repeatsYearly: true,
  ...fields,
});

export const upcoming = ({ entries = [], occasions = [] }, zone, now = "2027-01-01T00:00Z") =>
  planReminders({ entries, occasions }, zone, Date.parse(now)).upcoming.map(
    ({ at }) => `${new Date(at).toISOString().slice(0, 16)}Z`,
  );

const formats = {};

/**
 * `YYYY-MM-DD HH:mm` by Node's own zone rules. Use it for past years: about coming ones, its
 * rules and the app's differ whenever one is newer.
 */
export function wallByIntl(timeZone, epochMs) {
  const options = { timeZone, dateStyle: "short", timeStyle: "short" } as const;
  return (formats[timeZone] ??= new Intl.DateTimeFormat("sv-SE", options)).format(epochMs);
}

// Zones whose clocks change at midnight, by half an hour, southwards, or not at all.
export const ZONES = [
  "Europe/Berlin",
  "Europe/Dublin",
  "America/New_York",
  "America/St_Johns",
  "America/Havana",
  "America/Santiago",
  "Atlantic/Azores",
  "Africa/Cairo",
  "Asia/Beirut",
  "Asia/Kathmandu",
  "Asia/Seoul",
  "Australia/Lord_Howe",
  "Pacific/Chatham",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
];
