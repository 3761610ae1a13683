import { landmarkList, landmarks, landmarksNamed, type Landmark } from "../body/landmarks";
import { locate, type Skeleton } from "../body/skeleton";
import { clausesOf, lookUp } from "../movement";
import { directions, parseOffset } from "../pose/parse";
import { add, best, clamp, mix, shares, type Vector } from "../vector";
import type { Camera } from "./camera";
import type { Window } from "./frame";
import { colours } from "./palette";
import { gap, type Point, type Shape } from "./shapes";

export interface Arrow {
  path: Point[];
  /** A push against something that does not give. */
  isForce?: boolean;
}

/** The poses along one stretch, and how they are seen. */
export interface Sweep {
  skeletons: Skeleton[];
  camera: Camera;
  window: Window;
}

const candidates = landmarkList(
  "hand toeTip heel knee elbow pelvis chest nose shoulder middle thumb index little chin",
);
const obstacles = Object.values(landmarks);

const travel = (path: Point[]) =>
  path.slice(1).reduce((sum, point, index) => sum + gap(point, path[index]!), 0);
const pathOf = ({ skeletons, camera }: Sweep, part: Landmark) =>
  skeletons.map((skeleton) => camera.project(locate(skeleton, part)));
const inside = ({ left, top, width, height }: Window, [x, y]: Point) =>
  Math.min(x - left, left + width - x, y - top, top + height - y);
const shifted = (path: Point[], [x, y]: Point) => path.map((point): Point => [point[0] + x, point[1] + y]);

/** One clean bow through the ends and the middle reads better than every wobble of the true path. */
function bow(path: Vector[]): Vector[] {
  const [from, to] = [path[0]!, path.at(-1)!];
  const pull = mix(mix(from, to, 0.5), path[path.length >> 1]!, 2);
  return shares(16).map((share) => mix(mix(from, pull, share), mix(pull, to, share), share));
}

const cutCorners = (path: Vector[]) =>
  path.slice(1).flatMap((to, index) => [0.25, 0.75].map((share) => mix(path[index]!, to, share)));

/** Smooths a path, and brings it to a length that reads well. */
function tidy(path: Point[], width: number, isLoop: boolean): Point[] {
  const flat = path.map(([x, y]): Vector => [x, y, 0]);
  const points = isLoop ? cutCorners(cutCorners(flat)) : bow(flat);
  const long = Math.max(travel(points.map(([x, y]) => [x, y])), 0.01);
  const factor = clamp(long, width * (isLoop ? 0.35 : 0.1), width * (isLoop ? 0.6 : 0.27)) / long;
  const middle = points[Math.floor(points.length / 2)]!;
  return points.map((point) => mix(middle, point, factor)).map(([x, y]) => [x, y]);
}

/** Shifts an arrow to the nearest spot that is clear of the body and inside the picture. */
function clearOfBody(path: Point[], sweep: Sweep, shown: (part: Landmark) => boolean): Point[] {
  const { skeletons, camera, window } = sweep;
  const body = [skeletons[0]!, skeletons[skeletons.length >> 1]!, skeletons.at(-1)!].flatMap((skeleton) =>
    obstacles
      .filter(shown)
      .map((part) => ({ at: camera.project(locate(skeleton, part)), radius: part.radius + 1 })),
  );
  const probes = shares(4).map((share) => path[Math.round(share * (path.length - 1))]!);
  const room = window.width * 0.035;
  const shifts = [0.04, 0.08, 0.12, 0.17].flatMap((far) =>
    shares(12)
      .slice(1)
      .map((turn): Point => [
        Math.cos(turn * 2 * Math.PI) * far * window.width,
        Math.sin(turn * 2 * Math.PI) * far * window.width,
      ]),
  );
  const score = (shift: Point) =>
    shifted(probes, shift).reduce(
      (sum, probe) => {
        let clear = room;
        for (const { at, radius } of body) {
          const [x, y] = [at[0] - probe[0], at[1] - probe[1]];
          clear = Math.min(clear, Math.sqrt(x * x + y * y) - radius);
        }
        return sum + clear + 3 * Math.min(0, inside(window, probe) - room);
      },
      -0.55 * gap(shift, [0, 0]) - 0.15 * shift[1],
    );
  return shifted(path, best(shifts, score));
}

