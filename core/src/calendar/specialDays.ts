import type { PartnerUser, SpecialDay } from "../records/types";
import type { PlainDate } from "../scalars";

/** A special day, entered by hand or taken from a profile. */
export interface Occasion extends Pick<
  SpecialDay,
  "id" | "kind" | "title" | "date" | "repeatsYearly"
> {
  isFromProfile?: boolean;
}

export interface Occurrence {
  occasion: Occasion;
  date: PlainDate;
}

export const yearOf = (date: PlainDate): number => parseInt(date, 10);

/** The partners' birthdays and the day that they got together. */
export function profileOccasions(people: PartnerUser[], startDate: PlainDate | null): Occasion[] {
  const yearly = { repeatsYearly: true, isFromProfile: true };
  const occasions = people.flatMap(({ id, nickname, birthday: date }): Occasion[] =>
    date ? [{ ...yearly, id, date, kind: "birthday", title: `${nickname}'s birthday` }] : [],
  );
  if (startDate) {
    const title = "Your anniversary";
    occasions.push({ ...yearly, id: "startDate", date: startDate, kind: "anniversary", title });
  }
  return occasions;
}

function dateIn(year: number, { date, repeatsYearly }: Occasion): PlainDate | null {
  if (year === yearOf(date)) return date;
  if (year < yearOf(date) || !repeatsYearly) return null;
  const isLeapYear = new Date(Date.UTC(year, 1, 29)).getUTCMonth() === 1;
  return year + (date.endsWith("-02-29") && !isLeapYear ? "-02-28" : date.slice(4));
}

/** A profile's day gives way to one entered by hand for the same thing. */
function withoutDoubles(all: Occurrence[]): Occurrence[] {
  const doubles = (profile: Occurrence, { occasion, date }: Occurrence): boolean =>
    !occasion.isFromProfile &&
    date === profile.date &&
    (occasion.kind === profile.occasion.kind || occasion.date === profile.occasion.date);
  return all.filter(
    (one) => !one.occasion.isFromProfile || !all.some((other) => doubles(one, other)),
  );
}

export function occurrencesIn(year: number, occasions: readonly Occasion[]): Occurrence[] {
  return withoutDoubles(
    occasions.flatMap((occasion) => {
      const date = dateIn(year, occasion);
      return date ? [{ occasion, date }] : [];
    }),
  );
}

/** The next `count` dates of each occasion, from `first` on, soonest first. */
export function occurrencesFrom(
  first: PlainDate,
  occasions: readonly Occasion[],
  count: number,
): Occurrence[] {
  const all = occasions.flatMap((occasion) => {
    const year = Math.max(yearOf(first), yearOf(occasion.date));
    return Array.from({ length: count + 1 }, (_, ahead) => dateIn(year + ahead, occasion))
      .filter((date): date is PlainDate => date !== null && date >= first)
      .slice(0, count)
      .map((date) => ({ occasion, date }));
  });
  return withoutDoubles(all).sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
}

/** Soonest first, then the days that won't come again, latest first. */
export function inComingOrder(today: PlainDate, occasions: readonly Occasion[]): Occasion[] {
  const coming = occurrencesFrom(today, occasions, 1).map(({ occasion }) => occasion);
  const over = occasions.filter(({ date, repeatsYearly }) => !repeatsYearly && date < today);
  return [...coming, ...over.sort((a, b) => Date.parse(b.date) - Date.parse(a.date))];
}
