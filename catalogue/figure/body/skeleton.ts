import { add, mirrored, orient, rotate, WORLD, ZERO, type Axes, type Vector } from "../vector";
import { controlIndex, fingers, sides, type Pose, type Side } from "./controls";

const X = 0;
const Y = 1;
const Z = 2;

/** A control turns its bone about one of the bone's axes, or slides it along one. `factor` gives sign and share. */
type HingeData = [control: string | null, axis: 0 | 1 | 2, factor: number, slides?: "slides"];
type BoneData = [name: string, parent: string, offset: Vector, hinges: HingeData[]];

const spinal = (name: string, share: number): HingeData[] => [
  [name, Z, -share],
  [`${name}.side`, X, share],
  [`${name}.turn`, Y, -share],
];
/** Undoes the pelvis's own tilt, so that it moves between a still trunk and still legs. */
const level = (share: number): HingeData[] => spinal("pelvis", -share).reverse();
const ballJoint = (name: string): HingeData[] => [
  [name, Z, 1],
  [`${name}.out`, X, -1],
  [`${name}.turn`, Y, -1],
];

// prettier-ignore
const trunk: BoneData[] = [
  ["root", "", ZERO, [["x", X, 1, "slides"], ["y", Y, 1, "slides"], ["z", Z, 1, "slides"],
    ["lying", Z, -1], ["lying.side", X, 1], ["body.turn", Y, -1], ["body.side", X, 1], ["body", Z, -1]]],
  ["pelvis", "root", ZERO, spinal("pelvis", 1)],
  ["waist", "pelvis", [0, 9, 0], [...level(0.8), ...spinal("lumbar", 0.5)]],
  ["midriff", "waist", [0, 9, 0], [...level(0.5), ...spinal("lumbar", 0.5)]],
  ["ribs", "midriff", [0, 9, 0], [...level(-0.3), ...spinal("thoracic", 0.5)]],
  ["chest", "ribs", [0, 11, 0], spinal("thoracic", 0.5)],
  ["neck", "chest", [-1, 12, 0], [...spinal("neck", 0.5), ["tuck", Z, 17]]],
  ["head", "neck", [1.9, 10.6, 0], [["tuck", Z, -21], ...spinal("neck", 0.5), ["nod", Z, -1]]],
];

// The right side; the left is its mirror image. At rest the thumb points ahead and the palm faces the thigh.
// prettier-ignore
const limbs: BoneData[] = [
  ["blade", "chest", [-0.5, 5.6, 16.2], [["blade.up", Y, 1, "slides"], ["blade.ahead", X, 1, "slides"]]],
  ["upperArm", "blade", ZERO, ballJoint("shoulder")],
  ["forearm", "upperArm", [0, -28.5, 0], [["elbow", Z, 1], ["elbow.turn", Y, -1]]],
  ["hand", "forearm", [0, -24.5, 0], [["wrist", X, 1], ["wrist.side", Z, 1]]],
  ["thigh", "pelvis", [0, 0, 8.3], [...level(1), ...ballJoint("hip")]],
  ["shank", "thigh", [0, -42, 0], [["knee", Z, -1]]],
  ["foot", "shank", [0, -40, 0], [["ankle", Z, 1], ["ankle.turn", Y, -1], ["ankle.out", X, -1]]],
  ["toes", "foot", [13, -5.5, 0], [["toes", Z, 1]]],
];

export const fingerLengths = { index: 8, middle: 8.7, ring: 8.1, little: 6.6 };

// prettier-ignore
const digits: BoneData[] = [
  ["thumb1", "hand", [1.7, -1.8, -0.6], [["thumb.out", X, 0.6], ["thumb.out", Y, 0.6], ["thumb", Y, 0.7],
    [null, Z, 36], ["thumb", Z, -0.9], [null, Y, 55]]],
  ["thumb2", "thumb1", [0, -4.2, 0], [["thumb.mid", X, 1]]],
  ["thumb3", "thumb2", [0, -3.1, 0], [["thumb.tip", X, 1]]],
  ...fingers.flatMap((finger, place): BoneData[] => [
    [`${finger}1`, "hand", [2.85 - place * 1.9, [-8.7, -9, -8.7, -8]![place]!, 0],
      [["spread", Z, 17 - place * 13], [`${finger}.side`, Z, 1], [finger, X, 1]]],
    [`${finger}2`, `${finger}1`, [0, -fingerLengths[finger] * 0.47, 0], [[`${finger}.mid`, X, 1]]],
    [`${finger}3`, `${finger}2`, [0, -fingerLengths[finger] * 0.3, 0], [[`${finger}.tip`, X, 1]]],
  ]),
];

