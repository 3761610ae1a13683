import { randomUUID } from "node:crypto";
import type { ParsedBody, ParsedQuery } from "@shared/api";
import type { Appointment } from "@shared/api/appointments";
import { canBecome, durationMinutes, endOf, isEarlyEnoughToCancel, isOpen } from "@shared/appointments/rules";
import { addDays, startOfDay } from "@shared/dates";
import { limits } from "@shared/limits";
import { shiftInstant } from "../clock";
import type { AppointmentRow } from "../db/tables/office";
import type { PatientRow } from "../db/tables/practices";
import { found, invalidFields, Refusal } from "../errors";
import { pushGateway } from "../gateways/push";
import { existingRecord, ownPatient, ownRecord, type Context } from "./access";
import { announce } from "./announce";

type Change = ParsedBody<"PATCH /appointments/:id">;

async function selectAppointments(
  { db, caller }: Context,
  { id, from, to, patientId, status }: ParsedQuery<"GET /appointments"> & { id?: string },
): Promise<Appointment[]> {
  let query = db
    .selectFrom("appointments as a")
    .innerJoin("patients", "patients.id", "a.patientId")
    .select(["a.id", "a.practiceId", "patientId", "patients.name as patientName", "start", "durationMin"])
    .select(["type", "location", "requestNote", "a.status"])
    .$if(caller.role === "therapist", (all) => all.select("note"))
    .orderBy("start");
  // One patient's rows are found through the patient, or the planner may walk the whole practice's.
  const owner = caller.patientId ?? patientId;
  query = query.where(owner ? "patients.practiceId" : "a.practiceId", "=", caller.practiceId);
  if (owner) query = query.where("patientId", "=", owner);
  if (id) query = query.where("a.id", "=", id);
  if (status) query = query.where("a.status", "=", status);
  if (from) query = query.where("start", ">=", startOfDay(from, caller.practiceTimeZone));
  if (to) query = query.where("start", "<", startOfDay(addDays(to, 1), caller.practiceTimeZone));
  return query.execute();
}

export async function listAppointments(context: Context, filter: ParsedQuery<"GET /appointments">) {
  if (filter.patientId) await ownPatient(context, filter.patientId);
  return selectAppointments(context, filter);
}

export async function getAppointment(context: Context, id: string) {
  return found((await selectAppointments(context, { id }))[0]);
}

/** The caller's write holds the practice, so no other booking can slip in after this check. */
async function refuseOverlap({ db }: Context, slot: AppointmentRow) {
  const nearby = await db
    .selectFrom("appointments")
    .select(["id", "start", "durationMin"])
    .where("practiceId", "=", slot.practiceId)
    .where("status", "=", "scheduled")
    .where("start", ">", shiftInstant(slot.start, -durationMinutes.max * 60_000))
    .where("start", "<", endOf(slot))
    .execute();
  if (nearby.some((other) => other.id !== slot.id && endOf(other) > slot.start)) {
    throw new Refusal("slot_overlaps");
  }
}

async function checkRequest({ db, now }: Context, request: AppointmentRow) {
  if (request.start <= now) throw new Refusal("appointment_past");
  const open = await db
    .selectFrom("appointments")
    .select("id")
    .where("patientId", "=", request.patientId)
    .where("status", "=", "requested")
    .where("start", ">", now)
    .execute();
  if (open.length >= limits.openRequestsPerPatient) throw new Refusal("too_many_requests");
}

function announceAppointment(context: Context, patient: PatientRow) {
  announce(context, ["GET /appointments", "GET /appointments/:id"], patient);
  announce(context, ["GET /patients", "GET /patients/:id", "GET /patients/:id/unbilled"], {
    id: patient.id,
    userId: null,
  });
}

async function notifyOtherSide(context: Context, patient: PatientRow, { id, status }: AppointmentRow) {
  const isByPatient = context.caller.role === "patient";
  const recipient = isByPatient ? context.caller.therapistId : patient.userId;
  const kind = isByPatient && status === "requested" ? "appointment_requested" : "appointment_changed";
  if (recipient) await pushGateway(context).notify(recipient, kind, { patientId: patient.id, subjectId: id });
}

