import type { Movements } from "../../figure/movement";

export default {
  "heel-slide": {
    start: "supine, r.heel slides floor",
    moves: "r.knee 110",
    show: "r.knee",
    arrows: "r.heel",
  },
  "assisted-heel-slide": {
    start: "long-sitting, r.knee 12, r.heel slides floor, shoulder 50 out 4, elbow 10 turn 0, hand grip",
    moves: "r.knee 105, body ~-8, shoulder 0 out 15, elbow 100",
    play: "hold",
    props: "strap r.hand r.foot l.hand",
    show: "r.knee",
    arrows: "r.heel",
  },
  "heel-prop": {
    start: "supine, r.knee 20, r.heel slides floor up 13, l.hip ~52, l.knee 105, l.foot on floor",
    moves: "r.knee 0, slow",
    play: "hold",
    props: "towelRoll under r.heel size 7",
    show: "r.knee",
    arrows: "r.knee push down",
  },
  "seated-knee-slide": {
    start: "sitting, r.knee 60, r.foot slides floor",
    moves: "r.knee 112",
    props: "cloth r.foot",
    show: "r.knee",
    arrows: "r.heel",
  },
  "seated-assisted-knee-bend": {
    start:
      "sitting, arm down, r.knee 62, r.foot slides floor, lift l.foot, l.hip ~85 out ~-8 turn ~20, l.knee ~55, l.ankle on r.ankle ahead 8 up 5",
    moves: "r.knee 108",
    play: "hold",
    show: "r.knee",
    view: "side",
    arrows: "r.heel",
  },
  "seated-knee-swing": { start: "sitting-bed, r.knee 110", moves: "r.knee 50", show: "r.knee" },
  "wall-heel-slide": {
    start:
      "supine, r.hip 68, r.knee 20, r.ankle ~-30, r.heel slides wall, l.hip 62, l.knee 8, l.heel on wall",
    moves: "r.knee 105",
    show: "r.knee",
    arrows: "r.heel",
  },
  "prone-knee-hang": {
    start: "prone-bed, lift leg, thigh on bed up 2, l.knee 0, r.knee 25",
    moves: "r.knee 0, slow",
    play: "hold",
    props: "towelRoll under r.thigh back 8 size 4",
    show: "r.knee",
    arrows: "r.toeTip",
    view: "80 10",
  },
  "gym-ball-knee-roll-in": {
    start: "supine, hip ~32, knee 8, ankle -10, heel slides floor up 48",
    moves: "knee 92, hip ~100 out 2, ankle -10 out 0",
    props: "bigBall r.heel down 27 back 9 left 8 size 25",
    show: "knee",
    arrows: "r.heel",
  },
  "knee-bend-on-a-step": {
    start:
      "standing, r.foot on step ahead 45, r.knee ~45, l.knee 0, body 0, l.hand slides wallLeft, r.arm hips",
    moves: "r.knee 92, l.knee 0, body 8",
    play: "hold",
    show: "r.knee",
    view: "78 6",
    arrows: "r.knee",
  },
  "kneecap-glide": {
    start:
      "long-sitting, body 24, hip ~110, lumbar 12, thoracic 15, l.hip out 16, l.heel rests floor, wrist 0, r.index on r.knee right 5 back 2, l.index on r.knee left 5 back 2, hand cup",
    moves: [
      "r.index on r.knee right 8 back 2, l.index on r.knee left 2 back 2",
      "r.index on r.knee right 2 back 2, l.index on r.knee left 8 back 2",
      "r.index on r.knee right 5 back 6, l.index on r.knee left 5 back 6",
      "r.index on r.knee right 5 ahead 2, l.index on r.knee left 5 ahead 2",
    ],
    play: "cycle",
    show: "r.knee",
    view: "20 30",
    zoom: "r.knee r.elbow r.ankle r.hip",
    arrows: "r.hand",
    still: 1,
  },
  "seated-shin-rotation": {
    start: "sitting, hip out 10, lift r.toes, r.ankle 15 turn -26, body 12, hand on r.thigh",
    moves: "r.ankle 15 turn 28",
    show: "r.knee",
    view: "10 30",
    zoom: "legs",
    arrows: "r.toeTip",
  },
} satisfies Movements;
