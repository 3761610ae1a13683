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
    moves: "lift l.foot, l.hip 107, l.knee 112, r.hip ~115 out ~35, hand on l.backOfThigh, hand cup",
    play: "hold",
    show: "r.glutes",
    view: "65 22",
    arrows: "l.knee",
  },
  "butterfly-stretch": {
    start:
      "long-sitting, hip ~118 out 46 turn 32, knee 130, ankle 5 out -25, heel on floor, body 18, lumbar 12, neck -18, hand on ankle up 6, hand cup",
    moves: "hip ~115 out 56 turn ~46, body 25",
    play: "hold",
    show: "adductors",
    view: "10 18",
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
    start: "supine, r.hip 112, r.knee 120, hand on r.knee, hand cup",
    moves: "r.hip 128 out -24 turn 15, r.knee 120",
    play: "hold",
    show: "r.glutes",
    view: "40 48",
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
    start: "supine-bed, hip 128, knee 130, hand on knee, hand cup",
    moves: "r.hip -10, r.knee 70, r.hand on l.knee, r.hand cup",
    play: "hold",
    show: "r.hipFlexors",
    arrows: "r.knee",
  },
  "standing-itb-stretch": {
    start: "standing, r.hip -10 out -19, l.hip 12 out -8, r.hand on wallRight, l.arm hips",
    moves: "move pelvis right 9, lumbar side -22, thoracic side -16",
    play: "hold",
    show: "r.outerThigh",
    view: "5 5",
    arrows: "pelvis",
  },
  "supine-itb-stretch": {
    start: "supine, r.hip 62, r.knee 0, r.ankle 0, shoulder 28 out -4, elbow 65 turn 0, hand grip",
    moves: "r.hip 66 out -32, r.shoulder turn -35, l.shoulder out 8 turn 10",
    play: "hold",
    props: "strap r.hand r.foot l.hand",
    show: "r.outerThigh",
    view: "22 35",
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
      "all-fours, lift hand, lift leg, body ~0, hip 80 out 46 turn 6, knee 100, ankle -10, knee on floor, shoulder ~90, elbow ~90 turn -80, forearm on floor",
    moves: "move pelvis back 12, knee 112",
    play: "hold",
    show: "adductors",
    view: "180 45",
    arrows: "pelvis",
  },
  "pigeon-stretch": {
    start:
      "all-fours, lift leg, body -35, lumbar -12, r.hip 120 out 20 turn 58, r.knee 130, r.ankle -40, r.knee slides floor, l.hip -14, l.knee 15, l.knee slides floor, shoulder ~85 out 6, elbow 0, hand slides floor",
    moves: "body -12, lumbar 0, r.hip ~145, l.hip ~0, shoulder ~125, elbow ~50",
    play: "hold",
    show: "r.glutes",
    view: "50 28",
    arrows: "upperBack",
  },
  "lizard-stretch": {
    start:
      "all-fours, lift r.leg, r.hip ~145 out ~28, r.knee ~95, r.foot on floor ahead 82 right 24, slide l.knee back 18, l.hip ~40, l.knee ~50, elbow 0, move r.hand ahead 0, neck -15",
    moves: "slide l.knee back 16, l.hip ~10, l.knee ~30, elbow 0",
    play: "hold",
    show: "r.hamstrings, r.glutes",
    view: "72 12",
    arrows: "pelvis",
  },
} satisfies Movements;
