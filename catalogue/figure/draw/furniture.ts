import { extremities, landmark, landmarkList } from "../body/landmarks";
import { locate } from "../body/skeleton";
import { positionOf } from "../pose/key-poses";
import type { Motion } from "../pose/motion";
import { surfaces } from "../pose/surfaces";
import { add, dot, mean, mix, subtract, UP, type Vector } from "../vector";
import type { Camera } from "./camera";
import { colours } from "./palette";
import type { Shape } from "./shapes";
import { atHeight, boundsOf, box, cylinder, pillow, sphere } from "./solids";

/** Something that stands still. */
export interface Furniture {
  name: string;
  shapes: Shape[];
  /** What the frame must include of it. */
  extent: Vector[];
  /** A table top, which hides the legs under it. */
  cover?: Shape[];
}

/** Where a surface is touched, and by what. */
export interface Touch {
  place: Vector;
  part: string;
}

interface Site {
  camera: Camera;
  /** The corners of all that touches it, and the middle of those. */
  low: Vector;
  high: Vector;
  centre: Vector;
  /** From the figure's pelvis to that middle. */
  away: Vector;
  touches: Touch[];
}
type Builder = (site: Site) => Omit<Furniture, "name">;

function legs(camera: Camera, low: Vector, high: Vector, top: number): Shape[] {
  return [low[0] + 2, high[0] - 2]
    .flatMap((x) => [low[2] + 2, high[2] - 2].map((z): Vector => [x, 0, z]))
    .sort((a, b) => camera.nearness(a) - camera.nearness(b))
    .flatMap((foot) => box(camera, add(foot, [-1.5, 0, -1.5]), add(foot, [1.5, top, 1.5]), colours.wood));
}

/** `facing` leads from the backrest to the front edge, along x or z. */
function chair(camera: Camera, middle: Vector, facing: Vector, top = 90): ReturnType<Builder> {
  const [low, high] = boundsOf([atHeight(middle, 40.5)], [20, 1.5, 20]);
  const across: Vector = [Math.abs(facing[2]), 0, Math.abs(facing[0])];
  const rear = add(atHeight(middle, 0), facing, -18.5);
  const slab = (centre: Vector, half: Vector) =>
    box(camera, subtract(centre, half), add(centre, half), colours.wood);
  const back = [
    ...[-18.5, 18.5].flatMap((shift) =>
      slab(atHeight(add(rear, across, shift), (top + 40) / 2), [1.5, (top - 42) / 2, 1.5]),
    ),
    ...slab(atHeight(rear, top - 8), add([1.5, 8, 1.5], across, 18.5)),
  ];
  const seat = [...legs(camera, low, high, 40), ...box(camera, low, high, colours.wood)];
  return {
    shapes: dot(facing, camera.toward) > 0 ? [...back, ...seat] : [...seat, ...back],
    extent: [atHeight(low, 0), atHeight(high, 0), atHeight(rear, top)],
  };
}

const mainDirection = ([x, , z]: Vector): Vector =>
  Math.abs(x) >= Math.abs(z) ? [Math.sign(x) || 1, 0, 0] : [0, 0, Math.sign(z)];

const table: Builder = ({ camera, low, high, away, touches }) => {
  const outward = mainDirection(away);
  // Under a forearm the top ends at the wrist, so that the hand can move beyond its edge.
  const overhangs = touches.every(({ part }) => /elbow|wrist/.test(part));
  const margin: Vector = overhangs ? [0, 0, 0] : outward[0] ? [9, 0, 26] : [26, 0, 9];
  const more = overhangs
    ? [add(low, [-5, 0, -8]), add(high, [-2, 0, 22])]
    : [add(low, outward, 26), add(high, outward, 26)];
  const [from, to] = boundsOf([low, ...(overhangs ? [] : [high]), ...more], margin);
  const cover = box(camera, atHeight(from, low[1] - 3), atHeight(to, low[1]), colours.wood);
  return {
    shapes: [...legs(camera, from, to, low[1] - 3), ...cover],
    cover,
    extent: [atHeight(from, 0), to],
  };
};

