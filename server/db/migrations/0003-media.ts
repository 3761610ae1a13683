import type { Kysely } from "kysely";
import { optionallyOwnedBy, ownedBy, pointsAt, primaryKey, required } from "./columns";

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createTable("media")
    .addColumn("id", "text", primaryKey)
    .addColumn("practiceId", "text", ownedBy("practices"))
    .addColumn("patientId", "text", optionallyOwnedBy("patients"))
    .addColumn("uploaderId", "text", pointsAt("users"))
    .addColumn("status", "text", required)
    .addColumn("failure", "text")
    .addColumn("mediaType", "text", required)
    .addColumn("contentType", "text", required)
    .addColumn("size", "integer", required)
    .addColumn("received", "integer", required)
    .addColumn("durationSec", "integer")
    .addColumn("attachedAt", "text")
    .addColumn("updatedAt", "text", required)
    .execute();
  for (const column of ["practiceId", "patientId", "uploaderId"]) {
    await schema.createIndex(`media_${column}`).on("media").column(column).execute();
  }

  await schema
    .createTable("notifications")
    .addColumn("id", "text", primaryKey)
    .addColumn("userId", "text", ownedBy("users"))
    .addColumn("patientId", "text", ownedBy("patients"))
    .addColumn("kind", "text", required)
    .addColumn("subjectId", "text")
    .addColumn("createdAt", "text", required)
    .execute();
  await schema
    .createIndex("notifications_user")
    .on("notifications")
    .columns(["userId", "createdAt"])
    .execute();
  await schema.createIndex("notifications_patient").on("notifications").column("patientId").execute();
}
