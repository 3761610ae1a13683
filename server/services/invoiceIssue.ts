import type { InvoiceSnapshot } from "@shared/api/invoices";
import { localDateAt } from "@shared/dates";
import { dueDateAt, invoiceNumber } from "@shared/invoices/rules";
import type { Language } from "@shared/languages";
import type { InvoiceRow } from "../db/tables/office";
import { Refusal } from "../errors";
import { pushGateway } from "../gateways/push";
import { ownPatient, ownRecord, type Context } from "./access";
import { announce } from "./announce";
import { announceInvoice, asDraft } from "./invoiceDrafts";
import { getInvoice } from "./invoiceList";
import { recordInLedger } from "./ledger";
import { attachMedia } from "./media";
import { getPractice, loadPractice } from "./practice";

const todayOf = ({ now, caller }: Context) => localDateAt(now, caller.practiceTimeZone);
const yearOf = (context: Context) => Number(todayOf(context).slice(0, 4));

async function setCounter(context: Context, nextNumber: number) {
  const { practiceId } = context.caller;
  const year = yearOf(context);
  await context.db
    .insertInto("invoice_counters")
    .values({ practiceId, year, nextNumber })
    .onConflict((conflict) => conflict.columns(["practiceId", "year"]).doUpdateSet({ nextNumber }))
    .execute();
  recordInLedger(context, { kind: "invoice-number", id: practiceId, year, nextNumber });
  announce(context, ["GET /practice"]);
}

/** Never backwards: a number may be in use even if a restore has lost its invoice. */
export async function setNextInvoiceNumber(context: Context, nextNumber: number) {
  const practice = await getPractice(context, context.caller.practiceId);
  if (nextNumber < practice.nextInvoiceNumber) throw new Refusal("number_used");
  await setCounter(context, nextNumber);
  return { ...practice, nextInvoiceNumber: nextNumber };
}

async function update(context: Context, invoice: InvoiceRow, change: Partial<InvoiceRow>) {
  await context.db.updateTable("invoices").set(change).where("id", "=", invoice.id).execute();
  announceInvoice(context, invoice.patientId ? await ownPatient(context, invoice.patientId) : undefined);
}

export function snapshotOf(
  { name, address, taxId, paymentDetails, taxExemptionNote }: InvoiceSnapshot["practice"],
  patient: InvoiceSnapshot["patient"],
  language?: Language,
): InvoiceSnapshot {
  return {
    language: language ?? null,
    practice: { name, address, taxId, paymentDetails, taxExemptionNote },
    patient: { name: patient.name, address: patient.address },
  };
}

/** The caller's write holds the practice, so numbers are handed out one at a time. */
export async function issueInvoice(context: Context, id: string, language?: Language) {
  const { db, caller, now } = context;
  const invoice = await ownRecord(context, "invoices", id);
  if (invoice.status === "issued") return getInvoice(context, id);
  const patient = await ownPatient(context, asDraft(invoice).patientId);
  if ((await getInvoice(context, id)).lines.length === 0) throw new Refusal("invoice_empty");

  const practice = await getPractice(context, caller.practiceId);
  const issueDate = todayOf(context);
  await setCounter(context, practice.nextInvoiceNumber + 1);
  await db
    .updateTable("invoice_lines")
    .set({ serviceDate: issueDate })
    .where("invoiceId", "=", id)
    .where("serviceDate", "is", null)
    .execute();
  await update(context, invoice, {
    status: "issued",
    number: invoiceNumber(practice.invoicePrefix, yearOf(context), practice.nextInvoiceNumber),
    issueDate,
    dueDate: dueDateAt(issueDate, invoice.dueDate),
    snapshot: JSON.stringify(snapshotOf(practice, patient, language)),
    logoMediaId: (await loadPractice(context, caller.practiceId)).logoMediaId,
    datedAt: now,
  });
  if (patient.userId) {
    await pushGateway(context).notify(patient.userId, "invoice_issued", {
      patientId: patient.id,
      subjectId: id,
    });
  }
  return getInvoice(context, id);
}

export async function settleInvoice(context: Context, id: string, status: "paid" | "void") {
  const invoice = await ownRecord(context, "invoices", id);
  if (invoice.status !== status) {
    if (invoice.status !== "issued") throw new Refusal("invalid_state");
    await update(context, invoice, { status });
  }
  return getInvoice(context, id);
}

export async function attachInvoicePdf(context: Context, id: string, pdfPath: string) {
  const invoice = await ownRecord(context, "invoices", id);
  if (invoice.status === "draft") throw new Refusal("invalid_state");
  if (!invoice.pdfMediaId) {
    // It belongs to the practice rather than the patient's record, so that it outlives the record.
    const pdf = await attachMedia(context, pdfPath, { mediaType: "document" });
    await update(context, invoice, { pdfMediaId: pdf.id });
  }
  return getInvoice(context, id);
}
