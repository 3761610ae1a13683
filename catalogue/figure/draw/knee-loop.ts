import { sides } from "../body/controls";
import { landmark } from "../body/landmarks";
import { locate, type Skeleton } from "../body/skeleton";
import { add, dot, mean, orient, shares, type Vector } from "../vector";
import type { Camera } from "./camera";
import { colours } from "./palette";
import type { Layer } from "./sections";
import type { Shape } from "./shapes";

const DOWN_THE_THIGH = 31;
const RADIUS = 6.3;

/** A band just above both knees. Only its near side is drawn, so it stays a band when a thigh points at the camera. */
export function kneeLoop(camera: Camera, skeleton: Skeleton): Layer[] {
  const strip = (points: Vector[]): Shape[] => [
    { line: points.map(camera.project), stroke: colours.band, width: 3 },
  ];
  const rings = sides.map((side) => {
    const { bone } = landmark(`${side}.thigh`);
    const { axes } = skeleton[bone]!;
    const centre = locate(skeleton, { bone, at: [0, -DOWN_THE_THIGH, 0] });
    const nearest = Math.atan2(dot(axes[2], camera.toward), dot(axes[0], camera.toward));
    const arc = shares(12).map((share) => {
      const angle = nearest + (share - 0.5) * Math.PI;
      return add(centre, orient(axes, [Math.cos(angle), 0, Math.sin(angle)]), RADIUS);
    });
    return { name: `on ${side}.thigh`, anchor: centre, bias: 0, shapes: strip(arc), middle: arc[6]! };
  });
  // The span lies on the far thigh and under the near one, whose own arc continues it.
  const span = rings.map(({ middle }) => middle);
  const [far] = [...rings].sort((a, b) => camera.nearness(a.anchor) - camera.nearness(b.anchor));
  return [...rings, { name: far!.name, anchor: mean(span), bias: 0, shapes: strip(span) }];
}
