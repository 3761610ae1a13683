import type { Movements } from "../../figure/movement";

export default {
  "supine-cane-flexion": {
    start: "hook-lying, shoulder 18 out 4, elbow 0 turn -85, hand grip",
    moves: "shoulder 160",
    props: "stick hand",
    show: "r.shoulder",
    view: "raised",
  },
  "pulley-shoulder-flexion": {
    start: "sitting, r.shoulder 35, r.elbow 65, l.shoulder 140, l.elbow 15, hand grip",
    moves: "r.shoulder 145, r.elbow 10, l.shoulder 35, l.elbow 65",
    props: "pulley hand",
    show: "r.shoulder",
    view: "65 8",
  },
} satisfies Movements;
