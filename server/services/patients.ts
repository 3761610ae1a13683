import { randomUUID } from "node:crypto";
import { contract, type ParsedBody, type QueryRouteKey } from "@shared/api";
import type { Patient, PatientFields } from "@shared/api/patients";
import { emptySummary } from "@shared/adherence/summary";
import { addDays } from "@shared/dates";
import { limits } from "@shared/limits";
import { found, invalidFields, Refusal } from "../errors";
import { existingRecord, ownPatient, type Context, type Therapist } from "./access";
import { adherenceOf } from "./adherence";
import { announce } from "./announce";
import { appointmentOutlook } from "./appointmentOutlook";
import { erasePatient, erasureTime, refuseErased } from "./erasure";
import { newInvite } from "./invites";
import { unreadCounts } from "./messages";
import { waitingVideoCounts } from "./videos";

/** All of the practice's patients, or just one. */
export async function listPatients(context: Context<Therapist>, patientId?: string): Promise<Patient[]> {
  const rows = await context.db
    .selectFrom("patients")
    .leftJoin("users", "users.id", "patients.userId")
    .select([
      "patients.id",
      "practiceId",
      "userId",
      "name",
      "birthDate",
      "phone",
      "patients.email",
      "address",
      "diagnosisNote",
      "insuranceNote",
      "inviteCode",
      "inviteExpiresAt",
      "status",
      "timeZone",
      "joinedOn",
      "users.email as accountEmail",
      "users.deletionRequestedAt as erasureAt",
    ])
    .where("practiceId", "=", context.caller.practiceId)
    .$if(patientId !== undefined, (query) => query.where("patients.id", "=", patientId ?? ""))
    .execute();
  const summaries = await adherenceOf(context, rows);
  const unread = await unreadCounts(context, patientId);
  const waiting = await waitingVideoCounts(context, patientId);
  const outlookOf = await appointmentOutlook(context, patientId);
  // Assigned, as spreading thousands of broad rows is several times slower.
  return rows.map((row, index) =>
    Object.assign(row, summaries[index] ?? emptySummary, {
      unreadMessages: unread.get(row.id) ?? 0,
      waitingVideos: waiting.get(row.id) ?? 0,
      ...outlookOf(row.id),
      erasureAt: erasureTime(row.erasureAt),
    }),
  );
}

export async function getPatient(context: Context<Therapist>, patientId: string) {
  return found((await listPatients(context, patientId))[0]);
}

export function announcePatient(context: Context, id: string) {
  announce(context, ["GET /patients", "GET /patients/:id"], { id, userId: null });
}

export function newPatientRow({ caller, now }: Context<Therapist>, id: string, fields: PatientFields) {
  const { practiceId, timeZone } = caller;
  return {
    ...fields,
    id,
    practiceId,
    diagnosisNote: fields.diagnosisNote ?? "",
    status: "invited" as const,
    timeZone,
    createdAt: now,
  };
}

/** The device may be a day ahead of the practice. */
function refuseFutureBirth({ now }: Context, birthDate: string | null | undefined) {
  if (birthDate && birthDate > addDays(now.slice(0, 10), 1)) throw invalidFields({ birthDate: "futureDate" });
}

export async function createPatient(context: Context<Therapist>, input: ParsedBody<"POST /patients">) {
  const { db, caller } = context;
  refuseFutureBirth(context, input.birthDate);
  const id = input.id ?? randomUUID();
  if (!(await existingRecord(context, "patients", input.id))) {
    await refuseErased(context, id);
    const { count } = await db
      .selectFrom("patients")
      .select((eb) => eb.fn.countAll<number>().as("count"))
      .where("practiceId", "=", caller.practiceId)
      .executeTakeFirstOrThrow();
    if (count >= limits.patientsPerPractice) throw new Refusal("too_many_patients");
    await db
      .insertInto("patients")
      .values({ ...newPatientRow(context, id, input), ...(await newInvite(context)) })
      .execute();
    announcePatient(context, id);
  }
  return getPatient(context, id);
}

export async function updatePatient(
  context: Context<Therapist>,
  id: string,
  input: ParsedBody<"PATCH /patients/:id">,
) {
  await ownPatient(context, id);
  refuseFutureBirth(context, input.birthDate);
  await context.db
    .updateTable("patients")
    .set({ ...input, id })
    .where("id", "=", id)
    .execute();
  announcePatient(context, id);
  return getPatient(context, id);
}

export async function invitePatient(context: Context<Therapist>, id: string) {
  const { status } = await ownPatient(context, id);
  if (status !== "invited") throw new Refusal(status === "archived" ? "patient_archived" : "already_linked");
  await context.db
    .updateTable("patients")
    .set(await newInvite(context))
    .where("id", "=", id)
    .execute();
  announcePatient(context, id);
  return getPatient(context, id);
}

export async function deletePatient(context: Context<Therapist>, id: string) {
  await ownPatient(context, id);
  await erasePatient(context, id);
  // Any answer may have named them, and no device should keep one.
  announce(
    context,
    Object.keys(contract).filter((key): key is QueryRouteKey => key.startsWith("GET ")),
  );
}
