import type { Updateable } from "kysely";
import { localDateAt } from "@shared/dates";
import type { PatientRow } from "../db/tables/practices";
import { Refusal } from "../errors";
import { ownPatient, type Context, type Therapist } from "./access";
import { announce, announceToUsers } from "./announce";
import { callOffAppointments, removeRequestsBy } from "./appointments";
import { newInvite } from "./invites";
import { removeMedia } from "./media";
import { announcePatient, getPatient } from "./patients";
import { endPlansOf } from "./plans";

const noInvite = { inviteCode: null, inviteExpiresAt: null };

/** The patient's devices ask who they are now, and clear their copy if access has ended. */
async function changeStatus(
  context: Context<Therapist>,
  patient: PatientRow,
  change: Updateable<PatientRow>,
) {
  await context.db.updateTable("patients").set(change).where("id", "=", patient.id).execute();
  announcePatient(context, patient.id);
  announceToUsers(context, [patient.userId], { routes: ["GET /me"] });
  return getPatient(context, patient.id);
}

export async function archivePatient(context: Context<Therapist>, id: string) {
  const patient = await ownPatient(context, id);
  if (patient.status === "archived") return getPatient(context, id);
  await endPlansOf(context, id);
  await callOffAppointments(context, patient);
  await clearNotificationsOf(context, patient);
  return changeStatus(context, patient, { status: "archived", ...noInvite });
}

export async function restorePatient(context: Context<Therapist>, id: string) {
  const patient = await ownPatient(context, id);
  if (patient.status !== "archived") return getPatient(context, id);
  return changeStatus(context, patient, { status: patient.userId ? "active" : "invited" });
}

async function clearNotificationsOf({ db }: Context<Therapist>, { id, userId }: PatientRow) {
  if (userId)
    await db.deleteFrom("notifications").where("patientId", "=", id).where("userId", "=", userId).execute();
}

/** Removes what a stranger's account put into the record. What an earlier, rightful account left there stays. */
async function removeAccountTraces(context: Context<Therapist>, patient: PatientRow) {
  const { db } = context;
  const { id, userId } = patient;
  const linkedAt = patient.linkedAt ?? "";

  await db
    .deleteFrom("completions")
    .where("patientId", "=", id)
    .where("byTherapist", "=", 0)
    .where("changedAt", ">=", linkedAt)
    .execute();
  await db.deleteFrom("patient_syncs").where("patientId", "=", id).execute();
  await db
    .deleteFrom("notifications")
    .where("patientId", "=", id)
    .where("createdAt", ">=", linkedAt)
    .execute();
  await db.deleteFrom("messages").where("patientId", "=", id).where("senderId", "=", userId).execute();
  await removeRequestsBy(context, patient);
  const uploads = await db
    .selectFrom("media")
    .select("id")
    .where("uploaderId", "=", userId)
    .where("patientId", "=", id)
    .execute();
  await removeMedia(
    context,
    uploads.map((upload) => upload.id),
  );

  // Naming no patient makes devices fetch these whole, which is how they learn of removed rows.
  announce(context, [
    "GET /chats",
    "GET /messages",
    "GET /videos",
    "GET /notifications",
    "GET /patients/:id/logbook",
    "GET /patients/:id/progress",
    "GET /recent-comments",
  ]);
}

export async function unlinkPatient(context: Context<Therapist>, id: string, samePerson: boolean) {
  const patient = await ownPatient(context, id);
  const current = await getPatient(context, id);
  if (!patient.userId) return current;
  // Unlinking would take the record out of the erasure that its owner has asked for.
  if (samePerson && current.erasureAt) throw new Refusal("invalid_state");

  await clearNotificationsOf(context, patient);
  if (!samePerson) await removeAccountTraces(context, patient);
  const wasFirstJoin = patient.joinedOn === localDateAt(patient.linkedAt ?? context.now, patient.timeZone);
  return changeStatus(context, patient, {
    userId: null,
    linkedAt: null,
    ...(patient.status !== "archived" && { status: "invited", ...(await newInvite(context)) }),
    ...(!samePerson && {
      timeZone: context.caller.timeZone,
      joinedOn: wasFirstJoin ? null : patient.joinedOn,
    }),
  });
}
