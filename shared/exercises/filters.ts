import type { Exercise } from "../api/exercises";
import type { Language } from "../languages";
import {
  equipmentLabels,
  kindLabels,
  levelLabels,
  noEquipmentLabel,
  positionLabels,
  regionLabels,
} from "./labels";

export const facets = ["bodyRegion", "equipment", "kind", "position", "level"] as const;
export type Facet = (typeof facets)[number];

/** Each facet's options, in the order in which they are offered. */
export const facetOptions: Record<Facet, Record<string, Record<Language, string>>> = {
  bodyRegion: regionLabels,
  equipment: { none: noEquipmentLabel, ...equipmentLabels },
  kind: kindLabels,
  position: positionLabels,
  level: levelLabels,
};

/** An exercise passes with any chosen option of a facet, and must pass every facet. */
export type Filters = Partial<Record<Facet, readonly string[]>>;

type Filterable = Pick<Exercise, Facet>;

function optionsOf(exercise: Filterable, facet: Facet): readonly string[] {
  if (facet === "equipment") return exercise.equipment.length > 0 ? exercise.equipment : ["none"];
  const option = exercise[facet];
  return option ? [option] : [];
}

export function applyFilters<Item extends Filterable>(exercises: readonly Item[], filters: Filters) {
  return facets.reduce((left, facet) => {
    const chosen = filters[facet];
    if (!chosen?.length) return left;
    return left.filter((exercise) => optionsOf(exercise, facet).some((option) => chosen.includes(option)));
  }, exercises);
}

/** How many exercises each option of a facet would give, with the other facets as they are. */
export function countOptions(exercises: readonly Filterable[], filters: Filters, facet: Facet) {
  const counts = new Map<string, number>();
  for (const exercise of applyFilters(exercises, { ...filters, [facet]: [] })) {
    for (const option of optionsOf(exercise, facet)) counts.set(option, (counts.get(option) ?? 0) + 1);
  }
  return counts;
}

export const toggled = <Option>(chosen: readonly Option[] = [], option: Option) =>
  chosen.includes(option) ? chosen.filter((other) => other !== option) : [...chosen, option];
