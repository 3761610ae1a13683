import { randomUUID } from "node:crypto";
import type { ParsedBody, ParsedQuery } from "@shared/api";
import type { Role } from "@shared/api/accounts";
import type { Chat, Message } from "@shared/api/messages";
import { limits } from "@shared/limits";
import type { MessageRow } from "../db/tables/conversations";
import type { PatientRow } from "../db/tables/practices";
import { invalidFields, Refusal } from "../errors";
import { pushGateway } from "../gateways/push";
import { ownPatient, ownRows, type Context } from "./access";
import { announce, announceToUsers } from "./announce";
import { attachMedia, mediaPathFor } from "./media";

const otherSide = (role: Role): Role => (role === "patient" ? "therapist" : "patient");

function threadOf(context: Context, named: string | undefined) {
  const patientId = named ?? context.caller.patientId;
  if (!patientId) throw invalidFields({ patientId: "required" });
  return ownPatient(context, patientId);
}

const membersOf = ({ caller }: Context, patient: PatientRow) =>
  patient.userId && patient.status === "active" ? [caller.therapistId, patient.userId] : [caller.therapistId];

function withUnsignedPath({ practiceId: _practiceId, mediaId, ...fields }: MessageRow): Message {
  return { ...fields, mediaPath: mediaId && `/media/files/${mediaId}` };
}

function messageFor(context: Context, row: MessageRow): Message {
  return { ...withUnsignedPath(row), mediaPath: row.mediaId && mediaPathFor(context, row.mediaId) };
}

export async function listMessages(context: Context, { patientId, before }: ParsedQuery<"GET /messages">) {
  const patient = await threadOf(context, patientId);
  const rows = await context.db
    .selectFrom("messages")
    .selectAll()
    .where("patientId", "=", patient.id)
    .$if(before !== undefined, (query) => query.where("position", "<", before ?? 0))
    .orderBy("position", "desc")
    .limit(limits.messagePage)
    .execute();
  return rows.reverse().map((row) => messageFor(context, row));
}

/** How many messages the caller has not read, by patient. */
export async function unreadCounts({ db, caller }: Context, patientId?: string) {
  const rows = await db
    .selectFrom("messages")
    .select((eb) => ["patientId", eb.fn.countAll<number>().as("count")])
    .where((eb) => eb.and({ ...(patientId && { patientId }), ...ownRows(caller) }))
    .where("readAt", "is", null)
    .where("senderRole", "=", otherSide(caller.role))
    .groupBy("patientId")
    .execute();
  return new Map(rows.map((row) => [row.patientId, row.count]));
}

const PREVIEW_LENGTH = 120;

export async function listChats(context: Context): Promise<Chat[]> {
  const { db, caller } = context;
  const lastOfEach = db
    .selectFrom("patients")
    .select((eb) =>
      eb
        .selectFrom("messages as last")
        .select("last.id")
        .whereRef("last.patientId", "=", "patients.id")
        .orderBy("last.position", "desc")
        .limit(1)
        .as("id"),
    )
    .where("patients.practiceId", "=", caller.practiceId)
    .$if(caller.patientId !== null, (query) => query.where("patients.id", "=", caller.patientId));
  const rows = await db
    .selectFrom("messages")
    .innerJoin("patients as owner", "owner.id", "messages.patientId")
    .select(["patientId", "owner.name as patientName", "senderRole", "text", "mediaType", "sentAt"])
    .where("messages.id", "in", lastOfEach)
    .orderBy("sentAt", "desc")
    .execute();
  const unread = await unreadCounts(context);
  return rows.map(({ patientId, patientName, text, ...last }) => ({
    patientId,
    patientName,
    unread: unread.get(patientId) ?? 0,
    lastMessage: {
      ...last,
      text: text && [...text.slice(0, 2 * PREVIEW_LENGTH)].slice(0, PREVIEW_LENGTH).join(""),
    },
  }));
}

function announceUnread(context: Context, patient: PatientRow, readerRole: Role) {
  announceToUsers(context, membersOf(context, patient), { routes: ["GET /chats"] });
  if (readerRole !== "therapist") return;
  announce(context, ["GET /patients", "GET /patients/:id"], { id: patient.id, userId: null });
}

async function deliver(context: Context, patient: PatientRow, row: MessageRow) {
  const members = membersOf(context, patient);
  context.afterCommit(() => context.platform.live.emit(members, "message:new", withUnsignedPath(row)));
  // A link is signed for one sign-in, so each device fetches its own.
  if (row.mediaId) announceToUsers(context, members, { routes: ["GET /messages"], patientId: patient.id });
  announceUnread(context, patient, otherSide(row.senderRole));
  const recipientId = members.find((userId) => userId !== row.senderId);
  if (recipientId) await pushGateway(context).notify(recipientId, "message", { patientId: patient.id });
}

/** The transaction holds the practice, so two messages never take the same position. */
export async function sendMessage(context: Context, input: ParsedBody<"POST /messages">) {
  const { db, caller, now } = context;
  const patient = await threadOf(context, input.patientId);
  const repeated = await db
    .selectFrom("messages")
    .selectAll()
    .where("senderId", "=", caller.userId)
    .where("clientId", "=", input.clientId)
    .executeTakeFirst();
  if (repeated && repeated.patientId !== patient.id) throw invalidFields({ clientId: "invalid" });
  if (repeated) return messageFor(context, repeated);
  if (patient.status === "archived") throw new Refusal("patient_archived");

  const media = input.mediaPath
    ? await attachMedia(context, input.mediaPath, { patientId: patient.id })
    : null;
  const last = await db
    .selectFrom("messages")
    .select("position")
    .where("patientId", "=", patient.id)
    .orderBy("position", "desc")
    .limit(1)
    .executeTakeFirst();
  const row: MessageRow = {
    id: randomUUID(),
    practiceId: caller.practiceId,
    patientId: patient.id,
    position: (last?.position ?? 0) + 1,
    senderId: caller.userId,
    senderRole: caller.role,
    clientId: input.clientId,
    text: input.text ?? null,
    mediaId: media?.id ?? null,
    mediaType: media ? (media.mediaType === "video" ? "video" : "image") : null,
    sentAt: now,
    readAt: null,
  };
  await db.insertInto("messages").values(row).execute();
  await deliver(context, patient, row);
  return messageFor(context, row);
}

export async function markMessagesRead(
  context: Context,
  { patientId, upTo }: ParsedBody<"POST /messages/read">,
) {
  const { db, caller, now } = context;
  const patient = await threadOf(context, patientId);
  const { numUpdatedRows } = await db
    .updateTable("messages")
    .set({ readAt: now })
    .where("practiceId", "=", caller.practiceId)
    .where("readAt", "is", null)
    .where("senderRole", "=", otherSide(caller.role))
    .where("patientId", "=", patient.id)
    .where("position", "<=", upTo)
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) return;
  const mark = { patientId: patient.id, readerRole: caller.role, upTo, readAt: now };
  context.afterCommit(() => context.platform.live.emit(membersOf(context, patient), "message:read", mark));
  announceUnread(context, patient, caller.role);
}
