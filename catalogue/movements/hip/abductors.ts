import type { Movements } from "../../figure/movement";

export default {
  clamshell: {
    start: "side-lying, l.hip 45, l.knee 90, r.hip 45 out -8 turn 3, r.knee 90",
    moves: "r.hip 28 out 24 turn 44",
    show: "r.outerHip",
    view: "-8 30",
    arrows: "r.knee up 36",
  },
  "side-lying-hip-abduction": {
    start: "side-lying, l.hip 40, l.knee 80, r.hip 0 out -8, r.knee 0, r.ankle 0",
    moves: "r.hip out 30",
    show: "r.outerHip",
    view: "0 28",
  },
  "standing-hip-abduction": {
    start: "standing, hand on counter",
    moves: "lift r.foot, r.hip 0 out 30, r.knee 0, body side 0",
    show: "r.outerHip",
    view: "170 8",
    arrows: "r.ankle",
  },
  "lateral-band-walk": {
    start: "standing, hip 55 out 5, knee 52, arm hips",
    moves: [
      "step r.foot right 30, knee ~52, hip ~55, body 25",
      "step l.foot right 30, knee ~52, hip ~55, body 25",
    ],
    props: "kneeLoop thigh",
    show: "outerHip",
    view: "28 8",
    still: 1,
  },
  "clamshell-with-band": {
    start: "side-lying, l.hip 45, l.knee 90, r.hip 45 out -8 turn 3, r.knee 90",
    moves: "r.hip 28 out 24 turn 44",
    props: "kneeLoop thigh",
    show: "r.outerHip",
    view: "-8 30",
    arrows: "r.knee up 36",
  },
  "standing-hip-abduction-with-band": {
    start: "standing, l.shoulder 0 out 35, l.elbow ~25, l.hand on counter, r.arm hips",
    moves: "lift r.foot, r.hip 0 out 26, r.knee 0, body side 0",
    props: "loop ankle",
    show: "r.outerHip",
    view: "front",
    arrows: "r.ankle",
  },
  "monster-walk": {
    start: "standing, hip 35 out 9, knee 35, arm hips",
    moves: [
      "step r.foot ahead 28 right 8, knee ~35, hip ~35, body 15",
      "step l.foot ahead 56 left 8, knee ~35, hip ~35, body 15",
      "step r.foot ahead 56, knee ~35, hip ~35, body 15",
    ],
    props: "loop ankle",
    show: "outerHip",
    view: "35 15",
    still: 1,
  },
  "hip-hitch": {
    start:
      "standing, lift l.foot, r.foot on floor up 18, l.hip 4 out 4, l.knee 0, l.ankle 0, r.knee 0, pelvis side -19, r.hand on wallRight, l.arm hips",
    moves: "pelvis side 9, r.knee 0, l.knee 0, l.hip out 4",
    props: "step r.heel right 15",
    show: "r.outerHip",
    view: "front",
    arrows: "l.hip",
  },
  "isometric-hip-abduction-at-wall": {
    start: "standing, lift l.foot, l.hip 65 out 24 turn 14, l.knee 85, l.outerKnee on wallLeft, arm crossed",
    show: "r.outerHip",
    view: "0 4",
    arrows: "l.knee push left left 30",
  },
  "seated-hip-abduction-with-band": {
    start: "sitting, hip out 5, arm hips",
    moves: "hip out 24",
    props: "kneeLoop thigh",
    show: "outerHip",
    view: "18 25",
    arrows: "knee",
  },
  "fire-hydrant": {
    start: "all-fours",
    moves: "lift r.leg, r.hip 80 out 62, r.knee 90",
    show: "r.outerHip",
    view: "160 25",
    arrows: "r.knee",
  },
  "side-plank-clamshell": {
    start:
      "side-lying, lift l.flank, lift l.hip, lift head, body side 20, neck side 0, l.blade ahead 0, l.shoulder 0 out 70 turn -30, l.elbow 90, l.forearm on floor, l.hand fist, l.hip 25 out ~0, l.knee 90, l.knee on floor, l.ankle on floor up 1, r.hip 25 out -8 turn 2, r.knee 90",
    moves: "r.hip 10 out 20 turn 36",
    show: "outerHip",
    view: "12 22",
    arrows: "r.knee up 36",
  },
} satisfies Movements;
