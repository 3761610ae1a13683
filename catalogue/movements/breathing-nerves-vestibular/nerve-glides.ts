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
    start: "standing, r.shoulder 0 out 78 turn 85, r.elbow 5 turn -60, r.hand flat",
    moves: "r.elbow 132 turn -85, r.wrist -45, neck side 25",
    show: "r.elbow",
    view: "front",
    zoom: "upper",
    arrows: "r.hand, crown",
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
    start:
      "sitting, body 4, tuck 0.5, r.shoulder ~58 out 22, r.elbow 114 turn -65, r.elbow on table, l.arm down, r.hand fist",
    moves: ["r.hand flat", "r.wrist -48, r.hand spread"],
    play: "sequence",
    props: "table r.elbow ahead 6",
    show: "r.wrist",
    view: "82 10",
    zoom: "r.elbow r.middle r.hand head belly",
    arrows: "none",
  },
} satisfies Movements;
