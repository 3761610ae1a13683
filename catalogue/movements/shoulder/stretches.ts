import type { Movements } from "../../figure/movement";

export default {
  "doorway-chest-stretch": {
    start: "standing, arm goalpost, forearm on door",
    moves: "step r.foot ahead 30, move chest ahead 12",
    play: "hold",
    show: "chest",
    view: "quarter",
    arrows: "chest",
  },
} satisfies Movements;
