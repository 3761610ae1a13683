import type { Starter } from "./starter";

export const spine: Starter[] = [
  {
    id: "neck-mobility",
    region: "neck",
    name: { en: "Neck pain 1: motion", de: "Nackenschmerz 1: Bewegen" },
    exerciseIds: [
      "chin-tuck",
      "neck-rotation",
      "neck-side-bend",
      "shoulder-rolls",
      "upper-trapezius-stretch",
    ],
  },
  {
    id: "neck-strength",
    region: "neck",
    name: { en: "Neck pain 2: control and strength", de: "Nackenschmerz 2: Kontrolle und Kraft" },
    exerciseIds: [
      "deep-neck-flexor-nod",
      "isometric-neck-side-bend",
      "neck-extension-on-all-fours",
      "band-row",
    ],
  },
  {
    id: "desk-work",
    region: "upper_back",
    name: { en: "Upper back at desk work", de: "Oberer Rücken bei Schreibtischarbeit" },
    exerciseIds: [
      "thoracic-extension-over-chair",
      "seated-trunk-rotation",
      "scapular-squeeze",
      "doorway-chest-stretch",
    ],
  },
  {
    id: "low-back-early",
    region: "low_back",
    name: { en: "Low back pain 1: gentle motion", de: "Kreuzschmerz 1: sanft bewegen" },
    exerciseIds: ["posterior-pelvic-tilt", "lower-trunk-rotation", "single-knee-to-chest", "cat-camel"],
  },
  {
    id: "low-back-control",
    region: "low_back",
    name: { en: "Low back pain 2: trunk control", de: "Kreuzschmerz 2: Rumpfkontrolle" },
    exerciseIds: ["dead-bug", "glute-bridge", "bird-dog", "kneeling-side-plank", "hip-hinge"],
  },
  {
    id: "low-back-lifting",
    region: "low_back",
    name: { en: "Low back pain 3: back to lifting", de: "Kreuzschmerz 3: wieder heben" },
    exerciseIds: [
      "romanian-deadlift",
      "goblet-squat",
      "suitcase-carry",
      "side-plank",
      "lifting-from-the-floor",
    ],
  },
];
