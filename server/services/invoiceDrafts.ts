import { randomUUID } from "node:crypto";
import type { ParsedBody } from "@shared/api";
import type { InvoiceInput, UnbilledAppointment } from "@shared/api/invoices";
import { localDateAt } from "@shared/dates";
import { hundredthsOf, totalsOf } from "@shared/invoices/money";
import type { InvoiceRow } from "../db/tables/office";
import { Refusal } from "../errors";
import { existingRecord, ownPatient, ownRecord, type Context } from "./access";
import { announce } from "./announce";
import { getInvoice } from "./invoiceList";
import { loadPractice } from "./practice";

export function announceInvoice(context: Context, patient?: { id: string; userId: string | null }) {
  announce(context, ["GET /invoices", "GET /invoices/:id", "GET /invoices/outstanding"], patient);
  // For every patient, since each one's suggested prices may have changed.
  announce(context, ["GET /patients/:id/unbilled"]);
}

/** A patient's appointments, each with whether an invoice that is not void holds it. */
function appointmentsToBill({ db }: Context, patientId: string) {
  return db
    .selectFrom("appointments")
    .select(["id", "start", "type", "status"])
    .select((eb) =>
      eb
        .selectFrom("invoice_lines")
        .innerJoin("invoices", "invoices.id", "invoiceId")
        .select("invoiceId")
        .whereRef("appointmentId", "=", "appointments.id")
        .where("invoices.status", "!=", "void")
        .limit(1)
        .as("billedOn"),
    )
    .where("patientId", "=", patientId)
    .orderBy("start")
    .execute();
}

async function lastPriceOf({ db, caller }: Context, type: string) {
  const line = await db
    .selectFrom("invoices")
    .innerJoin("invoice_lines", "invoiceId", "invoices.id")
    .leftJoin("appointments", "appointments.id", "appointmentId")
    .select("unitPriceCents")
    .where("invoices.practiceId", "=", caller.practiceId)
    .where("invoices.status", "!=", "void")
    .where((eb) => eb(eb.fn.coalesce("appointments.type", "description"), "=", type))
    .orderBy("datedAt", "desc")
    .limit(1)
    .executeTakeFirst();
  return line?.unitPriceCents ?? null;
}

export async function listUnbilled(context: Context, patientId: string): Promise<UnbilledAppointment[]> {
  await ownPatient(context, patientId);
  const all = await appointmentsToBill(context, patientId);
  const unbilled = all.filter(({ status, billedOn }) => status === "completed" && !billedOn);
  const prices = new Map<string, number | null>();
  for (const { type } of unbilled) if (!prices.has(type)) prices.set(type, await lastPriceOf(context, type));
  return unbilled.map(({ id, type, start }) => ({
    appointmentId: id,
    type,
    serviceDate: localDateAt(start, context.caller.practiceTimeZone),
    unitPriceCents: prices.get(type) ?? null,
  }));
}

async function replaceLines(context: Context, invoiceId: string, { patientId, lines }: InvoiceInput) {
  const { db, caller } = context;
  await db.deleteFrom("invoice_lines").where("invoiceId", "=", invoiceId).execute();
  const appointments = new Map((await appointmentsToBill(context, patientId)).map((row) => [row.id, row]));
  const dateOf = (appointmentId: string) => {
    const appointment = appointments.get(appointmentId);
    if (!appointment) throw new Refusal("not_found");
    if (appointment.status !== "completed" || appointment.billedOn) throw new Refusal("not_billable");
    return localDateAt(appointment.start, caller.practiceTimeZone);
  };
  const rows = lines.map(({ quantity, appointmentId = null, ...line }, position) => {
    const appointmentDate = appointmentId && dateOf(appointmentId);
    return {
      ...line,
      id: randomUUID(),
      invoiceId,
      position,
      quantityHundredths: hundredthsOf(quantity),
      serviceDate: line.serviceDate ?? appointmentDate,
      appointmentId,
    };
  });
  if (rows.length > 0) await db.insertInto("invoice_lines").values(rows).execute();
}

async function storeDraft(context: Context, id: string, input: InvoiceInput, usualBasisPoints: number) {
  const { db, caller, now } = context;
  const { patientId, dueDate, lines, taxRate = usualBasisPoints / 100 } = input;
  await ownPatient(context, patientId);
  const fields = { patientId, dueDate, taxBasisPoints: hundredthsOf(taxRate), ...totalsOf(lines, taxRate) };
  await db
    .insertInto("invoices")
    .values({ ...fields, id, practiceId: caller.practiceId, status: "draft", datedAt: now })
    .onConflict((conflict) => conflict.column("id").doUpdateSet(fields))
    .execute();
  await replaceLines(context, id, input);
  announceInvoice(context);
  return getInvoice(context, id);
}

export async function createInvoice(context: Context, input: ParsedBody<"POST /invoices">) {
  const existing = await existingRecord(context, "invoices", input.id);
  if (existing) return getInvoice(context, existing.id);
  const { defaultTaxBasisPoints } = await loadPractice(context, context.caller.practiceId);
  return storeDraft(context, input.id ?? randomUUID(), input, defaultTaxBasisPoints);
}

/** A draft always has its patient, since it is erased with them. */
export function asDraft(invoice: InvoiceRow) {
  if (invoice.status !== "draft" || !invoice.patientId) throw new Refusal("invoice_not_draft");
  return { ...invoice, patientId: invoice.patientId };
}

export async function changeInvoice(context: Context, id: string, input: ParsedBody<"PUT /invoices/:id">) {
  const draft = asDraft(await ownRecord(context, "invoices", id));
  const patientId = input.patientId ?? draft.patientId;
  return storeDraft(context, id, { ...input, patientId }, draft.taxBasisPoints);
}

export async function deleteInvoice(context: Context, id: string) {
  asDraft(await ownRecord(context, "invoices", id));
  await context.db.deleteFrom("invoices").where("id", "=", id).execute();
  announceInvoice(context);
}
