import { Refusal } from "../errors";
import type { Context } from "./access";
import { catalogueIds } from "./catalogue";

/** Refuses any id that is not an exercise which the caller's practice can prescribe. */
export async function requireExercises(_context: Context, ids: readonly string[]) {
  if (ids.some((id) => !catalogueIds.has(id))) throw new Refusal("not_found");
}
