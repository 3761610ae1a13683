import type { Movements } from "../../figure/movement";

export default {
  "gaze-stabilisation": {
    start: "sitting, r.shoulder 100 out -15, r.elbow 15 turn 0, r.hand thumbUp, neck turn -25, eyes side 0.9",
    moves: "neck turn 25, eyes side -0.9",
    view: "35 5",
    zoom: "upper",
    arrows: "nose",
  },
} satisfies Movements;
