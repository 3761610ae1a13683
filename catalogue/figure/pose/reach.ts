import { controlIndex, controls, limbControls, type Pose } from "../body/controls";
import { landmark, landmarkList } from "../body/landmarks";
import { locate, placeBones, type Skeleton } from "../body/skeleton";
import { best, distance } from "../vector";
import { clearanceGoals, reachGoals, type Reach } from "./goals";
import { missOf, solve } from "./solver";

/** Natural ways to hold an arm, in the order of its controls: shoulder, out, turn, elbow, turn, wrist, side. */
const armSeeds = [
  [15, 10, -20, 60, -40, 0, 0],
  [15, 20, -65, 100, 0, 0, 0],
  [60, 0, -30, 40, 0, 0, 0],
  [55, 10, -15, 130, 30, 0, 0],
  [40, 70, 50, 125, 0, 0, 0],
  [140, 25, -30, 100, 0, 0, 0],
  [-35, 15, -20, 20, 0, 0, 0],
  [-35, 25, -75, 85, 0, 0, 0],
];

const trunkCore = landmarkList("pelvis belly midBack chest");

/** How deep an elbow, forearm or hand lies inside the trunk. */
export function depthInTrunk(skeleton: Skeleton, side: string): number {
  const depths = ["elbow", "forearm", "hand"].flatMap((name) => {
    const place = locate(skeleton, landmark(`${side}.${name}`));
    return trunkCore.map((core) => core.radius - distance(place, locate(skeleton, core)));
  });
  return Math.max(...depths);
}

const floor = clearanceGoals({});

/** Moves one limb, from where it is in `pose`, until it gets to its target. */
export function solveReach(pose: Pose, reach: Reach, exact: ReadonlySet<number>): Pose {
  const stiffness = new Float64Array(controls.length);
  for (const control of limbControls[reach.part.limb] ?? []) {
    const { name, stiffness: usual = 0 } = controls[control]!;
    // A leg gets there by hip and knee, not by twisting its foot.
    if (!exact.has(control) && !/ankle|toes/.test(name))
      stiffness[control] = name.endsWith("hip.turn") ? 0.04 : usual;
  }
  const clear = floor.filter(({ terms }) => "limb" in terms[0]![0] && terms[0]![0].limb === reach.part.limb);
  const goals = [...reachGoals(placeBones(pose), reach), ...clear];
  return solve({ guess: pose, preferred: pose, stiffness, goals });
}

/** An arm can get to one place in many ways. Tries the natural ones, and keeps the least strained. */
export function solveReachAfresh(pose: Pose, reach: Reach, exact: ReadonlySet<number>): Pose {
  const side = reach.part.name[0]!;
  const arm = limbControls[reach.part.limb]!;
  const goals = reachGoals(placeBones(pose), reach);
  const tries = armSeeds.map((seed) => {
    const seeded = pose.slice();
    arm.forEach((control, index) => (seeded[control] = exact.has(control) ? pose[control]! : seed[index]!));
    const solved = solveReach(seeded, reach, exact);
    const skeleton = placeBones(solved);
    const missed = goals.reduce((sum, goal) => sum + (goal.weight * missOf(skeleton, goal)) ** 2, 0);
    const strain = arm.reduce(
      (sum, control) => sum + (controls[control]!.stiffness! * (solved[control]! - seeded[control]!)) ** 2,
      0,
    );
    const raised = Math.abs(solved[controlIndex[`${side}.shoulder.out`]!]!) * 0.08;
    return {
      solved,
      cost: missed + strain + raised + 4 * Math.max(0, depthInTrunk(skeleton, side) + 3) ** 2,
    };
  });
  return best(tries, ({ cost }) => -cost).solved;
}
