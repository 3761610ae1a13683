import { readdirSync, rmSync, statSync } from "node:fs";
import path from "node:path";
import { sql } from "kysely";
import { describe, expect, it, onTestFinished } from "vitest";
import { DAY_MS } from "../../clock";
import { appliedMigrations, migrateTo } from "../../db/migrate";
import { migrations } from "../../db/migrations";
import { openSqliteFile } from "../../db/sqlite";
import { jobs } from "../../jobs";
import { runDueJobs } from "../../jobs/scheduler";
import { PASSWORD, people } from "../support/apiClient";
import { databases } from "../support/databases";
import { furnishedPractice } from "../support/everyRoute";
import { download, photoWithLocation } from "../support/madeUpMedia";
import { scratchFolder, scratchPostgres, scratchServer } from "../support/scratch";
import { runCommand } from "../support/serverProcess";
import { startStandIn } from "../support/standIn";

async function settingsFor(database) {
  return {
    DATA_DIR: await scratchFolder(),
    ...(database === "postgres" && { DATABASE_URL: await scratchPostgres() }),
  };
}

const backupsIn = (folder) => readdirSync(folder).filter((name) => name !== "ledger");
const withoutTickets = (answer) => JSON.stringify(answer).replace(/\?ticket=[^"]+/g, "");

async function issueInvoice(therapist, patientId) {
  const lines = [{ description: "Treatment", quantity: 1, unitPriceCents: 4500 }];
  const { id } = await therapist.call("POST /invoices", { body: { patientId, lines } });
  return Number((await therapist.call("POST /invoices/:id/issue", { params: { id } })).number.slice(-4));
}

describe.each(databases.flatMap((from) => databases.map((to) => [from, to])))(
  "a backup of %s",
  (from, to) => {
    it(`restores into ${to} whole, without reviving anyone or repeating an invoice number`, async () => {
      const old = await settingsFor(from);
      const running = await scratchServer(old);
      const folk = people(running.url);
      const { therapist, patientId, video } = await furnishedPractice({
        ...folk,
        clock: { now: () => new Date() },
      });
      const [erased, leaving] = [await folk.newPatient(therapist), await folk.newPatient(therapist)];
      const erasedPhoto = await erased.upload(await photoWithLocation(), "image/jpeg");
      const lists = [
        "GET /plans",
        "GET /videos",
        "GET /appointments",
        "GET /invoices",
        "GET /templates",
        "GET /chats",
      ];
      const read = async () => withoutTickets(await Promise.all(lists.map((key) => therapist.call(key))));
      const [before, videoBefore] = [await read(), await download(running.url, video.mediaPath)];

      const backup = (await runCommand(["backup"], old)).output;
      await therapist.call("DELETE /patients/:id", { params: { id: erased.id } });
      await leaving.call("POST /me/deletion", { body: { password: PASSWORD } });
      const lastNumber = await issueInvoice(therapist, patientId);
      await running.stop();
      // As if the disk were lost, and only the backups' folder had survived.
      for (const folder of ["ledger", "media"]) rmSync(path.join(old.DATA_DIR, folder), { recursive: true });

      const fresh = await settingsFor(to);
      expect(await runCommand(["restore", backup], fresh)).toMatchObject({ code: 0 });
      therapist.url = leaving.url = (await scratchServer(fresh)).url;
      await therapist.signInAgain();
      expect(await read()).toBe(before);
      expect(await download(therapist.url, (await therapist.call("GET /videos"))[0].storagePath)).toEqual(
        videoBefore,
      );
      expect(await therapist.refusal("POST /patients", { body: { id: erased.id, name: "Again" } })).toBe(
        "422 erased",
      );
      expect(readdirSync(path.join(fresh.DATA_DIR, "media"))).not.toContain(erasedPhoto.id);
      await expect(leaving.signInAgain()).rejects.toThrow("wrong_credentials");
      expect(await issueInvoice(therapist, patientId)).toBe(lastNumber + 1);
    });
  },
);

it("replaces existing data only when told to, and backs that up first", async () => {
  const settings = await settingsFor("sqlite");
  const running = await scratchServer(settings);
  const therapist = await people(running.url).newTherapist();
  const backup = (await runCommand(["backup"], settings)).output;
  await therapist.call("POST /patients", { body: { name: "Max Muster" } });
  await running.stop();

  expect(await runCommand(["restore", backup], settings)).toEqual({
    code: 1,
    output: expect.stringContaining("--replace"),
  });
  const { output } = await runCommand(["restore", backup, "--replace"], settings);
  const patientsIn = async (folder) => {
    const db = openSqliteFile(path.join(folder, "practice.sqlite"));
    return db
      .selectFrom("patients")
      .select("name")
      .execute()
      .finally(() => db.destroy());
  };
  expect(await patientsIn(settings.DATA_DIR)).toEqual([]);
  expect(await patientsIn(/replaced is in (.+)/.exec(output)[1])).toEqual([{ name: "Max Muster" }]);
});

it("backs up daily, keeps 14 days, and stores an unchanged file once", async () => {
  const server = await startStandIn({ now: "2027-03-01T03:00:00Z" });
  onTestFinished(server.close);
  const { id } = await (await server.newTherapist()).upload(await photoWithLocation(), "image/jpeg");
  for (let halfDays = 0; halfDays <= 32; halfDays += 1) {
    await runDueJobs(server.platform, jobs);
    server.clock.advance(DAY_MS / 2);
  }
  const folder = server.platform.config.BACKUP_DIR;
  const kept = backupsIn(folder);
  expect([kept.length, kept[0].slice(0, 10), kept.at(-1).slice(0, 10)]).toEqual([
    14,
    "2027-03-04",
    "2027-03-17",
  ]);
  expect(statSync(path.join(folder, kept[0], "media", id)).nlink).toBe(14);
});

it("backs up before a migration, and refuses data from a newer version", async () => {
  const settings = await settingsFor("sqlite");
  const names = Object.keys(migrations);
  const db = openSqliteFile(path.join(settings.DATA_DIR, "practice.sqlite"));
  onTestFinished(() => db.destroy());
  await migrateTo(db, names.at(-2));

  const { output } = await runCommand(["backup"], settings);
  const saved = openSqliteFile(path.join(/before upgrading: (.+)/.exec(output)[1], "practice.sqlite"));
  onTestFinished(() => saved.destroy());
  expect([await appliedMigrations(saved), await appliedMigrations(db)]).toEqual([names.slice(0, -1), names]);

  await sql`insert into kysely_migration values ('9999-future', '2099-01-01T00:00:00.000Z')`.execute(db);
  expect(await runCommand([], settings)).toEqual({
    code: 1,
    output: expect.stringContaining("newer version"),
  });
});
