import type { Control } from "react-hook-form";
import { z } from "zod";

import { calendarDate, id, taxRate } from "@shared/api/fields";
import { lineInput, type InvoiceLine, type UnbilledAppointment } from "@shared/api/invoices";
import type { Format } from "@shared/format";
import { amountText, parseHundredths } from "@shared/invoices/money";

const hundredths = z.string().trim().min(1).transform(parseHundredths).pipe(z.int("amount"));
const decimal = hundredths.transform((count) => count / 100);
const optionalDate = z
  .string()
  .transform((typed) => typed || null)
  .pipe(calendarDate.nullable());

const amounts = z.object({
  quantity: decimal.pipe(lineInput.shape.quantity),
  unitPriceCents: hundredths.pipe(lineInput.shape.unitPriceCents),
});

/** The contract's rules, over what was typed. */
export const invoiceForm = z.object({
  patientId: id,
  taxRate: decimal.refine((rate) => taxRate.safeParse(rate).success, "taxRate"),
  dueDate: optionalDate,
  lines: z.array(lineInput.extend({ ...amounts.shape, serviceDate: optionalDate })),
});

export type TypedInvoice = z.input<typeof invoiceForm>;
export type ParsedInvoice = z.output<typeof invoiceForm>;
export type InvoiceControl = Control<TypedInvoice, unknown, ParsedInvoice>;
type TypedLine = TypedInvoice["lines"][number];

/** For the running totals, where a line that cannot be read yet counts as nothing. */
export const amountsOf = (line: TypedLine | undefined) =>
  amounts.safeParse(line).data ?? { quantity: 0, unitPriceCents: 0 };

export const blankLine = (serviceDate: string): TypedLine => ({
  description: "",
  quantity: "1",
  unitPriceCents: "",
  serviceDate,
  appointmentId: null,
});

export const typedLine = (line: InvoiceLine, format: Format): TypedLine => ({
  description: line.description,
  quantity: format.number(line.quantity),
  unitPriceCents: amountText(line.unitPriceCents, format.language),
  serviceDate: line.serviceDate ?? "",
  appointmentId: line.appointmentId,
});

export const lineFor = (appointment: UnbilledAppointment, format: Format, unnamed: string): TypedLine => ({
  ...blankLine(appointment.serviceDate),
  description: appointment.type || unnamed,
  unitPriceCents:
    appointment.unitPriceCents === null ? "" : amountText(appointment.unitPriceCents, format.language),
  appointmentId: appointment.appointmentId,
});
