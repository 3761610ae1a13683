import type { Equipment } from "@shared/exercises/vocabulary";
import { landmarkList } from "../body/landmarks";
import { locate, type Skeleton } from "../body/skeleton";
import { clausesOf, lookUp } from "../movement";
import { surfaces } from "../pose/surfaces";
import { add, distance, mean, mix, orient, subtract, unit, type Vector } from "../vector";
import { ball, type Camera } from "./camera";
import { furnitureNames, type Touch } from "./furniture";
import { kneeLoop } from "./knee-loop";
import { crate, huggedCushion, kettlebell, kneeCushion, looseBall } from "./loads";
import { colours } from "./palette";
import { parsePlaces, whereIs, type Place } from "./places";
import type { Figure, Layer } from "./sections";
import { hull, type Shape } from "./shapes";
import { atHeight, boundsOf, box, cylinder, pillow, sphere } from "./solids";

export interface Prop {
  name: string;
  places: Place[];
  size?: number;
}

interface Held extends Prop {
  camera: Camera;
  skeleton: Skeleton;
  /** Its places now, and at the start. */
  points: Vector[];
  startPoints: Vector[];
  /** The height of the floor, bed or table below it. */
  base: number;
  progress: number;
}
export type Drawer = (held: Held) => Layer[];

export const PULLEY_HEIGHT = 175;
const BEHIND_ALL = -500;
const layer = (anchor: Vector, shapes: Shape[], bias = 5): Layer => ({ name: "prop", anchor, bias, shapes });
const axisOf = ({ skeleton, places }: Held, index: number, axis: Vector) =>
  orient(skeleton[places[index]!.part.bone]!.axes, axis);

/** Long things are cut into pieces, so that each can pass before or behind the body. */
function strand(camera: Camera, points: Vector[], stroke: string, width: number): Layer[] {
  return points.slice(1).flatMap((to, index) =>
    [0, 1, 2, 3].map((piece) => {
      const ends = [piece, piece + 1].map((step) => mix(points[index]!, to, step / 4));
      return layer(mean(ends), [{ line: ends.map(camera.project), stroke, width }]);
    }),
  );
}

/** Where a band or strap meets a leg, the trunk or the head, it is seen to go around. */
function wraps(held: Held, colour: string): Layer[] {
  return held.places.flatMap(({ part, fixed }, index) => {
    const point = held.points[index]!;
    if (fixed) return [layer(point, sphere(held.camera, point, 2.4, colours.iron), 8)];
    if (part.radius < 2) return [];
    const along = axisOf(held, index, /foot|oes|instep/.test(part.name) ? [1.4, 0, 0] : [0, 1.6, 0]);
    const [ring] = cylinder(
      held.camera,
      subtract(point, along),
      add(point, along),
      part.radius + 0.7,
      colour,
    );
    return [{ ...layer(point, [ring!]), name: `on ${layerOfBone(part.name)}` }];
  });
}

function layerOfBone(name: string): string {
  if (!name.includes(".")) return /head|crown|chin|nose/.test(name) ? "head" : "trunk";
  const part = /high/.test(name)
    ? "thigh"
    : /wrist|orearm|elbow/.test(name)
      ? "forearm"
      : /upperArm/.test(name)
        ? "upperArm"
        : "shank";
  return `${name[0]}.${part}`;
}

const cord =
  (colour: string, width: number): Drawer =>
  (held) => [...strand(held.camera, held.points, colour, held.size ?? width), ...wraps(held, colour)];

/** A ball fills the gap between two places; at one place it lies against the skin. */
const round =
  (colour: string, usual: number): Drawer =>
  (held) => {
    const { camera, places, points, startPoints, size } = held;
    const { part, offset } = places[0]!;
    const isPair = points.length > 1;
    const between = isPair ? distance(startPoints[0]!, startPoints[1]!) / 2 - part.radius + 1 : 0;
    const radius =
      size ?? (isPair ? Math.max(3, between) : part.name.endsWith("hand") && usual < 20 ? 3.4 : usual);
    const shift = part.name.endsWith("hand") ? radius - 2.4 : radius + part.radius - 0.7;
    const isShifted = offset.some(Boolean);
    const centre = isPair || isShifted ? mean(points) : add(points[0]!, axisOf(held, 0, part.facing), shift);
    return [layer(centre, sphere(camera, centre, radius, colour), part.limb.endsWith("leg") ? -4 : 5.5)];
  };

/** Fills the gap between a part of the body, as it is at the start, and what lies below. */
function underneath({ startPoints, places, base, size }: Held) {
  const radius = size ?? Math.max(2.5, (mean(startPoints)[1] - places[0]!.part.radius - base + 1) / 2);
  return { radius, centre: atHeight(mean(startPoints), base + radius) };
}

