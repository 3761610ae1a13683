import { controlIndex, controls, limbControls, type Pose } from "../body/controls";
import type { Landmark } from "../body/landmarks";
import { locate, placeBones, type Skeleton } from "../body/skeleton";
import { lookUp, type Movement } from "../movement";
import { add, dot, WORLD, type Vector } from "../vector";
import { balanceGoals, clearanceGoals, contactGoals, placeGoals, type Walls } from "./goals";
import { applyInstructions, carryOver, type Intent } from "./intent";
import { parsePose } from "./parse";
import { positions } from "./positions";
import { solveReach, solveReachAfresh } from "./reach";
import { solve } from "./solver";
import { surfaces } from "./surfaces";

/** A pose that the author wrote, solved. */
export interface KeyPose extends Intent {
  pose: Pose;
  skeleton: Skeleton;
}

const EXACT_STIFFNESS = 2.5;
const HELD_FACTOR = 4;
/** An upright trunk likes to stay upright; a lying one follows its contacts. */
const LYING_STIFFNESS = 0.06;
const indicesOf = (names: string) => names.split(" ").map((name) => controlIndex[name]!);
const ROOT_PLACE = indicesOf("x y z");
const HINGES = indicesOf("r.knee l.knee r.elbow l.elbow");

export function stiffnessOf({
  exact,
  held,
  angles,
}: Pick<Intent, "exact" | "held" | "angles">): Float64Array {
  const isLying = angles[controlIndex.lying!] !== 0;
  return Float64Array.from(controls, ({ stiffness = 0, name }, control) => {
    if (stiffness === 0 || name.includes("thumb")) return 0;
    if (isLying && name === "body" && !held.has(control)) return LYING_STIFFNESS;
    return exact.has(control) ? EXACT_STIFFNESS : stiffness * (held.has(control) ? HELD_FACTOR : 1);
  });
}

function settleReaches(body: Pose, intent: Intent, before?: KeyPose): Pose {
  return intent.reaches.reduce((pose, reach) => {
    const limb = limbControls[reach.part.limb] ?? [];
    if (before?.reaches.includes(reach)) {
      for (const control of limb) if (!intent.named.has(control)) pose[control] = before.pose[control]!;
      return solveReach(pose, reach, intent.exact);
    }
    const isGuided =
      !reach.part.limb.endsWith("arm") || limb.slice(0, 3).some((control) => intent.named.has(control));
    return (isGuided ? solveReach : solveReachAfresh)(pose, reach, intent.exact);
  }, body);
}

function solveKey(intent: Intent, walls: Walls, before?: KeyPose, origin = before): KeyPose {
  const preferred = intent.angles.slice();
  for (const control of ROOT_PLACE) preferred[control] = before?.pose[control] ?? 0;
  const guess = preferred.slice();
  if (!before) guess[controlIndex.y!] = 60;
  // A straight limb gives the solver no clue which way it bends.
  for (const control of HINGES) guess[control] = Math.max(guess[control]!, 10);

  const moved = intent.moves.flatMap(({ part, offset }) => {
    const place = add(locate(origin!.skeleton, part), offset.by);
    const axes = offset.axes.map((axis) => WORLD[axis]!);
    return placeGoals(part, place, 3, axes);
  });
  const movedAxes = intent.moves.flatMap(({ offset }) => offset.axes);
  const goals = [...contactGoals(intent.contacts, walls), ...moved];
  const stiffness = stiffnessOf(intent);
  // The floor and balance join in only once the body is roughly in place, or they would bend it on the way.
  const rough = solve({ guess, preferred, stiffness, goals });
  goals.push(...clearanceGoals(walls), ...balanceGoals(intent.contacts, intent.over, movedAxes));
  const pose = settleReaches(solve({ guess: rough, preferred, stiffness, goals }), intent, before);
  const skeleton = placeBones(pose);

  for (const contact of intent.contacts) {
    const place = locate(skeleton, contact.point);
    const { normal, height } = surfaces[contact.surface]!;
    if (height === undefined)
      walls[contact.surface] ??= dot(place, normal) - contact.point.radius - contact.gap;
    contact.pin = contact.grip === "on" ? (contact.pin ?? place) : undefined;
  }
  return { ...intent, pose, skeleton };
}

const solvedPositions = new Map<string, KeyPose>();

function basePose(name: string): KeyPose {
  if (!solvedPositions.has(name)) {
    const intent = carryOver();
    applyInstructions(intent, parsePose(`hand relaxed, ${lookUp(positions, name, "position").pose}`));
    solvedPositions.set(name, solveKey(intent, {}));
  }
  return solvedPositions.get(name)!;
}

export const positionOf = (movement: Movement) => movement.start.split(",")[0]!.trim();

/** At the start the contacts settle wherever the angles put them, unless a step needs something to step from. */
function loosen(intent: Intent, base: KeyPose) {
  const inherited = intent.contacts.filter(
    ({ pin }) => pin && base.contacts.some((other) => other.pin === pin),
  );
  const placed = intent.contacts.filter((contact) => contact.pin && !inherited.includes(contact));
  const kinds = new Set(placed.map(({ point }) => point.limb.slice(2)));
  if (intent.moves.length > 0) return;
  for (const contact of inherited) {
    const { limb } = contact.point;
    const anchors = kinds.size > 0 && (limb === "trunk" || limb.endsWith("leg") || kinds.has(limb.slice(2)));
    if (!anchors) contact.pin = undefined;
  }
}

/** Solves the start and each move in turn. A contact stays pinned where it landed until a pose lifts it. */
export function solveKeyPoses(movement: Movement): { keys: KeyPose[]; walls: Walls } {
  const base = basePose(positionOf(movement));
  const texts = [movement.start.split(",").slice(1).join(","), ...[movement.moves ?? []].flat()];
  const keys: KeyPose[] = [];
  const walls: Walls = {};
  const touched = new Map<Landmark, Vector>();

  for (const text of texts) {
    const instructions = parsePose(text);
    const previous = keys.at(-1) ?? base;
    const restarts = instructions.some(({ kind }) => kind === "restart");
    const before = restarts ? (keys[0] ?? base) : previous;
    for (const { point } of before.contacts) touched.set(point, locate(before.skeleton, point));
    const lastPlace = (point: Landmark) => touched.get(point) ?? locate(before.skeleton, point);

    const intent = carryOver(before);
    applyInstructions(intent, instructions, { neutral: base.angles, lastPlace });
    if (restarts) for (const limb of previous.stepping) intent.stepping.add(limb);
    if (before === base) loosen(intent, base);
    const repeatsStart = restarts && instructions.every(({ kind }) => kind === "restart" || kind === "pace");
    keys.push(
      repeatsStart
        ? { ...before, pace: intent.pace, stepping: intent.stepping }
        : solveKey(intent, walls, before, keys[0]),
    );
  }
  return { keys, walls };
}
