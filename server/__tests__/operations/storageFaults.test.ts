import { once } from "node:events";
import { writeFile } from "node:fs/promises";
import { connect, createServer } from "node:net";
import { sql } from "kysely";
import { expect, it, onTestFinished } from "vitest";
import { createLog } from "../../log";
import { people } from "../support/apiClient";
import { databases } from "../support/databases";
import { scratchFolder, scratchPostgres, scratchServer } from "../support/scratch";
import { startStandIn } from "../support/standIn";

const longRecord = (name) => ({ body: { name, diagnosisNote: "Gonarthrose ".repeat(400) } });

async function standInWithLog() {
  const lines = [];
  const server = await startStandIn({
    parts: { log: createLog("info", { write: (line) => lines.push(line) }) },
  });
  onTestFinished(server.close);
  return { server, therapist: await server.newTherapist(), logged: () => lines.join("") };
}

it("says that the disk is full, stores nothing by halves, and recovers", async () => {
  const { server, therapist } = await standInWithLog();
  // SQLite reports its page limit exactly as it does a full disk.
  await sql`pragma max_page_count = 1`.execute(server.db);
  const tries = ["Max Muster", "Erika Beispiel"].map((name) =>
    therapist.refusal("POST /patients", longRecord(name)),
  );
  expect(await Promise.all(tries)).toEqual(["507 disk_full", "507 disk_full"]);
  expect(await therapist.call("GET /patients")).toEqual([]);

  await sql`pragma max_page_count = 1000000`.execute(server.db);
  await therapist.call("POST /patients", longRecord("Max Muster"));
  expect(await therapist.call("GET /patients")).toHaveLength(1);
});

it.runIf(process.platform === "linux")("acknowledges no chunk that a full disk refused", async () => {
  const { server, therapist } = await standInWithLog();
  const { id } = await therapist.call("POST /media/uploads", { body: { contentType: "video/mp4", size: 9 } });
  const chunk = { params: { id }, body: Buffer.alloc(9), headers: { "Upload-Offset": 0 } };
  const { put } = server.store;
  server.store.put = (_key, bytes) => writeFile("/dev/full", bytes);
  expect(await therapist.refusal("PUT /media/uploads/:id", chunk)).toBe("507 disk_full");
  expect(await therapist.call("GET /media/uploads/:id", { params: { id } })).toEqual({ offset: 0 });
  server.store.put = put;
  expect(await therapist.call("PUT /media/uploads/:id", chunk)).toEqual({ offset: 9 });
});

it("logs where a request failed, and nothing about anyone", async () => {
  const { server, therapist, logged } = await standInWithLog();
  const patient = await server.newPatient(therapist);
  await sql`create trigger failing before update on patients
    begin select raise(abort, 'Erika Beispiel: Gonarthrose'); end`.execute(server.db);
  const change = { params: { id: patient.id }, ...longRecord("Erika Beispiel") };
  const { body } = await therapist.request("PATCH /patients/:id", change);
  expect(body).toEqual({ code: "internal", message: "Something went wrong on the server" });
  expect(logged()).toContain('"where":"PATCH /patients/:id"');
  expect(logged()).not.toMatch(new RegExp(`Erika|Gonarthrose|example.org|${patient.id}`));
});

/** A line to the test's PostgreSQL server that can be cut. */
async function lineTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = [];
  const relay = createServer((near) => {
    const far = connect(target);
    sockets.push(near, far);
    near
      .on("error", () => far.destroy())
      .pipe(far.on("error", () => near.destroy()))
      .pipe(near);
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  url.host = `127.0.0.1:${relay.address().port}`;
  const cut = () => void (relay.close(), sockets.forEach((socket) => socket.destroy()));
  onTestFinished(cut);
  return { url: url.href, cut, mend: () => once(relay.listen(Number(url.port), "127.0.0.1"), "listening") };
}

it.runIf(databases.includes("postgres"))(
  "says that the database is lost, stays up, and recovers",
  async () => {
    const line = await lineTo(await scratchPostgres());
    const server = await scratchServer({ DATA_DIR: await scratchFolder(), DATABASE_URL: line.url });
    const therapist = await people(server.url).newTherapist();

    line.cut();
    expect(await therapist.refusal("GET /health")).toBe("503 unavailable");
    expect(await therapist.refusal("POST /patients", longRecord("Max Muster"))).toBe("503 unavailable");
    const signOut = { body: { refreshToken: therapist.refreshToken } };
    expect(await therapist.refusal("POST /auth/logout", signOut)).toBe("503 unavailable");
    await line.mend();
    await therapist.call("POST /patients", longRecord("Max Muster"));
    expect(await therapist.call("GET /patients")).toHaveLength(1);
  },
);
