import type { Movements } from "../../figure/movement";

export default {
  pendulum: {
    start: "standing, body 55, hip 62, knee 12, l.hand on table, r.shoulder 70 out 0, r.elbow 0",
    moves: ["r.shoulder 55 out 15", "r.shoulder 40 out 0", "r.shoulder 55 out -15"],
    play: "circle",
    show: "r.shoulder",
    view: "75 18",
  },
} satisfies Movements;
