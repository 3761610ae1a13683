import type { Movements } from "../../figure/movement";

export default {
  "band-external-rotation": {
    start: "standing, r.arm bent, r.shoulder turn -40, r.hand grip",
    moves: "r.shoulder turn 55",
    props: "band r.hand anchor left 58, wallLeft left 56, towelPad r.elbow left 4 up 6",
    show: "r.shoulderBack",
    view: "0 14",
    zoom: "upper",
  },
} satisfies Movements;
