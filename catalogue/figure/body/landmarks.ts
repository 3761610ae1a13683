import { lookUp } from "../movement";
import { mirrored, unit, type Vector } from "../vector";
import { fingers, sides } from "./controls";
import { boneIndex, fingerLengths, sidedBone, type BodyPoint } from "./skeleton";

/** A named ball inside the body. Its skin touches surfaces, and a hand is laid on the side that it is `facing`. */
export interface Landmark extends BodyPoint {
  name: string;
  radius: number;
  facing: Vector;
  /** "r.arm", "l.leg", "r.thumb", "head" or "trunk". */
  limb: string;
}

type Data = Record<string, [bone: string, at: Vector, radius: number, facing: Vector]>;

const FRONT: Vector = [1, 0, 0];
const BACK: Vector = [-1, 0, 0];
const TOP: Vector = [0, 1, 0];
const UNDER: Vector = [0, -1, 0];
const OUTER: Vector = [0, 0, 1];
const INNER: Vector = [0, 0, -1];

const central: Data = {
  pelvis: ["pelvis", [-0.5, 2, 0], 10.5, BACK],
  belly: ["waist", [0.5, 5, 0], 9.5, FRONT],
  lowBack: ["waist", [0, 6, 0], 9.3, BACK],
  midBack: ["ribs", [0, 3, 0], 10, BACK],
  chest: ["chest", [0.5, -1, 0], 10.3, FRONT],
  upperBack: ["chest", [-1, 5, 0], 8.5, BACK],
  neck: ["neck", [0.8, 5, 0], 4.4, BACK],
  head: ["head", [1, 6, 0], 9.4, BACK],
  crown: ["head", [1, 6, 0], 9.6, TOP],
  forehead: ["head", [1, 7, 0], 9.2, [1, 0.3, 0]],
  nose: ["head", [10, 2.5, 0], 1.5, FRONT],
  chin: ["head", [6.5, -3.4, 0], 2.4, [0.8, -0.6, 0]],
};

const paired: Data = {
  temple: ["head", [2, 7, 0], 7.8, OUTER],
  cheek: ["head", [4.5, -0.5, 0], 5.6, OUTER],
  collarbone: ["chest", [1, 5, 8], 7, [1, 0.5, 0]],
  ribs: ["ribs", [1, 1, 4], 9.8, [0.4, 0, 1]],
  flank: ["chest", [0, 0, 4], 15, OUTER],
  waist: ["pelvis", [1, 10, 5], 9, [0.2, 0.2, 1]],
  hip: ["pelvis", [0, 1, 8.3], 8.5, OUTER],
  buttock: ["pelvis", [-2, 2, 7], 9, BACK],
  shoulder: ["blade", [0, 0, 0], 5, [1, 0.6, 0]],
  upperArm: ["upperArm", [0, -18, 0], 4.2, OUTER],
  elbow: ["forearm", [0, 0, 0], 3.5, BACK],
  forearm: ["forearm", [0, -13, 0], 3, OUTER],
  wrist: ["hand", [0, 0, 0], 2.3, OUTER],
  hand: ["hand", [0, -5.5, 0], 1.6, INNER],
  backOfHand: ["hand", [0, -5.5, 0], 1.6, OUTER],
  grip: ["hand", [0, -8, -2.4], 1, INNER],
  fingers: ["middle2", [0, 0, 0], 1, INNER],
  thumb: ["thumb3", [0, -1.9, 0], 0.9, INNER],
  ...Object.fromEntries(
    fingers.map((finger) => [finger, [`${finger}3`, [0, -fingerLengths[finger] * 0.2, 0], 0.8, INNER]]),
  ),
  thigh: ["thigh", [0, -24, 0], 7, FRONT],
  backOfThigh: ["thigh", [0, -30, 1.5], 6.2, [-1, 0, 0.8]],
  knee: ["shank", [0, 0, 0], 5.2, [1, 0.4, 0]],
  outerKnee: ["shank", [0, 2, 0], 5.2, OUTER],
  innerKnee: ["shank", [0, 2, 0], 5.2, INNER],
  shin: ["shank", [0, -10, 0], 5, [1, 0, 0.5]],
  calf: ["shank", [-1, -15, 0], 5.3, BACK],
  ankle: ["foot", [0, 1, 0], 3.2, [0.6, 0, 1]],
  heel: ["foot", [-3, -4.2, 0], 3.3, INNER],
  foot: ["foot", [7, -4.5, 0], 3, UNDER],
  instep: ["foot", [7, -3.5, 0], 3, [0.5, 1, 0]],
  toes: ["foot", [13, -5.5, -1.5], 2, UNDER],
  outerToes: ["foot", [13, -5.5, 3], 2, UNDER],
  toeTip: ["toes", [5.5, -0.8, 0], 1.2, FRONT],
};

function limbOf(bone: string): string {
  if (bone === "head") return "head";
  if (!bone.includes(".") || bone.endsWith("blade")) return "trunk";
  if (bone.includes("thumb")) return `${bone[0]}.thumb`;
  return `${bone[0]}.${/thigh|shank|foot|toes/.test(bone) ? "leg" : "arm"}`;
}

export const landmarks: Record<string, Landmark> = {};

function define(name: string, bone: string, at: Vector, radius: number, facing: Vector) {
  landmarks[name] = { name, bone: boneIndex[bone]!, at, radius, facing: unit(facing), limb: limbOf(bone) };
}

for (const [name, data] of Object.entries(central)) define(name, ...data);
for (const side of sides) {
  const flip = (vector: Vector) => (side === "l" ? mirrored(vector) : vector);
  for (const [name, [bone, at, radius, facing]] of Object.entries(paired)) {
    define(`${side}.${name}`, sidedBone(side, bone), flip(at), radius, flip(facing));
  }
}

export const landmark = (name: string | undefined) => lookUp(landmarks, name, "landmark");

/** A paired name without a side means both: "knee" gives the right and the left one. */
export function landmarksNamed(name: string | undefined): Landmark[] {
  return landmarks[`r.${name}`] ? sides.map((side) => landmark(`${side}.${name}`)) : [landmark(name)];
}

export const landmarkList = (names: string) => names.split(" ").flatMap(landmarksNamed);

const flatParts: Record<string, string[]> = {
  foot: ["heel", "toes", "outerToes", "toeTip"],
  toes: ["toes", "outerToes", "toeTip"],
  forearm: ["elbow", "wrist"],
};

/** A flat part touches a surface at several points. */
export function touchPoints(part: Landmark): Landmark[] {
  return flatParts[part.name.slice(2)]?.map((name) => landmark(`${part.name[0]}.${name}`)) ?? [part];
}

/** The parts that are kept out of the floor and the walls. */
export const extremities = landmarkList("pelvis chest head elbow hand knee heel toes outerToes toeTip");
