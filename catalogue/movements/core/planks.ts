import type { Movements } from "../../figure/movement";

export default {
  "front-plank": { start: "forearm-plank", show: "abs" },
  "side-plank": {
    start: "side-plank, r.hip on floor, lumbar side ~-25, thoracic side ~-12",
    moves: "lift r.hip, lumbar side 0, thoracic side 0",
    play: "hold",
    show: "r.obliques",
    arrows: "pelvis",
  },
} satisfies Movements;
