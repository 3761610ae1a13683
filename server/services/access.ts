import type { Selectable } from "kysely";
import type { AccountState, Role } from "@shared/api/accounts";
import type { Access } from "@shared/api/route";
import {
  inTransaction,
  lockPractice,
  outsideTransaction,
  type Platform,
  type SystemContext,
} from "../context";
import type { Db } from "../db/database";
import { lookupBy } from "../db/lookup";
import type { Tables } from "../db/tables";
import { found, Refusal } from "../errors";

// The one gate to records: who the caller is now, which routes they may call, and which rows are theirs.

/** What a token proves. Everything else is read afresh for each request. */
export interface Identity {
  sessionId: string;
  userId: string;
}

export interface Account extends Identity {
  role: Role;
  state: AccountState;
  practiceId: string | null;
  patientId: string | null;
  therapistId: string | null;
  practiceTimeZone: string | null;
  /** A patient's own zone; the practice's for a therapist. */
  timeZone: string | null;
}

interface InPractice extends Account {
  practiceId: string;
  therapistId: string;
  practiceTimeZone: string;
  timeZone: string;
}
export type Therapist = InPractice & { role: "therapist"; patientId: null };
export type LinkedPatient = InPractice & { role: "patient"; patientId: string };
export type Member = Therapist | LinkedPatient;

export interface Context<Caller extends Account = Member> extends SystemContext {
  caller: Caller;
}

export interface CallerByAccess {
  account: Account;
  therapistAccount: Account;
  patientAccount: Account;
  therapist: Therapist;
  patient: LinkedPatient;
  member: Member;
}

const demands: Record<Exclude<Access, "public">, { role?: Role; ready?: true }> = {
  account: {},
  therapistAccount: { role: "therapist" },
  patientAccount: { role: "patient" },
  therapist: { role: "therapist", ready: true },
  patient: { role: "patient", ready: true },
  member: { ready: true },
};

const accountOfSession = lookupBy((db, sessionId) =>
  db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .leftJoin("patients", "patients.userId", "users.id")
    .leftJoin("practices as owned", "owned.ownerId", "users.id")
    .leftJoin("practices", (join) =>
      join.on(({ eb, fn }) => eb("practices.id", "=", fn.coalesce("owned.id", "patients.practiceId"))),
    )
    .select([
      "users.id as userId",
      "users.role",
      "patients.id as patientId",
      "patients.status",
      "patients.timeZone as patientTimeZone",
      "practices.id as practiceId",
      "practices.ownerId as therapistId",
      "practices.timeZone as practiceTimeZone",
      "practices.closedAt",
    ])
    .where("sessions.id", "=", sessionId)
    .where("users.deletionRequestedAt", "is", null),
);

type AccountRow = NonNullable<Awaited<ReturnType<typeof accountOfSession>>>;

function stateOf(row: AccountRow): AccountState {
  if (!row.practiceId) return row.role === "therapist" ? "no_practice" : "not_linked";
  if (row.closedAt) return "practice_closed";
  return row.status === "archived" ? "archived" : "ready";
}

export async function loadAccount(db: Db, sessionId: string): Promise<Account> {
  const row = await accountOfSession(db, sessionId);
  if (!row) throw new Refusal("unauthorized");
  return {
    sessionId,
    userId: row.userId,
    role: row.role,
    state: stateOf(row),
    practiceId: row.practiceId,
    patientId: row.patientId,
    therapistId: row.therapistId,
    practiceTimeZone: row.practiceTimeZone,
    timeZone: row.patientTimeZone ?? row.practiceTimeZone,
  };
}

export type SignedInAccess = keyof CallerByAccess;

function admit<Level extends SignedInAccess>(account: Account, access: Level) {
  const { role, ready } = demands[access];
  if (role && account.role !== role) throw new Refusal("forbidden");
  if (ready && account.state !== "ready") throw new Refusal(account.state);
  return account as CallerByAccess[Level];
}

export function readAs<Level extends SignedInAccess, Result>(
  platform: Platform,
  { sessionId }: Identity,
  access: Level,
  work: (context: Context<CallerByAccess[Level]>) => Promise<Result> | Result,
) {
  return outsideTransaction(platform, async (system) =>
    work({ ...system, caller: admit(await loadAccount(system.db, sessionId), access) }),
  );
}

/** One transaction that holds the caller's practice, so nothing it reads can change under it. */
export function writeAs<Level extends SignedInAccess, Result>(
  platform: Platform,
  { sessionId }: Identity,
  access: Level,
  work: (context: Context<CallerByAccess[Level]>) => Promise<Result> | Result,
) {
  return inTransaction(platform, async (system) => {
    let account = await loadAccount(system.db, sessionId);
    if (account.practiceId && platform.database.lockPractice) {
      await lockPractice(system, account.practiceId);
      account = await loadAccount(system.db, sessionId);
    }
    return work({ ...system, caller: admit(account, access) });
  });
}

/** The caller's rows, in a table with both columns: `.where((eb) => eb.and(ownRows(caller)))`. */
export function ownRows(caller: Member) {
  const { practiceId, patientId } = caller;
  return patientId === null ? { practiceId } : { practiceId, patientId };
}

/** Anyone else's patient is not found, exactly like one that does not exist. */
export async function ownPatient({ db, caller }: Context, patientId: string) {
  if (caller.role === "patient" && caller.patientId !== patientId) throw new Refusal("not_found");
  const query = db.selectFrom("patients").selectAll().where("id", "=", patientId);
  return found(await query.where("practiceId", "=", caller.practiceId).executeTakeFirst());
}

export type RecordTable = {
  [Name in keyof Tables]: Tables[Name] extends { id: unknown; practiceId: unknown } ? Name : never;
}[keyof Tables];

/** For repeatable creates: the caller's record with this id, if any. Someone else's is not found. */
export async function existingRecord<Name extends RecordTable>(
  { db, caller }: Context,
  table: Name,
  id: string | undefined,
) {
  if (id === undefined) return undefined;
  // Kysely cannot type a table that is a type parameter; all of them share these columns.
  const row = await db
    .selectFrom(table as "media")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst();
  if (!row) return undefined;
  const isOwn =
    row.practiceId === caller.practiceId &&
    (caller.role === "therapist" || row.patientId === caller.patientId);
  if (!isOwn) throw new Refusal("not_found");
  return row as unknown as Selectable<Tables[Name]>;
}

export async function ownRecord<Name extends RecordTable>(context: Context, table: Name, id: string) {
  return found(await existingRecord(context, table, id));
}
