import type { invoiceRoutes } from "@shared/api/invoices";
import { changeInvoice, createInvoice, deleteInvoice, listUnbilled } from "../services/invoiceDrafts";
import {
  attachInvoicePdf,
  issueInvoice,
  setNextInvoiceNumber,
  settleInvoice,
} from "../services/invoiceIssue";
import { getInvoice, listInvoices, outstandingInvoices } from "../services/invoiceList";
import type { Handlers } from "./handler";

export const invoiceHandlers: Handlers<typeof invoiceRoutes> = {
  "GET /invoices": (context, { query }) => listInvoices(context, query),
  "GET /invoices/outstanding": outstandingInvoices,
  "GET /patients/:id/unbilled": (context, { params }) => listUnbilled(context, params.id),
  "POST /invoices": (context, { body }) => createInvoice(context, body),
  "GET /invoices/:id": (context, { params }) => getInvoice(context, params.id),
  "PUT /invoices/:id": (context, { params, body }) => changeInvoice(context, params.id, body),
  "DELETE /invoices/:id": (context, { params }) => deleteInvoice(context, params.id),
  "POST /invoices/:id/issue": (context, { params, body }) => issueInvoice(context, params.id, body.language),
  "POST /invoices/:id/pay": (context, { params }) => settleInvoice(context, params.id, "paid"),
  "POST /invoices/:id/void": (context, { params }) => settleInvoice(context, params.id, "void"),
  "POST /invoices/:id/pdf": (context, { params, body }) => attachInvoicePdf(context, params.id, body.pdfPath),
  "PUT /practice/invoice-number": (context, { body }) =>
    setNextInvoiceNumber(context, body.nextInvoiceNumber),
};
