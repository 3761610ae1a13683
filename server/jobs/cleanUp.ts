import { readdir, rm, stat } from "node:fs/promises";
import path from "node:path";
import { DAY_MS, HOUR_MS, shiftInstant } from "../clock";
import { inTransaction, type Platform, type SystemContext } from "../context";
import { makePrivateFolder } from "../files";
import { removeMedia } from "../services/media";
import { workFolder } from "../services/uploadFiles";
import type { Job } from "./job";

/** Long, because the device that owns the upload may be offline for weeks. */
export const ABANDONED_AFTER_MS = 30 * DAY_MS;

async function removeExpiredRows(context: SystemContext) {
  const { db, now } = context;
  await db.deleteFrom("sessions").where("expiresAt", "<", now).execute();
  await db.deleteFrom("password_resets").where("expiresAt", "<", now).execute();
  const abandoned = await db
    .selectFrom("media")
    .select("id")
    .where((eb) => eb.or([eb("attachedAt", "is", null), eb("status", "=", "uploading")]))
    .where("updatedAt", "<", shiftInstant(now, -ABANDONED_AFTER_MS))
    .execute();
  await removeMedia(
    context,
    abandoned.map(({ id }) => id),
  );
}

/** A crash between a commit and the removal of its files leaves them behind. */
export async function removeOrphanedFiles({ store, database }: Platform) {
  // Listed before the rows are read: a row always exists before its file does.
  const keys = [...(await store.list("media")), ...(await store.list("uploads"))];
  const rows = await database.db.selectFrom("media").select(["id", "status"]).execute();
  const statusById = new Map(rows.map(({ id, status }) => [id, status]));
  for (const key of keys) {
    const [folder, id = ""] = key.split("/");
    const status = statusById.get(id);
    if (!status || (folder === "uploads" && status !== "uploading")) await store.remove(key);
  }
}

async function removeStaleWork(platform: Platform) {
  await makePrivateFolder(workFolder(platform));
  for (const name of await readdir(workFolder(platform))) {
    const folder = path.join(workFolder(platform), name);
    const changedAt = (await stat(folder).catch(() => null))?.mtimeMs ?? Infinity;
    if (changedAt < platform.clock.now().getTime() - HOUR_MS)
      await rm(folder, { recursive: true, force: true });
  }
}

export const cleanUpJob: Job = {
  name: "clean-up",
  everyMs: 6 * HOUR_MS,
  async run(platform) {
    await inTransaction(platform, removeExpiredRows);
    await platform.database.clearExpiredLimits(platform.clock.now());
    await removeOrphanedFiles(platform);
    await removeStaleWork(platform);
  },
};
