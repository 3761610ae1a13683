import type { Context } from "./access";
import { announce } from "./announce";
import { requireExercises } from "./exercises";

export async function listFavourites({ db, caller }: Context) {
  const query = db.selectFrom("favourite_exercises").select("exerciseId");
  const rows = await query.where("practiceId", "=", caller.practiceId).orderBy("exerciseId").execute();
  return rows.map(({ exerciseId }) => exerciseId);
}

export async function setFavourite(context: Context, exerciseId: string, isFavourite: boolean) {
  const { db, caller } = context;
  await requireExercises(context, [exerciseId]);
  const row = { practiceId: caller.practiceId, exerciseId };
  await db
    .deleteFrom("favourite_exercises")
    .where((eb) => eb.and(row))
    .execute();
  if (isFavourite) await db.insertInto("favourite_exercises").values(row).execute();
  announce(context, ["GET /favourite-exercises"]);
}
