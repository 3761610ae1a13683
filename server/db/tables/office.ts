import type { AppointmentStatus } from "@shared/appointments/rules";
import type { InvoiceStatus } from "@shared/invoices/rules";

export interface AppointmentRow {
  id: string;
  practiceId: string;
  patientId: string;
  start: string;
  durationMin: number;
  type: string;
  location: string | null;
  note: string | null;
  requestNote: string | null;
  /** The patient's account, if it began as their request. */
  requestedBy: string | null;
  status: AppointmentStatus;
}

export interface InvoiceRow {
  id: string;
  practiceId: string;
  /** Null once the patient is erased. */
  patientId: string | null;
  status: InvoiceStatus;
  number: string | null;
  issueDate: string | null;
  dueDate: string | null;
  taxBasisPoints: number;
  subtotalCents: number;
  taxCents: number;
  totalCents: number;
  /** An `InvoiceSnapshot` as JSON, from the issue on. */
  snapshot: string | null;
  logoMediaId: string | null;
  pdfMediaId: string | null;
  /** When it was issued, or until then begun. Lists are ordered by it. */
  datedAt: string;
}

export interface InvoiceLineRow {
  id: string;
  invoiceId: string;
  position: number;
  description: string;
  quantityHundredths: number;
  unitPriceCents: number;
  serviceDate: string | null;
  appointmentId: string | null;
}

export interface OfficeTables {
  appointments: AppointmentRow;
  invoices: InvoiceRow;
  invoice_lines: InvoiceLineRow;
}
