import type { Movements } from "../../figure/movement";

export default {
  "band-ankle-eversion": {
    start:
      "long-sitting, hip out 7, shoulder 25 out -8 turn -20, elbow 45 turn 0, hand grip, r.ankle out -12 turn -18",
    moves: "r.ankle out 22 turn 24",
    play: "slow-back",
    props: "band r.toes l.toes l.hand",
    show: "r.outerShin",
    view: "8 25",
    arrows: "r.toeTip",
  },
  "band-ankle-inversion": {
    start: "long-sitting, hip out 8, r.ankle -22 out 10 turn 18",
    moves: "r.ankle out -30 turn -24",
    play: "slow-back",
    props: "band r.toes anchor right 50 down 10",
    show: "r.ankle",
    view: "10 28",
    arrows: "r.toeTip",
  },
  "band-ankle-dorsiflexion": {
    start: "long-sitting, body -15, hip 72, shoulder -40 out 12 turn 60, elbow 5, hand on floor, r.ankle -45",
    moves: "r.ankle 18",
    play: "slow-back",
    props: "band r.toes anchor ahead 45 down 6",
    show: "r.shin",
    arrows: "r.toeTip",
  },
  "band-ankle-plantarflexion": {
    start: "long-sitting, shoulder 10 out 0, elbow 85 turn 0, hand grip, r.ankle 12",
    moves: "r.ankle -48",
    play: "slow-back",
    props: "band r.hand r.toes l.hand",
    show: "r.calf",
    arrows: "r.toeTip",
  },
  "wall-toe-raise": {
    start: "wall-lean, hip 16, knee 0",
    moves: "lift toes, ankle 18, knee 0",
    play: "slow-back",
    show: "shin",
    arrows: "r.toeTip",
  },
  "isometric-ankle-eversion": {
    start: "sitting, r.hip out 6 turn -8, r.ankle turn 14, r.outerToes on wallRight",
    show: "r.outerShin",
    view: "-5 15",
    zoom: "legs",
    arrows: "r.toes push right left 13",
  },
  "isometric-ankle-inversion": {
    start: "sitting, hip out 2",
    props: "ball toes",
    show: "ankle",
    view: "0 25",
    zoom: "shins",
    arrows: "toes push in out 14",
  },
  "isometric-ankle-dorsiflexion": {
    start: "sitting, r.hip out -3, lift l.foot, l.heel on r.instep ahead 2 down 1, l.ankle 0",
    show: "r.shin",
    view: "55 8",
    zoom: "legs",
    arrows: "r.toeTip push up ahead 16",
  },
} satisfies Movements;
