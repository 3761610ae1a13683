import { sql } from "kysely";
import type { LogFact } from "@shared/adherence/logs";
import { summaryOf } from "@shared/adherence/summary";
import type { AdherenceSummary } from "@shared/api/progress";
import { addDays, earlierOf, localDateAt, type CalendarDate } from "@shared/dates";
import type { Schedule } from "@shared/plans/schedule";
import type { Context, Therapist } from "./access";

// Logs leave the database as one text per patient, each a date followed by an item's id: making a row object
// for every log would take longer than all the rest.
const DATE_LENGTH = 10;
const LOG_LENGTH = DATE_LENGTH + 36;
const packedLog = sql`"localDate" || "planItemId"`;
const doneLogsOf = (patientId: string) =>
  sql`completions where completions."patientId" = ${sql.ref(patientId)} and "undoneAt" is null and "skipReason" is null`;

function unpack(text: string | null, logs: LogFact[]) {
  for (let at = 0; text && at < text.length; at += LOG_LENGTH) {
    logs.push({
      localDate: text.slice(at, at + DATE_LENGTH),
      planItemId: text.slice(at + DATE_LENGTH, at + LOG_LENGTH),
    });
  }
}

function activitySince({ db, caller }: Context<Therapist>, from: CalendarDate, onlyId?: string) {
  const done = doneLogsOf("patients.id");
  const query = db
    .selectFrom("patients")
    .leftJoin("patient_syncs", "patient_syncs.patientId", "patients.id")
    .select([
      "id",
      "syncedAt",
      sql<string | null>`(select string_agg(${packedLog}, '') from ${done} and "localDate" >= ${from})`.as(
        "recent",
      ),
      sql<
        string | null
      >`(select ${packedLog} from ${done} and "localDate" < ${from} order by "localDate" desc limit 1)`.as(
        "earlier",
      ),
      sql<number | null>`(select "painScore" from completions
        where completions."patientId" = patients.id and "undoneAt" is null and "painScore" is not null
        order by "localDate" desc, "painScore" desc limit 1)`.as("lastPainScore"),
    ]);
  return (
    onlyId ? query.where("id", "=", onlyId) : query.where("practiceId", "=", caller.practiceId)
  ).execute();
}

function plansSince({ db, caller }: Context<Therapist>, from: CalendarDate, onlyId?: string) {
  const query = db
    .selectFrom("plans")
    .select([
      "patientId",
      "startDate",
      "endDate",
      "activatedOn",
      "closedOn",
      "revisions",
      // With a log from before the window, a backdated plan counts for all of it.
      sql<string | null>`case when "activatedOn" > ${from} and "startDate" < ${from} then (
        select ${packedLog} from ${doneLogsOf("plans.patientId")}
        and "localDate" >= "startDate" and "localDate" < ${from}
        and exists (select 1 from plan_items where plan_items.id = "planItemId" and "planId" = plans.id)
        order by "localDate" desc limit 1) end`.as("earlier"),
    ])
    .where("countsUntil", ">=", from);
  return (
    onlyId ? query.where("patientId", "=", onlyId) : query.where("practiceId", "=", caller.practiceId)
  ).execute();
}

interface Subject {
  id: string;
  timeZone: string;
  joinedOn: string | null;
}

/**
 * The 7-day summaries of the caller's patients, in their order: one patient, or all of the practice's.
 * Two queries, neither of which reads older history.
 */
export async function adherenceOf(
  context: Context<Therapist>,
  patients: readonly Subject[],
): Promise<AdherenceSummary[]> {
  const zones = [...new Set(patients.map(({ timeZone }) => timeZone))];
  if (zones.length === 0) return [];
  const todays = new Map(zones.map((zone) => [zone, localDateAt(context.now, zone)]));
  const from = addDays([...todays.values()].reduce(earlierOf), -6);
  const onlyId = patients.length === 1 ? patients[0]?.id : undefined;

  const activity = new Map((await activitySince(context, from, onlyId)).map((row) => [row.id, row]));
  const planRows = new Map<string, Awaited<ReturnType<typeof plansSince>>>();
  for (const row of await plansSince(context, from, onlyId)) {
    planRows.set(row.patientId, [...(planRows.get(row.patientId) ?? []), row]);
  }

  return patients.map(({ id, timeZone, joinedOn }) => {
    const { recent = null, earlier = null, syncedAt, lastPainScore = null } = activity.get(id) ?? {};
    const logs: LogFact[] = [];
    unpack(recent, logs);
    unpack(earlier, logs);
    const plans = (planRows.get(id) ?? []).map((row): Schedule => {
      unpack(row.earlier, logs);
      return { ...row, revisions: JSON.parse(row.revisions) };
    });
    const lastSyncOn = syncedAt ? localDateAt(syncedAt, timeZone) : null;
    const summary = summaryOf({ plans, logs, joinedOn, lastSyncOn }, todays.get(timeZone) ?? from);
    summary.lastPainScore = lastPainScore;
    return summary;
  });
}
