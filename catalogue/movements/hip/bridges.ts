import type { Movements } from "../../figure/movement";

export default {
  "glute-bridge": { start: "hook-lying", moves: "lift pelvis, hip 0", show: "glutes" },
  "single-leg-bridge": {
    start: "hook-lying, lift l.foot, l.hip 46, l.knee 0, l.ankle -10",
    moves: "lift pelvis, r.hip 0, l.hip 0, l.knee 0",
    show: "r.glutes",
    arrows: "pelvis",
  },
  "bridge-with-band": {
    start: "hook-lying, hip out 10",
    moves: "lift pelvis, hip 0 out 10",
    props: "kneeLoop thigh",
    show: "glutes",
    view: "60 25",
    arrows: "pelvis",
  },
  "bridge-with-ball-squeeze": {
    start: "hook-lying, hip out 6",
    moves: "lift pelvis, hip 0 out 6",
    props: "ball knee",
    show: "glutes",
    view: "55 22",
    arrows: "pelvis",
  },
  "marching-bridge": {
    start: "hook-lying, lift pelvis, hip 0",
    moves: [
      "lift r.foot, r.hip 65, r.knee 90, l.hip 0",
      "start",
      "lift l.foot, l.hip 65, l.knee 90, r.hip 0",
    ],
    play: "cycle",
    show: "glutes",
    still: 1,
  },
  "feet-raised-bridge": {
    start: "hook-lying, foot on step, hip ~68, knee 98",
    moves: "lift pelvis, hip 0",
    show: "glutes",
    arrows: "pelvis",
  },
  "gym-ball-bridge": {
    start: "supine, hip ~35, knee 5, calf slides gymBall down 10, shoulder out 25, hand on floor",
    moves: "lift pelvis, hip 0, knee 5",
    show: "glutes",
    arrows: "pelvis",
  },
  "hip-thrust": {
    start:
      "hook-lying, lift pelvis, lift head, lift upperBack, lift arm, body 48, upperBack on floor up 42, hip 85, knee ~105, neck 10, arm crossed",
    moves: "body 0, hip 0, neck 25",
    props: "chair back 42, wallBehind back 68",
    show: "glutes",
    arrows: "pelvis",
  },
  "single-leg-hip-thrust": {
    start:
      "hook-lying, lift pelvis, lift head, lift upperBack, lift arm, body 48, upperBack on floor up 42, r.hip 85, r.knee ~105, lift l.foot, l.hip 115, l.knee 90, neck 10, arm crossed",
    moves: "body 0, r.hip 0, l.hip 80, neck 25",
    play: "slow-back",
    props: "chair back 42, wallBehind back 68",
    show: "r.glutes",
    arrows: "pelvis",
  },
} satisfies Movements;
