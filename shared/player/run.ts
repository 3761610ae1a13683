import type { Dose } from "../api/plans";
import { DEFAULT_REST_SECONDS } from "../plans/dose";

export const READY_SECONDS = 5;
export const MORE_REST_SECONDS = 15;
/** A cue that comes later than this was not heard: the app was closed or in the background. */
export const MISSED_AFTER_MS = 3000;

export type RunDose = Pick<Dose, "sets" | "holdSeconds" | "restSeconds" | "side">;

export interface Timer {
  /** `ready` and `switch` count in to a hold, `switch` being the one between the two sides. */
  kind: "ready" | "switch" | "hold" | "rest";
  endsAt: number;
  totalMs: number;
  pausedAt: number | null;
}

/** One go at an exercise. It holds moments and never a countdown, so it stays right while nothing runs. */
export interface Run {
  /** A turn is one set on one side. */
  turnsDone: number;
  timer: Timer | null;
  finishedAt: number | null;
}

export type RunAction =
  | { type: "start" | "turnDone" | "pause" | "resume" | "endRest" | "moreRest" | "finish" | "reopen" }
  | { type: "setSetsDone"; count: number };

export const newRun: Run = { turnsDone: 0, timer: null, finishedAt: null };

const turnsPerSet = (dose: RunDose) => (dose.side === "each" ? 2 : 1);
const turnCount = (dose: RunDose) => dose.sets * turnsPerSet(dose);

export const setsDone = (run: Run, dose: RunDose) => Math.floor(run.turnsDone / turnsPerSet(dose));
export const isSecondSide = (run: Run, dose: RunDose) => run.turnsDone % turnsPerSet(dose) === 1;

/** The side of the turn that is running or next. The right goes first. */
export function sideOf(run: Run, dose: RunDose) {
  if (dose.side !== "each") return dose.side;
  return isSecondSide(run, dose) ? "left" : "right";
}

/** Never more than the timer's length, also when the clock has been put back. */
export const msLeft = ({ endsAt, totalMs, pausedAt }: Timer, now: number) =>
  Math.min(totalMs, Math.max(0, endsAt - (pausedAt ?? now)));

export const secondsLeft = (timer: Timer, now: number) => Math.ceil(msLeft(timer, now) / 1000);

function timerOf(kind: Timer["kind"], seconds: number, from: number): Timer {
  return { kind, endsAt: from + seconds * 1000, totalMs: seconds * 1000, pausedAt: null };
}

function afterTurns(turnsDone: number, dose: RunDose, at: number): Run {
  if (turnsDone >= turnCount(dose)) return { turnsDone: turnCount(dose), timer: null, finishedAt: at };
  const run = { ...newRun, turnsDone };
  const restSeconds = isSecondSide(run, dose) ? 0 : (dose.restSeconds ?? DEFAULT_REST_SECONDS);
  if (restSeconds > 0) return { ...run, timer: timerOf("rest", restSeconds, at) };
  if (!dose.holdSeconds) return run;
  return { ...run, timer: timerOf(isSecondSide(run, dose) ? "switch" : "ready", READY_SECONDS, at) };
}

/** The run as it stands now. A hold follows a rest by itself only if the patient could hear it begin. */
export function advance(run: Run, dose: RunDose, now: number): Run {
  const { timer } = run;
  if (!timer || timer.pausedAt !== null) return run;
  if (timer.endsAt - now > timer.totalMs) return { ...run, timer: { ...timer, endsAt: now + timer.totalMs } };
  if (now < timer.endsAt) return run;
  if (timer.kind === "hold") return advance(afterTurns(run.turnsDone + 1, dose, timer.endsAt), dose, now);
  if (!dose.holdSeconds || now - timer.endsAt > MISSED_AFTER_MS) return { ...run, timer: null };
  return advance({ ...run, timer: timerOf("hold", dose.holdSeconds, timer.endsAt) }, dose, now);
}

export function act(before: Run, dose: RunDose, action: RunAction, now: number): Run {
  const run = advance(before, dose, now);
  const { timer } = run;
  if (action.type === "reopen") return { ...run, finishedAt: null };
  if (run.finishedAt !== null) return run;

  const countIn = dose.holdSeconds ? timerOf("ready", READY_SECONDS, now) : null;
  switch (action.type) {
    case "start":
      return timer || run.turnsDone === turnCount(dose) ? run : { ...run, timer: countIn };
    case "turnDone":
      return afterTurns(run.turnsDone + 1, dose, now);
    case "setSetsDone": {
      const turnsDone = action.count * turnsPerSet(dose);
      return turnsDone > run.turnsDone ? afterTurns(turnsDone, dose, now) : { ...newRun, turnsDone };
    }
    case "pause":
      return timer?.pausedAt === null ? { ...run, timer: { ...timer, pausedAt: now } } : run;
    case "resume":
      return timer ? { ...run, timer: { ...timer, endsAt: now + msLeft(timer, now), pausedAt: null } } : run;
    case "endRest":
      return timer?.kind === "rest" ? { ...run, timer: countIn } : run;
    case "moreRest": {
      if (timer?.kind !== "rest") return run;
      const more = MORE_REST_SECONDS * 1000;
      return { ...run, timer: { ...timer, endsAt: timer.endsAt + more, totalMs: timer.totalMs + more } };
    }
    case "finish":
      return { ...run, timer: null, finishedAt: now };
  }
}
