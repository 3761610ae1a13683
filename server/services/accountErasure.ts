import { randomUUID } from "node:crypto";
import { limits } from "@shared/limits";
import { DAY_MS, shiftInstant } from "../clock";
import { lockPractice, type SystemContext } from "../context";
import { pushGateway } from "../gateways/push";
import { writeAs, type Account, type Context } from "./access";
import { confirmPassword } from "./accounts";
import { announceToPractice, announceToUsers } from "./announce";
import { erasePatient, rememberErased } from "./erasure";
import { recordInLedger } from "./ledger";
import { removeMedia } from "./media";
import { endSessionsOf } from "./sessions";

/** The practice that the account owns, or its record in one. Either practice is then held. */
async function tiesOf(context: SystemContext, userId: string) {
  const { db } = context;
  const read = async () => ({
    owned: await db.selectFrom("practices").select("id").where("ownerId", "=", userId).executeTakeFirst(),
    record: await db
      .selectFrom("patients")
      .innerJoin("practices", "practices.id", "patients.practiceId")
      .select(["patients.id", "practiceId", "ownerId as therapistId"])
      .where("userId", "=", userId)
      .executeTakeFirst(),
  });
  const { owned, record } = await read();
  const practiceId = owned?.id ?? record?.practiceId;
  if (practiceId) await lockPractice(context, practiceId);
  return read();
}

function announceRecord(context: SystemContext, record: { id: string; therapistId: string | null }) {
  announceToUsers(context, [record.therapistId], {
    routes: ["GET /patients", "GET /patients/:id"],
    patientId: record.id,
  });
}

/** Can be repeated; the first request's date stands. */
export async function disableUser(context: SystemContext, userId: string, requestedAt: string) {
  const { db } = context;
  const { owned, record } = await tiesOf(context, userId);
  const disabled = await db
    .updateTable("users")
    .set({ deletionRequestedAt: requestedAt })
    .where("id", "=", userId)
    .where("deletionRequestedAt", "is", null)
    .returning("id")
    .executeTakeFirst();
  if (!disabled) return;
  await endSessionsOf(context, userId);
  await db.deleteFrom("password_resets").where("userId", "=", userId).execute();
  await db.deleteFrom("device_tokens").where("userId", "=", userId).execute();
  recordInLedger(context, { kind: "deletion-request", id: userId, requestedAt });

  if (owned) {
    await db.updateTable("practices").set({ closedAt: requestedAt }).where("id", "=", owned.id).execute();
    await announceToPractice(context, owned.id, ["GET /me"]);
  }
  if (record?.therapistId) {
    await pushGateway(context).notify(record.therapistId, "deletion_requested", { patientId: record.id });
    announceRecord(context, record);
  }
}

export async function requestDeletion(context: Context<Account>, password: string) {
  await confirmPassword(context, password);
  return writeAs(context.platform, context.caller, "account", async (transaction) => {
    const { caller, now } = transaction;
    await disableUser(transaction, caller.userId, now);
    return { deletionRequestedAt: now, erasureAt: shiftInstant(now, limits.erasureDays * DAY_MS) };
  });
}

/**
 * Issued invoices and their files move to a blank practice that nobody owns. Deleting the real one then
 * takes every other row with it, whichever table it is in.
 */
async function erasePractice(context: SystemContext, practiceId: string) {
  const { db, now } = context;
  await announceToPractice(context, practiceId, ["GET /me"]);
  const kept = db.selectFrom("invoices").where("practiceId", "=", practiceId).where("status", "!=", "draft");
  if (await kept.select("id").limit(1).executeTakeFirst()) {
    const keeper = { practiceId: randomUUID() };
    const blanks = {
      name: "",
      address: "",
      taxId: "",
      invoicePrefix: "",
      paymentDetails: "",
      taxExemptionNote: "",
    };
    await db
      .insertInto("practices")
      .values({
        ...blanks,
        id: keeper.practiceId,
        defaultTaxBasisPoints: 0,
        currency: "EUR",
        timeZone: "UTC",
        closedAt: now,
      })
      .execute();
    for (const column of ["pdfMediaId", "logoMediaId"] as const) {
      await db.updateTable("media").set(keeper).where("id", "in", kept.select(column)).execute();
    }
    await db.updateTable("invoices").set(keeper).where("id", "in", kept.select("id")).execute();
  }
  const media = await db.selectFrom("media").select("id").where("practiceId", "=", practiceId).execute();
  await db.deleteFrom("practices").where("id", "=", practiceId).execute();
  await removeMedia(
    context,
    media.map(({ id }) => id),
  );
}

/** Can be repeated. Erases the account with its patient record or its practice; issued invoices stay. */
export async function eraseUser(context: SystemContext, userId: string) {
  const { owned, record } = await tiesOf(context, userId);
  await endSessionsOf(context, userId);
  if (owned) await erasePractice(context, owned.id);
  if (record) {
    await erasePatient(context, record.id);
    announceToUsers(context, [record.therapistId], { routes: ["GET /patients"] });
  }
  await context.db.deleteFrom("users").where("id", "=", userId).execute();
  await rememberErased(context, "user", userId);
}
