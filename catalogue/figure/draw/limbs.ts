import { fingers, valueOf, type Side } from "../body/controls";
import { fingerLengths } from "../body/skeleton";
import { RADIANS } from "../vector";
import { smooth } from "./camera";
import { colours, darken } from "./palette";
import { blobsOf, type Figure, type Layer, type Section } from "./sections";
import type { Shape } from "./shapes";

// prettier-ignore
const parts = {
  sleeve: [["upperArm", 0, -0.3, 0, 5.2], ["upperArm", 0, -6, 0, 5.2], ["upperArm", 0, -14, 0, 4.7, 0.3, 4.6]],
  upperArm: [["upperArm", 0, -12, 0, 4.2], ["upperArm", 0.1, -19, 0, 4], ["upperArm", 0, -28.5, 0, 3.3]],
  forearm: [["forearm", 0, 0, 0, 3.3], ["forearm", 0, -7, 0, 3.7, 3.5, 3.4], ["forearm", 0, -17, 0, 2.8, 2.6, 2.4],
    ["forearm", 0, -24.5, 0, 2.5, 2, 1.9]],
  palm: [["hand", 0, 0, 0, 2.5, 2, 1.9], ["hand", 0, -4, 0, 3.6, 2.4, 1.7], ["hand", 0, -7.8, 0, 3.8, 1.4, 1.25]],
  thumb: [["thumb1", 0, 0, 0, 1.7], ["thumb2", 0, 0, 0, 1.25], ["thumb3", 0, 0, 0, 1.05], ["thumb3", 0, -1.9, 0, 0.92]],
  aboveElbow: [["upperArm", 0, -24, 0, 3.6], ["upperArm", 0, -28.5, 0, 3.3]],
  belowElbow: [["forearm", 0, 0, 0, 3.3], ["forearm", 0, -4, 0, 3.45]],
  thigh: [["thigh", -0.3, -1.5, 0, 9.4, 8, 8.2], ["thigh", 0.3, -13, 0, 8.4, 7, 7.7], ["thigh", 0.3, -28, 0, 6.7, 6, 6.3],
    ["thigh", 0, -42, 0, 5.2, 5.2, 5]],
  shank: [["shank", 0, 0, 0, 5.2, 5.2, 5], ["shank", -0.9, -13, 0, 5.5, 5, 5.1], ["shank", -0.4, -25, 0, 4.1, 3, 3.9],
    ["shank", 0, -34, 0, 3.3, 0.3, 3.2]],
  ankle: [["shank", 0, -32, 0, 3, 2, 2.8], ["foot", 0, 0, 0, 3.1, 3, 2.8], ["foot", -3, -4.2, 0, 3.3, 3.3, 3]],
} satisfies Record<string, Section[]>;

const FAR_SHADE = 0.13;

function painter({ skeleton, camera, look }: Figure, side: Side, shade: number) {
  const outline = (sections: Section[]) => camera.chain(blobsOf(skeleton, sections, side));
  const rounded = (sections: Section[]) => camera.chain(smooth(blobsOf(skeleton, sections, side)));
  const fill = darken(look.skin, shade * FAR_SHADE);
  const place = (section: Section) => blobsOf(skeleton, [section], side)[0]!.centre;
  /** Digits are drawn from the furthest to the nearest. */
  const byDepth = (digits: Section[][]) =>
    digits
      .map((sections) => ({ sections, nearness: camera.nearness(place(sections.at(-2)!)) }))
      .sort((a, b) => a.nearness - b.nearness);
  return { outline, rounded, place, byDepth, fill, skin: { fill, edge: darken(fill, 0.22) } };
}

