import type { Movements } from "../../figure/movement";

export default {
  "heel-raise": {
    start: "standing, hand on chairBack",
    moves: "lift heel, ankle -38",
    show: "calf",
    arrows: "r.heel",
  },
  "eccentric-heel-drop": {
    start: "standing-step, toes on step, l.shoulder ~45, l.elbow ~60, l.hand on wall",
    moves: ["ankle -34", "lift l.leg, l.hip 5, l.knee 70, r.ankle -34", "r.ankle 26, r.knee 0, slow"],
    play: "cycle",
    show: "r.achilles, r.calf",
    arrows: "r.heel",
  },
  "single-leg-heel-raise": {
    start: "standing, lift l.foot, l.hip 5, l.knee 75, shoulder ~55, elbow ~60, hand on wall",
    moves: "lift r.heel, r.ankle -38, r.knee 0",
    play: "slow-back",
    show: "r.calf",
    arrows: "r.heel",
  },
  "seated-heel-raise": {
    start: "sitting, l.knee 72, r.hand on r.knee back 9 up 8, r.hand grip",
    moves: "lift r.heel, r.ankle -36",
    play: "slow-back",
    props: "weight r.hand",
    show: "r.calf",
    view: "82 6",
    arrows: "r.heel",
  },
  "bent-knee-heel-raise": {
    start: "standing, hip 25, knee 42, shoulder ~55, elbow ~60, hand on wall",
    moves: "lift heel, ankle -20, knee 42",
    show: "calf, achilles",
    arrows: "r.heel",
  },
  "isometric-calf-hold": {
    start: "standing, shoulder ~55, elbow ~60, hand on wall",
    moves: "lift heel, ankle -19",
    play: "hold",
    show: "calf",
    arrows: "r.heel",
  },
  "heel-raise-with-ball-squeeze": {
    start: "standing, hip out -1 turn 10, shoulder ~55, elbow ~60, hand on wall",
    moves: "lift heel, ankle -32",
    props: "ball heel size 3.6",
    show: "calf",
    view: "170 8",
    zoom: "shins",
    arrows: "r.calf right 16, heel push in out 12",
  },
  "plantar-fascia-heel-raise": {
    start:
      "standing-step, lift foot, r.outerToes on step, r.toes 35, l.shoulder ~45, l.elbow ~60, l.hand on wall, l.hip 5, l.knee 75, r.ankle 8",
    moves: "r.ankle -32, r.toes 70, r.knee 0, slow",
    play: "slow-back",
    props: "towelPad r.toeTip down 2.5 ahead 1 fixed size 3",
    show: "r.sole, r.calf",
    zoom: "shins",
    arrows: "r.heel",
  },
} satisfies Movements;
