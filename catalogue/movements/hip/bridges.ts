import type { Movements } from "../../figure/movement";

export default {
  "glute-bridge": { start: "hook-lying", moves: "lift pelvis, hip 0", show: "glutes" },
  "gym-ball-bridge": {
    start: "supine, hip ~40, knee 5, calf on gymBall",
    moves: "lift pelvis, hip 0",
    show: "glutes",
  },
} satisfies Movements;
