import type { Movements } from "../../figure/movement";

export default {
  "supine-cane-flexion": {
    start: "hook-lying, shoulder 18 out 4, elbow 0 turn -85, hand grip",
    moves: "shoulder 160",
    props: "stick hand",
    show: "r.shoulder",
    view: "raised",
  },
  "cane-external-rotation": {
    start:
      "hook-lying, r.shoulder 0 out 12 turn -5, r.elbow 90, l.shoulder 0 out 10 turn 5, l.elbow 90, hand grip",
    moves: "r.shoulder turn 55, l.shoulder 18 out -5 turn -50, l.elbow 75",
    props: "stick hand, towelPad r.elbow down 4 size 4",
    show: "r.shoulder",
    view: "20 45",
    arrows: "r.hand",
  },
  "pulley-shoulder-flexion": {
    start: "sitting, r.shoulder 35, r.elbow 65, l.shoulder 140, l.elbow 15, hand grip",
    moves: "r.shoulder 145, r.elbow 10, l.shoulder 35, l.elbow 65",
    props: "pulley hand",
    show: "r.shoulder",
    view: "65 8",
    arrows: "r.hand",
  },
  "pulley-shoulder-abduction": {
    start: "sitting, r.shoulder 0 out 35 turn 80, r.elbow 30, l.shoulder 140 out 0, l.elbow 15, hand grip",
    moves: "r.shoulder out 145, r.elbow 10, l.shoulder 25, l.elbow 70",
    props: "pulley hand",
    show: "r.shoulder",
    view: "front",
    arrows: "r.hand",
  },
  "cane-abduction": {
    start:
      "standing, r.shoulder 15 out 22 turn 60, r.elbow 5, l.shoulder 20 out 12 turn -20, l.elbow 20, hand grip",
    moves: [
      "r.shoulder 20 out 75, l.shoulder 30 out -20 turn -60, l.elbow 40",
      "r.shoulder 20 out 125, l.shoulder 50 out -25, l.elbow 70",
    ],
    props: "stick hand size 4",
    show: "r.shoulder",
    view: "front",
    arrows: "r.hand",
  },
  "cane-extension": {
    start: "standing, shoulder -16 out 8, elbow 0 turn -85, hand grip",
    moves: "shoulder -50",
    props: "stick hand",
    show: "shoulder",
    view: "120 10",
  },
  "cane-lift-behind-the-back": {
    start: "standing, shoulder -22 out 0 turn -60, elbow 12, hand grip",
    moves: "shoulder -52 out 32 turn -62, elbow 92",
    props: "stick hand size 24",
    show: "shoulder",
    view: "160 8",
    zoom: "upper",
    arrows: "r.hand",
  },
  "supine-cane-press": {
    start: "hook-lying, shoulder 0 out 25, elbow 105 turn -85, hand grip",
    moves: "shoulder 88 out 12, elbow 0",
    props: "stick hand",
    show: "shoulder",
    view: "60 22",
    arrows: "r.hand push up",
  },
} satisfies Movements;
