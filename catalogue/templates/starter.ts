import type { BodyRegion } from "@shared/exercises/vocabulary";
import type { Language } from "@shared/languages";

/** A model-written starting point, which no clinician has reviewed. Its doses are the catalogue's defaults. */
export interface Starter {
  id: string;
  region: BodyRegion;
  name: Record<Language, string>;
  exerciseIds: string[];
}
