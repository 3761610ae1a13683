import type { Starter } from "./starter";

export const upperLimb: Starter[] = [
  {
    id: "rotator-cuff-early",
    region: "shoulder",
    name: { en: "Rotator cuff pain 1: settling", de: "Rotatorenmanschette 1: Beruhigen" },
    exerciseIds: [
      "pendulum",
      "table-slide",
      "scapular-squeeze",
      "isometric-shoulder-external-rotation",
      "isometric-shoulder-abduction",
    ],
  },
  {
    id: "rotator-cuff-strength",
    region: "shoulder",
    name: { en: "Rotator cuff pain 2: strength", de: "Rotatorenmanschette 2: Kräftigen" },
    exerciseIds: [
      "band-external-rotation",
      "band-internal-rotation",
      "scaption",
      "band-row",
      "wall-push-up-plus",
    ],
  },
  {
    id: "frozen-shoulder",
    region: "shoulder",
    name: { en: "Frozen shoulder: motion", de: "Schultersteife: Beweglichkeit" },
    exerciseIds: ["pendulum", "table-slide", "supine-cane-flexion", "cane-external-rotation", "wall-walk"],
  },
  {
    id: "shoulder-stability",
    region: "shoulder",
    name: { en: "Shoulder stability", de: "Schulterstabilität" },
    exerciseIds: [
      "external-rotation-walkout",
      "serratus-punch",
      "weight-shift-on-hands",
      "ball-circles-on-the-wall",
      "band-row",
    ],
  },
  {
    id: "tennis-elbow",
    region: "elbow",
    name: { en: "Tennis elbow", de: "Tennisellenbogen" },
    exerciseIds: [
      "isometric-wrist-extension",
      "eccentric-wrist-extension",
      "hammer-rotation",
      "wrist-extensor-stretch",
    ],
  },
  {
    id: "wrist-after-cast",
    region: "wrist_hand",
    name: { en: "Wrist fracture: after the cast", de: "Handgelenksbruch: nach dem Gips" },
    exerciseIds: [
      "tendon-glides",
      "wrist-flexion-and-extension",
      "radial-and-ulnar-deviation",
      "forearm-pronation-and-supination",
      "thumb-opposition",
    ],
  },
];
