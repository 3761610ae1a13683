import type { Movements } from "../../figure/movement";

export default {
  "putty-tip-pinch": {
    start: "sitting-table, r.elbow turn 0, r.hand cup",
    moves: "r.hand pinch",
    props: "putty r.index",
    show: "r.thumb",
    zoom: "hand",
    view: "-70 45",
  },
} satisfies Movements;
