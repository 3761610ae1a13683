import type { Movements } from "../../figure/movement";

export default {
  "wall-angel": {
    start: "wall-lean, arm w",
    moves: "arm y, elbow 15",
    show: "shoulder",
    view: "front",
  },
  "shoulder-rolls": {
    start: "sitting, arm down, blade ahead 5 up 1",
    moves: ["blade ahead 0 up 6", "blade ahead -5 up 2", "blade ahead 0 up -3"],
    show: "trapezius",
    view: "75 8",
    zoom: "upper",
    arrows: "r.shoulder",
    play: "circle",
  },
  "active-shoulder-flexion": {
    start: "standing, l.shoulder -4",
    moves: "r.shoulder 168, r.elbow 3",
    show: "r.shoulder",
  },
  "active-shoulder-abduction": {
    start: "standing, r.shoulder out 10 turn 80, r.elbow 3",
    moves: "r.shoulder out 165",
    show: "r.shoulder",
    view: "front",
  },
  "supine-active-shoulder-flexion": {
    start: "hook-lying, r.arm forward",
    moves: ["r.shoulder 125", "r.shoulder 58"],
    show: "r.shoulder",
    play: "cycle",
    still: 1,
  },
  "supine-shoulder-rotation": {
    start: "hook-lying, r.shoulder 0 out 82 turn 0, r.elbow 90 turn -80",
    moves: ["r.shoulder turn 75", "r.shoulder turn -55"],
    props: "towelRoll under r.upperArm size 3",
    show: "r.shoulder",
    view: "100 22",
    play: "cycle",
    still: 1,
  },
  "hand-behind-back-reach": {
    start: "standing, r.shoulder ~-25 out ~12 turn ~-80, r.elbow ~35, r.backOfHand on r.buttock",
    moves: ["r.arm behindBack", "r.backOfHand on midBack"],
    show: "r.shoulder",
    view: "165 6",
    arrows: "r.hand",
  },
  "hand-behind-head-reach": {
    start: "sitting",
    moves: [
      "r.hand on forehead",
      "r.shoulder ~110 out ~45 turn ~-20, r.elbow ~110, r.hand on crown",
      "r.shoulder ~150 out ~60 turn ~-65, r.elbow ~135, r.hand on head down 5 right 4",
    ],
    show: "r.shoulder",
    view: "12 8",
    zoom: "upper",
    arrows: "r.hand",
    still: 3,
  },
  "floor-angel": {
    start: "hook-lying, shoulder -5 out 15 turn 85, elbow 3 turn 0",
    moves: ["shoulder 0 out 90", "shoulder 5 out 155"],
    show: "shoulder",
    view: "above",
  },
} satisfies Movements;
