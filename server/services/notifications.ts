import type { Account, Context } from "./access";
import { announceToUsers } from "./announce";

const MOST_LISTED = 500;

export async function listNotifications({ db, caller }: Context<Account>) {
  if (caller.state !== "ready") return [];
  return db
    .selectFrom("notifications")
    .select(["id", "kind", "patientId", "subjectId", "createdAt"])
    .where("userId", "=", caller.userId)
    .orderBy("createdAt", "desc")
    .limit(MOST_LISTED)
    .execute();
}

export async function markNotificationsRead(context: Context<Account>, ids: string[]) {
  const { db, caller } = context;
  await db.deleteFrom("notifications").where("userId", "=", caller.userId).where("id", "in", ids).execute();
  announceToUsers(context, [caller.userId], { routes: ["GET /notifications"] });
}
