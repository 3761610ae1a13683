import type { QueryRouteKey } from "@shared/api";
import type { Change } from "@shared/api/events";
import type { SystemContext } from "../context";
import type { Context } from "./access";

// Devices are told only which answers are stale, and fetch them through the gate like any other.

export function announceToUsers(context: SystemContext, userIds: (string | null)[], change: Change) {
  const recipients = userIds.filter((userId) => userId !== null);
  context.afterCommit(() => context.platform.live.emit(recipients, "changed", change));
}

/** Tells the therapist's devices, and that patient's if one is named. */
export function announce(
  context: Context,
  routes: QueryRouteKey[],
  patient?: { id: string; userId: string | null },
) {
  announceToUsers(context, [context.caller.therapistId, patient?.userId ?? null], {
    routes,
    patientId: patient?.id,
  });
}

/** Tells the therapist's devices and those of every patient in the practice. */
export async function announceToPractice(
  context: SystemContext,
  practiceId: string,
  routes: QueryRouteKey[],
) {
  const { db } = context;
  const members = await db
    .selectFrom("patients")
    .select("userId")
    .where("practiceId", "=", practiceId)
    .where("userId", "is not", null)
    .unionAll(db.selectFrom("practices").select("ownerId as userId").where("id", "=", practiceId))
    .execute();
  for (const { userId } of members) announceToUsers(context, [userId], { routes });
}
