import type { Movements } from "../../figure/movement";

export default {
  "squat-jump": {
    start: "standing",
    moves: [
      "hip 85, knee 80, arm back",
      "jump 28, hip 0, knee 0, shoulder 150",
      "foot on floor, hip 60, knee 60, shoulder 50, quick",
    ],
    play: "cycle",
    show: "quads",
    arrows: "pelvis",
    still: 2,
  },
} satisfies Movements;
