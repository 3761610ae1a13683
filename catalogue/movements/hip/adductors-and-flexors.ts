import type { Movements } from "../../figure/movement";

export default {
  "adductor-squeeze": {
    start: "hook-lying, hip out 6",
    props: "ball knee",
    show: "adductors",
    view: "32 28",
    arrows: "knee push in",
  },
} satisfies Movements;
