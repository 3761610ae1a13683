import type { Movements } from "../../figure/movement";

export default {
  "hip-hinge": {
    start:
      "standing, l.shoulder ~150 out ~20 turn ~-20, l.elbow ~135, l.hand on neck, l.hand grip, r.arm behindBack, r.hand grip",
    moves: "hip 78, knee 18, lumbar 0",
    show: "hamstrings, glutes",
    props: "stick head back 7 up 7 pelvis back 8 up 8 size 10",
    arrows: "pelvis, head",
  },
  "seated-hip-hinge": {
    start: "sitting-edge, arm crossed",
    moves: "body 40, lumbar 0, thoracic 0",
    show: "lowBack",
    arrows: "forehead",
  },
  "kneeling-hip-hinge": {
    start: "kneeling, arm hips",
    moves: "knee 128, body 45, hip ~82",
    show: "glutes, lowBack",
    arrows: "pelvis",
  },
  "romanian-deadlift": {
    start: "standing, shoulder 14 out 6, elbow 0 turn -85, hand grip, knee 5",
    moves: "hip 92, knee 20, lumbar 0, shoulder 66",
    show: "hamstrings, glutes",
    props: "weight hand",
    view: "75 8",
    arrows: "pelvis, upperBack",
  },
  "lifting-from-the-floor": {
    start:
      "standing, step r.foot right 12, step l.foot left 12, hip 138 out ~24, knee 118, lumbar 10, thoracic 6, shoulder 72 out -2, elbow 0 turn 0, hand cup",
    moves: [
      "hip 70 out ~14, knee 60, lumbar 0, thoracic 0, shoulder 35, elbow 30",
      "hip 0 out ~9, knee 0, shoulder 0 out 4 turn -8, elbow 70",
    ],
    show: "quads, glutes",
    props: "crate hand",
    view: "55 10",
    arrows: "upperBack",
    still: 1,
  },
  "band-good-morning": {
    start: "standing, hip out 4, shoulder 20 out 12, elbow 145, hand grip",
    moves: "hip 75, knee 15, lumbar 0",
    show: "hamstrings, lowBack",
    props: "band r.hand r.foot l.foot l.hand",
    view: "72 8",
    arrows: "upperBack",
  },
  deadlift: {
    start:
      "standing, step r.foot right 10, step l.foot left 10, hip 138 out ~20, knee 92, lumbar 4, thoracic 4, blade ahead 4, shoulder 72 out -12, elbow 0 turn -85, hand grip",
    moves: "hip 0 out ~8, knee 0, lumbar 0, thoracic 0, blade ahead 0, shoulder 18",
    show: "glutes, lowBack",
    props: "weight hand size 10",
    view: "65 8",
    arrows: "upperBack",
  },
  "kettlebell-swing": {
    start: "standing, hip 90 out 14 turn 12, knee 35, shoulder 45 out -14, elbow 0 turn -85, hand grip",
    moves: "hip 0, knee 0, shoulder 85, quick",
    show: "glutes, hamstrings",
    props: "kettlebell hand",
    view: "62 8",
    arrows: "r.hand ahead 22",
  },
  "jefferson-curl": {
    start: "standing, shoulder 16 out -12, elbow 0 turn -85, hand grip",
    moves: [
      "neck 40, thoracic 35, lumbar 8, knee 0, shoulder 42, slow",
      "lumbar 42, hip 62, knee 0, neck 25, shoulder 122, slow",
    ],
    show: "lowBack, hamstrings",
    props: "weight hand",
    view: "80 8",
    arrows: "upperBack",
  },
} satisfies Movements;
