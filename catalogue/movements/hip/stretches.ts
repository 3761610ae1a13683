import type { Movements } from "../../figure/movement";

export default {
  "half-kneeling-hip-flexor-stretch": {
    start: "half-kneeling, r.knee on cushion down 4",
    moves: "pelvis -10, body 0, move pelvis ahead 14",
    play: "hold",
    show: "r.hipFlexors",
    arrows: "pelvis",
  },
  "figure-four-stretch": {
    start: "hook-lying, lift r.foot, r.hip ~85 out ~30 turn ~60, r.knee ~95, r.ankle on l.thigh",
    moves: "lift l.foot, l.hip 100, l.knee 90, r.hip ~115 out ~30, hand on l.backOfThigh",
    play: "hold",
    show: "r.glutes",
    view: "55 25",
    arrows: "l.knee",
  },
  "butterfly-stretch": {
    start:
      "long-sitting, hip 125 out 32 turn 45, knee 135, ankle -10 out -20, body 12, lumbar 8, hand on shin",
    moves: "hip 120 out 48 turn 66, knee 138, body 22",
    play: "hold",
    show: "adductors",
    view: "15 18",
    arrows: "knee",
  },
  "seated-figure-four-stretch": {
    start:
      "sitting, lift r.foot, r.hip ~105 out ~35 turn ~65, r.knee ~100, r.ankle on l.thigh ahead 10, r.hand on r.knee, l.hand on r.ankle",
    moves: "body 25",
    play: "hold",
    show: "r.glutes",
    view: "42 12",
    arrows: "chest",
  },
  "knee-to-opposite-shoulder": {
    start: "supine, r.hip 105, r.knee 115, hand on r.knee",
    moves: "r.hip 125 out -22 turn 15, r.knee 115",
    play: "hold",
    show: "r.glutes",
    view: "50 35",
    arrows: "r.knee",
  },
  "standing-hip-flexor-stretch": {
    start: "standing, l.shoulder ~10 out ~25, l.hand slides counter, r.arm hips, step r.toes back 62, body 0",
    moves: "pelvis -10, body 0, l.knee 48, r.knee 10",
    play: "hold",
    show: "r.hipFlexors",
    arrows: "pelvis",
  },
  "thomas-stretch": {
    start: "supine-bed, hip 120, knee 120, hand on l.shin",
    moves: "r.hip -10, r.knee 70",
    play: "hold",
    show: "r.hipFlexors",
    arrows: "r.knee",
  },
  "standing-itb-stretch": {
    start: "standing, r.hip -12 out -13, l.hip 10 out -9, r.hand on wallRight, l.arm hips",
    moves: "move pelvis right 10, lumbar side -16, thoracic side -10",
    play: "hold",
    show: "r.outerThigh",
    view: "10 5",
    arrows: "pelvis",
  },
  "supine-itb-stretch": {
    start: "supine, r.hip 65, r.knee 0, r.ankle 0, shoulder 50 out -8, elbow 40 turn 0, hand grip",
    moves: "r.hip 70 out -32, r.shoulder out -28, l.shoulder out 10",
    play: "hold",
    props: "strap r.hand r.foot l.hand",
    show: "r.outerThigh",
    view: "30 30",
    arrows: "r.ankle",
  },
  "standing-adductor-stretch": {
    start: "standing, hip out 24, arm hips",
    moves: "l.knee 58, r.knee 0, body 18, move pelvis left 20",
    play: "hold",
    show: "r.adductors",
    view: "front",
    arrows: "pelvis",
  },
  "frog-stretch": {
    start:
      "all-fours, lift hand, lift leg, body ~0, hip 85 out 48, knee 90, ankle -10, knee on floor, shoulder ~90, elbow ~90 turn -80, forearm on floor",
    moves: "move pelvis back 12",
    play: "hold",
    show: "adductors",
    view: "140 28",
    arrows: "pelvis",
  },
  "pigeon-stretch": {
    start:
      "all-fours, lift leg, body -50, lumbar -12, r.hip 115 out 22 turn 55, r.knee 125, r.knee slides floor, l.hip -18, l.knee 15, l.knee slides floor, shoulder ~50, hand slides floor",
    moves: "body -15, lumbar 0, r.hip ~145, l.hip ~0, shoulder ~110, elbow ~70",
    play: "hold",
    show: "r.glutes",
    view: "65 20",
    arrows: "upperBack",
  },
  "lizard-stretch": {
    start:
      "all-fours, lift r.leg, r.hip ~135 out 25, r.knee ~110, r.ankle ~10, r.foot on floor, l.hip 45, l.knee ~55, elbow 0",
    moves: "slide l.knee back 20, l.hip ~10, l.knee ~30, elbow 0",
    play: "hold",
    show: "r.adductors, l.hipFlexors",
    view: "75 12",
    arrows: "pelvis",
  },
} satisfies Movements;
