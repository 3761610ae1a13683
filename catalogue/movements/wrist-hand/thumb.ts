import type { Movements } from "../../figure/movement";

export default {
  "thumb-opposition": {
    start: "sitting, r.shoulder 45, r.elbow 135 turn -90, r.hand spread",
    moves: ["r.hand pinch", "r.hand pinchMiddle", "r.hand pinchRing", "r.hand pinchLittle"],
    play: "sequence",
    show: "r.thumb",
    zoom: "hand",
    view: "-30 5",
    arrows: "none",
  },
} satisfies Movements;
