import type { Movements } from "../../figure/movement";

export default {
  "hip-hinge": {
    start:
      "standing, r.shoulder ~150 out ~20 turn ~-20, r.elbow ~135, r.hand on neck, r.hand grip, l.arm behindBack, l.hand grip",
    moves: "hip 78, knee 18, lumbar 0",
    show: "hamstrings, glutes",
    props: "stick head back 7 up 7 pelvis back 8 up 8 size 10",
    arrows: "pelvis, head",
  },
  "seated-hip-hinge": {
    start: "sitting, arm crossed",
    moves: "body 40, lumbar 0, thoracic 0",
    show: "lowBack",
    arrows: "upperBack",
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
      "standing, hip out 12 turn 18, shoulder 10 out -6, elbow 10, hand grip, hip 125, knee 105, lumbar 8, shoulder 62 out -12",
    moves: [
      "hip 70, knee 60, lumbar 0, shoulder 22, elbow 45 turn 0",
      "hip 0, knee 0, shoulder 0 out 4 turn -32, elbow 85",
    ],
    show: "quads, glutes",
    props: "weight hand size 6",
    view: "60 10",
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
      "standing, hip 125 out 10 turn 14, knee 78, lumbar 4, shoulder 66 out -12, elbow 0 turn -85, hand grip",
    moves: "hip 0, knee 0, lumbar 0, shoulder 16",
    show: "glutes, lowBack",
    props: "weight hand size 8",
    view: "70 8",
    arrows: "upperBack",
  },
  "kettlebell-swing": {
    start: "standing, hip 90 out 12 turn 12, knee 35, shoulder 32 out -14, elbow 0 turn -85, hand grip",
    moves: "hip 0, knee 0, shoulder 85, quick",
    show: "glutes, hamstrings",
    props: "weight hand size 6",
    view: "72 8",
    arrows: "r.hand",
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
