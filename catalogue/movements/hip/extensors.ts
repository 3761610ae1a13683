import type { Movements } from "../../figure/movement";

export default {
  "standing-hip-extension": {
    start: "standing, hand on counter",
    moves: "lift r.foot, r.hip -22, r.knee 0, r.ankle 5, body 4",
    show: "r.glutes",
  },
  "prone-hip-extension": {
    start: "prone",
    moves: "r.hip -16, r.knee 0",
    show: "r.glutes",
    arrows: "r.ankle",
  },
  "prone-bent-knee-hip-extension": {
    start: "prone, pelvis on floor up 5, r.hip 12, r.knee 90, r.ankle 0",
    moves: "r.hip -10, r.knee 80",
    props: "bolster under belly size 4",
    show: "r.glutes",
    arrows: "r.foot",
  },
  "donkey-kick": {
    start: "all-fours",
    moves: "lift r.leg, r.hip -8, r.knee 90, r.ankle 0",
    show: "r.glutes",
    arrows: "r.foot",
  },
  "standing-hip-extension-with-band": {
    start: "standing, hand on counter",
    moves: "lift r.foot, r.hip -22, r.knee 0, r.ankle 5, body 4",
    props: "loop ankle",
    show: "r.glutes",
  },
  "hip-extension-leaning-on-a-table": {
    start:
      "standing, body 75, hip 82, knee 12, shoulder ~80, elbow ~90 turn -80, hand flat, elbow on table, hand on table, wrist ~0",
    moves: "lift r.foot, r.hip 0, r.knee 0, l.knee 12",
    show: "r.glutes",
  },
  "single-leg-deadlift": {
    start: "standing, l.hand grip, r.arm hips, lift l.foot, l.hip -5, l.knee 25, l.shoulder 12",
    moves: "body 78, r.hip ~88, r.knee 18, l.hip 0, l.knee 5, l.shoulder 78",
    props: "weight l.hand",
    show: "r.glutes, r.hamstrings",
    view: "78 7",
    arrows: "l.ankle",
  },
  "supported-single-leg-deadlift": {
    start:
      "standing, l.shoulder ~20 out ~35, l.elbow ~25, l.hand on chairBack, lift l.foot, l.hip -5, l.knee 25",
    moves: "body 58, r.hip ~68, r.knee 15, l.hip 0, l.knee 5, r.shoulder 58",
    show: "r.glutes, r.hamstrings",
    view: "72 8",
    arrows: "l.ankle",
  },
  "kickstand-deadlift": {
    start: "standing, step l.toes back 30, over r.foot, shoulder 16 out -12, elbow 5, hand grip",
    moves: "body 62, r.knee 25, l.knee ~50, shoulder 55, over r.foot",
    props: "weight hand",
    show: "r.glutes, r.hamstrings",
    arrows: "pelvis",
  },
} satisfies Movements;
