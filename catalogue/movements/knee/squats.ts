import type { Movements } from "../../figure/movement";

export default {
  "mini-squat": {
    start: "standing, hand on counter",
    moves: "knee 50, hip 48",
    show: "quads",
    arrows: "pelvis",
  },
  "wall-sit": { start: "wall-lean, hip 26", moves: "knee 80", play: "hold", show: "quads" },
} satisfies Movements;
