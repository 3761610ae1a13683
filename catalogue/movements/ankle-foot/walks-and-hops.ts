import type { Movements } from "../../figure/movement";

export default {
  "toe-walk": {
    start: "standing, lift heel, ankle -30",
    moves: [
      "step r.toes ahead 25, ankle ~-30, knee 3",
      "step l.toes ahead 50, ankle ~-30, knee 3",
      "step r.toes ahead 50, ankle ~-30, knee 3",
    ],
    play: "once",
    show: "calf",
    arrows: "pelvis",
    still: 2,
    props: "counter pelvis left 50 pelvis left 50 ahead 80",
  },
  "heel-walk": {
    start: "standing, lift toes, ankle 30, knee 0, hip 8, elbow 25",
    moves: [
      "step r.heel ahead 22, r.ankle 24, l.ankle 36, knee 2",
      "step l.heel ahead 44, l.ankle 24, r.ankle 36, knee 2",
      "step r.heel ahead 44, r.ankle 24, l.ankle 36, knee 2",
    ],
    play: "once",
    show: "shin",

    arrows: "pelvis down 15 back 30",
    still: 2,
    props: "counter pelvis left 50 pelvis left 50 ahead 80",
  },
  "toe-push-off": {
    start: "standing, r.hip -12, l.hip 14, l.knee 3, l.shoulder ~25 out ~25, l.hand on counter",
    moves: "lift r.heel, r.ankle -22, r.knee 14, move pelvis ahead 14, body 2, l.knee 5",
    show: "r.calf",
    arrows: "r.heel",
  },
  "pogo-jumps": {
    start: "standing, lift heel, ankle -4, knee 20, hip 12, body 3, elbow 80",
    moves: "jump 16, hip 2, knee 4, ankle -35",
    show: "calf",
    arrows: "pelvis",
  },
  "single-leg-pogo-hops": {
    start:
      "standing, arm hips, lift l.foot, l.hip 15, l.knee 80, r.knee 24, r.hip 16, lift r.heel, r.ankle 0",
    moves: "jump 16, r.hip 3, r.knee 5, r.ankle -35",
    show: "r.calf",
    arrows: "pelvis",
  },
  "single-leg-side-hops": {
    start: "standing, arm hips, lift l.foot, l.hip 15, l.knee 80, r.knee 24, r.hip 16",
    moves: ["jump 14 right 20, r.knee 10", "step r.foot right 40, r.knee 24, r.hip ~16, quick"],
    props:
      "marker r.foot right 20 back 24 fixed r.foot right 20 back 12 fixed r.foot right 20 ahead 0 fixed r.foot right 20 ahead 12 fixed r.foot right 20 ahead 24 fixed size 3",
    show: "r.ankle",
    view: "8 20",
    arrows: "pelvis",
    still: 1,
  },
  "square-hop": {
    start: "standing, arm hips, lift l.foot, l.hip 15, l.knee 80, r.knee 24, r.hip 16",
    moves: [
      "jump 14 ahead 20, r.knee 10",
      "step r.foot ahead 40, r.knee 24, r.hip ~16, quick",
      "jump 14 ahead 40 right 20, r.knee 10",
      "step r.foot right 40, r.knee 24, r.hip ~16, quick",
      "jump 14 ahead 20 right 40, r.knee 10",
      "step r.foot back 40, r.knee 24, r.hip ~16, quick",
      "jump 14 right 20, r.knee 10",
    ],
    play: "cycle",
    props: "marker r.foot fixed r.foot ahead 40 fixed r.foot ahead 40 right 40 fixed r.foot right 40 fixed",
    show: "r.ankle",
    view: "60 25",
    arrows: "pelvis",
    still: 1,
  },
  "a-skip": {
    start: "standing, elbow 85, knee 10, hip 6",
    moves: [
      "jump 10, r.hip 90, r.knee 95, r.ankle 5, l.hip 0, l.knee 3, l.shoulder 45, r.shoulder -40",
      "start, quick",
      "jump 10, l.hip 90, l.knee 95, l.ankle 5, r.hip 0, r.knee 3, r.shoulder 45, l.shoulder -40",
    ],
    play: "cycle",
    show: "calf",
    arrows: "knee",
    still: 1,
  },
} satisfies Movements;
