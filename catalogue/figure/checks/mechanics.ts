import { controls } from "../body/controls";
import { extremities, landmark, landmarkList } from "../body/landmarks";
import { locate } from "../body/skeleton";
import { massShares, reachPlace, standingPoints } from "../pose/goals";
import { sharedContacts } from "../pose/motion";
import { depthInTrunk } from "../pose/reach";
import { isSolid, surfaces } from "../pose/surfaces";
import type { Scene } from "../scene";
import { add, distance, dot, mix, ZERO } from "../vector";

/** Says what is wrong with a scene, and what to change. */
export type Check = (scene: Scene) => string[];

/** In degrees and centimetres. */
const tolerance = {
  range: 2,
  authored: 5,
  drift: 1.5,
  sinking: 2.5,
  reach: 3,
  jerk: 6,
  inTrunk: 2.5,
  balance: 9,
};

const poseName = (key: number) => (key === 0 ? "the start" : `move ${key}`);
const spoken = (control: number) => controls[control]!.name.replace(/(?<=\w\w)\./, " ");
const round = Math.round;

/** Runs a test on every in-between frame, and reports the first fault of each stretch. */
function onEveryFrame(
  scene: Scene,
  test: (sample: Scene["samples"][0][0], stretch: number, share: number) => string | undefined,
) {
  return scene.samples.flatMap((samples, stretch) => {
    const faults = samples.map((sample, index) => test(sample, stretch, index / (samples.length - 1)));
    const where = faults[0]
      ? `In ${poseName(stretch)}`
      : `${faults.at(-1) ? "In" : "On the way to"} ${poseName((stretch + 1) % scene.motion.keys.length)}`;
    const fault = faults[0] ?? faults.at(-1) ?? faults.find(Boolean);
    return fault ? [`${where}, ${fault}`] : [];
  });
}

export const withinRange: Check = ({ motion }) =>
  motion.keys.flatMap(({ angles, named }, key) =>
    [...named].flatMap((control) => {
      const { min, max } = controls[control]!;
      const slack = max > 10 ? tolerance.range : 0;
      const value = angles[control]!;
      return value < min - slack || value > max + slack
        ? [`In ${poseName(key)}, ${spoken(control)} ${value} is outside its range, ${min} to ${max}`]
        : [];
    }),
  );

export const asAuthored: Check = ({ motion }) =>
  motion.keys.flatMap(({ angles, exact, pose }, key) =>
    [...exact]
      .filter((control) => Math.abs(pose[control]! - angles[control]!) > tolerance.authored)
      .map(
        (control) =>
          `In ${poseName(key)}, ${spoken(control)} ${angles[control]} came out as ${round(pose[control]!)}: lift or slide the contact that holds it, or write ~ before the number`,
      ),
  );

export const contactsMade: Check = ({ motion }) =>
  motion.keys.flatMap(({ contacts, reaches, skeleton }, key) => [
    ...contacts.flatMap(({ point, surface, grip, gap }) => {
      const { normal, height = motion.walls[surface]! } = surfaces[surface]!;
      const miss = Math.abs(dot(locate(skeleton, point), normal) - point.radius - gap - height);
      return grip !== "rests" && miss > tolerance.drift
        ? [
            `In ${poseName(key)}, ${point.name} is ${round(miss)} cm off the ${surface}: lift it, or set fewer angles`,
          ]
        : [];
    }),
    ...reaches.flatMap((reach) => {
      const miss = distance(locate(skeleton, reach.part), reachPlace(skeleton, reach));
      return miss > tolerance.reach
        ? [
            `In ${poseName(key)}, ${reach.part.name} misses ${reach.target.name} by ${round(miss)} cm: bring that closer, or choose a nearer landmark`,
          ]
        : [];
    }),
  ]);

export const contactsHold: Check = (scene) => {
  const { keys } = scene.motion;
  const shared = scene.samples.map((_, stretch) =>
    sharedContacts(keys[stretch]!, keys[(stretch + 1) % keys.length]!),
  );
  return onEveryFrame(scene, ({ skeleton }, stretch, share) => {
    const stepping = new Set(
      shared[stretch]!.filter(({ steps }) => steps).map(({ contact }) => contact.point.limb),
    );
    for (const { contact, from, to } of shared[stretch]!) {
      if (contact.grip === "rests" || stepping.has(contact.point.limb)) continue;
      const drift = distance(locate(skeleton, contact.point), mix(from, to, share));
      if (drift > tolerance.drift)
        return `${contact.point.name} drifts ${round(drift)} cm: lift it, or add a move in between`;
    }
    return undefined;
  });
};

