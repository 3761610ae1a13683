import { landmarkList } from "../body/landmarks";
import { locate } from "../body/skeleton";
import { best } from "../vector";
import type { Figure, Layer } from "./sections";
import { gap } from "./shapes";

const spine = landmarkList("pelvis belly midBack chest upperBack");

/**
 * From the furthest layer to the nearest. The trunk is long, so each layer is first put before or behind the
 * piece of trunk that it overlaps. A layer named "on r.shank" lies directly on that one.
 */
export function backToFront(layers: Layer[], { camera, skeleton }: Figure): Layer[] {
  const trunk = spine.map((point) => locate(skeleton, point));
  const rank = ({ name, anchor, bias }: Layer) => {
    if (name === "trunk") return 0;
    const beside = best(trunk, (place) => -gap(camera.project(place), camera.project(anchor)));
    const nearness = camera.nearness(anchor) + bias;
    const depth = name === "head" ? nearness - bias : nearness;
    return depth + (nearness > camera.nearness(beside) ? 5000 : -5000);
  };
  const ranks = new Map(layers.map((layer) => [layer, rank(layer)]));
  return layers
    .filter(({ name }) => !name.startsWith("on "))
    .sort((a, b) => ranks.get(a)! - ranks.get(b)!)
    .flatMap((layer) => [layer, ...layers.filter(({ name }) => name === `on ${layer.name}`)]);
}
