import type { ParsedQuery } from "@shared/api";
import type { Invoice, InvoiceLine, InvoiceSnapshot } from "@shared/api/invoices";
import { lineTotalOf } from "@shared/invoices/money";
import { found } from "../errors";
import { ownPatient, type Context } from "./access";
import { mediaPathFor } from "./media";

type Filter = ParsedQuery<"GET /invoices"> & { id?: string };

function visibleInvoices({ db, caller }: Context, { id, patientId, status }: Filter) {
  let query = db.selectFrom("invoices").where("invoices.practiceId", "=", caller.practiceId);
  const owner = caller.patientId ?? patientId;
  if (owner) query = query.where("invoices.patientId", "=", owner);
  if (caller.role === "patient") query = query.where("invoices.status", "!=", "draft");
  if (status) query = query.where("invoices.status", "=", status);
  if (id) query = query.where("invoices.id", "=", id);
  return query;
}

const IDS_PER_QUERY = 1000;

async function linesByInvoice({ db }: Context, invoiceIds: string[]) {
  const lines = new Map(invoiceIds.map((id) => [id, [] as InvoiceLine[]]));
  for (let start = 0; start < invoiceIds.length; start += IDS_PER_QUERY) {
    const rows = await db
      .selectFrom("invoice_lines")
      .select(["id", "invoiceId", "description", "quantityHundredths", "unitPriceCents"])
      .select(["serviceDate", "appointmentId"])
      .where("invoiceId", "in", invoiceIds.slice(start, start + IDS_PER_QUERY))
      .orderBy("position")
      .execute();
    for (const { quantityHundredths, ...row } of rows) {
      const line = { ...row, quantity: quantityHundredths / 100 };
      lines.get(row.invoiceId)?.push({ ...line, totalCents: lineTotalOf(line) });
    }
  }
  return lines;
}

async function selectInvoices(context: Context, filter: Filter): Promise<Invoice[]> {
  const rows = await visibleInvoices(context, filter)
    .leftJoin("patients", "patients.id", "invoices.patientId")
    .select(["invoices.id", "invoices.practiceId", "patientId", "patients.name as patientName"])
    .select(["invoices.status", "number", "issueDate", "dueDate", "taxBasisPoints", "snapshot"])
    .select(["subtotalCents", "taxCents", "totalCents", "logoMediaId", "pdfMediaId"])
    .orderBy("datedAt", "desc")
    .orderBy("number", "desc")
    .$if(filter.limit !== undefined, (query) => query.limit(filter.limit ?? 0))
    .execute();
  const lines = await linesByInvoice(
    context,
    rows.map(({ id }) => id),
  );
  return rows.map(({ taxBasisPoints, logoMediaId, pdfMediaId, ...row }) => {
    const snapshot = row.snapshot ? (JSON.parse(row.snapshot) as InvoiceSnapshot) : null;
    return {
      ...row,
      patientName: snapshot?.patient.name ?? row.patientName ?? "",
      taxRate: taxBasisPoints / 100,
      lines: lines.get(row.id) ?? [],
      snapshot,
      logoPath: logoMediaId && mediaPathFor(context, logoMediaId),
      pdfPath: pdfMediaId && mediaPathFor(context, pdfMediaId),
    };
  });
}

export async function listInvoices(context: Context, filter: ParsedQuery<"GET /invoices">) {
  if (filter.patientId) await ownPatient(context, filter.patientId);
  return selectInvoices(context, filter);
}

export async function getInvoice(context: Context, id: string) {
  return found((await selectInvoices(context, { id }))[0]);
}

export async function outstandingInvoices(context: Context) {
  const { count, totalCents } = await visibleInvoices(context, { status: "issued" })
    .select(({ fn }) => [
      fn.countAll<number>().as("count"),
      fn.sum<number | null>("totalCents").as("totalCents"),
    ])
    .executeTakeFirstOrThrow();
  return { count, totalCents: totalCents ?? 0 };
}
