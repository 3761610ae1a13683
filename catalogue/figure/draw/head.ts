import { sides, valueOf } from "../body/controls";
import { boneIndex, locate } from "../body/skeleton";
import { add, dot, mirrored, orient, RADIANS, shares, unit, type Vector } from "../vector";
import { colours, darken } from "./palette";
import { blobsOf, type Figure, type Layer, type Section } from "./sections";
import { hull, type Shape } from "./shapes";

const HEAD = boneIndex.head!;
const SKULL: Section = ["head", 1, 6, 0, 9.3, 9.3, 7.5];
/** How far down from the crown the hair reaches, in degrees, at every 15° from the forehead to the nape. */
const HAIRLINE = [56, 57, 61, 68, 84, 101, 94, 104, 120, 129, 133, 135, 135];

/** A grid of points over the hair, with the direction in which each one faces. */
const hairGrid = Array.from({ length: 49 }, (_, column) => {
  const step = Math.min(column, 48 - column) / 2;
  const reach = (HAIRLINE[Math.floor(step)]! + HAIRLINE[Math.ceil(step)]!) / 2;
  return shares(9).map((share) => {
    const [around, down] = [column * 7.5 * RADIANS, share * reach * RADIANS];
    const [x, y, z] = [Math.sin(down) * Math.cos(around), Math.cos(down), Math.sin(down) * Math.sin(around)];
    return {
      at: [0.8 + x * 10, 6.2 + y * 10, z * 8.2] as Vector,
      facing: [x / 10, y / 10, z / 8.2] as Vector,
    };
  });
});

function headTools({ skeleton, camera }: Figure) {
  const toward = skeleton[HEAD]!.axes.map((axis) => dot(axis, camera.toward)) as unknown as Vector;
  return {
    point: (at: Vector) => camera.project(locate(skeleton, { bone: HEAD, at })),
    outline: (...sections: Section[]) => camera.chain(blobsOf(skeleton, sections)),
    /** Above 0 where a surface that faces this way can be seen. */
    seen: (facing: Vector) => dot(unit(facing), toward),
  };
}

function hairShape(figure: Figure): Shape {
  const { point, seen } = headTools(figure);
  const polygons = hairGrid.slice(1).flatMap((column, index) =>
    column.slice(1).flatMap((_, row) => {
      const corners = [hairGrid[index]![row]!, column[row]!, column[row + 1]!, hairGrid[index]![row + 1]!];
      return corners.some(({ facing }) => seen(facing) > 0.02)
        ? [hull(corners.map(({ at }) => point(at)))]
        : [];
    }),
  );
  return { polygons, fill: figure.look.hair };
}

function eyeShapes(figure: Figure): Shape[] {
  const { point, outline, seen } = headTools(figure);
  const value = (name: string) => valueOf(figure.pose, `eyes.${name}`);
  return [1, -1].flatMap((sign): Shape[] => {
    if (seen([0.8, 0, 0.6 * sign]) < 0.12) return [];
    const across = (y: number, sag: number) => [
      point([9.5, y, 1.8 * sign]),
      point([9, y + sag, 3.2 * sign]),
      point([8, y, 4.6 * sign]),
    ];
    const brow: Shape = { line: across(7.3, 0.4), stroke: darken(figure.look.hair, 0.15), width: 0.42 };
    if (value("shut") > 0.5) return [brow, { line: across(5.1, -0.5), stroke: colours.ink, width: 0.35 }];
    const z = 3.1 * sign + 0.75 * (value("side") - value("in") * sign);
    return [
      brow,
      { polygons: outline(["head", 8.5, 5.2, 3.1 * sign, 0.7, 0.62, 1.3]), fill: colours.white },
      { polygons: outline(["head", 8.65, 5.2 + 0.4 * value("up"), z, 0.55, 0.64, 0.66]), fill: "#2b2226" },
    ];
  });
}

