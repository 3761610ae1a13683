import type { Movements } from "../../figure/movement";

export default {
  "tandem-walk": {
    start: "tandem, l.hand slides wallLeft",
    moves: ["step l.foot ahead 52", "step r.foot ahead 52"],
    play: "once",
    show: "ankle",
    view: "75 10",
  },
} satisfies Movements;
