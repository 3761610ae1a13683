import type { Tone } from "@/constants/theme";
import type { BodyRegion } from "@shared/exercises/vocabulary";

export const regionTones: Record<BodyRegion, Tone> = {
  neck: "teal",
  jaw: "teal",
  shoulder: "blue",
  elbow: "purple",
  wrist_hand: "purple",
  upper_back: "brown",
  low_back: "brown",
  core: "error",
  pelvic_floor: "error",
  hip: "purple",
  knee: "success",
  ankle_foot: "teal",
  balance: "blue",
  breathing: "neutral",
  nerves: "neutral",
  vestibular: "neutral",
};
