import { useMemo } from "react";

import { patchById, upsertById } from "@/lib/lists";
import { uploadedPath } from "@/lib/mediaPaths";
import { submitWrite, type WriteTo } from "@/lib/outbox";
import type { PickedMedia } from "@/lib/pickedMedia";
import { defineQuery, useApiQuery } from "@/lib/queries";
import { currentUser, useSession } from "@/lib/session";
import { queueUpload } from "@/lib/uploads";
import type { ReviewInput, VideoSubmission } from "@shared/api/videos";

const statusByUploadState = { waiting: "uploading", failed: "failed", sent: "awaiting_review" } as const;

function withOwnUpload(videos: VideoSubmission[], write: WriteTo<"POST /media/uploads">) {
  const { body, recordId: id } = write;
  const known = videos.find((video) => video.id === id);
  if (!body.planItemId || known?.storagePath?.includes("?")) return videos;
  const patient = currentUser()?.patient;
  const video: VideoSubmission = {
    id,
    patientId: patient?.id ?? "",
    patientName: patient?.name ?? "",
    planItemId: body.planItemId,
    exerciseId: known?.exerciseId ?? "",
    dose: known?.dose ?? null,
    storagePath: uploadedPath(id),
    durationSec: Math.round(body.durationSec ?? 0),
    status: statusByUploadState[write.state],
    rating: null,
    feedback: null,
    createdAt: write.createdAt,
    reviewedAt: null,
  };
  return known ? upsertById(videos, video) : [video, ...videos];
}

function reviewed(video: VideoSubmission, { body, result, createdAt }: WriteTo<"POST /videos/:id/review">) {
  const review = { rating: body.rating, feedback: body.feedback || null, reviewedAt: createdAt };
  return result ?? { ...video, ...review, status: "reviewed" as const };
}

const videosQuery = defineQuery("GET /videos", {
  whenUnknown: () => [],
  pending: {
    "POST /media/uploads": withOwnUpload,
    "POST /videos/:id/review": (videos, write, { query }) =>
      patchById(videos, write.params.id, (video) => reviewed(video, write)).filter(
        ({ status }) => !query?.status || status === query.status,
      ),
  },
});

const videoQuery = defineQuery("GET /videos/:id", {
  pending: {
    "POST /videos/:id/review": (video, write) =>
      write.params.id === video.id ? reviewed(video, write) : video,
  },
});

/** Newest first. A patient gets their own, with those that still wait for upload. */
export function useVideos(filter: { patientId?: string; status?: VideoSubmission["status"] } = {}) {
  const { data: all, error, isUnknown, refetch } = useApiQuery(videosQuery, { query: filter });
  // An upload that is unfinished on another device, or was discarded, has nothing to show.
  const data = useMemo(() => all?.filter(({ storagePath }) => storagePath), [all]);
  return { data, error, isUnknown, refetch };
}

/** The therapist's videos awaiting review, newest first. */
export function useWaitingVideos() {
  const enabled = useSession(({ user }) => user?.role === "therapist" && user.state === "ready");
  return useApiQuery(videosQuery, { query: { status: "awaiting_review" } }, { enabled });
}

export const useVideo = (id: string) => useApiQuery(videoQuery, { params: { id } });

/** Resolves with the video's path once it is queued. */
export const submitVideo = (video: PickedMedia, planItemId: string, exerciseTitle: string) =>
  queueUpload(video, { planItemId, label: exerciseTitle });

export const reviewVideo = ({ id, patientName }: VideoSubmission, body: ReviewInput) =>
  submitWrite(
    "POST /videos/:id/review",
    { params: { id }, body },
    { label: patientName, replaceFailed: true },
  );
