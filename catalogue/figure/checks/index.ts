import type { Equipment } from "@shared/exercises/vocabulary";
import { controls } from "../body/controls";
import { blobsOf } from "../draw/sections";
import { equipmentOf } from "../draw/props";
import { isInsideHull } from "../draw/shapes";
import { smooth } from "../draw/camera";
import { keyMoment } from "../pose/timeline";
import type { Scene } from "../scene";
import * as mechanics from "./mechanics";

const drawnEquipment = ({ furniture, props }: Scene) =>
  new Set([...furniture, ...props].map(({ name }) => equipmentOf(name)));

function highlightsShow(scene: Scene): string[] {
  const { camera, window, highlights, motion } = scene;
  const hiddenIn = (key: number) => {
    const figure = scene.figureAt(keyMoment(key));
    const layers = scene.layersOf(figure);
    const isVisible = ({ sections, side, layers: owners }: (typeof highlights)[number]) => {
      const index = layers.findLastIndex(({ name }) => owners.includes(name));
      const covers = layers
        .slice(index + 1)
        .filter(({ name }) => name !== "highlight")
        .flatMap(({ shapes }) => shapes.flatMap((shape) => ("polygons" in shape ? shape.polygons : [])));
      const probes = smooth(blobsOf(figure.skeleton, sections, side)).map(({ centre }) =>
        camera.project(centre),
      );
      const seen = probes.filter(
        ([x, y]) =>
          x > window.left &&
          x < window.left + window.width &&
          y > window.top &&
          y < window.top + window.height,
      );
      return (
        index >= 0 &&
        seen.filter((probe) => !covers.some((cover) => isInsideHull(probe, cover))).length >=
          probes.length / 4
      );
    };
    const visible = new Set(highlights.filter(isVisible).map(({ name }) => name));
    return [...new Set(highlights.map(({ name }) => name))].filter((name) => !visible.has(name));
  };
  const hidden = hiddenIn(motion.telling);
  const alwaysHidden = hidden.length > 0 ? hiddenIn(0).filter((name) => hidden.includes(name)) : [];
  return alwaysHidden.map(
    (name) =>
      `The highlight "${name}" is hidden or outside the picture: change the view, the side or the area`,
  );
}

/** Everything that is mechanically wrong with a demo. Whether it shows the right exercise takes a look. */
export function faultsOf(scene: Scene, equipment: readonly Equipment[]): string[] {
  const drawn = drawnEquipment(scene);
  scene.samples.forEach((_, stretch) => scene.arrowsOf(stretch));
  const faults = [
    ...Object.values(mechanics).flatMap((check) => check(scene)),
    ...equipment
      .filter((item) => !drawn.has(item))
      .map((item) => `The entry lists "${item}", but nothing draws it: add a prop or a contact`),
    ...highlightsShow(scene),
  ];
  return [...new Set(faults)];
}

const NEARLY_THE_SAME_DEGREES = 8;

/** Pairs of demos with the same equipment, highlights, pushes and pace, whose poses differ by a few degrees at most. */
export function nearTwins(scenes: Map<string, Scene>): [string, string][] {
  const groups = new Map<string, [string, Scene][]>();
  for (const [id, scene] of scenes) {
    const { props, show, arrows, play } = scene.movement;
    const pushes = arrows?.includes("push") && arrows;
    const kind = JSON.stringify([
      [...drawnEquipment(scene)].sort(),
      props?.replace(/[\d.]/g, ""),
      show,
      pushes,
      play,
      scene.motion.keys.map(({ pace }) => pace),
    ]);
    groups.set(kind, [...(groups.get(kind) ?? []), [id, scene]]);
  }
  // Slides and the controls that run from -1 to 1 are scaled up to compare with degrees.
  const weights = controls.map(({ min, max }) => Math.max(1, 60 / (max - min)));
  const areTwins = (a: Scene, b: Scene) =>
    a.motion.keys.every(({ pose }, key) =>
      pose.every(
        (value, control) =>
          Math.abs(value - b.motion.keys[key]!.pose[control]!) * weights[control]! < NEARLY_THE_SAME_DEGREES,
      ),
    );
  return [...groups.values()].flatMap((group) =>
    group.flatMap(([id, scene], index) =>
      group
        .slice(index + 1)
        .filter(([, other]) => areTwins(scene, other))
        .map(([otherId]): [string, string] => [id, otherId]),
    ),
  );
}
