import { isSecondSide, MISSED_AFTER_MS, secondsLeft, type Run, type RunDose } from "./run";

export const cues = ["count", "go", "stop", "switch", "finished"] as const;
export type Cue = (typeof cues)[number];

const COUNTED_SECONDS = 3;

export interface RunAt {
  run: Run;
  now: number;
}

/** What a patient who is not looking at the screen should hear of the step from one moment to the next. */
export function cueBetween(before: RunAt, { run, now }: RunAt, dose: RunDose): Cue | null {
  const was = before.run.timer;
  const hasRunOut = was?.pausedAt === null && now >= was.endsAt;
  if (hasRunOut && now - was.endsAt > MISSED_AFTER_MS) return null;
  if (run.finishedAt !== null) return before.run.finishedAt === null ? "finished" : null;
  if (run.turnsDone > before.run.turnsDone) return isSecondSide(run, dose) ? "switch" : "stop";
  if (hasRunOut) return "go";
  if (!was || !run.timer) return null;
  const left = secondsLeft(run.timer, now);
  return left <= COUNTED_SECONDS && left < secondsLeft(was, before.now) ? "count" : null;
}
