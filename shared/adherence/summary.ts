import type { AdherenceSummary } from "../api/progress";
import { addDays, datesBetween, laterOf, type CalendarDate } from "../dates";
import { isInForce, statusOn, type Schedule } from "../plans/schedule";
import { figureOf, isLow } from "./figure";
import { ledgerOf, tallyDays, type History, type Ledger } from "./ledger";
import { isDone } from "./logs";

const SILENT_DAYS = 3;
const ENDING_SOON_DAYS = 7;

let latestWindow: readonly CalendarDate[] = [];

/** Today and the six dates before it, oldest first. A list asks for the same one for every patient. */
export function windowEndingOn(today: CalendarDate) {
  if (latestWindow[6] !== today) latestWindow = datesBetween(addDays(today, -6), today);
  return latestWindow;
}

export interface SummaryInput extends History {
  /** The patient's local date when their device last synced. */
  lastSyncOn: CalendarDate | null;
}

/**
 * The 7-day figure and what goes with it. Of the logs before the window the figure needs only the last
 * completion, and one completion of each plan that was activated within the window.
 */
export function summaryOf(
  input: SummaryInput,
  today: CalendarDate,
  ledger: Ledger = ledgerOf(input),
): AdherenceSummary {
  const window = windowEndingOn(today);
  const days = tallyDays(ledger.values(), window);
  const { adherence, done, target, prescribedDays } = figureOf(days);
  const planInForce = input.plans.some((plan) => isInForce(plan, today));
  const hasFigure = planInForce && adherence !== null;

  let [lastDone, lastPainOn, lastPainScore] = ["", "", 0];
  for (const log of input.logs) {
    if (log.localDate > lastDone && isDone(log)) lastDone = log.localDate;
    if (typeof log.painScore !== "number" || log.undoneAt || log.localDate < lastPainOn) continue;
    lastPainScore = log.localDate > lastPainOn ? log.painScore : Math.max(lastPainScore, log.painScore);
    lastPainOn = log.localDate;
  }
  const lastData = laterOf(lastDone, input.lastSyncOn ?? input.joinedOn ?? "");
  const isSilent = lastData <= (window[6 - SILENT_DAYS] ?? today);

  return {
    adherence: hasFigure ? adherence : null,
    done,
    target,
    noFigureReason: hasFigure ? null : planInForce && !input.joinedOn && !lastDone ? "not_joined" : "no_plan",
    strip: days.map((day) => (day.load > 0 || day.done > 0 ? day.done : null)),
    justStarted: hasFigure && prescribedDays < 7,
    noDataSince: hasFigure && isSilent ? lastData : null,
    lastActivityOn: lastDone || null,
    lastPainScore: lastPainOn ? lastPainScore : null,
    planInForce,
    planEndsOn: lastEndOf(input.plans, today),
  };
}

function lastEndOf(plans: readonly Schedule[], today: CalendarDate) {
  let last: CalendarDate | null = null;
  for (const plan of plans) {
    if (statusOn(plan, today) !== "active") continue;
    if (plan.endDate === null) return null;
    last = laterOf(last ?? plan.endDate, plan.endDate);
  }
  return last;
}

/** For a patient of whom nothing is known yet. */
export const emptySummary: AdherenceSummary = {
  adherence: null,
  done: 0,
  target: 0,
  noFigureReason: "no_plan",
  strip: [null, null, null, null, null, null, null],
  justStarted: false,
  noDataSince: null,
  lastActivityOn: null,
  lastPainScore: null,
  planInForce: false,
  planEndsOn: null,
};

/** Everyone under 50 %, lowest first, and those who have just started last. */
export function lowAdherenceFirst<Row extends Pick<AdherenceSummary, "adherence" | "justStarted">>(
  rows: readonly Row[],
): Row[] {
  return rows
    .filter((row) => isLow(row.adherence))
    .sort((a, b) => Number(a.justStarted) - Number(b.justStarted) || (a.adherence ?? 0) - (b.adherence ?? 0));
}

/** The patient's plans run out today or within the next six days, and none follows. */
export function isPlanEndingSoon({ planEndsOn }: Pick<AdherenceSummary, "planEndsOn">, today: CalendarDate) {
  return planEndsOn !== null && planEndsOn < addDays(today, ENDING_SOON_DAYS);
}
