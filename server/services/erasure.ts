import { limits } from "@shared/limits";
import { DAY_MS, shiftInstant } from "../clock";
import type { SystemContext } from "../context";
import { Refusal } from "../errors";
import { announceToUsers } from "./announce";
import { recordInLedger } from "./ledger";
import { removeMedia } from "./media";

export function erasureTime(requestedAt: string | null) {
  return requestedAt && shiftInstant(requestedAt, limits.erasureDays * DAY_MS);
}

/** A write that waited in an outbox must not bring an erased person back. */
export async function refuseErased({ db }: SystemContext, id: string) {
  const erased = await db.selectFrom("erased_ids").select("id").where("id", "=", id).executeTakeFirst();
  if (erased) throw new Refusal("erased");
}

export async function rememberErased(context: SystemContext, kind: "patient" | "user", id: string) {
  await context.db
    .insertInto("erased_ids")
    .values({ id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  recordInLedger(context, { kind: `erased-${kind}`, id });
  context.afterCommit(() => context.platform.database.scrub?.());
}

/** Can be repeated. The patient's rows in other tables go through their foreign keys; issued invoices stay. */
export async function erasePatient(context: SystemContext, patientId: string) {
  const { db } = context;
  await rememberErased(context, "patient", patientId);
  const media = await db.selectFrom("media").select("id").where("patientId", "=", patientId).execute();
  await db.deleteFrom("invoices").where("patientId", "=", patientId).where("status", "=", "draft").execute();
  const erased = await db
    .deleteFrom("patients")
    .where("id", "=", patientId)
    .returning("userId")
    .executeTakeFirst();
  await removeMedia(
    context,
    media.map(({ id }) => id),
  );
  announceToUsers(context, [erased?.userId ?? null], { routes: ["GET /me"] });
}
