import { randomUUID } from "node:crypto";
import type { ParsedBody } from "@shared/api";
import type { Patient } from "@shared/api/patients";
import { emptySummary } from "@shared/adherence/summary";
import { limits } from "@shared/limits";
import { found, Refusal } from "../errors";
import { existingRecord, ownPatient, type Context, type Therapist } from "./access";
import { adherenceOf } from "./adherence";
import { announce } from "./announce";
import { erasePatient, erasureTime, refuseErased } from "./erasure";
import { newInvite } from "./invites";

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
  // Assigned, as spreading thousands of broad rows is several times slower.
  return rows.map((row, index) =>
    Object.assign(row, summaries[index] ?? emptySummary, {
      unreadMessages: 0,
      waitingVideos: 0,
      nextAppointmentAt: null,
      hasAppointmentToday: false,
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

export async function createPatient(context: Context<Therapist>, input: ParsedBody<"POST /patients">) {
  const { db, caller, now } = context;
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
      .values({
        ...input,
        ...(await newInvite(context)),
        id,
        practiceId: caller.practiceId,
        diagnosisNote: input.diagnosisNote ?? "",
        status: "invited",
        timeZone: caller.timeZone,
        createdAt: now,
      })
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
  announcePatient(context, id);
}
