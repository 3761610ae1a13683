import type { Kysely } from "kysely";
import { ownedBy, pointsAt, primaryKey, required } from "./columns";

const indexes: [table: string, ...columns: string[]][] = [
  ["appointments", "practiceId", "start"],
  ["appointments", "practiceId", "status", "start", "patientId"],
  ["appointments", "patientId", "start"],
  ["appointments", "requestedBy"],
  ["invoices", "practiceId", "datedAt", "number"],
  ["invoices", "practiceId", "status", "datedAt", "number"],
  ["invoices", "patientId", "datedAt", "number"],
  ["invoices", "logoMediaId"],
  ["invoices", "pdfMediaId"],
  ["invoice_lines", "invoiceId", "position"],
  ["invoice_lines", "appointmentId"],
];

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createTable("appointments")
    .addColumn("id", "text", primaryKey)
    .addColumn("practiceId", "text", ownedBy("practices"))
    .addColumn("patientId", "text", ownedBy("patients"))
    .addColumn("start", "text", required)
    .addColumn("durationMin", "integer", required)
    .addColumn("type", "text", required)
    .addColumn("location", "text")
    .addColumn("note", "text")
    .addColumn("requestNote", "text")
    .addColumn("requestedBy", "text", pointsAt("users"))
    .addColumn("status", "text", required)
    .execute();

  await schema
    .createTable("invoices")
    .addColumn("id", "text", primaryKey)
    .addColumn("practiceId", "text", ownedBy("practices"))
    .addColumn("patientId", "text", pointsAt("patients"))
    .addColumn("status", "text", required)
    .addColumn("number", "text")
    .addColumn("issueDate", "text")
    .addColumn("dueDate", "text")
    .addColumn("taxBasisPoints", "integer", required)
    .addColumn("subtotalCents", "integer", required)
    .addColumn("taxCents", "integer", required)
    .addColumn("totalCents", "integer", required)
    .addColumn("snapshot", "text")
    .addColumn("logoMediaId", "text", pointsAt("media"))
    .addColumn("pdfMediaId", "text", pointsAt("media"))
    .addColumn("datedAt", "text", required)
    .addUniqueConstraint("invoices_number", ["practiceId", "number"])
    .execute();

  await schema
    .createTable("invoice_lines")
    .addColumn("id", "text", primaryKey)
    .addColumn("invoiceId", "text", ownedBy("invoices"))
    .addColumn("position", "integer", required)
    .addColumn("description", "text", required)
    .addColumn("quantityHundredths", "integer", required)
    .addColumn("unitPriceCents", "integer", required)
    .addColumn("serviceDate", "text")
    .addColumn("appointmentId", "text", pointsAt("appointments"))
    .execute();

  for (const [table, ...columns] of indexes) {
    await schema
      .createIndex([table, ...columns].join("_"))
      .on(table)
      .columns(columns)
      .execute();
  }
}
