import { dayOf, type Day } from "../adherence/due";
import type { Log } from "../api/completions";
import type { Plan } from "../api/plans";
import { addDays, datesBetween, type CalendarDate } from "../dates";

/** Seven days as the patient will see them, if they do each day what is due. */
export function weekAhead(
  history: { plans: readonly Plan[]; logs: readonly Log[] },
  from: CalendarDate,
): Day[] {
  const logs = [...history.logs];
  return datesBetween(from, addDays(from, 6)).map((localDate) => {
    const day = dayOf({ plans: history.plans, logs }, localDate);
    for (const { item, state } of day.entries) {
      const log = { id: item.itemId + localDate, planItemId: item.itemId, localDate };
      if (state === "due") logs.push({ ...log, completedAt: `${localDate}T23:59:59.999Z` });
    }
    return day;
  });
}
