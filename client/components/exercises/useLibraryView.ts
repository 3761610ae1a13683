import { useCallback, useMemo, useState } from "react";

import { useExercises } from "@/hooks/useExercises";
import { useExerciseSearch } from "@/hooks/useExerciseSearch";
import { useFavouriteIds } from "@/hooks/useLibrary";
import { useLastDoses } from "@/hooks/usePlans";
import type { Exercise } from "@shared/api/exercises";
import { applyFilters, type Filters } from "@shared/exercises/filters";
import { searchExercises } from "@shared/exercises/search";

export const shelves = ["favourites", "recent", "mine"] as const;
export type Shelf = (typeof shelves)[number];

export interface Narrowing {
  shelf?: Shelf;
  filters: Filters;
}

export const everything: Narrowing = { filters: {} };

const mostRecent = 40;
const noExercises: Exercise[] = [];

/** The library as the query, the shelf and the filters leave it. */
export function useLibraryView(query: string) {
  const library = useExercises();
  const exercises = library.data ?? noExercises;
  const favouriteIds = useFavouriteIds();
  const lastDoses = useLastDoses().data;
  const [narrowing, setNarrowing] = useState(everything);
  const { shelf, filters } = narrowing;
  const found = useExerciseSearch(exercises, query);

  const onShelf = useCallback(
    (items: readonly Exercise[]) => {
      if (!shelf) return items;
      if (shelf === "mine") return items.filter(({ practiceId }) => practiceId !== null);
      if (shelf === "favourites") return items.filter(({ id }) => favouriteIds.includes(id));
      const recentIds = (lastDoses ?? []).slice(0, mostRecent).map(({ exerciseId }) => exerciseId);
      const recent = items.filter(({ id }) => recentIds.includes(id));
      const isRanked = items !== exercises;
      return isRanked ? recent : recent.sort((a, b) => recentIds.indexOf(a.id) - recentIds.indexOf(b.id));
    },
    [shelf, favouriteIds, lastDoses, exercises],
  );
  const unfiltered = useMemo(() => onShelf(found.items), [onShelf, found]);
  const shown = useMemo(() => applyFilters(unfiltered, filters), [unfiltered, filters]);

  return {
    library,
    favouriteIds,
    narrowing,
    setNarrowing,
    unfiltered,
    shown,
    isExact: found.isExact,
    /** How many matches the shelf and the filters hide. */
    hidden: found.items.length - shown.length,
    /** What will show for a text, without waiting for it to be drawn. */
    shownFor: (text: string) => applyFilters(onShelf(searchExercises(exercises, text).items), filters),
  };
}
