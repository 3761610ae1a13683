import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { beforeEach, describe, expect, it } from "vitest";
import { progressOf } from "@shared/adherence/progress";
import { adherenceSummary } from "@shared/api/progress";
import { DAY_MS, HOUR_MS } from "../clock";
import { databases } from "./support/databases";
import { dateOn, givePlan, logBody, logDone, planItem } from "./support/plans";
import { standInForEach } from "./support/standInForEach";

describe.each(databases)("logs and adherence on %s", (database) => {
  const server = standInForEach({ database, now: "2027-03-20T10:00:00Z" });
  let therapist, patient, plan;
  beforeEach(async () => {
    therapist = await server.newTherapist();
    patient = await server.newPatient(therapist);
    plan = await givePlan(server, therapist, patient.id, { startDate: "2027-03-01" });
  });

  const read = (key, query) => therapist.call(key, { params: { id: patient.id }, query });
  const log = (index, daysAgo, more) => logDone(server, patient, plan.items[index], daysAgo, more);
  const undo = (person, { id }, body = {}) =>
    person.refusal("POST /completions/:id/undo", { params: { id }, body });
  async function wait(milliseconds) {
    server.clock.advance(milliseconds);
    await Promise.all([therapist.signInAgain(), patient.signInAgain()]);
  }

  it("shows 50 % for three of six, and keeps it through renaming and reordering", async () => {
    await Promise.all([
      log(0, 0),
      log(0, 0, { painScore: 4 }),
      log(0, 2),
      log(1, 6),
      log(1, 7),
      log(1, 1, { skipReason: "pain" }),
    ]);
    const items = [...plan.items].reverse();
    await therapist.call("PUT /plans/:id", {
      params: { id: plan.id },
      body: { ...plan, name: "Hip", items },
    });
    expect(await therapist.call("GET /patients")).toMatchObject([
      {
        adherence: 50,
        done: 3,
        target: 6,
        lastPainScore: 4,
        strip: [1, 0, 0, 0, 1, 0, 1],
        justStarted: false,
      },
    ]);
  });

  it("stores a log once, however often it is sent", async () => {
    const more = { id: randomUUID(), painScore: 0 };
    const [first, second] = await Promise.all([log(0, 0, more), log(0, 0, more)]);
    expect([second, await log(0, 0, more)]).toEqual([first, first]);
    expect((await log(1, 0)).painScore).toBeNull();
    expect((await read("GET /patients/:id/logbook")).logs).toHaveLength(2);
    expect((await read("GET /patients/:id/progress")).pain).toEqual([{ localDate: "2027-03-20", score: 0 }]);
  });

  it("keeps the device's date, unless it lies after tomorrow", async () => {
    expect((await log(0, 0, { completedAt: "2027-03-19T23:30:00Z" })).localDate).toBe("2027-03-20");
    expect((await log(0, -1)).localDate).toBe("2027-03-21");
    expect((await log(0, -2)).localDate).toBe("2027-03-20");
  });

  it("lets a patient undo today and yesterday as of the tap, and a therapist their own entries", async () => {
    const [recent, old] = [await log(0, 1), await log(0, 2)];
    const paper = await logDone(server, therapist, plan.items[1], 5);
    expect(paper.byTherapist).toBe(true);
    expect([await undo(patient, old), await undo(patient, paper), await undo(therapist, recent)]).toEqual(
      Array(3).fill("422 log_closed"),
    );
    expect((await read("GET /patients/:id")).done).toBe(3);

    await Promise.all([
      undo(patient, recent),
      undo(patient, old, { tappedOn: "2027-03-19" }),
      undo(therapist, paper),
    ]);
    await log(0, 1, { id: recent.id });
    expect((await read("GET /patients/:id")).done).toBe(0);
    expect((await read("GET /patients/:id/logbook")).logs.filter((entry) => entry.undoneAt)).toHaveLength(3);
  });

  it("accepts no log for another patient's exercise", async () => {
    const neighbour = await server.newPatient(therapist);
    const own = await log(0, 0);
    const theirs = await givePlan(server, therapist, neighbour.id);
    for (const body of [
      logBody(server, plan.items[0]),
      logBody(server, theirs.items[0], 0, { id: own.id }),
    ]) {
      expect(await neighbour.refusal("POST /completions", { body })).toBe("404 not_found");
    }
    await expect(logDone(server, await server.newTherapist(), plan.items[0])).rejects.toThrow("404");
    expect(await undo(neighbour, own)).toBe("404 not_found");
  });

  it("gives what changed since a cursor, the last sync and recent comments", async () => {
    const [first] = [await log(0, 0, { comment: "A slip" }), await log(1, 0, { comment: "Knee clicks" })];
    await wait(HOUR_MS);
    const { cursor } = await read("GET /patients/:id/logbook");
    await undo(patient, first);
    expect(await read("GET /patients/:id/logbook", { since: cursor })).toMatchObject({
      logs: [{ id: first.id }],
      total: 2,
    });
    expect(await therapist.call("GET /recent-comments")).toMatchObject([{ comment: "Knee clicks" }]);

    await wait(3 * DAY_MS);
    expect((await read("GET /patients/:id")).noDataSince).toBe("2027-03-20");
    await patient.call("GET /patients/:id/logbook", { params: { id: patient.id } });
    expect(await read("GET /patients/:id/progress")).toMatchObject({
      noDataSince: null,
      lastSyncAt: server.clock.now().toISOString(),
    });
  });

  it("gives the list, the progress route and a device the same figures, whatever happens", async () => {
    const add = async (name) => (await therapist.call("POST /patients", { body: { name } })).id;
    const abroad = await server.newPatient(therapist, { timeZone: "America/Los_Angeles" });
    const ids = [patient.id, abroad.id, await add("On Paper"), await add("Also On Paper")];
    const step = fc.tuple(fc.nat(3), fc.nat(9), fc.nat(99), fc.nat(99));

    for (const [index, [who, kind, a, b]] of fc
      .sample(step, { seed: 2, numRuns: 160, unbiased: true })
      .entries()) {
      const plans = await therapist.call("GET /plans", { query: { patientId: ids[who] } });
      const chosen = plans[a % plans.length];
      const save = (fields) =>
        therapist.request("PUT /plans/:id", { params: { id: chosen.id }, body: { ...chosen, ...fields } });
      if (!chosen || kind === 0) {
        const endDate = b % 2 ? dateOn(server, (a % 14) - (b % 20)) : null;
        await givePlan(server, therapist, ids[who], { startDate: dateOn(server, a % 14), endDate });
      } else if (kind === 1)
        await save({ items: [{ ...chosen.items.at(-1), perWeek: 1 + (b % 7) }, planItem(b)] });
      else if (kind === 2) await save({ status: "ended" });
      else if (kind === 3) await wait(a * HOUR_MS);
      else {
        const { itemId } = chosen.revisions[b % chosen.revisions.length];
        const more = { painScore: b % 3 ? null : a % 11, skipReason: kind === 4 ? "pain" : null };
        const entry = await logDone(server, therapist, { id: itemId }, a % 2 ? b % 12 : 0, more);
        if (kind === 5) await undo(therapist, entry);
      }
      if (index % 8 !== 7) continue;

      for (const row of await therapist.call("GET /patients")) {
        const params = { id: row.id };
        const progress = await therapist.call("GET /patients/:id/progress", { params });
        const logbook = await therapist.call("GET /patients/:id/logbook", { params });
        const stored = await therapist.call("GET /plans", { query: { patientId: row.id } });
        expect(adherenceSummary.parse(row)).toEqual(adherenceSummary.parse(progress));
        expect(progressOf({ ...row, ...logbook, plans: stored }, progress.today)).toEqual(progress);
      }
    }
  });
});
