import type { Locale, LocaleWidth, Month } from "date-fns";
import { de } from "date-fns/locale/de";
import { enGB } from "date-fns/locale/en-GB";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import { daysBetween, wallTimeAt, weekdayOf, type CalendarDate, type Moment, type Weekday } from "./dates";
import type { Language } from "./languages";

// Tables rather than Intl: a list formats thousands of dates, and each engine abbreviates differently.
function namesIn({ localize }: Locale, shortWeekday: LocaleWidth) {
  const context = "formatting";
  const weekdays = (width: LocaleWidth) =>
    ([1, 2, 3, 4, 5, 6, 0] as const).map((day) => localize.day(day, { width, context }));
  const months = (width: LocaleWidth) =>
    Array.from({ length: 12 }, (_, month) => localize.month(month as Month, { width, context }));
  return {
    weekdays: weekdays("wide"),
    shortWeekdays: weekdays(shortWeekday),
    months: months("wide"),
    shortMonths: months("abbreviated"),
  };
}

const words = {
  en: {
    locale: "en-GB",
    ...namesIn(enGB, "abbreviated"),
    afterDay: "",
    separator: "/",
    nearDays: ["yesterday", "today", "tomorrow"],
    daysAgo: (days: number) => `${days} days ago`,
    inDays: (days: number) => `in ${days} days`,
  },
  de: {
    locale: "de-DE",
    ...namesIn(de, "short"),
    afterDay: ".",
    separator: ".",
    nearDays: ["gestern", "heute", "morgen"],
    daysAgo: (days: number) => `vor ${days} Tagen`,
    inDays: (days: number) => `in ${days} Tagen`,
  },
} satisfies Record<Language, unknown>;

export type DateStyle =
  "numeric" | "short" | "medium" | "long" | "weekday" | "weekdayYear" | "full" | "month";

export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

function createFormat(language: Language) {
  const own = words[language];

  function weekday(day: Weekday, length: "short" | "long" = "short") {
    return (length === "short" ? own.shortWeekdays : own.weekdays)[day - 1] ?? "";
  }

  function date(value: CalendarDate, style: DateStyle = "medium"): string {
    const [year, month, day] = value.split("-");
    const ordinal = `${Number(day)}${own.afterDay}`;
    const monthName = own.months[Number(month) - 1];
    const short = `${ordinal} ${own.shortMonths[Number(month) - 1]}`;
    switch (style) {
      case "numeric":
        return [day, month, year].join(own.separator);
      case "short":
        return short;
      case "medium":
        return `${short} ${year}`;
      case "long":
        return `${ordinal} ${monthName} ${year}`;
      case "weekday":
        return `${weekday(weekdayOf(value))}, ${short}`;
      case "weekdayYear":
        return `${weekday(weekdayOf(value))}, ${short} ${year}`;
      case "full":
        return `${weekday(weekdayOf(value), "long")}, ${ordinal} ${monthName}`;
      case "month":
        return `${monthName} ${year}`;
    }
  }

  const isSameYear = (a: CalendarDate, b: CalendarDate) => a.slice(0, 4) === b.slice(0, 4);

  return {
    language,
    locale: own.locale,
    weekday,
    date,
    time: (moment: Moment, timeZone: string) => wallTimeAt(moment, timeZone).time,

    dateTime(moment: Moment, timeZone: string, style: DateStyle = "weekday") {
      const wall = wallTimeAt(moment, timeZone);
      return `${date(wall.date, style)}, ${wall.time}`;
    },

    /** "Today", "Tomorrow", "Yesterday" or "Wed, 6 Jan": for headings and appointments. */
    day(value: CalendarDate, today: CalendarDate) {
      const near = own.nearDays[daysBetween(today, value) + 1];
      return near ? capitalised(near) : date(value, isSameYear(value, today) ? "weekday" : "weekdayYear");
    },

    /** "today", "3 days ago" or "in 5 days", and the date beyond a month: for the middle of a sentence. */
    relative(value: CalendarDate, today: CalendarDate) {
      const days = daysBetween(today, value);
      if (Math.abs(days) > 30) return date(value, isSameYear(value, today) ? "short" : "medium");
      return own.nearDays[days + 1] ?? (days < 0 ? own.daysAgo(-days) : own.inDays(days));
    },

    /** At most two decimals, with no grouping, so that it can be typed back in. */
    number(value: number) {
      const text = String(Number(value.toFixed(2)));
      return language === "de" ? text.replace(".", ",") : text;
    },
  };
}

export type Format = ReturnType<typeof createFormat>;

export const formats: Record<Language, Format> = { en: createFormat("en"), de: createFormat("de") };

/** Reads a date as typed, day first: 6.1.2027, 06/01/2027, 06012027 or 2027-01-06. Null if there is none. */
export function parseTypedDate(text: string): CalendarDate | null {
  const typed = text.trim();
  const dayFirst =
    /^(\d{1,2})[./,\s-]+(\d{1,2})[./,\s-]+(\d{4})$/.exec(typed) ?? /^(\d\d)(\d\d)(\d{4})$/.exec(typed);
  const iso =
    dayFirst
      ?.slice(1)
      .reverse()
      .map((part) => part.padStart(2, "0"))
      .join("-") ?? typed;
  return /^\d{4}-\d\d-\d\d$/.test(iso) && isValid(parseISO(iso)) ? iso : null;
}
