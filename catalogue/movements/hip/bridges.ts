import type { Movements } from "../../figure/movement";

export default {
  "glute-bridge": { start: "hook-lying", moves: "lift pelvis, hip 0", show: "glutes" },
  "gym-ball-bridge": {
    start: "supine, hip ~35, knee 5, ankle slides gymBall down 4",
    moves: "lift pelvis, hip 0, knee 5",
    show: "glutes",
    arrows: "pelvis",
  },
} satisfies Movements;