const roll =
  (colour: string, half: number, rolls: boolean): Drawer =>
  (held) => {
    const { radius, centre } = underneath(held);
    const middle = rolls ? atHeight(mix(centre, mean(held.points), 0.5), centre[1]) : centre;
    const along: Vector = Math.abs(held.camera.toward[0]) > 0.8 ? [half, 0, 0] : [0, 0, half];
    return [
      layer(
        middle,
        cylinder(held.camera, subtract(middle, along), add(middle, along), radius, colour),
        BEHIND_ALL,
      ),
    ];
  };

const each =
  (draw: (held: Held, point: Vector, index: number) => Layer[]): Drawer =>
  (held) =>
    held.points.flatMap((point, index) => draw(held, point, index));

const rod: Drawer = (held) => {
  const [first, second] = held.points as [Vector, Vector?];
  const along = second ? unit(subtract(second, first)) : axisOf(held, 0, [1, 0, 0]);
  const beyond = second ? (held.places[1]!.onFloor ? 0 : (held.size ?? 14)) : (held.size ?? 40);
  return strand(
    held.camera,
    [add(first, along, second ? -(held.size ?? 14) : -7), add(second ?? first, along, beyond)],
    "#a9773f",
    2.4,
  );
};

const props: Record<string, [equipment: Equipment | null, draw: Drawer]> = {
  band: ["band", cord(colours.band, 1.7)],
  loop: ["band", cord(colours.band, 3)],
  kneeLoop: ["band", ({ camera, skeleton }) => kneeLoop(camera, skeleton)],
  fingerBand: [
    "band",
    ({ camera, skeleton, places }) => {
      const side = places[0]!.part.name[0];
      const tips = landmarkList(
        ["thumb", "index", "middle", "ring", "little"].map((digit) => `${side}.${digit}`).join(" "),
      );
      const line = hull(
        tips.flatMap((tip) => camera.ellipse(ball(locate(skeleton, { ...tip, at: [0, 0, 0] }), 1))),
      );
      return [
        layer(
          locate(skeleton, tips[1]!),
          [{ line: [...line, line[0]!], stroke: colours.band, width: 0.55 }],
          40,
        ),
      ];
    },
  ],
  strap: ["towel", cord(colours.towel, 3.2)],
  stick: ["stick", rod],
  weight: [
    "weight",
    (held) => {
      const isShared =
        held.points.length > 1 &&
        held.startPoints.every((point) => distance(point, held.startPoints[0]!) < 22);
      return (isShared ? [mean(held.points)] : held.points).flatMap((point, index) => {
        const along = axisOf(held, index, [1, 0, 0]);
        const piece = (from: number, to: number, radius: number) =>
          layer(
            add(point, along, (from + to) / 2),
            cylinder(held.camera, add(point, along, from), add(point, along, to), radius, colours.iron),
          );
        return [
          piece(-5.5, 5.5, 1.2),
          piece(-9.5, -5.5, held.size ?? 3.6),
          piece(5.5, 9.5, held.size ?? 3.6),
        ];
      });
    },
  ],
  hammer: [
    "weight",
    each((held, point) => {
      const { camera, size = 20 } = held;
      const head = add(point, axisOf(held, 0, [size, 0, 0]));
      const butt = add(point, axisOf(held, 0, [-6 * Math.sign(size), 0, 0]));
      const across = axisOf(held, 0, [0, 5, 0]);
      const iron = cylinder(camera, subtract(head, across), add(head, across), 2.2, colours.iron);
      return [layer(point, [...cylinder(camera, butt, head, 1.3, "#a9773f"), ...iron], 0)];
    }),
  ],
  ankleWeight: [
    "ankle_weight",
    each((held, _, index) => {
      const side = held.places[index]!.part.name[0];
      const [knee, ankle] = landmarkList(`${side}.knee ${side}.ankle`).map((point) =>
        locate(held.skeleton, point),
      ) as [Vector, Vector];
      const [cuff] = cylinder(held.camera, mix(knee, ankle, 0.76), mix(knee, ankle, 0.96), 5.2, colours.band);
      return [{ ...layer(ankle, [cuff!]), name: `on ${side}.shank` }];
    }),
  ],
  ball: ["ball", round(colours.ball, 4)],
  tossedBall: [
    "ball",
    ({ camera, points, startPoints, size = 9 }) => {
      const rise = Math.max(0, mean(points)[1] - mean(startPoints)[1]);
      const centre = add(mean(points), [0, rise * 2.5, 0]);
      return [layer(centre, sphere(camera, centre, size, colours.ball))];
    },
  ],
  looseBall: ["ball", looseBall],
  kettlebell: ["weight", kettlebell],
  crate: ["weight", crate],
  huggedCushion: ["cushion", huggedCushion],
  kneeCushion: ["cushion", kneeCushion],
  bigBall: ["gym_ball", round(colours.gymBall, 27)],
  putty: [
    "putty",
    (held) =>
      held.points.length > 1
        ? strand(held.camera, held.points, colours.band, held.size ?? 2.6)
        : round(colours.band, 1.7)(held),
  ],
  pulley: [
    "pulley",
    ({ camera, points, startPoints }) => {
      const wheel = atHeight(mean(startPoints), PULLEY_HEIGHT);
      const ropes = points.flatMap((point) => strand(camera, [point, wheel], colours.iron, 0.8));
      const hanger = strand(camera, [wheel, atHeight(wheel, 230)], colours.iron, 1.6);
      return [
        ...ropes,
        ...hanger,
        ...[wheel, ...points].map((point) =>
          layer(point, sphere(camera, point, point === wheel ? 5 : 2.6, colours.iron)),
        ),
      ];
    },
  ],
  towelRoll: ["towel", roll(colours.towel, 14, false)],
  foamRoller: ["foam_roller", roll(colours.foam, 24, true)],
  towelPad: ["towel", round(colours.towel, 3.5)],
  softPad: ["cushion", round(colours.towel, 8)],
  bolster: [
    "cushion",
    (held) => {
      const { radius, centre } = underneath(held);
      return [layer(centre, pillow(held.camera, centre, [16, radius + 0.5, 20], colours.towel), BEHIND_ALL)];
    },
  ],
  cloth: [
    "towel",
    ({ camera, points, base, size = 14 }) => {
      const [low, high] = boundsOf(points, [size, 0, 10]);
      return [
        layer(low, box(camera, atHeight(low, base), atHeight(high, base + 1), colours.towel), BEHIND_ALL),
      ];
    },
  ],
  target: [
    null,
    each(({ camera, size = 3 }, point) => [
      layer(
        point,
        [...sphere(camera, point, size, colours.band), ...sphere(camera, point, size * 0.45, colours.white)],
        8,
      ),
    ]),
  ],
  marker: [
    null,
    each(({ camera, size = 4 }, point) => [
      layer(
        point,
        cylinder(camera, atHeight(point, 0), atHeight(point, 1.2), size, colours.band),
        BEHIND_ALL,
      ),
    ]),
  ],
  hurdle: [
    null,
    each(({ camera, size = 10 }, point) => {
      const [low, high] = boundsOf([point], [3, 0, 25]);
      return [layer(point, box(camera, atHeight(low, 0), atHeight(high, size), colours.towel), BEHIND_ALL)];
    }),
  ],
};

