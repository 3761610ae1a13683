import type { Movements } from "../../figure/movement";

export default {
  "heel-slide": {
    start: "supine, r.heel slides floor",
    moves: "r.knee 110",
    show: "r.knee",
    arrows: "r.heel",
  },
  "prone-knee-hang": {
    start: "prone-bed, lift leg, thigh on bed up 2, knee 25",
    moves: "knee 0, slow",
    play: "hold",
    props: "towelRoll under r.thigh back 8 size 3",
    show: "r.knee",
  },
} satisfies Movements;
