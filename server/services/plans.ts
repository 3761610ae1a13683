import type { LastDose, Plan, PlanHistoryEntry } from "@shared/api/plans";
import { localDateAt } from "@shared/dates";
import { endByHand } from "@shared/plans/applySave";
import { found, Refusal } from "../errors";
import { ownPatient, ownRecord, type Context, type Therapist } from "./access";
import { announce } from "./announce";
import { planOf, storePlan } from "./planStore";

function visiblePlans({ db, caller }: Context) {
  return db
    .selectFrom("plans")
    .innerJoin("patients", "patients.id", "plans.patientId")
    .selectAll("plans")
    .select("patients.timeZone")
    .where("patients.practiceId", "=", caller.practiceId)
    .$if(caller.role === "patient", (query) =>
      query.where("patients.id", "=", caller.patientId).where("activatedOn", "is not", null),
    );
}

export async function listPlans(context: Context, patientId?: string): Promise<Plan[]> {
  let query = visiblePlans(context).orderBy("startDate", "desc").orderBy("updatedAt", "desc");
  if (patientId) query = query.where("patients.id", "=", patientId);
  const rows = await query.execute();
  if (patientId && rows.length === 0) await ownPatient(context, patientId);
  return rows.map((row) => planOf(row, localDateAt(context.now, row.timeZone)));
}

export async function getPlan(context: Context, id: string): Promise<Plan> {
  const row = found(await visiblePlans(context).where("plans.id", "=", id).executeTakeFirst());
  return planOf(row, localDateAt(context.now, row.timeZone));
}

export async function deleteDraft(context: Context<Therapist>, id: string) {
  const { activatedOn, patientId } = await ownRecord(context, "plans", id);
  if (activatedOn) throw new Refusal("plan_not_draft");
  await context.db.deleteFrom("plans").where("id", "=", id).execute();
  announce(context, ["GET /plans"], { id: patientId, userId: null });
}

/** Saves that changed nothing are left out. */
export async function planHistory(context: Context<Therapist>, id: string): Promise<PlanHistoryEntry[]> {
  await ownRecord(context, "plans", id);
  const rows = await context.db
    .selectFrom("plan_versions")
    .select(["version", "savedAt", "changes"])
    .where("planId", "=", id)
    .where("changes", "!=", "[]")
    .orderBy("version", "desc")
    .execute();
  return rows.map((row) => ({ ...row, changes: JSON.parse(row.changes) }));
}

export async function listLastDoses({ db, caller }: Context<Therapist>): Promise<LastDose[]> {
  const rows = await db
    .selectFrom("last_doses")
    .select(["exerciseId", "usedAt", "dose"])
    .where("practiceId", "=", caller.practiceId)
    .orderBy("usedAt", "desc")
    .execute();
  return rows.map(({ dose, ...row }) => ({ ...row, ...JSON.parse(dose) }));
}

export function announcePlans(context: Context, patient: { id: string; userId: string | null }) {
  announce(
    context,
    [
      "GET /plans",
      "GET /plans/:id",
      "GET /plans/:id/history",
      "GET /last-doses",
      "GET /patients",
      "GET /patients/:id",
      "GET /patients/:id/progress",
    ],
    patient,
  );
}

/** Ends a patient's running and coming plans by hand, as archiving does. Drafts stay. */
export async function endPlansOf(context: Context<Therapist>, patientId: string) {
  const patient = await ownPatient(context, patientId);
  const today = localDateAt(context.now, patient.timeZone);
  for (const plan of await listPlans(context, patientId)) {
    if (plan.status !== "active") continue;
    await storePlan(context, plan, endByHand(plan, today), {
      practiceId: patient.practiceId,
      today,
      requestHash: null,
    });
  }
  announcePlans(context, patient);
}
