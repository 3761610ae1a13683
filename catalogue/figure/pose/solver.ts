import { controls, type Pose } from "../body/controls";
import { bones, locate, placeBones, type BodyPoint, type Skeleton } from "../body/skeleton";
import { clamp, cross, dot, RADIANS, subtract, type Vector } from "../vector";

/** One wish: a weighted sum of body points, measured along a direction, should come to `value`. */
export interface Goal {
  terms: [point: BodyPoint, share: number][];
  along: Vector;
  value: number;
  weight: number;
  /** More than `value` is fine too, as with height above the floor. */
  orMore?: boolean;
}

export interface Problem {
  guess: Pose;
  /** Where each control would like to be, and how firmly. A control of stiffness 0 is left alone. */
  preferred: Pose;
  stiffness: Float64Array;
  goals: Goal[];
}

const MAX_ROUNDS = 48;
const LARGEST_STEP = 18;
const SETTLED = 0.08;

export function missOf(skeleton: Skeleton, { terms, along, value, orMore }: Goal): number {
  let miss = -value;
  for (const [point, share] of terms) miss += share * dot(locate(skeleton, point), along);
  return orMore && miss > 0 ? 0 : miss;
}

/** How far one unit of each control would move a goal's measure. */
function slopesOf(skeleton: Skeleton, { terms, along }: Goal, slopes: Float64Array) {
  slopes.fill(0);
  for (const [point, share] of terms) {
    const place = locate(skeleton, point);
    for (let bone = point.bone; bone >= 0; bone = bones[bone]!.parent) {
      const { origin, hingeAxes } = skeleton[bone]!;
      const lever = cross(subtract(place, origin), along);
      const { hinges } = bones[bone]!;
      for (let index = 0; index < hinges.length; index++) {
        const { control, factor, slides } = hinges[index]!;
        if (control < 0) continue;
        const axis = hingeAxes[index]!;
        slopes[control]! += share * factor * (slides ? dot(axis, along) : dot(axis, lever) * RADIANS);
      }
    }
  }
}

/** Solves matrix × answer = values in place, by Cholesky's method. Only the lower triangle is read. */
function solveLinear(matrix: Float64Array, values: Float64Array) {
  const size = values.length;
  for (let row = 0; row < size; row++) {
    for (let column = 0; column <= row; column++) {
      let sum = matrix[row * size + column]!;
      for (let k = 0; k < column; k++) sum -= matrix[row * size + k]! * matrix[column * size + k]!;
      matrix[row * size + column] = row === column ? Math.sqrt(sum) : sum / matrix[column * size + column]!;
    }
    for (let k = 0; k < row; k++) values[row]! -= matrix[row * size + k]! * values[k]!;
    values[row]! /= matrix[row * size + row]!;
  }
  for (let row = size - 1; row >= 0; row--) {
    for (let k = row + 1; k < size; k++) values[row]! -= matrix[k * size + row]! * values[k]!;
    values[row]! /= matrix[row * size + row]!;
  }
}

/**
 * Damped least squares: finds the pose that misses the goals and the preferred angles least. Each round treats
 * the body as if it moved in straight lines, steps to the best answer of that simpler problem, and looks again.
 */
export function solve({ guess, preferred, stiffness, goals }: Problem): Pose {
  const pose = guess.slice();
  const free = controls.map((_, index) => index).filter((index) => stiffness[index]! > 0);
  const size = free.length;
  const boneCount = 1 + Math.max(0, ...goals.flatMap(({ terms }) => terms.map(([point]) => point.bone)));
  const slopes = new Float64Array(controls.length);
  const matrix = new Float64Array(size * size);
  const step = new Float64Array(size);
  // Once a one-sided goal has pushed back it stays in play, or the body would bounce on the floor.
  const pressing = new Set<Goal>();

  for (let round = 0; round < MAX_ROUNDS; round++) {
    const skeleton = placeBones(pose, boneCount);
    const damping = 0.002 * 1.3 ** round;
    matrix.fill(0);
    free.forEach((control, row) => {
      const firmness = stiffness[control]! ** 2;
      matrix[row * size + row] = firmness + damping;
      step[row] = firmness * (preferred[control]! - pose[control]!);
    });
    for (const goal of goals) {
      const miss = missOf(skeleton, goal);
      if (goal.orMore && miss === 0 && !pressing.delete(goal)) continue;
      if (goal.orMore && miss < 0) pressing.add(goal);
      slopesOf(skeleton, goal, slopes);
      for (let row = 0; row < size; row++) {
        const pull = slopes[free[row]!]! * goal.weight ** 2;
        if (pull === 0) continue;
        step[row]! -= pull * miss;
        for (let column = 0; column <= row; column++)
          matrix[row * size + column]! += pull * slopes[free[column]!]!;
      }
    }
    holdAtLimits(pose, free, matrix, step);

    const largest = step.reduce((most, change) => Math.max(most, Math.abs(change)), 0);
    const share = Math.min(1, LARGEST_STEP / largest);
    free.forEach((control, row) => {
      const { min, max } = controls[control]!;
      pose[control] = clamp(pose[control]! + step[row]! * share, min, max);
    });
    if (largest < SETTLED) break;
  }
  return pose;
}

/** Solves for the step, and again without any joint that it would push past the end of its range. */
function holdAtLimits(pose: Pose, free: number[], matrix: Float64Array, step: Float64Array) {
  const pulls = step.slice();
  for (let attempt = 0; attempt < 3; attempt++) {
    step.set(pulls);
    solveLinear(matrix.slice(), step);
    let blocked = false;
    free.forEach((control, row) => {
      const { min, max } = controls[control]!;
      if ((pose[control]! > min || step[row]! > -0.01) && (pose[control]! < max || step[row]! < 0.01)) return;
      matrix[row * free.length + row]! += 1e9;
      blocked = true;
    });
    if (!blocked) return;
  }
}
