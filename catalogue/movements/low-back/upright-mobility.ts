import type { Movements } from "../../figure/movement";

export default {
  "seated-pelvic-tilt": {
    start:
      "sitting-edge, shoulder ~5 out ~45 turn ~-60, elbow ~100, hand on waist ahead 5, pelvis 20, body 8, lumbar -8",
    moves: "pelvis -22, body -8, lumbar 8, thoracic 8",
    show: "lowBack",
    view: "100 7",
    arrows: "lowBack",
  },
  "standing-pelvic-tilt-at-the-wall": {
    start: "wall-lean, hip 24, knee 20, arm crossed, pelvis 20, lumbar -8",
    moves: "pelvis -14, lumbar 2, belly -0.6",
    show: "abs",
    arrows: "belly push back ahead 26",
  },
  "gym-ball-pelvic-circles": {
    start: "sitting-ball, pelvis rests gymBall, arm hips, hip out 18, pelvis -16",
    moves: [
      "pelvis 0 side -14, move pelvis right 6 back 6",
      "pelvis 16 side 0, move pelvis back 12 right 0",
      "pelvis 0 side 14, move pelvis left 6 back 6",
    ],
    show: "obliques",
    view: "35 28",
    play: "circle",
    arrows: "pelvis right 55 back 40",
  },
  "standing-roll-down": {
    start: "standing, knee 10, hip 5",
    moves: [
      "neck 40, thoracic 35, lumbar 8, shoulder 38, slow",
      "lumbar 42, hip 66, knee 16, neck 25, shoulder 125, slow",
    ],
    show: "lowBack",
    arrows: "upperBack",
  },
  "counter-back-stretch": {
    start: "standing, body 28, hip 28, shoulder ~75, elbow 5, hand on counter",
    moves: [
      "step r.foot back 30, body ~52, hip ~40, elbow 5",
      "step l.foot back 30, hip ~95, body 84, knee 10, shoulder ~172, elbow 3, wrist ~-5",
    ],
    show: "lowBack, lats",
    arrows: "pelvis push back",
    play: "hold",
    still: 2,
  },
  "quadratus-lumborum-stretch": {
    start:
      "standing, r.hip -14 out -16, l.hip 8 out -5, l.shoulder 0 out 20 turn 40, l.elbow 125, l.hand on wallLeft",
    moves: [
      "r.shoulder 0 out 150 turn 80, r.elbow 35, lumbar side -8",
      "r.shoulder ~0 out ~165 turn ~80, r.elbow ~40, r.hand on wallLeft, lumbar side -20, thoracic side -16, move pelvis right 8",
    ],
    show: "r.obliques",
    view: "front",
    arrows: "r.hip push right",
    play: "hold",
    still: 2,
  },
  "seated-ball-roll-away": {
    start: "sitting-edge, hip out 28, body 22, shoulder 60 out -4, elbow 8 turn -85, wrist -35, hand flat",
    moves: [
      "body 35, lumbar 9, thoracic 5, shoulder ~105, elbow 5, wrist -22, move hand up 0",
      "body 48, lumbar 18, thoracic 10, shoulder ~150, elbow 3, wrist -10, move hand up 0",
    ],
    show: "lowBack",
    props: "bigBall r.hand down 27 ahead 5 l.hand down 27 ahead 5 size 27",
    arrows: "r.hand up 36",
  },
  "seated-side-to-side-pelvic-rock": {
    start: "sitting, arm lap",
    moves: [
      "pelvis side -18, body side -5, lumbar side 9",
      "start",
      "pelvis side 18, body side 5, lumbar side -9",
    ],
    show: "obliques",
    view: "front",
    zoom: "trunk",
    arrows: "r.hip",
    play: "cycle",
    still: 1,
  },
} satisfies Movements;
