import type { Movements } from "../../figure/movement";

export default {
  "half-kneeling-hip-flexor-stretch": {
    start: "half-kneeling",
    moves: "pelvis -10, move pelvis ahead 14",
    play: "hold",
    show: "r.hipFlexors",
    arrows: "pelvis",
  },
} satisfies Movements;