const isTrunk = (bone: string) => trunk.some(([name]) => name === bone);
/** Puts a limb's bone on a side, and leaves a bone of the trunk as it is. */
export const sidedBone = (side: Side, bone: string) => (isTrunk(bone) ? bone : `${side}.${bone}`);

function onSide(side: Side, [name, parent, offset, hinges]: BoneData): BoneData {
  const sided = hinges.map(([control, axis, factor, slides]): HingeData => {
    if (control?.startsWith("pelvis")) return [control, axis, factor];
    const flips = side === "l" && !slides && axis !== Z;
    return [control && `${side}.${control}`, axis, flips ? -factor : factor, slides];
  });
  return [`${side}.${name}`, sidedBone(side, parent), side === "l" ? mirrored(offset) : offset, sided];
}

const bothSides = (data: BoneData[]) => sides.flatMap((side) => data.map((bone) => onSide(side, bone)));
const boneData = [...trunk, ...bothSides(limbs), ...bothSides(digits)];

export const boneIndex: Record<string, number> = Object.fromEntries(
  boneData.map(([name], index) => [name, index]),
);

export const bones = boneData.map(([name, parent, offset, hinges]) => ({
  name,
  parent: boneIndex[parent] ?? -1,
  offset,
  hinges: hinges.map(([control, axis, factor, slides]) => ({
    control: control ? controlIndex[control]! : -1,
    axis,
    factor,
    slides: Boolean(slides),
  })),
  /** For a shoulder blade: its arm's flexion and abduction. */
  arm: name.endsWith("blade")
    ? ["", ".out"].map((part) => controlIndex[`${name[0]}.shoulder${part}`]!)
    : null,
}));

export interface PlacedBone {
  origin: Vector;
  axes: Axes;
  /** The world direction of each hinge, which tells the solver how a control moves things. */
  hingeAxes: Vector[];
}
export type Skeleton = PlacedBone[];

/** A real shoulder rises and moves inward as its arm goes overhead. */
function shoulderRise(pose: Pose, [flexion, abduction]: number[], outward: number): Vector {
  const hanging = Math.cos((pose[flexion!]! * Math.PI) / 180) * Math.cos((pose[abduction!]! * Math.PI) / 180);
  const raised = ((1 - hanging) / 2) ** 2;
  return [0, 4 * raised, -2 * raised * Math.sign(outward)];
}

/** Works out where each bone is, from the root outward. Fingers come last, so `count` can leave them out. */
export function placeBones(pose: Pose, count = bones.length): Skeleton {
  const placed: Skeleton = [];
  for (let index = 0; index < count; index++) {
    const { parent, offset, hinges, arm } = bones[index]!;
    let axes = placed[parent]?.axes ?? WORLD;
    const shift = arm ? add(offset, shoulderRise(pose, arm, offset[2])) : offset;
    let origin = add(placed[parent]?.origin ?? ZERO, orient(axes, shift));
    const hingeAxes: Vector[] = [];
    for (const { control, axis, factor, slides } of hinges) {
      const amount = control < 0 ? factor : pose[control]! * factor;
      hingeAxes.push(axes[axis]);
      if (amount === 0) continue;
      if (slides) origin = add(origin, axes[axis], amount);
      else axes = rotate(axes, axis, amount);
    }
    placed.push({ origin, axes, hingeAxes });
  }
  return placed;
}

/** A point fixed to a bone. */
export interface BodyPoint {
  bone: number;
  at: Vector;
}

export function locate(skeleton: Skeleton, { bone, at }: BodyPoint): Vector {
  const { origin, axes } = skeleton[bone]!;
  return add(origin, orient(axes, at));
}
