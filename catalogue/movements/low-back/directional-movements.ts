import type { Movements } from "../../figure/movement";

export default {
  "prone-press-up": {
    start: "prone-hands",
    moves: "lift chest, lumbar -32, thoracic -14, elbow 10",
    show: "lowBack",
    arrows: "chest",
  },
} satisfies Movements;
