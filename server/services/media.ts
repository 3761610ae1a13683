import { HOUR_MS } from "../clock";
import type { SystemContext } from "../context";
import type { MediaRow } from "../db/tables/practices";
import { found, Refusal } from "../errors";
import { sign, signaturesMatch } from "../secret";
import { loadAccount, type Account, type Context } from "./access";

export const fileKey = (mediaId: string) => `media/${mediaId}`;
export const chunkFolder = (mediaId: string) => `uploads/${mediaId}`;

/**
 * A link for this caller alone, to a file that they were just found to be allowed to see. It stays the same
 * within the hour, so that it can be cached, and lasts one to two hours.
 */
export function mediaPathFor({ platform, caller, now }: Context<Account>, mediaId: string) {
  const expires = (Math.floor(Date.parse(now) / HOUR_MS) + 2) * HOUR_MS;
  const signature = sign(
    platform.secret,
    "media",
    mediaId,
    caller.sessionId,
    caller.patientId ?? "",
    expires,
  );
  return `/media/files/${mediaId}?ticket=${caller.sessionId}.${expires}.${signature}`;
}

/** A link dies with the sign-in that it was made for, and when that account is unlinked. */
export async function mediaForTicket({ platform, db, now }: SystemContext, mediaId: string, ticket = "") {
  const [, sessionId, expires = "", signature] = /^([\da-f-]{36})\.(\d+)\.(.+)$/.exec(ticket) ?? [];
  if (!sessionId) throw new Refusal("not_found");
  const viewer = await loadAccount(db, sessionId);
  const expected = sign(platform.secret, "media", mediaId, sessionId, viewer.patientId ?? "", expires);
  if (!signaturesMatch(expected, signature)) throw new Refusal("not_found");
  if (Number(expires) <= Date.parse(now)) throw new Refusal("link_expired");
  const query = db.selectFrom("media").selectAll().where("id", "=", mediaId).where("status", "=", "ready");
  return found(await query.executeTakeFirst());
}

/**
 * Puts the caller's own finished upload to use. With `patientId` it becomes part of that patient's record;
 * a file never moves from one record to another, so erasing one takes nothing from the next.
 */
export async function attachMedia(
  { db, caller, now }: Context<Account>,
  mediaPath: string,
  use: { patientId?: string; mediaType?: MediaRow["mediaType"] } = {},
) {
  const id = /\/media\/files\/([\da-f-]{36})(\?|$)/.exec(mediaPath)?.[1] ?? "";
  const patientId = use.patientId ?? null;
  const query = db
    .selectFrom("media")
    .selectAll()
    .where("id", "=", id)
    .where("uploaderId", "=", caller.userId);
  const media = found(await query.executeTakeFirst());
  if ((media.attachedAt || media.patientId) && media.patientId !== patientId) throw new Refusal("not_found");
  if (media.status !== "ready") throw new Refusal(media.failure ?? "upload_incomplete");
  const allowed = use.mediaType ? [use.mediaType] : ["image", "video"];
  if (!allowed.includes(media.mediaType)) throw new Refusal("unsupported_media");
  await db
    .updateTable("media")
    .set({ patientId, attachedAt: media.attachedAt ?? now })
    .where("id", "=", id)
    .execute();
  return media;
}

export async function removeMedia({ platform, db, afterCommit }: SystemContext, mediaIds: string[]) {
  for (const id of mediaIds) {
    await db.deleteFrom("media").where("id", "=", id).execute();
    afterCommit(() => platform.store.remove(fileKey(id)));
    afterCommit(() => platform.store.removeFolder(chunkFolder(id)));
  }
}
