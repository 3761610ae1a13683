import { useMemo } from "react";

import { useExercises } from "@/hooks/useExercises";
import { useLanguage } from "@/hooks/useLanguage";
import type { Template } from "@shared/api/templates";
import { regionLabels } from "@shared/exercises/labels";
import type { BodyRegion } from "@shared/exercises/vocabulary";
import { fold, spellingsOf, wordsOf } from "@shared/search/fold";

/** Templates whose name holds every typed word, then those that hold it in their region or exercises. */
export function useTemplateSearch(templates: Template[], text: string, region?: BodyRegion) {
  const language = useLanguage();
  const { byId } = useExercises();
  const keys = useMemo(
    () =>
      templates.map((template) => {
        const titles = template.items.map(({ exerciseId }) => byId.get(exerciseId)?.title);
        const label = template.bodyRegion && regionLabels[template.bodyRegion][language];
        const keyOf = (parts: unknown[]) => spellingsOf(parts.join(" ")).join(" ");
        return { template, name: keyOf([template.name]), all: keyOf([template.name, label, ...titles]) };
      }),
    [templates, byId, language],
  );
  return useMemo(() => {
    const words = wordsOf(fold(text));
    // A practice's own template names no region, so it belongs to those of its exercises.
    const isInRegion = ({ bodyRegion, items }: Template) =>
      !region ||
      (bodyRegion
        ? bodyRegion === region
        : items.some(({ exerciseId }) => byId.get(exerciseId)?.bodyRegion === region));
    const matching = (field: "name" | "all") =>
      keys.filter((key) => words.every((word) => key[field].includes(word)));
    return [...new Set([...matching("name"), ...matching("all")])]
      .map(({ template }) => template)
      .filter(isInRegion);
  }, [keys, text, region, byId]);
}
