import { randomUUID } from "node:crypto";
import { mkdir, open, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import type { Readable } from "node:stream";

export const isMissingFile = (error: unknown) => (error as NodeJS.ErrnoException).code === "ENOENT";

export const makePrivateFolder = (folder: string) => mkdir(folder, { recursive: true, mode: 0o700 });

export async function syncToDisk(fileOrFolder: string) {
  // Windows cannot sync a folder or a read-only handle.
  if (process.platform === "win32") return;
  const handle = await open(fileOrFolder, "r");
  await handle.sync().finally(() => handle.close());
}

/** After a crash, the file is there whole or not at all. */
export async function writeFileDurably(file: string, content: Uint8Array | Readable) {
  const partial = `${file}.${randomUUID()}.partial`;
  await makePrivateFolder(path.dirname(file));
  try {
    await writeFile(partial, content, { mode: 0o600, flush: true });
    await rename(partial, file);
  } catch (error) {
    await rm(partial, { force: true });
    throw error;
  }
  await syncToDisk(path.dirname(file));
}
