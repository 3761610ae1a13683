import type { Movements } from "../../figure/movement";

export default {
  "chin-tuck": { start: "sitting, tuck -0.5", moves: "tuck 1", show: "neckFront", zoom: "head" },
} satisfies Movements;
