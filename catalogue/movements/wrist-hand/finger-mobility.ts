import type { Movements } from "../../figure/movement";

export default {
  "tendon-glides": {
    start: "sitting, r.shoulder 45, r.elbow 135 turn -90, r.hand flat",
    moves: ["r.hand hook", "r.hand tabletop", "r.hand straightFist", "r.hand fist"],
    play: "sequence",
    zoom: "hand",
    view: "-50 5",
    arrows: "none",
  },
} satisfies Movements;
