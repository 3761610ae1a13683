import type { Movements } from "../../figure/movement";

export default {
  "median-nerve-glide": {
    start: "standing, r.shoulder 0 out 80 turn 85, r.elbow 100 turn 85, r.hand flat",
    moves: "r.elbow 0, r.wrist -60, neck side 25",
    show: "r.wristFlexors",
    view: "front",
    zoom: "upper",
    arrows: "r.hand, crown",
  },
  "ulnar-nerve-glide": {
    start: "standing, r.shoulder 0 out 72 turn 85, r.elbow 5 turn -60, r.hand flat",
    moves: "r.elbow 138 turn -85, r.wrist -60, neck side 22",
    show: "r.elbow",
    view: "front",
    zoom: "upper",
    arrows: "r.hand",
  },
  "sciatic-nerve-glide": {
    start: "sitting, lumbar 12, thoracic 16, body -8, neck 30",
    moves: "lift r.foot, r.hip 80, r.knee 5, r.ankle 15, neck -35",
    show: "r.hamstrings",
    arrows: "r.heel, nose",
  },
  "radial-nerve-glide": {
    start: "standing, r.elbow 0",
    moves: ["r.shoulder -8 turn -70, r.elbow turn -60, r.wrist 75", "r.shoulder out 40, neck side 24"],
    show: "r.wristExtensors",
    view: "25 5",
    zoom: "upper",
  },
  "supine-sciatic-nerve-glide": {
    start: "supine, r.hip 95, r.knee 100, r.ankle 15, hand on r.backOfThigh back 2 down 6",
    moves: "r.knee 15, r.ankle -45",
    show: "r.hamstrings",
    arrows: "r.heel",
  },
  "femoral-nerve-glide": {
    start: "prone-forearms, neck 35",
    moves: "r.knee 105, neck -20",
    show: "r.quads",
    arrows: "r.heel, crown",
  },
  "carpal-tunnel-nerve-glide": {
    start: "sitting, body 12, r.shoulder ~55 out 5, r.elbow 125 turn 0, r.elbow on table, r.hand fist",
    moves: ["r.hand flat", "r.wrist -55, r.hand spread"],
    play: "sequence",
    show: "r.wrist",
    view: "15 8",
    zoom: "r.elbow r.middle r.hand r.thumb",
    arrows: "r.middle",
  },
} satisfies Movements;
