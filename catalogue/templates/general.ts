import type { Starter } from "./starter";

export const general: Starter[] = [
  {
    id: "falls-supported",
    region: "balance",
    name: { en: "Falls prevention 1: with support", de: "Sturzprävention 1: mit Halt" },
    exerciseIds: [
      "sit-to-stand",
      "heel-raise",
      "standing-hip-abduction",
      "standing-march",
      "feet-together-stance",
    ],
  },
  {
    id: "falls-walking",
    region: "balance",
    name: { en: "Falls prevention 2: stepping and walking", de: "Sturzprävention 2: Schritte und Gehen" },
    exerciseIds: [
      "tandem-stance",
      "single-leg-stance",
      "alternate-step-taps",
      "sideways-walk",
      "tandem-walk",
      "figure-of-eight-walk",
    ],
  },
  {
    id: "pelvic-floor-basics",
    region: "pelvic_floor",
    name: { en: "Pelvic floor: basics", de: "Beckenboden: Grundlagen" },
    exerciseIds: [
      "pelvic-floor-with-breathing",
      "pelvic-floor-hold",
      "pelvic-floor-quick-flicks",
      "pelvic-floor-brace-before-coughing",
    ],
  },
  {
    id: "breathlessness",
    region: "breathing",
    name: { en: "Breathlessness: breathing and activity", de: "Atemnot: Atmung und Aktivität" },
    exerciseIds: [
      "pursed-lip-breathing",
      "diaphragmatic-breathing",
      "deep-breathing-with-arm-raise",
      "sit-to-stand",
    ],
  },
];
