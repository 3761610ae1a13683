import { addDays, datesBetween, instantAt, localDateAt } from "../dates";
import { dayOf } from "./due";

export const MAX_REMINDER_TIMES = 4;
const DAYS_AHEAD = 28;
/** iOS keeps no more than 64 notifications waiting for an app. */
const MAX_WAITING = 60;

/**
 * When to remind, in milliseconds and soonest first, if nothing more is logged: at each "HH:mm" of the coming
 * days on which something is still due.
 */
export function reminderMoments(
  history: Parameters<typeof dayOf>[0],
  times: readonly string[],
  now: number,
  timeZone: string,
) {
  if (times.length === 0) return [];
  const today = localDateAt(new Date(now), timeZone);
  const moments = datesBetween(today, addDays(today, DAYS_AHEAD - 1))
    .filter((date) => dayOf(history, date).state === "due")
    .flatMap((date) => times.map((time) => new Date(instantAt(date, time, timeZone)).getTime()));
  return [...new Set(moments)]
    .filter((moment) => moment > now)
    .sort((a, b) => a - b)
    .slice(0, MAX_WAITING);
}
