import { z } from "zod";
import { limits } from "../limits";
import { id, requiredText } from "./fields";
import { defineRoutes } from "./route";

const offset = z.int().describe("How many bytes the server holds; the next chunk starts here");

export const mediaRoutes = defineRoutes({
  "POST /media/uploads": {
    summary: "Begin an upload; with `planItemId` it is a patient's video for review",
    access: "member",
    body: z.object({
      id: id.optional(),
      contentType: requiredText(200).describe("A picture or video; from a therapist also an invoice's PDF"),
      size: z.int().min(1),
      durationSec: z.number().min(0).nullish(),
      planItemId: id.nullish(),
    }),
    response: z.object({ id, uploadUrl: z.string(), offset }),
    creates: true,
  },
  "PUT /media/uploads/:id": {
    summary: "Send the chunk that starts at the `Upload-Offset` header; at another offset, nothing is stored",
    access: "member",
    maxBytes: 8 * limits.uploadChunkBytes,
    response: z.object({ offset }),
  },
  "GET /media/uploads/:id": {
    summary: "Where to resume an upload",
    access: "member",
    response: z.object({ offset }),
  },
  "POST /media/uploads/:id/complete": {
    summary: "End an upload: the file is checked and its location data removed",
    access: "member",
    response: z.object({ mediaPath: z.string(), mediaType: z.enum(["image", "video", "document"]) }),
  },
  "GET /media/files/:id": {
    summary: "A private file, through the signed `mediaPath` of another answer; supports ranges",
    access: "public",
    query: z.object({ ticket: z.string().max(300).optional() }),
    produces: "application/octet-stream",
  },
});
