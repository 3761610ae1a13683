import type { Movements } from "../../figure/movement";

export default {
  "single-leg-stance-on-a-pad": {
    start: "standing-pad, l.shoulder ~0 out ~25, l.hand on counter",
    moves: "lift l.foot, l.hip 35, l.knee 75",
    play: "hold",
    show: "r.ankle",
    view: "quarter",
    arrows: "l.knee",
  },
} satisfies Movements;
