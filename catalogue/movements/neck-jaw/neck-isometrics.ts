import type { Movements } from "../../figure/movement";

export default {
  "isometric-neck-side-bend": {
    start: "sitting, r.hand on r.temple, r.hand flat",
    show: "r.neckSide",
    view: "front",
    zoom: "head chest r.elbow",
    arrows: "crown push right",
  },
  "isometric-neck-flexion": {
    start: "sitting, r.shoulder ~80 out ~25, r.elbow ~115, r.hand on forehead, r.hand flat",
    show: "neckFront",
    zoom: "head chest r.elbow r.middle",
    arrows: "head push ahead back 20",
  },
  "isometric-neck-extension": {
    start: "sitting, arm behindHead",
    show: "neckBack",
    view: "125 8",
    zoom: "head chest elbow",
    arrows: "forehead push back ahead 22",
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
    start: "standing, body -3, tuck 0.4",
    props: "ball head size 8, wallBehind head back 25",
    show: "neckBack",
    zoom: "upper",
    arrows: "forehead push back ahead 22",
  },
  "band-neck-side-step-out": {
    start: "standing",
    moves: ["step l.foot left 25", "step r.foot left 25"],
    play: "hold",
    props: "band forehead anchor right 55, wallRight right 56",
    show: "l.neckSide",
    view: "front",
    arrows: "chest",
  },
  "band-neck-forward-step-out": {
    start: "standing",
    moves: ["step r.foot ahead 30", "step l.foot ahead 30"],
    play: "hold",
    props: "band crown anchor back 50, wallBehind back 50",
    show: "neckFront",
    arrows: "chest",
  },
  "sideways-neck-lean-on-a-ball": {
    start: "standing, body side 7",
    props: "ball r.temple size 9, wallRight r.temple right 25",
    show: "r.neckSide",
    view: "front",
    arrows: "l.temple push right left 25",
  },
} satisfies Movements;
