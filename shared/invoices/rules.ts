import { addDays, laterOf, type CalendarDate } from "../dates";

export const invoiceStatuses = ["draft", "issued", "paid", "void"] as const;
export type InvoiceStatus = (typeof invoiceStatuses)[number];

export const DAYS_TO_PAY = 14;

export const invoiceNumber = (prefix: string, year: number, sequence: number) =>
  `${prefix}${year}${String(sequence).padStart(4, "0")}`;

/** A date that passed while the draft waited becomes the day of issue. */
export const dueDateAt = (issueDate: CalendarDate, chosen: CalendarDate | null) =>
  chosen ? laterOf(chosen, issueDate) : addDays(issueDate, DAYS_TO_PAY);
