import type { Movements } from "../../figure/movement";

export default {
  "wall-calf-stretch": {
    start: "standing, body 10, r.hip -8, r.knee 0, l.hip 36, l.knee 16, shoulder ~78, elbow ~5, hand on wall",
    moves: "r.knee 0, r.ankle 30, body 14, shoulder ~60",
    play: "hold",
    show: "r.calf",
    arrows: "pelvis",
  },
  "soleus-stretch": {
    start: "standing, r.hip -10, r.knee 0, l.hip 16, l.knee 6, shoulder ~55, elbow ~40, hand on wall",
    moves: "r.knee 42, r.ankle 36, body 5",
    play: "hold",
    show: "r.achilles",
    arrows: "r.knee",
  },
  "plantar-fascia-roll": {
    start: "sitting, l.knee 112, lift r.foot, r.knee 62, r.ankle -20, r.foot slides floor up 6",
    moves: "slide r.foot back 13 up 6, l.knee 112",
    props: "ball r.heel ahead 1 down 6 fixed size 3.2",
    show: "r.sole",
    zoom: "shins",
    arrows: "r.toeTip up 10 ahead 8",
  },
  "towel-calf-stretch": {
    start: "long-sitting, r.ankle -22, shoulder 42 out 0, elbow 35 turn 0, hand grip",
    moves: "r.ankle 22, shoulder 12, elbow 80",
    play: "hold",
    props: "strap r.hand r.toes l.hand",
    show: "r.calf",
    arrows: "r.toeTip",
  },
  "plantar-fascia-stretch": {
    start:
      "sitting, l.hip out 0, lift r.foot, r.hip 134 out 20 turn 75, r.knee 108, body 14, r.ankle -42, r.hand on r.shin, l.shoulder ~35 out ~55 turn ~-20, l.wrist ~35, l.hand cup, l.middle on r.toeTip left 2",
    moves: "r.ankle -26, r.toes 70",
    play: "hold",
    show: "r.sole",
    view: "22 32",
    zoom: "crown r.knee r.toeTip l.hand elbow l.calf",
    arrows: "r.toeTip down 12",
  },
  "step-calf-stretch": {
    start:
      "standing-step, l.shoulder ~45, l.elbow ~60, l.hand on wall, r.hip -5, l.hip 22, l.knee 16, toes on step",
    moves: "r.ankle 30, r.knee 0, body 3, l.ankle ~14, l.knee ~42",
    play: "hold",
    show: "r.calf",
    arrows: "r.heel",
  },
  "kneeling-shin-stretch": {
    start: "kneeling",
    moves: "hip 66, knee 154, ankle -62, arm lap, slow",
    play: "hold",
    show: "shin, ankle",
    arrows: "pelvis back 28",
  },
  "calf-foam-roll": {
    start:
      "floor-sitting, l.knee 132, l.hip ~118 out 10, neck 22, lift r.foot, r.hip ~75, r.knee 3, r.calf slides floor up 14, lift pelvis, move pelvis up 6 back 8, l.foot slides floor",
    moves: "move pelvis ahead 20 up 2, r.knee 3, l.knee 140",
    props: "foamRoller under r.calf ahead 12",
    show: "r.calf",
    arrows: "r.toeTip up 12",
  },
} satisfies Movements;
