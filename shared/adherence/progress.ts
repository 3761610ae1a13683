import type { Progress } from "../api/progress";
import { localDateAt, type Moment } from "../dates";
import { ledgerOf, type History } from "./ledger";
import { painByDay } from "./logs";
import { summaryOf } from "./summary";
import { runOfWeeks, weeksOf } from "./weeks";

export interface ProgressInput extends History {
  timeZone: string;
  lastSyncAt: string | null;
}

/** The one calculation behind the API's answer, the therapist's Progress tab and the patient's own charts. */
export function progressOf(input: ProgressInput, today: string): Progress {
  const localDate = (moment: Moment | null) => (moment ? localDateAt(moment, input.timeZone) : null);
  const ledger = ledgerOf(input);
  const weeks = weeksOf(ledger, today);
  return {
    ...summaryOf({ ...input, lastSyncOn: localDate(input.lastSyncAt) }, today, ledger),
    today,
    weeks,
    weeksOnTarget: runOfWeeks(weeks),
    pain: painByDay(input.logs),
    lastSyncAt: input.lastSyncAt,
  };
}