/** `shade` is 1 for the limb on the far side of the body, and 0 otherwise. */
export function armLayers(figure: Figure, side: Side, shade: number): Layer[] {
  const { outline, rounded, place, byDepth, fill, skin } = painter(figure, side, shade);
  const digits = byDepth([
    parts.thumb,
    ...fingers.map((finger): Section[] => [
      [`${finger}1`, 0, 0, 0, 1.02],
      [`${finger}2`, 0, 0, 0, 0.93],
      [`${finger}3`, 0, 0, 0, 0.84],
      [`${finger}3`, 0, -fingerLengths[finger] * 0.2, 0, 0.76],
    ]),
  ]);
  const palmNearness = figure.camera.nearness(place(parts.palm[2]!));
  const nearDigits = digits.filter(({ nearness }) => nearness > palmNearness + 1.2);
  const digit = ({ sections }: (typeof digits)[number]): Shape => ({ polygons: outline(sections), ...skin });
  const lower: Shape[] = [
    { polygons: [...rounded(parts.forearm), ...outline(parts.palm)], ...skin },
    ...digits.filter((each) => !nearDigits.includes(each)).map(digit),
    // Painted again without an edge, so that no line shows where fingers and upper arm join.
    { polygons: [...outline(parts.palm), ...outline(parts.aboveElbow)], fill },
    ...nearDigits.map(digit),
  ];
  const sleeve = darken(colours.sleeve, shade * FAR_SHADE);
  const upper: Shape[] = [
    { polygons: outline(parts.upperArm), ...skin },
    { polygons: outline(parts.belowElbow), fill },
    { polygons: outline(parts.sleeve), fill: sleeve },
  ];
  return [
    { name: `${side}.upperArm`, anchor: place(["upperArm", 0, -14, 0, 1]), bias: 5, shapes: upper },
    { name: `${side}.forearm`, anchor: place(["forearm", 0, -20, 0, 1]), bias: 5.5, shapes: lower },
  ];
}

function toeSections({ pose }: Figure, side: Side): Section[][] {
  const spread = valueOf(pose, `${side}.toes.spread`);
  const curl = Math.min(0, valueOf(pose, `${side}.toes`)) * RADIANS;
  return [5.3, 5.5, 5, 4.3, 3.3].map((long, toe): Section[] => {
    const z = [-2.7, -0.4, 1.2, 2.6, 3.8][toe]!;
    const radius = toe === 0 ? 1.35 : 0.95 - toe * 0.04;
    const raised = toe === 0 ? valueOf(pose, `${side}.bigToe`) * RADIANS : 0;
    const along = (share: number, angle: number, size: number): Section => {
      const [x, y] = [long * share * Math.cos(angle), long * share * Math.sin(angle)];
      return ["toes", x, y - (2 - size) * share, z + spread * (toe - 1.6) * share, size];
    };
    return [
      along(0, 0, radius + 0.45),
      along(0.6, raised, radius + 0.1),
      along(1, raised + curl * 0.5, radius),
    ];
  });
}

export function legLayers(figure: Figure, side: Side, shade: number): Layer[] {
  const { outline, rounded, place, byDepth, fill, skin } = painter(figure, side, shade);
  const arch = valueOf(figure.pose, `${side}.arch`) * 1.5;
  const middle: Section = ["foot", 5.5, -3.6 + arch, 0.2, 3.6, 3.3 - arch * 0.3, 3.6];
  const ballOfFoot: Section = ["foot", 12.6, -5.4, 0.5, 2.3, 2.1, 4.5];
  const foot = [...outline([parts.ankle[2]!, middle, ballOfFoot]), ...outline([parts.ankle[1]!, middle])];
  const cloth = darken(colours.leggings, shade * FAR_SHADE * 2);
  const lower: Shape[] = [
    { polygons: [...outline(parts.ankle), ...foot], ...skin },
    ...byDepth(toeSections(figure, side)).map(({ sections }): Shape => ({
      polygons: outline(sections),
      ...skin,
    })),
    { polygons: foot, fill },
    { polygons: rounded(parts.shank), fill: cloth },
  ];
  const upper = [{ polygons: rounded(parts.thigh), fill: cloth }];
  return [
    { name: `${side}.thigh`, anchor: place(["thigh", 0, -22, 0, 1]), bias: -4, shapes: upper },
    { name: `${side}.shank`, anchor: place(["shank", 0, -22, 0, 1]), bias: -4, shapes: lower },
  ];
}
