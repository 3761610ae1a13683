import type { Movements } from "../../figure/movement";

export default {
  "step-up": {
    start: "standing, arm hips",
    moves: ["r.foot on step ahead 36, l.knee 0, body 3, move pelvis ahead 9", "l.foot on step ahead 36"],
    show: "r.quads, r.glutes",
    arrows: "pelvis",
    still: 1,
  },
  "step-down": {
    start: "standing-step, l.hand slides wallLeft, r.arm hips",
    moves: [
      "lift l.foot, l.hip 25, l.knee 5, l.ankle 10",
      "l.heel on floor ahead 36, l.knee 3, l.ankle 10, over r.foot, r.knee ~65, body 15, slow",
    ],
    show: "r.quads",
    view: "72 6",
    arrows: "l.heel",
  },
  "forward-lunge": {
    start: "standing, arm hips",
    moves: ["step r.foot ahead 85, lift l.heel, r.knee 20", "r.knee 90, l.knee ~80, body 3"],
    show: "r.quads",
    arrows: "r.knee",
  },
  "split-squat": {
    start: "standing, arm hips, step l.toes back 82, r.knee 15, body 2",
    moves: "r.knee 90, l.knee ~85, body 2",
    show: "r.quads",
    arrows: "pelvis",
  },
  "reverse-lunge": {
    start: "standing, arm hips",
    moves: ["step l.toes back 82, r.knee 25", "r.knee 90, l.knee ~85, body 8"],
    show: "r.quads",
    arrows: "l.heel",
  },
  "side-lunge": {
    start: "standing, arm hips",
    moves: [
      "step r.foot right 76",
      "r.knee 75, r.hip ~80, l.knee 0, body 28 side 0, lumbar side 0, move pelvis right 56",
    ],
    show: "r.quads",
    view: "15 8",
    arrows: "r.knee",
  },
  "lateral-step-up": {
    start: "standing, arm hips, hip out 0",
    moves: ["r.foot on step right 50, l.knee 0, r.knee ~55, r.hip ~45", "l.foot on step right 50"],
    show: "r.quads",
    view: "front",
    still: 1,
  },
  "lateral-step-down": {
    start: "standing-step, arm hips, lift l.foot, l.hip 5 out 24, l.knee 0, l.ankle 8",
    moves: "r.knee ~70, r.hip ~60, l.knee 0, l.foot on floor left 30 ahead 4, slow",
    show: "r.quads",
    view: "-8 12",
    arrows: "l.heel",
  },
  "bulgarian-split-squat": {
    start:
      "standing, arm hips, lift l.foot, l.hip ~-20, l.knee ~65, l.ankle -50, l.instep on chair back 95, r.knee 12, body 8, move pelvis back 30",
    moves: "r.knee 92, body 12, move pelvis back 4",
    show: "r.quads",
    arrows: "pelvis",
  },
  "curtsy-lunge": {
    start: "standing, arm hips",
    moves: ["step l.toes back 50 right 38, r.knee 25", "r.knee 72, l.knee ~80, body 14"],
    show: "r.quads, r.glutes",
    view: "25 10",
    arrows: "l.heel",
  },
} satisfies Movements;
