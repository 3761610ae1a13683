import type { ParsedQuery } from "@shared/api";
import type { Exercise, ExerciseFields } from "@shared/api/exercises";
import { searchExercises } from "@shared/exercises/search";
import type { Language } from "@shared/languages";
import type { ExerciseRow } from "../db/tables/exercises";
import { Refusal } from "../errors";
import type { Context } from "./access";
import { catalogue, catalogueIds } from "./catalogue";
import { mediaPathFor } from "./media";

export type ExerciseContent = Omit<ExerciseFields, "mediaPath">;

const demoPaths = new Map(catalogue.en.map(({ id, mediaPath }) => [id, mediaPath]));

export function ownExercisesQuery({ db, caller }: Context) {
  return db
    .selectFrom("exercises")
    .leftJoin("media", "media.id", "exercises.mediaId")
    .selectAll("exercises")
    .select((eb) => eb.ref("media.mediaType").$castTo<"image" | "video" | null>().as("mediaType"))
    .where("exercises.practiceId", "=", caller.practiceId);
}

export function exerciseOf(
  context: Context,
  row: ExerciseRow & { mediaType: "image" | "video" | null },
): Exercise {
  const demoPath = demoPaths.get(row.demoOf ?? "") ?? null;
  return {
    id: row.id,
    practiceId: row.practiceId,
    ...(JSON.parse(row.content) as ExerciseContent),
    easierId: null,
    harderId: null,
    mediaPath: row.mediaId ? mediaPathFor(context, row.mediaId) : demoPath,
    mediaType: row.mediaType ?? (demoPath ? "demo" : null),
    deleted: row.deletedAt !== null,
  };
}

async function libraryOf(context: Context, lang: Language, includeDeleted = false) {
  const rows = await ownExercisesQuery(context)
    .$if(!includeDeleted, (query) => query.where("deletedAt", "is", null))
    .orderBy("createdAt")
    .orderBy("exercises.id")
    .execute();
  return [...catalogue[lang], ...rows.map((row) => exerciseOf(context, row))];
}

/** Whatever the patient's plans hold or have held, deleted or not. Drafts are not theirs to see. */
async function prescribedTo(context: Context, lang: Language, patientId: string) {
  const prescribed = context.db
    .selectFrom("plan_items")
    .innerJoin("plans", "plans.id", "plan_items.planId")
    .select("plan_items.exerciseId")
    .where("plan_items.patientId", "=", patientId)
    .where("plans.activatedOn", "is not", null);
  const ids = new Set((await prescribed.distinct().execute()).map(({ exerciseId }) => exerciseId));
  const rows = await ownExercisesQuery(context).where("exercises.id", "in", prescribed).execute();
  return [...catalogue[lang].filter(({ id }) => ids.has(id)), ...rows.map((row) => exerciseOf(context, row))];
}

const MOST_LISTS_KEPT = 20;
const searchedLists = new Map<string, Exercise[]>();

/** The search builds its index once for a list, so an equal list from an earlier request is searched in its place. */
function search(exercises: Exercise[], lang: Language, query: string) {
  const identities = exercises.map((exercise) =>
    exercise.practiceId ? { ...exercise, mediaPath: null } : exercise.id,
  );
  const key = lang + JSON.stringify(identities);
  const searched = searchedLists.get(key) ?? exercises;
  searchedLists.delete(key);
  searchedLists.set(key, searched);
  for (const oldKey of [...searchedLists.keys()].slice(0, -MOST_LISTS_KEPT)) searchedLists.delete(oldKey);
  // The kept list holds links that were signed for someone else.
  const current = new Map(exercises.map((exercise) => [exercise.id, exercise]));
  return searchExercises(searched, query).items.flatMap(({ id }) => current.get(id) ?? []);
}

export async function listExercises(
  context: Context,
  { lang, q, includeDeleted }: ParsedQuery<"GET /exercises">,
) {
  const { patientId } = context.caller;
  const exercises = await (patientId
    ? prescribedTo(context, lang, patientId)
    : libraryOf(context, lang, includeDeleted));
  return q ? search(exercises, lang, q) : exercises;
}

/** Refuses an id that is neither the catalogue's nor the practice's. A deleted one passes, as plans keep it. */
export async function requireExercises({ db, caller }: Context, ids: string[]) {
  const ownIds = [...new Set(ids)].filter((id) => !catalogueIds.has(id));
  if (ownIds.length === 0) return;
  const query = db.selectFrom("exercises").select("id").where("practiceId", "=", caller.practiceId);
  const known = await query.where("id", "in", ownIds).execute();
  if (known.length < ownIds.length) throw new Refusal("not_found", { message: "There is no such exercise" });
}
