import type { Movements } from "../../figure/movement";

export default {
  "cat-camel": {
    start: "all-fours, pelvis 14, lumbar -14, thoracic -10, neck -25, body ~0",
    moves: "pelvis -16, lumbar 18, thoracic 30, neck 35",
    show: "lowBack, upperBack",
    arrows: "midBack",
  },
  "single-knee-to-chest": {
    start: "hook-lying",
    moves: "lift r.foot, r.hip 125, r.knee 125, hand on r.shin",
    show: "lowBack",
    arrows: "r.knee",
  },
} satisfies Movements;