export const staysOutOfSurfaces: Check = (scene) =>
  onEveryFrame(scene, ({ skeleton }) => {
    for (const [name, place] of Object.entries({ floor: 0, ...scene.motion.walls })) {
      for (const point of isSolid(name) ? extremities : []) {
        const depth = place + point.radius - dot(locate(skeleton, point), surfaces[name]!.normal);
        if (depth > tolerance.sinking)
          return `${point.name} sinks ${round(depth)} cm into the ${name}: move it less far`;
      }
    }
    return undefined;
  });

export const staysOutOfTrunk: Check = (scene) =>
  onEveryFrame(scene, ({ skeleton }) => {
    const side = ["r", "l"].find((each) => depthInTrunk(skeleton, each) > tolerance.inTrunk);
    return (
      side &&
      `${side}.arm is inside the trunk: give the shoulder more flexion or "out", or add a move that leads around`
    );
  });

export const movesSmoothly: Check = ({ samples, movement }) =>
  samples.flatMap((frames, stretch) => {
    // A smooth arc bends evenly from frame to frame; a jerk is a sudden change in that bend.
    for (let index = 3; index < frames.length && movement.play !== "circle"; index++) {
      const [a, b, c, d] = frames.slice(index - 3, index + 1).map(({ pose }) => pose);
      const control = a!.findIndex(
        (value, at) => Math.abs(d![at]! - 3 * c![at]! + 3 * b![at]! - value) / 8 > tolerance.jerk,
      );
      if (control >= 0)
        return [
          `After ${poseName(stretch)}, ${spoken(control)} jerks: add a move in between, or guide it with a ~ angle`,
        ];
    }
    return [];
  });

export const keepsBalance: Check = ({ motion }) =>
  motion.keys.flatMap(({ contacts, skeleton, pace }, key) => {
    const feet = standingPoints(contacts).map((point) => locate(skeleton, point));
    if (feet.length === 0 || feet.length < contacts.length || pace === "quick") return [];
    const mass = massShares.reduce((sum, [point, share]) => add(sum, locate(skeleton, point), share), ZERO);
    const outside = Math.max(
      ...([0, 2] as const).flatMap((axis) => [
        Math.min(...feet.map((foot) => foot[axis])) - mass[axis],
        mass[axis] - Math.max(...feet.map((foot) => foot[axis])),
      ]),
    );
    return outside > tolerance.balance
      ? [
          `In ${poseName(key)}, the weight is ${round(outside)} cm outside the feet: leave the ankle, hip or body angle free`,
        ]
      : [];
  });

const watched = landmarkList(
  "nose chin chest pelvis lowBack shoulder elbow hand index middle little thumb knee heel toes toeTip",
);
const SUBTLE = /jaw|lips|cheeks|tongue|eyes|belly|ribs|pelvicFloor|arch|bigToe|spread/;

export const visiblyMoves: Check = ({ motion: { keys }, movement, camera, window }) => {
  const isHold = keys.length === 1 || movement.play === "hold" || keys.some(({ pace }) => pace === "hold");
  if (isHold)
    return movement.show || movement.arrows ? [] : ['A hold needs "show" or a push arrow, or nothing moves'];
  const onScreen = (key: number, name: string) => camera.project(locate(keys[key]!.skeleton, landmark(name)));
  const isSeen = keys.some(
    ({ pose }, key) =>
      watched.some(
        ({ name }) =>
          Math.hypot(...onScreen(key, name).map((value, axis) => value - onScreen(0, name)[axis]!)) >
          window.width * 0.012,
      ) ||
      controls.some(
        ({ name }, control) => SUBTLE.test(name) && Math.abs(pose[control]! - keys[0]!.pose[control]!) > 0.3,
      ),
  );
  return isSeen ? [] : ['No motion can be seen: move further, zoom in, change the view, or use play: "hold"'];
};
