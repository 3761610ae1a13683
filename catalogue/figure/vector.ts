/** Centimetres: x ahead, y up, z to the figure's right. */
export type Vector = readonly [number, number, number];
/** An orientation, given by where its own x, y and z point. */
export type Axes = readonly [Vector, Vector, Vector];

export const ZERO: Vector = [0, 0, 0];
export const AHEAD: Vector = [1, 0, 0];
export const UP: Vector = [0, 1, 0];
export const RIGHT: Vector = [0, 0, 1];
export const WORLD: Axes = [AHEAD, UP, RIGHT];
export const RADIANS = Math.PI / 180;

export const add = (a: Vector, b: Vector, times = 1): Vector => [
  a[0] + b[0] * times,
  a[1] + b[1] * times,
  a[2] + b[2] * times,
];
export const subtract = (a: Vector, b: Vector) => add(a, b, -1);
export const scale = (a: Vector, times: number) => add(ZERO, a, times);
export const dot = (a: Vector, b: Vector) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const cross = (a: Vector, b: Vector): Vector => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];
export const length = (a: Vector) => Math.sqrt(dot(a, a));
export const distance = (a: Vector, b: Vector) => length(subtract(a, b));
export const unit = (a: Vector) => scale(a, 1 / (length(a) || 1));
export const mix = (a: Vector, b: Vector, share: number) => add(a, subtract(b, a), share);
export const mean = (points: Vector[]) =>
  points.reduce((sum, point) => add(sum, point, 1 / points.length), ZERO);
export const mirrored = (a: Vector): Vector => [a[0], a[1], -a[2]];
export const clamp = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));

/** Turns a vector given in `axes` into world directions. */
export const orient = ([x, y, z]: Axes, a: Vector): Vector => [
  x[0] * a[0] + y[0] * a[1] + z[0] * a[2],
  x[1] * a[0] + y[1] * a[1] + z[1] * a[2],
  x[2] * a[0] + y[2] * a[1] + z[2] * a[2],
];

/** Rotates an orientation about one of its own axes. */
export function rotate([x, y, z]: Axes, axis: 0 | 1 | 2, degrees: number): Axes {
  const cos = Math.cos(degrees * RADIANS);
  const sin = Math.sin(degrees * RADIANS);
  const toward = (a: Vector, b: Vector, sign: number) => add(scale(a, cos), b, sin * sign);
  if (axis === 0) return [x, toward(y, z, 1), toward(z, y, -1)];
  if (axis === 1) return [toward(x, z, -1), y, toward(z, x, 1)];
  return [toward(x, y, 1), toward(y, x, -1), z];
}

/** `count + 1` evenly spaced numbers from 0 to 1. */
export const shares = (count: number) => Array.from({ length: count + 1 }, (_, index) => index / count);

export function best<T>(items: readonly T[], score: (item: T) => number): T {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))] ?? items[0]!;
}
