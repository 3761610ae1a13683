import { useCallback, useMemo } from "react";

import { patchById, upsertById } from "@/lib/lists";
import { uploadIdOf } from "@/lib/mediaPaths";
import { allWrites } from "@/lib/outbox/store";
import { uploadRoute } from "@/lib/outbox/write";
import { defineQuery, useApiQuery } from "@/lib/queries";
import type { Exercise, ExerciseFields } from "@shared/api/exercises";
import { exerciseDefaults } from "@shared/exercises/custom";
import { demoOwnerOf, demoStillPath } from "@shared/exercises/demoPaths";
import type { Language } from "@shared/languages";

import { useLanguage } from "./useLanguage";

function mediaTypeOf(path: string | null, known: Exercise["mediaType"]) {
  if (!path) return null;
  if (demoOwnerOf(path)) return "demo";
  const upload = allWrites().find(
    ({ route, recordId }) => route === uploadRoute && recordId === uploadIdOf(path),
  );
  if (!upload) return known;
  return (upload.body as { contentType: string }).contentType.startsWith("video") ? "video" : "image";
}

function withFields(exercise: Exercise, fields: Partial<ExerciseFields>): Exercise {
  const changed = { ...exercise, ...fields };
  return { ...changed, mediaType: mediaTypeOf(changed.mediaPath, exercise.mediaType) };
}

// The server names the practice; until it has, any id tells the exercise from the catalogue's.
const unsent = { practiceId: "own", easierId: null, harderId: null, mediaType: null, deleted: false };

const exercisesQuery = defineQuery("GET /exercises", {
  pending: {
    "POST /exercises": (list, { body, result }) => {
      const { id, title, bodyRegion } = body;
      if (!id || list.some((exercise) => exercise.id === id)) return list;
      return [...list, result ?? withFields({ ...exerciseDefaults, ...unsent, id, title, bodyRegion }, body)];
    },
    "PATCH /exercises/:id": (list, { params, body, result }) =>
      result ? upsertById(list, result) : patchById(list, params.id, (known) => withFields(known, body)),
    "DELETE /exercises/:id": (list, { params }) => patchById(list, params.id, { deleted: true }),
  },
});

const inputFor = (lang: Language) => ({ query: { lang, includeDeleted: "true" as const } });

const mapById = (exercises: Exercise[] = []): ReadonlyMap<string, Exercise> =>
  new Map(exercises.map((exercise) => [exercise.id, exercise]));

/** The library, or for a patient the exercises of their plans. Deleted ones are in `byId` alone. */
export function useExercises(lang?: Language) {
  const appLanguage = useLanguage();
  const input = inputFor(lang ?? appLanguage);
  const {
    data: all,
    error,
    isPending,
    refetch,
  } = useApiQuery(exercisesQuery, input, { keepPrevious: !lang });
  const data = useMemo(() => all?.filter((exercise) => !exercise.deleted), [all]);
  const byId = useMemo(() => mapById(all), [all]);
  return { data, byId, error, isPending, refetch };
}

export function useExerciseTitles() {
  const { byId } = useExercises();
  return useCallback((id: string) => byId.get(id)?.title ?? "…", [byId]);
}

/** Every exercise by its id, in a language that need not be the app's. */
export const loadExercises = async (lang: Language) => mapById(await exercisesQuery.fetch(inputFor(lang)));

export const peekExercise = (id: string, lang: Language) =>
  exercisesQuery.peek(inputFor(lang))?.find((exercise) => exercise.id === id);

/** The files that its thumbnail and demo need, for `useKeepOffline`. */
export function offlinePathsOf(exercise: Exercise | undefined) {
  const path = exercise?.mediaPath;
  if (!path) return [];
  return exercise.mediaType === "demo"
    ? [demoStillPath(path, "thumb"), demoStillPath(path, "end"), path]
    : [path];
}
