import { z } from "zod";
import { calendarDate, email, id, instant, optionalText, requiredText, text } from "./fields";
import { adherenceSummary } from "./progress";
import { defineRoutes } from "./route";

const patientRecord = z.object({
  id,
  practiceId: id,
  userId: id.nullable(),
  name: z.string(),
  birthDate: calendarDate.nullable(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  address: z.string().nullable(),
  diagnosisNote: z.string(),
  insuranceNote: z.string().nullable(),
  inviteCode: z.string().nullable(),
  inviteExpiresAt: instant.nullable(),
  status: z.enum(["invited", "active", "archived"]),
  /** The patient's zone; the practice's until they join. */
  timeZone: z.string(),
  /** The patient's local date when they first joined. */
  joinedOn: calendarDate.nullable(),
  /** The email of the account that joined. */
  accountEmail: z.string().nullable(),
  /** When the record will be erased, after the patient asked for that. */
  erasureAt: instant.nullable(),
});
export type PatientRecord = z.infer<typeof patientRecord>;

export const patient = patientRecord.extend({
  ...adherenceSummary.shape,
  unreadMessages: z.int().describe("From the patient"),
  waitingVideos: z.int().describe("Awaiting review"),
  nextAppointmentAt: instant.nullable().describe("The start of the next scheduled appointment"),
  hasAppointmentToday: z.boolean().describe("Scheduled or completed, on today's date in the practice's zone"),
});
export type Patient = z.infer<typeof patient>;

export const patientTextLimits = {
  name: 120,
  phone: 40,
  address: 500,
  diagnosisNote: 5000,
  insuranceNote: 2000,
};

export const patientFields = z.object({
  name: requiredText(patientTextLimits.name),
  birthDate: calendarDate.nullish(),
  phone: optionalText(patientTextLimits.phone),
  email: text(254)
    .transform((value) => value || null)
    .pipe(email.nullable())
    .nullish(),
  address: optionalText(patientTextLimits.address),
  diagnosisNote: text(patientTextLimits.diagnosisNote).optional(),
  insuranceNote: optionalText(patientTextLimits.insuranceNote),
});
export type PatientFields = z.infer<typeof patientFields>;

const storedRow = z.record(z.string(), z.unknown());

const patientExport = z.object({
  exportedAt: instant,
  patient: storedRow,
  records: z.record(z.string(), z.array(storedRow)).describe("Rows by kind, such as `plans` or `messages`"),
});
export type PatientExport = z.infer<typeof patientExport>;

export const patientRoutes = defineRoutes({
  "GET /patients": {
    summary: "All of the practice's patients, archived ones too",
    access: "therapist",
    response: z.array(patient),
  },
  "POST /patients": {
    summary: "Add a patient, with an invite code",
    access: "therapist",
    body: patientFields.extend({ id: id.optional() }),
    response: patient,
    creates: true,
  },
  "GET /patients/:id": { summary: "One patient", access: "therapist", response: patient },
  "PATCH /patients/:id": {
    summary: "Change a patient's details",
    access: "therapist",
    body: patientFields.partial(),
    response: patient,
  },
  "DELETE /patients/:id": {
    summary: "Erase a patient and everything about them but issued invoices",
    access: "therapist",
  },
  "POST /patients/:id/invite": {
    summary: "Make a new invite code, ending the old one",
    access: "therapist",
    response: patient,
  },
  "POST /patients/:id/unlink": {
    summary: "Take the record away from the account that joined, and make a new invite code",
    access: "therapist",
    body: z.object({
      samePerson: z.boolean().describe("If false, what that account logged, wrote and uploaded is removed"),
    }),
    response: patient,
  },
  "POST /patients/:id/archive": {
    summary: "Archive a patient: plans end, coming appointments are cancelled, and the code dies",
    access: "therapist",
    response: patient,
  },
  "POST /patients/:id/restore": {
    summary: "Bring a patient back from the archive. No plan is revived",
    access: "therapist",
    response: patient,
  },
  "GET /patients/:id/export": {
    summary: "Everything that is stored about one patient",
    access: "therapist",
    response: patientExport,
  },
});
