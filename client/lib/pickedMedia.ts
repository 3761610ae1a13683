import { isVideoTooLong, limits } from "@shared/limits";

import { ApiError } from "./apiError";

/** A picture or video on this device, picked or just recorded. */
export interface PickedMedia {
  uri: string;
  mediaType: "image" | "video";
  contentType: string;
  /** Left out where the system does not tell. The server measures both again. */
  size?: number;
  durationSec?: number;
}

/** The one document is an invoice's PDF. */
export type FileToUpload = Omit<PickedMedia, "mediaType"> & {
  mediaType: PickedMedia["mediaType"] | "document";
};

export function checkLimits({ mediaType, size = 0, durationSec = 0 }: FileToUpload) {
  if (isVideoTooLong(durationSec)) throw new ApiError("video_too_long");
  if (size > (mediaType === "video" ? limits.videoBytes : limits.imageBytes)) {
    throw new ApiError("file_too_large");
  }
}
