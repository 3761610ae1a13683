import type { Movements } from "../../figure/movement";

export default {
  "thumb-opposition": {
    start: "hand-up, r.hand spread",
    moves: ["r.hand pinch", "r.hand pinchMiddle", "r.hand pinchRing", "r.hand pinchLittle"],
    play: "sequence",
    show: "r.thumb",
    zoom: "hand",
    view: "-45 5",
    arrows: "none",
    still: 1,
  },
} satisfies Movements;
