import type { Movements } from "../../figure/movement";

export default {
  "prone-press-up": {
    start: "prone-hands",
    moves:
      "lift chest, lumbar -30, thoracic -6, blade up 4, elbow ~45, neck -4, shoulder ~34 out ~14 turn ~18",
    show: "lowBack",
    arrows: "crown",
  },
  "standing-back-extension": {
    start: "standing, hip out 5, shoulder ~-45 out ~20 turn ~-40, elbow ~90, hand on buttock up 10",
    moves: "lumbar -24, thoracic -10, hip -10, knee 0, neck -5",
    show: "lowBack",
    arrows: "chest",
  },
  "prone-on-elbows": {
    start: "prone, elbow 125 turn -80, shoulder ~60 out ~60 turn ~30",
    moves:
      "lift chest, body ~-8, lumbar -24, thoracic -10, neck 0, shoulder 52 out 4 turn 0, elbow 90 turn -80, forearm on floor",
    show: "lowBack",
    arrows: "chest",
    play: "hold",
  },
  "prone-lying": {
    start: "prone-arms-down, neck turn 70, ribs 0.8",
    moves: "ribs -0.4, slow",
    show: "lowBack",
    view: "85 22",
    arrows: "lowBack push down",
    play: "hold",
  },
  "side-glide-at-the-wall": {
    start:
      "standing, hip out -1, body side ~-8, l.arm bent, l.shoulder out 2, l.upperArm slides wallLeft, r.arm hips",
    moves: "move pelvis left 9, lumbar side 16, knee 0",
    show: "obliques",
    view: "front",
    arrows: "r.hip push left",
  },
  "seated-forward-bend": {
    start: "sitting-edge, hip out 22",
    moves: [
      "body 25, lumbar 22, thoracic 18, neck 15, hand on shin",
      "body 42, lumbar 38, thoracic 28, neck 20, hand on ankle up 4",
    ],
    show: "lowBack",
    view: "75 10",
    arrows: "upperBack",
  },
  "slouch-and-overcorrect": {
    start: "sitting-edge, body -20, lumbar 26, thoracic 28, neck -18, tuck -0.8",
    moves: "body 20, lumbar -26, thoracic -2, neck 4, tuck 0.6",
    show: "lowBack",
    arrows: "crown",
  },
  "press-up-with-hips-off-centre": {
    start:
      "prone-hands, body side 14, lumbar side -10, r.hip out 22, l.hip out -18, knee slides floor, shoulder ~5 out ~45 turn ~40",
    moves: [
      "lift chest, lumbar -22, thoracic -4, elbow ~95, shoulder ~10 out ~25 turn ~20",
      "lumbar -36, blade up 5, elbow 30, shoulder ~35 out ~10",
    ],
    show: "lowBack",
    view: "150 38",
    arrows: "upperBack, r.hip push left",
  },
} satisfies Movements;
