import { randomUUID } from "node:crypto";
import type { ParsedBody } from "@shared/api";
import type { Practice, PracticeProfile } from "@shared/api/practice";
import { localDateAt } from "@shared/dates";
import type { SystemContext } from "../context";
import type { Account, Context } from "./access";
import { announceToPractice } from "./announce";
import { attachMedia, mediaPathFor, removeMedia } from "./media";

const DEFAULT_TIME_ZONE = "Europe/Berlin";

export function loadPractice({ db }: SystemContext, practiceId: string) {
  return db
    .selectFrom("practices")
    .leftJoin("users", "users.id", "practices.ownerId")
    .selectAll("practices")
    .select("users.displayName as therapistName")
    .where("practices.id", "=", practiceId)
    .executeTakeFirstOrThrow();
}

export function profileOf(
  context: Context<Account>,
  row: Awaited<ReturnType<typeof loadPractice>>,
): PracticeProfile {
  return {
    id: row.id,
    name: row.name,
    address: row.address,
    timeZone: row.timeZone,
    logoPath: row.logoMediaId && mediaPathFor(context, row.logoMediaId),
    therapistName: row.therapistName ?? "",
  };
}

export async function getPractice(context: Context<Account>, practiceId: string): Promise<Practice> {
  const row = await loadPractice(context, practiceId);
  const counter = await context.db
    .selectFrom("invoice_counters")
    .select("nextNumber")
    .where("practiceId", "=", practiceId)
    .where("year", "=", Number(localDateAt(context.now, row.timeZone).slice(0, 4)))
    .executeTakeFirst();
  return {
    ...profileOf(context, row),
    ownerId: context.caller.userId,
    taxId: row.taxId,
    defaultTaxRate: row.defaultTaxBasisPoints / 100,
    currency: row.currency,
    invoicePrefix: row.invoicePrefix,
    nextInvoiceNumber: counter?.nextNumber ?? 1,
    paymentDetails: row.paymentDetails,
    taxExemptionNote: row.taxExemptionNote,
  };
}

async function replaceLogo(context: Context<Account>, id: string, oldId: string | null, path: string | null) {
  const logoMediaId = path && (await attachMedia(context, path, { mediaType: "image" })).id;
  if (logoMediaId === oldId) return;
  await context.db.updateTable("practices").set({ logoMediaId }).where("id", "=", id).execute();
  if (!oldId) return;
  const invoices = context.db.selectFrom("invoices").select("id").where("logoMediaId", "=", oldId);
  if (!(await invoices.limit(1).executeTakeFirst())) await removeMedia(context, [oldId]);
}

export async function savePractice(context: Context<Account>, input: ParsedBody<"PUT /practice">) {
  const { db, caller } = context;
  const { defaultTaxRate, logoPath, ...plain } = input;
  const fields = { ...plain, defaultTaxBasisPoints: Math.round(defaultTaxRate * 100) };
  const { id, logoMediaId, timeZone } = await db
    .insertInto("practices")
    .values({
      ...fields,
      id: randomUUID(),
      ownerId: caller.userId,
      currency: "EUR",
      timeZone: fields.timeZone ?? DEFAULT_TIME_ZONE,
      paymentDetails: fields.paymentDetails ?? "",
      taxExemptionNote: fields.taxExemptionNote ?? "",
    })
    .onConflict((conflict) => conflict.column("ownerId").doUpdateSet(fields))
    .returning(["id", "logoMediaId", "timeZone"])
    .executeTakeFirstOrThrow();

  if (logoPath !== undefined) await replaceLogo(context, id, logoMediaId, logoPath);
  if (timeZone !== caller.timeZone) {
    await db
      .updateTable("patients")
      .set({ timeZone })
      .where("practiceId", "=", id)
      .where("joinedOn", "is", null)
      .execute();
  }
  await announceToPractice(context, id, ["GET /me", "GET /practice"]);
  return getPractice(context, id);
}
