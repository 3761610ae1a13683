import type { PatientExport } from "@shared/api/patients";
import type { Tables } from "../db/tables";
import { found } from "../errors";
import type { Account, Context } from "./access";
import { mediaPathFor } from "./media";

export type Row = Record<string, unknown>;

export interface RecordPart {
  /** Its name in the export. */
  kind: string;
  orderBy: string;
  /** For a table without `patientId`: the column that points at the rows of an earlier part. */
  via?: { column: string; table: keyof Tables };
  json?: string[];
  flags?: string[];
  /** Bookkeeping that says nothing about the patient. */
  without?: string[];
  /** The therapist's unfinished work, which a patient never sees. */
  isDraft?: (row: Row) => boolean;
}

/** Every table that hangs off a patient, parents first. A test fails when one is missing. */
export const recordParts: Partial<Record<keyof Tables, RecordPart>> = {
  plans: {
    kind: "plans",
    orderBy: "startDate",
    json: ["items", "revisions"],
    without: ["countsUntil"],
    isDraft: (plan) => plan.activatedOn === null,
  },
  plan_items: { kind: "planItems", orderBy: "planId", via: { column: "planId", table: "plans" } },
  plan_versions: {
    kind: "planVersions",
    orderBy: "savedAt",
    via: { column: "planId", table: "plans" },
    json: ["changes"],
    without: ["requestHash"],
  },
  completions: { kind: "completions", orderBy: "completedAt", flags: ["byTherapist"] },
  patient_syncs: { kind: "deviceSyncs", orderBy: "syncedAt" },
  appointments: { kind: "appointments", orderBy: "start" },
  invoices: {
    kind: "invoices",
    orderBy: "datedAt",
    json: ["snapshot"],
    isDraft: ({ status }) => status === "draft",
  },
  invoice_lines: {
    kind: "invoiceLines",
    orderBy: "position",
    via: { column: "invoiceId", table: "invoices" },
  },
  media: { kind: "media", orderBy: "updatedAt", without: ["received"] },
  messages: { kind: "messages", orderBy: "position", without: ["clientId"] },
  video_submissions: { kind: "videos", orderBy: "createdAt", json: ["dose"] },
  notifications: { kind: "notifications", orderBy: "createdAt" },
};

export function tidy(stored: object, { json = [], flags = [], without = [] }: Partial<RecordPart>) {
  const row = stored as Row;
  for (const column of ["practiceId", "patientId", ...without]) delete row[column];
  for (const column of json) if (typeof row[column] === "string") row[column] = JSON.parse(row[column]);
  for (const column of flags) row[column] = Boolean(row[column]);
  return row;
}

export function linkFiles(context: Context<Account>, records: Record<string, Row[]>) {
  for (const file of records.media ?? [])
    if (file.status === "ready") file.mediaPath = mediaPathFor(context, String(file.id));
  for (const invoice of records.invoices ?? [])
    if (invoice.pdfMediaId) invoice.pdfPath = mediaPathFor(context, String(invoice.pdfMediaId));
  return records;
}

/** All that is stored about a patient. The caller must have been found to be allowed to see them. */
export async function patientRecord(context: Context<Account>, patientId: string): Promise<PatientExport> {
  const { db, caller, now } = context;
  const stored = await db
    .selectFrom("patients")
    .leftJoin("users", "users.id", "patients.userId")
    .selectAll("patients")
    .select("users.email as accountEmail")
    .where("patients.id", "=", patientId)
    .executeTakeFirst();
  // A live code opens the record to whoever reads the file.
  const { inviteCode, ...patient } = found(stored);

  const records: Record<string, Row[]> = {};
  const rowsOf = (table: keyof Tables) => records[recordParts[table]?.kind ?? ""] ?? [];
  for (const [table, part] of Object.entries(recordParts)) {
    const { via, isDraft } = part;
    // Kysely cannot type a table or column that comes from data; these casts stand for any.
    const query = db
      .selectFrom(table as "media")
      .selectAll()
      .orderBy(part.orderBy as "id");
    const parentIds = new Set(via && rowsOf(via.table).map(({ id }) => id));
    const rows: Row[] = await (
      via
        ? query.where(
            via.column as "id",
            "in",
            db
              .selectFrom(via.table as "media")
              .select("id")
              .where("patientId", "=", patientId),
          )
        : query.where("patientId", "=", patientId)
    ).execute();
    records[part.kind] = rows
      .filter(
        (row) => (!via || parentIds.has(row[via.column])) && !(caller.role === "patient" && isDraft?.(row)),
      )
      .map((row) => tidy(row, part));
  }

  return { exportedAt: now, patient, records: linkFiles(context, records) };
}
