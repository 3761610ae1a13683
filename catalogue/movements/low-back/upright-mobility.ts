import type { Movements } from "../../figure/movement";

export default {
  "seated-pelvic-tilt": {
    start: "sitting, arm hips, pelvis 18, body 2",
    moves: "pelvis -22, body -2, thoracic 6",
    show: "lowBack",
    zoom: "trunk",
    arrows: "lowBack push back",
  },
  "standing-pelvic-tilt-at-the-wall": {
    start: "wall-lean, hip 24, knee 20, arm crossed, pelvis 14, lumbar -5",
    moves: "pelvis -14, lumbar 2, belly -0.6",
    show: "lowBack, abs",
    arrows: "belly push back",
  },
  "gym-ball-pelvic-circles": {
    start: "sitting-ball, arm hips, hip out 18, pelvis 16",
    moves: ["pelvis 0 side 14", "pelvis -18 side 0", "pelvis 0 side -14"],
    show: "obliques",
    view: "40 18",
    play: "circle",
    arrows: "pelvis",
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
      "standing, r.hip -14 out -16, l.hip 8 out -5, l.shoulder ~0 out ~30, l.elbow ~90, l.hand on wallLeft",
    moves:
      "r.shoulder 0 out 170 turn 80, r.elbow 35, lumbar side -22, thoracic side -20, move pelvis right 6",
    show: "r.obliques",
    view: "front",
    arrows: "r.hip push right",
    play: "hold",
  },
  "seated-ball-roll-away": {
    start:
      "sitting, hip out 24, body 15, shoulder ~45 out 0, elbow 10 turn -85, wrist ~-40, hand flat, hand slides floor up 53",
    moves: "body 48, lumbar 18, thoracic 10, shoulder ~150, elbow 3, wrist ~-10",
    show: "lowBack",
    props: "bigBall hand down 27 ahead 6 size 27",
    arrows: "r.hand",
  },
  "seated-side-to-side-pelvic-rock": {
    start: "sitting",
    moves: ["pelvis side -15", "start", "pelvis side 15"],
    show: "obliques",
    view: "front",
    arrows: "r.hip",
    play: "cycle",
    still: 1,
  },
} satisfies Movements;
