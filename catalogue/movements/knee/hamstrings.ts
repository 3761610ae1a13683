import type { Movements } from "../../figure/movement";

export default {
  "standing-hamstring-curl": {
    start: "standing, hand on chairBack",
    moves: ["lift r.foot, r.hip 6, r.knee 45, r.ankle -5", "r.hip 0, r.knee 105, r.ankle -15"],
    show: "r.hamstrings",
    arrows: "r.heel",
  },
  "hamstring-set": {
    start: "supine, r.knee 45, r.ankle 5, r.heel on floor",
    show: "r.hamstrings",
    arrows: "r.heel push down",
  },
  "prone-hamstring-curl": {
    start: "prone",
    moves: "r.knee 105, r.hip 4, r.ankle -20",
    play: "slow-back",
    props: "ankleWeight r.ankle",
    show: "r.hamstrings",
  },
  "seated-band-hamstring-curl": {
    start: "sitting-edge, lift r.foot, r.hip 86, r.knee 18, r.ankle 5",
    moves: "r.hip 92, r.knee 122, r.ankle 18",
    play: "slow-back",
    props: "band r.ankle anchor ahead 45 down 18, wall ahead 125",
    show: "r.hamstrings",
  },
  "gym-ball-hamstring-curl": {
    start: "supine, hip ~32, knee 5, ankle -10, heel slides floor up 48",
    moves: ["lift pelvis, hip 0, knee 5", "knee 90, hip 10, ankle -35"],
    props: "bigBall r.heel down 27 back 9 left 8 size 25",
    show: "hamstrings",
    arrows: "r.knee",
  },
  "hamstring-slider": {
    start: "hook-lying, lift toes, ankle 0, heel slides floor",
    moves: [
      "lift pelvis, hip 0, knee ~95, slide heel back 0",
      "knee 32, hip -8, slow",
      "pelvis on floor, knee ~38, hip ~10, slide heel back 0",
    ],
    play: "cycle",
    props: "cloth heel",
    show: "hamstrings",
    arrows: "r.heel",
    still: 2,
  },
  "hamstring-walkout": {
    start: "hook-lying",
    moves: [
      "lift pelvis, hip 0",
      "step r.heel ahead 12, r.hip -3, l.hip ~0",
      "step l.heel ahead 22, l.hip -6, r.hip ~0",
      "step r.heel ahead 20, r.hip -8, l.hip ~-4",
      "step l.heel ahead 10, hip -8",
    ],
    show: "hamstrings",
    still: 3,
  },
  "nordic-hamstring-curl": {
    start: "kneeling, knee on cushion down 4, instep on floor up 1.5, shoulder 15, elbow 100",
    moves: [
      "body 40, hip 0, knee ~55, slow",
      "body 72, hip 5, knee ~25, shoulder ~65, elbow ~50, hand on floor",
    ],
    props: "stick r.ankle up 8 right 10 fixed l.ankle up 8 fixed",
    show: "hamstrings",
    view: "72 10",
    arrows: "upperBack",
    still: 1,
  },
  "long-lever-hamstring-hold": {
    start: "supine, r.hip ~40, r.knee 25, r.heel on chair, l.hip 100, l.knee 100",
    moves: "lift pelvis, r.hip 2, r.knee ~20, l.hip 90",
    play: "hold",
    show: "r.hamstrings",
    arrows: "pelvis",
  },
} satisfies Movements;
