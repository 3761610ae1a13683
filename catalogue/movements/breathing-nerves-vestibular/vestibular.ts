import type { Movements } from "../../figure/movement";

export default {
  "gaze-stabilisation": {
    start: "sitting, r.shoulder 100 out -15, r.elbow 15 turn 0, r.hand thumbUp, neck turn -25, eyes side 0.9",
    moves: "neck turn 25, eyes side -0.9",
    view: "-42 5",
    zoom: "head chest r.hand r.thumb",
    arrows: "nose up 17 ahead 8",
  },
  "brandt-daroff-exercise": {
    start: "sitting-bed, neck turn -45",
    moves: [
      "body side 80, hip ~70, r.shoulder 70, r.elbow 80, hold",
      "start",
      "neck turn 45",
      "body side -80, hip ~70, l.shoulder 70, l.elbow 80, hold",
    ],
    play: "cycle",
    view: "0 22",
    arrows: "crown",
    still: 1,
  },
  "walking-with-head-turns": {
    start: "standing",
    moves: [
      "step r.foot ahead 35, neck turn 55",
      "step l.foot ahead 70",
      "step r.foot ahead 70, neck turn -55",
      "step l.foot ahead 35",
    ],
    play: "once",
    props: "wallLeft left 55 pelvis left 55 ahead 110",
    view: "50 8",
    arrows: "nose ahead 35",
    still: 1,
  },
  "vertical-gaze-stabilisation": {
    start: "sitting, r.shoulder 100 out -15, r.elbow 15 turn 0, r.hand thumbUp, neck -18, eyes up -1",
    moves: "neck 18, eyes up 1",
    view: "-55 5",
    zoom: "head chest r.hand r.thumb",
    arrows: "nose",
  },
  "smooth-pursuit": {
    start: "sitting, r.shoulder 88 out 20, r.elbow 25 turn 0, r.hand thumbUp, eyes side 1",
    moves: "r.shoulder out -45, eyes side -1, slow",
    play: "slow-back",
    view: "0 10",
    zoom: "head chest r.hand r.thumb",
    arrows: "r.hand down 13",
  },
  "gaze-shifts-between-two-targets": {
    start: "sitting, shoulder 92 out 8, elbow 20 turn 0, hand thumbUp",
    moves: [
      "eyes side 1, quick",
      "neck turn 25, eyes side 0",
      "eyes side -1, quick",
      "neck turn -25, eyes side 0",
    ],
    play: "cycle",
    view: "0 10",
    zoom: "head chest hand thumb",
    arrows: "nose up 18",
    still: 2,
  },
  "seated-bending-habituation": {
    start: "sitting, hip out 12, hand on thigh ahead 10",
    moves: "body 36, lumbar 14, thoracic 16, neck 25",
    arrows: "crown",
  },
} satisfies Movements;
