import type { Movements } from "../../figure/movement";

export default {
  "sit-to-stand": {
    start: "sitting, knee 98, arm crossed",
    moves: ["body 35", "lift pelvis, hip 85, knee 70", "hip 0, knee 0, body ~0"],
    show: "quads",
    arrows: "chest",
  },
} satisfies Movements;
