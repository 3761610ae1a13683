import type { Movements } from "../../figure/movement";

const ON_TABLE =
  "sitting, r.shoulder 35 out 5, r.elbow ~55, r.forearm on table, r.backOfHand slides table up 0.5";
const HAND_IN_FRONT = "sitting, r.shoulder 25 out 0 turn -25, r.elbow 80 turn 80";

export default {
  "tendon-glides": {
    start: "hand-up",
    moves: ["r.hand hook", "r.hand tabletop", "r.hand straightFist", "r.hand fist"],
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
    start: `${HAND_IN_FRONT}, r.hand flat, r.thumb -30, l.hand fist, l.index 40 mid 40 tip 20, l.thumb on index, l.shoulder 30 out 1 turn -32, l.elbow 68 turn 43, l.wrist 1 side 6`,
    moves: "r.index mid 95 tip 20",
    view: "70 12",
    zoom: "hands",
    arrows: "r.index",
  },
  "fingertip-blocking": {
    start: `${HAND_IN_FRONT}, r.hand flat, r.thumb -30, l.hand fist, l.index 40 mid 40 tip 20, l.thumb on index, l.shoulder 34 out 1 turn -31, l.elbow 63 turn 46, l.wrist 3 side 6`,
    moves: "r.index tip 85",
    view: "70 8",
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
      "sitting, r.shoulder 50 out -8 turn -15, r.elbow 105 turn 0, r.hand hook, r.fingers 15, l.hand cup, l.shoulder 67 out -1 turn -28, l.elbow 92 turn -8, l.wrist -11 side 7",
    moves: "r.fingers -28, l.shoulder 70 out -3 turn -32, l.elbow 87 turn -9, l.wrist -16 side 12",
    show: "r.hand",
    view: "8 0",
    zoom: "hands",
    arrows: "r.fingers",
    play: "hold",
  },
} satisfies Movements;