function mouthShapes(figure: Figure, jaw: Vector): Shape[] {
  const { point, outline, seen } = headTools(figure);
  if (seen([1, 0, 0]) < -0.25) return [];
  const value = (name: string) => valueOf(figure.pose, name);
  const purse = Math.max(0, value("lips"));
  const smile = Math.max(0, -value("lips"));
  const [x, y, z] = [9.2 + jaw[0] / 2 + purse * 0.9, -0.9 + jaw[1] * 0.42, jaw[2] / 2];
  const wide = 2.1 - purse * 1.1 + smile;
  const open = -jaw[1] * 0.42 + purse * 0.45;
  const corners = [-1, -0.5, 0, 0.5, 1].filter((at) => seen([1, 0, at]) > -0.05);
  const line = corners.map((at) =>
    point([x + 0.2 - at * at * 1.3, y + at * at * (0.3 + smile * 0.7), z + at * wide]),
  );
  if (open < 0.12) return line.length > 1 ? [{ line, stroke: colours.lips, width: 0.5 }] : [];

  const shapes: Shape[] = [
    { polygons: outline(["head", x - 0.7, y, z, 0.9, open + 0.4, wide + 0.3]), fill: colours.lips },
    { polygons: outline(["head", x - 0.65, y, z, 0.7, open, wide - 0.15]), fill: colours.mouth },
  ];
  const [out, up, side] = [value("tongue"), value("tongue.up"), value("tongue.side")];
  if (out + Math.abs(up) + Math.abs(side) < 0.05) return shapes;
  const root: Section = ["head", x - 0.5, y - open * 0.45, z, 0.7, open * 0.45, 1.2];
  const tip: Section = [
    "head",
    x - 0.3 + out * 3,
    y + up * (open * 0.6 + out) - out,
    z + side * 2.2,
    0.7,
    0.6,
    0.9,
  ];
  return [...shapes, { polygons: outline(root, tip), fill: colours.tongue }];
}

export function headLayer(figure: Figure): Layer {
  const { pose, skeleton, look } = figure;
  const { point, outline, seen } = headTools(figure);
  const skin = { fill: look.skin, edge: darken(look.skin, 0.22) };
  const open = valueOf(pose, "jaw");
  const jaw: Vector = [valueOf(pose, "jaw.ahead") * 1.6 - open, -open * 3.2, valueOf(pose, "jaw.side") * 1.7];
  const puff = valueOf(pose, "cheeks") * 1.6;
  const cheeks: Section = ["head", 3.6, 0.8, 0, 6, 4.6, 6.1 + puff];
  const chin: Section = ["head", ...add([6.5, -3.5, 0], jaw), 2.6, 2.3, 2.7];
  const lips: Section = ["head", ...add([7.2, -0.6, 0], jaw, 0.4), 2.3, 2.6, 3];
  const face = [
    ...outline(lips, chin),
    ...outline(SKULL, cheeks, chin),
    ...outline(["head", 0.5, -0.5, 0, 3, 3, 5], chin),
  ];
  const nose = outline(["head", 9.4, 5.2, 0, 0.6], ["head", 10.5, 2.3, 0, 1.1, 0.9, 1.1]);
  const bun: Shape[] = look.hasBun
    ? [{ polygons: outline(["head", -6.5, 14.5, 0, 3.9]), fill: look.hair }]
    : [];
  const ears = sides.map((side) => {
    const outward = side === "r" ? ([0, 0, 1] as const) : mirrored([0, 0, 1]);
    const shape: Shape = { polygons: outline(["head", 0.2, 3.9, 7.5 * outward[2], 1.5, 2.4, 0.9]), ...skin };
    return { shape, isNear: seen(outward) > 0.3 };
  });
  const facesUs = seen([1, 0, 0]) > 0.45;
  return {
    name: "head",
    anchor: add(skeleton[HEAD]!.origin, orient(skeleton[HEAD]!.axes, [1, 5, 0])),
    bias: 9,
    shapes: [
      ...bun,
      { polygons: [hull(hairGrid.flat().map(({ at }) => point(at)))], fill: look.hair },
      ...ears.filter(({ isNear }) => !isNear).map(({ shape }) => shape),
      { polygons: [...face, ...nose], ...skin },
      ...(facesUs ? [{ polygons: nose, fill: darken(look.skin, 0.09) }] : []),
      ...eyeShapes(figure),
      ...mouthShapes(figure, jaw),
      hairShape(figure),
      ...ears.filter(({ isNear }) => isNear).map(({ shape }) => shape),
    ],
  };
}
