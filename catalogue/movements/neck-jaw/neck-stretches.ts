import type { Movements } from "../../figure/movement";

export default {
  "upper-trapezius-stretch": {
    start: "sitting, r.arm down, l.shoulder ~0 out ~140 turn ~80, l.elbow ~90, l.hand on crown right 4",
    moves: "neck side -35",
    play: "hold",
    show: "r.trapezius",
    view: "front",
    zoom: "upper",
    arrows: "crown",
  },
} satisfies Movements;
