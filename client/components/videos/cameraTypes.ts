import type { Ref } from "react";

import type { PickedMedia } from "@/lib/pickedMedia";

export interface CameraHandle {
  /** Resolves when recording stops: through `stop`, or by itself at the length limit. */
  record: () => Promise<PickedMedia>;
  stop: () => void;
}

export type CameraProblem = "denied" | "unavailable";

export interface CameraProps {
  facing: "front" | "back";
  onReady: () => void;
  onProblem: (problem: CameraProblem) => void;
  ref: Ref<CameraHandle>;
}

/** Enough to judge a movement, and a minute stays under 20 MB. */
export const videoBitsPerSecond = 2_500_000;
