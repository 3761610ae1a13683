import type { Movements } from "../../figure/movement";

const ON_TABLE =
  "sitting, r.shoulder 35 out 5, r.elbow ~55, r.forearm on table, r.backOfHand slides table up 0.5";

export default {
  "eccentric-wrist-extension": {
    start:
      "sitting-table, thoracic turn 18, l.blade ahead 6, r.shoulder out -12 turn -25, r.hand grip, r.wrist -50, l.hand flat, l.shoulder 0 out 14 turn -6, l.elbow 107 turn 100, l.wrist -14 side -12",
    moves: [
      "r.wrist 55, slow",
      "l.hand cup, l.shoulder 23 out -1 turn -31, l.elbow 50 turn 100, l.wrist 16 side -13",
      "r.wrist -50, l.shoulder 29 out 1 turn -22, l.elbow 67 turn 100, l.wrist -3 side -16",
    ],
    props: "weight r.hand size 3",
    show: "r.wristExtensors",
    view: "60 15",
    zoom: "hands",
    arrows: "r.hand",
    play: "cycle",
    still: 1,
  },
  "wrist-extensor-stretch": {
    start:
      "standing, thoracic turn 15, r.blade ahead -3, r.shoulder 80 out -32 turn -20, r.elbow 0 turn -70, r.wrist 35, r.hand flat, l.hand cup, l.blade ahead 6, l.shoulder 39 out 29 turn -20, l.elbow 88 turn -5, l.wrist 46 side -3",
    moves: "r.wrist 80, l.shoulder 37 out 40 turn -40, l.elbow 92 turn 51, l.wrist 29 side -13",
    show: "r.wristExtensors",
    view: "62 18",
    zoom: "arm nose",
    arrows: "r.middle",
    play: "hold",
  },
  "wrist-flexor-stretch": {
    start:
      "standing, thoracic turn 15, r.blade ahead -3, r.shoulder 80 out -32 turn 0, r.elbow 0 turn 88, r.wrist -25, r.hand flat, l.hand cup, l.blade ahead 6, l.shoulder 42 out 30 turn -22, l.elbow 84 turn -16, l.wrist 42 side 1",
    moves: "r.wrist -78, l.shoulder 35 out 39 turn -39, l.elbow 88 turn 45, l.wrist 31 side -8",
    show: "r.wristFlexors",
    view: "62 18",
    zoom: "arm nose",
    arrows: "r.middle",
    play: "hold",
  },
  "isometric-wrist-extension": {
    start: `${ON_TABLE}, l.blade ahead 5, r.shoulder turn -35, r.elbow turn -80, r.hand grip, l.hand cup, l.shoulder 42 out -2 turn -65, l.elbow 51 turn -36, l.wrist -20 side -3`,
    show: "r.wristExtensors",
    view: "30 12",
    zoom: "forearm l.wrist",
    arrows: "r.hand push up up 12",
  },
  "eccentric-wrist-flexion": {
    start:
      "sitting-table, thoracic turn 18, l.blade ahead 6, r.shoulder out -12 turn -25, r.elbow turn 88, r.hand grip, r.wrist 55, l.hand flat, l.shoulder -3 out 16 turn -9, l.elbow 97 turn 100, l.wrist -1 side -11",
    moves: [
      "r.wrist -45, slow",
      "l.hand cup, l.shoulder 24 out 0 turn -29, l.elbow 61 turn 100, l.wrist 6 side -13",
      "r.wrist 55, l.shoulder 31 out 6 turn -29, l.elbow 72 turn 87, l.wrist 10 side -15",
    ],
    props: "weight r.hand size 3",
    show: "r.wristFlexors",
    view: "60 15",
    zoom: "hands",
    arrows: "r.hand",
    play: "cycle",
    still: 1,
  },
  "isometric-wrist-flexion": {
    start: `${ON_TABLE}, l.blade ahead 5, r.shoulder turn -35, r.elbow turn 88, r.hand grip, l.hand flat, l.shoulder 38 out -1 turn -51, l.elbow 57 turn -39, l.wrist -21 side -1`,
    show: "r.wristFlexors",
    view: "30 12",
    zoom: "forearm l.wrist",
    arrows: "r.hand push up up 16",
  },
  "hammer-rotation": {
    start: "sitting, r.arm bent, r.shoulder 12 turn 12, r.hand grip",
    moves: ["r.elbow turn 85", "r.elbow turn 0", "r.elbow turn -85"],
    props: "hammer r.hand",
    show: "r.forearm",
    view: "15 8",
    zoom: "r.shoulder r.elbow r.thigh belly",
    arrows: "r.thumb up 24",
    play: "cycle",
    still: 1,
  },
  "band-supination": {
    start: "sitting, arm bent, r.elbow turn -85, hand grip",
    moves: ["r.elbow turn 0", "r.elbow turn 85"],
    props: "band l.hand r.thumb r.hand",
    show: "r.forearm",
    view: "10 10",
    zoom: "hands",
    arrows: "r.thumb up 6",
  },
  "towel-wring": {
    start: "standing, shoulder 35 out 0 turn -14, elbow 55 turn -80, hand grip",
    moves: ["r.wrist -35, l.wrist 35", "r.wrist 35, l.wrist -35"],
    props: "strap r.wrist ahead 7 right 10 fixed l.wrist ahead 7 left 10 fixed size 4",
    show: "forearm",
    view: "20 35",
    zoom: "shoulder elbow hand",
    arrows: "hand",
    play: "cycle",
    still: 1,
  },
} satisfies Movements;
