import type { Movements } from "../../figure/movement";

export default {
  "cross-body-shoulder-stretch": {
    start:
      "standing, r.arm across, r.shoulder 85 out -25, l.shoulder ~45 out ~-15 turn ~-30, l.elbow ~110, l.hand on r.elbow",
    moves: "r.shoulder 85 out -58",
    show: "r.shoulder",
    view: "-12 12",
    zoom: "upper",
    arrows: "r.elbow down 25",
    play: "hold",
  },
  "doorway-chest-stretch": {
    start: "standing, arm goalpost, forearm on door",
    moves: "step r.foot ahead 30, body 3, move pelvis ahead 10",
    show: "chest",
    view: "quarter",
    arrows: "chest push ahead",
    play: "hold",
  },
  "sleeper-stretch": {
    start:
      "side-lying-right, thoracic 15, neck -15, r.shoulder -70 out 176 turn 90, r.elbow 90 turn -80, l.hand on r.wrist, l.hand cup",
    moves: "r.shoulder turn 42",
    show: "r.shoulder",
    view: "25 28",
    zoom: "crown pelvis r.elbow r.hand l.shoulder l.elbow r.knee",
    arrows: "r.hand",
    play: "hold",
  },
  "towel-stretch-behind-the-back": {
    start:
      "standing, r.shoulder -30 out 20 turn -80, r.elbow 65, l.shoulder 155 out 10 turn -35, l.elbow 125, hand grip",
    moves: "r.shoulder -45 out 22 turn -88, r.elbow 112, l.shoulder 168, l.elbow 80",
    props: "strap hand",
    show: "r.shoulder",
    view: "170 6",
    zoom: "upper",
    arrows: "l.hand",
    play: "hold",
  },
  "doorway-external-rotation-stretch": {
    start: "standing, r.arm bent, r.shoulder turn 5, r.wrist -60, r.hand on door",
    moves: [
      "step l.foot back 10, body turn -25, neck turn -30, r.elbow 90, r.shoulder 0 out 6 turn ~30",
      "step r.foot ahead 8, body turn -50, neck turn -60, r.elbow 90, r.shoulder 0 out 6 turn ~55",
    ],
    show: "r.shoulder",
    view: "140 40",
    arrows: "nose left 22",
    play: "hold",
    zoom: "upper",
  },
  "doorway-lat-stretch": {
    start: "standing, body 10, hip 10, r.shoulder 75, r.elbow 15, r.hand on door, r.hand grip",
    moves: "hip 92, knee 45, body ~60, r.elbow 3, r.shoulder ~160, l.hand on l.thigh",
    show: "r.lats",
    arrows: "pelvis",
    play: "hold",
  },
  "foam-roller-chest-stretch": {
    start:
      "hook-lying, pelvis on roller, upperBack on roller, head on roller, hip ~35 out 10, knee 95, arm forward",
    moves: "shoulder 90 out 104, elbow 8, slow",
    show: "chest",
    view: "35 30",
    play: "hold",
  },
  "clasped-hands-shoulder-stretch": {
    start: "standing, shoulder -30 out 5 turn -70, elbow 45, hand grip",
    moves: ["shoulder -25 out -14 turn -30, elbow 3, blade ahead -4", "shoulder -50"],
    show: "shoulderFront, chest",
    view: "110 8",
    arrows: "r.hand",
    play: "hold",
  },
  "supine-butterfly-shoulder-stretch": {
    start: "hook-lying, shoulder ~125 out ~15 turn ~-20, elbow ~135, hand on head, hand flat",
    moves: "shoulder ~170 out ~58 turn ~-75, elbow ~135, hand on head out 6",
    show: "shoulderFront",
    view: "25 45",
    arrows: "elbow",
    play: "hold",
  },
} satisfies Movements;
