import { sql, type Kysely } from "kysely";
import { optionallyOwnedBy, ownedBy, primaryKey, required } from "./columns";

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createTable("messages")
    .addColumn("id", "text", primaryKey)
    .addColumn("practiceId", "text", ownedBy("practices"))
    .addColumn("patientId", "text", ownedBy("patients"))
    .addColumn("position", "integer", required)
    .addColumn("senderId", "text", required)
    .addColumn("senderRole", "text", required)
    .addColumn("clientId", "text", required)
    .addColumn("text", "text")
    .addColumn("mediaId", "text", optionallyOwnedBy("media"))
    .addColumn("mediaType", "text")
    .addColumn("sentAt", "text", required)
    .addColumn("readAt", "text")
    .addUniqueConstraint("messages_position", ["patientId", "position"])
    .addUniqueConstraint("messages_client", ["senderId", "clientId"])
    .execute();
  // Unread messages are counted and marked without reading the read ones.
  await schema
    .createIndex("messages_unread")
    .on("messages")
    .columns(["practiceId", "readAt", "senderRole", "patientId"])
    .execute();
  await schema
    .createIndex("messages_media")
    .on("messages")
    .column("mediaId")
    .where(sql.ref("mediaId"), "is not", null)
    .execute();

  await schema
    .createTable("video_submissions")
    .addColumn("id", "text", (column) => ownedBy("media")(column).primaryKey())
    .addColumn("practiceId", "text", ownedBy("practices"))
    .addColumn("patientId", "text", ownedBy("patients"))
    .addColumn("planItemId", "text", required)
    .addColumn("exerciseId", "text", required)
    .addColumn("dose", "text")
    .addColumn("rating", "integer")
    .addColumn("feedback", "text")
    .addColumn("createdAt", "text", required)
    .addColumn("reviewedAt", "text")
    .execute();
  await schema
    .createIndex("video_submissions_waiting")
    .on("video_submissions")
    .columns(["practiceId", "reviewedAt"])
    .execute();
  await schema.createIndex("video_submissions_patient").on("video_submissions").column("patientId").execute();
}
