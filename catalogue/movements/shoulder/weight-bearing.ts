import type { Movements } from "../../figure/movement";

export default {
  "wall-push-up": {
    start: "standing, body 12, shoulder 80, elbow 0, hand on wall",
    moves: "elbow 95, hip 0, knee 0",
    show: "triceps",
    arrows: "upperBack",
  },
  "wall-push-up-plus": {
    start: "standing, body 12, shoulder 95, elbow 0, hand on wall",
    moves: [
      "elbow 65, hip 0, knee 0, blade ahead -3",
      "elbow 0, hip 0, knee 0, blade ahead 0",
      "elbow 0, blade ahead 6, thoracic 16, hip 0, knee 0",
    ],
    show: "ribs, blade",
    arrows: "upperBack push back",
    play: "cycle",
    still: 3,
  },
  "incline-push-up": {
    start: "plank, body ~-48, hip 0, knee 0, shoulder 70, elbow 0, toes ~40, hand on floor up 72",
    moves: "elbow 95, hip 0, knee 0, shoulder ~10 out ~25",
    props: "table hand ahead 3",
    show: "triceps",
    arrows: "upperBack",
  },
  "knee-push-up": {
    start: "knee-plank",
    moves: "elbow 100, hip 0, shoulder ~0 out ~30",
    show: "triceps",
    arrows: "upperBack",
  },
  "push-up": {
    start: "plank",
    moves: "elbow 105, hip 0, knee 0, shoulder ~-5 out ~30",
    show: "triceps",
    arrows: "upperBack",
  },
  "scapular-push-up-on-all-fours": {
    start: "all-fours, blade ahead -5, elbow 0",
    moves: "blade ahead 6, elbow 0, thoracic 8",
    show: "blade, ribs",
    view: "80 15",
    arrows: "upperBack push up",
  },
  "weight-shift-on-hands": {
    start: "standing, body 20, hip 20, shoulder ~42 out 14, elbow 0, wrist ~-70, hand on counter",
    moves: ["move chest right 11, elbow 0, hip out ~0", "move chest left 11, elbow 0"],
    show: "shoulder",
    view: "150 15",
    arrows: "chest",
    play: "cycle",
    still: 1,
  },
  "ball-circles-on-the-wall": {
    start: "standing, r.shoulder 97 out 0, r.elbow 0 turn -85, r.wrist -85, r.hand flat",
    moves: ["r.shoulder 90 out 8", "r.shoulder 83 out 0", "r.shoulder 90 out -8"],
    props: "ball r.hand size 10, wall r.hand ahead 18",
    show: "r.shoulder",
    view: "130 8",
    zoom: "upper",
    play: "circle",
  },
  "seated-press-up": {
    start: "sitting, shoulder ~-15 out ~15, elbow ~40, hand on chair, blade up 3",
    moves: "lift pelvis, elbow 0, blade up -3, body ~8",
    show: "lats, triceps",
    view: "55 8",
    arrows: "pelvis push up",
  },
} satisfies Movements;
