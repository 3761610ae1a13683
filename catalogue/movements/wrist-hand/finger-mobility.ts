import type { Movements } from "../../figure/movement";

const ON_TABLE =
  "sitting, r.shoulder 35 out 5, r.elbow ~55, r.forearm on table, r.backOfHand slides table up 0.5";
const HAND_IN_FRONT = "sitting, r.shoulder 25 out 0 turn -25, r.elbow 80 turn 80";

export default {
  "tendon-glides": {
    start: "hand-up",
    moves: [
      "r.hand hook",
      "r.hand flat",
      "r.hand tabletop",
      "r.hand flat",
      "r.hand straightFist",
      "r.hand flat",
      "r.hand fist",
    ],
    view: "-60 5",
    zoom: "hand",
    arrows: "none",
    play: "sequence",
    still: 1,
  },
  "elevated-fist-pumps": {
    start: "sitting, r.shoulder 160 out 15, r.elbow 15 turn -75, r.hand spread",
    moves: "r.hand fist",
    show: "r.hand",
    view: "10 5",
    zoom: "nose r.shoulder r.middle",
    arrows: "none",
  },
  "finger-spread": {
    start: `${ON_TABLE}, r.elbow turn -85, r.hand flat, r.spread -0.1`,
    moves: "r.hand spread",
    show: "r.hand",
    view: "175 75",
    zoom: "hand",
    arrows: "r.index, r.little",
  },
  "knuckle-bend": {
    start: "hand-up",
    moves: "r.hand tabletop",
    show: "r.hand",
    view: "-70 5",
    zoom: "hand",
    arrows: "r.middle",
  },
  "middle-joint-blocking": {
    start:
      "hand-up, r.shoulder 60 out -10, r.elbow 65, r.wrist -30, r.thumb -30, l.hand fist, l.index 45 mid 25 tip 10, l.thumb on index, l.shoulder ~50 out ~0, l.elbow ~80, l.index on r.hand up 7 left 3.5",
    moves: "r.index mid 95 tip 20",
    view: "-98 5",
    zoom: "hands",
    arrows: "r.index",
  },
  "fingertip-blocking": {
    start:
      "hand-up, r.shoulder 60 out -10, r.elbow 65, r.wrist -30, r.thumb -30, l.hand fist, l.index 45 mid 25 tip 10, l.thumb on index, l.shoulder ~50 out ~0, l.elbow ~80, l.index on r.hand up 10 left 3.5",
    moves: "r.index tip 85",
    view: "-98 5",
    zoom: "hands",
    arrows: "r.index",
  },
  "passive-finger-bend": {
    start: `${HAND_IN_FRONT}, r.hand flat, r.thumb -30, r.index 35 mid 45 tip 25, l.hand point, l.index 20 mid 20, l.shoulder 77 out 35 turn -89, l.elbow 103 turn -100, l.wrist 2 side 1`,
    moves: "r.index 82 mid 98 tip 55, l.shoulder 63 out 32 turn -81, l.elbow 88 turn -9, l.wrist -18 side 14",
    view: "60 25",
    zoom: "hands",
    arrows: "r.index",
    play: "hold",
  },
  "finger-straightening-stretch": {
    start: `${ON_TABLE}, r.shoulder turn -20, r.elbow turn -80, r.hand flat, r.fingers -30 mid 65 tip 10, l.hand flat, l.shoulder 62 out -20 turn -81, l.elbow 3 turn 12, l.wrist 7 side 3`,
    moves: "r.fingers -4 mid 10 tip 2, l.shoulder 59 out -22 turn -87, l.elbow 0 turn 0, l.wrist -7 side 4",
    show: "r.hand",
    view: "60 18",
    zoom: "hands",
    arrows: "l.fingers push down",
    play: "hold",
  },
  "finger-lifts": {
    start: `${ON_TABLE}, r.elbow turn -85, r.hand flat, r.spread 0.5, r.fingers 5`,
    moves: ["r.index -35", "r.index 5, r.middle -35", "r.middle 5, r.ring -30", "r.ring 5, r.little -35"],
    view: "30 18",
    zoom: "hand",
    arrows: "none",
    play: "sequence",
    still: 1,
  },
  "finger-walking": {
    start: `${ON_TABLE}, r.elbow turn -85, r.hand flat, r.thumb -35, r.fingers side -6`,
    moves: ["r.index side 24", "r.middle side 22", "r.ring side 20", "r.little side 18"],
    view: "175 75",
    zoom: "hand",
    play: "sequence",
    still: 2,
  },
  "hook-fist-stretch": {
    start:
      "sitting, r.shoulder 50 out -8 turn -15, r.elbow 105 turn -12, r.hand hook, r.fingers 25, l.hand cup, l.thumb 8 out 0 mid 0 tip 0, l.shoulder 58 out 0 turn -27, l.elbow 103 turn -12, l.wrist -15 side 6",
    moves: "r.fingers -28, l.shoulder 62 out -3 turn -34, l.elbow 98 turn -13, l.wrist -21 side 10",
    show: "r.hand",
    view: "0 0",
    zoom: "hands",
    arrows: "r.fingers",
    play: "hold",
  },
} satisfies Movements;
