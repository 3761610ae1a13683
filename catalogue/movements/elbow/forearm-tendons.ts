import type { Movements } from "../../figure/movement";

export default {
  "eccentric-wrist-extension": {
    start: "sitting-table, r.hand grip, r.wrist -50",
    moves: "r.wrist 55, slow",
    props: "weight r.hand",
    show: "r.wristExtensors",
    zoom: "forearm",
    view: "70 12",
  },
} satisfies Movements;
