import type { Movements } from "../../figure/movement";

export default {
  "isometric-neck-side-bend": {
    start: "sitting, r.hand on r.temple, r.hand flat",
    show: "r.neckSide",
    view: "front",
    zoom: "upper",
    arrows: "crown push right",
  },
} satisfies Movements;