const furnitureEquipment: Record<string, Equipment> = {
  chair: "chair",
  lowChair: "chair",
  stool: "chair",
  chairBack: "chair",
  table: "table",
  counter: "table",
  step: "step",
  pad: "balance_pad",
  cushion: "cushion",
  roller: "foam_roller",
  gymBall: "gym_ball",
};

export function equipmentOf(name: string): Equipment | undefined {
  return /^wall|^door/.test(name) ? "wall" : (furnitureEquipment[name] ?? props[name]?.[0] ?? undefined);
}

/** Splits a movement's props into those that move with the body and furniture that nothing touches. */
export function parseProps(text: string | undefined, start: Skeleton) {
  const held: Prop[] = [];
  const standing = new Map<string, Touch[]>();
  for (const [name = "", ...words] of clausesOf(text)) {
    lookUp({ ...props, ...Object.fromEntries(furnitureNames.map((piece) => [piece, true])) }, name, "prop");
    const { places, size } = parsePlaces(words);
    if (name in props) held.push({ name, places, size });
    else {
      const points = places.map((place) => whereIs(place, start, start));
      standing.set(
        name,
        points.map((point) => ({
          place: atHeight(point, size ?? surfaces[name]!.height ?? point[1]),
          part: "",
        })),
      );
    }
  }
  return { held, standing };
}

export function propLayers(
  prop: Prop,
  { camera, skeleton, progress }: Figure,
  start: Skeleton,
  tops: number[],
): Layer[] {
  const points = prop.places.map((place) => whereIs(place, skeleton, start));
  const startPoints = prop.places.map((place) => whereIs(place, start, start));
  const base = Math.max(0, ...tops.filter((top) => top < startPoints[0]![1]));
  return props[prop.name]![1]({ ...prop, camera, skeleton, points, startPoints, base, progress });
}
