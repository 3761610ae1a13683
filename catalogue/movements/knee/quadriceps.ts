import type { Movements } from "../../figure/movement";

export default {
  "quad-set": {
    start: "supine, r.knee 18, r.heel slides floor",
    moves: "r.knee 6, r.ankle 10",
    play: "hold",
    props: "towelRoll under r.knee size 4",
    show: "r.quads",
    zoom: "legs",
    arrows: "r.knee push down",
  },
  "straight-leg-raise": {
    start: "supine, l.hip ~52, l.knee 105, l.foot on floor",
    moves: "r.hip 42, r.ankle 8",
    show: "r.quads",
  },
  "short-arc-quad": {
    start: "supine, r.knee 42, r.heel on floor, l.hip ~52 out 4, l.knee 105, l.foot on floor",
    moves: "lift r.foot, r.hip 17, r.knee 0, r.ankle 5",
    props: "foamRoller under r.knee fixed",
    show: "r.quads",
  },
  "long-arc-quad": {
    start: "sitting",
    moves: "lift r.foot, r.hip 86, r.knee 0, r.ankle 12",
    play: "hold",
    show: "r.quads",
  },
  "terminal-knee-extension": {
    start: "standing, arm hips, step l.foot back 18, lift r.heel, r.knee 38, l.knee 4",
    moves: "r.foot on floor, r.knee 0, l.knee ~2",
    props: "band r.knee anchor ahead 65, wall ahead 78",
    show: "r.quads",
    arrows: "r.knee",
  },
  "resisted-leg-extension": {
    start: "sitting, arm down",
    moves: "lift r.foot, r.knee 0",
    play: "slow-back",
    props: "band r.ankle anchor back 55",
    show: "r.quads",
  },
  "isometric-knee-extension": {
    start: "sitting, r.knee 65, r.toeTip on wall",
    show: "r.quads",
    arrows: "r.shin push ahead",
  },
  "wall-ball-knee-press": {
    start: "wall-lean, l.hip 18, l.knee 2, lift r.heel, r.hip ~32, r.knee 32, arm crossed",
    moves: "r.foot on floor, r.knee 4",
    play: "hold",
    props: "ball r.knee back 23 fixed size 10",
    show: "r.quads",
    arrows: "r.knee push back",
  },
  "band-leg-press": {
    start: "supine, r.hip 100, r.knee 105, r.ankle 0, shoulder 5 out 12, elbow 85 turn 0, hand grip",
    moves: "r.hip 35, r.knee 0",
    play: "slow-back",
    props: "band r.hand r.foot l.hand",
    show: "r.quads",
    arrows: "r.heel",
  },
  "seated-straight-leg-raise": {
    start: "sitting-edge, arm down, lift r.foot, r.hip ~62, r.knee 0, r.ankle 5, r.heel on floor",
    moves: "lift r.foot, r.hip 88, r.knee 0, body 0",
    show: "r.quads",
  },
  "reverse-nordic": {
    start: "kneeling, arm crossed",
    moves: "body -30, hip 0, knee ~122, slow",
    show: "quads",
    arrows: "upperBack",
  },
} satisfies Movements;
