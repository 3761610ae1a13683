import type { Movements } from "../../figure/movement";

const ON_TABLE =
  "sitting, r.shoulder 35 out 5, r.elbow ~55, r.forearm on table, r.backOfHand slides table up 0.5";

export default {
  "grip-squeeze": {
    start: "hand-up, r.hand cup, r.fingers 15 mid 30",
    moves: "r.hand grip, r.fingers 45 mid 62 tip 40",
    props: "ball r.hand size 3",
    show: "r.hand",
    view: "-65 5",
    zoom: "hand",
    arrows: "r.middle",
    play: "hold",
  },
  "finger-extension-with-band": {
    start: "hand-up, r.hand beak",
    moves: "r.fingers 12 mid 8 tip 4, r.spread 1, r.thumb -20 out 35 mid 0 tip 0",
    props: "fingerBand r.hand",
    show: "r.hand",
    view: "-25 20",
    zoom: "hand",
    arrows: "r.middle, r.thumb",
  },
  "putty-tip-pinch": {
    start: "hand-up, r.hand pinch, r.index 38 mid 45, r.thumb on index down 3",
    moves: "r.hand pinch",
    props: "putty r.thumb r.index",
    show: "r.thumb",
    view: "-75 5",
    zoom: "hand",
    arrows: "r.index",
  },
  "putty-key-pinch": {
    start: "sitting, r.arm bent, r.hand fist, r.fingers 60 mid 85, r.thumb -18 out 18 mid 10 tip 10",
    moves: "r.thumb -4 out 22 mid 18 tip 22",
    props: "putty r.grip up 4.6 fixed size 1.3",
    show: "r.thumb",
    view: "-70 15",
    zoom: "hand",
    arrows: "r.thumb push down",
  },
  "putty-finger-scissors": {
    start: "hand-up, r.index side 18, r.middle side -4, r.ring side -6, r.little side -8, r.thumb -15",
    moves: "r.index side 3, r.middle side 0",
    props: "putty r.middle left 2 down 3.5 ahead 1 fixed size 1.3",
    show: "r.hand",
    view: "0 5",
    zoom: "hand",
    arrows: "r.index",
  },
  "putty-roll": {
    start: "sitting, r.hand flat, r.shoulder 21 out 15 turn -7, r.elbow 89 turn -73, r.wrist 17 side -3",
    moves: "r.hand flat, r.shoulder 49 out 9 turn -13, r.elbow 46 turn -74, r.wrist 5 side -3",
    props:
      "putty r.fingers ahead 2 down 2.5 left 8 fixed r.fingers ahead 2 down 2.5 right 9 fixed size 3, table r.hand back 10",
    show: "r.hand",
    view: "65 20",
    zoom: "forearm",
    arrows: "r.hand",
  },
  "towel-gather-with-the-hand": {
    start: `${ON_TABLE}, r.elbow turn -85, r.hand spread, r.spread 0.5`,
    moves: "r.fingers -5 mid 85 tip 55, r.spread 0.1, r.wrist -5",
    props: "cloth r.middle ahead 2 size 11",
    show: "r.hand",
    view: "70 30",
    zoom: "hand",
    arrows: "r.middle",
  },
  "pinch-grip-hold": {
    start: "standing, r.shoulder out 18, r.hand beak",
    props: "weight r.middle down 0.5 size 3",
    show: "r.forearm",
    view: "25 8",
    zoom: "arm r.knee",
    arrows: "none",
  },
} satisfies Movements;
