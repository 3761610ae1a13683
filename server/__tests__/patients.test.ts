import { randomUUID } from "node:crypto";
import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { sql } from "kysely";
import sharp from "sharp";
import { describe, expect, onTestFinished, test } from "vitest";
import { openSqlite } from "@server/db/sqlite";
import { recordParts } from "@server/services/patientRecord";
import { databases } from "./support/databases";
import { givePlan, logDone } from "./support/plans";
import { startStandIn } from "./support/standIn";
import { standInForEach } from "./support/standInForEach";

const DAY_MS = 86_400_000;
const on = ({ id }, body) => ({ params: { id }, body });
const picture = () =>
  sharp({ create: { width: 8, height: 8, channels: 3, background: "red" } })
    .jpeg()
    .toBuffer();

/** Leaves the word wherever a patient can, and uploads a picture. */
async function leaveTraces(server, patient, plan, word) {
  await logDone(server, patient, plan.items[0], 0, { comment: word });
  await patient.upload(await picture(), "image/jpeg");
}

describe.each(databases)("patients on %s", (database) => {
  const server = standInForEach({ database, now: "2027-03-10T09:00:00Z" });
  const join = async (code) => (await server.newAccount("patient")).request("POST /join", { body: { code } });

  test("a new patient is invited with a code for 14 days, and a new code ends the old one", async () => {
    const therapist = await server.newTherapist();
    const body = { id: randomUUID(), name: " Jörg Müller ", birthDate: "1958-03-14" };
    const added = await therapist.call("POST /patients", { body });
    expect(added).toMatchObject({
      name: "Jörg Müller",
      birthDate: "1958-03-14",
      status: "invited",
      adherence: null,
    });
    expect(added.inviteCode).toMatch(/^[A-HJKMNP-Z2-9]{6}$/);
    expect((Date.parse(added.inviteExpiresAt) - server.clock.now()) / DAY_MS).toBeCloseTo(14, 2);
    expect(await therapist.call("POST /patients", { body })).toEqual(added);

    const renewed = await therapist.call("POST /patients/:id/invite", on(added));
    expect((await join(added.inviteCode)).body.message).toBe("Code not valid");
    expect((await join(renewed.inviteCode.toLowerCase().replace(/^.../, "$&- "))).status).toBe(200);
    expect((await join(renewed.inviteCode)).body.message).toBe("Code not valid");
    expect(await therapist.refusal("POST /patients/:id/invite", on(added))).toBe("422 already_linked");
  });

  test("a change touches only its fields, and a birth in the future is refused", async () => {
    const therapist = await server.newTherapist();
    const added = await therapist.call("POST /patients", {
      body: { name: "Zoë Bélair", phone: "0171 3920002", diagnosisNote: "Knee" },
    });
    expect(await therapist.call("PATCH /patients/:id", on(added, { phone: "" }))).toEqual({
      ...added,
      phone: null,
    });
    expect(await therapist.refusal("PATCH /patients/:id", on(added, { birthDate: "2058-03-14" }))).toBe(
      "400 invalid_request",
    );
  });

  test("archiving ends plans, access and the code, and restoring revives no plan", async () => {
    const therapist = await server.newTherapist();
    const patient = await server.newPatient(therapist);
    const plan = await givePlan(server, therapist, patient.id);
    expect(await therapist.call("POST /patients/:id/archive", on(patient))).toMatchObject({
      status: "archived",
      planInForce: false,
    });
    await patient.signInAgain();
    expect(await patient.refusal("GET /plans")).toBe("403 archived");

    expect(await therapist.call("POST /patients/:id/restore", on(patient))).toMatchObject({
      status: "active",
      planInForce: false,
    });
    expect((await patient.call("GET /plans/:id", on(plan))).status).toBe("ended");

    const invited = await therapist.call("POST /patients", { body: { name: "Søren Weiß" } });
    await therapist.call("POST /patients/:id/archive", on(invited));
    await therapist.call("POST /patients/:id/restore", on(invited));
    expect((await join(invited.inviteCode)).body.code).toBe("code_not_valid");
  });

  test("unlinking keeps the same person's history and removes a stranger's", async () => {
    const therapist = await server.newTherapist();
    const patient = await server.newPatient(therapist);
    const plan = await givePlan(server, therapist, patient.id);
    await leaveTraces(server, patient, plan, "Rightful");
    await logDone(server, therapist, plan.items[1], 0, { comment: "Paper" });
    expect((await therapist.call("GET /patients/:id", on(patient))).accountEmail).toBe(patient.email);

    const unlinked = await therapist.call("POST /patients/:id/unlink", on(patient, { samePerson: true }));
    expect(unlinked).toMatchObject({ status: "invited", userId: null, accountEmail: null, done: 2 });
    expect(await patient.refusal("GET /plans")).toBe("403 not_linked");

    server.clock.set("2027-03-10T09:05:00Z");
    const stranger = await server.newAccount("patient");
    await stranger.call("POST /join", { body: { code: unlinked.inviteCode } });
    await leaveTraces(server, Object.assign(stranger, { id: patient.id }), plan, "Stranger");
    await therapist.call("POST /patients/:id/unlink", on(patient, { samePerson: false }));

    const { records } = await therapist.call("GET /patients/:id/export", on(patient));
    expect(records.completions.map(({ comment }) => comment).sort()).toEqual(["Paper", "Rightful"]);
    expect(JSON.stringify(records)).not.toContain("Stranger");
    expect(records.media).toHaveLength(1);
    expect(await server.store.list("media")).toHaveLength(1);
  });

  test("the export holds this patient's whole record and nobody else's", async () => {
    const therapist = await server.newTherapist();
    const [patient, other] = [
      await server.newPatient(therapist, { diagnosisNote: "Knee" }),
      await server.newPatient(therapist),
    ];
    await leaveTraces(server, patient, await givePlan(server, therapist, patient.id), "Mine");
    await leaveTraces(server, other, await givePlan(server, therapist, other.id), "Theirs");

    const record = await therapist.call("GET /patients/:id/export", on(patient));
    expect(record.patient).toMatchObject({ diagnosisNote: "Knee", accountEmail: patient.email });
    expect(record.records).toMatchObject({
      plans: [{ items: [{ sets: 2 }, { sets: 2 }] }],
      planVersions: [{ version: 1 }],
      completions: [{ comment: "Mine", byTherapist: false }],
    });
    expect(JSON.stringify(record)).not.toContain("Theirs");
    expect((await fetch(server.url + record.records.media[0].mediaPath)).status).toBe(200);
  });

  test("an import is all or nothing, and adds nobody twice", async () => {
    const therapist = await server.newTherapist();
    const file = Buffer.from("Name;Geburtsdatum\nJörg Müller;03.04.1961\nZoë Bélair;\n");
    const { rows } = await therapist.call("POST /patients/import/preview", { body: file });
    expect(
      await therapist.refusal("POST /patients/import", { body: { rows: [...rows, { name: "" }] } }),
    ).toBe("400 invalid_request");
    expect(await therapist.call("GET /patients")).toEqual([]);

    const racing = await Promise.all(
      [1, 2].map(() => therapist.call("POST /patients/import", { body: { rows } })),
    );
    expect(racing.map(({ added }) => added).sort()).toEqual([0, 2]);
    expect(
      (await therapist.call("GET /patients")).map(({ name, birthDate }) => [name, birthDate]).sort(),
    ).toEqual([
      ["Jörg Müller", "1961-04-03"],
      ["Zoë Bélair", null],
    ]);
    const again = await therapist.call("POST /patients/import/preview", { body: file });
    expect(again.rows.map(({ importable }) => importable)).toEqual([false, false]);
    const elsewhere = await (
      await server.newTherapist()
    ).call("POST /patients/import/preview", { body: file });
    expect(elsewhere.rows.map(({ duplicate }) => duplicate)).toEqual([null, null]);
  });
});

