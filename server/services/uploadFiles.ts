import { randomUUID } from "node:crypto";
import { rm, stat, writeFile } from "node:fs/promises";
import path from "node:path";
import type { Platform } from "../context";
import type { MediaRow } from "../db/tables/practices";
import { makePrivateFolder } from "../files";
import type { MediaStore } from "../gateways/mediaStore";
import { chunkFolder, fileKey } from "./media";
import { checkedPdf, cleanImage, cleanVideo } from "./mediaCheck";

// Chunks wait in the store, so an upload begun on one server process can end on another.

export const workFolder = ({ config }: Platform) => path.join(config.DATA_DIR, "work");

export function putChunk(store: MediaStore, mediaId: string, offset: number, bytes: Uint8Array) {
  return store.put(`${chunkFolder(mediaId)}/${offset}-${bytes.length}`, bytes);
}

/** Chunks overlap when one was stored but not acknowledged, and sent again in another size. */
async function* joinedChunks(store: MediaStore, media: MediaRow) {
  const chunks = (await store.list(chunkFolder(media.id))).map((key) => {
    const [offset = 0, length = 0] = path.posix.basename(key).split("-").map(Number);
    return { key, offset, length };
  });
  let position = 0;
  for (const { key, offset, length } of chunks.sort((a, b) => a.offset - b.offset)) {
    if (offset > position || offset + length <= position) continue;
    yield* await store.read(key, { start: position - offset, end: length - 1 });
    position = offset + length;
  }
  if (position !== media.size) throw new Error("The store lacks part of an upload");
}

export async function storeCheckedFile(platform: Platform, media: MediaRow) {
  const { store } = platform;
  const folder = path.join(workFolder(platform), randomUUID());
  const [received, cleaned] = [path.join(folder, "received"), path.join(folder, "cleaned")];
  await makePrivateFolder(folder);
  try {
    await writeFile(received, joinedChunks(store, media));
    if (media.mediaType === "image") {
      const { bytes, contentType } = await cleanImage(received);
      await store.put(fileKey(media.id), bytes);
      return { contentType, size: bytes.length };
    }
    if (media.mediaType === "document") {
      await store.put(fileKey(media.id), await checkedPdf(received));
      return { contentType: "application/pdf" };
    }
    const video = await cleanVideo(received, cleaned);
    await store.putFile(fileKey(media.id), cleaned);
    return { ...video, size: (await stat(cleaned)).size };
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
