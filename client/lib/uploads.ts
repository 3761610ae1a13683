import { create } from "zustand";

import { limits } from "@shared/limits";

import { ApiError, callApi } from "./api";
import { uploadFiles } from "./device/uploadFiles";
import { newId } from "./ids";
import { uploadedPath } from "./mediaPaths";
import { queueWrite } from "./outbox";
import { findWrite } from "./outbox/store";
import { uploadRoute, type Write, type WriteTo } from "./outbox/write";
import { checkLimits, type FileToUpload } from "./pickedMedia";

const completeTimeoutMs = 120_000;

const useProgress = create<Record<string, number>>(() => ({}));

/** The share of a file that the server holds, from 0 to 1. */
export const useUploadProgress = (uploadId: string | undefined) =>
  useProgress((progress) => progress[uploadId ?? ""] ?? 0);

/** Returns the file's `mediaPath` at once. A write that names this path waits for the upload. */
export async function queueUpload(
  media: FileToUpload,
  options: { planItemId?: string; label?: string } = {},
) {
  checkLimits(media);
  const id = newId();
  try {
    const size = await uploadFiles
      .keep(id, media.uri)
      .catch(() => Promise.reject(new ApiError("device_full")));
    checkLimits({ ...media, size });
    if (size === 0) throw new ApiError("unsupported_media");
    const { contentType, durationSec } = media;
    const body = { id, contentType, size, durationSec, planItemId: options.planItemId };
    await queueWrite(uploadRoute, { body }, { label: options.label });
  } catch (error) {
    await uploadFiles.remove(id);
    throw error;
  }
  return uploadedPath(id);
}

/** Every step can be repeated and the server owns the offset, so a retry just starts from the top. */
export async function sendUpload(write: Write) {
  const { body } = write as WriteTo<typeof uploadRoute>;
  const params = { id: write.recordId };
  let { offset } = await callApi(uploadRoute, { body });
  for (;;) {
    useProgress.setState({ [params.id]: offset / body.size });
    if (!findWrite(write.id)) return undefined;
    if (offset >= body.size) break;
    const chunk = await uploadFiles.read(params.id, offset, limits.uploadChunkBytes);
    if (!chunk?.length) throw new ApiError("file_missing");
    const headers = { "Upload-Offset": String(offset) };
    ({ offset } = await callApi("PUT /media/uploads/:id", { params, body: chunk }, { headers }));
  }
  return callApi("POST /media/uploads/:id/complete", { params }, { timeoutMs: completeTimeoutMs });
}
