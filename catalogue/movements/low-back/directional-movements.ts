import type { Movements } from "../../figure/movement";

export default {
  "prone-press-up": {
    start: "prone, shoulder ~-20 out ~20 turn ~0, elbow ~135, hand on floor",
    moves: "lift chest, lumbar -35, thoracic -15, elbow 15",
    show: "lowBack",
    arrows: "chest",
  },
} satisfies Movements;
