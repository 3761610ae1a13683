import { sides, type Side } from "../body/controls";
import { boneIndex } from "../body/skeleton";
import { clausesOf, lookUp } from "../movement";
import { dot } from "../vector";
import { smooth } from "./camera";
import { colours } from "./palette";
import { blobsOf, type Figure, type Section } from "./sections";
import type { Shape } from "./shapes";

/** The layers that it is painted on (after the last of them), and its form. */
type Area = [layers: string, ...sections: Section[]];

/** A muscle's shape along a bone: thick in the middle, thin at both ends. */
const spindle = (
  layers: string,
  bone: string,
  x: number,
  z: number,
  from: number,
  to: number,
  radius: number,
): Area => [
  layers,
  [bone, x * 0.8, from, z * 0.8, radius * 0.35],
  [bone, x, from * 0.6 + to * 0.4, z, radius],
  [bone, x * 0.6, to, z * 0.6, radius * 0.3],
];

// prettier-ignore
const areas: Record<string, Area> = {
  jaw: ["head", ["head", 3, 2, 5.6, 1.1], ["head", 3.2, -0.8, 4.4, 1.4]],
  neckFront: spindle("trunk", "neck", 3, 1.6, 7.5, 0.5, 1.6),
  neckBack: spindle("trunk", "neck", -1.4, 1.8, 9, 0, 1.8),
  neckSide: spindle("trunk", "neck", 0.8, 2.8, 9, 0, 1.7),
  trapezius: ["trunk upperArm", ["neck", 0, 3, 3, 1], ["chest", -1.5, 9.5, 8, 2.3], ["blade", -0.5, 3, -2, 1.1]],
  shoulder: spindle("trunk upperArm", "upperArm", 0, 0.5, 2.5, -10, 3.8),
  shoulderFront: spindle("trunk upperArm", "upperArm", 2, 0, 2.5, -9, 2.8),
  shoulderBack: spindle("trunk upperArm", "upperArm", -2, 0, 2.5, -9, 2.8),
  blade: ["trunk", ["chest", -5.5, 4, 7.5, 2.6, 3, 4], ["chest", -7, -5, 6, 2.2]],
  chest: ["trunk", ["chest", 7, 1.5, 4.5, 2.8, 3.8, 3], ["chest", 4.5, 4, 11, 1.8]],
  lats: ["trunk", ["chest", -3, -1, 11, 2], ["ribs", -4, 2, 9, 3.6], ["midriff", -5, 0, 6, 1.4]],
  ribs: ["trunk", ["ribs", 2.5, 2, 9.5, 5, 6, 3.2]],
  biceps: spindle("upperArm", "upperArm", 1.4, 0, -8, -26, 2.6),
  triceps: spindle("upperArm", "upperArm", -1.4, 0, -7, -26, 2.6),
  elbow: ["upperArm forearm", ["forearm", 0, -0.5, 0, 2.7]],
  forearm: spindle("forearm", "forearm", 0, 0, -2, -19, 2.5),
  wristFlexors: spindle("forearm", "forearm", 0, -1.2, -2, -19, 2),
  wristExtensors: spindle("forearm", "forearm", 0, 1.2, -2, -19, 2),
  wrist: ["forearm", ["hand", 0, 0.3, 0, 2, 2, 1.5]],
  hand: ["forearm", ["hand", 0, -5, 0, 2.4, 2.6, 1.1]],
  thumb: ["forearm", ["thumb1", 0, -0.3, 0, 1.3], ["thumb2", 0, 0, 0, 0.85]],
  upperBack: ["trunk", ["midriff", -6, 6, 3, 1.2], ["ribs", -6, 7, 3.5, 3], ["chest", -5, 7, 3, 1.3]],
  lowBack: ["trunk", ["pelvis", -6.5, 6, 3, 1.2], ["waist", -5.5, 6, 3.5, 3], ["ribs", -6.5, 0, 3, 1.2]],
  abs: ["trunk", ["pelvis", 6.5, 7, 2, 1.6], ["waist", 5, 7, 2.5, 3.5], ["ribs", 7, 1, 2.5, 1.6]],
  obliques: ["trunk", ["waist", 1, 0, 10.5, 2], ["waist", 1.5, 7, 8.8, 4.8, 4, 3.6], ["ribs", 1, 0, 10, 2]],
  diaphragm: ["trunk", ["midriff", 3.5, 5, 3.5, 5, 3.5, 6]],
  pelvicFloor: ["trunk thigh", ["pelvis", 0, -3, 1.5, 5.5, 2.6, 4]],
  glutes: ["trunk thigh", ["pelvis", -4, 0, 8.5, 5.2, 6.2, 5.4]],
  outerHip: ["trunk thigh", ["pelvis", -0.8, 2.5, 12, 5, 5.5, 3.4]],
  hip: ["trunk thigh", ["pelvis", 0, -0.5, 9.5, 5]],
  hipFlexors: ["trunk thigh", ["pelvis", 5.5, 7, 7, 1.4], ["pelvis", 5.5, 0, 8, 3.4], ["thigh", 4.5, -11, 0, 1.4]],
  quads: spindle("trunk thigh", "thigh", 3, 0, -8, -38, 4.2),
  hamstrings: spindle("trunk thigh", "thigh", -3, 0, -8, -38, 4),
  adductors: spindle("thigh", "thigh", 0, -3.6, -7, -34, 3.3),
  outerThigh: spindle("trunk thigh", "thigh", 0, 4, -5, -38, 3),
  knee: ["thigh shank", ["shank", 0.4, 0, 0, 4]],
  calf: spindle("shank", "shank", -2.2, 0, -4, -30, 3.3),
  shin: spindle("shank", "shank", 2, 0.6, -5, -31, 2.1),
  outerShin: spindle("shank", "shank", 0, 2.3, -6, -32, 2.2),
  achilles: spindle("shank", "shank", -2, 0, -26, -43, 1.4),
  ankle: ["shank", ["foot", 0.2, -0.6, 0, 2.5]],
  sole: ["shank", ["foot", -2, -5.4, 0, 1], ["foot", 5, -4.4, 0, 1.7, 1.6, 2.4], ["foot", 12, -5.6, 0, 1]],
  toes: ["shank", ["toes", 0, 0, 0.3, 1.7, 1.4, 3.6]],
};

