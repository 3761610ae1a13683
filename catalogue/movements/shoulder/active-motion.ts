import type { Movements } from "../../figure/movement";

export default {
  "wall-angel": {
    start: "wall-lean, arm w",
    moves: "arm y, elbow 15",
    show: "shoulder",
    view: "front",
  },
} satisfies Movements;
