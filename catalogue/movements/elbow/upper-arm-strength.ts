import type { Movements } from "../../figure/movement";

export default {
  "biceps-curl": {
    start: "standing, r.elbow 3 turn 85, r.hand grip",
    moves: "r.elbow 138, r.shoulder 8",
    props: "weight r.hand",
    show: "r.biceps",
    view: "55 7",
    zoom: "upper",
  },
  "band-triceps-pushdown": {
    start: "standing, r.arm bent, r.elbow 98, r.hand grip",
    moves: "r.elbow 3",
    props: "band r.hand anchor ahead 22 up 80, wall r.hand ahead 23",
    show: "r.triceps",
    view: "side",
    arrows: "r.hand",
  },
  "isometric-elbow-flexion": {
    start: "sitting, r.shoulder 8 out 6, r.elbow 88 turn 88, r.hand flat",
    props: "table r.hand ahead 3 size 75",
    show: "r.biceps",
    view: "90 0",
    zoom: "trunk",
    arrows: "r.hand push up up 16",
  },
  "isometric-elbow-extension": {
    start: "sitting, r.shoulder 16 out 6, r.elbow 90, r.hand fist",
    props: "table r.hand ahead 1 size 69",
    show: "r.triceps",
    view: "90 7",
    zoom: "trunk",
    arrows: "r.hand push down up 16",
  },
  "hammer-curl": {
    start: "standing, r.elbow 3, r.hand grip",
    moves: "r.elbow 130, r.shoulder 8",
    props: "weight r.hand",
    show: "r.biceps",
    view: "side",
    zoom: "upper",
    play: "slow-back",
  },
  "lying-triceps-extension": {
    start: "hook-lying, r.arm forward, r.shoulder 98 out 4, r.hand grip",
    moves: "r.elbow 118",
    props: "weight r.hand",
    show: "r.triceps",
    view: "side",
  },
  "triceps-kickback": {
    start:
      "standing, body 58, hip 68, knee 18, l.shoulder ~70, l.hand on table, r.shoulder -20, r.elbow 80, r.hand grip",
    moves: "r.elbow 2",
    props: "weight r.hand",
    show: "r.triceps",
    view: "side",
  },
  "chair-dip": {
    start: "sitting, lift pelvis, body 5, hip ~65, knee ~65, shoulder -36 out 10, elbow 3, hand on chair",
    moves: "elbow 65, body 8, shoulder ~-60",
    show: "triceps",
    view: "side",
    arrows: "chest",
  },
} satisfies Movements;
