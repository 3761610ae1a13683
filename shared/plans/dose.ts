import type { Dose, DoseInput } from "../api/plans";

/** Just the dose of an item, a revision or typed input, with every field present and in one spelling. */
export function doseOf(source: DoseInput): Dose {
  const weekdays = source.weekdays?.length ? [...new Set(source.weekdays)].sort() : null;
  return {
    sets: source.sets,
    reps: source.reps ?? null,
    holdSeconds: source.holdSeconds ?? null,
    perWeek: weekdays?.length ?? source.perWeek,
    timesPerDay: source.timesPerDay ?? 1,
    weekdays,
    side: source.side ?? null,
    load: source.load?.trim() || null,
    restSeconds: source.restSeconds ?? null,
    tempo: source.tempo?.trim() || null,
    note: source.note?.trim() || null,
  };
}

export function changedDoseFields(before: DoseInput, after: DoseInput): (keyof Dose)[] {
  const [a, b] = [doseOf(before), doseOf(after)];
  return (Object.keys(a) as (keyof Dose)[]).filter(
    (key) => JSON.stringify(a[key]) !== JSON.stringify(b[key]),
  );
}

export const isSameDose = (a: DoseInput, b: DoseInput) => changedDoseFields(a, b).length === 0;

export const DEFAULT_REST_SECONDS = 30;
const SECONDS_PER_REP = 4;
const SECONDS_TO_GET_READY = 20;

/** One go at an exercise: getting into position, its sets on one or both sides, and the rests between. */
export function estimatedSeconds(dose: DoseInput) {
  const set = (dose.holdSeconds ?? (dose.reps ?? 0) * SECONDS_PER_REP) * (dose.side === "each" ? 2 : 1);
  return (
    SECONDS_TO_GET_READY + dose.sets * set + (dose.sets - 1) * (dose.restSeconds ?? DEFAULT_REST_SECONDS)
  );
}

/** A day on which all of them are due, each as many times as prescribed. */
export function estimatedMinutes(doses: readonly DoseInput[]) {
  return Math.ceil(
    doses.reduce((sum, dose) => sum + estimatedSeconds(dose) * (dose.timesPerDay ?? 1), 0) / 60,
  );
}
