import type { Movements } from "../../figure/movement";

export default {
  pendulum: {
    start: "standing, body 55, hip 62, knee 12, l.hand on table, r.shoulder 70 out 0, r.elbow 0",
    moves: ["r.shoulder 55 out 15", "r.shoulder 40 out 0", "r.shoulder 55 out -15"],
    show: "r.shoulder",
    view: "75 18",
    play: "circle",
  },
  "table-slide": {
    start: "sitting, r.shoulder ~20, r.elbow ~70, r.hand slides table",
    moves: "body 38, r.elbow 5, r.shoulder ~110",
    props: "cloth r.hand up 4",
    show: "r.shoulder",
    view: "80 14",
    arrows: "r.hand",
  },
  "wall-walk": {
    start: "standing, r.shoulder 25, r.elbow 75 turn -85, r.wrist -45, r.hand cup, r.middle slides wall",
    moves: [
      "r.shoulder ~75, r.elbow ~70, r.wrist -10",
      "step r.foot ahead 12, r.shoulder ~115, r.elbow ~40",
      "step l.foot ahead 12, r.shoulder 148, r.elbow 8, r.wrist 0",
    ],
    show: "r.shoulder",
    arrows: "r.hand",
  },
  "self-assisted-shoulder-flexion": {
    start: "hook-lying, r.shoulder 25 out -18 turn -30, r.elbow 25, l.hand on r.wrist, l.hand grip",
    moves: ["r.shoulder 90 out -18, r.elbow 12", "r.shoulder 150"],
    show: "r.shoulder",
    view: "28 38",
    arrows: "r.hand",
    zoom: "head pelvis hand elbow",
  },
  "arm-cradle": {
    start:
      "sitting, body 20, r.shoulder 42 out -10 turn -90, r.elbow 90, l.hand on r.elbow down 3, l.hand cup",
    moves: [
      "r.shoulder 42 out -35 turn -95, r.elbow 70, thoracic turn -12",
      "r.shoulder 42 out 15 turn -80, r.elbow 105, thoracic turn 15",
    ],
    show: "r.shoulder",
    view: "25 4",
    arrows: "r.elbow right 26 down 10",
    play: "cycle",
    zoom: "upper",
  },
  "sideways-table-slide": {
    start: "sitting, r.shoulder ~0 out ~35 turn ~70, r.elbow ~60, r.hand slides table",
    moves: "lumbar side 14, thoracic side 14, r.elbow 5, r.shoulder 0 out ~95",
    props: "cloth r.hand up 4",
    show: "r.shoulder",
    view: "0 14",
    arrows: "r.hand",
  },
  "table-walk-back": {
    start: "standing, body 8, hip 8, shoulder ~30, elbow ~15, hand on counter",
    moves: [
      "step r.foot back 45, body ~40, hip ~40, elbow 3",
      "step l.foot back 45, hip 80, knee 8, body ~75, shoulder ~150, elbow 3",
    ],
    show: "shoulder",
    arrows: "pelvis",
  },
  "sideways-wall-walk": {
    start:
      "standing, r.shoulder 0 out 35 turn 85, r.elbow 70 turn -85, r.wrist -40, r.hand cup, r.middle slides wallRight",
    moves: [
      "r.shoulder out ~75, r.elbow ~65, r.wrist -10",
      "step r.foot right 14, r.shoulder out ~115, r.elbow ~40",
      "step l.foot right 14, r.shoulder 0 out 145, r.elbow 8, r.wrist 0",
    ],
    show: "r.shoulder",
    view: "front",
    arrows: "r.hand",
  },
  "gym-ball-roll-up-the-wall": {
    start: "standing, shoulder 35 out 0, elbow 90 turn -85, wrist -55, hand flat",
    moves: ["shoulder 85, elbow 76, wrist -20", "shoulder 141, elbow 8, wrist -35, body 4"],
    props: "bigBall r.hand ahead 22 l.hand ahead 22 size 24, wall r.hand ahead 46",
    show: "shoulder",
    arrows: "r.elbow",
  },
} satisfies Movements;
