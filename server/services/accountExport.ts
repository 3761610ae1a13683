import type { RouteOutput } from "@shared/api";
import type { Tables } from "../db/tables";
import type { Account, Context } from "./access";
import { linkFiles, patientRecord, recordParts, tidy, type RecordPart, type Row } from "./patientRecord";

type Parts = Partial<Record<keyof Tables, RecordPart>>;

// With `recordParts`, these hold every table that can name a person. A test fails when one is missing.

/** By `userId`. Secrets stay out, since the file may be passed on. */
export const accountParts: Parts = {
  sessions: { kind: "signIns", orderBy: "expiresAt", without: ["id", "salt", "generation"] },
  password_resets: { kind: "passwordResets", orderBy: "expiresAt", without: ["codeHash"] },
  device_tokens: { kind: "deviceTokens", orderBy: "platform" },
  notifications: recordParts.notifications,
};

/** By `practiceId`. */
export const practiceParts: Parts = {
  exercises: { kind: "exercises", orderBy: "createdAt", json: ["content"] },
  favourite_exercises: { kind: "favouriteExercises", orderBy: "exerciseId" },
  templates: { kind: "templates", orderBy: "id", json: ["items"] },
  last_doses: { kind: "lastDoses", orderBy: "exerciseId", json: ["dose"] },
  invoice_counters: { kind: "invoiceCounters", orderBy: "year" },
};

async function rowsOf({ db }: Context<Account>, parts: Parts, column: string, id: string) {
  const records: Record<string, Row[]> = {};
  for (const [table, part] of Object.entries(parts)) {
    // Kysely cannot type a table or column that comes from data; these casts stand for any.
    const query = db.selectFrom(table as "media").selectAll();
    const rows = await query
      .where(column as "id", "=", id)
      .orderBy(part.orderBy as "id")
      .execute();
    records[part.kind] = rows.map((row) => tidy(row, part));
  }
  return records;
}

/** What is in no patient's record: the practice's own files, and the invoices of erased patients. */
async function looseRecords(context: Context<Account>, practiceId: string) {
  const { db } = context;
  const invoices = db
    .selectFrom("invoices")
    .where("practiceId", "=", practiceId)
    .where("patientId", "is", null);
  const lines = db.selectFrom("invoice_lines").where("invoiceId", "in", invoices.select("id"));
  const media = db.selectFrom("media").where("practiceId", "=", practiceId).where("patientId", "is", null);
  return linkFiles(context, {
    invoices: (await invoices.selectAll().orderBy("datedAt").execute()).map((row) =>
      tidy(row, { json: ["snapshot"] }),
    ),
    invoiceLines: await lines.selectAll().orderBy("position").execute(),
    media: (await media.selectAll().execute()).map((row) => tidy(row, { without: ["received"] })),
  });
}

async function practiceRecords(context: Context<Account>, practiceId: string) {
  const listed = await context.db
    .selectFrom("patients")
    .select("id")
    .where("practiceId", "=", practiceId)
    .execute();
  const patients: Row[] = [];
  for (const { id } of listed) {
    const { patient, records } = await patientRecord(context, id);
    patients.push({ ...patient, records });
    // SQLite answers without yielding, and a large practice must not hold up everyone else.
    await new Promise(setImmediate);
  }
  const own = await rowsOf(context, practiceParts, "practiceId", practiceId);
  return { patients, ...own, ...(await looseRecords(context, practiceId)) };
}

/** Also for an archived patient, and one whose practice has closed. */
export async function exportAccount(context: Context<Account>): Promise<RouteOutput<"GET /me/export">> {
  const { db, caller, now } = context;
  const { role, userId, practiceId, patientId } = caller;
  const user = await db.selectFrom("users").selectAll().where("id", "=", userId).executeTakeFirstOrThrow();
  const practices = db.selectFrom("practices").where("id", "=", practiceId);
  const practice = await (
    role === "therapist" ? practices.selectAll() : practices.select(["name", "address"])
  ).executeTakeFirst();
  const record = patientId ? await patientRecord(context, patientId) : null;
  return {
    exportedAt: now,
    user: tidy(user, { json: ["mutedNotifications"], without: ["passwordHash"] }),
    practice: practice ?? null,
    patient: record?.patient ?? null,
    records: {
      ...(role === "therapist" && practiceId ? await practiceRecords(context, practiceId) : record?.records),
      ...(await rowsOf(context, accountParts, "userId", userId)),
    },
  };
}
