import { createUserStore } from "@/lib/userStore";
import type { ItemRevision } from "@shared/api/plans";
import type { CalendarDate } from "@shared/dates";
import type { Effort } from "@shared/plans/vocabulary";
import { newRun, type Run } from "@shared/player/run";

import { currentDateIn } from "./useLocalDate";

/** An exercise that was begun in the player and is not logged yet. It is stored, so that it can be resumed. */
export interface Attempt {
  run: Run;
  /** What the run counts. After a change of the dose, its count means something else. */
  doseKey: string;
  touchedAt: number;
  /** The day of the last step, for which a finished attempt is logged. */
  localDate: CalendarDate;
  painScore?: number | null;
  effort?: Effort;
  comment?: string;
}

/** Lets a run go on past midnight, but not into the next morning. */
const KEPT_PAST_MIDNIGHT_MS = 60 * 60_000;

export const useAttempts = createUserStore("attempts", { byItem: {} as Record<string, Attempt | undefined> });

const doseKeyOf = ({ sets, reps, holdSeconds, side }: ItemRevision) => [sets, reps, holdSeconds, side].join();

export const isFinished = (attempt: Attempt | undefined) => (attempt?.run.finishedAt ?? null) !== null;

const isRecent = ({ localDate, touchedAt }: Attempt) =>
  localDate === currentDateIn() || Date.now() - touchedAt < KEPT_PAST_MIDNIGHT_MS;

/** The stored attempt, unless it is too old or of another dose to go on with. */
export function resumable(attempt: Attempt | undefined, item: ItemRevision) {
  if (!attempt || isFinished(attempt)) return attempt;
  return isRecent(attempt) && attempt.doseKey === doseKeyOf(item) ? attempt : undefined;
}

export const attemptAt = (item: ItemRevision) => resumable(useAttempts.getState().byItem[item.itemId], item);

export function changeAttempt(item: ItemRevision, change: Partial<Attempt>) {
  const known = attemptAt(item);
  const attempt: Attempt = {
    run: newRun,
    ...known,
    doseKey: doseKeyOf(item),
    touchedAt: Date.now(),
    localDate: known && !change.run ? known.localDate : currentDateIn(),
    ...change,
  };
  const others = Object.entries(useAttempts.getState().byItem).filter(
    ([, other]) => other && (isFinished(other) || isRecent(other)),
  );
  useAttempts.setState({ byItem: { ...Object.fromEntries(others), [item.itemId]: attempt } });
}

export function dropAttempt(itemId: string) {
  const { [itemId]: dropped, ...byItem } = useAttempts.getState().byItem;
  if (dropped) useAttempts.setState({ byItem });
}
