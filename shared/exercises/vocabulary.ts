export const bodyRegions = [
  "neck",
  "jaw",
  "shoulder",
  "elbow",
  "wrist_hand",
  "upper_back",
  "low_back",
  "core",
  "pelvic_floor",
  "hip",
  "knee",
  "ankle_foot",
  "balance",
  "breathing",
  "nerves",
  "vestibular",
] as const;
export type BodyRegion = (typeof bodyRegions)[number];

export const exerciseKinds = [
  "mobility",
  "stretch",
  "strength",
  "isometric",
  "balance",
  "nerve_glide",
  "breathing",
  "vestibular",
  "jumping",
] as const;
export type ExerciseKind = (typeof exerciseKinds)[number];

/** A mat, bed or head pillow is taken for granted. A door frame counts as a wall, a counter as a table. */
export const equipmentKinds = [
  "band",
  "weight",
  "ankle_weight",
  "ball",
  "gym_ball",
  "stick",
  "towel",
  "foam_roller",
  "cushion",
  "balance_pad",
  "putty",
  "pulley",
  "step",
  "chair",
  "table",
  "wall",
] as const;
export type Equipment = (typeof equipmentKinds)[number];

export const startingPositions = [
  "standing",
  "sitting",
  "supine",
  "prone",
  "side_lying",
  "all_fours",
  "kneeling",
] as const;
export type StartingPosition = (typeof startingPositions)[number];

export const exerciseLevels = ["gentle", "moderate", "demanding"] as const;
export type ExerciseLevel = (typeof exerciseLevels)[number];

export const exerciseLimits = {
  titleLength: 120,
  aliases: 30,
  instructionsLength: 4000,
  cueLength: 500,
  queryLength: 200,
  ownExercises: 5000,
} as const;
