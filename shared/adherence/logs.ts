import type { Log } from "../api/completions";
import type { PainDay } from "../api/progress";
import { addDays, type CalendarDate } from "../dates";

/** What the figures need to know of a log. */
export type LogFact = Pick<Log, "planItemId" | "localDate" | "skipReason" | "undoneAt" | "painScore">;

export const isDone = (log: LogFact) => !log.undoneAt && !log.skipReason;

/** A patient adds and takes back logs for today and yesterday. */
export function isOpenToPatient(date: CalendarDate, today: CalendarDate) {
  return date >= addDays(today, -1);
}

/** A date after the patient's tomorrow can only come from a wrong clock. */
export function isFromWrongClock(date: CalendarDate, today: CalendarDate) {
  return date > addDays(today, 1);
}

/** Each day's highest score, oldest first. */
export function painByDay(logs: readonly LogFact[]): PainDay[] {
  const highest = new Map<CalendarDate, number>();
  for (const { localDate, painScore, undoneAt } of logs) {
    if (typeof painScore !== "number" || undoneAt) continue;
    highest.set(localDate, Math.max(painScore, highest.get(localDate) ?? 0));
  }
  return [...highest]
    .map(([localDate, score]) => ({ localDate, score }))
    .sort((a, b) => (a.localDate < b.localDate ? -1 : 1));
}
