import type { Movements } from "../../figure/movement";

export default {
  "heel-slide": {
    start: "supine, r.heel slides floor",
    moves: "r.knee 110",
    show: "r.knee",
    arrows: "r.heel",
  },
  "prone-knee-hang": {
    start: "prone-bed, r.hip 0, r.knee 25",
    moves: "r.knee 0, slow",
    play: "hold",
    show: "r.knee",
  },
} satisfies Movements;
