import { randomBytes } from "node:crypto";
import { link, readdir, rename, rm } from "node:fs/promises";
import path from "node:path";
import { DAY_MS, HOUR_MS } from "../clock";
import type { Platform } from "../context";
import { isMissingFile, makePrivateFolder, syncToDisk, writeFileDurably } from "../files";

export const BACKUP_DATABASE = "practice.sqlite";

/** Pruning runs hourly, so none outlives 14 days. */
const KEPT_MS = 14 * DAY_MS - HOUR_MS;

const backupName = /^(\d{4}-\d\d-\d\d)T(\d\d)(\d\d)(\d\d)Z-[\da-f]{4}(\.partial)?$/;

/** Oldest first, unfinished ones too. */
async function backupsIn(folder: string) {
  await makePrivateFolder(folder);
  return (await readdir(folder)).sort().flatMap((name) => {
    const [, date, hour, minute, second, partial] = backupName.exec(name) ?? [];
    const takenAt = Date.parse(`${date}T${hour}:${minute}:${second}Z`);
    return date ? [{ folder: path.join(folder, name), takenAt, isFinished: !partial }] : [];
  });
}

/** A stored file never changes, so one that the last backup has is linked and takes no more room. */
async function copyMedia({ store }: Platform, folder: string, lastBackup: string | undefined) {
  await makePrivateFolder(path.join(folder, "media"));
  for (const key of await store.list("media")) {
    const file = path.join(folder, key);
    const isLinked =
      lastBackup &&
      (await link(path.join(lastBackup, key), file).then(
        () => true,
        () => false,
      ));
    if (isLinked) continue;
    const content = await store.read(key).catch((error: unknown) => {
      // Erased since it was listed.
      if (!isMissingFile(error)) throw error;
    });
    if (content) await writeFileDurably(file, content);
  }
}

/** A folder with the database, as SQLite whichever it runs on, and the media. Returns its path. */
export async function backUp(platform: Platform) {
  const { config, clock, database } = platform;
  const lastBackup = (await backupsIn(config.BACKUP_DIR)).findLast((backup) => backup.isFinished);
  const stamp = clock
    .now()
    .toISOString()
    .replace(/:|\.\d+/g, "");
  const folder = path.join(config.BACKUP_DIR, `${stamp}-${randomBytes(2).toString("hex")}`);
  const partial = `${folder}.partial`;
  await makePrivateFolder(partial);
  try {
    await database.saveCopy(path.join(partial, BACKUP_DATABASE));
    await syncToDisk(path.join(partial, BACKUP_DATABASE));
    await copyMedia(platform, partial, lastBackup?.folder);
    await rename(partial, folder);
  } finally {
    await rm(partial, { recursive: true, force: true });
  }
  await syncToDisk(config.BACKUP_DIR);
  return folder;
}

export async function pruneBackups({ config, clock }: Platform) {
  for (const { folder, takenAt, isFinished } of await backupsIn(config.BACKUP_DIR)) {
    if (clock.now().getTime() - takenAt > (isFinished ? KEPT_MS : DAY_MS))
      await rm(folder, { recursive: true });
  }
}
