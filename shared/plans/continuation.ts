import type { Plan } from "../api/plans";
import { addDays, daysBetween, laterOf, type CalendarDate } from "../dates";
import type { PlanSave } from "./applySave";
import { doseOf } from "./dose";

/** A draft that picks up where the plan ends, for as long again, and keeps each exercise's rhythm. */
export function continuationOf(plan: Plan, today: CalendarDate, newId: () => string): PlanSave {
  const ownEnd = plan.closedOn ? null : plan.endDate;
  const startDate = ownEnd ? laterOf(addDays(ownEnd, 1), today) : today;
  return {
    id: newId(),
    patientId: plan.patientId,
    name: plan.name,
    startDate,
    endDate: ownEnd && addDays(startDate, daysBetween(plan.startDate, ownEnd)),
    status: "draft",
    items: plan.items.map((item) => ({
      id: newId(),
      exerciseId: item.exerciseId,
      replacesItemId: item.id,
      ...doseOf(item),
    })),
  };
}
