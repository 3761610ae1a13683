import { randomUUID } from "node:crypto";
import type { ParsedBody } from "@shared/api";
import type { Role } from "@shared/api/accounts";
import { isVideoTooLong, limits } from "@shared/limits";
import type { MediaRow } from "../db/tables/practices";
import { invalidFields, Refusal } from "../errors";
import { existingRecord, ownRecord, writeAs, type Context } from "./access";
import { chunkFolder, mediaPathFor } from "./media";
import { putChunk, storeCheckedFile } from "./uploadFiles";
import { beginSubmission, finishSubmission } from "./videos";

type UploadInput = ParsedBody<"POST /media/uploads">;

async function ownUpload(context: Context, id: string) {
  const media = await ownRecord(context, "media", id);
  if (media.uploaderId !== context.caller.userId) throw new Refusal("not_found");
  return media;
}

const offsetOf = (media: MediaRow) => ({ offset: media.received });

function mediaTypeOf(contentType: string, role: Role) {
  const [type, subtype] = contentType.toLowerCase().split("/");
  if (subtype !== undefined && (type === "image" || type === "video")) return type;
  if (type === "application" && subtype === "pdf" && role === "therapist") return "document";
  throw new Refusal("unsupported_media");
}

async function checkLimits({ platform, db, caller }: Context, input: UploadInput) {
  const mediaType = mediaTypeOf(input.contentType, caller.role);
  if (input.size > (mediaType === "video" ? limits.videoBytes : limits.imageBytes)) {
    throw new Refusal("file_too_large");
  }
  if (isVideoTooLong(input.durationSec ?? 0)) throw new Refusal("video_too_long");
  const { used } = await db
    .selectFrom("media")
    .select((eb) => eb.fn.sum<number | null>("size").as("used"))
    .where("practiceId", "=", caller.practiceId)
    .where("status", "!=", "failed")
    .executeTakeFirstOrThrow();
  if ((used ?? 0) + input.size > platform.config.STORAGE_LIMIT_GB * 1e9) throw new Refusal("storage_full");
  return mediaType;
}

export async function beginUpload(context: Context, input: UploadInput) {
  const { db, caller, now } = context;
  const id = input.id ?? randomUUID();
  if (!(await existingRecord(context, "media", input.id))) {
    await db
      .insertInto("media")
      .values({
        id,
        practiceId: caller.practiceId,
        patientId: caller.patientId,
        uploaderId: caller.userId,
        status: "uploading",
        mediaType: await checkLimits(context, input),
        contentType: input.contentType,
        size: input.size,
        received: 0,
        updatedAt: now,
      })
      .execute();
    if (input.planItemId) await beginSubmission(context, id, input.planItemId);
  }
  return { id, uploadUrl: `/media/uploads/${id}`, ...offsetOf(await ownUpload(context, id)) };
}

export async function uploadOffset(context: Context, id: string) {
  return offsetOf(await ownUpload(context, id));
}

/** The bytes are stored before the offset moves, so an acknowledged byte survives a crash. */
export async function addChunk(
  context: Context,
  id: string,
  offsetHeader: string | undefined,
  bytes: Uint8Array,
) {
  const { platform, caller } = context;
  const media = await ownUpload(context, id);
  if (!/^\d{1,12}$/.test(offsetHeader ?? "")) throw invalidFields({ "Upload-Offset": "required" });
  const offset = Number(offsetHeader);
  if (media.status !== "uploading" || offset !== media.received || bytes.length === 0) return offsetOf(media);
  if (offset + bytes.length > media.size) {
    throw new Refusal("invalid_request", { message: "The chunk goes past the announced size" });
  }
  await putChunk(platform.store, id, offset, bytes);
  return writeAs(platform, caller, "member", async (transaction) => {
    await transaction.db
      .updateTable("media")
      .set({ received: offset + bytes.length, updatedAt: transaction.now })
      .where("id", "=", id)
      .where("received", "=", offset)
      .execute();
    return uploadOffset(transaction, id);
  });
}

async function settle({ platform, caller }: Context, media: MediaRow) {
  const outcome = await storeCheckedFile(platform, media).then(
    (file) => ({ status: "ready" as const, ...file }),
    (error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
      return { status: "failed" as const, failure: error.code };
    },
  );
  await writeAs(platform, caller, "member", async (transaction) => {
    const { numUpdatedRows } = await transaction.db
      .updateTable("media")
      .set({ ...outcome, updatedAt: transaction.now })
      .where("id", "=", media.id)
      .where("status", "=", "uploading")
      .executeTakeFirstOrThrow();
    if (numUpdatedRows && outcome.status === "ready") await finishSubmission(transaction, media.id);
    transaction.afterCommit(() => platform.store.removeFolder(chunkFolder(media.id)));
  });
}

// One file at a time, so that memory stays flat however many arrive together.
let lastCheck: Promise<unknown> = Promise.resolve();

export async function completeUpload(context: Context, id: string) {
  const begun = await ownUpload(context, id);
  if (begun.status === "uploading") {
    if (begun.received < begun.size) throw new Refusal("upload_incomplete");
    const check = lastCheck.then(async () => {
      const current = await ownUpload(context, id);
      if (current.status === "uploading") await settle(context, current);
    });
    lastCheck = check.catch(() => undefined);
    await check;
  }
  const { failure, mediaType } = await ownUpload(context, id);
  if (failure) throw new Refusal(failure);
  return { mediaPath: mediaPathFor(context, id), mediaType };
}
