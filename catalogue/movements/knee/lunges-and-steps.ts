import type { Movements } from "../../figure/movement";

export default {
  "step-up": {
    start: "standing",
    moves: ["r.foot on step ahead 38, over l.foot", "l.foot on step ahead 38"],
    show: "r.quads, r.glutes",
  },
  "forward-lunge": {
    start: "standing, arm hips",
    moves: ["step r.foot ahead 75, lift l.heel, r.knee 15", "r.knee 88, l.knee ~80"],
    show: "r.quads",
  },
} satisfies Movements;
