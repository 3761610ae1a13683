import type { Movements } from "../../figure/movement";

export default {
  "pelvic-floor-hold": { start: "hook-lying", moves: "pelvicFloor 1", play: "hold", show: "pelvicFloor" },
} satisfies Movements;
