import type { Movements } from "../../figure/movement";

export default {
  "straight-leg-raise": {
    start: "supine, l.hip ~52, l.knee 105, l.foot on floor",
    moves: "r.hip 45, r.ankle 5",
    show: "r.quads",
  },
  "short-arc-quad": {
    start: "supine, r.knee 42, r.heel on floor",
    moves: "lift r.foot, r.hip 20, r.knee 0, r.ankle 5",
    props: "foamRoller under r.knee",
    show: "r.quads",
  },
  "resisted-leg-extension": {
    start: "sitting, arm down",
    moves: "lift r.foot, r.knee 0",
    play: "slow-back",
    props: "band r.ankle anchor back 55",
    show: "r.quads",
  },
} satisfies Movements;
