import type { Plan, PlanChange } from "@shared/api/plans";
import { addDays, laterOf, type CalendarDate } from "@shared/dates";
import { changesBetween } from "@shared/plans/changes";
import { statusOn } from "@shared/plans/schedule";
import type { SystemContext } from "../context";
import type { PlanItemRow, PlanRow } from "../db/tables/plans";

const OPEN_ENDED = "9999-12-31";

export function planOf(row: PlanRow, today: CalendarDate): Plan {
  return {
    id: row.id,
    patientId: row.patientId,
    name: row.name,
    startDate: row.startDate,
    endDate: row.endDate,
    status: statusOn(row, today),
    version: row.version,
    items: JSON.parse(row.items),
    revisions: JSON.parse(row.revisions),
    activatedOn: row.activatedOn,
    closedOn: row.closedOn,
    updatedAt: row.updatedAt,
  };
}

/** `today` is the patient's date at the save; the plan's logs so far can be dated up to a day later. */
export function planRowOf(plan: Plan, practiceId: string, today: CalendarDate): PlanRow {
  const { status, items, revisions, ...fields } = plan;
  const lastDay = plan.closedOn ?? plan.endDate ?? OPEN_ENDED;
  return {
    ...fields,
    practiceId,
    countsUntil: status === "draft" ? null : laterOf(lastDay, addDays(today, 1)),
    items: JSON.stringify(items),
    revisions: JSON.stringify(revisions),
  };
}

export function planItemRowsOf(
  { id: planId, patientId, revisions }: Plan,
  practiceId: string,
): PlanItemRow[] {
  const exerciseIds = new Map(revisions.map(({ itemId, exerciseId }) => [itemId, exerciseId]));
  return [...exerciseIds].map(([id, exerciseId]) => ({ id, planId, practiceId, patientId, exerciseId }));
}

interface Save {
  practiceId: string;
  today: CalendarDate;
  requestHash: string | null;
}

/** Writes the plan as its next version, with an entry in its history. */
export async function storePlan(
  { db, now }: SystemContext,
  before: Plan | null,
  after: Plan,
  { practiceId, today, requestHash }: Save,
): Promise<{ plan: Plan; changes: PlanChange[] }> {
  const plan = { ...after, version: (before?.version ?? 0) + 1, updatedAt: now };
  const row = planRowOf(plan, practiceId, today);
  if (before) await db.updateTable("plans").set(row).where("id", "=", plan.id).execute();
  else await db.insertInto("plans").values(row).execute();

  // A draft's items have no logs yet, and only a draft forgets an item.
  if (before?.status === "draft") await db.deleteFrom("plan_items").where("planId", "=", plan.id).execute();
  const storedIds = new Set(before?.activatedOn ? before.revisions.map(({ itemId }) => itemId) : []);
  const newItems = planItemRowsOf(plan, practiceId).filter(({ id }) => !storedIds.has(id));
  if (newItems.length > 0) await db.insertInto("plan_items").values(newItems).execute();

  const changes = changesBetween(before, plan);
  await db
    .insertInto("plan_versions")
    .values({
      planId: plan.id,
      version: plan.version,
      savedAt: now,
      requestHash,
      changes: JSON.stringify(changes),
    })
    .execute();
  return { plan, changes };
}
