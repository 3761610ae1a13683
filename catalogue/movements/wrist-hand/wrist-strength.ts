import type { Movements } from "../../figure/movement";

const ON_TABLE =
  "sitting, r.shoulder 35 out 5, r.elbow ~55, r.forearm on table, r.backOfHand slides table up 0.5";

export default {
  "wrist-curl": {
    start:
      "sitting, body 35, r.hand grip, r.shoulder 45 out -12, r.elbow 75 turn 88, r.wrist -40, l.shoulder ~35, l.elbow ~60, l.hand on l.knee",
    moves: "r.wrist 55",
    props: "weight r.hand size 2.8",
    show: "r.wristFlexors",
    view: "80 8",
    zoom: "arm r.knee",
    arrows: "r.hand",
  },
  "reverse-wrist-curl": {
    start:
      "sitting, body 35, r.hand grip, r.shoulder 45 out -12, r.elbow 75 turn -88, r.wrist 45, l.shoulder ~35, l.elbow ~60, l.hand on l.knee",
    moves: "r.wrist -50",
    props: "weight r.hand size 2.8",
    show: "r.wristExtensors",
    view: "80 8",
    zoom: "arm r.knee",
    arrows: "r.hand",
  },
  "weighted-radial-deviation": {
    start: "sitting-table, r.elbow turn 0, r.hand grip, r.wrist side -32",
    moves: "r.wrist side 22",
    props: "weight r.hand size 2.8",
    show: "r.forearm",
    view: "85 10",
    zoom: "forearm",
    arrows: "r.hand",
  },
  "weighted-ulnar-deviation": {
    start: "standing, r.shoulder out 12, r.elbow 3, r.hand grip, r.wrist side 15",
    moves: "r.wrist side -38",
    props: "hammer r.hand size -22",
    show: "r.forearm",
    view: "side",
    zoom: "arm r.knee",
    arrows: "r.hand back 32",
  },
  "isometric-ulnar-deviation": {
    start: `${ON_TABLE}, r.shoulder turn -22, r.elbow turn -80, r.hand fist, l.blade ahead 6, l.hand cup, l.shoulder 65 out -9 turn -105, l.elbow 47 turn -9, l.wrist 4 side -1`,
    show: "r.forearm",
    view: "-12 30",
    zoom: "hands",
    arrows: "r.hand push right right 13 ahead 4",
  },
  "fist-press-into-a-ball": {
    start: "standing, body 5, r.shoulder 85, r.elbow 0, r.hand fist",
    props: "ball r.hand ahead 9 size 7, wall r.hand ahead 12",
    show: "r.forearm",
    view: "side",
    zoom: "upper",
    arrows: "r.wrist push ahead",
  },
  "wrist-roller": {
    start: "standing, shoulder 82 out 0, elbow 8 turn -88, hand grip, r.wrist 15, l.wrist -15",
    moves: "r.wrist -15, l.wrist 15",
    props: "stick hand",
    show: "forearm",
    view: "45 18",
    zoom: "upper",
    arrows: "r.hand",
  },
  // The close-up hides the left arm, which carries the ball so that it can fall free of the right hand.
  "ball-drop-and-catch": {
    start:
      "standing, r.shoulder 20, r.elbow 85 turn -85, r.hand cup, r.fingers 40 mid 55, l.shoulder 19 out 11 turn -29, l.elbow 91 turn 0, l.wrist 0 side 0",
    moves: [
      "r.hand spread, l.shoulder 19 out 9 turn -33, l.elbow 69 turn 0, l.wrist 0 side 0, quick",
      "r.elbow 48, r.hand cup, r.fingers 40 mid 55, l.shoulder 21 out 1 turn -43, l.elbow 36 turn 0, l.wrist 0 side 0, quick",
    ],
    props: "ball l.wrist ahead 12 right 30 size 3.4",
    show: "r.forearm",
    view: "85 8",
    zoom: "forearm",
    arrows: "l.wrist ahead 26 right 30",
    play: "cycle",
    still: 1,
  },
} satisfies Movements;
