import { isDone, type LogFact } from "../adherence/logs";
import type { Plan, PlanInput, PlanItem } from "../api/plans";
import { addDays, laterOf, type CalendarDate } from "../dates";
import { changesBetween } from "./changes";
import { doseOf, isSameDose } from "./dose";
import { identifyItems } from "./identifyItems";
import { reviseFrom, revisionOf, stopRevisions } from "./revisions";
import { retiredOn, statusOn, type Schedule } from "./schedule";

export type PlanSave = PlanInput & { id: string; patientId: string };
export type PlanRefusal = "plan_empty" | "plan_ended" | "plan_started" | "plan_not_draft";
export type SaveOutcome = { plan: Plan; refusal?: undefined } | { plan?: undefined; refusal: PlanRefusal };

export interface SaveContext {
  /** The patient's local date. */
  today: CalendarDate;
  now: string;
  /** The patient's other plans; only those ended by hand today matter. */
  otherPlans: readonly Schedule[];
  /** The patient's logs; today's, and any one of this plan, are enough. */
  logs: readonly LogFact[];
  newId: () => string;
}

/** The plan after a save, as the server stores it and an offline device shows it. The version stays as it is. */
export function applySave(current: Plan | null, save: PlanSave, context: SaveContext): SaveOutcome {
  if (save.status !== "draft" && save.items.length === 0) return { refusal: "plan_empty" };
  const typed = asTyped(current, save, context);
  const outcome = current?.activatedOn ? edit(current, typed, save, context) : begin(typed, save, context);
  if (outcome.refusal) return outcome;
  const plan = save.status === "ended" ? endByHand(outcome.plan, context.today) : outcome.plan;
  return { plan: { ...plan, status: statusOn(plan, context.today) } };
}

/** Makes yesterday an active plan's last day. One that had not begun by then keeps its dates. */
export function endByHand(plan: Plan, today: CalendarDate): Plan {
  if (statusOn(plan, today) !== "active") return plan;
  const endDate = plan.startDate < today ? addDays(today, -1) : plan.endDate;
  return { ...plan, status: "ended", closedOn: today, endDate };
}

/** Whether the start date can still move without rewriting a day that counts. */
export function canMoveStart(plan: Plan, today: CalendarDate, logs: readonly LogFact[]) {
  if (!plan.activatedOn || plan.startDate > today) return true;
  return !hasLogs(plan, logs) && laterOf(plan.startDate, plan.activatedOn) >= today;
}

function hasLogs(plan: Plan, logs: readonly LogFact[]) {
  const itemIds = new Set(plan.revisions.map((revision) => revision.itemId));
  return logs.some((log) => isDone(log) && itemIds.has(log.planItemId));
}

function asTyped(current: Plan | null, save: PlanSave, { now, newId }: SaveContext): Plan {
  const items = identifyItems(current, save.items, newId).map((row, order): PlanItem => {
    const before = current?.items.find((item) => item.id === row.id);
    const isUnchanged = !current?.activatedOn || (before && isSameDose(before, row));
    return {
      id: row.id,
      planId: save.id,
      exerciseId: row.exerciseId,
      order,
      ...doseOf(row),
      replacesItemId: row.replacesItemId,
      lastChange: isUnchanged
        ? (before?.lastChange ?? null)
        : { kind: before ? "changed" : "added", at: now },
    };
  });
  return {
    id: save.id,
    patientId: save.patientId,
    name: save.name.trim(),
    startDate: save.startDate,
    endDate: save.endDate ?? null,
    status: save.status,
    version: current?.version ?? 1,
    items,
    revisions: current?.revisions ?? [],
    activatedOn: current?.activatedOn ?? null,
    closedOn: current?.closedOn ?? null,
    updatedAt: now,
  };
}

/** Whether an item takes the place of one that was done today and has since been removed or ended. */
function waitsForTomorrow(item: PlanItem, plans: readonly Schedule[], { today, logs }: SaveContext) {
  return plans.some((plan) =>
    plan.revisions.some(
      (revision) =>
        (revision.itemId === item.replacesItemId || revision.exerciseId === item.exerciseId) &&
        retiredOn(plan, revision) === today &&
        logs.some((log) => log.planItemId === revision.itemId && log.localDate === today && isDone(log)),
    ),
  );
}

/** A draft has no past, so its revisions are simply its items. */
function begin(typed: Plan, save: PlanSave, context: SaveContext): SaveOutcome {
  const activatedOn = save.status === "draft" ? null : context.today;
  const revisions = typed.items.map((item) =>
    revisionOf(item, waitsForTomorrow(item, context.otherPlans, context) ? addDays(context.today, 1) : null),
  );
  return { plan: { ...typed, activatedOn, revisions } };
}

function edit(current: Plan, typed: Plan, save: PlanSave, context: SaveContext): SaveOutcome {
  const { today, logs, otherPlans } = context;
  if (save.status === "draft") return { refusal: "plan_not_draft" };

  let { revisions } = current;
  if (statusOn(current, today) === "ended") {
    const changes = changesBetween(current, typed);
    // Ending it once more is harmless, whichever end date the sender still knew.
    if (save.status === "ended" && changes.every(({ kind }) => kind === "endDate")) {
      if (current.closedOn || changes.length === 0) return { plan: current };
    }
    if (!current.endDate || !isLateExtension(current, save)) return { refusal: "plan_ended" };
    // The days since it ran out stay unprescribed, as the patient saw them.
    revisions = stopRevisions(revisions, addDays(current.endDate, 1));
  }

  let { startDate, endDate } = typed;
  if (startDate !== current.startDate) {
    if (!canMoveStart(current, today, logs)) return { refusal: "plan_started" };
    // Only a plan that is still as fresh as a draft can be backdated.
    if (current.activatedOn !== today || hasLogs(current, logs)) startDate = laterOf(startDate, today);
  }

  const endsInThePast = endDate !== null && endDate < today;
  if (endsInThePast) endDate = current.endDate;

  const withoutNew = reviseFrom(revisions, typed.items, today, () => today);
  const plans = [{ ...current, revisions: withoutNew }, ...otherPlans];
  const firstDayOfNew = (item: PlanItem) =>
    waitsForTomorrow(item, plans, context) ? addDays(today, 1) : today;
  const plan = {
    ...typed,
    startDate,
    endDate,
    revisions: reviseFrom(revisions, typed.items, today, firstDayOfNew),
  };
  return { plan: endsInThePast ? endByHand(plan, today) : plan };
}

function isLateExtension({ closedOn, endDate }: Plan, save: PlanSave) {
  if (closedOn || !endDate || !save.editedOn || save.editedOn > endDate) return false;
  return save.status === "active" && (!save.endDate || save.endDate > endDate);
}
