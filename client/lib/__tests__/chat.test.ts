import fc from "fast-check";
import { expect, test } from "vitest";

import { chatStandIn } from "@server/__tests__/support/chatStandIn";

import { eventually, setUp } from "./setUp";

async function wholeThread(therapist, patientId, before) {
  const page = await therapist.call("GET /messages", { query: { patientId, before } });
  return page.length ? [...(await wholeThread(therapist, patientId, page[0].position)), ...page] : [];
}

test("200 messages sent across repeated disconnects arrive once each and in order", async () => {
  const { app, line, server, therapist, patient } = await setUp("patient");
  const texts = Array.from({ length: 200 }, (_, index) => `Message ${index + 1}`);
  const cuts = fc.sample(fc.integer({ min: 1500, max: 3000 }), { seed: 12, numRuns: 200 });
  let breaks = 0;
  line.onBreak = () => (line.bytesLeft = cuts[breaks++] ?? Infinity);
  line.bytesLeft = 1000;
  // Every so often the server has the message, and only its ack is lost.
  const { live } = server.platform;
  const emit = live.emit;
  live.emit = (users, event, payload) => {
    if (event === "message:new" && payload.position % 15 === 0) line.dropConnections();
    emit(users, event, payload);
  };

  for (const text of texts) await app.sendMessage(patient.id, { text });
  await eventually(() => expect(app.unsent()).toHaveLength(0));
  expect(breaks).toBeGreaterThan(5);
  expect((await wholeThread(therapist, patient.id)).map(({ text }) => text)).toEqual(texts);
});

test("a message fails after three refusals, never for being offline, and can be retried", async () => {
  const { app, line, server, therapist, patient } = await setUp();
  const setStatus = (status) => server.db.updateTable("patients").set({ status }).execute();
  line.down();
  await app.sendMessage(patient.id, { text: "How is the knee?" });
  await eventually(() => expect(app.isOnline()).toBe(false));
  await setStatus("archived");
  expect(app.unsent()[0]).toMatchObject({ state: "waiting" });

  line.up();
  await eventually(() => expect(app.unsent()[0]).toMatchObject({ state: "failed", refusals: 3 }));
  await setStatus("active");
  await app.retryWrite(app.unsent()[0].id);
  await eventually(async () => expect(await wholeThread(therapist, patient.id)).toHaveLength(1));
});

test("an open thread gets new messages and receipts live, and what it missed on reconnect", async () => {
  const { app, line, therapist, patient } = await setUp("patient");
  const write = (text) =>
    therapist.call("POST /messages", { body: { patientId: patient.id, clientId: text, text } });
  const input = app.threadInput(patient.id);
  await app.messagesQuery.fetch(input);
  await write("live");
  await eventually(() => expect(app.messagesQuery.peek(input).map(({ text }) => text)).toEqual(["live"]));

  await app.sendMessage(patient.id, { text: "reply" });
  await eventually(() => expect(app.unsent()).toEqual([]));
  await therapist.call("POST /messages/read", { body: { patientId: patient.id, upTo: 2 } });
  await eventually(() =>
    expect(app.messagesQuery.peek(input).map(({ readAt }) => !!readAt)).toEqual([false, true]),
  );

  line.down();
  await write("missed");
  line.up();
  await eventually(async () => expect((await app.messagesQuery.fetch(input)).at(-1).text).toBe("missed"));
});

test("over the in-process stand-in, an ack resolves a send, and a disconnect counts as offline", async () => {
  const { app, server, patient } = await setUp("patient");
  const socket = chatStandIn(server, patient);
  const send = (clientId, text) => app.sendOverSocket(socket, { body: { clientId, text } });
  expect(await send("1", "Hello")).toMatchObject({ text: "Hello", position: 1 });
  await expect(send("2", " ")).rejects.toMatchObject({ code: "invalid_request", status: 400 });
  const cutOff = send("3", "Hello?");
  socket.emit("disconnect");
  await expect(cutOff).rejects.toThrow("offline");
  await socket.next("message:ack");
});