/** The landmark that travels furthest in the picture, and its twin if that travels as far somewhere else. */
function busiest(sweep: Sweep, shown: (part: Landmark) => boolean): Landmark[] {
  const isCloseUp = sweep.window.width < 70;
  const visible = candidates.filter(
    (part) =>
      shown(part) &&
      (isCloseUp || part.radius > 1) &&
      pathOf(sweep, part).every((point) => inside(sweep.window, point) > 0),
  );
  if (visible.length === 0) return [];
  const heading = (part: Landmark): Point => {
    const path = pathOf(sweep, part);
    return [path.at(-1)![0] - path[0]![0], path.at(-1)![1] - path[0]![1]];
  };
  const reach = (part: Landmark) => gap(heading(part), [0, 0]) + 0.3 * travel(pathOf(sweep, part));
  // A hand that is only carried along by the trunk should not win over it.
  const favour = ({ name }: Landmark) => (/pelvis|chest/.test(name) ? 1.3 : name[0] === "l" ? 0.9 : 1);
  const first = best(visible, (part) => reach(part) * favour(part));
  const end = (part: Landmark) => pathOf(sweep, part).at(-1)!;
  const second = visible.find((part) => {
    const isApart = gap(end(part), end(first)) > sweep.window.width * 0.22;
    const differs = gap(heading(part), heading(first)) > reach(first) * 0.12;
    const areLimbs = part.limb !== first.limb && part.limb.includes(".") && first.limb.includes(".");
    return areLimbs && isApart && differs && reach(part) > reach(first) * 0.7;
  });
  return second ? [first, second] : [first];
}

export function planArrows(
  text: string | undefined,
  sweep: Sweep,
  isLoop: boolean,
  shown: (part: Landmark) => boolean,
): Arrow[] {
  const { camera, window, skeletons } = sweep;
  const follow = (part: Landmark, offset?: Vector): Arrow[] => {
    const path = pathOf(sweep, part);
    if (travel(path) < window.width * 0.008) return [];
    const tidied = tidy(path, window.width, isLoop);
    return [{ path: offset ? shifted(tidied, camera.project(offset)) : clearOfBody(tidied, sweep, shown) }];
  };
  if (text === "none") return [];
  if (text === undefined) return busiest(sweep, shown).flatMap((part) => follow(part));
  return clausesOf(text).flatMap(([name, ...words]) =>
    landmarksNamed(name).flatMap((part): Arrow[] => {
      const offsetOf = (some: string[]) => (some.length > 0 ? parseOffset(some, part.name).by : undefined);
      if (words[0] !== "push") return follow(part, offsetOf(words));
      const sideways = {
        out: parseOffset(["out", "1"], part.name).by,
        in: parseOffset(["out", "-1"], part.name).by,
      };
      const direction = lookUp({ ...directions, ...sideways }, words[1], "direction");
      const [x, y] = camera.project(direction);
      if (Math.hypot(x, y) < 0.3)
        throw new Error(`The push "${words[1]}" points at the camera: choose another view`);
      const long = (window.width * 0.045) / Math.hypot(x, y);
      const offset = offsetOf(words.slice(2));
      const place = add(locate(skeletons.at(-1)!, part), offset ?? [0, 0, 0]);
      // A squeeze is drawn from outside, so that its two arrows do not meet.
      const lead = words[1] === "in" ? -long - part.radius - 3 : 0;
      const path = [lead - long, lead + long].map((along) => camera.project(add(place, direction, along)));
      return [{ path: offset || lead ? path : clearOfBody(path, sweep, shown), isForce: true }];
    }),
  );
}

export function arrowShapes({ path, isForce }: Arrow, windowWidth: number, pulse: number): Shape[] {
  const size = windowWidth * (isForce ? 0.03 + 0.006 * pulse : 0.024);
  const tip = path.at(-1)!;
  const before = [...path].reverse().find((point) => gap(point, tip) > size * 0.7) ?? path[0]!;
  const angle = Math.atan2(before[1] - tip[1], before[0] - tip[0]);
  const barb = (turn: number): Point => [
    tip[0] + size * Math.cos(angle + turn),
    tip[1] + size * Math.sin(angle + turn),
  ];
  const width = size * (isForce ? 0.46 : 0.28);
  const strokes = (stroke: string, factor: number) =>
    [path, [barb(-0.6), tip, barb(0.6)]].map((line): Shape => ({ line, stroke, width: width * factor }));
  return [...strokes(colours.ground, 1.9), ...strokes(colours.ink, 1)];
}
