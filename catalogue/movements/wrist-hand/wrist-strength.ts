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
    start: `${ON_TABLE}, r.shoulder turn -35, r.elbow turn -80, r.hand fist, l.blade ahead 6, l.hand cup, l.shoulder 66 out 4 turn -105, l.elbow 61 turn -5, l.wrist -2 side -3`,
    show: "r.forearm",
    view: "35 25",
    zoom: "hands",
    arrows: "r.hand push right right 14",
  },
  "fist-press-into-a-ball": {
    start: "standing, body 5, r.shoulder 85, r.elbow 0, r.hand fist",
    props: "ball r.hand ahead 9 size 7, wall r.hand ahead 15",
    show: "r.forearm",
    view: "side",
    zoom: "upper",
    arrows: "r.wrist push ahead",
  },
  "wrist-roller": {
    start: "standing, shoulder 75 out 0, elbow 8 turn -88, hand grip, r.wrist 22, l.wrist -22",
    moves: "r.wrist -22, l.wrist 22",
    props: "stick hand",
    show: "forearm",
    view: "40 20",
    zoom: "upper",
    arrows: "r.hand",
  },
  "ball-drop-and-catch": {
    start: "standing, r.shoulder 20, r.elbow 85 turn -85, r.hand cup, r.fingers 40 mid 55",
    moves: [
      "r.hand spread, r.wrist -15, quick",
      "r.elbow 50, r.wrist 0, r.hand cup, r.fingers 40 mid 55, quick",
    ],
    props: "ball r.hand",
    show: "r.forearm",
    view: "70 10",
    zoom: "arm",
    arrows: "r.hand",
    play: "cycle",
    still: 2,
  },
} satisfies Movements;
