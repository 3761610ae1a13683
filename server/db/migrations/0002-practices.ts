import type { Kysely } from "kysely";
import { ownedBy, pointsAt, primaryKey, required } from "./columns";

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createTable("practices")
    .addColumn("id", "text", primaryKey)
    .addColumn("ownerId", "text", (column) => pointsAt("users")(column).unique())
    .addColumn("name", "text", required)
    .addColumn("address", "text", required)
    .addColumn("taxId", "text", required)
    .addColumn("defaultTaxBasisPoints", "integer", required)
    .addColumn("currency", "text", required)
    .addColumn("invoicePrefix", "text", required)
    .addColumn("paymentDetails", "text", required)
    .addColumn("taxExemptionNote", "text", required)
    .addColumn("timeZone", "text", required)
    .addColumn("logoMediaId", "text")
    .addColumn("closedAt", "text")
    .execute();

  await schema
    .createTable("invoice_counters")
    .addColumn("practiceId", "text", ownedBy("practices"))
    .addColumn("year", "integer", required)
    .addColumn("nextNumber", "integer", required)
    .addPrimaryKeyConstraint("invoice_counters_key", ["practiceId", "year"])
    .execute();

  await schema
    .createTable("patients")
    .addColumn("id", "text", primaryKey)
    .addColumn("practiceId", "text", ownedBy("practices"))
    .addColumn("userId", "text", (column) => pointsAt("users")(column).unique())
    .addColumn("name", "text", required)
    .addColumn("birthDate", "text")
    .addColumn("phone", "text")
    .addColumn("email", "text")
    .addColumn("address", "text")
    .addColumn("diagnosisNote", "text", required)
    .addColumn("insuranceNote", "text")
    .addColumn("inviteCode", "text", (column) => column.unique())
    .addColumn("inviteExpiresAt", "text")
    .addColumn("status", "text", required)
    .addColumn("timeZone", "text", required)
    .addColumn("joinedOn", "text")
    .addColumn("linkedAt", "text")
    .addColumn("createdAt", "text", required)
    .execute();
  await schema.createIndex("patients_practice").on("patients").column("practiceId").execute();
}
