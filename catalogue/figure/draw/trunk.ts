import { sides, valueOf } from "../body/controls";
import { smooth } from "./camera";
import { colours, darken } from "./palette";
import { blobsOf, type Figure, type Layer, type Section } from "./sections";

const SEAT: Section[] = [
  ["pelvis", -0.6, -1, 0, 10, 7.5, 16.4],
  ["pelvis", -0.6, 3, 0, 10.4, 6, 16.2],
  ["pelvis", 0, 9, 0, 9.4, 2, 14.2],
];
const NECK: Section[] = [
  ["neck", 0.9, 0.2, 0, 4.9, 2.2, 5.2],
  ["neck", 0.9, 4, 0, 4.2, 3, 4.2],
  ["head", 0, 1, 0, 4.4],
];
const SHOULDER_SLOPE: Section[] = [
  ["chest", -1.5, 8.5, 3, 5, 4.2, 5],
  ["blade", 0, 0, -0.6, 5],
];

export function trunkLayer({ pose, skeleton, camera, look }: Figure): Layer {
  const belly = valueOf(pose, "belly") * 2;
  const breath = valueOf(pose, "ribs") * 1.3;
  const shirt: Section[] = [
    ["pelvis", 0, 8, 0, 9.9, 0.3, 14.9],
    ["waist", belly, 5, 0, 9.2 + belly, 3, 13.3],
    ["midriff", 0.2 + belly * 0.8, 3, 0, 9.3 + belly * 0.8, 4, 13 + breath],
    ["ribs", 0.5 + breath / 2, 3.5, 0, 10.3 + breath, 5, 13.8 + breath * 2],
    ["chest", 0.6 + breath / 2, -0.5, 0, 10.8 + breath, 6, 14.6 + breath],
    ["chest", -0.5, 6, 0, 8, 5, 13.5],
  ];
  const torso = blobsOf(skeleton, shirt);
  const slopes = sides.flatMap((side) => camera.chain(blobsOf(skeleton, SHOULDER_SLOPE, side)));
  return {
    name: "trunk",
    anchor: torso[2]!.centre,
    bias: 0,
    shapes: [
      { polygons: camera.chain(blobsOf(skeleton, SEAT)), fill: colours.leggings },
      { polygons: [...camera.chain(smooth(torso)), ...slopes], fill: colours.shirt },
      { polygons: camera.chain(blobsOf(skeleton, NECK)), fill: darken(look.skin, 0.06) },
    ],
  };
}
