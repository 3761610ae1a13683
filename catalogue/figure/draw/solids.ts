import { add, cross, dot, scale, subtract, unit, UP, AHEAD, WORLD, type Vector } from "../vector";
import { ball, type Blob, type Camera } from "./camera";
import { darken } from "./palette";
import { hull, type Shape } from "./shapes";

/** A box along the world's axes, between two opposite corners. */
export function box(camera: Camera, low: Vector, high: Vector, colour: string): Shape[] {
  const corners = [0, 1, 2, 3, 4, 5, 6, 7].map((bits) =>
    WORLD.map((_, axis) => (bits & (1 << axis) ? high : low)[axis]!),
  );
  const outline = (some: number[][]) => [
    hull(some.map((corner) => camera.project(corner as unknown as Vector))),
  ];
  const faces = WORLD.map((direction, axis): Shape => {
    const nearest =
      dot(direction, camera.toward) > 0
        ? Math.max(low[axis]!, high[axis]!)
        : Math.min(low[axis]!, high[axis]!);
    const fill = darken(colour, [0.06, 0, 0.11][axis]!);
    return { polygons: outline(corners.filter((corner) => corner[axis] === nearest)), fill };
  });
  return [{ polygons: outline(corners), fill: darken(colour, 0.08) }, ...faces];
}

export function cylinder(camera: Camera, from: Vector, to: Vector, radius: number, colour: string): Shape[] {
  const along = unit(subtract(to, from));
  const across = unit(cross(along, Math.abs(along[1]) > 0.9 ? AHEAD : UP));
  const disc = (centre: Vector): Blob => ({
    centre,
    axes: [scale(along, 0.01), scale(across, radius), scale(cross(along, across), radius)],
  });
  const nearEnd = camera.nearness(from) > camera.nearness(to) ? from : to;
  return [
    { polygons: camera.chain([disc(from), disc(to)]), fill: darken(colour, 0.1) },
    { polygons: camera.chain([disc(nearEnd)]), fill: colour, edge: darken(colour, 0.2) },
  ];
}

export function sphere(camera: Camera, centre: Vector, radius: number, colour: string): Shape[] {
  const lit = add(centre, camera.up, radius * 0.09);
  return [
    { polygons: [camera.ellipse(ball(centre, radius))], fill: darken(colour, 0.1) },
    { polygons: [camera.ellipse(ball(lit, radius * 0.9))], fill: colour },
  ];
}

/** A soft, rounded slab. */
export function pillow(camera: Camera, centre: Vector, [x, y, z]: Vector, colour: string): Shape[] {
  const corners = [-1, 1].flatMap((ahead) =>
    [-1, 1].map((right) => add(centre, [ahead * x * 0.5, 0, right * z * 0.5])),
  );
  const axes: Blob["axes"] = [
    [x / 2, 0, 0],
    [0, y, 0],
    [0, 0, z / 2],
  ];
  const outline = hull(corners.flatMap((corner) => camera.ellipse({ centre: corner, axes })));
  return [{ polygons: [outline], fill: colour, edge: darken(colour, 0.16) }];
}

export function boundsOf(places: Vector[], margin: Vector = [0, 0, 0]): [Vector, Vector] {
  const extreme = (pick: typeof Math.min) =>
    WORLD.map((_, axis) => pick(...places.map((place) => place[axis]!))) as unknown as Vector;
  return [subtract(extreme(Math.min), margin), add(extreme(Math.max), margin)];
}

export const atHeight = ([x, , z]: Vector, y: number): Vector => [x, y, z];
