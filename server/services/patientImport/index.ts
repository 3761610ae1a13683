import { randomUUID } from "node:crypto";
import type { ParsedBody } from "@shared/api";
import type { ImportOptions } from "@shared/api/patientImport";
import { localDateAt } from "@shared/dates";
import { limits } from "@shared/limits";
import { DuplicateFinder, type Person } from "@shared/patients/duplicates";
import { Refusal } from "../../errors";
import type { Context, Therapist } from "../access";
import { announce } from "../announce";
import { newPatientRow } from "../patients";
import { countTry } from "../rateLimits";
import { previewOf } from "./preview";

const ROWS_PER_INSERT = 500;

function knownPatients({ db, caller }: Context<Therapist>) {
  return db
    .selectFrom("patients")
    .select(["id", "name", "birthDate", "phone", "email"])
    .where("practiceId", "=", caller.practiceId)
    .execute();
}

export async function previewImport(context: Context<Therapist>, bytes: Uint8Array, options: ImportOptions) {
  const { platform, caller, now } = context;
  await countTry(platform, { importByAccount: caller.userId });
  return previewOf(bytes, options, await knownPatients(context), localDateAt(now, caller.timeZone));
}

/** Gives no invite codes: they would run out before most are handed over, and each live one can be guessed at. */
export async function importPatients(
  context: Context<Therapist>,
  { rows }: ParsedBody<"POST /patients/import">,
) {
  const known = await knownPatients(context);
  const finder = new DuplicateFinder<Person>(known);
  const newcomers = rows.filter((row) => {
    const isNew = finder.find(row)?.likeness !== "same";
    if (isNew) finder.add(row);
    return isNew;
  });
  if (known.length + newcomers.length > limits.patientsPerPractice) throw new Refusal("too_many_patients");

  for (let at = 0; at < newcomers.length; at += ROWS_PER_INSERT) {
    const batch = newcomers
      .slice(at, at + ROWS_PER_INSERT)
      .map((row) => newPatientRow(context, randomUUID(), row));
    await context.db.insertInto("patients").values(batch).execute();
  }
  announce(context, ["GET /patients"]);
  return { added: newcomers.length, skipped: rows.length - newcomers.length };
}
