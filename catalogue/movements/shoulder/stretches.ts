import type { Movements } from "../../figure/movement";

export default {
  "doorway-chest-stretch": {
    start: "standing, arm goalpost, forearm on door",
    moves: "step r.foot ahead 30, body 3, move pelvis ahead 10",
    play: "hold",
    show: "chest",
    view: "quarter",
    arrows: "chest push ahead",
  },
} satisfies Movements;
