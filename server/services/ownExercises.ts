import { randomUUID } from "node:crypto";
import type { ParsedBody } from "@shared/api";
import type { Plan } from "@shared/api/plans";
import { localDateAt } from "@shared/dates";
import { exerciseDefaults } from "@shared/exercises/custom";
import { demoOwnerOf } from "@shared/exercises/demoPaths";
import { exerciseLimits } from "@shared/exercises/vocabulary";
import { found, Refusal } from "../errors";
import { existingRecord, ownRecord, type Context } from "./access";
import { announce, announceToUsers } from "./announce";
import { catalogueIds } from "./catalogue";
import { exerciseOf, ownExercisesQuery, requireExercises, type ExerciseContent } from "./exercises";
import { attachMedia, removeMedia } from "./media";

async function getExercise(context: Context, id: string) {
  return exerciseOf(
    context,
    found(await ownExercisesQuery(context).where("exercises.id", "=", id).executeTakeFirst()),
  );
}

async function changeableRow(context: Context, id: string) {
  if (catalogueIds.has(id)) throw new Refusal("forbidden", { message: "The catalogue can only be copied" });
  return ownRecord(context, "exercises", id);
}

async function mediaColumns(context: Context, mediaPath: string | null) {
  const demoOf = (mediaPath && demoOwnerOf(mediaPath)) || null;
  if (demoOf && !catalogueIds.has(demoOf)) throw new Refusal("not_found");
  return { demoOf, mediaId: mediaPath && !demoOf ? (await attachMedia(context, mediaPath)).id : null };
}

/** A copy shares its original's file. */
async function releaseMedia(context: Context, mediaId: string) {
  const user = await context.db
    .selectFrom("exercises")
    .select("id")
    .where("mediaId", "=", mediaId)
    .executeTakeFirst();
  if (!user) await removeMedia(context, [mediaId]);
}

function plansHolding({ db, caller }: Context, exerciseId: string) {
  return db
    .selectFrom("plan_items")
    .innerJoin("plans", "plans.id", "plan_items.planId")
    .innerJoin("patients", "patients.id", "plans.patientId")
    .where("patients.practiceId", "=", caller.practiceId)
    .where("plan_items.exerciseId", "=", exerciseId)
    .where("plans.activatedOn", "is not", null);
}

export async function createExercise(context: Context, input: ParsedBody<"POST /exercises">) {
  const { db, caller, now } = context;
  const { id = randomUUID(), mediaPath, ...content } = { ...exerciseDefaults, ...input };
  if (await existingRecord(context, "exercises", input.id)) return getExercise(context, id);
  const { count } = await db
    .selectFrom("exercises")
    .select((eb) => eb.fn.countAll().as("count"))
    .where("practiceId", "=", caller.practiceId)
    .where("deletedAt", "is", null)
    .executeTakeFirstOrThrow();
  if (Number(count) >= exerciseLimits.ownExercises) throw new Refusal("too_many_exercises");

  const media = await mediaColumns(context, mediaPath);
  await db
    .insertInto("exercises")
    .values({ id, practiceId: caller.practiceId, content: JSON.stringify(content), ...media, createdAt: now })
    .execute();
  announce(context, ["GET /exercises"]);
  return getExercise(context, id);
}

export async function changeExercise(
  context: Context,
  id: string,
  input: ParsedBody<"PATCH /exercises/:id">,
) {
  const row = await changeableRow(context, id);
  const { mediaPath, ...changes } = input;
  const content = JSON.stringify({ ...(JSON.parse(row.content) as ExerciseContent), ...changes });
  const media = mediaPath === undefined ? undefined : await mediaColumns(context, mediaPath);
  await context.db
    .updateTable("exercises")
    .set({ content, ...media })
    .where("id", "=", id)
    .execute();
  if (media && row.mediaId) await releaseMedia(context, row.mediaId);

  const patients = await plansHolding(context, id).select("patients.userId").distinct().execute();
  const userIds = [context.caller.therapistId, ...patients.map(({ userId }) => userId)];
  announceToUsers(context, userIds, { routes: ["GET /exercises"] });
  return getExercise(context, id);
}

export async function deleteExercise(context: Context, id: string) {
  const { deletedAt } = await changeableRow(context, id);
  await context.db
    .updateTable("exercises")
    .set({ deletedAt: deletedAt ?? context.now })
    .where("id", "=", id)
    .execute();
  announce(context, ["GET /exercises"]);
}

export async function countPatientsUsing(context: Context, id: string) {
  await requireExercises(context, [id]);
  const plans = await plansHolding(context, id)
    .select(["plans.patientId", "plans.items", "plans.endDate", "patients.timeZone"])
    .where("plans.closedOn", "is", null)
    .where("patients.status", "!=", "archived")
    .execute();
  const current = plans.filter(
    ({ items, endDate, timeZone }) =>
      (endDate === null || endDate >= localDateAt(context.now, timeZone)) &&
      (JSON.parse(items) as Plan["items"]).some(({ exerciseId }) => exerciseId === id),
  );
  return { patients: new Set(current.map(({ patientId }) => patientId)).size };
}
