import type { ParsedBody, ParsedQuery } from "@shared/api";
import type { ItemRevision } from "@shared/api/plans";
import type { VideoSubmission } from "@shared/api/videos";
import { doseOf } from "@shared/plans/dose";
import { found, Refusal } from "../errors";
import { pushGateway } from "../gateways/push";
import { ownPatient, ownRecord, type Context, type Therapist } from "./access";
import { announce } from "./announce";
import { mediaPathFor } from "./media";

const MOST_LISTED = 1000;

function ownVideos({ db, caller }: Context) {
  return db
    .selectFrom("video_submissions as videos")
    .innerJoin("media", "media.id", "videos.id")
    .where("videos.practiceId", "=", caller.practiceId)
    .$if(caller.patientId !== null, (query) => query.where("videos.patientId", "=", caller.patientId));
}

async function findVideos(
  context: Context,
  { id, patientId, status }: ParsedQuery<"GET /videos"> & { id?: string },
): Promise<VideoSubmission[]> {
  let query = ownVideos(context)
    .innerJoin("patients", "patients.id", "videos.patientId")
    .select(["videos.id", "videos.patientId", "patients.name as patientName", "planItemId", "exerciseId"])
    .select(["dose", "rating", "feedback", "videos.createdAt", "reviewedAt", "durationSec", "media.status"]);
  if (id) query = query.where("videos.id", "=", id);
  if (patientId) query = query.where("videos.patientId", "=", patientId);
  if (status) query = query.where("reviewedAt", status === "reviewed" ? "is not" : "is", null);
  if (status && status !== "reviewed") {
    query = query.where("media.status", "=", status === "awaiting_review" ? "ready" : status);
  }
  const rows = await query.orderBy("videos.createdAt", "desc").limit(MOST_LISTED).execute();
  return rows.map((row) => ({
    ...row,
    dose: row.dose ? JSON.parse(row.dose) : null,
    durationSec: row.durationSec ?? 0,
    storagePath: row.status === "ready" ? mediaPathFor(context, row.id) : null,
    status: row.status !== "ready" ? row.status : row.reviewedAt ? "reviewed" : "awaiting_review",
  }));
}

export async function listVideos(context: Context, filter: ParsedQuery<"GET /videos">) {
  if (filter.patientId) await ownPatient(context, filter.patientId);
  return findVideos(context, filter);
}

export const getVideo = async (context: Context, id: string) => found((await findVideos(context, { id }))[0]);

/** How many videos await review, by patient. */
export async function waitingVideoCounts(context: Context, patientId?: string) {
  const rows = await ownVideos(context)
    .select((eb) => ["videos.patientId", eb.fn.countAll<number>().as("count")])
    .where("reviewedAt", "is", null)
    .where("media.status", "=", "ready")
    .$if(patientId !== undefined, (query) => query.where("videos.patientId", "=", patientId ?? ""))
    .groupBy("videos.patientId")
    .execute();
  return new Map(rows.map((row) => [row.patientId, row.count]));
}

function announceVideo(context: Context, patient: { id: string; userId: string | null }) {
  announce(context, ["GET /videos", "GET /videos/:id"], patient);
  announce(context, ["GET /patients", "GET /patients/:id"], { id: patient.id, userId: null });
}

/** Makes a patient's new upload a video for review. The item may since have left the plan. */
export async function beginSubmission(context: Context, mediaId: string, planItemId: string) {
  const { db, caller, now } = context;
  const { planId, exerciseId, patientId } = await ownRecord(context, "plan_items", planItemId);
  const plan = await ownRecord(context, "plans", planId);
  if (caller.role !== "patient") throw new Refusal("forbidden");
  if (!plan.activatedOn) throw new Refusal("not_found");
  if ((await ownRecord(context, "media", mediaId)).mediaType !== "video")
    throw new Refusal("unsupported_media");
  const revisions: ItemRevision[] = JSON.parse(plan.revisions);
  const latest = revisions.findLast(({ itemId }) => itemId === planItemId);
  const dose = latest ? JSON.stringify(doseOf(latest)) : null;
  await db
    .insertInto("video_submissions")
    .values({
      id: mediaId,
      practiceId: caller.practiceId,
      patientId,
      planItemId,
      exerciseId,
      dose,
      createdAt: now,
    })
    .execute();
}

/** Call it once, when a file has passed its check. It does nothing for a file that is not a submission. */
export async function finishSubmission(context: Context, mediaId: string) {
  const { db, caller, now } = context;
  const video = await ownVideos(context)
    .select("videos.patientId")
    .where("videos.id", "=", mediaId)
    .executeTakeFirst();
  if (!video) return;
  await db.updateTable("media").set({ attachedAt: now }).where("id", "=", mediaId).execute();
  const about = { patientId: video.patientId, subjectId: mediaId };
  await pushGateway(context).notify(caller.therapistId, "video_submitted", about);
  announceVideo(context, { id: video.patientId, userId: caller.userId });
}

export async function reviewVideo(
  context: Context<Therapist>,
  id: string,
  { rating, feedback: typed }: ParsedBody<"POST /videos/:id/review">,
) {
  const video = await getVideo(context, id);
  if (!video.storagePath) throw new Refusal("upload_incomplete");
  const feedback = typed || null;
  // A repeat, as after a lost reply, notifies nobody again.
  if (video.rating === rating && video.feedback === feedback) return video;
  await context.db
    .updateTable("video_submissions")
    .set({ rating, feedback, reviewedAt: context.now })
    .where("id", "=", id)
    .execute();
  const patient = await ownPatient(context, video.patientId);
  if (patient.userId && patient.status === "active") {
    await pushGateway(context).notify(patient.userId, "video_feedback", {
      patientId: patient.id,
      subjectId: id,
    });
  }
  announceVideo(context, patient);
  return getVideo(context, id);
}
