import type { Week } from "../api/progress";
import { addDays, datesBetween, earlierOf, laterOf, weekStart, type CalendarDate } from "../dates";
import { figureOf, isOnTarget } from "./figure";
import { tallyDays, type Ledger } from "./ledger";

const MAX_WEEKS = 520;

/** Monday-to-Sunday weeks from the first prescribed one to the running one, for at most ten years. */
export function weeksOf(ledger: Ledger, today: CalendarDate): Week[] {
  const records = [...ledger.values()];
  const firstCounted = records.reduce(
    (first, { countsFrom, firstDay }) =>
      countsFrom ? earlierOf(first, laterOf(countsFrom, firstDay)) : first,
    addDays(today, 1),
  );
  if (firstCounted > today) return [];

  const dates = datesBetween(weekStart(laterOf(firstCounted, addDays(today, -7 * (MAX_WEEKS - 1)))), today);
  const days = tallyDays(records, dates);
  return dates.flatMap((start, index) => {
    if (index % 7 !== 0) return [];
    const { prescribedDays, ...figure } = figureOf(days.slice(index, index + 7));
    const isRunning = index + 7 >= dates.length;
    return [{ start, ...figure, partial: isRunning || prescribedDays < 7 }];
  });
}

/** The current run of weeks on target. Partial weeks and gaps never break it. */
export function runOfWeeks(weeks: readonly Week[]) {
  let run = 0;
  for (const week of weeks) {
    if (isOnTarget(week.adherence)) run += 1;
    else if (!week.partial) run = 0;
  }
  return run;
}