const slab =
  (colour: string, margin: Vector): Builder =>
  ({ camera, low, high, touches }) => {
    const [from, to] = boundsOf([low, high], margin);
    // With only the forefoot on it, the heels hang over the edge.
    const edge = touches.every(({ part }) => /oe/.test(part)) ? low[0] - 3 : from[0];
    const corners: Vector[] = [
      [edge, 0, from[2]],
      [Math.max(to[0], edge + 30), low[1], to[2]],
    ];
    return { shapes: box(camera, corners[0]!, corners[1]!, colour), extent: corners };
  };

const wall =
  (normal: Vector): Builder =>
  ({ camera, low, high, centre }) => {
    const [from, to] = boundsOf([low, high, add(centre, normal, -7)], normal[0] ? [0, 0, 60] : [60, 0, 0]);
    return {
      shapes: box(camera, atHeight(from, 0), atHeight(to, 235), colours.wall),
      extent: [add(centre, normal, -7)],
    };
  };

const builders: Record<string, Builder> = {
  chair: ({ camera, centre, away, touches }) => {
    if (touches.some(({ part }) => part === "pelvis"))
      return chair(camera, add(centre, [3, 0, 0]), [1, 0, 0]);
    if (touches.some(({ part }) => part.endsWith("buttock")))
      return chair(camera, add(centre, [-11, 0, 0]), [1, 0, 0]);
    const outward = mainDirection(away);
    return chair(camera, add(centre, outward, 6), mix(outward, [0, 0, 0], 2));
  },
  lowChair: ({ camera, centre }) => chair(camera, add(centre, [7, 0, 0]), [1, 0, 0], 74),
  stool: ({ camera, centre }) => {
    const [low, high] = boundsOf([atHeight(centre, 40.5)], [18, 1.5, 20]);
    return {
      shapes: [...legs(camera, low, high, 40), ...box(camera, low, high, colours.wood)],
      extent: [atHeight(low, 0), high],
    };
  },
  chairBack: ({ camera, centre, away }) =>
    chair(camera, add(centre, mainDirection(away), 20), mainDirection(away)),
  table,
  counter: table,
  step: slab(colours.wood, [6, 0, 22]),
  pad: slab(colours.foam, [9, 0, 12]),
  bed: ({ camera, low, high, touches }) => {
    const sitsOnEdge = touches.every(({ part }) => part === "pelvis");
    const [from, to] = boundsOf(
      sitsOnEdge
        ? [add(low, [-30, 0, -60]), add(high, [14, 0, 60])]
        : [low, add(high, [touches.some(({ part }) => part === "chest") ? 26 : 0, 0, 0])],
      [13, 0, 20],
    );
    const top = surfaces.bed!.height!;
    const mattress = box(camera, atHeight(from, top - 9), atHeight(to, top), colours.mat);
    return { shapes: [...legs(camera, from, to, top - 9), ...mattress], extent: [atHeight(from, 0), to] };
  },
  cushion: ({ camera, centre, low, high }) => ({
    shapes: pillow(
      camera,
      atHeight(centre, low[1] / 2),
      add([15, low[1] / 2 + 1, 17], atHeight(subtract(high, low), 0), 0.5),
      colours.towel,
    ),
    extent: [],
  }),
  roller: ({ camera, centre, low, high }) => {
    const along: Vector = high[0] - low[0] > 35 ? [46, 0, 0] : [0, 0, 24];
    const middle = atHeight(centre, 7.5);
    return {
      shapes: cylinder(camera, subtract(middle, along), add(middle, along), 7.5, colours.foam),
      extent: [],
    };
  },
  gymBall: ({ camera, centre }) => {
    const radius = centre[1] / 2 + 1.5;
    const middle = atHeight(centre, radius);
    return {
      shapes: sphere(camera, middle, radius, colours.gymBall),
      extent: boundsOf([middle], [radius, radius, radius]),
    };
  },
  door: ({ camera, low, high, centre }) => {
    const posts =
      high[2] - low[2] > 30 ? [low[2], high[2]] : [centre[2], centre[2] - 85 * (Math.sign(centre[2]) || 1)];
    const beam = (from: Vector, to: Vector) => box(camera, from, to, colours.wood);
    const shapes = posts.flatMap((z) => beam([high[0], 0, z - 5], [high[0] + 9, 205, z + 5]));
    return {
      shapes: [...shapes, ...beam([high[0], 200, posts[0]!], [high[0] + 9, 209, posts[1]!])],
      extent: [centre],
    };
  },
  ...Object.fromEntries(
    ["wall", "wallBehind", "wallRight", "wallLeft"].map((name) => [name, wall(surfaces[name]!.normal)]),
  ),
};

