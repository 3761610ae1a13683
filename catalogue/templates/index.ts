import type { Template } from "@shared/api/templates";
import type { Language } from "@shared/languages";
import { doseOf } from "@shared/plans/dose";
import { entries } from "../exercises";
import { general } from "./general";
import { lowerLimb } from "./lower-limb";
import { spine } from "./spine";
import { upperLimb } from "./upper-limb";

const starters = [...lowerLimb, ...upperLimb, ...spine, ...general];
const defaultDoses = new Map(entries.map(({ id, dose }) => [id, dose]));

export function starterTemplates(language: Language): Template[] {
  return starters.map(({ id, region, name, exerciseIds }) => ({
    id,
    practiceId: null,
    name: name[language],
    bodyRegion: region,
    version: 1,
    items: exerciseIds.map((exerciseId) => {
      const dose = defaultDoses.get(exerciseId);
      if (!dose) throw new Error(`The template ${id} names the unknown exercise ${exerciseId}`);
      return { id: exerciseId, exerciseId, ...doseOf(dose) };
    }),
  }));
}
