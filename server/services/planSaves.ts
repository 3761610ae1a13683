import { createHash, randomUUID } from "node:crypto";
import type { ParsedBody } from "@shared/api";
import type { Plan, PlanChange, PlanItemInput } from "@shared/api/plans";
import { localDateAt, type CalendarDate } from "@shared/dates";
import { applySave, type PlanSave } from "@shared/plans/applySave";
import { doseOf } from "@shared/plans/dose";
import type { PatientRow } from "../db/tables/practices";
import { Refusal } from "../errors";
import { pushGateway } from "../gateways/push";
import { existingRecord, ownPatient, ownRecord, type Context, type Therapist } from "./access";
import { announceToUsers } from "./announce";
import { requireExercises } from "./exercises";
import { announcePlans, getPlan } from "./plans";
import { planOf, storePlan } from "./planStore";

// A repeat answers with the version that its first try made. The current one would let the sender's next
// save pass over whatever another device has saved in between.

export async function createPlan(
  context: Context<Therapist>,
  input: ParsedBody<"POST /plans">,
): Promise<Plan> {
  const existing = await existingRecord(context, "plans", input.id);
  if (existing) return { ...(await getPlan(context, existing.id)), version: 1 };
  const patient = await ownPatient(context, input.patientId);
  return save(context, patient, null, { ...input, id: input.id ?? randomUUID() }, null);
}

export async function updatePlan(
  context: Context<Therapist>,
  id: string,
  input: ParsedBody<"PUT /plans/:id">,
): Promise<Plan> {
  const row = await ownRecord(context, "plans", id);
  const patient = await ownPatient(context, row.patientId);
  const current = planOf(row, localDateAt(context.now, patient.timeZone));
  const requestHash = createHash("sha256").update(JSON.stringify(input)).digest("base64url");
  if (input.version === current.version) {
    return save(context, patient, current, { ...input, id, patientId: patient.id }, requestHash);
  }

  const firstTry = await context.db
    .selectFrom("plan_versions")
    .select("version")
    .where((eb) => eb.and({ planId: id, version: input.version + 1, requestHash }))
    .executeTakeFirst();
  if (!firstTry) throw new Refusal("stale_version");
  return { ...current, version: firstTry.version };
}

async function save(
  context: Context<Therapist>,
  patient: PatientRow,
  current: Plan | null,
  input: PlanSave,
  requestHash: string | null,
) {
  if (patient.status === "archived") throw new Refusal("patient_archived");
  const today = localDateAt(context.now, patient.timeZone);
  await requireExercises(
    context,
    input.items.map((item) => item.exerciseId),
  );
  const items = await withUsableIds(context, input);

  const outcome = applySave(
    current,
    { ...input, items },
    {
      today,
      now: context.now,
      newId: randomUUID,
      ...(await pastOf(context, input, today)),
    },
  );
  if (outcome.refusal) throw new Refusal(outcome.refusal);
  const { plan, changes } = await storePlan(context, current, outcome.plan, {
    practiceId: patient.practiceId,
    today,
    requestHash,
  });

  await rememberDoses(context, current, plan, changes);
  const userId = plan.status === "draft" ? null : patient.userId;
  announcePlans(context, { id: patient.id, userId });
  announceToUsers(context, [userId], { routes: ["GET /exercises"] });
  const wasActive = current?.status === "active";
  if (userId && changes.length > 0 && (plan.status === "active" || wasActive)) {
    const kind = current?.activatedOn ? "plan_changed" : "plan_assigned";
    await pushGateway(context).notify(userId, kind, { patientId: patient.id, subjectId: plan.id });
  }
  return plan;
}

/** Rows copied from another plan become new items, and a link to an item that was never saved is dropped. */
async function withUsableIds({ db, caller }: Context<Therapist>, { id, patientId, items }: PlanSave) {
  const named = items.flatMap((item) => [item.id ?? [], item.replacesItemId ?? []].flat());
  if (named.length === 0) return items;
  const rows = await db.selectFrom("plan_items").selectAll().where("id", "in", named).execute();
  if (rows.some((row) => row.practiceId !== caller.practiceId)) throw new Refusal("not_found");
  const stored = new Map<unknown, (typeof rows)[number]>(rows.map((row) => [row.id, row]));
  return items.map((item): PlanItemInput => ({
    ...item,
    id: (stored.get(item.id)?.planId ?? id) === id ? item.id : undefined,
    replacesItemId: stored.get(item.replacesItemId)?.patientId === patientId ? item.replacesItemId : null,
  }));
}

/** As much of the patient's other plans and logs as a save depends on. */
async function pastOf({ db }: Context, { id, patientId }: PlanSave, today: CalendarDate) {
  const closedToday = await db
    .selectFrom("plans")
    .selectAll()
    .where((eb) => eb.and({ patientId, closedOn: today }))
    .where("id", "!=", id)
    .execute();
  const done = db
    .selectFrom("completions")
    .select(["planItemId", "localDate"])
    .where("patientId", "=", patientId)
    .where("undoneAt", "is", null)
    .where("skipReason", "is", null);
  const ofToday = await done.where("localDate", "=", today).execute();
  const ofThisPlan = await done
    .where("planItemId", "in", db.selectFrom("plan_items").select("id").where("planId", "=", id))
    .orderBy("localDate", "desc")
    .limit(1)
    .execute();
  return { otherPlans: closedToday.map((row) => planOf(row, today)), logs: [...ofToday, ...ofThisPlan] };
}

/** Side and note belong to the patient, so they are not carried over to the next one. */
async function rememberDoses(
  { db, caller, now }: Context<Therapist>,
  before: Plan | null,
  plan: Plan,
  changes: PlanChange[],
) {
  const touchedIds = new Set(changes.map((change) => "itemId" in change && change.itemId));
  const touched = plan.items.filter((item) => !before?.activatedOn || touchedIds.has(item.id));
  const rows = [...new Map(touched.map((item) => [item.exerciseId, item])).values()].map((item) => ({
    practiceId: caller.practiceId,
    exerciseId: item.exerciseId,
    dose: JSON.stringify({ ...doseOf(item), side: undefined, note: undefined }),
    usedAt: now,
  }));
  if (rows.length === 0) return;
  await db
    .insertInto("last_doses")
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(["practiceId", "exerciseId"])
        .doUpdateSet((eb) => ({ dose: eb.ref("excluded.dose"), usedAt: now })),
    )
    .execute();
}
