import type { Movements } from "../../figure/movement";

export default {
  "bird-dog": {
    start: "all-fours",
    moves: "lift r.leg, r.hip -5, r.knee 0, l.arm overhead",
    show: "r.glutes, lowBack",
  },
} satisfies Movements;
