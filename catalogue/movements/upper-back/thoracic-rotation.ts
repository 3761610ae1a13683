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
      "lift r.hand, r.shoulder 60 out -15 turn -40, r.elbow 65, r.wrist 0, thoracic turn -15, l.elbow ~45, body ~2",
      "r.shoulder ~80 out ~-15 turn -70, r.elbow 10 turn 0, r.backOfHand slides floor, thoracic 6 turn -45, lumbar turn -12, l.elbow ~75, body ~12, neck -15 turn -25",
    ],
    show: "upperBack",
    view: "35 18",
    arrows: "r.hand",
  },
  "seated-trunk-rotation": {
    start:
      "sitting, shoulder ~25 out ~0 turn ~-75, elbow ~115, wrist 15 side 0, hand on other.collarbone down 7 ahead 1, hand flat",
    moves: [
      "thoracic turn 42, lumbar turn 8, neck turn 12",
      "thoracic turn -42, lumbar turn -8, neck turn -12",
    ],
    play: "cycle",
    show: "obliques",
    view: "0 14",
    zoom: "crown knee",
    arrows: "nose up 19",
    still: 1,
  },
  "rib-roll": {
    start:
      "side-lying, l.hip 10, l.knee 20, r.hip 85 out -8, r.knee 90, l.shoulder 88 out 0, l.elbow 5, r.hand on l.ribs ahead 5 up 6",
    moves: "lift l.flank, thoracic turn 58, lumbar turn 15, neck turn 15, l.shoulder out 65",
    props: "bolster under r.knee",
    show: "r.chest",
    view: "-50 30",
    arrows: "r.shoulder",
  },
  "seated-bow-and-arrow": {
    start: "sitting, arm forward, r.shoulder turn -80, r.elbow turn 50, hand fist",
    moves:
      "thoracic turn 40, lumbar turn 6, r.shoulder 85 out 85 turn -80, r.elbow 135, l.shoulder out 42, l.blade ahead 4",
    show: "upperBack",
    view: "105 18",
    zoom: "upper",
    arrows: "r.elbow",
  },
  "heel-sit-thoracic-rotation": {
    start:
      "all-fours, lift hand, knee 135, hip ~125, instep on floor up 1.5, l.shoulder ~105, l.elbow ~75 turn -80, l.wrist 0, l.forearm on floor, r.arm behindHead, thoracic turn 0, neck -10",
    moves: "thoracic turn 55, lumbar turn 10, neck turn 15",
    show: "upperBack",
    view: "62 10",
    arrows: "r.elbow ahead 26 up 14",
  },
  "side-lying-windmill": {
    start:
      "side-lying, l.hip 10, l.knee 20, r.hip 85 out -8, r.knee 90, l.shoulder 88 out 0, l.elbow 0, r.arm forward, r.shoulder out -28, hand flat",
    moves: [
      "r.shoulder 172 out -5, thoracic turn 15",
      "lift l.flank, r.shoulder 180 out 85, thoracic turn 62, lumbar turn 24, neck turn 10, l.shoulder out 80",
    ],
    show: "r.chest",
    view: "-40 40",
    arrows: "r.hand",
    still: 1,
    props: "bolster under r.knee back 10 right 3",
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
    start:
      "standing, hip 60 out 8, knee 20, shoulder ~25 out ~0 turn ~-75, elbow ~115, wrist 15 side 0, hand on other.collarbone down 7 ahead 1, hand flat",
    moves: ["thoracic turn 45, lumbar turn 10", "thoracic turn -45, lumbar turn -10"],
    play: "cycle",
    props: "stick collarbone size 45",
    show: "upperBack",
    view: "35 15",
    arrows: "r.elbow",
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
