import type { Movements } from "../../figure/movement";

export default {
  clamshell: {
    start: "side-lying, hip 45, knee 90, r.heel on l.heel",
    moves: "r.hip out 28",
    show: "r.outerHip",
    arrows: "r.knee",
  },
  "lateral-band-walk": {
    start: "standing, hip 30 out 4, knee 35, arm hips",
    moves: ["step r.foot right 30, knee ~35, hip ~30", "step l.foot right 30, knee ~35, hip ~30"],
    props: "loop thigh",
    show: "outerHip",
    view: "front",
    still: 1,
  },
} satisfies Movements;
