import type { Kysely } from "kysely";
import { ownedBy, primaryKey, required } from "./columns";

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createTable("templates")
    .addColumn("id", "text", primaryKey)
    .addColumn("practiceId", "text", ownedBy("practices"))
    .addColumn("name", "text", required)
    .addColumn("version", "integer", required)
    .addColumn("items", "text", required)
    .execute();
  await schema.createIndex("templates_practice").on("templates").column("practiceId").execute();
}
