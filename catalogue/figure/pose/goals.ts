import { extremities, landmark, type Landmark } from "../body/landmarks";
import { locate, type BodyPoint, type Skeleton } from "../body/skeleton";
import { add, AHEAD, dot, orient, RIGHT, scale, UP, WORLD, type Vector } from "../vector";
import type { Grip } from "./parse";
import type { Goal } from "./solver";
import { isSolid, surfaces } from "./surfaces";

/** A point of the body against a surface. */
export interface Contact {
  point: Landmark;
  surface: string;
  grip: Grip;
  /** The gap to the surface, as under a head on a pillow. */
  gap: number;
  /** Where it is held. Without one, only its distance from the surface counts. */
  pin?: Vector;
}

/** A hand, foot or thumb laid on another part of the body. Only its own limb moves to get there. */
export interface Reach {
  part: Landmark;
  target: Landmark;
  offset: Vector;
}

/** Where each wall stands, measured along its normal. */
export type Walls = Record<string, number>;

export const FIRM = 10;
const LEVER = 10;

export const placeGoals = (
  point: BodyPoint,
  place: Vector,
  weight: number,
  axes: readonly Vector[] = WORLD,
) => axes.map((along): Goal => ({ terms: [[point, 1]], along, value: dot(place, along), weight }));

/** Turns a palm to face in a direction. */
export function facingGoals(part: Landmark, direction: Vector, weight: number): Goal[] {
  const tip = { bone: part.bone, at: add(part.at, part.facing, LEVER) };
  const terms: Goal["terms"] = [
    [tip, 1],
    [part, -1],
  ];
  return WORLD.map((along) => ({ terms, along, value: LEVER * dot(direction, along), weight }));
}

export const isPalm = (part: Landmark) => part.name.endsWith(".hand");

export function palmGoals({ point, surface, grip }: Contact): Goal[] {
  return isPalm(point) && grip !== "rests" ? facingGoals(point, scale(surfaces[surface]!.normal, -1), 1) : [];
}

export function contactGoals(contacts: Contact[], walls: Walls): Goal[] {
  return contacts.flatMap((contact) => {
    const { point, surface, grip, gap, pin } = contact;
    const { normal, height = walls[surface] } = surfaces[surface]!;
    const weight = grip === "rests" ? 1 : FIRM;
    const touch: Goal = {
      terms: [[point, 1]],
      along: normal,
      value: (height ?? 0) + gap + point.radius,
      weight,
    };
    if (height === undefined) {
      // The wall has no place yet, so all that touches it need only line up with the first.
      const first = contacts.find((other) => other.surface === surface)!;
      touch.terms.push([first.point, -1]);
      touch.value -= first.gap + first.point.radius;
    }
    const across = WORLD.filter((axis) => dot(axis, normal) === 0);
    return [touch, ...(pin ? placeGoals(point, pin, FIRM, across) : []), ...palmGoals(contact)];
  });
}

export function clearanceGoals(walls: Walls): Goal[] {
  const solid = Object.entries({ floor: 0, ...walls }).filter(([name]) => isSolid(name));
  return solid.flatMap(([name, place]) =>
    extremities.map((point): Goal => {
      const value = place + point.radius - 0.5;
      return { terms: [[point, 1]], along: surfaces[name]!.normal, value, weight: 4, orMore: true };
    }),
  );
}

export const massShares = Object.entries({
  pelvis: 0.27,
  chest: 0.33,
  head: 0.08,
  "r.knee": 0.1,
  "l.knee": 0.1,
  "r.heel": 0.025,
  "l.heel": 0.025,
  "r.elbow": 0.035,
  "l.elbow": 0.035,
}).map(([name, share]): [Landmark, number] => [landmark(name), share]);

const isSole = ({ point }: Contact) => /heel|oes$|toeTip/.test(point.name);

/** The points of the feet, if they alone carry the body. */
export function standingPoints(contacts: Contact[]): Landmark[] {
  const carrying = contacts.filter(({ surface }) => !surfaces[surface]!.steadies);
  return carrying.every(isSole) ? carrying.map(({ point }) => point) : [];
}

/** Keeps the centre of mass over the feet, or over the one foot named. */
export function balanceGoals(contacts: Contact[], over: string | undefined, skipped: number[]): Goal[] {
  const points = standingPoints(contacts).filter(
    ({ name }) => /heel|toes/.test(name) && name[0] === (over ?? name[0]),
  );
  if (points.length === 0) return [];
  const load = ({ name }: Landmark) => (name.endsWith("heel") ? 0.64 : 0.36);
  const total = points.reduce((sum, point) => sum + load(point), 0);
  const terms = [...massShares, ...points.map((point): [Landmark, number] => [point, -load(point) / total])];
  const weight = over || new Set(points.map(({ limb }) => limb)).size === 1 ? 1.2 : 0.7;
  return [AHEAD, RIGHT]
    .filter((along) => !skipped.includes(WORLD.indexOf(along)))
    .map((along) => ({ terms, along, value: 0, weight }));
}

export function reachPlace(skeleton: Skeleton, { part, target, offset }: Reach): Vector {
  const outward = orient(skeleton[target.bone]!.axes, target.facing);
  return add(add(locate(skeleton, target), outward, target.radius + part.radius), offset);
}

export function reachGoals(skeleton: Skeleton, reach: Reach): Goal[] {
  const { part, target, offset } = reach;
  const goals = placeGoals(part, reachPlace(skeleton, reach), 2);
  if (!/hand$/i.test(part.name) || dot(offset, offset) > 100) return goals;
  const inward = scale(orient(skeleton[target.bone]!.axes, target.facing), -1);
  return [...goals, ...facingGoals(part, inward, 0.55)];
}

export const heightOf = (skeleton: Skeleton, point: Landmark) =>
  dot(locate(skeleton, point), UP) - point.radius;
