import type { ParsedBody } from "@shared/api";
import type { Me } from "@shared/api/accounts";
import type { Account, Context } from "./access";
import { announceToUsers } from "./announce";
import { erasureTime } from "./erasure";
import { loadPractice, profileOf } from "./practice";

export async function describeAccount(context: Context<Account>): Promise<Me> {
  const { db, caller } = context;
  const user = await db
    .selectFrom("users")
    .select(["id", "role", "email", "displayName", "createdAt", "mutedNotifications"])
    .where("id", "=", caller.userId)
    .executeTakeFirstOrThrow();
  const practice = caller.practiceId ? await loadPractice(context, caller.practiceId) : null;
  const isReady = caller.state === "ready";
  const patient = await db
    .selectFrom("patients")
    .select(["id", "name", "timeZone", "joinedOn"])
    .where("userId", "=", caller.userId)
    .executeTakeFirst();
  return {
    ...user,
    mutedNotifications: JSON.parse(user.mutedNotifications),
    state: caller.state,
    practice: isReady && practice ? profileOf(context, practice) : null,
    patient: isReady && patient ? patient : null,
    erasureAt: erasureTime(practice?.closedAt ?? null),
  };
}

export async function updateProfile(context: Context<Account>, input: ParsedBody<"PATCH /me">) {
  const { db, caller } = context;
  const { displayName, timeZone } = input;
  const mutedNotifications =
    input.mutedNotifications && JSON.stringify([...new Set(input.mutedNotifications)]);
  if (displayName || mutedNotifications) {
    await db
      .updateTable("users")
      .set({ displayName, mutedNotifications })
      .where("id", "=", caller.userId)
      .execute();
  }
  if (timeZone)
    await db.updateTable("patients").set({ timeZone }).where("userId", "=", caller.userId).execute();
  announceToUsers(context, [caller.userId], { routes: ["GET /me"] });
  return describeAccount(context);
}
