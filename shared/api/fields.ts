import { z } from "zod";

/** Messages are keys: the app translates them, and the server turns them into these sentences. */
export const fieldProblems = {
  required: "is required",
  invalid: "is not valid",
  tooLong: "is too long",
  tooSmall: "is too small",
  tooLarge: "is too large",
  email: "is not an email address",
  date: "is not a date in the form YYYY-MM-DD",
  futureDate: "lies in the future",
  timeZone: "is not a time zone such as Europe/Berlin",
  decimals: "has more than two decimals",
  passwordShort: "needs at least 8 characters",
  repsOrHold: "or holdSeconds must be given, but not both",
  weekdayCount: "must be the number of chosen weekdays",
  beforeStart: "lies before the start date",
  repeatedId: "holds an id twice",
  mustAccept: "must be accepted",
} as const;
export type FieldProblem = keyof typeof fieldProblems;

function problemOf(issue: z.core.$ZodRawIssue): FieldProblem {
  if (issue.input === undefined || issue.input === null || issue.input === "") return "required";
  if (issue.code === "too_big") return issue.origin === "number" ? "tooLarge" : "tooLong";
  if (issue.code === "too_small") return issue.origin === "number" ? "tooSmall" : "required";
  return "invalid";
}

// Without `jitless`, zod probes `new Function` in a browser, which the content policy reports.
z.config({ customError: problemOf, jitless: "document" in globalThis });

// PostgreSQL stores neither NUL nor half a surrogate pair.
const unstorable = /[\0\p{Surrogate}]/u;

/** Trimmed text that may be empty. */
export const text = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .refine((value) => !unstorable.test(value), "invalid");

export const requiredText = (maxLength: number) => text(maxLength).min(1);

/** May be left out, null or empty; empty is stored as null. */
export const optionalText = (maxLength: number) =>
  text(maxLength)
    .transform((value) => value || null)
    .nullish();

export const id = z.guid().toLowerCase();

/** A catalogue slug or a custom exercise's UUID. */
export const exerciseId = z.string().regex(/^[a-z0-9-]{1,100}$/i);

export const email = z.string().trim().toLowerCase().min(1).max(254).pipe(z.email("email"));

export const calendarDate = z.iso
  .date({ error: (issue) => (issue.input ? "date" : "required") })
  .refine((date) => date >= "1900-01-01" && date <= "2199-12-31", "date");

/** Accepts any offset and yields UTC with milliseconds, so that stored instants sort as text. */
export const instantInput = z.iso
  .datetime({ offset: true })
  .refine((value) => value >= "1900" && value < "2200", "invalid")
  .transform((value) => new Date(value).toISOString());

export const instant = z.iso.datetime();

function isTimeZone(timeZone: string) {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZone = z.string().min(1).max(64).refine(isTimeZone, "timeZone");

export const twoDecimals = z.number().refine((value) => Number(value.toFixed(2)) === value, "decimals");

export const taxRate = twoDecimals.min(0).max(25).describe("Percent");

/** As an earlier answer gave it; the signature after `?` may be left out or have expired. */
export const mediaPathInput = z.string().min(1).max(500);

export const queryFlag = z.enum(["true", "false"]).transform((value) => value === "true");
