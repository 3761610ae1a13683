import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { io } from "socket.io-client";
import { beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { DAY_MS } from "@server/clock";
import { inTransaction } from "@server/context";
import { jobs } from "@server/jobs";
import { runDueJobs } from "@server/jobs/scheduler";
import { disableUser, eraseUser } from "@server/services/accountErasure";
import { accountParts, practiceParts } from "@server/services/accountExport";
import { readLedger } from "@server/services/ledger";
import { recordParts } from "@server/services/patientRecord";
import { databases } from "./support/databases";
import { attachPdf, draftInvoice, issuedInvoice, on, sampleLine, samplePdf, treat } from "./support/office";
import { givePlan, logDone } from "./support/plans";
import { standInForEach } from "./support/standInForEach";

/** They hold hashes, job names, bare ids of what was erased, and socket events in passing. */
const impersonalTables = ["erased_ids", "job_runs", "rate_limits", "socket_io_attachments"];

describe.each(databases)("export and erasure on %s", (database) => {
  const server = standInForEach({ database, now: "2027-03-10T09:00:00Z" });
  let therapist, patient;

  // Whatever is about the patient says "Zyx", and whatever else the practice has says "Qwv".
  beforeEach(async () => {
    therapist = await server.newTherapist({ name: "Qwv practice" });
    patient = await server.newPatient(therapist, { name: "Zyx name", diagnosisNote: "Zyx diagnosis" });
    const plan = await givePlan(server, therapist, patient.id, { name: "Zyx plan" });
    await logDone(server, patient, plan.items[0], 0, { comment: "Zyx comment" });
    const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: "red" } })
      .jpeg()
      .toBuffer();
    const { mediaPath } = await patient.upload(picture, "image/jpeg");
    await patient.call("POST /messages", {
      body: { clientId: randomUUID(), text: "Zyx message", mediaPath },
    });
    await patient.call("POST /devices", { body: { token: "Zyx device", platform: "ios" } });
    const visit = await treat(therapist, patient, "2027-03-01T10:00:00Z", { note: "Zyx note" });
    await draftInvoice(therapist, patient, { lines: [{ ...sampleLine, description: "Zyx draft" }] });
    await attachPdf(
      therapist,
      await issuedInvoice(therapist, patient, { lines: [{ ...sampleLine, appointmentId: visit.id }] }),
    );
    await therapist.call("POST /exercises", { body: { title: "Qwv exercise", bodyRegion: "knee" } });
    const items = [{ exerciseId: "quad-set", sets: 2, reps: 10, perWeek: 7 }];
    await therapist.call("POST /templates", { body: { name: "Qwv template", items } });
  });

  const tables = async () => (await server.db.introspection.getTables()).map(({ name }) => name).sort();
  const askForDeletion = (person) =>
    person.call("POST /me/deletion", { body: { password: person.password } });
  const wordsIn = (value) => [...new Set(JSON.stringify(value).match(/(Zyx|Qwv) \w+/g))].sort();

  async function tablesHolding(...traces) {
    const holding = [];
    for (const table of await tables()) {
      const content = JSON.stringify(await server.db.selectFrom(table).selectAll().execute());
      if (traces.some((trace) => content.includes(trace))) holding.push(table);
    }
    return holding;
  }

  async function runJobsAfter(days) {
    server.clock.advance(days * DAY_MS);
    await runDueJobs(server.platform, jobs);
  }

  const storedFiles = async () =>
    [...(await server.store.list("media")), ...(await server.store.list("uploads"))].map((key) =>
      server.store.files.get(key),
    );

  test("no table is left out of the export", async () => {
    const exported = [
      "users",
      "practices",
      "patients",
      ...Object.keys({ ...accountParts, ...practiceParts, ...recordParts }),
    ];
    expect((await tables()).filter((table) => !impersonalTables.includes(table))).toEqual(exported.sort());
  });

  test("a patient's export holds the notes and links to their files, but no drafts or secrets", async () => {
    await therapist.call("POST /patients/:id/archive", on(patient));
    const data = await patient.call("GET /me/export");
    expect(wordsIn(data).join()).toBe(
      "Qwv practice,Zyx comment,Zyx device,Zyx diagnosis,Zyx message,Zyx name,Zyx note,Zyx plan",
    );
    expect(JSON.stringify(data)).not.toMatch(/argon2|salt/);
    for (const path of [data.records.media[0].mediaPath, data.records.invoices[0].pdfPath])
      expect((await fetch(server.url + path)).status).toBe(200);
  });

  test("a therapist's export holds the whole practice and no other, and a new account's works too", async () => {
    await server.newPatient(await server.newTherapist(), { name: "Zyx stranger" });
    expect(wordsIn(await therapist.call("GET /me/export")).join()).toBe(
      "Qwv exercise,Qwv practice,Qwv template,Zyx comment,Zyx diagnosis,Zyx draft,Zyx message,Zyx name,Zyx note,Zyx plan",
    );
    await therapist.call("DELETE /patients/:id", on(patient));
    expect((await therapist.call("GET /me/export")).records).toMatchObject({
      invoices: [{ number: "PT20270001" }],
      invoiceLines: [{}],
    });
    for (const role of ["therapist", "patient"])
      expect(await (await server.newAccount(role)).call("GET /me/export")).toMatchObject({
        user: { role },
        practice: null,
      });
  });

  test("a deletion request needs the password, and stops tokens and socket at once", async () => {
    const socket = io(server.url, { auth: { token: patient.accessToken }, transports: ["websocket"] });
    onTestFinished(() => void socket.close());
    await new Promise((resolve) => socket.on("connect", resolve));
    const disconnected = new Promise((resolve) => socket.on("disconnect", resolve));
    expect(await patient.refusal("POST /me/deletion", { body: { password: "wrong" } })).toBe(
      "422 wrong_password",
    );

    const { erasureAt } = await askForDeletion(patient);
    expect(erasureAt).toBe("2027-03-24T09:00:00.000Z");
    expect(await disconnected).toBe("io server disconnect");
    const { refreshToken, email, password } = patient;
    expect(await patient.refusal("GET /me")).toBe("401 unauthorized");
    expect(await patient.refusal("POST /auth/refresh", { body: { refreshToken } })).toBe("401 unauthorized");
    expect(await patient.refusal("POST /auth/login", { body: { email, password } })).toBe(
      "401 wrong_credentials",
    );
    expect(await therapist.call("GET /patients")).toMatchObject([{ erasureAt }]);
    expect((await therapist.call("GET /notifications")).map(({ kind }) => kind)).toContain(
      "deletion_requested",
    );
  });

  test("on day 14 a patient is left only in issued invoices", async () => {
    await askForDeletion(patient);
    await runJobsAfter(13.9);
    expect(await tablesHolding("Zyx")).toContain("completions");
    await runJobsAfter(0.1);
    expect(await tablesHolding("Zyx", patient.email)).toEqual(["invoices"]);
    expect(await tablesHolding(patient.id, patient.user.id)).toEqual(["erased_ids"]);
    expect(await storedFiles()).toEqual([samplePdf]);
    await therapist.signInAgain();
    expect(await therapist.call("GET /invoices")).toMatchObject([
      { patientName: "Zyx name", totalCents: 10710 },
    ]);
  });

  test("a closed practice lets its patients export, and is erased also after a long downtime", async () => {
    const neighbour = await server.newTherapist();
    await server.newPatient(neighbour);
    const { erasureAt } = await askForDeletion(therapist);
    expect(await patient.call("GET /me")).toMatchObject({ state: "practice_closed", erasureAt });
    expect((await patient.call("GET /me/export")).patient.name).toBe("Zyx name");

    await runJobsAfter(60);
    expect(await tablesHolding("Qwv", therapist.email, patient.id)).toEqual(["invoices"]);
    expect(await tablesHolding("Zyx")).toEqual(["device_tokens", "invoices"]);
    expect(await tablesHolding(therapist.user.id, therapist.practice.id)).toEqual(["erased_ids"]);
    expect(await storedFiles()).toEqual([samplePdf]);
    expect((await patient.signInAgain()).user.state).toBe("not_linked");
    expect(await (await neighbour.signInAgain()).call("GET /patients")).toHaveLength(1);
  });

  test("both steps can be replayed from the ledger", async () => {
    const { deletionRequestedAt } = await askForDeletion(therapist);
    const { id } = therapist.user;
    const replay = (step, ...more) => inTransaction(server.platform, (context) => step(context, id, ...more));
    await replay(disableUser, "2027-03-20T09:00:00.000Z");
    for (const step of [eraseUser, eraseUser]) await replay(step);
    await replay(disableUser, deletionRequestedAt);
    expect((await readLedger(server.store)).filter((entry) => entry.id === id)).toEqual([
      { kind: "deletion-request", id, requestedAt: deletionRequestedAt },
      { kind: "erased-user", id },
    ]);
    expect(await tablesHolding("Qwv")).toEqual(["invoices"]);
  });
});
