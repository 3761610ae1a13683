import { landmarkList, type Landmark } from "../body/landmarks";
import { locate, type Skeleton } from "../body/skeleton";
import { clausesOf } from "../movement";
import type { Vector } from "../vector";
import type { Camera } from "./camera";
import type { Point } from "./shapes";

/** The part of the camera's plane that the picture shows. */
export interface Window {
  left: number;
  top: number;
  width: number;
  height: number;
}

const DIGITS = "r.wrist r.thumb r.index r.middle r.little";

const closeUps: Record<string, string> = {
  whole: "nose crown pelvis chest shoulder elbow hand middle knee heel toeTip",
  face: "nose chin head neck",
  head: "nose chin head shoulder",
  upper: "nose head chest belly shoulder elbow hand middle",
  trunk: "nose head chest pelvis shoulder thigh",
  arm: "r.shoulder r.elbow r.hand r.middle",
  forearm: `${DIGITS} r.elbow`,
  hand: DIGITS,
  hands: "wrist thumb index middle little",
  legs: "pelvis knee heel toeTip",
  shins: "knee heel toeTip",
  feet: "calf heel toeTip",
  foot: "r.ankle r.heel r.toeTip r.toes",
};

/** A close-up of a hand or foot leaves out the rest of the body, which would only clutter it. */
export const isolatedLayers: Record<string, RegExp> = {
  hand: /^r\.forearm/,
  forearm: /^r\.(forearm|upperArm)/,
  hands: /\.(forearm|upperArm)/,
  foot: /^r\.(shank|thigh)/,
};

export const framedLandmarks = (zoom = "whole"): Landmark[] =>
  landmarkList(
    closeUps[zoom] ??
      clausesOf(zoom)
        .flat()
        .map((name) => closeUps[name] ?? name)
        .join(" "),
  );

/** One window for the whole movement, so that the camera never moves. */
export function fitWindow(
  camera: Camera,
  skeletons: Skeleton[],
  parts: Landmark[],
  others: Vector[],
): Window {
  const points = others.map(camera.project);
  for (const skeleton of skeletons) {
    for (const part of parts) {
      const [x, y] = camera.project(locate(skeleton, part));
      points.push([x - part.radius, y - part.radius], [x + part.radius, y + part.radius]);
    }
  }
  const range = (axis: 0 | 1): Point => [
    Math.min(...points.map((point) => point[axis])),
    Math.max(...points.map((point) => point[axis])),
  ];
  const [[left, right], [top, bottom]] = [range(0), range(1)];
  const width = Math.max((right - left) * 1.1 + 10, (((bottom - top) * 1.08 + 9) * 4) / 3);
  const height = (width * 3) / 4;
  return { left: (left + right - width) / 2, top: (top + bottom - height) / 2, width, height };
}
