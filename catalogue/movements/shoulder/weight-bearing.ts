import type { Movements } from "../../figure/movement";

export default {
  "wall-push-up": {
    start: "standing, body 12, shoulder 80, elbow 0, hand on wall",
    moves: "elbow 95, hip 0, knee 0",
    show: "triceps",
    arrows: "upperBack",
  },
} satisfies Movements;
