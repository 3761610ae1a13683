import type { ItemRevision } from "../api/plans";
import { earlierOf, laterOf, type CalendarDate } from "../dates";
import { appliesOn, firstDayOf, retiredOn, type Schedule } from "../plans/schedule";
import type { DayTally } from "./figure";
import { isDone, type LogFact } from "./logs";

/** All that a patient's figures are worked out from. */
export interface History<P extends Schedule = Schedule, L extends LogFact = LogFact> {
  plans: readonly P[];
  logs: readonly L[];
  joinedOn: CalendarDate | null;
}

export interface ItemRecord<P extends Schedule = Schedule> {
  plan: P;
  exerciseId: string;
  /** Oldest first, and never empty. */
  revisions: ItemRevision[];
  firstDay: CalendarDate;
  /** The days on which it was done, each once and none before its first day. */
  doneDates: Set<CalendarDate>;
  /** From when its plan adds to the target; null while the patient has neither joined nor logged. */
  countsFrom: CalendarDate | null;
}

/** Every item that the patient was ever prescribed, by id. */
export type Ledger<P extends Schedule = Schedule> = Map<string, ItemRecord<P>>;

export function ledgerOf<P extends Schedule>({ plans, logs, joinedOn }: History<P>): Ledger<P> {
  const ledger: Ledger<P> = new Map();
  for (const plan of plans) {
    if (!plan.activatedOn) continue;
    for (const revision of plan.revisions) {
      const record = ledger.get(revision.itemId);
      const firstDay = firstDayOf(plan, revision);
      if (record) {
        record.revisions.push(revision);
        record.firstDay = earlierOf(record.firstDay, firstDay);
      } else {
        ledger.set(revision.itemId, {
          plan,
          exerciseId: revision.exerciseId,
          revisions: [revision],
          firstDay,
          doneDates: new Set(),
          countsFrom: null,
        });
      }
    }
  }

  let takesPartFrom = joinedOn;
  const firstLogs = new Map<P, CalendarDate>();
  for (const log of logs) {
    if (!isDone(log)) continue;
    const date = log.localDate;
    if (takesPartFrom === null || date < takesPartFrom) takesPartFrom = date;
    const record = ledger.get(log.planItemId);
    if (!record || date < record.plan.startDate) continue;
    if (date >= record.firstDay) record.doneDates.add(date);
    const firstLog = firstLogs.get(record.plan);
    if (firstLog === undefined || date < firstLog) firstLogs.set(record.plan, date);
  }

  if (takesPartFrom === null) return ledger;
  for (const record of ledger.values()) {
    const known = laterOf(record.plan.activatedOn ?? takesPartFrom, takesPartFrom);
    // A log from before then shows that the patient already had the plan, on paper.
    record.countsFrom = earlierOf(known, firstLogs.get(record.plan) ?? known);
  }
  return ledger;
}

/** What the item prescribed on a date, counting the day of its removal if it was done then. */
export function revisionOn({ plan, revisions, doneDates }: ItemRecord, date: CalendarDate) {
  for (const revision of revisions) {
    if (appliesOn(plan, revision, date)) return revision;
    if (retiredOn(plan, revision) === date && doneDates.has(date)) return revision;
  }
  return undefined;
}

// A list tallies the same dates for every patient, and a period for every exercise.
const knownIndexes = new WeakMap<readonly CalendarDate[], Map<CalendarDate, number>>();

function indexesOf(dates: readonly CalendarDate[]) {
  const indexes = knownIndexes.get(dates) ?? new Map(dates.map((date, index) => [date, index]));
  knownIndexes.set(dates, indexes);
  return indexes;
}

/** How many of the dates, which run oldest first, lie before this one. */
function countBefore(dates: readonly CalendarDate[], date: CalendarDate) {
  const first = dates[0];
  if (first === undefined || date <= first) return 0;
  return indexesOf(dates).get(date) ?? dates.length;
}

/** Load and completions on each of the dates, which follow one another without a gap. */
export function tallyDays(records: Iterable<ItemRecord>, dates: readonly CalendarDate[]): DayTally[] {
  const days = dates.map(() => ({ load: 0, done: 0 }));
  const indexes = indexesOf(dates);
  const dayOn = (date: CalendarDate) => days[indexes.get(date) ?? dates.length];
  for (const { plan, revisions, doneDates, countsFrom } of records) {
    for (const date of doneDates) {
      const day = dayOn(date);
      if (day) day.done += 1;
    }
    if (countsFrom === null) continue;
    for (const revision of revisions) {
      const from = countBefore(dates, laterOf(countsFrom, firstDayOf(plan, revision)));
      for (let index = from; index < dates.length; index += 1) {
        const [date, day] = [dates[index], days[index]];
        if (!date || !day || !appliesOn(plan, revision, date)) break;
        day.load += revision.perWeek;
      }
      const retired = retiredOn(plan, revision);
      const lastDay = retired && retired >= countsFrom && doneDates.has(retired) ? dayOn(retired) : undefined;
      if (lastDay) lastDay.load += revision.perWeek;
    }
  }
  return days;
}
