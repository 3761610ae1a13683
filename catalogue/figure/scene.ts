import { sides, valueOf, type Side } from "./body/controls";
import { landmark, type Landmark } from "./body/landmarks";
import { locate, placeBones, type Skeleton } from "./body/skeleton";
import { arrowShapes, planArrows, type Arrow } from "./draw/arrows";
import { Camera } from "./draw/camera";
import { fitWindow, framedLandmarks, isolatedLayers, type Window } from "./draw/frame";
import { placeFurniture, type Furniture } from "./draw/furniture";
import { headLayer } from "./draw/head";
import { highlightShapes, parseHighlights, type Highlight } from "./draw/highlights";
import { pelvicInset, stepDots } from "./draw/insets";
import { armLayers, legLayers } from "./draw/limbs";
import { backToFront } from "./draw/order";
import { colours, lookFor, type Look } from "./draw/palette";
import { whereIs } from "./draw/places";
import { parseProps, propLayers, PULLEY_HEIGHT, type Prop } from "./draw/props";
import type { Figure, Layer } from "./draw/sections";
import { shapeToSvg, type Shape } from "./draw/shapes";
import { trunkLayer } from "./draw/trunk";
import type { Movement } from "./movement";
import { positionOf } from "./pose/key-poses";
import { solveMotion, type Motion } from "./pose/motion";
import { positions } from "./pose/positions";
import { surfaces } from "./pose/surfaces";
import type { Moment } from "./pose/timeline";
import { shares, type Vector } from "./vector";

const SAMPLES_PER_STRETCH = 6;

/** A movement, solved and staged: all that stays the same from frame to frame. */
export class Scene {
  readonly motion: Motion;
  readonly camera: Camera;
  readonly window: Window;
  readonly furniture: Furniture[];
  readonly props: Prop[];
  readonly highlights: Highlight[];
  /** Evenly spaced poses along each stretch, both ends included. */
  readonly samples: { pose: Float64Array; skeleton: Skeleton }[][];
  private readonly look: Look;
  private readonly start: Skeleton;
  private readonly arrows = new Map<number, Arrow[]>();

  constructor(
    id: string,
    readonly movement: Movement,
  ) {
    this.motion = solveMotion(movement);
    const { keys, stretches, poseAt } = this.motion;
    this.look = lookFor(id);
    this.start = keys[0]!.skeleton;
    this.camera = new Camera(movement.view ?? positions[positionOf(movement)]!.view ?? "side");
    this.samples = Array.from({ length: Math.max(1, stretches) }, (_, stretch) =>
      shares(SAMPLES_PER_STRETCH)
        .map((share) => poseAt(stretch, stretches ? share : 0))
        .map((pose) => ({ pose, skeleton: placeBones(pose) })),
    );
    const { held, standing } = parseProps(movement.props, this.start);
    this.props = held;
    this.highlights = parseHighlights(movement.show);
    this.furniture = placeFurniture(this.motion, this.camera, standing);

    const surroundings = [
      ...this.furniture.flatMap(({ extent }) => extent),
      ...held.filter(({ name }) => name === "pulley").map((): Vector => [0, PULLEY_HEIGHT, 0]),
      ...held.flatMap(({ places }) => places.map((place) => whereIs(place, this.start, this.start))),
    ];
    const skeletons = this.samples.flat().map(({ skeleton }) => skeleton);
    this.window = fitWindow(
      this.camera,
      skeletons,
      framedLandmarks(movement.zoom),
      movement.zoom ? [] : surroundings,
    );
  }

  private isShown = (layerName: string) => isolatedLayers[this.movement.zoom ?? ""]?.test(layerName) ?? true;

  /** 1 for a limb that starts clearly behind its twin. It is settled once, so that nothing flickers. */
  private shadeOf(side: Side, joint: string): number {
    const nearness = (which: string) =>
      this.camera.nearness(locate(this.start, landmark(`${which}.${joint}`)));
    return nearness(side === "r" ? "l" : "r") - nearness(side) > 5 ? 1 : 0;
  }

