import type { Kysely } from "kysely";
import { ownedBy, pointsAt, primaryKey, required } from "./columns";

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createTable("exercises")
    .addColumn("id", "text", primaryKey)
    .addColumn("practiceId", "text", ownedBy("practices"))
    .addColumn("content", "text", required)
    .addColumn("mediaId", "text", pointsAt("media"))
    .addColumn("demoOf", "text")
    .addColumn("createdAt", "text", required)
    .addColumn("deletedAt", "text")
    .execute();
  await schema.createIndex("exercises_practice").on("exercises").column("practiceId").execute();
  await schema.createIndex("exercises_media").on("exercises").column("mediaId").execute();

  await schema
    .createTable("favourite_exercises")
    .addColumn("practiceId", "text", ownedBy("practices"))
    .addColumn("exerciseId", "text", required)
    .addPrimaryKeyConstraint("favourite_exercises_key", ["practiceId", "exerciseId"])
    .execute();
}
