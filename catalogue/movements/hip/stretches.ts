import type { Movements } from "../../figure/movement";

export default {
  "half-kneeling-hip-flexor-stretch": {
    start: "half-kneeling, r.knee on cushion down 4",
    moves: "pelvis -10, body 0, move pelvis ahead 14",
    play: "hold",
    show: "r.hipFlexors",
    arrows: "pelvis",
  },
} satisfies Movements;
