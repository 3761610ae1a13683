import { pipeline } from "node:stream/promises";
import type { Request, Response } from "express";
import type { mediaRoutes } from "@shared/api/media";
import type { MediaRow } from "../db/tables/practices";
import type { MediaStore } from "../gateways/mediaStore";
import { fileKey, mediaForTicket } from "../services/media";
import { addChunk, beginUpload, completeUpload, uploadOffset } from "../services/uploads";
import type { Handlers } from "./handler";

async function sendMedia(store: MediaStore, media: MediaRow, request: Request, response: Response) {
  const ranges = request.range(media.size);
  if (ranges === -1) return void response.status(416).set("Content-Range", `bytes */${media.size}`).end();
  const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  const content = await store.read(fileKey(media.id), range);
  if (range) response.status(206).set("Content-Range", `bytes ${range.start}-${range.end}/${media.size}`);
  response.set({
    "Accept-Ranges": "bytes",
    "Content-Type": media.contentType,
    "Content-Length": String(range ? range.end - range.start + 1 : media.size),
  });
  if (media.mediaType === "document") response.set("Content-Disposition", "attachment");
  // Players hang up whenever they have seen enough.
  await pipeline(content, response).catch(() => undefined);
}

export const mediaHandlers: Handlers<typeof mediaRoutes> = {
  "POST /media/uploads": (context, { body }) => beginUpload(context, body),
  "PUT /media/uploads/:id": {
    slow: (context, { params, request, body }) =>
      addChunk(context, params.id, request.get("Upload-Offset"), body),
  },
  "GET /media/uploads/:id": (context, { params }) => uploadOffset(context, params.id),
  "POST /media/uploads/:id/complete": { slow: (context, { params }) => completeUpload(context, params.id) },
  "GET /media/files/:id": async (context, { params, query, request, response }) =>
    sendMedia(
      context.platform.store,
      await mediaForTicket(context, params.id, query.ticket),
      request,
      response,
    ),
};
