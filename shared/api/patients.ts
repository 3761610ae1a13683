import { z } from "zod";
import { calendarDate, email, id, instant, optionalText, requiredText, text } from "./fields";
import { defineRoutes } from "./route";

export const patient = z.object({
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
export type Patient = z.infer<typeof patient>;

export const patientFields = z.object({
  name: requiredText(120),
  birthDate: calendarDate.nullish(),
  phone: optionalText(40),
  email: text(254)
    .transform((value) => value || null)
    .pipe(email.nullable())
    .nullish(),
  address: optionalText(500),
  diagnosisNote: text(5000).optional(),
  insuranceNote: optionalText(2000),
});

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
});
