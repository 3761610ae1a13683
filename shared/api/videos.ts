import { z } from "zod";
import { limits } from "../limits";
import { exerciseId, id, instant, text } from "./fields";
import { dose } from "./plans";
import { defineRoutes } from "./route";

export const videoStatus = z.enum(["uploading", "awaiting_review", "reviewed", "failed"]);

export const videoSubmission = z.object({
  id: id.describe("The id of its upload"),
  patientId: id,
  patientName: z.string(),
  planItemId: id,
  exerciseId,
  dose: dose.nullable().describe("What was prescribed when the video was sent"),
  storagePath: z.string().nullable().describe("A signed path, once the upload is complete"),
  durationSec: z.int(),
  status: videoStatus,
  rating: z.int().nullable(),
  feedback: z.string().nullable(),
  createdAt: instant,
  reviewedAt: instant.nullable(),
});
export type VideoSubmission = z.infer<typeof videoSubmission>;

export const reviewInput = z.object({
  rating: z.int().min(1).max(5),
  feedback: text(limits.messageLength).optional(),
});
export type ReviewInput = z.input<typeof reviewInput>;

export const videoRoutes = defineRoutes({
  "GET /videos": {
    summary: "The newest 1,000 videos sent for review, newest first; for a patient, their own",
    access: "member",
    query: z.object({ patientId: id.optional(), status: videoStatus.optional() }),
    response: z.array(videoSubmission),
  },
  "GET /videos/:id": { summary: "One video", access: "member", response: videoSubmission },
  "POST /videos/:id/review": {
    summary: "Rate a video and give feedback, or change both; the patient is notified",
    access: "therapist",
    body: reviewInput,
    response: videoSubmission,
  },
});
