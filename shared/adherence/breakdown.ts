import type { Log } from "../api/completions";
import type { ItemRevision, Plan } from "../api/plans";
import type { Progress } from "../api/progress";
import { addDays, datesBetween, earlierOf, weekStart, type CalendarDate } from "../dates";
import { appliesOn, changeDatesOf } from "../plans/schedule";
import { inPlanOrder } from "./due";
import { figureOf } from "./figure";
import { revisionOn, tallyDays, type ItemRecord, type Ledger } from "./ledger";
import { isDone } from "./logs";

export const ranges = ["4", "12", "all"] as const;
/** A number of chart weeks, the running one included. */
export type Range = (typeof ranges)[number];

/** The weeks and pain scores of a range. It begins on a Monday, and not before there is anything to show. */
export function withinRange({ today, weeks, pain }: Progress, range: Range) {
  const first = weekStart(earlierOf(earlierOf(weeks[0]?.start ?? today, pain[0]?.localDate ?? today), today));
  const wanted = range === "all" ? first : addDays(weekStart(today), -7 * (Number(range) - 1));
  const from = wanted > first ? wanted : first;
  return {
    from,
    to: today,
    weeks: weeks.filter((week) => week.start >= from),
    pain: pain.filter(({ localDate }) => localDate >= from && localDate <= today),
  };
}
export type Period = ReturnType<typeof withinRange>;

/** The days on which a plan was edited, or one began after the patient's first. */
export function planChangeDates(plans: readonly Plan[]): CalendarDate[] {
  const begun = plans.filter(
    (plan) => plan.activatedOn && (!plan.closedOn || plan.closedOn > plan.startDate),
  );
  const laterStarts = begun
    .map((plan) => plan.startDate)
    .sort()
    .slice(1);
  return [...new Set([...laterStarts, ...begun.flatMap(changeDatesOf)])].sort();
}

export interface GridCell {
  date: CalendarDate;
  state: "done" | "skipped" | "open" | "unprescribed";
  /** Undone ones too, oldest first. */
  logs: Log[];
}

export interface GridRow {
  /** The last dose within the dates. */
  item: ItemRevision;
  plan: Plan;
  cells: GridCell[];
  done: number;
  target: number;
}

/** Exercises by days, for the seven dates that end on `lastDate`. */
export function gridOf(ledger: Ledger<Plan>, logs: readonly Log[], lastDate: CalendarDate): GridRow[] {
  const firstDate = addDays(lastDate, -6);
  const dates = datesBetween(firstDate, lastDate);
  const shown = logs
    .filter(({ localDate }) => localDate >= firstDate && localDate <= lastDate)
    .sort((a, b) => a.completedAt.localeCompare(b.completedAt));

  const rows: GridRow[] = [];
  for (const [itemId, record] of ledger) {
    const doses = dates.map((date) => revisionOn(record, date));
    const own = shown.filter((log) => log.planItemId === itemId);
    const item = doses.filter(Boolean).pop() ?? (own.length > 0 ? record.revisions.at(-1) : undefined);
    if (!item) continue;
    const cells = dates.map((date, index): GridCell => {
      const logs = own.filter((log) => log.localDate === date);
      if (record.doneDates.has(date)) return { date, state: "done", logs };
      if (logs.some((log) => log.skipReason && !log.undoneAt)) return { date, state: "skipped", logs };
      return { date, state: doses[index] ? "open" : "unprescribed", logs };
    });
    const { done, target } = figureOf(tallyDays([record], dates));
    rows.push({ item, plan: record.plan, cells, done, target: target || item.perWeek });
  }
  return rows.sort(inPlanOrder);
}

export interface ExerciseTotal {
  exerciseId: string;
  /** Its dose today, if it is still prescribed. */
  current: { item: ItemRevision; plan: Plan } | null;
  done: number;
  /** The sum of its weekly targets, rounded. */
  target: number;
  skipped: number;
  pain: { last: number; highest: number } | null;
}

/** What became of each exercise in a period, those still prescribed first. */
export function exerciseTotals(
  ledger: Ledger<Plan>,
  logs: readonly Log[],
  { from, to }: Period,
): ExerciseTotal[] {
  const groups = new Map<string, { records: ItemRecord<Plan>[]; logs: Log[] }>();
  for (const record of ledger.values()) {
    const group = groups.get(record.exerciseId) ?? { records: [], logs: [] };
    groups.set(record.exerciseId, group);
    group.records.push(record);
  }
  for (const log of newestFirst(logs, from, to))
    groups.get(ledger.get(log.planItemId)?.exerciseId ?? "")?.logs.push(log);

  const dates = datesBetween(from, to);
  const totals = [...groups].map(([exerciseId, group]): ExerciseTotal => {
    const days = tallyDays(group.records, dates);
    const weeks = days.flatMap((_, index) =>
      index % 7 === 0 ? [figureOf(days.slice(index, index + 7))] : [],
    );
    const scores = group.logs.flatMap((log) => log.painScore ?? []);
    const [current = null] = group.records.flatMap(({ plan, revisions }) =>
      revisions.filter((item) => appliesOn(plan, item, to)).map((item) => ({ item, plan })),
    );
    return {
      exerciseId,
      current,
      done: weeks.reduce((sum, week) => sum + week.done, 0),
      target: Math.round(weeks.reduce((sum, week) => sum + week.target, 0)),
      skipped: group.logs.filter((log) => !isDone(log)).length,
      pain:
        scores[0] === undefined
          ? null
          : { last: scores[0], highest: scores.reduce((a, b) => Math.max(a, b)) },
    };
  });
  return totals
    .filter(({ done, target, skipped }) => done + target + skipped > 0)
    .sort((a, b) =>
      a.current && b.current ? inPlanOrder(a.current, b.current) : Number(!a.current) - Number(!b.current),
    );
}

/** The comments and skips of a period, newest first. */
export function notesOf(logs: readonly Log[], { from, to }: Period) {
  return newestFirst(
    logs.filter((log) => log.comment || log.skipReason),
    from,
    to,
  );
}

function newestFirst(logs: readonly Log[], from: CalendarDate, to: CalendarDate) {
  const isLater = (a: Log, b: Log) =>
    a.localDate === b.localDate ? a.completedAt > b.completedAt : a.localDate > b.localDate;
  return logs
    .filter((log) => !log.undoneAt && log.localDate >= from && log.localDate <= to)
    .sort((a, b) => (isLater(a, b) ? -1 : 1));
}
