import type { Movements } from "../../figure/movement";

export default {
  "glute-set": { start: "supine, hand on belly", show: "glutes", view: "side", arrows: "none" },
  "supine-hip-abduction": {
    start: "supine, shoulder out 25, hand on floor, ankle 0, r.heel slides floor",
    moves: "r.hip out 28, r.knee 0",
    show: "r.outerHip",
    view: "above",
    arrows: "r.heel",
  },
  "bent-knee-fall-out": {
    start: "hook-lying, arm hips",
    moves: "lift r.foot, r.heel on floor, r.hip ~30 out 36 turn ~40",
    show: "r.hip",
    view: "8 45",
    arrows: "r.knee",
  },
  "supine-leg-roll": {
    start: "supine, hip out 7, ankle 0, heel slides floor",
    moves: ["r.hip turn 45, r.knee 0", "r.hip turn -32, r.knee 0"],
    play: "cycle",
    show: "r.hip",
    view: "15 28",
    arrows: "r.toeTip",
    still: 1,
  },
  "isometric-hip-abduction": {
    start: "supine, hip ~20 out 4, knee 38, heel on floor",
    props: "kneeLoop thigh, bolster under knee",
    show: "outerHip",
    view: "35 35",
    arrows: "knee push out",
  },
  "supine-clam-with-band": {
    start: "hook-lying, hip out 0",
    moves: "lift foot, heel on floor, hip ~34 out 32 turn ~32, ankle turn 14",
    props: "kneeLoop thigh",
    show: "outerHip",
    view: "9 48",
    arrows: "knee",
  },
  "isometric-hip-extension": {
    start: "supine-bed, l.hip ~52, l.knee 105, l.foot on bed",
    show: "r.glutes",
    arrows: "r.shin push down",
  },
  "supine-leg-lengthening": {
    start: "supine, ankle 5, knee 0, heel on floor, pelvis side -14",
    moves: "pelvis side 14, knee 0, slide r.heel ahead 4, slide l.heel back 4",
    show: "hip",
    view: "90 75",
    arrows: "r.heel",
  },
  "prone-heel-squeeze": {
    start: "prone, hip 5 out 14, knee 90, ankle 0",
    moves: "hip turn 26",
    play: "hold",
    show: "glutes",
    view: "150 28",
    arrows: "heel push in",
  },
} satisfies Movements;
