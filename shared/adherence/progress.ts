import type { Progress } from "../api/progress";
import { localDateAt, type CalendarDate } from "../dates";
import { ledgerOf, type History, type Ledger } from "./ledger";
import { painByDay } from "./logs";
import { summaryOf } from "./summary";
import { runOfWeeks, weeksOf } from "./weeks";

export interface ProgressInput extends History {
  timeZone: string;
  lastSyncAt: string | null;
}

/** The one calculation behind the API's answer, the therapist's Progress tab and the patient's own charts. */
export function progressOf(
  input: ProgressInput,
  today: CalendarDate,
  ledger: Ledger = ledgerOf(input),
): Progress {
  const lastSyncOn = input.lastSyncAt && localDateAt(input.lastSyncAt, input.timeZone);
  const weeks = weeksOf(ledger, today);
  return {
    ...summaryOf({ ...input, lastSyncOn }, today, ledger),
    today,
    weeks,
    weeksOnTarget: runOfWeeks(weeks),
    pain: painByDay(input.logs),
    lastSyncAt: input.lastSyncAt,
  };
}
