import { landmarkList } from "../body/landmarks";
import { locate } from "../body/skeleton";
import { add, mean, mix, subtract, unit, type Vector } from "../vector";
import { ball, type Camera } from "./camera";
import { colours, darken } from "./palette";
import type { Drawer } from "./props";
import type { Layer } from "./sections";
import { hull, type Shape } from "./shapes";
import { boundsOf, box, sphere } from "./solids";

const layers = (anchor: Vector, shapes: Shape[], bias: number): Layer[] => [
  { name: "prop", anchor, bias, shapes },
];

/** Hangs in line with the arms, as it does in a swing. */
export const kettlebell: Drawer = ({ camera, skeleton, points, size = 9 }) => {
  const grip = mean(points);
  const along = unit(subtract(grip, mean(landmarkList("elbow").map((elbow) => locate(skeleton, elbow)))));
  const centre = add(grip, along, size + 8);
  const handle = [-1, 1].map((side): Shape => {
    const corner = add(grip, [0, 0, side * 8]);
    const line = [grip, corner, add(centre, [0, 0, side * 6])].map(camera.project);
    return { line, stroke: colours.iron, width: 2.6 };
  });
  return layers(centre, [...handle, ...sphere(camera, centre, size, colours.iron)], 0);
};

export const crate: Drawer = ({ camera, points, size = 11 }) => {
  const [low, high] = boundsOf(points, [size, size, -1]);
  return layers(mean(points), box(camera, low, high, colours.wood), 2);
};

/** Has one place for each pose, and travels from one to the next as the body does. */
export const looseBall: Drawer = ({ camera, points, progress, size = 5 }) => {
  const pose = Math.floor(progress);
  const centre = mix(points[pose % points.length]!, points[(pose + 1) % points.length]!, progress - pose);
  return layers(centre, sphere(camera, centre, size, colours.ball), 5.5);
};

function squareCushion(
  camera: Camera,
  centre: Vector,
  across: Vector,
  along: Vector,
  thick: Vector,
): Shape[] {
  const corners = [-1, 1].flatMap((a) => [-1, 1].map((b) => add(add(centre, across, a), along, b)));
  const bulges = [add(centre, thick), subtract(centre, thick)];
  const outline = hull([...corners, ...bulges].flatMap((point) => camera.ellipse(ball(point, 3))));
  return [{ polygons: [outline], fill: colours.towel, edge: darken(colours.towel, 0.25) }];
}

export const huggedCushion: Drawer = ({ camera, points }) => {
  const centre = mean(points);
  return layers(centre, squareCushion(camera, centre, [0, 0, 14], [0, 11, 0], [3, 0, 0]), 0);
};

/** Lies level on the lower knee of someone on their left side. */
export const kneeCushion: Drawer = ({ camera, points }) => {
  const centre = mean(points);
  const shapes = squareCushion(camera, centre, [14, 0, 0], [0, 0, 11], [0, 2, 0]);
  return [{ name: "on l.thigh", anchor: centre, bias: 0, shapes }];
};
