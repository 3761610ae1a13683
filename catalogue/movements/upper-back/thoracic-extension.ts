import type { Movements } from "../../figure/movement";

export default {
  "foam-roller-thoracic-extension": {
    start: "hook-lying, lift upperBack, lift head, midBack on roller, thoracic 15, arm behindHead",
    moves: "thoracic -22",
    show: "upperBack",
  },
} satisfies Movements;
