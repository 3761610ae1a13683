import { sql, type Kysely } from "kysely";
import { ownedBy, primaryKey, required } from "./columns";

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createTable("plans")
    .addColumn("id", "text", primaryKey)
    .addColumn("practiceId", "text", required)
    .addColumn("patientId", "text", ownedBy("patients"))
    .addColumn("name", "text", required)
    .addColumn("startDate", "text", required)
    .addColumn("endDate", "text")
    .addColumn("activatedOn", "text")
    .addColumn("closedOn", "text")
    .addColumn("countsUntil", "text")
    .addColumn("version", "integer", required)
    .addColumn("updatedAt", "text", required)
    .addColumn("revisions", "text", required)
    .addColumn("items", "text", required)
    .execute();
  await schema.createIndex("plans_patient").on("plans").column("patientId").execute();
  await schema.createIndex("plans_counting").on("plans").columns(["practiceId", "countsUntil"]).execute();

  await schema
    .createTable("plan_items")
    .addColumn("id", "text", primaryKey)
    .addColumn("planId", "text", ownedBy("plans"))
    .addColumn("practiceId", "text", required)
    .addColumn("patientId", "text", required)
    .addColumn("exerciseId", "text", required)
    .execute();
  await schema.createIndex("plan_items_plan").on("plan_items").column("planId").execute();
  await schema.createIndex("plan_items_patient").on("plan_items").column("patientId").execute();

  await schema
    .createTable("plan_versions")
    .addColumn("planId", "text", ownedBy("plans"))
    .addColumn("version", "integer", required)
    .addColumn("savedAt", "text", required)
    .addColumn("requestHash", "text")
    .addColumn("changes", "text", required)
    .addPrimaryKeyConstraint("plan_versions_key", ["planId", "version"])
    .execute();

  await schema
    .createTable("last_doses")
    .addColumn("practiceId", "text", ownedBy("practices"))
    .addColumn("exerciseId", "text", required)
    .addColumn("dose", "text", required)
    .addColumn("usedAt", "text", required)
    .addPrimaryKeyConstraint("last_doses_key", ["practiceId", "exerciseId"])
    .execute();

  await schema
    .createTable("completions")
    .addColumn("id", "text", primaryKey)
    .addColumn("practiceId", "text", required)
    .addColumn("patientId", "text", ownedBy("patients"))
    .addColumn("planItemId", "text", required)
    .addColumn("completedAt", "text", required)
    .addColumn("localDate", "text", required)
    .addColumn("painScore", "integer")
    .addColumn("comment", "text")
    .addColumn("effort", "text")
    .addColumn("skipReason", "text")
    .addColumn("byTherapist", "integer", required)
    .addColumn("undoneAt", "text")
    .addColumn("changedAt", "text", required)
    .execute();
  const index = (name: string, columns: string[]) =>
    schema.createIndex(name).on("completions").columns(columns);
  const standing = (name: string, columns: string[]) =>
    index(name, columns).where(sql.ref("undoneAt"), "is", null);
  await index("completions_patient", ["patientId", "changedAt"]).execute();
  await standing("completions_done", ["patientId", "localDate", "planItemId"])
    .where(sql.ref("skipReason"), "is", null)
    .execute();
  await standing("completions_pain", ["patientId", "localDate", "painScore"])
    .where("painScore", "is not", null)
    .execute();
  await standing("completions_comments", ["practiceId", "changedAt"])
    .where(sql.ref("comment"), "is not", null)
    .execute();

  await schema
    .createTable("patient_syncs")
    .addColumn("patientId", "text", (column) => ownedBy("patients")(column).primaryKey())
    .addColumn("syncedAt", "text", required)
    .execute();
}
