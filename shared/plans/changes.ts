import type { Plan, PlanChange } from "../api/plans";
import type { PlanContent } from "./content";
import { doseOf, isSameDose } from "./dose";

/** What a save changed, for the history and to decide whether the patient is told. */
export function changesBetween(before: Plan | null, after: Plan): PlanChange[] {
  const activation: PlanChange[] = after.activatedOn && !before?.activatedOn ? [{ kind: "activated" }] : [];
  if (!before) return [{ kind: "created" }, ...activation];

  const wasEnded = after.closedOn !== null && before.closedOn === null;
  const edits = contentChanges(before, after).filter(({ kind }) => !(wasEnded && kind === "endDate"));
  const ending: PlanChange[] = wasEnded ? [{ kind: "ended" }] : [];
  return [...edits, ...activation, ...ending];
}

export function contentChanges(before: PlanContent, after: PlanContent): PlanChange[] {
  const fields = (["name", "startDate", "endDate"] as const)
    .filter((kind) => before[kind] !== after[kind])
    .map((kind): PlanChange => ({ kind, before: before[kind], after: after[kind] }));
  return [...fields, ...itemChanges(before, after)];
}

function itemChanges(before: PlanContent, after: PlanContent): PlanChange[] {
  const earlier = new Map(before.items.map((item) => [item.id, item]));
  const keptIds = after.items.map((item) => item.id).filter((id) => earlier.has(id));
  const gone = new Map(earlier);
  keptIds.forEach((id) => gone.delete(id));
  const isReordered = before.items.filter(({ id }) => !gone.has(id)).some(({ id }, at) => id !== keptIds[at]);

  const changes: PlanChange[] = [];
  for (const item of after.items) {
    const about = { itemId: item.id, exerciseId: item.exerciseId, dose: doseOf(item) };
    const same = earlier.get(item.id);
    const replaced = gone.get(item.replacesItemId ?? "");
    if (same) {
      if (!isSameDose(same, item)) changes.push({ kind: "dose", ...about, before: doseOf(same) });
    } else if (replaced) {
      gone.delete(replaced.id);
      changes.push({ kind: "swapped", ...about, beforeExerciseId: replaced.exerciseId });
    } else {
      changes.push({ kind: "added", ...about });
    }
  }
  for (const item of gone.values()) {
    changes.push({ kind: "removed", itemId: item.id, exerciseId: item.exerciseId, dose: doseOf(item) });
  }
  return isReordered ? [...changes, { kind: "reordered" }] : changes;
}
