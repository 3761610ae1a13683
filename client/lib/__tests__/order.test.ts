import { expect, test } from "vitest";

import { blockersOf, bodyAfterOwnSaves } from "../outbox/order";
import { parseWrite } from "../outbox/write";

const write = (id, recordId, more) => ({ id, recordId, state: "waiting", ...more });
const blockers = (...writes) =>
  Object.fromEntries([...blockersOf(writes)].map(([id, head]) => [id, head.id]));

test("a write waits for the one that creates what it names, however far back", () => {
  expect(
    blockers(
      write("file", "f", { body: { id: "f" } }),
      write("exercise", "e", { body: { id: "e", mediaPath: "/media/files/f" } }),
      write("plan", "p", { body: { id: "p", items: [{ id: "i", exerciseId: "e" }] } }),
      write("log", "l", { body: { id: "l", planItemId: "i" } }),
      write("unrelated", "u", { body: { id: "u" } }),
    ),
  ).toEqual({ exercise: "file", plan: "file", log: "file" });
});

test("a failed edit holds up later edits of its record, but not records that only name it", () => {
  expect(
    blockers(
      write("edit", "ann", { state: "failed", params: { id: "ann" }, body: { phone: "1" } }),
      write("next edit", "ann", { params: { id: "ann" }, body: { phone: "2" } }),
      write("plan", "p", { body: { id: "p", patientId: "ann" } }),
    ),
  ).toEqual({ "next edit": "edit" });
});

test("a thread keeps its order, but goes on past a failed message", () => {
  const message = (id, state) => write(id, id, { thread: "ann", state });
  expect(blockers(message("a", "failed"), message("b", "waiting"), message("c", "waiting"))).toEqual({
    c: "b",
  });
});

test("a version moves past the device's own saves, but never past another device's", () => {
  const saved = (from, to) =>
    write("", "p", { state: "sent", body: { version: from }, result: { version: to } });
  const versionAfter = (version, ...earlier) =>
    bodyAfterOwnSaves(write("", "p", { body: { version } }), earlier).version;
  expect(versionAfter(1, saved(1, 2), saved(2, 3))).toBe(3);
  expect(versionAfter(1, saved(2, 3))).toBe(1);
  expect(versionAfter(0, saved(undefined, 1))).toBe(1);
});

test("an entry of format 1 opens whole", () => {
  const stored =
    '{"format":1,"id":"w1","route":"POST /completions","body":{"id":"c1","localDate":"2027-06-15"},' +
    '"recordId":"c1","createdAt":"2027-06-14T22:30:00.000Z","queuedStamp":1813012200000,"state":"waiting"}';
  expect(parseWrite(stored)).toMatchObject(JSON.parse(stored));
});
