import { randomUUID } from "node:crypto";
import type { Insertable } from "kysely";
import { addDays, datesBetween, daysBetween, instantAt, localDateAt, weekdayOf } from "@shared/dates";
import { totalsOf } from "@shared/invoices/money";
import { dueDateAt, invoiceNumber } from "@shared/invoices/rules";
import type { Tables } from "../db/tables";
import type { AppointmentRow, InvoiceLineRow, InvoiceRow } from "../db/tables/office";
import type { Context, Therapist } from "../services/access";
import { snapshotOf } from "../services/invoiceIssue";
import { getPractice } from "../services/practice";
import type { Random } from "./random";

const treatments = [
  { type: "Physiotherapy", durationMin: 30, unitPriceCents: 3850 },
  { type: "Manual therapy", durationMin: 30, unitPriceCents: 4500 },
  { type: "Lymphatic drainage", durationMin: 40, unitPriceCents: 5200 },
];
const slots = "08:00 08:40 09:20 10:00 10:40 11:20 12:00 13:20 14:00 14:40 15:20 16:00 16:40 17:20".split(
  " ",
);
const VISITS_PER_INVOICE = 4;
const ROWS_PER_INSERT = 1000;

async function insertAll<Name extends keyof Tables>(
  { db }: Context,
  table: Name,
  rows: Insertable<Tables[Name]>[],
) {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await db
      .insertInto(table)
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      .execute();
  }
}

/** A calendar that reaches this many days back and two weeks ahead, and its invoices, inserted in bulk. */
export async function fillOffice(context: Context<Therapist>, days: number, random: Random) {
  const { db, now } = context;
  const { practiceId, timeZone } = context.caller;
  const today = localDateAt(now, timeZone);
  const practice = await getPractice(context, practiceId);
  const listed = await db
    .selectFrom("patients")
    .select(["id", "name", "address"])
    .where("practiceId", "=", practiceId)
    .orderBy("email")
    .execute();
  const patients = listed.map((patient) => ({
    ...patient,
    unbilled: [] as Omit<InvoiceLineRow, "invoiceId">[],
  }));
  const appointments: AppointmentRow[] = [];
  const invoices: InvoiceRow[] = [];
  const lines: InvoiceLineRow[] = [];
  const nextNumbers = new Map<number, number>();

  function bill(patient: (typeof patients)[number], issueDate: string, datedAt: string) {
    const id = randomUUID();
    const year = Number(issueDate.slice(0, 4));
    const sequence = nextNumbers.get(year) ?? 1;
    const billed = patient.unbilled.splice(0);
    nextNumbers.set(year, sequence + 1);
    lines.push(...billed.map((line) => ({ ...line, invoiceId: id })));
    invoices.push({
      id,
      practiceId,
      patientId: patient.id,
      status: daysBetween(issueDate, today) > random.between(3, 25) ? "paid" : "issued",
      number: invoiceNumber(practice.invoicePrefix, year, sequence),
      issueDate,
      dueDate: dueDateAt(issueDate, null),
      taxBasisPoints: 0,
      ...totalsOf(
        billed.map(({ unitPriceCents }) => ({ quantity: 1, unitPriceCents })),
        0,
      ),
      snapshot: JSON.stringify(snapshotOf(practice, patient)),
      logoMediaId: null,
      pdfMediaId: null,
      datedAt,
    });
  }

  const workdays = datesBetween(addDays(today, -days), addDays(today, 14)).filter(
    (date) => weekdayOf(date) <= 5,
  );
  for (const date of workdays) {
    for (const time of slots.filter(() => random.chance(patients.length / 60))) {
      const patient = random.pick(patients);
      const { unitPriceCents, ...treatment } = random.pick(treatments);
      const start = instantAt(date, time, timeZone);
      const comingStatus = date === workdays.at(-1) && random.chance(0.2) ? "requested" : "scheduled";
      const status = start > now ? comingStatus : random.chance(0.05) ? "no_show" : "completed";
      const id = randomUUID();
      const blanks = { location: null, note: null, requestNote: null, requestedBy: null };
      appointments.push({ id, practiceId, patientId: patient.id, start, status, ...treatment, ...blanks });
      if (status !== "completed") continue;
      const count = patient.unbilled.push({
        id: randomUUID(),
        position: patient.unbilled.length,
        description: treatment.type,
        quantityHundredths: 100,
        unitPriceCents,
        serviceDate: date,
        appointmentId: id,
      });
      if (count === VISITS_PER_INVOICE) bill(patient, date, start);
    }
  }

  await insertAll(context, "appointments", appointments);
  await insertAll(context, "invoices", invoices);
  await insertAll(context, "invoice_lines", lines);
  const counters = [...nextNumbers].map(([year, nextNumber]) => ({ practiceId, year, nextNumber }));
  await insertAll(context, "invoice_counters", counters);
}
