import type { Movements } from "../../figure/movement";

const ON_TABLE =
  "sitting, r.shoulder 35 out 5, r.elbow ~55, r.forearm on table, r.backOfHand slides table up 0.5";

export default {
  "eccentric-wrist-extension": {
    start:
      "sitting-table, thoracic turn 18, l.blade ahead 6, r.shoulder out -12 turn -25, r.hand grip, r.wrist -50, l.hand flat, l.shoulder 0 out 21 turn -28, l.elbow 115 turn -70, l.wrist 14 side 1",
    moves: [
      "r.wrist 55, slow",
      "l.hand cup, l.shoulder 48 out 2 turn -105, l.elbow 47 turn -100, l.wrist 74 side -18",
      "r.wrist -50, l.shoulder 63 out 13 turn -105, l.elbow 62 turn -100, l.wrist 77 side -34",
    ],
    props: "weight r.hand size 3",
    show: "r.wristExtensors",
    view: "72 10",
    zoom: "hands",
    arrows: "r.hand ahead 10",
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
    start: `${ON_TABLE}, l.blade ahead 6, r.shoulder turn -25, r.elbow turn -80, r.hand fist, l.shoulder ~55 out ~0 turn ~-70, l.hand on r.backOfHand down 0.5, l.hand flat`,
    show: "r.wristExtensors",
    view: "70 16",
    zoom: "forearm l.wrist",
    arrows: "r.hand push up down 9 ahead 2, l.backOfHand push down up 10",
  },
  "eccentric-wrist-flexion": {
    start:
      "sitting-table, thoracic turn 18, l.blade ahead 6, r.shoulder out -12 turn -25, r.elbow turn 88, r.hand grip, r.wrist 55, l.hand flat, l.shoulder 0 out 21 turn -28, l.elbow 115 turn -70, l.wrist 14 side 1",
    moves: [
      "r.wrist -45, slow",
      "l.hand cup, l.shoulder 55 out 9 turn -105, l.elbow 61 turn -100, l.wrist 69 side -15",
      "r.wrist 55, l.shoulder 66 out 14 turn -105, l.elbow 68 turn -100, l.wrist 85 side -35",
    ],
    props: "weight r.hand size 3",
    show: "r.wristFlexors",
    view: "72 10",
    zoom: "hands",
    arrows: "r.hand ahead 10",
    play: "cycle",
    still: 1,
  },
  "isometric-wrist-flexion": {
    start: `${ON_TABLE}, l.blade ahead 5, r.shoulder turn -25, r.elbow turn 88, r.hand grip, l.hand flat, l.shoulder 53 out -7 turn -78, l.elbow 38 turn -13, l.wrist -27 side 7`,
    show: "r.wristFlexors",
    view: "5 20",
    zoom: "forearm l.wrist",
    arrows: "r.hand push up right 12",
  },
  "hammer-rotation": {
    start: "sitting, r.arm bent, r.shoulder 12 turn -5, r.hand grip",
    moves: ["r.elbow turn 85", "r.elbow turn 0", "r.elbow turn -85"],
    props: "hammer r.hand size 17",
    show: "r.forearm",
    view: "12 12",
    zoom: "arm belly r.thigh",
    arrows: "r.thumb up 19",
    play: "cycle",
    still: 1,
  },
  "band-supination": {
    start: "sitting, arm bent, r.elbow turn -85, hand grip",
    moves: ["r.elbow turn 0", "r.elbow turn 85"],
    props: "band l.hand r.thumb r.hand",
    show: "r.forearm",
    view: "10 12",
    zoom: "hands",
    arrows: "r.thumb up 8",
  },
  "towel-wring": {
    start: "standing, shoulder 35 out 0 turn -14, elbow 55 turn -80, hand grip",
    moves: ["r.wrist -28, l.wrist 28", "r.wrist 28, l.wrist -28"],
    props: "strap r.hand right 10 r.hand l.hand l.hand left 10 size 3.5",
    show: "forearm",
    view: "12 38",
    zoom: "shoulder elbow hand",
    arrows: "r.hand right 16, l.hand left 16",
    play: "cycle",
    still: 1,
  },
} satisfies Movements;
