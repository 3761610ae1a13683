import type { Movements } from "../../figure/movement";

export default {
  "thoracic-extension-over-chair": {
    start:
      "sitting, lift pelvis, pelvis on lowChair, body -3, shoulder ~105 out ~45 turn ~-10, elbow ~135, hand on head out 3 down 2, hand flat",
    moves: "thoracic -28, body -3, neck -8",
    show: "upperBack",
    view: "side",
    arrows: "r.elbow",
  },
  "foam-roller-thoracic-extension": {
    start: "hook-lying, lift upperBack, lift head, midBack on roller, thoracic 15, arm behindHead",
    moves: "thoracic -22",
    show: "upperBack",
  },
  "seated-breastbone-lift": {
    start: "sitting-edge, thoracic 22, lumbar 8, body -8, neck -12, blade ahead 3",
    moves: "thoracic -12, lumbar -4, body 6, neck 6, blade ahead -2",
    play: "hold",
    show: "upperBack",
    view: "112 7",
    zoom: "trunk",
    arrows: "chest push up ahead 22",
  },
  "upper-back-rest-over-a-towel": {
    start:
      "hook-lying, lift upperBack, upperBack on floor up 6, thoracic -16, head rests floor, shoulder -10 out 82 turn 85, elbow 5 turn 0, wrist 0, backOfHand rests floor",
    props: "towelRoll under chest ahead 3 right 10 size 4",
    show: "chest",
    view: "55 22",
    arrows: "chest push down up 28",
  },
  "wall-chest-drop": {
    start: "standing, body 22, hip 22, shoulder 140, elbow 0, hand slides wall",
    moves: "hip 65, knee 8, shoulder 172, elbow 0, thoracic -14",
    play: "hold",
    show: "upperBack",
    arrows: "upperBack",
  },
  "puppy-stretch": {
    start: "all-fours, shoulder 125, hand slides floor, wrist ~-35",
    moves: "shoulder 170, hip ~112, knee 92, thoracic -14, elbow 0, wrist ~-10",
    play: "hold",
    show: "upperBack",
    arrows: "upperBack",
  },
  "kneeling-elbows-on-chair-stretch": {
    start: "kneeling, body 62, hip ~65, shoulder ~105 out -4, elbow 70, hand flat, elbow on stool",
    moves: "shoulder ~165, body ~84, hip ~105, thoracic -12, elbow 135",
    play: "hold",
    show: "upperBack, lats",
    arrows: "upperBack",
  },
  "prone-breastbone-lift": {
    start: "prone-hands",
    moves: "lift chest, thoracic -22, lumbar -8, neck 4, belly on floor",
    play: "hold",
    show: "upperBack",
    arrows: "upperBack",
  },
  "standing-tall-against-a-wall": {
    start: "wall-lean, lift upperBack, thoracic 20, tuck -0.8, neck -5, blade ahead 3",
    moves: "upperBack slides wallBehind, thoracic -4, tuck 1, neck -4, blade ahead -1",
    play: "hold",
    show: "upperBack",
    arrows: "crown push up ahead 42 down 6",
  },
  "upper-back-foam-rolling": {
    start:
      "hook-lying, lift pelvis, lift head, lift upperBack, upperBack slides floor up 15, hip 18, knee 112, thoracic 10, arm behindHead",
    moves: "knee 72, hip 15",
    props: "foamRoller under upperBack size 7.5",
    show: "upperBack",
    arrows: "pelvis up 25",
  },
  "gym-ball-back-drape": {
    start:
      "hook-lying, lift pelvis, lift head, lift upperBack, midBack on gymBall, hip 20, knee 85, thoracic 10, neck 20, shoulder 60, elbow 10",
    moves: "thoracic -32, lumbar -16, neck -42, hip 2, shoulder 155, elbow 10",
    play: "hold",
    show: "upperBack",
    arrows: "r.hand",
  },
} satisfies Movements;
