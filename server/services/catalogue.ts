import { demoHash, hasDemo } from "@catalogue/demos";
import type { Entry } from "@catalogue/entry";
import { entries } from "@catalogue/exercises";
import type { Exercise } from "@shared/api/exercises";
import { demoPath } from "@shared/exercises/demoPaths";
import type { Language } from "@shared/languages";

function toExercise(entry: Entry, language: Language): Exercise {
  const words = entry[language];
  const otherWords = entry[language === "en" ? "de" : "en"];
  const isDrawn = hasDemo(entry.id);
  return {
    id: entry.id,
    practiceId: null,
    title: words.title,
    aliases: [...words.aliases, otherWords.title, ...otherWords.aliases],
    instructions: words.steps.join("\n"),
    cue: words.cue,
    bodyRegion: entry.region,
    equipment: entry.equipment,
    kind: entry.kind,
    position: entry.position,
    level: entry.level,
    oneSided: entry.oneSided,
    defaultDose: entry.dose,
    easierId: entry.easier ?? null,
    harderId: entry.harder ?? null,
    mediaPath: isDrawn ? demoPath(entry.id, demoHash(entry.id)) : null,
    mediaType: isDrawn ? "demo" : null,
    deleted: false,
  };
}

export const catalogue: Record<Language, Exercise[]> = {
  en: entries.map((entry) => toExercise(entry, "en")),
  de: entries.map((entry) => toExercise(entry, "de")),
};

export const catalogueIds = new Set(entries.map((entry) => entry.id));
