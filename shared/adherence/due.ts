import type { Log } from "../api/completions";
import type { Dose, ItemRevision, Plan } from "../api/plans";
import { addDays, datesBetween, daysBetween, weekdayOf, type CalendarDate } from "../dates";
import { estimatedMinutes } from "../plans/dose";
import { appliesOn, isInForce, statusOn } from "../plans/schedule";
import { ledgerOf, revisionOn, type ItemRecord, type Ledger } from "./ledger";
import { isDone } from "./logs";

const NEWS_DAYS = 7;

export interface DayEntry {
  /** The dose as prescribed on that day, with `itemId` and `exerciseId`. */
  item: ItemRevision;
  plan: Plan;
  /** `rest` is not due that day, but can still be logged. */
  state: "due" | "done" | "skipped" | "rest";
  /** The rhythm asked for it that day, whatever has been logged since. */
  isScheduled: boolean;
  timesDone: number;
  /** That day's completions and skips that were not undone, oldest first. */
  logs: Log[];
  /** On how many of the last seven days it was done, to set against `item.perWeek`. */
  daysDone: number;
  /** The next later day on which it is due, if nothing more is logged. */
  nextDueOn: CalendarDate | null;
  /** Set for a week after an edit, or until the patient has logged it. */
  news: "added" | "changed" | null;
}

export interface Day {
  date: CalendarDate;
  /** In the plans' order. */
  entries: DayEntry[];
  /** `none` means that no plan is in force or coming. */
  state: "due" | "done" | "rest" | "coming" | "none";
  /** With `coming`, the first day of exercises. */
  startsOn: CalendarDate | null;
  minutesLeft: number;
}

/** Whether the dose is due on a date, given the earlier dates on which it was done, latest first. */
export function isDue(dose: Pick<Dose, "perWeek" | "weekdays">, date: CalendarDate, earlier: CalendarDate[]) {
  if (dose.weekdays) return dose.weekdays.includes(weekdayOf(date));
  return earlier
    .slice(0, dose.perWeek)
    .every((done, index) => daysBetween(done, date) >= Math.floor((7 * (index + 1)) / dose.perWeek));
}

/** The item and those that it continues, which share its rhythm. */
function lineOf(record: ItemRecord, ledger: Ledger) {
  const line = new Set([record]);
  for (const { revisions, exerciseId } of line) {
    const before = ledger.get(revisions[0]?.replacesItemId ?? "");
    if (before?.exerciseId === exerciseId) line.add(before);
  }
  return [...line];
}

function newsOf(plan: Plan, itemId: string, date: CalendarDate, logs: Log[]) {
  const change = plan.items.find((item) => item.id === itemId)?.lastChange;
  if (!change || daysBetween(change.at.slice(0, 10), date) > NEWS_DAYS) return null;
  return logs.some((log) => log.planItemId === itemId && log.completedAt >= change.at) ? null : change.kind;
}

function stateOf(item: ItemRevision, isScheduled: boolean, timesDone: number, isSkipped: boolean) {
  if (isScheduled && !isSkipped && timesDone < item.timesPerDay) return "due";
  if (timesDone > 0) return "done";
  return isSkipped ? "skipped" : "rest";
}

/** What a patient has to do on a date: today, yesterday for a late tick, or a coming day for a reminder. */
export function dayOf(history: { plans: readonly Plan[]; logs: readonly Log[] }, date: CalendarDate): Day {
  // Nothing older than a week bears on what is due.
  const since = addDays(date, -NEWS_DAYS - 1);
  const recent = history.logs.filter((log) => log.localDate >= since && !log.undoneAt);
  const ledger = ledgerOf({ plans: history.plans, logs: recent, joinedOn: null });
  const week = datesBetween(addDays(date, -6), date);
  const ahead = datesBetween(addDays(date, 1), addDays(date, 8));

  const entries: DayEntry[] = [];
  for (const record of ledger.values()) {
    const item = revisionOn(record, date);
    if (!item) continue;
    const { plan } = record;
    const line = lineOf(record, ledger);
    const doneDates = [...new Set(line.flatMap(({ doneDates }) => [...doneDates]))].sort().reverse();
    const isDueOn = (day: CalendarDate) => {
      const dose = record.revisions.find((revision) => appliesOn(plan, revision, day));
      const earlier = doneDates.filter((done) => done < day);
      return dose !== undefined && isDue(dose, day, earlier);
    };
    const logs = recent
      .filter((log) => log.planItemId === item.itemId && log.localDate === date)
      .sort((a, b) => a.completedAt.localeCompare(b.completedAt));
    const timesDone = logs.filter(isDone).length;
    const isScheduled = isDueOn(date);
    entries.push({
      item,
      plan,
      state: stateOf(item, isScheduled, timesDone, timesDone < logs.length),
      isScheduled,
      timesDone,
      logs,
      daysDone: week.filter((day) => doneDates.includes(day)).length,
      nextDueOn: ahead.find(isDueOn) ?? null,
      news: newsOf(plan, item.itemId, date, recent),
    });
  }
  entries.sort(inPlanOrder);

  const left = entries
    .filter(({ state }) => state === "due")
    .map(({ item, timesDone }) => ({ ...item, timesPerDay: item.timesPerDay - timesDone }));
  const startsOn = history.plans
    .filter((plan) => statusOn(plan, date) === "active" && plan.startDate > date)
    .map((plan) => plan.startDate)
    .sort()[0];
  const state = dayState(entries, history.plans, date, startsOn);
  return { date, entries, state, startsOn: startsOn ?? null, minutesLeft: estimatedMinutes(left) };
}

type Prescribed = Pick<DayEntry, "plan" | "item">;

export function inPlanOrder(a: Prescribed, b: Prescribed) {
  if (a.plan !== b.plan) {
    return a.plan.startDate.localeCompare(b.plan.startDate) || a.plan.id.localeCompare(b.plan.id);
  }
  const order = ({ plan, item }: Prescribed) =>
    plan.items.find(({ id }) => id === item.itemId)?.order ?? plan.items.length;
  return order(a) - order(b);
}

function dayState(entries: DayEntry[], plans: readonly Plan[], date: CalendarDate, startsOn?: CalendarDate) {
  if (!plans.some((plan) => isInForce(plan, date))) return startsOn ? "coming" : "none";
  if (entries.some(({ state }) => state === "due")) return "due";
  return entries.some(({ state }) => state !== "rest") ? "done" : "rest";
}
