import type { CalendarDate } from "../dates";
import { parseTypedDate } from "../format";
import { fold } from "../search/fold";

export type DateOrder = "dayFirst" | "monthFirst";

const OLDEST_AGE = 120;

/** What a written date can mean. Both readings are the same where the spelling leaves no doubt. */
export interface DateReadings extends Record<DateOrder, CalendarDate | null> {
  /** The year had two digits, and was taken as the latest that is not in the future. */
  shortYear: boolean;
}

const monthStarts = "ja feb m(ar|aer|rz) apr ma[iy] jun jul aug sep o[ck]t nov de[cz]"
  .split(" ")
  .map((start) => new RegExp(`^${start}`));

// A late hour in UTC may be the next day's midnight at home, so such a time is not dropped.
const timeOfDay = /(?:t|,? )(?!2[1-3].*z$)\d\d?:\d\d(?::[\d.]+)? ?(?:z|[ap]m|uhr|[+-]\d\d:?\d\d)?$/;
const weekday = /^(?:mo|tu|we|th|fr|sa|su|di|mi|do|so)[a-z]*[., ]+/;
const ordinalEnding = /(\d)(?:st|nd|rd|th)\b(?: of)?/;

function dateOf(year: string, month: string, day: string, today: CalendarDate) {
  const inYear = (fullYear: string) => parseTypedDate(`${day}.${month}.${fullYear}`);
  if (year.length !== 2) return inYear(year);
  const recent = inYear(`20${year}`);
  return recent && recent <= today ? recent : inYear(`19${year}`);
}

function splitDigits(digits: string) {
  const yearFirst = /^((?:19|20)\d\d)(0[1-9]|1[0-2])(\d\d)$/.exec(digits);
  return (yearFirst ?? /^(\d\d)(\d\d)(\d\d|\d{4})$/.exec(digits))?.slice(1) ?? [];
}

/** Reads 3.4.1961, 03/04/61, 03041961, 1961-04-03, 19610403, 3 April 1961, 03-Apr-61, April 3rd, 1961 and the like. */
export function readingsOf(written: string, today: CalendarDate): DateReadings | null {
  if (written.length > 50) return null;
  const text = fold(written.trim()).replace(timeOfDay, "").replace(weekday, "").replace(ordinalEnding, "$1");
  const parts = /^\d+$/.test(text) ? splitDigits(text) : (text.match(/\d+|[a-z]+/g) ?? []);
  if (parts.length !== 3 || /[^a-z\d\s.,/*\u2010-\u2015-]/.test(text)) return null;

  const namedAt = parts.findIndex((part) => /[a-z]/.test(part));
  const [first = "", second = "", third = ""] = parts.map((part, index) =>
    index === namedAt ? String(monthStarts.findIndex((start) => start.test(part)) + 1) : part,
  );
  if (namedAt === 2) return null;
  if (first.length === 4) {
    const date = dateOf(first, second, third, today);
    return date ? { dayFirst: date, monthFirst: date, shortYear: false } : null;
  }
  const dayFirst = dateOf(third, second, first, today);
  const monthFirst = dateOf(third, first, second, today);
  const readings = {
    dayFirst: namedAt === 0 ? monthFirst : dayFirst,
    monthFirst: namedAt === 1 ? dayFirst : monthFirst,
    shortYear: third.length === 2,
  };
  return readings.dayFirst || readings.monthFirst ? readings : null;
}

/** In the app's two languages the day comes first. */
export const parseBirthDate = (typed: string, today: CalendarDate) =>
  readingsOf(typed, today)?.dayFirst ?? null;

export function ageOn(birthDate: CalendarDate, today: CalendarDate) {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

export const isPlausibleBirthDate = (date: CalendarDate, today: CalendarDate) =>
  date <= today && ageOn(date, today) <= OLDEST_AGE;
