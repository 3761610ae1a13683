import type { Pose, Side } from "../body/controls";
import { boneIndex, locate, sidedBone, type Skeleton } from "../body/skeleton";
import { scale, type Vector } from "../vector";
import type { Blob, Camera } from "./camera";
import type { Look } from "./palette";
import type { Shape } from "./shapes";

/** An ellipsoid fixed to a bone of the right side: its centre, then its radii (one for a ball). */
export type Section = [
  bone: string,
  x: number,
  y: number,
  z: number,
  deep: number,
  long?: number,
  wide?: number,
];

/** All that is needed to draw the figure at one moment. */
export interface Figure {
  pose: Pose;
  skeleton: Skeleton;
  camera: Camera;
  look: Look;
  /** Counted in poses: 1.5 is halfway through the second move. */
  progress: number;
}

/** Shapes that are sorted by depth as one. */
export interface Layer {
  name: string;
  /** The place whose depth stands for the whole layer. */
  anchor: Vector;
  /** Centimetres added to its nearness, to settle close calls. */
  bias: number;
  shapes: Shape[];
}

export function blobsOf(skeleton: Skeleton, sections: Section[], side: Side = "r"): Blob[] {
  return sections.map(([name, x, y, z, deep, long = deep, wide = deep]) => {
    const bone = boneIndex[sidedBone(side, name)]!;
    const { axes } = skeleton[bone]!;
    return {
      centre: locate(skeleton, { bone, at: [x, y, side === "l" ? -z : z] }),
      axes: [scale(axes[0], deep), scale(axes[1], long), scale(axes[2], wide)],
    };
  });
}
