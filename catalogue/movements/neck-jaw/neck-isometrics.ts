import type { Movements } from "../../figure/movement";

export default {
  "isometric-neck-side-bend": {
    start: "sitting, r.hand on r.temple, r.hand flat",
    show: "r.neckSide",
    view: "front",
    zoom: "head chest r.elbow",
    arrows: "l.temple push right left 20",
  },
  "isometric-neck-flexion": {
    start: "sitting, l.shoulder ~80 out ~25, l.elbow ~115, l.hand on forehead up 1, l.hand flat",
    show: "neckFront",
    view: "75 5",
    zoom: "head chest l.elbow l.middle",
    arrows: "head push ahead back 20",
  },
  "isometric-neck-extension": {
    start: "sitting, shoulder ~30 out ~140 turn ~85, elbow ~130, hand on head back 2 up 2 out 7, hand flat",
    show: "neckBack",
    view: "122 4",
    zoom: "upper",
    arrows: "forehead push back ahead 22, head push ahead back 36",
  },
  "isometric-neck-rotation": {
    start:
      "sitting, neck turn 12, eyes side 1, r.shoulder ~70 out ~40, r.elbow ~125, r.hand on r.temple ahead 3, r.hand flat",
    moves: "neck turn 20",
    play: "hold",
    show: "l.neckFront",
    view: "front",
    zoom: "head chest r.elbow",
    arrows: "nose up 19",
  },
  "supine-head-press": {
    start: "hook-lying",
    moves: "tuck 1, nod 8",
    play: "hold",
    show: "neckBack",
    zoom: "head chest",
    arrows: "forehead push down up 18",
  },
  "neck-ball-press-at-the-wall": {
    start: "standing, body -5, hip 0, knee 0, tuck 0.4, move pelvis back 9",
    props: "ball head size 8, wallBehind head back 24",
    show: "neckBack",
    arrows: "forehead push back ahead 30",
  },
  "band-neck-side-step-out": {
    start: "standing",
    moves: ["step r.foot right 25", "step l.foot right 25"],
    play: "hold",
    props: "band forehead up 4 anchor left 55 up 4, wallLeft left 56",
    show: "r.neckSide",
    view: "front",
    arrows: "chest",
  },
  "band-neck-forward-step-out": {
    start: "standing",
    moves: ["step r.foot ahead 30", "step l.foot ahead 30"],
    play: "hold",
    props: "band forehead up 4 anchor back 50 up 4, wallBehind back 50",
    show: "neckFront",
    arrows: "chest",
  },
  "sideways-neck-lean-on-a-ball": {
    start: "standing, body side 6, hip 0 out 1, knee 0, move pelvis right 9",
    props: "ball r.temple size 10, wallRight r.temple right 27",
    show: "r.neckSide",
    view: "front",
    arrows: "l.temple push right left 32",
  },
} satisfies Movements;
