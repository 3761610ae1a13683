import type { Movements } from "../../figure/movement";

export default {
  "supine-hamstring-stretch": {
    start: "supine, r.hip 45, r.knee 10, r.ankle 0, shoulder 45 out 0, elbow 25 turn 0, hand grip",
    moves: "r.hip 80, elbow 60",
    props: "strap r.hand r.foot l.hand",
    play: "hold",
    show: "r.hamstrings",
  },
} satisfies Movements;
