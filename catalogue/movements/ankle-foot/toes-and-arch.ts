import type { Movements } from "../../figure/movement";

export default {
  "towel-curl": {
    start: "sitting",
    moves: "r.toes -45, r.arch 1, lift r.toes, r.ankle ~8",
    props: "cloth r.toeTip fixed",
    show: "r.sole",
    zoom: "foot",
    view: "-70 14",
  },
} satisfies Movements;
