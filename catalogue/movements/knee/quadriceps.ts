import type { Movements } from "../../figure/movement";

export default {
  "straight-leg-raise": {
    start: "supine, l.hip ~52, l.knee 105, l.foot on floor",
    moves: "r.hip 45, r.ankle 5",
    show: "r.quads",
  },
  "short-arc-quad": {
    start: "supine, r.hip ~18, r.knee 35, r.heel on floor",
    moves: "lift r.foot, r.hip 18, r.knee 0, r.ankle 5",
    props: "towelRoll under r.knee",
    show: "r.quads",
    zoom: "legs",
  },
  "resisted-leg-extension": {
    start: "sitting",
    moves: "lift r.foot, r.knee 0",
    props: "ankleWeight r.ankle",
    show: "r.quads",
  },
} satisfies Movements;
