import { once } from "node:events";
import fc from "fast-check";
import { io } from "socket.io-client";
import { describe, expect, it, onTestFinished } from "vitest";
import { contract } from "@shared/api";
import { errorCodes } from "@shared/api/errors";
import { databases } from "./support/databases";
import { furnishedPractice, inputsByRoute } from "./support/everyRoute";
import { standInForEach } from "./support/standInForEach";

const awkward = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.constantFrom(
      null,
      "",
      " ",
      "\0",
      "\ud800",
      "x".repeat(6000),
      "__proto__",
      [],
      {},
      [null],
      true,
    ),
  },
  { weight: 3, arbitrary: fc.constantFrom(-1, 0, 0.001, 2 ** 31, 2 ** 53 - 1, 1e308) },
  {
    weight: 3,
    arbitrary: fc.constantFrom(
      "1900-01-01",
      "2199-12-31",
      "2027-02-30",
      "1900-01-01T00:00:00+23:59",
      "2199-12-31T23:59:59-23:59",
    ),
  },
  { weight: 1, arbitrary: fc.uuid() },
  { weight: 2, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
);

function pathsIn(value, path = []) {
  const children = value && typeof value === "object" ? Object.keys(value) : [];
  return [path, ...children.flatMap((key) => pathsIn(value[key], [...path, key]))];
}

function replaced(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
    [key]: replaced(value[key], rest, replacement),
  });
}

/** A good body with one field spoiled, which gets much further than noise does. */
function spoiled(good, schema) {
  const paths = [...pathsIn(good), ...Object.keys(schema?.shape ?? {}).map((field) => [field])];
  return fc.tuple(fc.constantFrom(...paths), awkward).map(([path, value]) => replaced(good, path, value));
}

function randomInputs(route, good = {}, seed) {
  const asText = (value) =>
    (typeof value === "string" ? value : JSON.stringify(value)).toWellFormed().slice(0, 200);
  const spoilText = (fields) =>
    fc
      .tuple(fc.constantFrom(...fields), awkward)
      .map(([field, value]) => ({ [field]: asText(value).trim() || "x" }));
  const kinds = [
    route.body && spoiled(good.body, route.body).map((body) => ({ body: Buffer.from(JSON.stringify(body)) })),
    route.maxBytes && fc.uint8Array({ maxLength: 300 }).map((body) => ({ body })),
    route.query &&
      spoilText(Object.keys(route.query.shape)).map((query) => ({ query: { ...good.query, ...query } })),
  ].filter(Boolean);
  const params = good.params ? fc.sample(spoilText(Object.keys(good.params)), { seed, numRuns: 3 }) : [];
  return [
    ...(kinds.length > 0
      ? fc.sample(fc.oneof(...kinds), { seed, numRuns: route.access === "public" ? 12 : 30 })
      : []),
    ...params.map((spoilt) => ({ params: { ...good.params, ...spoilt } })),
    ...(route.body ? ['{"cut off":', "[".repeat(50_000)].map((text) => ({ body: Buffer.from(text) })) : []),
  ].map((change) => ({ ...good, ...change }));
}

describe.each(databases)("bad input on %s", { timeout: 180_000 }, (database) => {
  const server = standInForEach({ database });

  it("gets a success or a 4xx with a code from every route, and leaves everything readable", async () => {
    const home = await furnishedPractice(server);
    const inputs = inputsByRoute(home);
    const reads = Object.keys(contract).filter((key) => key.startsWith("GET") && !contract[key].produces);
    const callersOf = (key) =>
      contract[key].access === "member"
        ? [home.therapist, home.patient]
        : [/^patient/.test(contract[key].access) ? home.patient : home.therapist];

    for (const [seed, key] of Object.keys(contract).entries()) {
      for (const [turn, input] of randomInputs(contract[key], inputs[key]?.[0], seed).entries()) {
        // A good unlink would lock the patient out of all the routes after it.
        if (key.endsWith("/unlink")) input.params = { id: crypto.randomUUID() };
        const callers = callersOf(key);
        const { status, body } = await callers[turn % callers.length].request(key, input);
        const label = `${key} ${JSON.stringify({ ...input, body: String(input.body).slice(0, 500) })}`;
        expect.soft(status, label).toBeLessThan(500);
        if (status >= 400) expect.soft(errorCodes[body.code]?.[0], label).toBe(status);
      }
    }
    for (const key of reads) {
      // An upload is its sender's alone.
      const readers = key.startsWith("GET /media") ? [home.therapist] : callersOf(key);
      for (const reader of readers) await reader.call(key, inputs[key]?.[0]);
    }
  });

  it("gets an answer from every socket event, and the socket lives on", async () => {
    const { patient, patientId } = await furnishedPractice(server);
    const socket = io(server.url, { transports: ["websocket"], auth: { token: patient.accessToken } });
    onTestFinished(() => void socket.close());
    const send = async (input) =>
      (await Promise.all([once(socket, "message:ack"), socket.emit("message:send", input)]))[0][0];

    const good = { patientId, clientId: "good", text: "Hello", mediaPath: null };
    for (const input of fc.sample(spoiled(good), { seed: 1, numRuns: 80 })) {
      socket.emit("no such event", input);
      expect.soft((await send(input)).error?.status ?? 200, JSON.stringify(input)).toBeLessThan(500);
    }
    expect((await send({ ...good, clientId: "last" })).message.text).toBe("Hello");
  });
});
