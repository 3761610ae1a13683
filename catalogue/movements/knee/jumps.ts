import type { Movements } from "../../figure/movement";

export default {
  "squat-jump": {
    start: "standing",
    moves: [
      "hip 85, knee 80, arm back",
      "jump 28, hip 0, knee 0, shoulder 150",
      "foot on floor, hip 60, knee 60, shoulder 50, quick",
    ],
    play: "cycle",
    show: "quads",
    arrows: "pelvis",
    still: 2,
  },
  "snap-down": {
    start: "standing, lift heel, ankle -30, arm overhead",
    moves: "foot on floor, hip 80, knee 72, shoulder -35, quick",
    play: "hold",
    show: "quads",
    arrows: "pelvis",
  },
  "drop-landing": {
    start: "standing-step",
    moves: [
      "lift r.foot, r.hip 30, r.knee 8, shoulder 20, move pelvis ahead 6",
      "jump 0 ahead 32, hip 15, knee 15",
      "foot on floor ahead 50, hip 30, knee 32, quick",
      "hip 80, knee 75, shoulder 95, hold",
    ],
    play: "once",
    show: "quads",
    arrows: "pelvis",
    still: 2,
  },
  "single-leg-hop-and-stick": {
    start: "standing, lift l.foot, l.hip 15, l.knee 85, r.knee 42, r.hip 45, shoulder -30",
    moves: [
      "jump 18 ahead 40, r.hip 25, r.knee 20, shoulder 45, elbow 50",
      "r.foot on floor ahead 70, r.knee 55, r.hip 58, l.hip 25, shoulder 55, quick",
      "r.knee 58, r.hip 60, hold",
    ],
    play: "once",
    show: "r.quads",
    arrows: "pelvis",
    still: 1,
  },
  "skater-jump": {
    start:
      "standing, lift r.foot, r.hip -5 out -25, r.knee 65, l.knee 55, l.hip 62, elbow 60, shoulder 20 out 20",
    moves: [
      "jump 16 right 45, hip 15 out 20, knee 20, shoulder out 40",
      "r.foot on floor right 80, r.knee 55, r.hip 62, l.hip -5 out -25, l.knee 65, shoulder out 20, quick",
    ],
    show: "quads",
    view: "20 10",
    arrows: "pelvis",
    still: 1,
  },
  "box-jump": {
    start: "standing",
    moves: [
      "hip 75, knee 70, arm back",
      "jump 28 ahead 22, hip 55, knee 65, shoulder 90",
      "foot on step ahead 50, hip 65, knee 65, shoulder 60, quick",
      "hip 0, knee 0, arm down",
      "l.foot on floor back 45, r.knee ~55, r.hip ~45",
      "r.foot on floor back 50, l.foot on floor back 5",
    ],
    play: "cycle",
    show: "quads",
    arrows: "pelvis",
    still: 2,
  },
  "broad-jump": {
    start: "standing",
    moves: [
      "hip 90, knee 75, arm back",
      "jump 22 ahead 55, body 15, hip 35, knee 40, shoulder 135",
      "foot on floor ahead 115, hip 65, knee 55, shoulder 80, quick",
      "hip 90, knee 80, hold",
    ],
    play: "once",
    show: "quads",
    arrows: "pelvis",
    still: 2,
  },
  "split-jump": {
    start: "standing, arm hips, step l.toes back 75, r.knee 80, l.knee ~80, body 4",
    moves: [
      "jump 42, hip 8, knee 20, toes 30",
      "l.foot on floor ahead 0, r.toes on floor back 75, l.knee 80, l.hip ~60, r.hip ~-10, r.knee ~80, r.toes ~65, body 4, quick",
    ],
    show: "quads",
    arrows: "pelvis",
    still: 2,
  },
  "drop-jump": {
    start: "standing-step",
    moves: [
      "lift r.foot, r.hip 30, r.knee 8, move pelvis ahead 6",
      "jump 0 ahead 32, hip 15, knee 15",
      "foot on floor ahead 50, hip 55, knee 58, arm back, quick",
      "jump 12 ahead 42, hip 0, knee 0, shoulder 150",
      "foot on floor ahead 0, hip 65, knee 65, shoulder 60, quick",
    ],
    play: "once",
    show: "quads",
    arrows: "pelvis",
    still: 4,
  },
} satisfies Movements;
