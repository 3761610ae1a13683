import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { upsertById } from "../lists";
import { eventually, setUp } from "./setUp";

const addPatient = (app, name, id = randomUUID()) =>
  app.queueWrite("POST /patients", { body: { id, name } }).then(() => id);
const rename = (app, id, name) => app.queueWrite("PATCH /patients/:id", { params: { id }, body: { name } });
const drained = (app) => eventually(() => expect(app.unsent()).toEqual([]));

const patientList = (app) =>
  app.defineQuery("GET /patients", {
    pending: { "POST /patients": (list, { body, result }) => upsertById(list, result ?? body) },
  });
const namesIn = (list) => list.map(({ name }) => name).sort();

test("writes made offline outlive a restart and a lost reply, and arrive once and in order", async () => {
  const { app, line, device, patientNames } = await setUp();
  line.down();
  const id = await addPatient(app, "Jörg");
  await rename(app, id, "Jörg M");
  await rename(app, id, "Jörg Müller");
  await eventually(() => expect(app.isOnline()).toBe(false));
  app.kill();

  const restarted = await device.launch();
  expect(restarted.unsent()).toHaveLength(3);
  line.loseReplyTo = /^POST \/patients/;
  line.up();
  await drained(restarted);
  expect(line.requests.filter((request) => request === "POST /patients")).toHaveLength(2);
  expect(await patientNames()).toEqual(["Erika Beispiel", "Jörg Müller"]);
});

test("a write shows at once, and stays in view from queueing to the refetch, across an offline start", async () => {
  const { app, line, device, server } = await setUp();
  const both = ["Erika Beispiel", "Zoë"];
  const list = patientList(app);
  await list.fetch();
  await eventually(() => expect([...device.cache.keys()].join()).toContain("GET /patients"));

  server.faults.add({ match: /^GET \/patients/, drop: true, times: Infinity });
  const stored = addPatient(app, "Zoë");
  expect(namesIn(list.peek())).toEqual(both);
  await stored;
  await drained(app);
  expect(namesIn(list.peek())).toEqual(both);
  app.kill();

  line.down();
  const restarted = await device.launch();
  const restored = patientList(restarted);
  expect(namesIn(await restored.fetch())).toEqual(both);
});

test("an acknowledged write gives way to what another device did afterwards", async () => {
  const { app, therapist } = await setUp();
  const list = patientList(app);
  await list.fetch();
  const id = await addPatient(app, "Zoe");
  await drained(app);
  await therapist.call("PATCH /patients/:id", { params: { id }, body: { name: "Zoë" } });
  await eventually(async () => expect(namesIn(await list.fetch())).toEqual(["Erika Beispiel", "Zoë"]));
});

test.each([429, 500, 503])("a %i is tried again until it passes", async (status) => {
  const { app, server, patientNames } = await setUp();
  server.faults.add({ match: /^POST \/patients/, status, times: 5 });
  await addPatient(app, "Søren");
  await drained(app);
  expect(await patientNames()).toContain("Søren");
});

test("a write that always meets a server error holds up no other", async () => {
  const { app, server, patient, patientNames } = await setUp();
  server.faults.add({ match: /^PATCH/, status: 500, times: Infinity });
  server.faults.add({ match: /^GET \/health/, delay: 100, times: Infinity });
  await rename(app, patient.id, "Late");
  await addPatient(app, "Søren");
  await eventually(async () => expect(await patientNames()).toEqual(["Erika Beispiel", "Søren"]));
  expect(app.unsent()).toContainEqual(expect.objectContaining({ recordId: patient.id, state: "waiting" }));

  server.faults.clear();
  await drained(app);
  expect(await patientNames()).toEqual(["Late", "Søren"]);
});

test("a refused write fails visibly, blocks only what depends on it, and can be retried", async () => {
  const { app, server, patientNames } = await setUp();
  server.faults.add({ match: /^POST \/patients/, status: 403 });
  await rename(app, await addPatient(app, "Refused"), "Retried");
  await addPatient(app, "Other");
  await eventually(() => expect(app.unsent().map(({ state }) => state)).toEqual(["failed", "waiting"]));
  expect(app.unsent()[0].error.code).toBe("forbidden");

  await app.retryWrite(app.unsent()[0].id);
  await drained(app);
  expect(await patientNames()).toEqual(["Erika Beispiel", "Other", "Retried"]);
});

test("a submitted write gives the verdict when online, and is queued when not", async () => {
  const { app, server, line, device } = await setUp();
  const submit = () => app.submitWrite("POST /patients", { body: { id: randomUUID(), name: "Łucja" } });
  expect((await submit()).result.inviteCode).toHaveLength(6);

  server.faults.add({ match: /^POST \/patients/, status: 409 });
  await expect(submit()).rejects.toMatchObject({ code: "slot_overlaps", status: 409 });
  expect([...device.storage.keys()].filter((key) => key.startsWith("outbox/"))).toHaveLength(1);

  line.down();
  expect(await submit()).toEqual({ status: "queued" });
  expect(app.unsent()).toHaveLength(1);
});

test("a write that cannot be stored is refused, and never sent", async () => {
  const { app, device, patientNames } = await setUp();
  device.isFull = true;
  await expect(addPatient(app, "Lost")).rejects.toThrow("device_full");
  device.isFull = false;
  await addPatient(app, "Kept");
  await drained(app);
  expect(await patientNames()).toEqual(["Erika Beispiel", "Kept"]);
});

test("damaged entries and those of a newer format are reported and left untouched", async () => {
  const { app, line, device, therapist, patientNames } = await setUp();
  line.down();
  await addPatient(app, "Whole");
  const newer = JSON.stringify({ ...app.unsent()[0], id: "b", format: 2 });
  app.kill();
  device.storage
    .set(`outbox/${therapist.user.id}/a`, '{"format":1,"ro')
    .set(`outbox/${therapist.user.id}/b`, newer);

  line.up();
  const restarted = await device.launch();
  await drained(restarted);
  expect(restarted.useOutbox.getState().unreadable).toBe(2);
  expect(device.storage.get(`outbox/${therapist.user.id}/b`)).toBe(newer);
  expect(await patientNames()).toContain("Whole");
});
