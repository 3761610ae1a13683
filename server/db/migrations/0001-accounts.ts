import type { Kysely } from "kysely";
import { ownedBy, primaryKey, required } from "./columns";

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createTable("users")
    .addColumn("id", "text", primaryKey)
    .addColumn("role", "text", required)
    .addColumn("email", "text", (column) => column.notNull().unique())
    .addColumn("displayName", "text", required)
    .addColumn("passwordHash", "text", required)
    .addColumn("mutedNotifications", "text", required)
    .addColumn("privacyAcceptedAt", "text", required)
    .addColumn("createdAt", "text", required)
    .addColumn("deletionRequestedAt", "text")
    .execute();

  await schema
    .createTable("sessions")
    .addColumn("id", "text", primaryKey)
    .addColumn("userId", "text", ownedBy("users"))
    .addColumn("salt", "text", required)
    .addColumn("generation", "integer", required)
    .addColumn("expiresAt", "text", required)
    .execute();
  await schema.createIndex("sessions_user").on("sessions").column("userId").execute();

  await schema
    .createTable("password_resets")
    .addColumn("userId", "text", (column) => ownedBy("users")(column).primaryKey())
    .addColumn("codeHash", "text", required)
    .addColumn("expiresAt", "text", required)
    .execute();

  await schema
    .createTable("device_tokens")
    .addColumn("token", "text", primaryKey)
    .addColumn("userId", "text", ownedBy("users"))
    .addColumn("platform", "text", required)
    .execute();
  await schema.createIndex("device_tokens_user").on("device_tokens").column("userId").execute();

  await schema.createTable("erased_ids").addColumn("id", "text", primaryKey).execute();

  await schema
    .createTable("job_runs")
    .addColumn("name", "text", primaryKey)
    .addColumn("dueAt", "text", required)
    .execute();
}
