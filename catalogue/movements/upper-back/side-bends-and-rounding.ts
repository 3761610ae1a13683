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
    start: "sitting-edge, shoulder 55 out -4 turn -50, elbow 60 turn 20, wrist 25, hand cup",
    moves: "shoulder 105 out -14, elbow 8, blade ahead 6, thoracic 35, body -10, neck 22",
    play: "hold",
    show: "upperBack",
    view: "100 10",
    arrows: "r.hand, midBack",
  },
  "seated-curl-and-open": {
    start:
      "sitting-edge, shoulder ~105 out ~80 turn ~-10, elbow ~140, fingers on temple back 4 down 2, thoracic -10",
    moves: "thoracic 35, neck 15, shoulder ~100 out ~5 turn ~0, elbow ~140, fingers on temple down 1",
    show: "upperBack",
    view: "125 10",
    zoom: "upper",
    arrows: "crown",
  },
  "childs-pose-with-side-reach": {
    start:
      "all-fours, knee 152, hip ~135 out 8, lumbar 18, thoracic 12, shoulder ~160, elbow 0, wrist ~-10, hand slides floor",
    moves: "lumbar side -14, thoracic side -20, r.shoulder out -10, l.shoulder out 18",
    play: "hold",
    show: "r.lats",
    view: "82 34",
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
    start: "standing, body -3, knee 8, move pelvis back 10, r.hand on l.shoulder",
    moves: "knee 42, body -3, move upperBack back 0",
    props: "ball upperBack back 12 right 5 size 4.5, wallBehind upperBack back 17",
    show: "r.blade",
    view: "side",
    arrows: "chest ahead 35",
  },
  "sphinx-upper-back-wave": {
    start: "prone-forearms, thoracic 18, lumbar ~-32, blade ahead 5, neck 35",
    moves: "thoracic -18, lumbar ~-18, blade ahead -2, neck -38",
    show: "upperBack",
    arrows: "crown",
  },
  "mermaid-stretch": {
    start:
      "long-sitting, lift leg, body 0, r.hip ~78 out 35 turn ~-42, r.knee 125, l.hip ~90 out 35 turn ~70, l.knee 125, l.knee on floor up 1, r.knee on floor up 7, r.ankle on floor up 2, ankle -40, toes 0, body side ~-10, lumbar side ~-10, l.shoulder ~0 out ~40, l.hand on floor, r.arm low, r.shoulder out 55 turn 60",
    moves: "r.shoulder 0 out 160 turn 80, r.elbow 30, thoracic side -24, lumbar side -14, l.elbow ~50",
    play: "hold",
    show: "r.ribs",
    view: "0 14",
    arrows: "r.hand",
  },
} satisfies Movements;
