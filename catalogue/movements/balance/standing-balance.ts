import type { Movements } from "../../figure/movement";

export default {
  "single-leg-stance-on-a-pad": {
    start: "standing-pad",
    moves: "lift l.foot, l.hip 30, l.knee 70, arm low",
    play: "hold",
    show: "r.ankle",
    view: "quarter",
  },
} satisfies Movements;
