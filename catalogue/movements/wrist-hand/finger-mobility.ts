import type { Movements } from "../../figure/movement";

export default {
  "tendon-glides": {
    start: "hand-up",
    moves: ["r.hand hook", "r.hand tabletop", "r.hand straightFist", "r.hand fist"],
    play: "sequence",
    zoom: "hand",
    view: "-60 5",
    arrows: "none",
    still: 1,
  },
} satisfies Movements;
