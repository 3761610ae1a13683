import type { Movements } from "../../figure/movement";

export default {
  "upper-trapezius-stretch": {
    start: "sitting, r.arm down",
    moves: "neck side -35, l.hand on r.temple",
    play: "hold",
    show: "r.trapezius",
    view: "front",
    zoom: "upper",
    arrows: "crown",
  },
} satisfies Movements;
