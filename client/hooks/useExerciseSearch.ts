import { startTransition, useEffect, useMemo, useState } from "react";

import type { Exercise } from "@shared/api/exercises";
import { prepareSearch, quickSearch, searchExercises, type SearchResult } from "@shared/exercises/search";

const typingPauseMs = 120;
const afterFirstPaintMs = 150;

/** Ranks at once, and mends typos when the typing pauses. */
export function useExerciseSearch(exercises: readonly Exercise[], query: string) {
  const quick = useMemo(() => quickSearch(exercises, query), [exercises, query]);
  const [mended, setMended] = useState<{ of: unknown; result: SearchResult<Exercise> }>();
  const isWaiting = quick.mayBeMistyped && mended?.of !== quick;
  const latest = quick.mayBeMistyped && mended && !isWaiting ? mended.result : quick;

  // Until the typos are mended the last result stays, so that "nothing found" never flashes up.
  const [settled, setSettled] = useState(latest);
  if (!isWaiting && settled !== latest) setSettled(latest);

  useEffect(() => {
    if (!quick.mayBeMistyped) return;
    const mend = () => setMended({ of: quick, result: searchExercises(exercises, query) });
    const timer = setTimeout(() => startTransition(mend), typingPauseMs);
    return () => clearTimeout(timer);
  }, [quick, exercises, query]);

  useEffect(() => {
    const timer = setTimeout(() => prepareSearch(exercises), afterFirstPaintMs);
    return () => clearTimeout(timer);
  }, [exercises]);

  return isWaiting ? settled : latest;
}
