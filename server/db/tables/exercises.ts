/** A practice's own exercise. The catalogue is not stored. */
export interface ExerciseRow {
  id: string;
  practiceId: string;
  /** JSON: its words, labels and default dose, as in the API. */
  content: string;
  mediaId: string | null;
  /** The catalogue entry whose demo it shows in place of a file. */
  demoOf: string | null;
  createdAt: string;
  deletedAt: string | null;
}

export interface ExerciseTables {
  exercises: ExerciseRow;
  favourite_exercises: { practiceId: string; exerciseId: string };
}
