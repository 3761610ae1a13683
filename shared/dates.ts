/** A calendar date is a `YYYY-MM-DD` string, which sorts and compares as text. */
export type CalendarDate = string;

/** Milliseconds since 1970, a `Date`, or ISO 8601 text. */
export type Moment = number | Date | string;

/** Monday is 1 and Sunday is 7, as in ISO 8601. */
export type Weekday = number;

const MINUTE = 60_000;
const DAY = 86_400_000;

/** Days since 1970-01-01. Calendar arithmetic runs in UTC, which has no clock changes. */
export function dayNumber(date: CalendarDate) {
  return Date.parse(date) / DAY;
}

export function dateOfDayNumber(day: number): CalendarDate {
  return new Date(day * DAY).toISOString().slice(0, 10);
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return dateOfDayNumber(dayNumber(date) + days);
}

/** Positive when `to` is later. */
export function daysBetween(from: CalendarDate, to: CalendarDate) {
  return dayNumber(to) - dayNumber(from);
}

export function weekdayOf(date: CalendarDate): Weekday {
  return new Date(date).getUTCDay() || 7;
}

/** The Monday on or before the date. */
export function weekStart(date: CalendarDate): CalendarDate {
  return addDays(date, 1 - weekdayOf(date));
}

/** Both ends are included. */
export function datesBetween(from: CalendarDate, to: CalendarDate): CalendarDate[] {
  const first = dayNumber(from);
  return Array.from({ length: dayNumber(to) - first + 1 }, (_, index) => dateOfDayNumber(first + index));
}

export const earlierOf = (a: CalendarDate, b: CalendarDate) => (a < b ? a : b);
export const laterOf = (a: CalendarDate, b: CalendarDate) => (a > b ? a : b);

const MOST_CACHED_DAYS = 5000;

// Intl is slow, and a list asks for a date or two per patient. So each zone remembers its offsets by day.
const zoneClocks = new Map<string, { format: Intl.DateTimeFormat; offsetsByDay: Map<number, number> }>();

function clockOf(timeZone: string) {
  const key = timeZone.toLowerCase();
  let clock = zoneClocks.get(key);
  if (!clock) {
    // Plain numeric fields, because @date-fns/tz needs Intl polyfills on Hermes, the phones' engine.
    const format = new Intl.DateTimeFormat("en-US", {
      timeZone,
      hour12: false,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
    });
    clock = { format, offsetsByDay: new Map() };
    zoneClocks.set(key, clock);
  }
  return clock;
}

function readOffset(format: Intl.DateTimeFormat, time: number) {
  const wholeMinute = Math.floor(time / MINUTE) * MINUTE;
  const fields = format.format(wholeMinute).match(/\d+/g) ?? [];
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields.map(Number);
  // Engines write the hour after midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - wholeMinute;
}

/** Milliseconds by which the zone's clocks are ahead of UTC. */
function offsetAt(time: number, timeZone: string) {
  const { format, offsetsByDay } = clockOf(timeZone);
  if (offsetsByDay.size > MOST_CACHED_DAYS) offsetsByDay.clear();
  const atStartOf = (day: number) => {
    const offset = offsetsByDay.get(day) ?? readOffset(format, day * DAY);
    offsetsByDay.set(day, offset);
    return offset;
  };
  const day = Math.floor(time / DAY);
  const offset = atStartOf(day);
  return offset === atStartOf(day + 1) ? offset : readOffset(format, time);
}

/** What a calendar and a clock (`HH:mm`) in the zone show at that moment. */
export function wallTimeAt(moment: Moment, timeZone: string): { date: CalendarDate; time: string } {
  const time = new Date(moment).getTime();
  const text = new Date(time + offsetAt(time, timeZone)).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

export function localDateAt(moment: Moment, timeZone: string): CalendarDate {
  return wallTimeAt(moment, timeZone).date;
}

/**
 * The UTC instant at which the zone's clocks show this date and `HH:mm`. A time that a clock change repeats
 * means its first occurrence; one that it skips moves forward by the length of the gap.
 */
export function instantAt(date: CalendarDate, time: string, timeZone: string): string {
  const wall = Date.parse(`${date}T${time}:00Z`);
  const before = offsetAt(wall - DAY, timeZone);
  const after = offsetAt(wall + DAY, timeZone);
  const offset = [before, after].find((candidate) => offsetAt(wall - candidate, timeZone) === candidate);
  return new Date(wall - (offset ?? before)).toISOString();
}

export function startOfDay(date: CalendarDate, timeZone: string): string {
  return instantAt(date, "00:00", timeZone);
}
