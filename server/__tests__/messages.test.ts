import sharp from "sharp";
import { beforeEach, describe, expect, test, vi } from "vitest";
import { chatStandIn } from "./support/chatStandIn";
import { databases } from "./support/databases";
import { standInForEach } from "./support/standInForEach";

const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: "red" } })
  .png()
  .toBuffer();

describe.each(databases)("chat on %s", (database) => {
  const server = standInForEach({ database });
  let therapist, patient, thread;
  beforeEach(async () => {
    therapist = await server.newTherapist();
    patient = await server.newPatient(therapist);
    thread = { patientId: patient.id };
  });

  test("a message reaches both sides once, and a repeat gets the same ack", async () => {
    const [mine, theirs] = [chatStandIn(server, patient), chatStandIn(server, therapist)];
    const ack = await mine.send({ clientId: "a", text: "<b>Knee</b> is better 🙂" });
    expect(await mine.send({ clientId: "a", text: "Changed" })).toEqual(ack);
    expect(theirs.heard).toEqual([["message:new", ack.message]]);
    expect(await therapist.call("GET /messages", { query: thread })).toEqual([ack.message]);
    const notices = await therapist.call("GET /notifications");
    expect(notices.filter(({ kind }) => kind === "message")).toHaveLength(1);

    const reply = await theirs.send({ ...thread, clientId: "a", text: "Good" });
    expect(reply.message).toMatchObject({ text: "Good", position: 2 });
  });

  test("messages sent without waiting keep their order, and older ones come in pages", async () => {
    const socket = chatStandIn(server, patient);
    const texts = Array.from({ length: 70 }, (_, index) => String(index));
    for (const text of texts) socket.emit("message:send", { clientId: text, text });
    await vi.waitFor(() => expect(socket.heard).toHaveLength(70), 30_000);
    const last = await patient.call("GET /messages");
    const older = await patient.call("GET /messages", { query: { before: last[0].position } });
    expect([last.length, [...older, ...last].map(({ text }) => text)]).toEqual([50, texts]);
  });

  test("only the recipient marks messages read, and the unread counts follow", async () => {
    const socket = chatStandIn(server, patient);
    for (const text of ["one", "two", "three"]) await socket.send({ clientId: text, text });
    const unread = async () => [
      (await therapist.call("GET /chats"))[0].unread,
      (await therapist.call("GET /patients"))[0].unreadMessages,
      (await patient.call("GET /chats"))[0].unread,
    ];
    await patient.call("POST /messages/read", { body: { upTo: 3 } });
    expect(await unread()).toEqual([3, 3, 0]);

    await therapist.call("POST /messages/read", { body: { ...thread, upTo: 2 } });
    expect(await unread()).toEqual([1, 1, 0]);
    expect(socket.heard.at(-1)).toMatchObject(["message:read", { readerRole: "therapist", upTo: 2 }]);
    expect((await patient.call("GET /messages")).map(({ readAt }) => readAt !== null)).toEqual([
      true,
      true,
      false,
    ]);
    expect((await therapist.call("GET /chats"))[0].lastMessage.text).toBe("three");
  });

  test("nobody else hears the thread, reads it, writes to it, or fetches or attaches its files", async () => {
    const neighbour = await server.newPatient(therapist);
    const rival = await server.newTherapist();
    const outsiders = [neighbour, rival].map((person) => ({ person, socket: chatStandIn(server, person) }));
    const { mediaPath } = await patient.upload(picture, "image/png");
    await patient.call("POST /messages", { body: { clientId: "a", mediaPath } });

    const [seen] = await therapist.call("GET /messages", { query: thread });
    expect(seen.mediaType).toBe("image");
    expect((await fetch(server.url + seen.mediaPath)).status).toBe(200);
    expect((await fetch(server.url + seen.mediaPath.split("?")[0])).status).toBe(404);
    for (const { person, socket } of outsiders) {
      expect((await socket.send({ ...thread, clientId: "b", text: "Hi" })).error.code).toBe("not_found");
      expect(await person.refusal("GET /messages", { query: thread })).toBe("404 not_found");
      expect(await person.refusal("POST /messages/read", { body: { ...thread, upTo: 1 } })).toBe(
        "404 not_found",
      );
      expect([socket.heard, await person.call("GET /chats")]).toEqual([[], []]);
    }
    const elsewhere = { body: { patientId: neighbour.id, clientId: "c", mediaPath } };
    expect(await neighbour.refusal("POST /messages", elsewhere)).toBe("404 not_found");
    expect(await therapist.refusal("POST /messages", elsewhere)).toBe("404 not_found");
  });

  test("an open socket of an archived patient neither sends nor hears", async () => {
    const socket = chatStandIn(server, patient);
    await socket.send({ clientId: "a", text: "Before" });
    await server.db.updateTable("patients").set({ status: "archived" }).execute();
    expect((await socket.send({ clientId: "b", text: "After" })).error).toMatchObject({
      code: "archived",
      status: 403,
    });
    await therapist.call("POST /messages/read", { body: { ...thread, upTo: 1 } });
    expect(socket.heard.map(([event]) => event)).toEqual(["message:new"]);
  });

  test("bad input gets a refusal in the ack", async () => {
    const socket = chatStandIn(server, therapist);
    const inputs = [null, "text", { ...thread, clientId: "a" }, { clientId: "a", text: "To whom?" }];
    for (const input of [...inputs, { ...thread, clientId: "a", text: "x".repeat(5001) }]) {
      expect((await socket.send(input)).error.code).toBe("invalid_request");
    }
  });
});
