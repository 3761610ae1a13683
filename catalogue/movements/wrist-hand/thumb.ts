import type { Movements } from "../../figure/movement";

const ON_TABLE =
  "sitting, r.shoulder 35 out 5, r.elbow ~55, r.forearm on table, r.backOfHand slides table up 0.5";
const HAND_IN_FRONT = "sitting, r.shoulder 25 out 0 turn -25, r.elbow 80 turn 80";

export default {
  "thumb-opposition": {
    start: "hand-up, r.hand spread",
    moves: [
      "r.hand pinch",
      "r.hand spread",
      "r.hand pinchMiddle",
      "r.hand spread",
      "r.hand pinchRing",
      "r.hand spread",
      "r.hand pinchLittle",
    ],
    show: "r.thumb",
    view: "-72 5",
    zoom: "hand",
    arrows: "none",
    play: "sequence",
    still: 3,
  },
  "thumb-across-the-palm": {
    start: "hand-up, r.thumb -35 out 8",
    moves: "r.thumb on little down 8 ahead 1.5 left 1",
    show: "r.thumb",
    view: "0 5",
    zoom: "hand",
    arrows: "r.thumb up 2 left 4",
  },
  "thumb-palmar-abduction": {
    start: `${ON_TABLE}, r.elbow turn 88, r.hand flat, r.thumb 22 out 0`,
    moves: "r.thumb 15 out 70",
    show: "r.thumb",
    view: "85 15",
    zoom: "hand",
    arrows: "r.thumb",
  },
  "thumb-tip-bend": {
    start:
      "sitting, r.shoulder 50 out -5 turn 0, r.elbow 115 turn -90, r.hand flat, r.thumb -35 tip -15, l.hand fist, l.index 40 mid 40 tip 20, l.thumb on index, l.shoulder 47 out 0 turn -39, l.elbow 116 turn -42, l.wrist -16 side 2",
    moves: "r.thumb tip 80",
    view: "-6 0",
    zoom: "hands",
    arrows: "r.thumb",
  },
  "thumb-c-hold": {
    start: "hand-up, r.fingers 28 mid 40 tip 25, r.thumb 15 out 65 mid 12 tip 25",
    show: "r.thumb",
    view: "-80 5",
    zoom: "hand",
    arrows: "none",
  },
  "thumb-web-stretch": {
    start: `${HAND_IN_FRONT}, r.hand flat, r.thumb 5 out 15, l.hand cup, l.shoulder 28 out 10 turn -45, l.elbow 97 turn -68, l.wrist 1 side 1`,
    moves: "r.thumb -38, l.shoulder 31 out 7 turn -48, l.elbow 92 turn -68, l.wrist 0 side 1",
    show: "r.thumb",
    view: "-10 55",
    zoom: "hands",
    arrows: "r.thumb",
    play: "hold",
  },
  "band-thumb-lift": {
    start: `${ON_TABLE}, r.elbow turn 0, r.hand flat, r.fingers 25 mid 25, r.thumb 12 out 10`,
    moves: "r.thumb -38 out 0 tip -15",
    props: "fingerBand r.hand",
    show: "r.thumb",
    view: "-75 15",
    zoom: "hand",
    arrows: "r.thumb",
    play: "slow-back",
  },
  "index-finger-side-lift": {
    start: `${ON_TABLE}, r.elbow turn 0, r.hand flat, r.thumb -28`,
    moves: "r.index side 25",
    show: "r.hand",
    view: "85 15",
    zoom: "hand",
    arrows: "r.index",
  },
} satisfies Movements;
