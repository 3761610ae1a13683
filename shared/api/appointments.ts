import { z } from "zod";
import { appointmentStatuses, durationMinutes } from "../appointments/rules";
import { calendarDate, id, instant, instantInput, optionalText, text } from "./fields";
import { defineRoutes } from "./route";

const status = z.enum(appointmentStatuses);

export const appointment = z.object({
  id,
  practiceId: id,
  patientId: id,
  patientName: z.string(),
  start: instant,
  durationMin: z.int(),
  type: z.string(),
  location: z.string().nullable(),
  note: z.string().nullable().optional().describe("The therapist's; left out for patients"),
  requestNote: z.string().nullable().describe("What the patient wrote with their request"),
  status,
});
export type Appointment = z.infer<typeof appointment>;

export const appointmentFields = z.object({
  start: instantInput,
  durationMin: z.int().min(durationMinutes.min).max(durationMinutes.max).optional(),
  type: text(100).optional(),
  location: optionalText(200),
  note: optionalText(2000),
});

export const appointmentRoutes = defineRoutes({
  "GET /appointments": {
    summary: "Appointments, earliest first; for a patient, their own",
    access: "member",
    query: z.object({
      from: calendarDate.optional().describe("The first day, in the practice's zone"),
      to: calendarDate.optional().describe("The last day"),
      patientId: id.optional(),
      status: status.optional(),
    }),
    response: z.array(appointment),
  },
  "POST /appointments": {
    summary: "Book an appointment; from a patient it is a request, and `note` is their `requestNote`",
    access: "member",
    body: appointmentFields.extend({
      id: id.optional(),
      patientId: id.optional().describe("Required from a therapist"),
      requestNote: optionalText(2000),
    }),
    response: appointment,
    creates: true,
  },
  "GET /appointments/:id": { summary: "One appointment", access: "member", response: appointment },
  "PATCH /appointments/:id": {
    summary: "Change an appointment or its state; a patient can only cancel, more than 24 hours ahead",
    access: "member",
    body: appointmentFields.partial().extend({ status: status.optional() }),
    response: appointment,
  },
});
