import type { Movements } from "../../figure/movement";

export default {
  "putty-tip-pinch": {
    start: "hand-up, r.hand pinch, r.index 38 mid 45, r.thumb on index down 3",
    moves: "r.hand pinch",
    props: "putty r.thumb r.index",
    show: "r.thumb",
    zoom: "hand",
    view: "-75 5",
    arrows: "r.index",
  },
} satisfies Movements;
