import type { Movements } from "../../figure/movement";

export default {
  "controlled-jaw-opening": {
    start: "sitting",
    moves: "jaw 1, tongue up 1",
    show: "jaw",
    view: "35 3",
    zoom: "face",
    arrows: "chin push down ahead 6 left 8",
  },
  "isometric-jaw-resistance": {
    start:
      "sitting, jaw 0.15, r.shoulder ~35 out ~25, r.elbow ~135, r.hand point, r.middle 0 mid 0 tip 0, r.index on chin right 3 back 1",
    show: "jaw",
    view: "15 3",
    zoom: "head",
    arrows: "chin push left right 15 up 2",
  },
  "jaw-side-glide": {
    start: "sitting, jaw 0.35",
    moves: ["jaw side 1", "jaw side -1"],
    play: "cycle",
    show: "jaw",
    view: "front",
    zoom: "face",
    arrows: "chin push right right 12, chin push left left 12",
    still: 1,
  },
  "jaw-forward-glide": {
    start: "sitting, jaw 0.2",
    moves: "jaw ahead 1",
    show: "jaw",
    view: "80 3",
    zoom: "face",
    arrows: "chin push ahead ahead 10",
  },
  "assisted-jaw-opening-stretch": {
    start:
      "sitting, jaw 0.6, l.shoulder ~35 out ~-10, l.elbow ~135 turn 50, l.wrist 10 side 0, l.hand grip, l.index 40 mid 50 tip 20, l.index on chin up 1",
    moves: "jaw 1, l.elbow turn 50, l.wrist 10 side 0, l.index on chin down 2 back 1",
    play: "hold",
    show: "jaw",
    view: "45 3",
    zoom: "head",
    arrows: "chin push down ahead 10 left 12 up 5",
  },
  "resisted-jaw-opening": {
    start: "sitting, r.shoulder ~35 out ~0, r.elbow ~135 turn ~60, r.grip on chin down 4 back 2, r.hand fist",
    moves: "jaw 1, r.grip on chin down 7 back 3, slow",
    show: "jaw",
    view: "55 3",
    zoom: "head",
    arrows: "chin push down ahead 10 left 5",
  },
  "masseter-self-massage": {
    start: "sitting, shoulder ~40 out ~10, elbow ~135 turn 0, wrist 0 side 0, middle on cheek up 3 out 1",
    moves:
      "jaw 0.6, shoulder ~32 out ~10, elbow ~138 turn 0, wrist 0 side 0, middle on cheek down 2 out 1, slow",
    show: "jaw",
    view: "front",
    zoom: "head",
    arrows: "cheek push down out 17",
  },
  "cheek-puff-and-release": {
    start: "sitting",
    moves: ["cheeks 1, hold", "cheeks 0, lips 1, slow", "lips 0, jaw 0.3"],
    play: "cycle",
    show: "jaw",
    view: "front",
    zoom: "face",
    arrows: "cheek push out out 14",
    still: 1,
  },
} satisfies Movements;