  arrowsOf(stretch: number): Arrow[] {
    const isLoop = this.movement.play === "circle";
    const index = isLoop ? 0 : stretch;
    if (!this.arrows.has(index)) {
      const samples = isLoop
        ? this.samples.flatMap((each) => each.slice(1)).slice(0, -3)
        : this.samples[index]!;
      const sweep = {
        skeletons: samples.map(({ skeleton }) => skeleton),
        camera: this.camera,
        window: this.window,
      };
      const shown = ({ limb }: Landmark) =>
        this.isShown(limb.replace(/arm|thumb/, "forearm").replace("leg", "shank"));
      this.arrows.set(index, planArrows(this.movement.arrows, sweep, isLoop, shown));
    }
    return this.arrows.get(index)!;
  }

  figureAt({ stretch, share }: Moment): Figure {
    const pose = this.motion.poseAt(stretch, share);
    return {
      pose,
      skeleton: placeBones(pose),
      camera: this.camera,
      look: this.look,
      progress: stretch + share,
    };
  }

  /** The figure with its props and highlights, from back to front. */
  layersOf(figure: Figure, pulse = 0): Layer[] {
    const body = [
      trunkLayer(figure),
      headLayer(figure),
      ...sides.flatMap((side) => [
        ...armLayers(figure, side, this.shadeOf(side, "shoulder")),
        ...legLayers(figure, side, this.shadeOf(side, "hip")),
      ]),
    ].filter(({ name }) => this.isShown(name));
    const tops = this.furniture
      .filter(({ name }) => /bed|table|counter/.test(name))
      .map(({ name }) => surfaces[name]!.height!);
    const props = this.props.flatMap((prop) => propLayers(prop, figure, this.start, tops));
    const layers = backToFront([...body, ...props], figure);
    for (const highlight of this.highlights) {
      const index = layers.findLastIndex(({ name }) => highlight.layers.includes(name));
      if (index < 0) continue;
      layers.splice(index + 1, 0, {
        ...layers[index]!,
        name: "highlight",
        shapes: highlightShapes(figure, highlight, pulse),
      });
    }
    return layers;
  }

  private overlays({ pose }: Figure, { stretch, share, pulse = 0 }: Moment): Shape[] {
    const { keys } = this.motion;
    const shapes = this.arrowsOf(stretch).flatMap((arrow) => arrowShapes(arrow, this.window.width, pulse));
    const lifts = keys.map((key) => valueOf(key.pose, "pelvicFloor"));
    if (lifts.some(Boolean)) {
      const heading =
        lifts[(stretch + 1) % keys.length]! - lifts[stretch]! || lifts[stretch]! || lifts.find(Boolean)!;
      shapes.push(...pelvicInset(this.window, valueOf(pose, "pelvicFloor"), heading));
    }
    if (this.movement.play === "sequence")
      shapes.push(...stepDots(this.window, (stretch + Math.round(share)) % keys.length, keys.length));
    return shapes;
  }

  /** One frame as SVG, `pixels` wide. */
  svg(moment: Moment, pixels: number): string {
    const { left, top, width, height } = this.window;
    this.camera.detail = pixels / width;
    const figure = this.figureAt(moment);
    const layers = this.layersOf(figure, moment.pulse);
    // Seen from above, a table top hides the legs and carries the arms.
    const covers =
      this.camera.toward[1] > 0.25 && this.camera.toward[0] > -0.3
        ? this.furniture.flatMap(({ cover }) => cover ?? [])
        : [];
    const isUnderTop = ({ name }: Layer) => covers.length > 0 && /thigh|shank|trunk/.test(name);
    const shapes = [
      ...this.furniture
        .filter(({ name }) => this.isShown("trunk") || name !== "chair")
        .flatMap((piece) => piece.shapes),
      ...layers.filter(isUnderTop).flatMap((layer) => layer.shapes),
      ...covers,
      ...layers.filter((layer) => !isUnderTop(layer)).flatMap((layer) => layer.shapes),
      ...this.overlays(figure, moment),
    ];
    const edgeWidth = 0.16 + width * 0.0019;
    return (
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${(pixels * 3) / 4}" ` +
      `viewBox="${left} ${top} ${width} ${height}" stroke-linejoin="round" stroke-linecap="round">` +
      `<rect x="${left - 1}" y="${top - 1}" width="${width + 2}" height="${height + 2}" fill="${colours.ground}"/>` +
      `${shapes.map((shape) => shapeToSvg(shape, edgeWidth)).join("")}</svg>`
    );
  }
}
