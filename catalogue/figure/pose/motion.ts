import { controlIndex, type Pose } from "../body/controls";
import { landmarkList } from "../body/landmarks";
import { locate } from "../body/skeleton";
import type { Movement } from "../movement";
import { add, best, distance, mix, UP, type Vector } from "../vector";
import { clearanceGoals, FIRM, palmGoals, placeGoals, type Contact, type Walls } from "./goals";
import { solveKeyPoses, stiffnessOf, type KeyPose } from "./key-poses";
import { solveReach } from "./reach";
import { solve, type Goal } from "./solver";

/** A solved movement. Stretch `n` leads from key pose `n` to the next, or from the last back to the start. */
export interface Motion {
  movement: Movement;
  keys: KeyPose[];
  walls: Walls;
  stretches: number;
  /** The key pose that says most about the exercise. */
  telling: number;
  poseAt(stretch: number, share: number): Pose;
}

const STEP_HEIGHT = 7;
/** The length of tangent with which a curve through four points comes closest to a circle. */
const ROUNDNESS = 0.83;

function curve(before: number, from: number, to: number, after: number, share: number): number {
  const [square, cube] = [share ** 2, share ** 3];
  const tangents = (cube - 2 * square + share) * (to - before) + (cube - square) * (after - from);
  return from + (3 * square - 2 * cube) * (to - from) + ROUNDNESS * tangents;
}

interface SharedContact {
  contact: Contact;
  from: Vector;
  to: Vector;
  steps: boolean;
}

/** The contacts that both ends of a stretch have. */
export function sharedContacts(from: KeyPose, to: KeyPose): SharedContact[] {
  return to.contacts.flatMap((contact) => {
    const earlier = from.contacts.find(({ point }) => point === contact.point);
    if (!earlier) return [];
    const ends = { from: locate(from.skeleton, contact.point), to: locate(to.skeleton, contact.point) };
    const isPickedUp = contact.grip === "on" && earlier.grip === "on" && contact.point.limb.includes(".");
    return [{ contact, ...ends, steps: isPickedUp && distance(ends.from, ends.to) > 8 }];
  });
}

/** Blended angles alone would let hands and feet drift, so the contacts are solved again. */
function between(from: KeyPose, to: KeyPose, blend: Pose, share: number, walls: Walls): Pose {
  const arc = 4 * share * (1 - share);
  const shared = sharedContacts(from, to);
  const stepping = new Set(shared.filter(({ steps }) => steps).map(({ contact }) => contact.point.limb));
  const goals = shared.flatMap(({ contact, ...ends }): Goal[] => {
    const place = mix(ends.from, ends.to, share);
    if (contact.grip === "rests") return placeGoals(contact.point, place, 1, [UP]);
    if (!stepping.has(contact.point.limb))
      return [...placeGoals(contact.point, place, FIRM), ...palmGoals(contact)];
    const rise = STEP_HEIGHT + Math.abs(ends.to[1] - ends.from[1]) * 0.6;
    return placeGoals(contact.point, add(place, UP, rise * arc), 0.6);
  });
  for (const limb of stepping) {
    if (!limb.endsWith("leg")) continue;
    blend[controlIndex[`${limb[0]}.knee`]!]! += 28 * arc;
    blend[controlIndex[`${limb[0]}.hip`]!]! += 14 * arc;
  }
  const stiffness = stiffnessOf({ ...to, exact: new Set() });
  // With nothing to stand on, as in a jump, the body keeps to its blended path.
  for (const name of ["x", "y", "z"]) stiffness[controlIndex[name]!] = 0.05;
  // A swinging foot must not drag the body along with it.
  if (stepping.size > 0) for (const name of ["x", "z", "body"]) stiffness[controlIndex[name]!] = 1.5;
  const body = solve({
    guess: blend,
    preferred: blend,
    stiffness,
    goals: [...goals, ...clearanceGoals(walls)],
  });
  return to.reaches
    .filter((reach) => from.reaches.includes(reach))
    .reduce((pose, reach) => solveReach(pose, reach, new Set()), body);
}

const tracked = landmarkList("nose chest pelvis shoulder elbow hand index little thumb knee heel toeTip");

function difference(a: KeyPose, b: KeyPose): number {
  const fromPelvis = ({ skeleton }: KeyPose) =>
    tracked.map((point) => add(locate(skeleton, point), skeleton[0]!.origin, -1));
  const [first, second] = [fromPelvis(a), fromPelvis(b)];
  const turned = a.pose.reduce((sum, value, control) => sum + Math.abs(value - b.pose[control]!), 0);
  return first.reduce((sum, place, index) => sum + distance(place, second[index]!), turned * 0.1);
}

export function solveMotion(movement: Movement): Motion {
  const { keys, walls } = solveKeyPoses(movement);
  const closes = ["cycle", "sequence", "circle"].includes(movement.play ?? "");
  const key = (index: number) => keys[(index + keys.length) % keys.length]!;
  if (movement.still !== undefined && !keys[movement.still])
    throw new Error(`There is no move ${movement.still} for "still"`);
  // Of two moves that go equally far, as to the right and then the left, the first is shown.
  const furthest = best(keys, (each) => difference(key(0), each) * (1 - 0.03 * keys.indexOf(each)));

  function poseAt(stretch: number, share: number): Pose {
    const [from, to] = [key(stretch), key(stretch + 1)];
    if (share <= 0 || share >= 1) return (share <= 0 ? from : to).pose;
    const blend = from.pose.map((value, control) =>
      movement.play === "circle"
        ? curve(
            key(stretch - 1).pose[control]!,
            value,
            to.pose[control]!,
            key(stretch + 2).pose[control]!,
            share,
          )
        : value + (to.pose[control]! - value) * share,
    );
    return between(from, to, blend, share, walls);
  }

  const stretches = closes && keys.length > 1 ? keys.length : keys.length - 1;
  return { movement, keys, walls, stretches, telling: movement.still ?? keys.indexOf(furthest), poseAt };
}
