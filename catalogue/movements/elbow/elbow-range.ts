import type { Movements } from "../../figure/movement";

export default {
  "elbow-flexion-and-extension": {
    start: "standing, r.elbow 0 turn 85, r.hand flat",
    moves: "r.elbow 142, r.shoulder 8",
    show: "r.elbow",
    view: "80 7",
    zoom: "upper",
  },
  "forearm-pronation-and-supination": {
    start: "sitting, r.arm bent, r.elbow turn 88, r.hand flat, r.thumb -25",
    moves: ["r.elbow turn 0", "r.elbow turn -88"],
    show: "r.forearm",
    view: "22 15",
    zoom: "forearm",
    arrows: "r.thumb",
    still: 2,
  },
  "assisted-elbow-bend": {
    start:
      "sitting, r.shoulder 22 out 0 turn -25, r.elbow 65 turn 70, l.hand cup, l.shoulder 24 out -15 turn -37, l.elbow 41 turn 100, l.wrist 41 side -10",
    moves: [
      "r.elbow 100, l.shoulder 18 out -14 turn -31, l.elbow 80 turn 79, l.wrist 30 side -9",
      "r.elbow 132, l.shoulder 14 out -20 turn -39, l.elbow 104 turn 48, l.wrist 23 side -8",
    ],
    show: "r.elbow",
    view: "60 10",
    zoom: "upper",
    arrows: "r.hand",
    play: "hold",
  },
  "assisted-forearm-turn": {
    start:
      "sitting, r.shoulder 8 out 0 turn -25, r.elbow 85 turn 35, r.hand flat, r.thumb -25, l.hand cup, l.fingers 45 mid 50, l.shoulder 22 out 12 turn -68, l.elbow 99 turn -65, l.wrist 6 side 2",
    moves: "r.elbow turn 95, l.shoulder 30 out 10 turn -74, l.elbow 99 turn -65, l.wrist 27 side 1",
    show: "r.forearm",
    view: "-15 30",
    zoom: "hands",
    arrows: "r.thumb",
    play: "hold",
  },
  "supine-overhead-elbow-bend": {
    start:
      "hook-lying, r.shoulder 95 out 8 turn 0, r.elbow 3, l.hand cup, l.shoulder 47 out -18 turn -64, l.elbow 102 turn -35, l.wrist -46 side 1",
    moves: "r.elbow 125",
    show: "r.elbow",
    view: "85 10",
    zoom: "upper",
    arrows: "r.hand",
  },
  "elbow-extension-stretch-over-a-towel": {
    start: "supine, r.shoulder 0 out 18, r.elbow 45 turn 85",
    moves: "r.elbow 4, slow",
    props: "towelRoll r.elbow back 6 size 4",
    show: "r.elbow",
    view: "90 8",
    zoom: "upper",
    arrows: "r.hand",
    play: "hold",
  },
  "elbow-flexion-stretch-at-the-wall": {
    start:
      "standing, step l.foot ahead 22, r.shoulder 75 out 0, r.elbow 102, r.hand flat, r.forearm slides wall",
    moves: "r.elbow 135, body ~6, r.shoulder ~50, neck -8",
    show: "r.triceps",
    view: "side",
    arrows: "upperBack push ahead",
    play: "hold",
  },
  "overhead-triceps-stretch": {
    start:
      "standing, r.shoulder 150 out 0 turn -15, r.elbow 140, l.hand cup, l.shoulder 145 out 3 turn -82, l.elbow 81 turn 80, l.wrist 12 side -2",
    moves:
      "r.shoulder 175 out -5, r.elbow 145, l.shoulder 164 out 8 turn -80, l.elbow 87 turn 100, l.wrist 9 side -6",
    show: "r.triceps",
    view: "65 8",
    zoom: "upper",
    arrows: "r.elbow",
    play: "hold",
  },
} satisfies Movements;
