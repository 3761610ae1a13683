import type { Movements } from "../../figure/movement";

export default {
  "ankle-pumps": { start: "supine, ankle -45", moves: "ankle 18", show: "calf", zoom: "shins" },
} satisfies Movements;
