import type { Movements } from "../../figure/movement";

export default {
  "adductor-squeeze": {
    start: "hook-lying, hip out 6",
    props: "ball knee",
    show: "adductors",
    view: "32 28",
    arrows: "knee push in",
  },
  "long-lever-adductor-squeeze": {
    start: "supine, hip out 3, ankle 0, heel on floor",
    props: "ball ankle",
    show: "adductors",
    view: "50 45",
    arrows: "ankle push in",
  },
  "side-lying-hip-adduction": {
    start:
      "side-lying-right, r.hip 0 out 3, r.knee 0, r.ankle 0, l.hip ~58 out ~20 turn ~58, l.knee ~98, l.foot on floor",
    moves: "r.hip out -16",
    show: "r.adductors",
    view: "-10 22",
    arrows: "r.ankle",
  },
  "standing-hip-adduction-with-band": {
    start:
      "standing, lift r.foot, r.hip 0 out 22, r.knee 0, body side 0, r.shoulder 0 out 40, r.elbow ~15, r.hand on counter, l.arm hips",
    moves: "r.hip 4 out 0, r.knee 0, body side 0",
    props: "band r.ankle anchor right 47",
    show: "r.adductors",
    view: "front",
    arrows: "r.ankle",
  },
  "short-lever-copenhagen-plank": {
    start:
      "side-lying, lift l.flank, lift head, lift leg, body side 15, lumbar side ~15, neck side 0, l.blade ahead 0, l.shoulder 0 out 55, l.elbow 90, l.forearm on floor, l.hand fist, r.hip 0 out ~30, r.knee 90, r.innerKnee slides floor up 42, l.hip 35 out ~0, l.knee 70",
    moves: "lift l.hip, lumbar side 0, body side ~0, r.hip out 0, l.hip out 10, l.shoulder out 85",
    play: "hold",
    props: "stool right 46 back 8",
    show: "r.adductors",
    view: "8 18",
    arrows: "pelvis up 34 right 10",
  },
  "copenhagen-plank": {
    start:
      "side-lying, lift l.flank, lift head, lift leg, body side 15, lumbar side ~15, neck side 0, l.blade ahead 0, l.shoulder 0 out 55, l.elbow 90, l.forearm on floor, l.hand fist, r.hip 0 out ~15, r.knee 0, r.ankle slides floor up 42, l.hip 0 out ~0, l.knee 0, l.ankle slides floor",
    moves: [
      "lift l.hip, lumbar side 0, body side ~0, r.hip out 0, r.knee 0, l.shoulder out 85",
      "lift l.leg, l.hip out 8, r.hip out 0, r.knee 0, lumbar side 0, l.shoulder out 85",
    ],
    props: "chair right 74",
    show: "r.adductors",
    view: "10 15",
    arrows: "pelvis",
  },
  "sliding-hip-adduction": {
    start: "standing, l.shoulder 5 out 42, l.elbow ~10, l.hand on counter, r.arm hips",
    moves:
      "slide r.foot right 45, r.knee 0, l.knee ~45, body 14 side 0 turn 0, lumbar side 0, thoracic side 0, over l.foot",
    props: "cloth r.foot size 17",
    show: "r.adductors",
    view: "0 14",
    arrows: "r.ankle",
  },
  "standing-hip-flexion": {
    start: "standing, l.shoulder ~0 out ~25, l.hand on counter, r.arm hips",
    moves: "lift r.foot, r.hip 85, r.knee 85, body 0",
    show: "r.hipFlexors",
    view: "80 8",
    arrows: "r.knee",
  },
  "isometric-hip-flexion": {
    start: "sitting, r.hand on r.thigh, l.hand on r.thigh ahead 7",
    moves: "lift r.foot, r.hip 97, r.knee 95",
    play: "hold",
    show: "r.hipFlexors",
    view: "70 8",
    arrows: "r.knee push up",
  },
  "standing-hip-flexion-with-band": {
    start: "standing, l.hand on wallLeft",
    moves: "lift r.foot, r.hip 88, r.knee 90, r.ankle 5, body 0",
    props: "loop foot",
    show: "r.hipFlexors",
    view: "55 8",
    arrows: "r.knee",
  },
  "psoas-march": {
    start: "tabletop, ankle 5",
    moves: "l.hip 18, l.knee 0",
    props: "loop foot",
    show: "r.hipFlexors",
    arrows: "l.heel",
  },
} satisfies Movements;
