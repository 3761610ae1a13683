import { shares } from "../vector";
import { arrowShapes } from "./arrows";
import type { Window } from "./frame";
import { colours, darken } from "./palette";
import { circle, type Point, type Shape } from "./shapes";

// prettier-ignore
const HIP_BONE: Point[] = [[0.16, -0.36], [0.3, -0.55], [0.5, -0.6], [0.68, -0.48], [0.72, -0.28], [0.6, -0.05], [0.54, 0.15],
  [0.55, 0.36], [0.46, 0.46], [0.37, 0.36], [0.38, 0.1], [0.34, -0.1], [0.18, -0.2]];
// prettier-ignore
const SACRUM: Point[] = [[-0.1, -0.7], [0.1, -0.7], [0.1, -0.44], [0.2, -0.38], [0.13, -0.16], [0, 0], [-0.13, -0.16], [-0.2, -0.38], [-0.1, -0.44]];

/** The pelvis from the front, with the pelvic floor slung inside it: lifted at 1, let go at -1. */
export function pelvicInset({ left, top, width }: Window, lift: number, heading: number): Shape[] {
  const radius = width * 0.135;
  const centre: Point = [left + width - radius * 1.12, top + radius * 1.12];
  const at = ([x, y]: Point): Point => [centre[0] + x * radius, centre[1] + y * radius];
  const bones = [HIP_BONE, HIP_BONE.map(([x, y]): Point => [-x, y]).reverse(), SACRUM];
  const sag = 0.17 - lift * 0.25;
  const sling = shares(14).map((share) => at([(share - 0.5) * 0.8, 0.3 + sag * 4 * share * (1 - share)]));
  const arrow = heading > 0 ? [0.9, 0.64] : [-0.02, 0.27];
  return [
    { polygons: [circle(centre, radius)], fill: colours.white, edge: colours.linen },
    { polygons: bones.map((bone) => bone.map(at)), fill: "#e9e0cf", edge: darken("#e9e0cf", 0.25) },
    { line: sling, stroke: colours.amber, width: radius * (0.13 + lift * 0.03) },
    ...arrowShapes({ path: arrow.map((y) => at([0, y])) }, width * 0.8, 0),
  ];
}

/** Counts the steps of a sequence in dots, which unlike digits still read when the picture is mirrored. */
export function stepDots({ left, top, width }: Window, step: number, count: number): Shape[] {
  return Array.from({ length: count }, (_, index) => ({
    polygons: [circle([left + width * 0.04, top + width * (0.04 + index * 0.036)], width * 0.012)],
    fill: index <= step ? colours.ink : colours.linen,
  }));
}
