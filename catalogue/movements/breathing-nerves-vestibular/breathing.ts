import type { Movements } from "../../figure/movement";

export default {
  "diaphragmatic-breathing": {
    start:
      "hook-lying, r.hand on belly ahead 3, l.shoulder ~0 out ~35 turn ~-60, l.elbow ~115, l.hand on chest, hand flat, belly -0.6",
    moves: "belly 1, slow",
    show: "diaphragm",
    view: "85 30",
    zoom: "trunk",
    arrows: "belly push up up 32",
  },
  "pursed-lip-breathing": {
    start: "sitting, ribs 0.8, belly 0.6",
    moves: ["lips 1, quick", "ribs -0.6, belly -0.5, slow"],
    play: "cycle",
    view: "55 3",
    zoom: "head chest",
    arrows: "chin push ahead ahead 16 up 3",
  },
  "lateral-costal-breathing": {
    start: "sitting, shoulder ~-25 out ~35 turn ~-40, elbow ~110, hand on ribs down 5, hand flat, ribs -0.6",
    moves: "ribs 1, slow",
    show: "ribs",
    view: "front",
    zoom: "upper",
    arrows: "ribs push out out 24 down 18",
  },
  huffing: {
    start: "sitting, ribs 0.7, belly 0.7, l.hand on belly",
    moves: "jaw 1, ribs -0.8, belly -1, thoracic 8, quick",
    show: "diaphragm",
    view: "55 3",
    zoom: "upper",
    arrows: "chin push ahead ahead 20 up 3",
  },
  "supported-cough": {
    start: "sitting, ribs 0.8, r.hand on belly ahead 10 up 8, l.hand on belly ahead 10, hand flat",
    moves: "ribs -0.7, jaw 0.7, thoracic 14, body 4, quick",
    props: "huggedCushion belly ahead 13 up 5",
    view: "35 8",
    zoom: "upper",
    arrows: "r.hand push back ahead 32",
  },
  "forward-lean-recovery-breathing": {
    start:
      "sitting, hip out 16, body 35, thoracic 12, neck -15, shoulder ~45 out ~5, elbow ~80 turn ~-20, forearm on thigh ahead 8, belly 1, ribs 0.5",
    moves: "belly -0.4, ribs -0.5, lips 1, slow",
    view: "70 8",
    arrows: "chin push ahead ahead 20",
  },
  "deep-breathing-with-arm-raise": {
    start: "sitting, arm down, ribs -0.5",
    moves: "shoulder 160, ribs 1, thoracic -6, slow",
    play: "slow-back",
    show: "ribs",
    view: "70 8",
    arrows: "r.hand",
  },
  "side-lying-rib-breathing": {
    start: "side-lying, r.shoulder 0 out 155 turn 80, r.elbow 65, ribs -0.6",
    moves: "ribs 1, slow",
    props: "towelRoll under l.ribs size 5",
    show: "r.ribs",
    view: "5 12",
    arrows: "r.ribs push up up 24",
  },
} satisfies Movements;
