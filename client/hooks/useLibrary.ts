import { newId } from "@/lib/ids";
import { queueWrite, submitWrite } from "@/lib/outbox";
import { defineQuery, useApiQuery } from "@/lib/queries";
import type { Exercise, ExerciseFields } from "@shared/api/exercises";

/** Creates the exercise, or with an id changes it. Resolves with its id. */
export async function saveExercise(fields: ExerciseFields, id?: string) {
  const options = { label: fields.title };
  if (id) {
    await submitWrite(
      "PATCH /exercises/:id",
      { params: { id }, body: fields },
      { ...options, replaceFailed: true },
    );
    return id;
  }
  const body = { ...fields, id: newId() };
  await submitWrite("POST /exercises", { body }, options);
  return body.id;
}

export async function deleteExercise({ id, title }: Exercise) {
  await queueWrite("DELETE /exercises/:id", { params: { id } }, { label: title });
}

const usageQuery = defineQuery("GET /exercises/:id/usage");

/** How many patients have it in an active plan; undefined while that is not known. */
export const usePatientsUsing = (id: string | undefined) =>
  useApiQuery(usageQuery, { params: { id: id ?? "" } }, { enabled: Boolean(id) }).data?.patients;

const favouritesQuery = defineQuery("GET /favourite-exercises", {
  pending: {
    "PUT /favourite-exercises/:id": (ids, { params }) =>
      ids.includes(params.id) ? ids : [...ids, params.id],
    "DELETE /favourite-exercises/:id": (ids, { params }) => ids.filter((id) => id !== params.id),
  },
  whenUnknown: () => [],
});

const none: string[] = [];

export const useFavouriteIds = () => useApiQuery(favouritesQuery).data ?? none;

export async function setFavourite({ id, title }: Exercise, isFavourite: boolean) {
  const route = isFavourite ? "PUT /favourite-exercises/:id" : "DELETE /favourite-exercises/:id";
  await queueWrite(route, { params: { id } }, { label: title });
}
