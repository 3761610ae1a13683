import type { Movements } from "../../figure/movement";

export default {
  "mini-squat": {
    start: "standing, hand on counter",
    moves: "knee 50, hip 48",
    show: "quads",
    arrows: "pelvis",
  },
  "wall-sit": { start: "wall-lean, hip 26", moves: "knee 80", play: "hold", show: "quads" },
  "bodyweight-squat": {
    start: "standing, hip out 6 turn 10",
    moves: "knee 105, hip 110, arm forward, shoulder 125, neck -15",
    show: "quads, glutes",
    arrows: "pelvis",
  },
  "gym-ball-wall-squat": {
    start: "standing, body 0, hip 16, knee 4, arm crossed, pelvis slides propBehind",
    moves: "knee 82, body 0",
    props: "bigBall lowBack back 32 up 6 size 25, wallBehind back 57",
    show: "quads",
    arrows: "pelvis",
  },
  "goblet-squat": {
    start:
      "standing, hip out 8 turn 15, shoulder 20 out 0 turn -30, elbow 125, hand on chest ahead 10 out 4, hand grip",
    moves: "knee 115, hip 112",
    props: "weight hand",
    show: "quads",
    view: "65 8",
    arrows: "pelvis",
  },
  "single-leg-squat": {
    start: "standing, arm forward, lift l.foot, l.hip 25, l.knee 15",
    moves: "r.knee 72, r.hip 72, l.hip 70, l.knee 10, shoulder 110",
    show: "r.quads",
    arrows: "pelvis",
  },
  "single-leg-box-squat": {
    start: "standing, arm forward, lift l.foot, l.hip 30, l.knee 5",
    moves: [
      "r.knee 75, r.hip 85, l.hip 90, shoulder 115, slow",
      "pelvis on chair, r.knee ~100, r.hip ~105, body 20, l.hip 100, shoulder 105, slow",
    ],
    show: "r.quads",
    arrows: "pelvis",
  },
  "sumo-squat": {
    start: "standing, hip out 20 turn 35, arm hips",
    moves: "knee 85, body 10, hip ~55 out ~45 turn ~25",
    show: "quads, adductors",
    view: "12 8",
    arrows: "pelvis",
  },
  "spanish-squat": {
    start: "standing, arm forward, knee 6, knee slides propBehind",
    moves: "knee 82, body 6, shoulder 96",
    play: "hold",
    props: "band r.knee anchor ahead 75, band l.knee anchor ahead 75, wall ahead 80",
    show: "quads",
    arrows: "pelvis",
  },
  "decline-squat": {
    start: "standing, arm hips, lift heel, ankle ~-20, heel on floor up 6, toes on floor",
    moves: "knee 85, body 6, slow",
    props: "towelRoll under heel size 3.5",
    show: "quads",
    arrows: "r.knee",
  },
  "supported-deep-squat": {
    start: "standing, hip out 6 turn 12, body 5, shoulder ~42, elbow ~10, hand on counter",
    moves: "knee 135, hip ~120",
    play: "hold",
    show: "quads",
    arrows: "pelvis",
  },
} satisfies Movements;
