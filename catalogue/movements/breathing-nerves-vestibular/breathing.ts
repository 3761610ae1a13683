import type { Movements } from "../../figure/movement";

export default {
  "diaphragmatic-breathing": {
    start: "hook-lying, r.hand on belly, l.hand on chest, hand flat, belly -0.6",
    moves: "belly 1, slow",
    show: "diaphragm",
    zoom: "trunk",
    arrows: "belly push up",
  },
} satisfies Movements;
