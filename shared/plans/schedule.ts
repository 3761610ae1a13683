import type { ItemRevision, Plan } from "../api/plans";
import { laterOf, type CalendarDate } from "../dates";

/** The part of a plan that says what is prescribed when. */
export type Schedule = Pick<Plan, "startDate" | "endDate" | "activatedOn" | "closedOn" | "revisions">;

/** Derived, so that a plan ends at the patient's midnight with no job and no connection. */
export function statusOn(plan: Omit<Schedule, "revisions">, today: CalendarDate): Plan["status"] {
  if (!plan.activatedOn) return "draft";
  return plan.closedOn || (plan.endDate && plan.endDate < today) ? "ended" : "active";
}

export function isInForce(plan: Omit<Schedule, "revisions">, date: CalendarDate) {
  return (
    plan.activatedOn !== null &&
    plan.startDate <= date &&
    (plan.endDate === null || date <= plan.endDate) &&
    (plan.closedOn === null || date < plan.closedOn)
  );
}

export function firstDayOf(plan: Schedule, revision: ItemRevision): CalendarDate {
  return laterOf(plan.startDate, revision.from ?? plan.startDate);
}

/** Whether the revision is what the plan asks for on that date. */
export function appliesOn(plan: Schedule, revision: ItemRevision, date: CalendarDate) {
  return (
    (revision.from === null || revision.from <= date) &&
    (revision.stopsOn === null || date < revision.stopsOn) &&
    isInForce(plan, date)
  );
}

/** The day on which an item was removed or its plan ended by hand. If it was done that day, it still counts. */
export function retiredOn(plan: Schedule, revision: ItemRevision): CalendarDate | null {
  const date = revision.removed ? revision.stopsOn : revision.stopsOn === null ? plan.closedOn : null;
  return date !== null && date >= firstDayOf(plan, revision) ? date : null;
}

/** The days on which a running plan's exercises or doses changed, oldest first. */
export function changeDatesOf(plan: Schedule): CalendarDate[] {
  const dates = plan.revisions.flatMap(({ from, stopsOn, removed }) => [from, removed ? stopsOn : null]);
  return [...new Set(dates)].filter((date): date is string => date !== null && date > plan.startDate).sort();
}
