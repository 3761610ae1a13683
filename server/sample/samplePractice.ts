import { randomUUID } from "node:crypto";
import { addDays, localDateAt } from "@shared/dates";
import { inTransaction, type Platform, type SystemContext } from "../context";
import { loadAccount, type Account, type Context, type Therapist } from "../services/access";
import { hashPassword } from "../services/accounts";
import { createPatient } from "../services/patients";
import { savePractice } from "../services/practice";
import { identityOf, startSession } from "../services/sessions";
import { conditions, familyNames, givenNames } from "./madeUpWords";
import { seededRandom, type Random } from "./random";
import { fillChats } from "./sampleChats";
import { fillOffice } from "./sampleOffice";
import { fillCourse } from "./samplePlans";

export interface SampleSize {
  seed: number;
  patients: number;
  /** The first patient's history, which is the longest. */
  days: number;
  /** How far the calendar and the invoices reach back, if not by `days`. */
  officeDays?: number;
  /** About how many logs there are in all. */
  logs: number;
  password: string;
}

const TIME_ZONE = "Europe/Berlin";
const LOGS_A_DAY = 2.3;

async function addUser(
  context: SystemContext,
  role: Account["role"],
  email: string,
  displayName: string,
  passwordHash: string,
) {
  const { db, now } = context;
  const id = randomUUID();
  const user = { id, role, email, displayName, passwordHash, mutedNotifications: "[]" };
  await db
    .insertInto("users")
    .values({ ...user, privacyAcceptedAt: now, createdAt: now })
    .execute();
  return id;
}

async function addTherapist(
  system: SystemContext,
  email: string,
  passwordHash: string,
): Promise<Context<Therapist>> {
  const userId = await addUser(system, "therapist", email, "Sam Sample", passwordHash);
  const { sessionId } = identityOf(system.platform, (await startSession(system, userId)).accessToken);
  await savePractice(
    { ...system, caller: await loadAccount(system.db, sessionId) },
    {
      name: "Sample Physiotherapy",
      address: "Beispielweg 1\n12345 Musterstadt",
      taxId: "DE000000000",
      defaultTaxRate: 0,
      invoicePrefix: "PT",
      timeZone: TIME_ZONE,
      paymentDetails: "IBAN DE00 0000 0000 0000 0000 00",
      taxExemptionNote: "Exempt from VAT as medical care.",
    },
  );
  return { ...system, caller: (await loadAccount(system.db, sessionId)) as Therapist };
}

async function addPatient(
  context: Context<Therapist>,
  index: number,
  size: SampleSize,
  passwordHash: string,
  random: Random,
) {
  const { db, now } = context;
  const today = localDateAt(now, TIME_ZONE);
  const [diagnosisNote, templateId] = index === 0 ? conditions[0] : random.pick(conditions);
  const email = `patient${index + 1}@example.org`;
  const { id, name } = await createPatient(context, {
    name: `${random.pick(givenNames)} ${random.pick(familyNames)}`,
    birthDate: addDays(today, -random.between(48 * 365, 86 * 365)),
    // A range that Germany reserves for fiction.
    phone: `0171 39200${String(index % 100).padStart(2, "0")}`,
    email,
    address: `Musterstraße ${index + 1}\n12345 Musterstadt`,
    diagnosisNote,
  });
  if (index > 0 && random.chance(0.1)) return undefined;

  const usualDays = Math.round(size.logs / size.patients / LOGS_A_DAY);
  const from = addDays(today, index === 0 ? -size.days : -random.between(2, 2 * usualDays));
  const userId = await addUser(context, "patient", email, name, passwordHash);
  await db
    .updateTable("patients")
    .set({
      userId,
      status: "active",
      inviteCode: null,
      inviteExpiresAt: null,
      joinedOn: from,
      linkedAt: `${from}T08:00:00.000Z`,
    })
    .where("id", "=", id)
    .execute();
  await db.insertInto("patient_syncs").values({ patientId: id, syncedAt: now }).execute();
  const until = addDays(today, index === 0 ? 40 : random.between(-2, 50));
  const diligence = index === 0 ? 0.85 : random.pick([0.3, 0.5, 0.7, 0.85, 0.95, 1]);
  const logs = await fillCourse(
    context,
    { patientId: id, templateId, from, today, until, diligence },
    random,
  );
  return { id, userId, email, logs };
}

/** A made-up practice with a history. Records go through the real services; only logs, appointments and invoices are inserted in bulk. */
export async function fillSamplePractice(platform: Platform, size: SampleSize) {
  const random = seededRandom(size.seed);
  const passwordHash = await hashPassword(size.password);
  const therapistEmail = "therapist@example.org";

  return inTransaction(platform, async (system) => {
    const context = await addTherapist(
      { ...system, afterCommit: () => undefined },
      therapistEmail,
      passwordHash,
    );
    const joined = [];
    for (let index = 0; index < size.patients; index += 1) {
      const patient = await addPatient(context, index, size, passwordHash, random);
      if (patient) joined.push(patient);
    }
    await fillChats(context, joined);
    await fillOffice(context, size.officeDays ?? size.days, random);
    await context.db.deleteFrom("notifications").execute();
    return {
      therapistEmail,
      patientEmails: joined.map(({ email }) => email),
      logCount: joined.reduce((sum, { logs }) => sum + logs, 0),
    };
  });
}
