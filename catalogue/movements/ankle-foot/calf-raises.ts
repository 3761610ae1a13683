import type { Movements } from "../../figure/movement";

export default {
  "heel-raise": {
    start: "standing, hand on chairBack",
    moves: "lift heel, ankle -32",
    show: "calf",
    arrows: "r.heel",
  },
} satisfies Movements;
