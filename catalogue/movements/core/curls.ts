import type { Movements } from "../../figure/movement";

export default {
  "curl-up": {
    start:
      "supine, l.hip ~52, l.knee 105, l.foot on floor, shoulder ~-12 out ~40 turn ~-70, elbow ~90, hand on lowBack up 3 out 8",
    moves: "lift upperBack, lift head, body 0, thoracic 20, neck 10",
    show: "abs",
    arrows: "forehead",
    play: "hold",
  },
  "head-lift-with-out-breath": {
    start: "hook-lying, r.hand on belly left 5 back 3, l.hand on belly right 5 ahead 6, hand flat, belly 0.5",
    moves: ["belly -0.8", "neck 40, nod 10"],
    show: "abs",
    arrows: "forehead",
    view: "85 14",
    still: 2,
  },
  "oblique-curl-up": {
    start: "hook-lying",
    moves: [
      "lift upperBack, body 0, lumbar 10, thoracic 32 turn -28, neck 18, r.shoulder 62 out -22, r.elbow 0",
      "start",
      "lift upperBack, body 0, lumbar 10, thoracic 32 turn 28, neck 18, l.shoulder 62 out -22, l.elbow 0",
    ],
    show: "obliques",
    view: "75 22",
    play: "cycle",
    still: 1,
    arrows: "forehead",
  },
  "reverse-crunch": {
    start: "tabletop, knee 105",
    moves: "lift pelvis, body -38, lumbar 28, thoracic 14, hip 98",
    show: "abs",
    arrows: "r.knee",
  },
  "bicycle-crunch": {
    start: "tabletop, lift head, arm behindHead",
    moves: [
      "lift upperBack, body 0, lumbar 8, thoracic 32 turn -30, neck 15, r.hip 25, r.knee 5, l.hip 110, l.knee 100",
      "thoracic turn 30, l.hip 25, l.knee 5, r.hip 110, r.knee 100",
    ],
    show: "obliques",
    view: "78 18",
    still: 1,
  },
  "hollow-hold": {
    start: "supine",
    moves: "lift upperBack, body -4, lumbar 8, thoracic 24, neck 15, hip 18, knee 0, ankle -35, shoulder 50",
    show: "abs",
    play: "hold",
    arrows: "r.ankle, forehead",
  },
  "seated-lean-back": {
    start: "sitting-edge, arm crossed",
    moves: "body -22, lumbar 0, thoracic 0",
    show: "abs",
    arrows: "forehead",
  },
  "russian-twist": {
    start:
      "floor-sitting, lift arm, lift toes, ankle -5, shoulder 30 out 0 turn -12, elbow 80 turn 0, wrist 0, hand cup",
    moves: ["thoracic turn 42, lumbar turn 12", "thoracic turn -42, lumbar turn -12"],
    show: "obliques",
    props: "ball hand size 9",
    view: "30 22",
    arrows: "r.hand",
    still: 1,
  },
} satisfies Movements;
