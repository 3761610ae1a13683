import type { Movements } from "../../figure/movement";

export default {
  "tandem-walk": {
    start: "tandem",
    moves: ["step l.foot ahead 52", "step r.foot ahead 52"],
    play: "once",
    show: "ankle",
  },
} satisfies Movements;
