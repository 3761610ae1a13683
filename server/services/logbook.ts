import type { NotNull } from "kysely";
import { progressOf } from "@shared/adherence/progress";
import type { QueryRouteKey } from "@shared/api";
import type { Log, Logbook, RecentComment } from "@shared/api/completions";
import { localDateAt } from "@shared/dates";
import { DAY_MS, MINUTE_MS, shiftInstant } from "../clock";
import type { SystemContext } from "../context";
import { ownPatient, writeAs, type Context, type Therapist } from "./access";
import { announce } from "./announce";
import { listPlans } from "./plans";

/** The answers that a new log or a sync makes stale. */
export const figureRoutes: QueryRouteKey[] = [
  "GET /patients",
  "GET /patients/:id",
  "GET /patients/:id/logbook",
  "GET /patients/:id/progress",
];

/** A sync is noted at most every five minutes, so that reading stays free of writes. */
export const isSyncStale = (syncedAt: string | null, now: string) =>
  !syncedAt || syncedAt < shiftInstant(now, -5 * MINUTE_MS);

export async function noteSync({ db, now }: SystemContext, patientId: string) {
  await db
    .insertInto("patient_syncs")
    .values({ patientId, syncedAt: now })
    .onConflict((conflict) => conflict.column("patientId").doUpdateSet({ syncedAt: now }))
    .execute();
}

async function lastSyncOf({ db }: SystemContext, patientId: string) {
  const row = await db
    .selectFrom("patient_syncs")
    .select("syncedAt")
    .where("patientId", "=", patientId)
    .executeTakeFirst();
  return row?.syncedAt ?? null;
}

/** The caller checks whose patient this is. */
export async function logsOf({ db }: SystemContext, patientId: string, since = ""): Promise<Log[]> {
  const rows = await db
    .selectFrom("completions")
    .select([
      "id",
      "planItemId",
      "completedAt",
      "localDate",
      "painScore",
      "comment",
      "effort",
      "skipReason",
      "byTherapist",
      "undoneAt",
    ])
    .where("patientId", "=", patientId)
    .where("changedAt", ">=", since)
    .orderBy("changedAt")
    .execute();
  return rows.map((row) => ({
    ...row,
    painScore: row.painScore ?? undefined,
    comment: row.comment ?? undefined,
    effort: row.effort ?? undefined,
    skipReason: row.skipReason ?? undefined,
    byTherapist: row.byTherapist === 1 || undefined,
    undoneAt: row.undoneAt ?? undefined,
  }));
}

export async function getLogbook(context: Context, patientId: string, since?: string): Promise<Logbook> {
  const { caller, now, platform } = context;
  await ownPatient(context, patientId);
  let lastSyncAt = await lastSyncOf(context, patientId);
  if (caller.role === "patient" && isSyncStale(lastSyncAt, now)) {
    // A failure is dropped: a full disk must not keep a patient from reading their logs.
    lastSyncAt = await writeAs(platform, caller, "patient", async (writing) => {
      await noteSync(writing, patientId);
      announce(writing, figureRoutes, { id: patientId, userId: null });
      return writing.now;
    }).catch(() => lastSyncAt);
  }
  const logs = await logsOf(context, patientId, since);
  const { total } = await context.db
    .selectFrom("completions")
    .select((eb) => eb.fn.countAll<number>().as("total"))
    .where("patientId", "=", patientId)
    .executeTakeFirstOrThrow();
  // The cursor lags, because a write that began before this answer may commit after it.
  return { logs, total, lastSyncAt, cursor: shiftInstant(now, -MINUTE_MS) };
}

export async function getProgress(context: Context, patientId: string) {
  const { joinedOn, timeZone } = await ownPatient(context, patientId);
  const plans = await listPlans(context, patientId);
  const logs = await context.db
    .selectFrom("completions")
    .select(["planItemId", "localDate", "painScore", "skipReason"])
    .where("patientId", "=", patientId)
    .where("undoneAt", "is", null)
    .execute();
  const lastSyncAt = await lastSyncOf(context, patientId);
  return progressOf({ plans, logs, joinedOn, timeZone, lastSyncAt }, localDateAt(context.now, timeZone));
}

export function recentComments({ db, caller, now }: Context<Therapist>): Promise<RecentComment[]> {
  return db
    .selectFrom("completions")
    .select(["id", "patientId", "localDate", "painScore", "skipReason", "comment"])
    .where("practiceId", "=", caller.practiceId)
    .where("changedAt", ">=", shiftInstant(now, -14 * DAY_MS))
    .where("undoneAt", "is", null)
    .where("comment", "is not", null)
    .where("byTherapist", "=", 0)
    .orderBy("changedAt", "desc")
    .limit(20)
    .$narrowType<{ comment: NotNull }>()
    .execute();
}
