import { addDays, localDateAt, startOfDay } from "@shared/dates";
import type { Context } from "./access";

/** What the patient list shows of the calendar, as a lookup by patient. */
export async function appointmentOutlook({ db, caller, now }: Context, onlyPatientId?: string) {
  const today = localDateAt(now, caller.practiceTimeZone);
  const tomorrowStarts = startOfDay(addDays(today, 1), caller.practiceTimeZone);
  const rows = await db
    .selectFrom("appointments")
    .select(["patientId", "start", "status"])
    .where(onlyPatientId ? "patientId" : "practiceId", "=", onlyPatientId ?? caller.practiceId)
    .where("status", "in", ["scheduled", "completed"])
    .where("start", ">=", startOfDay(today, caller.practiceTimeZone))
    .orderBy("start")
    .execute();
  const next = new Map<string, string>();
  const seenToday = new Set<string>();
  for (const { patientId, start, status } of rows) {
    if (start < tomorrowStarts) seenToday.add(patientId);
    if (status === "scheduled" && start >= now && !next.has(patientId)) next.set(patientId, start);
  }
  return (patientId: string) => ({
    nextAppointmentAt: next.get(patientId) ?? null,
    hasAppointmentToday: seenToday.has(patientId),
  });
}