export async function createAppointment(context: Context, input: ParsedBody<"POST /appointments">) {
  const { db, caller } = context;
  const id = input.id ?? randomUUID();
  if (await existingRecord(context, "appointments", input.id)) return getAppointment(context, id);
  const patientId = input.patientId ?? caller.patientId;
  if (!patientId) throw invalidFields({ patientId: "required" });
  const patient = await ownPatient(context, patientId);
  if (patient.status === "archived") throw new Refusal("patient_archived");

  const isRequest = caller.role === "patient";
  const row: AppointmentRow = {
    id,
    practiceId: caller.practiceId,
    patientId,
    start: input.start,
    durationMin: input.durationMin ?? durationMinutes.usual,
    type: input.type ?? "",
    location: isRequest ? null : (input.location ?? null),
    note: isRequest ? null : (input.note ?? null),
    requestNote: isRequest ? (input.requestNote ?? input.note ?? null) : null,
    requestedBy: isRequest ? caller.userId : null,
    status: isRequest ? "requested" : "scheduled",
  };
  await (isRequest ? checkRequest(context, row) : refuseOverlap(context, row));
  await db.insertInto("appointments").values(row).execute();
  announceAppointment(context, patient);
  await notifyOtherSide(context, patient, row);
  return getAppointment(context, id);
}

function checkPatientChange({ now }: Context, before: AppointmentRow, { status, ...others }: Change) {
  if (status !== "cancelled" || Object.keys(others).length > 0) throw new Refusal("forbidden");
  if (before.status === "scheduled" && !isEarlyEnoughToCancel(before.start, now)) {
    throw new Refusal("too_late_to_cancel");
  }
}

export async function changeAppointment(context: Context, id: string, change: Change) {
  const before = await ownRecord(context, "appointments", id);
  if (context.caller.role === "patient") checkPatientChange(context, before, change);
  const after = { ...before, ...change };
  const isMoved = after.start !== before.start || after.durationMin !== before.durationMin;
  const isNewStatus = after.status !== before.status;
  if ((isNewStatus && !canBecome(before.status, after.status)) || (isMoved && !isOpen(before.status))) {
    throw new Refusal("invalid_state");
  }
  if (after.status === "scheduled" && (isMoved || isNewStatus)) await refuseOverlap(context, after);
  await context.db.updateTable("appointments").set(after).where("id", "=", id).execute();

  const patient = await ownPatient(context, before.patientId);
  const differs = (field: "type" | "location") => after[field] !== before[field];
  announceAppointment(context, patient);
  if (isNewStatus || isMoved || differs("type") || differs("location")) {
    await notifyOtherSide(context, patient, after);
  }
  return getAppointment(context, id);
}

/** For a patient who is archived. */
export async function callOffAppointments(context: Context, patient: PatientRow) {
  const own = context.db.updateTable("appointments").where("patientId", "=", patient.id);
  await own.set({ status: "declined" }).where("status", "=", "requested").execute();
  await own
    .set({ status: "cancelled" })
    .where("status", "=", "scheduled")
    .where("start", ">", context.now)
    .execute();
  announceAppointment(context, patient);
}

/** For an account that joined as someone else. A request that was accepted stays, without their words. */
export async function removeRequestsBy(context: Context, patient: PatientRow) {
  const { db } = context;
  const theirs = { requestedBy: patient.userId ?? "", patientId: patient.id };
  announceAppointment(context, patient);
  await db
    .deleteFrom("appointments")
    .where((eb) => eb.and(theirs))
    .where("status", "in", ["requested", "declined"])
    .execute();
  await db
    .updateTable("appointments")
    .set({ requestNote: null, requestedBy: null })
    .where((eb) => eb.and(theirs))
    .execute();
}
