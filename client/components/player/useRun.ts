import { useEffect, useEffectEvent, useRef } from "react";

import { attemptAt, changeAttempt, resumable, useAttempts } from "@/hooks/useAttempts";
import type { ItemRevision } from "@shared/api/plans";
import { cueBetween, type Cue } from "@shared/player/cues";
import { act, advance, newRun, type RunAction } from "@shared/player/run";

const CHECK_EVERY_MS = 100;

/** Runs the state machine against the clock, stores each step and gives its cues. */
export function useRun(item: ItemRevision, giveCue: (cue: Cue) => void) {
  const attempt = useAttempts(({ byItem }) => resumable(byItem[item.itemId], item));
  const run = attempt?.run ?? newRun;
  const checkedAt = useRef<number>(null);

  function step(action?: RunAction) {
    const now = Date.now();
    const before = attemptAt(item)?.run ?? newRun;
    const after = action ? act(before, item, action, now) : advance(before, item, now);
    const cue = cueBetween({ run: before, now: checkedAt.current ?? now }, { run: after, now }, item);
    checkedAt.current = now;
    if (after !== before) changeAttempt(item, { run: after });
    if (cue) giveCue(cue);
  }
  const onClock = useEffectEvent(step);

  const isRunning = run.timer?.pausedAt === null;
  useEffect(() => {
    if (!isRunning) return;
    onClock();
    const clock = setInterval(() => onClock(), CHECK_EVERY_MS);
    return () => clearInterval(clock);
  }, [isRunning]);

  return { attempt, run, dispatch: step as (action: RunAction) => void };
}

/** For leaving an exercise on purpose: a hold that ran on would be counted without having been done. */
export function pauseRun(item: ItemRevision) {
  const run = attemptAt(item)?.run;
  if (run?.timer) changeAttempt(item, { run: act(run, item, { type: "pause" }, Date.now()) });
}
