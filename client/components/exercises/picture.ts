import type { Exercise } from "@shared/api/exercises";
import type { Side } from "@shared/plans/vocabulary";

export const pictureRatio = 4 / 3;

/** Demos are drawn on this pale ground, in dark mode too. A frame of another shape continues it. */
export const demoGround = { backgroundColor: "#F4F8F9" };

const mirror = { transform: [{ scaleX: -1 }] };

/** A demo is drawn with the right side working. A therapist's own photo or video is never turned. */
export const mirrorFor = (exercise: Exercise | undefined, side: Side | null | undefined) =>
  side === "left" && exercise?.mediaType === "demo" && mirror;
