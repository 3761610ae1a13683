import type { Movements } from "../../figure/movement";

export default {
  "controlled-jaw-opening": {
    start: "sitting",
    moves: "jaw 1, tongue up 1",
    show: "jaw",
    zoom: "face",
    view: "35 3",
    arrows: "chin",
  },
} satisfies Movements;