export const furnitureNames = Object.keys(builders);

function touchesOf({ keys }: Motion): Map<string, Touch[]> {
  const touches = new Map<string, Touch[]>();
  for (const { contacts, skeleton } of keys) {
    for (const { point, surface, gap } of contacts) {
      const sunk = point.name === "head" ? gap : 0;
      const place = add(locate(skeleton, point), surfaces[surface]!.normal, -point.radius - sunk);
      touches.set(surface, [...(touches.get(surface) ?? []), { place, part: point.name }]);
    }
  }
  return touches;
}

function ground(motion: Motion, camera: Camera, touches: Touch[]): Furniture[] {
  const places = motion.keys.flatMap(({ skeleton }) => extremities.map((point) => locate(skeleton, point)));
  if (touches.some(({ part }) => !/heel|oe/.test(part))) {
    const [from, to] = boundsOf(
      places.filter(([, y]) => y < 30),
      [12, 0, 12],
    );
    return [
      { name: "mat", shapes: box(camera, atHeight(from, -1.5), atHeight(to, 0), colours.mat), extent: [] },
    ];
  }
  if (touches.length === 0) return [];
  const [from, to] = boundsOf(
    touches.map(({ place }) => place),
    [20, 0, 18],
  );
  const [x, , z] = subtract(to, from);
  const shadow = camera.ellipse({
    centre: atHeight(mix(from, to, 0.5), 0),
    axes: [
      [x * 0.56, 0, 0],
      [0, 0.6, 0],
      [0, 0, z * 0.56],
    ],
  });
  return [{ name: "shadow", shapes: [{ polygons: [shadow], fill: colours.ink, opacity: 0.08 }], extent: [] }];
}

function headPillow({ keys, movement }: Motion, camera: Camera): Furniture[] {
  const { contacts, skeleton } = keys[0]!;
  const rest = contacts.find(({ point, gap }) => point.name === "head" && gap > 0);
  if (!rest) return [];
  const middle = atHeight(
    locate(skeleton, landmark("head")),
    surfaces[rest.surface]!.height! + rest.gap / 2 + 1,
  );
  const size: Vector = positionOf(movement).startsWith("side")
    ? [18, rest.gap / 2 + 1.5, 13]
    : [13, rest.gap / 2 + 1.5, 19];
  return [{ name: "pillow", shapes: pillow(camera, middle, size, colours.white), extent: [] }];
}

/** Builds each piece where the solved poses touch it, or where the movement's props put it. */
export function placeFurniture(motion: Motion, camera: Camera, untouched: Map<string, Touch[]>): Furniture[] {
  const touched = touchesOf(motion);
  const pelvis = mean(landmarkList("pelvis").map((point) => locate(motion.keys[0]!.skeleton, point)));
  const pieces = [...touched, ...untouched].flatMap(([name, touches]) => {
    if (name === "floor" || name === "propBehind") return [];
    const [low, high] = boundsOf(touches.map(({ place }) => place));
    const centre = mix(low, high, 0.5);
    return [
      { name, ...builders[name]!({ camera, low, high, centre, away: subtract(centre, pelvis), touches }) },
    ];
  });
  const isWall = ({ name }: Furniture) => dot(surfaces[name]!.normal, UP) === 0;
  return [
    ...pieces.filter(isWall),
    ...ground(motion, camera, touched.get("floor") ?? []),
    ...pieces.filter((piece) => !isWall(piece)),
    ...headPillow(motion, camera),
  ];
}
