import type { Movements } from "../../figure/movement";

export default {
  "supine-hamstring-stretch": {
    start: "supine, r.hip 45, r.knee 10, r.ankle 0, shoulder 45 out 0, elbow 25 turn 0, hand grip",
    moves: "r.hip 80, shoulder 25, elbow 75",
    play: "hold",
    props: "strap r.hand r.foot l.hand",
    show: "r.hamstrings",
  },
  "standing-quadriceps-stretch": {
    start:
      "standing, l.hand on wall, lift r.foot, r.hip 8, r.knee 147, r.ankle -35, r.blade up -3, r.shoulder ~-30, r.elbow ~10, r.hand on r.ankle, r.hand grip",
    moves: "r.hip -12, r.knee 150",
    play: "hold",
    show: "r.quads",
    arrows: "r.heel",
  },
  "seated-hamstring-stretch": {
    start: "sitting-edge, lift r.foot, r.hip ~62, r.knee 0, r.ankle 5, r.heel on floor, hand on l.thigh",
    moves: "body 32, r.knee 0",
    play: "hold",
    show: "r.hamstrings",
    arrows: "upperBack",
  },
  "standing-hamstring-stretch": {
    start: "standing, arm hips, r.heel on step ahead 50, r.knee 0, r.ankle 5, over l.foot",
    moves: "body 42, r.knee 0, l.knee ~22, move pelvis back 12",
    play: "hold",
    show: "r.hamstrings",
    arrows: "upperBack",
  },
  "prone-quadriceps-stretch": {
    start: "prone, r.knee 80, r.hip 4, r.ankle -30, r.shoulder -35 out 15 turn 0, r.elbow 10, r.hand grip",
    moves: "r.knee 132, r.shoulder -40 out 30, r.elbow 55",
    play: "hold",
    props: "strap r.hand r.ankle",
    show: "r.quads",
    arrows: "r.heel",
  },
  "side-lying-quadriceps-stretch": {
    start:
      "side-lying, l.hip 65, l.knee 85, r.hip 25 out 0, r.knee 152, r.ankle -35, r.blade up -3, r.shoulder ~-20, r.elbow ~10, r.hand on r.ankle, r.hand grip",
    moves: "r.hip -15, r.knee 142",
    play: "hold",
    show: "r.quads",
    view: "0 60",
    arrows: "r.knee",
  },
  "active-hamstring-stretch": {
    start:
      "supine, r.hip 96 out -4, r.knee 98, r.ankle 0, blade ahead 4, r.hand on r.backOfThigh right 4, l.hand on r.backOfThigh left 4",
    moves: "r.knee 12, slow",
    show: "r.hamstrings",
  },
  "quadriceps-foam-roll": {
    start:
      "prone-forearms, lift pelvis, lift leg, lumbar -5, thoracic 0, hip 0, knee 8, shoulder 115, thigh slides floor up 15",
    moves: "shoulder 55, hip 0, knee 8",
    props: "foamRoller under thigh ahead 8 fixed size 7.5",
    show: "quads",
    arrows: "pelvis",
  },
} satisfies Movements;
