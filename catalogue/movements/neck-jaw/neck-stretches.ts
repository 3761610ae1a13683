import type { Movements } from "../../figure/movement";

export default {
  "upper-trapezius-stretch": {
    start:
      "sitting, r.arm down, r.hand grip, l.shoulder ~0 out ~140 turn ~80, l.elbow ~90, l.hand on crown right 4",
    moves: "neck side -35",
    play: "hold",
    show: "r.trapezius",
    view: "front",
    zoom: "upper",
    arrows: "crown",
  },
  "levator-scapulae-stretch": {
    start:
      "sitting, r.arm down, r.hand grip, neck turn -45, l.shoulder ~135 out ~45 turn ~-10, l.elbow ~100 turn 40, l.hand on crown back 3 right 2",
    moves: "neck 35 side -15",
    play: "hold",
    show: "r.trapezius, neckBack",
    view: "-5 10",
    zoom: "upper",
    arrows: "crown",
  },
  "scalene-stretch": {
    start: "sitting, r.arm down, l.hand on r.collarbone, l.hand flat",
    moves: "neck -15 side -32",
    play: "hold",
    show: "r.neckSide",
    view: "front",
    zoom: "head chest l.elbow",
    arrows: "crown",
  },
  "sternocleidomastoid-stretch": {
    start: "sitting, r.hand on chest up 5, l.hand on chest up 5 ahead 2, hand flat",
    moves: ["neck side -28", "neck -22 side -28 turn 25"],
    play: "hold",
    show: "r.neckFront",
    view: "front",
    zoom: "head chest elbow",
    arrows: "crown",
  },
  "suboccipital-stretch": {
    start: "sitting, r.shoulder ~45 out ~5, r.elbow ~130, r.fingers on chin, l.arm behindHead",
    moves: ["tuck 1", "nod 20, neck 6"],
    play: "hold",
    show: "neckBack",
    zoom: "head chest elbow",
    arrows: "forehead",
  },
  "back-of-neck-stretch": {
    start: "sitting, shoulder ~115 out ~30 turn ~0, elbow ~125, hand on head up 3 out 3, hand flat",
    moves: "neck 45, nod 12, thoracic 8",
    play: "hold",
    show: "neckBack",
    view: "115 8",
    zoom: "upper",
    arrows: "crown",
  },
  "suboccipital-ball-release": {
    start: "hook-lying, lift head, neck 10, nod -8",
    moves: "nod 12",
    props: "ball head down 9 ahead 5 left 7 fixed size 4.5",
    show: "neckBack",
    zoom: "head chest",
    arrows: "nose",
  },
  "first-rib-mobilisation-with-towel": {
    start:
      "sitting, r.hand on belly left 8 ahead 5, l.shoulder ~-35 out ~20 turn ~-70, l.elbow ~70, l.backOfHand on lowBack left 12 back 3, hand grip",
    moves: "neck side 28",
    props:
      "strap r.hand r.hand right 17 up 30 back 5 r.hand right 17 up 39 back 15 r.hand right 17 up 33 back 28 l.hand",
    view: "10 8",
    zoom: "upper",
    arrows: "crown",
  },
} satisfies Movements;
