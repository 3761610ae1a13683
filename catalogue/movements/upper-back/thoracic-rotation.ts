import type { Movements } from "../../figure/movement";

export default {
  "open-book": {
    start:
      "side-lying, hip 75, knee 90, l.shoulder 88 out 0, l.elbow 0, r.arm forward, r.shoulder out -28, hand flat",
    moves: [
      "r.shoulder out 60, thoracic turn 20, neck turn 25",
      "r.shoulder out 95, thoracic turn 55, lumbar turn 15, neck turn 30, lift l.flank, l.shoulder out 65",
    ],
    show: "upperBack, r.chest",
    view: "-50 35",
    arrows: "r.hand",
  },
  "thread-the-needle": {
    start: "all-fours",
    moves: [
      "lift r.hand, r.shoulder 70 out -20 turn -40, r.elbow 70, r.wrist 0",
      "r.shoulder 85 out -40 turn -70, r.elbow 10 turn 0, thoracic 10 turn -45, lumbar turn -12, l.elbow ~90, body ~18, neck turn -25",
    ],
    show: "upperBack",
    view: "20 18",
    arrows: "r.hand",
  },
  "seated-trunk-rotation": {
    start: "sitting, arm crossed",
    moves: [
      "thoracic turn 42, lumbar turn 8, neck turn 12",
      "thoracic turn -42, lumbar turn -8, neck turn -12",
    ],
    play: "cycle",
    show: "obliques",
    view: "0 14",
    arrows: "nose up 20",
    still: 1,
  },
  "rib-roll": {
    start: "side-lying, l.hip 10, l.knee 20, r.hip 85 out -8, r.knee 90, r.hand on l.ribs ahead 5 up 6",
    moves: "lift l.flank, thoracic turn 50, lumbar turn 12, neck turn 15, l.shoulder out 50",
    props: "bolster under r.knee",
    show: "r.ribs",
    view: "-30 35",
    arrows: "r.shoulder",
  },
  "seated-bow-and-arrow": {
    start: "sitting, arm forward, hand fist",
    moves:
      "thoracic turn 40, lumbar turn 6, r.shoulder 85 out 85 turn 0, r.elbow 135, l.shoulder out 42, l.blade ahead 4",
    show: "upperBack",
    view: "105 18",
    zoom: "upper",
    arrows: "r.elbow",
  },
  "heel-sit-thoracic-rotation": {
    start:
      "all-fours, lift hand, knee 145, hip ~125, l.shoulder ~110, l.elbow 75 turn -80, l.forearm on floor, r.arm behindHead, thoracic turn -10",
    moves: "thoracic turn 48, neck turn 15",
    show: "upperBack",
    view: "50 18",
    arrows: "r.elbow",
  },
  "side-lying-windmill": {
    start:
      "side-lying, l.hip 10, l.knee 20, r.hip 85 out -8, r.knee 90, l.shoulder 88 out 0, l.elbow 0, r.arm forward, r.shoulder out -28, hand flat",
    moves: [
      "r.shoulder 172 out -5, thoracic turn 15",
      "lift l.flank, r.shoulder 175 out 85, thoracic turn 55, lumbar turn 15, neck turn 25, l.shoulder out 65",
    ],
    props: "bolster under r.knee",
    show: "r.chest",
    view: "0 55",
    arrows: "r.hand",
    still: 1,
  },
  "half-kneeling-wall-rotation": {
    start: "half-kneeling, arm forward, shoulder out -10, hand flat",
    moves: "r.shoulder out 100, thoracic turn 55, lumbar turn 12, neck turn 40, l.shoulder out 62",
    props: "wallLeft left 28",
    show: "r.chest",
    view: "80 22",
    arrows: "r.hand",
  },
  "bent-over-stick-rotation": {
    start: "standing, hip 55 out 8, knee 20, arm crossed",
    moves: ["thoracic turn 45, lumbar turn 10", "thoracic turn -45, lumbar turn -10"],
    play: "cycle",
    props: "stick collarbone size 45",
    show: "upperBack",
    view: "20 15",
    arrows: "r.shoulder",
    still: 1,
  },
  "band-thoracic-rotation": {
    start: "all-fours, lift r.hand, r.shoulder 75 out -12, r.elbow 35, r.wrist 0, r.hand grip",
    moves: [
      "r.shoulder 60 out 70, r.elbow 110, thoracic turn 20",
      "r.shoulder 85 out 100, r.elbow 5, thoracic turn 52, lumbar turn 10, neck turn 25",
    ],
    play: "slow-back",
    props: "band l.hand r.hand",
    show: "upperBack",
    view: "25 15",
    arrows: "r.hand",
  },
} satisfies Movements;
