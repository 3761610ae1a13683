import type { Figure } from "../api/progress";

export const LOW_PERCENT = 50;
export const ON_TARGET_PERCENT = 80;

export interface DayTally {
  /** The sum of `perWeek` over the items in force. */
  load: number;
  /** How many items were done. */
  done: number;
}

/** Whole percent, half-up and capped, but never rounded up to 50 or 100. */
export function shownPercent(part: number, whole: number) {
  if (part >= whole) return 100;
  const rounded = Math.floor((200 * part + whole) / (2 * whole));
  return Math.min(rounded, 100 * part < LOW_PERCENT * whole ? LOW_PERCENT - 1 : 99);
}

/** Adherence over up to seven days: what was done, against the mean load of the prescribed days. */
export function figureOf(days: readonly DayTally[]): Figure & { prescribedDays: number } {
  let [done, load, prescribedDays] = [0, 0, 0];
  for (const day of days) {
    done += day.done;
    load += day.load;
    if (day.load > 0) prescribedDays += 1;
  }
  if (prescribedDays === 0) return { adherence: null, done, target: 0, prescribedDays };
  return {
    adherence: shownPercent(done * prescribedDays, load),
    done,
    target: Math.round((10 * load) / prescribedDays) / 10,
    prescribedDays,
  };
}

export const isLow = (adherence: number | null) => adherence !== null && adherence < LOW_PERCENT;
export const isOnTarget = (adherence: number | null) => adherence !== null && adherence >= ON_TARGET_PERCENT;