describe("on disk", () => {
  async function startOnDisk() {
    const folder = await mkdtemp(path.join(tmpdir(), "physio-erasure-"));
    const server = await startStandIn({ parts: { database: openSqlite(folder) } });
    onTestFinished(() => server.close().then(() => rm(folder, { recursive: true })));
    const holds = async (text) => {
      const files = await Promise.all(
        (await readdir(folder)).map((name) => readFile(path.join(folder, name))),
      );
      return files.some((bytes) => bytes.includes(text));
    };
    return { server, holds };
  }

  test("a deleted patient is gone from the database's files and the media store, and cannot come back", async () => {
    const { server, holds } = await startOnDisk();
    const therapist = await server.newTherapist();
    const fields = {
      name: "Quirin Xanthos",
      birthDate: "1931-07-19",
      phone: "0171 3920099",
      diagnosisNote: "Zygapophysial",
    };
    const patient = await server.newPatient(therapist, fields);
    await leaveTraces(
      server,
      patient,
      await givePlan(server, therapist, patient.id, { name: "Xylophone" }),
      "Quokka",
    );
    const traces = [...Object.values(fields), "Xylophone", "Quokka"];
    for (const trace of traces) expect(await holds(trace), trace).toBe(true);

    await therapist.call("DELETE /patients/:id", on(patient));
    for (const trace of traces) expect(await holds(trace), trace).toBe(false);
    expect(await server.store.list("media")).toEqual([]);
    expect(await patient.refusal("GET /plans")).toBe("403 not_linked");
    expect(await therapist.refusal("POST /patients", { body: { ...fields, id: patient.id } })).toBe(
      "422 erased",
    );
  });

  test("the record export knows every table that hangs off a patient", async () => {
    const { db } = (await startOnDisk()).server;
    const { rows: links } = await sql`
      select t.name as child, k."table" as parent from sqlite_schema t, pragma_foreign_key_list(t.name) k
        where t.type = 'table' and k.on_delete = 'CASCADE'
      union select t.name, 'patients' from sqlite_schema t, pragma_table_info(t.name) c
        where t.type = 'table' and c.name = 'patientId'`.execute(db);
    const reached = new Set(["patients"]);
    for (const table of reached)
      for (const { child, parent } of links) if (parent === table) reached.add(child);
    expect(["patients", ...Object.keys(recordParts)].sort()).toEqual([...reached].sort());
  });
});
