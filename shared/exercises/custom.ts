import type { ExerciseFields } from "../api/exercises";

/** What a practice's own exercise holds where nothing was given. */
export const exerciseDefaults: Omit<ExerciseFields, "title" | "bodyRegion"> = {
  aliases: [],
  instructions: "",
  cue: "",
  equipment: [],
  kind: null,
  position: null,
  level: null,
  oneSided: false,
  defaultDose: { sets: 3, reps: 10, perWeek: 3 },
  mediaPath: null,
};
