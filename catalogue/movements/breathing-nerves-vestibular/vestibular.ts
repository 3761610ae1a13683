import type { Movements } from "../../figure/movement";

export default {
  "gaze-stabilisation": {
    start: "sitting, r.shoulder 85 out -15, r.elbow 25, r.hand thumbUp, neck turn -25, eyes side 0.9",
    moves: "neck turn 25, eyes side -0.9",
    view: "-20 5",
    zoom: "upper",
    arrows: "nose",
  },
} satisfies Movements;
