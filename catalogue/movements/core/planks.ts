import type { Movements } from "../../figure/movement";

export default {
  "front-plank": { start: "forearm-plank", show: "abs" },
  "side-plank": {
    start: "side-plank, r.hip on floor, lumbar side ~-20, thoracic side ~-12, r.shoulder out 46",
    moves: "lift r.hip, lumbar side 0, thoracic side 0",
    show: "r.obliques",
    play: "hold",
    arrows: "pelvis",
  },
  "kneeling-plank": {
    start: "prone-forearms, knee on floor, instep rests floor up 1",
    moves: "lift pelvis, hip 0, lumbar 0, thoracic 0",
    show: "abs",
    play: "hold",
    arrows: "pelvis",
  },
  "kneeling-side-plank": {
    start:
      "side-plank-knees, r.hip on floor, hip 20, lumbar side ~-20, thoracic side ~-12, r.shoulder out 46",
    moves: "lift r.hip, hip 0, lumbar side 0, thoracic side 0",
    show: "r.obliques",
    play: "hold",
    arrows: "pelvis",
  },
  "incline-plank": {
    start: "forearm-plank, body ~-40, hip 0, knee 0, shoulder 62, toes ~35, forearm on floor up 72",
    show: "abs",
    props: "table elbow ahead 6",
  },
  "high-plank": { start: "plank", show: "abs" },
  "plank-shoulder-tap": {
    start: "plank, hip out 9",
    moves: ["r.hand on l.shoulder", "start", "l.hand on r.shoulder"],
    show: "abs",
    view: "42 10",
    play: "cycle",
    still: 1,
  },
  "plank-with-leg-lift": {
    start: "forearm-plank",
    moves: [
      "lift r.leg, r.hip -14, r.knee 0, r.toes 10",
      "start",
      "lift l.leg, l.hip -14, l.knee 0, l.toes 10",
    ],
    show: "abs, glutes",
    play: "cycle",
    still: 1,
    arrows: "heel up 30",
  },
  "side-plank-with-leg-lift": {
    start: "side-plank",
    moves: "l.hip out 30",
    show: "r.obliques, l.outerHip",
    arrows: "l.ankle",
  },
  "side-plank-hip-dip": {
    start: "side-plank, r.shoulder out 82, l.hip out -7",
    moves: "move pelvis down 12, lumbar side ~-18, thoracic side ~-8, r.hip out ~-10, l.hip out 8",
    show: "r.obliques",
    arrows: "pelvis",
  },
  "reverse-plank": {
    start:
      "long-sitting, body -35, hip 55, heel on floor, shoulder ~-55 out 10 turn ~20, elbow 3, hand on floor",
    moves: "lift pelvis, hip 0, knee 0, elbow 0, body ~-68, ankle -35, neck 12",
    show: "glutes, lowBack",
    play: "hold",
    arrows: "pelvis",
  },
  "gym-ball-roll-out": {
    start: "kneeling, body 32, hip 25, shoulder ~55, elbow ~65 turn 0, hand fist, forearm slides floor up 53",
    moves: "body 56, hip 8, knee ~45, shoulder ~120, elbow ~25",
    show: "abs",
    props: "bigBall r.forearm down 29 l.forearm down 29 size 27",
    arrows: "r.hand up 40",
  },
  "stir-the-pot": {
    start:
      "forearm-plank, body ~-30, hip 0 out 10, knee 0, toes ~55, hand fist, elbow turn 0, shoulder 52 out -6 turn -20, forearm rests gymBall",
    moves: [
      "move elbow ahead 6 right 6 up 0, move wrist ahead 6 right 6 up 0, hip 0, knee 0",
      "move elbow ahead 12 right 0 up 0, move wrist ahead 12 right 0 up 0, hip 0, knee 0",
      "move elbow ahead 6 left 6 up 0, move wrist ahead 6 left 6 up 0, hip 0, knee 0",
    ],
    show: "abs",
    view: "70 24",
    play: "circle",
    arrows: "r.elbow down 22 ahead 14",
  },
} satisfies Movements;
