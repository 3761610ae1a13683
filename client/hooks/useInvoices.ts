import { callApi } from "@/lib/api";
import { patchById, removeById } from "@/lib/lists";
import { queueWrite, submitWrite, type WriteTo } from "@/lib/outbox";
import { defineQuery, invalidateRoutes, useApiQuery } from "@/lib/queries";
import { currentUser } from "@/lib/session";
import { queueUpload } from "@/lib/uploads";
import type { RouteInput } from "@shared/api";
import type { Invoice, InvoiceInput } from "@shared/api/invoices";
import { lineTotalOf, totalsOf } from "@shared/invoices/money";
import type { Language } from "@shared/languages";

import { knownFromLists, queuedCreate } from "./knownRecords";

export type InvoiceFilter = NonNullable<RouteInput<"GET /invoices">["query"]>;

function draftOf(write: WriteTo<"POST /invoices"> | WriteTo<"PUT /invoices/:id">): Invoice {
  const { recordId: id, body, label, result } = write;
  const taxRate = body.taxRate ?? 0;
  const lines = body.lines.map((line, index) => ({
    ...{ serviceDate: null, appointmentId: null, ...line },
    id: `${id}:${index}`,
    invoiceId: id,
    totalCents: lineTotalOf(line),
  }));
  return (
    result ?? {
      id,
      practiceId: currentUser()?.practice?.id ?? "",
      patientId: body.patientId ?? null,
      patientName: label ?? "",
      status: "draft",
      number: null,
      issueDate: null,
      dueDate: body.dueDate ?? null,
      taxRate,
      ...totalsOf(lines, taxRate),
      lines,
      snapshot: null,
      logoPath: null,
      pdfPath: null,
    }
  );
}

// An issue shows only once it is answered, since its number is the server's to give.
const changes = {
  "PUT /invoices/:id": (invoice: Invoice, write: WriteTo<"PUT /invoices/:id">) =>
    invoice.status === "draft" ? draftOf(write) : invoice,
  "POST /invoices/:id/issue": (invoice: Invoice, { result }: WriteTo<"POST /invoices/:id/issue">) =>
    result ?? invoice,
  "POST /invoices/:id/pay": (invoice: Invoice): Invoice => ({ ...invoice, status: "paid" }),
  "POST /invoices/:id/void": (invoice: Invoice): Invoice => ({ ...invoice, status: "void" }),
};

type Change<Write> = (invoice: Invoice, write: Write) => Invoice;

const matches = (invoice: Invoice, { patientId, status }: InvoiceFilter = {}) =>
  (!patientId || invoice.patientId === patientId) && (!status || invoice.status === status);

const inList =
  <Write extends { recordId: string }>(change: Change<Write>) =>
  (list: Invoice[], write: Write, { query }: { query?: InvoiceFilter }) =>
    patchById(list, write.recordId, (invoice) => change(invoice, write)).filter((invoice) =>
      matches(invoice, query),
    );

const alone =
  <Write extends { recordId: string }>(change: Change<Write>) =>
  (invoice: Invoice, write: Write) =>
    write.recordId === invoice.id ? change(invoice, write) : invoice;

const invoicesQuery = defineQuery("GET /invoices", {
  whenUnknown: () => [],
  pending: {
    "POST /invoices": (list, write, { query }) =>
      list.some(({ id }) => id === write.recordId) || !matches(draftOf(write), query)
        ? list
        : [draftOf(write), ...list],
    "DELETE /invoices/:id": (list, { params }) => removeById(list, params.id),
    "PUT /invoices/:id": inList(changes["PUT /invoices/:id"]),
    "POST /invoices/:id/issue": inList(changes["POST /invoices/:id/issue"]),
    "POST /invoices/:id/pay": inList(changes["POST /invoices/:id/pay"]),
    "POST /invoices/:id/void": inList(changes["POST /invoices/:id/void"]),
  },
});

const invoiceQuery = defineQuery("GET /invoices/:id", {
  whenUnknown: ({ params }) => {
    const create = queuedCreate("POST /invoices", params.id);
    return knownFromLists<Invoice>("GET /invoices", params.id) ?? (create && draftOf(create));
  },
  pending: {
    "PUT /invoices/:id": alone(changes["PUT /invoices/:id"]),
    "POST /invoices/:id/issue": alone(changes["POST /invoices/:id/issue"]),
    "POST /invoices/:id/pay": alone(changes["POST /invoices/:id/pay"]),
    "POST /invoices/:id/void": alone(changes["POST /invoices/:id/void"]),
  },
});

const outstandingQuery = defineQuery("GET /invoices/outstanding");

const without = <Entry extends { appointmentId: string }>(
  list: Entry[],
  { body }: { body: Pick<InvoiceInput, "lines"> },
) => list.filter((entry) => !body.lines.some((line) => line.appointmentId === entry.appointmentId));

const unbilledQuery = defineQuery("GET /patients/:id/unbilled", {
  whenUnknown: () => [],
  pending: { "POST /invoices": without, "PUT /invoices/:id": without },
});

/** Newest first. A patient gets their own. */
export const useInvoices = (filter: InvoiceFilter) =>
  useApiQuery(invoicesQuery, { query: filter }, { keepPrevious: true });

export const useInvoice = (id: string) => useApiQuery(invoiceQuery, { params: { id } });

export const useOutstanding = () => useApiQuery(outstandingQuery);

export const useUnbilled = (id: string) =>
  useApiQuery(unbilledQuery, { params: { id } }, { enabled: id !== "" });

type Named = Pick<Invoice, "id" | "patientName">;

const named = ({ patientName }: Named) => ({ label: patientName, replaceFailed: true });

export const createInvoice = (draft: Named, body: InvoiceInput) =>
  submitWrite("POST /invoices", { body: { ...body, id: draft.id } }, named(draft));

export const changeInvoice = (draft: Named, body: InvoiceInput) =>
  submitWrite("PUT /invoices/:id", { params: { id: draft.id }, body }, named(draft));

export const deleteInvoice = (draft: Named) =>
  submitWrite("DELETE /invoices/:id", { params: { id: draft.id } }, named(draft));

export const issueInvoice = (draft: Named, language: Language) =>
  submitWrite("POST /invoices/:id/issue", { params: { id: draft.id }, body: { language } }, named(draft));

export const settleInvoice = (invoice: Named, step: "pay" | "void") =>
  submitWrite(`POST /invoices/:id/${step}`, { params: { id: invoice.id } }, named(invoice));

/** Takes over the file. */
export async function keepInvoicePdf({ id, patientName }: Named, uri: string) {
  const file = { uri, mediaType: "document", contentType: "application/pdf" } as const;
  const pdfPath = await queueUpload(file, { label: patientName });
  // Under its own name, so that marking the invoice paid never waits for the upload.
  await queueWrite(
    "POST /invoices/:id/pdf",
    { params: { id }, body: { pdfPath } },
    { recordId: pdfPath, disposable: true },
  );
}

export async function setNextInvoiceNumber(nextInvoiceNumber: number) {
  await callApi("PUT /practice/invoice-number", { body: { nextInvoiceNumber } });
  await invalidateRoutes(["GET /practice"]);
}
