import { randomUUID } from "node:crypto";
import { isFromWrongClock, isOpenToPatient } from "@shared/adherence/logs";
import type { ParsedBody, QueryRouteKey } from "@shared/api";
import type { Completion } from "@shared/api/completions";
import { earlierOf, localDateAt } from "@shared/dates";
import { lookupBy } from "../db/lookup";
import type { CompletionRow } from "../db/tables/plans";
import { found, Refusal } from "../errors";
import { ownPatient, ownRecord, type Context } from "./access";
import { announce } from "./announce";
import { figureRoutes, isSyncStale, noteSync } from "./logbook";

function completionOf({ practiceId, changedAt, byTherapist, ...fields }: CompletionRow): Completion {
  return { ...fields, byTherapist: byTherapist === 1 };
}

function announceLog(context: Context, { patientId, comment }: CompletionRow, userId: string | null) {
  const routes: QueryRouteKey[] = comment ? [...figureRoutes, "GET /recent-comments"] : figureRoutes;
  announce(context, routes, { id: patientId, userId });
}

const itemToLog = lookupBy((db, planItemId) =>
  db
    .selectFrom("plan_items")
    .innerJoin("plans", "plans.id", "plan_items.planId")
    .innerJoin("patients", "patients.id", "plans.patientId")
    .leftJoin("patient_syncs", "patient_syncs.patientId", "patients.id")
    .select([
      "planId",
      "plans.practiceId",
      "plans.patientId",
      "countsUntil",
      "userId",
      "timeZone",
      "syncedAt",
    ])
    .where("plan_items.id", "=", planItemId),
);

/** The busiest route: as a rule, one read and one insert. */
export async function addCompletion(context: Context, input: ParsedBody<"POST /completions">) {
  const { db, caller, now } = context;
  const item = found(await itemToLog(db, input.planItemId));
  const { practiceId, patientId, countsUntil } = item;
  const isOwn =
    practiceId === caller.practiceId &&
    [caller.patientId, input.patientId].every((id) => !id || id === patientId);
  // Only a draft has no `countsUntil`.
  if (!isOwn || countsUntil === null) throw new Refusal("not_found");

  const today = localDateAt(now, item.timeZone);
  const stamp = isFromWrongClock(input.localDate, today) ? { localDate: today, completedAt: now } : input;
  const row: CompletionRow = {
    id: input.id ?? randomUUID(),
    practiceId,
    patientId,
    planItemId: input.planItemId,
    completedAt: stamp.completedAt,
    localDate: stamp.localDate,
    painScore: input.painScore ?? null,
    comment: input.comment ?? null,
    effort: input.effort ?? null,
    skipReason: input.skipReason ?? null,
    byTherapist: caller.role === "therapist" ? 1 : 0,
    undoneAt: null,
    changedAt: now,
  };
  const { numInsertedOrUpdatedRows } = await db
    .insertInto("completions")
    .values(row)
    .onConflict((conflict) => conflict.column("id").doNothing())
    .executeTakeFirstOrThrow();
  if (!numInsertedOrUpdatedRows) return completionOf(await ownRecord(context, "completions", row.id));

  if (row.localDate > countsUntil) {
    await db.updateTable("plans").set({ countsUntil: row.localDate }).where("id", "=", item.planId).execute();
  }
  if (caller.role === "patient" && isSyncStale(item.syncedAt, now)) await noteSync(context, patientId);
  announceLog(context, row, item.userId);
  return completionOf(row);
}

export async function undoCompletion(
  context: Context,
  id: string,
  { tappedOn }: ParsedBody<"POST /completions/:id/undo">,
) {
  const { db, caller, now } = context;
  const row = await ownRecord(context, "completions", id);
  if (row.undoneAt) return completionOf(row);

  const { timeZone, userId } = await ownPatient(context, row.patientId);
  const today = localDateAt(now, timeZone);
  const isAllowed =
    caller.role === "therapist"
      ? row.byTherapist === 1
      : row.byTherapist === 0 && isOpenToPatient(row.localDate, earlierOf(tappedOn ?? today, today));
  if (!isAllowed) throw new Refusal("log_closed");

  await db.updateTable("completions").set({ undoneAt: now, changedAt: now }).where("id", "=", id).execute();
  announceLog(context, row, userId);
  return completionOf({ ...row, undoneAt: now });
}
