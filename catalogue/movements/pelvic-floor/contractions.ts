import type { Movements } from "../../figure/movement";

export default {
  "pelvic-floor-hold": { start: "hook-lying", moves: "pelvicFloor 1", play: "hold", show: "pelvicFloor" },
  "pelvic-floor-quick-flicks": {
    start: "sitting",
    moves: "pelvicFloor 1, quick",
    show: "pelvicFloor",
    view: "quarter",
  },
  "pelvic-floor-with-breathing": {
    start: "side-lying, hip 45, knee 80, r.hip out 4, r.hand on belly, belly 1, pelvicFloor -0.4",
    moves: "belly -0.4, pelvicFloor 0.8, slow",
    props: "kneeCushion knee",
    show: "pelvicFloor",
    arrows: "none",
  },
  "standing-pelvic-floor-hold": {
    start: "standing, knee 8, hip 5",
    moves: "pelvicFloor 1",
    play: "hold",
    show: "pelvicFloor",
    view: "25 5",
  },
  "pelvic-floor-elevator": {
    start: "sitting",
    moves: ["pelvicFloor 0.35, hold", "pelvicFloor 0.7, hold", "pelvicFloor 1, hold"],
    show: "pelvicFloor",
  },
  "pelvic-floor-brace-before-coughing": {
    start: "standing",
    moves: [
      "pelvicFloor 1",
      "r.shoulder 100 out -25 turn -75, r.elbow 100, neck 22 turn 15, thoracic 6",
      "thoracic 14, belly -0.7, quick",
    ],
    show: "pelvicFloor",
    view: "65 8",
    arrows: "none",
    still: 3,
  },
  "pelvic-floor-lift-when-standing-up": {
    start: "sitting, knee 98, arm crossed",
    moves: [
      "pelvicFloor 1, body 35",
      "lift pelvis, hip 85, knee 70",
      "hip 0, knee 0, body ~0",
      "pelvicFloor 0",
    ],
    play: "once",
    show: "pelvicFloor",
    arrows: "chest",
    still: 2,
  },
  "pelvic-floor-lift-with-squat": {
    start: "standing, hip out 8 turn 10",
    moves: [
      "hip 85, knee 85, shoulder 100, elbow 5, pelvicFloor -0.7",
      "hip 60, knee 60, shoulder 70, pelvicFloor 1",
      "hip ~0, knee 0, body 0, shoulder 0",
    ],
    play: "cycle",
    show: "pelvicFloor",
    view: "70 8",
    arrows: "pelvis",
    still: 2,
  },
  "pelvic-floor-hold-on-knees-and-elbows": {
    start:
      "all-fours, lift hand, body ~15, hip ~105, knee 92, shoulder ~105, elbow ~90 turn -80, forearm on floor, belly 0.8",
    moves: "pelvicFloor 1, belly 0",
    play: "hold",
    show: "pelvicFloor",
  },
  "pelvic-floor-with-heel-bounces": {
    start: "standing, arm hips, knee 10, hip 6, pelvicFloor 0.6",
    moves: "lift heel, ankle -25, knee 5, pelvicFloor 0.8, quick",
    show: "pelvicFloor",
    view: "70 7",
    arrows: "r.heel",
  },
} satisfies Movements;
