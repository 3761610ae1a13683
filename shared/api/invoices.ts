import { z } from "zod";
import { invoiceLimits, totalsOf } from "../invoices/money";
import { invoiceStatuses } from "../invoices/rules";
import { languages } from "../languages";
import { calendarDate, id, mediaPathInput, requiredText, taxRate, twoDecimals } from "./fields";
import { practice } from "./practice";
import { defineRoutes } from "./route";

const status = z.enum(invoiceStatuses);

const invoiceLine = z.object({
  id,
  invoiceId: id,
  description: z.string(),
  quantity: z.number(),
  unitPriceCents: z.int(),
  totalCents: z.int(),
  serviceDate: calendarDate.nullable(),
  appointmentId: id.nullable(),
});
export type InvoiceLine = z.infer<typeof invoiceLine>;

const snapshot = z.object({
  language: z.enum(languages).nullable().describe("Null prints in the reader's language"),
  practice: practice.pick({
    name: true,
    address: true,
    taxId: true,
    paymentDetails: true,
    taxExemptionNote: true,
  }),
  patient: z.object({ name: z.string(), address: z.string().nullable() }),
});
export type InvoiceSnapshot = z.infer<typeof snapshot>;

export const invoice = z.object({
  id,
  practiceId: id,
  patientId: id.nullable().describe("Null once the patient is erased"),
  patientName: z.string(),
  number: z.string().nullable(),
  issueDate: calendarDate.nullable(),
  dueDate: calendarDate.nullable(),
  status,
  taxRate: z.number(),
  subtotalCents: z.int(),
  taxCents: z.int(),
  totalCents: z.int(),
  lines: z.array(invoiceLine),
  snapshot: snapshot.nullable().describe("Both parties as they were at issue"),
  logoPath: z.string().nullable().describe("The practice's logo at issue"),
  pdfPath: z.string().nullable(),
});
export type Invoice = z.infer<typeof invoice>;

export const lineInput = z.object({
  description: requiredText(300),
  quantity: twoDecimals.min(0.01).max(invoiceLimits.quantity),
  unitPriceCents: z.int().min(0).max(invoiceLimits.unitPriceCents),
  serviceDate: calendarDate.nullish().describe("By default the appointment's date, or else the issue date"),
  appointmentId: id.nullish(),
});

export const invoiceInput = z.object({
  patientId: id,
  taxRate: taxRate.optional().describe("Percent; a new invoice starts at the practice's default"),
  dueDate: calendarDate.nullish().describe("By default 14 days after issue"),
  lines: z
    .array(lineInput)
    .max(invoiceLimits.lines)
    .refine((lines) => totalsOf(lines, 0).subtotalCents <= invoiceLimits.subtotalCents, "tooLarge"),
});
export type InvoiceInput = z.infer<typeof invoiceInput>;

const unbilledAppointment = z.object({
  appointmentId: id,
  type: z.string(),
  serviceDate: calendarDate,
  unitPriceCents: z.int().nullable().describe("The last price billed for this type"),
});
export type UnbilledAppointment = z.infer<typeof unbilledAppointment>;

export const nextNumberInput = z.object({ nextInvoiceNumber: z.int().min(1).max(9999) });

const count = z.coerce.number<number>().int().min(0).max(1_000_000);

export const invoiceRoutes = defineRoutes({
  "GET /invoices": {
    summary: "Invoices, newest first; for a patient, their own without drafts",
    access: "member",
    query: z.object({
      patientId: id.optional(),
      status: status.optional(),
      limit: count.optional().describe("Left out, all are listed"),
    }),
    response: z.array(invoice),
  },
  "GET /invoices/outstanding": {
    summary: "What is issued and not yet paid",
    access: "member",
    response: z.object({ count: z.int(), totalCents: z.int() }),
  },
  "GET /patients/:id/unbilled": {
    summary: "A patient's completed appointments that are on no invoice but void ones, earliest first",
    access: "therapist",
    response: z.array(unbilledAppointment),
  },
  "POST /invoices": {
    summary: "Write a draft",
    access: "therapist",
    body: invoiceInput.extend({ id: id.optional() }),
    response: invoice,
    creates: true,
  },
  "GET /invoices/:id": { summary: "One invoice", access: "member", response: invoice },
  "PUT /invoices/:id": {
    summary: "Change a draft",
    access: "therapist",
    body: invoiceInput.partial({ patientId: true }),
    response: invoice,
  },
  "DELETE /invoices/:id": { summary: "Delete a draft", access: "therapist" },
  "POST /invoices/:id/issue": {
    summary: "Give a draft the next number and freeze it; the patient is notified",
    access: "therapist",
    body: z.object({ language: z.enum(languages).optional() }),
    response: invoice,
  },
  "POST /invoices/:id/pay": {
    summary: "Mark an issued invoice paid",
    access: "therapist",
    response: invoice,
  },
  "POST /invoices/:id/void": {
    summary: "Take an issued invoice back",
    access: "therapist",
    response: invoice,
  },
  "POST /invoices/:id/pdf": {
    summary: "Keep an uploaded PDF with an issued invoice; the first one stays",
    access: "therapist",
    body: z.object({ pdfPath: mediaPathInput }),
    response: invoice,
  },
  "PUT /practice/invoice-number": {
    summary: "Move this year's invoice sequence forward, to carry on from other software",
    access: "therapist",
    body: nextNumberInput,
    response: practice,
  },
});
