import type { Movements } from "../../figure/movement";

export default {
  "standing-side-bend": {
    start: "standing, hip out 4, r.shoulder 0 out 160 turn 80, r.elbow 15",
    moves: "thoracic side -22, lumbar side -16, r.elbow 35, l.shoulder out 32",
    play: "hold",
    show: "r.ribs",
    view: "front",
    arrows: "r.hand",
  },
  "seated-rib-side-bend": {
    start: "sitting, arm behindHead",
    moves: ["thoracic side -25, lumbar side -5", "thoracic side 25, lumbar side 5"],
    play: "cycle",
    show: "ribs",
    view: "front",
    zoom: "upper",
    arrows: "elbow",
    still: 1,
  },
  "upper-back-rounding-stretch": {
    start: "sitting, shoulder 65 out -8 turn -40, elbow 45, hand cup",
    moves: "shoulder 105 out -16, elbow 5, blade ahead 6, thoracic 35, body -10, neck 22",
    play: "hold",
    show: "upperBack",
    view: "100 10",
    arrows: "r.hand, midBack",
  },
  "seated-curl-and-open": {
    start: "sitting, arm behindHead, thoracic -10",
    moves: "thoracic 35, neck 15, shoulder ~110 out ~10 turn ~0, elbow ~130, hand on head out 5",
    show: "upperBack",
    view: "65 10",
    zoom: "upper",
    arrows: "r.elbow",
  },
  "childs-pose-with-side-reach": {
    start:
      "all-fours, knee 152, hip ~135 out 8, lumbar 18, thoracic 12, shoulder ~160, elbow 0, wrist ~-10, hand slides floor",
    moves: "lumbar side -14, thoracic side -20, r.shoulder out -10, l.shoulder out 18",
    play: "hold",
    show: "r.lats",
    view: "120 50",
    arrows: "r.hand",
  },
  "side-lying-rib-stretch": {
    start: "side-lying, lift l.flank, l.ribs on cushion, thoracic side -14",
    moves: "r.shoulder 0 out 165 turn 80, r.elbow 40, r.wrist 0",
    play: "hold",
    show: "r.ribs",
    view: "5 12",
    arrows: "r.hand",
  },
  "upper-back-ball-release": {
    start: "standing, body -5, hip 6, knee 8, upperBack slides wallBehind ahead 7, r.hand on l.shoulder",
    moves: "knee 40, hip ~28",
    props: "ball upperBack back 12 right 5 size 4",
    show: "r.blade",
    view: "92 5",
    arrows: "chest",
  },
  "sphinx-upper-back-wave": {
    start: "prone-forearms, thoracic 18, lumbar ~-32, blade ahead 5, neck 35",
    moves: "thoracic -18, lumbar ~-18, blade ahead -2, neck -20",
    show: "upperBack",
    arrows: "crown",
  },
  "mermaid-stretch": {
    start:
      "long-sitting, lift leg, r.hip 75 out 35 turn -45, r.knee 130, l.hip 85 out 35 turn 70, l.knee 125, knee rests floor, ankle -40, body side -8, l.shoulder ~0 out ~35, l.hand on floor, r.arm low",
    moves: "r.shoulder 0 out 160 turn 80, r.elbow 30, thoracic side -22, lumbar side -14",
    play: "hold",
    show: "r.ribs",
    view: "0 14",
    arrows: "r.hand",
  },
} satisfies Movements;