export interface Highlight {
  name: string;
  side: Side;
  layers: string[];
  sections: Section[];
}

export function parseHighlights(text: string | undefined): Highlight[] {
  return clausesOf(text)
    .flat()
    .flatMap((written) => {
      const name = written.replace(/^[rl]\./, "");
      const [layers, ...sections] = lookUp(areas, name, "area to show");
      return sides
        .filter((side) => name === written || written.startsWith(side))
        .map((side) => ({
          name,
          side,
          sections,
          layers: layers.split(" ").map((layer) => (/trunk|head/.test(layer) ? layer : `${side}.${layer}`)),
        }));
    });
}

export function highlightShapes(
  { skeleton, camera }: Figure,
  { sections, side }: Highlight,
  pulse: number,
): Shape[] {
  // The jaw muscle lies on the skin, so the far one would show through the face.
  const outward = dot(skeleton[boneIndex.head!]!.axes[2], camera.toward) * (side === "r" ? 1 : -1);
  if (sections[0]![0] === "head" && outward < -0.2) return [];
  const grown = (factor: number) =>
    sections.map(([bone, x, y, z, deep, long = deep, wide = deep]): Section => [
      bone,
      x,
      y,
      z,
      deep * factor,
      long * factor,
      wide * factor,
    ]);
  const outline = (factor: number) => camera.chain(smooth(blobsOf(skeleton, grown(factor), side)));
  const glow: Shape[] =
    pulse > 0 ? [{ polygons: outline(1 + 0.7 * pulse), fill: colours.amber, opacity: 0.4 }] : [];
  return [...glow, { polygons: outline(1), fill: colours.amber }];
}
