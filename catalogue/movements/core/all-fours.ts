import type { Movements } from "../../figure/movement";

export default {
  "bird-dog": {
    start: "all-fours",
    moves: [
      "lift r.leg, r.hip -5, r.knee 0, l.arm overhead",
      "start",
      "lift l.leg, l.hip -5, l.knee 0, r.arm overhead",
    ],
    show: "glutes, lowBack",
    play: "cycle",
    still: 1,
  },
  "all-fours-belly-lift": {
    start: "all-fours, belly 1",
    moves: "belly -1, slow",
    show: "abs",
    arrows: "belly push up",
    play: "hold",
  },
  "all-fours-arm-reach": {
    start: "all-fours",
    moves: ["r.arm overhead", "start", "l.arm overhead"],
    show: "abs",
    play: "cycle",
    still: 1,
  },
  "all-fours-leg-slide": {
    start: "all-fours, instep slides floor up 1.5",
    moves: [
      "lift r.knee, r.knee 3, r.hip ~20, r.ankle -55",
      "start",
      "lift l.knee, l.knee 3, l.hip ~20, l.ankle -55",
    ],
    show: "abs",
    play: "cycle",
    still: 1,
    arrows: "instep down 16",
  },
  "bird-dog-elbow-to-knee": {
    start: "all-fours, lift r.leg, r.hip -5, r.knee 0, l.arm overhead",
    moves: [
      "r.hip 55, r.knee 125, l.shoulder 110, l.elbow 100",
      "r.hip 108, r.knee 135, l.shoulder 62 out -20, l.elbow 130, lumbar 14, thoracic 16, neck 20",
    ],
    show: "abs",
    still: 2,
  },
  "bear-hold": {
    start: "all-fours, lift leg, ankle 15, toes ~70, toes on floor, knee on floor",
    moves: "lift knee, move knee up 7, lumbar 0, thoracic 0, elbow 0",
    show: "abs",
    play: "hold",
    arrows: "r.knee push up",
  },
  "bear-crawl": {
    start: "all-fours, lift leg, hip 85, knee 88, ankle 15, toes ~70, toes on floor, body 0",
    moves: [
      "step r.hand ahead 20, step l.toes ahead 20, body 0, l.hip ~100, l.knee ~100, r.hip ~72, r.knee ~75, ankle 15, toes ~70, move pelvis up 2",
      "step l.hand ahead 20, step r.toes ahead 20, body 0, hip ~85, knee ~88, ankle 15, toes ~70, move pelvis up 0",
    ],
    show: "abs",
    play: "once",
    still: 1,
    arrows: "pelvis push ahead",
  },
  "bird-dog-row": {
    start:
      "all-fours, lift l.leg, l.hip -5, l.knee 0, lift r.arm, r.shoulder 42, r.elbow 62 turn 0, r.wrist 0, r.hand grip",
    moves: "r.shoulder -28 out 10, r.elbow 108",
    show: "r.lats, lowBack",
    props: "weight r.hand",
    arrows: "r.elbow up 38",
  },
} satisfies Movements;
