import type { Movements } from "../../figure/movement";

const ON_TABLE =
  "sitting, r.shoulder 35 out 5, r.elbow ~55, r.forearm on table, r.backOfHand slides table up 0.5";
const ELBOW_PROPPED = "sitting, r.shoulder 35 out 5, r.elbow 130 turn -85, r.elbow on table";

export default {
  "wrist-flexion-and-extension": {
    start: "sitting-table, r.hand flat, r.wrist -60",
    moves: "r.wrist 65",
    show: "r.wrist",
    view: "80 12",
    zoom: "forearm",
  },
  "radial-and-ulnar-deviation": {
    start: `${ON_TABLE}, r.elbow turn -85, r.hand flat, r.wrist side 22`,
    moves: "r.wrist side -35",
    show: "r.wrist",
    view: "175 75",
    zoom: "hand",
    arrows: "r.middle",
  },
  "prayer-stretch": {
    start:
      "standing, hand flat, r.shoulder 29 out 0 turn -46, r.elbow 125 turn -32, r.wrist -34 side 6, l.shoulder 28 out 0 turn -46, l.elbow 125 turn -32, l.wrist -34 side 6",
    moves: [
      "hand flat, r.shoulder 19 out 10 turn -52, r.elbow 117 turn -26, r.wrist -49 side 14, l.shoulder 19 out 10 turn -52, l.elbow 117 turn -26, l.wrist -49 side 14",
      "hand flat, r.shoulder 46 out 21 turn -94, r.elbow 97 turn -50, r.wrist -95 side -4, l.shoulder 45 out 20 turn -94, l.elbow 97 turn -50, l.wrist -95 side -4",
    ],
    show: "wristFlexors",
    view: "10 5",
    zoom: "upper",
    arrows: "r.hand right 34 up 12",
    play: "hold",
  },
  "wrist-circles": {
    start:
      "sitting, r.shoulder 35 out -5 turn -5, r.elbow 80 turn -70, r.hand fist, r.wrist -45 side 0, l.hand cup, l.shoulder 43 out 4 turn -72, l.elbow 83 turn 100, l.wrist -17 side -7",
    moves: ["r.wrist 0 side 24", "r.wrist 45 side 0", "r.wrist 0 side -35"],
    show: "r.wrist",
    view: "50 10",
    zoom: "hands",
    arrows: "r.hand ahead 13",
    play: "circle",
  },
  "dart-throwers-motion": {
    start: `${ELBOW_PROPPED}, r.elbow turn -45, r.hand pinch, r.wrist -45 side 20`,
    moves: "r.wrist 40 side -30",
    props: "table r.elbow",
    show: "r.wrist",
    view: "45 15",
    zoom: "forearm",
    arrows: "r.middle",
  },
  "tenodesis-motion": {
    start: `${ELBOW_PROPPED}, r.wrist 65, r.fingers 8 mid 10 tip 5`,
    moves: "r.wrist -50, r.fingers 55 mid 65 tip 35, r.thumb 15 out 30",
    props: "table r.elbow",
    show: "r.wrist",
    view: "85 10",
    zoom: "forearm",
    arrows: "r.hand",
  },
  "assisted-wrist-bend": {
    start:
      "sitting-table, thoracic turn 18, l.blade ahead 6, r.shoulder out -12 turn -25, r.hand flat, r.wrist 10, l.shoulder 29 out 6 turn -29, l.elbow 79 turn -59, l.wrist 16 side -5",
    moves: "r.wrist 62, l.shoulder 27 out 2 turn -24, l.elbow 69 turn -21, l.wrist 37 side -12",
    show: "r.wrist",
    view: "80 4",
    zoom: "hands",
    arrows: "r.middle",
    play: "hold",
  },
  "wrist-ball-roll": {
    start: "sitting, r.shoulder 46 out 13 turn -14, r.elbow 68 turn -69, r.wrist 20 side -4",
    moves: [
      "r.hand relaxed, r.shoulder 71 out 8 turn -21, r.elbow 27 turn -65, r.wrist 38 side -4",
      "r.hand flat, r.shoulder 29 out 9 turn -6, r.elbow 79 turn -82, r.wrist -24 side -4",
    ],
    props: "ball r.hand size 5, table r.hand back 10",
    show: "r.wrist",
    view: "90 8",
    zoom: "forearm",
    arrows: "r.hand",
    play: "cycle",
    still: 1,
  },
  "tabletop-wrist-stretch": {
    start: "standing, body 24, hip 32, shoulder 40, elbow 0, hand flat, hand on table up 8",
    moves: "elbow 0, knee 0, move chest ahead 15, shoulder ~28",
    show: "wristFlexors",
    view: "side",
    arrows: "r.shoulder",
    play: "hold",
  },
  "wrist-rocking-on-all-fours": {
    start: "all-fours, hand spread, elbow 0, move pelvis back 10",
    moves: "elbow 0, move pelvis ahead 21, instep on floor up 1.5",
    show: "wrist",
    view: "side",
    arrows: "upperBack",
  },
} satisfies Movements;
