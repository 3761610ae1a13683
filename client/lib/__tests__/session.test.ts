import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { eventually, setUp } from "./setUp";

const addPatient = (app, name) => app.queueWrite("POST /patients", { body: { id: randomUUID(), name } });
const cached = (device) => [...device.cache.values()].join();

test("an expired token with 5 requests and 3 queued writes takes one refresh", async () => {
  const { app, server, line, therapist, patientNames } = await setUp();
  server.clock.advance(16 * 60_000);
  const [answers] = await Promise.all([
    Promise.all(Array.from({ length: 5 }, () => app.callApi("GET /practice"))),
    ...["A", "B", "C"].map((name) => addPatient(app, name)),
  ]);
  await eventually(() => expect(app.unsent()).toEqual([]));
  expect(answers.map(({ name }) => name)).toEqual(Array(5).fill("Sample Practice"));
  expect(line.requests.filter((request) => request === "POST /auth/refresh")).toHaveLength(1);
  await therapist.signInAgain();
  expect(await patientNames()).toEqual(["A", "B", "C", "Erika Beispiel"]);
});

test("a refresh whose reply is lost signs nobody out", async () => {
  const { app, server, line } = await setUp();
  server.clock.advance(16 * 60_000);
  line.loseReplyTo = /^POST \/auth\/refresh/;
  await expect(app.callApi("GET /practice")).rejects.toThrow("offline");
  expect((await app.callApi("GET /practice")).name).toBe("Sample Practice");
});

test("after a 401, the outbox and drafts wait for their own user, unseen by the next", async () => {
  const { app, server, therapist, signIn, patientNames } = await setUp();
  const useDraft = app.createUserStore("draft", { text: "" });
  useDraft.setState({ text: "Half a plan" });
  server.faults.add({ match: /^POST \/patients/, status: 401 });
  await addPatient(app, "Waiting");
  await eventually(() => expect(app.useSession.getState().status).toBe("signedOut"));

  const colleague = await server.newTherapist();
  await signIn(app, colleague);
  expect([app.allWrites(), useDraft.getState().text]).toEqual([[], ""]);
  await app.signOut();

  await signIn(app, therapist);
  expect(useDraft.getState().text).toBe("Half a plan");
  await eventually(async () => expect(await patientNames()).toContain("Waiting"));
  expect(await colleague.call("GET /patients")).toEqual([]);
});

test("signing out offline clears the device at once, and ends the sign-in when the server is back", async () => {
  const { app, line, device, server } = await setUp();
  await app.defineQuery("GET /patients").fetch();
  await eventually(() => expect(cached(device)).toContain("Erika"));
  const { refreshToken } = device;
  line.down();
  await app.signOut();
  expect(cached(device) + [...device.storage.values()]).not.toMatch(/Erika|example\.org/);

  line.up();
  await eventually(() => expect(device.refreshToken).toBeUndefined());
  expect(await server.guest.refusal("POST /auth/refresh", { body: { refreshToken } })).toBe(
    "401 unauthorized",
  );
});

test("the practice's data leaves the device of a patient who was removed while offline", async () => {
  const { app, line, device, therapist, patient } = await setUp("patient");
  await therapist.call("POST /messages", {
    body: { patientId: patient.id, clientId: "1", text: "Your knee" },
  });
  await app.defineQuery("GET /messages").fetch();
  await eventually(() => expect(cached(device)).toContain("Your knee"));
  line.down();
  await therapist.call("DELETE /patients/:id", { params: { id: patient.id } });
  line.up();
  await eventually(() => expect(app.currentUser().state).toBe("not_linked"));
  await eventually(() =>
    expect(cached(device) + [...device.storage.values()]).not.toMatch(/Your knee|Sample Practice/),
  );
});

test("notifications are raised live and on catching up, and the badge counts muted and denied ones too", async () => {
  const { app, line, device, server, therapist, patient } = await setUp("patient");
  async function write() {
    server.clock.advance(1000);
    await therapist.call("POST /messages", {
      body: { patientId: patient.id, clientId: randomUUID(), text: "Knee" },
    });
  }
  const shows = (badge, raised) =>
    eventually(() =>
      expect([device.badge, device.raised]).toEqual([badge, Array(raised).fill("notifications.message")]),
    );

  await write();
  await shows(1, 1);
  line.down();
  await write();
  await write();
  line.up();
  await shows(3, 2);

  device.permission = "denied";
  await write();
  await shows(4, 2);
  device.permission = "granted";
  await app.updateProfile({ mutedNotifications: ["message"] });
  await write();
  await shows(5, 2);
});
