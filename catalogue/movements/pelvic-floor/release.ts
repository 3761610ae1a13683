import type { Movements } from "../../figure/movement";

export default {
  "pelvic-floor-relaxation": {
    start: "supine, hip ~20 out 6, knee 38, heel on floor, hand on belly",
    moves: "belly 1, pelvicFloor -1, slow",
    props: "bolster under knee",
    show: "pelvicFloor",
    arrows: "none",
  },
  "happy-baby": {
    start: "tabletop, hip 140 out 24, knee 66, ankle 5, hand on shin, hand cup",
    moves: "pelvicFloor -1, belly 0.8, slow",
    show: "pelvicFloor",
    view: "108 14",
    arrows: "none",
  },
  "reclined-butterfly": {
    start: "supine, hip ~35 out 42 turn 50, knee 110, heel on floor, ankle out -15, hand on belly",
    moves: "pelvicFloor -1, belly 0.8, slow",
    props: "bolster under r.knee, bolster under l.knee",
    show: "pelvicFloor",
    view: "35 40",
    arrows: "none",
  },
  "wide-knee-pelvic-floor-release": {
    start:
      "all-fours, lift hand, body -8, hip 135 out 24 turn 15, knee 150, lumbar 12, thoracic 8, neck 0 turn 50, shoulder ~120 out ~25, elbow ~70 turn -80, forearm on floor",
    moves: "pelvicFloor -1, belly 0.8, slow",
    props: "bolster under chest, bolster under head",
    show: "pelvicFloor",
    view: "105 18",
    arrows: "none",
  },
  // The towel is measured from the toes, since a strap placed at the pelvis would wrap around it.
  "pelvic-floor-release-on-a-towel-roll": {
    start: "sitting, pelvis on chair up 6, arm hips, pelvis -10, lumbar 10, body -8",
    moves: "pelvis 10, lumbar -6, body 12, pelvicFloor -1, slow",
    props: "strap r.toeTip back 66 up 44 left 10 r.toeTip back 36 up 44 left 10 size 6",
    show: "pelvicFloor",
    view: "90 3",
    arrows: "chest",
  },
} satisfies Movements;
