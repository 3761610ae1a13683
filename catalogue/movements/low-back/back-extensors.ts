import type { Movements } from "../../figure/movement";

export default {
  "prone-back-extension": {
    start: "prone-arms-down, knee on floor",
    moves: "lift chest, body 0, lumbar -16, thoracic -12, neck 0, shoulder -12",
    show: "lowBack",
    arrows: "upperBack",
  },
  "prone-opposite-arm-and-leg-lift": {
    start: "prone, arm overhead, shoulder 165",
    moves: ["r.hip -12, r.knee 0, l.shoulder 185", "start", "l.hip -12, l.knee 0, r.shoulder 185"],
    show: "lowBack",
    view: "85 14",
    play: "cycle",
    still: 1,
  },
  "multifidus-setting": {
    start: "prone-arms-down, shoulder ~-35 out ~45 turn ~-70, elbow ~100, hand flat, middle on lowBack out 7",
    show: "lowBack",
    view: "100 45",
    zoom: "trunk",
    arrows: "none",
  },
  "supine-back-press": {
    start: "supine, shoulder out 35, hand on floor",
    show: "lowBack, glutes",
    view: "90 16",
    arrows: "r.shoulder push down up 32, r.hand push down up 44, r.heel push down up 40",
  },
  "superman-hold": {
    start: "prone, arm overhead, shoulder 165",
    moves: "lift chest, lumbar -14, thoracic -8, body 3, hip -13, knee 0, shoulder 170, neck 0",
    show: "lowBack, glutes",
    play: "hold",
    arrows: "r.hand, r.heel",
  },
  "gym-ball-back-extension": {
    start:
      "plank, lift arm, body ~-15, belly on gymBall, hip 22 out 10, knee 10, lumbar 22, thoracic 25, neck 10, arm behindHead",
    moves: "lumbar -4, thoracic -3, neck 0, hip 3, knee ~10, body ~-30",
    show: "lowBack",
    arrows: "upperBack",
  },
  "reverse-back-extension": {
    start: "plank, body ~8, pelvis on gymBall down 4, hip ~45, knee 3, shoulder ~100, elbow ~20, toes ~30",
    moves: "lift leg, hip 5, knee 0, ankle -20, toes 0",
    show: "glutes, lowBack",
    arrows: "r.heel",
  },
  "forward-lean-with-arm-reach": {
    start: "standing, hip 80, knee 30, shoulder 20 out 0 turn -38, elbow 125, hand grip",
    moves: "shoulder 152 out -10 turn 0, elbow 3, hip 80, knee 30",
    show: "lowBack",
    props: "weight hand",
    view: "80 8",
    arrows: "r.hand",
  },
} satisfies Movements;
