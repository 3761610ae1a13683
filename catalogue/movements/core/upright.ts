import type { Movements } from "../../figure/movement";

export default {
  "pallof-press": {
    start: "standing, hip 12 out 6, knee 15, shoulder 10 out 8 turn -45, elbow 115, hand grip",
    moves: "shoulder 82 out -15 turn 0, elbow 3",
    show: "obliques",
    props: "band r.hand anchor left 85, wallLeft left 85",
    view: "48 14",
    arrows: "r.hand",
  },
  "pallof-walk-out": {
    start: "standing, hip 12, knee 15, shoulder 80 out -15, elbow 3, hand grip",
    moves: ["step r.foot right 32, knee ~15, hip ~12", "step l.foot right 32, knee ~15, hip ~12"],
    show: "obliques",
    props: "band r.hand anchor left 65, wallLeft left 65",
    view: "22 12",
    arrows: "pelvis",
    still: 1,
  },
  "band-woodchop": {
    start:
      "standing, hip out 9, knee 8, thoracic turn -32, lumbar turn -10, shoulder 128 out -15, elbow 8, hand grip",
    moves: "thoracic turn 36, lumbar turn 12, hip 22, knee 22, shoulder 42",
    show: "obliques",
    props: "band r.hand anchor left 50 up 30, wallLeft left 82",
    view: "8 8",
    arrows: "r.hand",
  },
  "half-kneeling-band-lift": {
    start:
      "half-kneeling-left, thoracic turn -36, lumbar turn -10, shoulder 30 out -15 turn 0, elbow 10 turn 0, wrist 0, hand grip",
    moves: [
      "thoracic turn 0, lumbar turn 0, shoulder 55, elbow 70",
      "thoracic turn 34, lumbar turn 10, shoulder 130, elbow 8",
    ],
    show: "obliques",
    props: "band r.hand anchor left 55 down 38, wallLeft left 76",
    view: "8 8",
    arrows: "r.hand",
  },
  "suitcase-carry": {
    start: "standing, r.shoulder out 11, r.elbow 2, r.hand grip, r.hip -14, l.hip 14",
    moves: ["step r.foot ahead 80, lift l.heel", "step l.foot ahead 80, lift r.heel"],
    show: "obliques",
    props: "weight r.hand size 5.5",
    view: "55 10",
    play: "once",
    still: 1,
    arrows: "chest push ahead",
  },
  "farmers-carry": {
    start: "standing, shoulder out 12, elbow 2, hand grip, r.hip -12, l.hip 12",
    moves: ["step r.foot ahead 68, lift l.heel", "step l.foot ahead 68, lift r.heel"],
    show: "abs, forearm",
    props: "weight hand size 5.5",
    view: "48 10",
    play: "once",
    still: 1,
    arrows: "chest push ahead",
  },
  "weighted-side-bend": {
    start: "standing, hip out 5, r.arm hips, l.shoulder out 10, l.elbow 2, l.hand grip",
    moves: "lumbar side -18, thoracic side -14, l.shoulder out 35",
    show: "r.obliques",
    props: "weight l.hand size 4.5",
    view: "12 6",
    arrows: "head",
  },
  "tall-kneeling-halo": {
    start: "kneeling, hand on chin ahead 18 out 5, hand grip",
    moves: [
      "r.hand on r.temple right 13 back 4, l.hand on r.temple right 11 up 9 ahead 4",
      "hand on head back 11 up 4 out 5",
      "l.hand on l.temple left 13 back 4, r.hand on l.temple left 11 up 9 ahead 4",
    ],
    show: "abs",
    props: "weight hand",
    view: "25 14",
    play: "cycle",
    arrows: "r.hand",
    still: 1,
  },
  "seated-table-press": {
    start: "sitting, shoulder ~55, elbow 15, wrist ~-25, hand on table",
    show: "abs",
    arrows: "r.hand push down",
  },
} satisfies Movements;
