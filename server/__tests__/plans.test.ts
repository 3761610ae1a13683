import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it } from "vitest";
import { DAY_MS } from "../clock";
import { databases } from "./support/databases";
import { givePlan, logDone, planItem } from "./support/plans";
import { standInForEach } from "./support/standInForEach";

describe.each(databases)("plans on %s", (database) => {
  const server = standInForEach({ database, now: "2027-03-01T10:00:00Z" });
  let therapist, patient;
  beforeEach(async () => {
    therapist = await server.newTherapist();
    patient = await server.newPatient(therapist);
  });

  const give = (fields) => givePlan(server, therapist, patient.id, fields);
  const edit = (plan, fields) => ({ params: { id: plan.id }, body: { ...plan, ...fields } });
  const save = (plan, fields) => therapist.call("PUT /plans/:id", edit(plan, fields));
  const refusalOf = (plan, fields) => therapist.refusal("PUT /plans/:id", edit(plan, fields));
  const notified = async () => (await patient.call("GET /notifications")).map(({ kind }) => kind).sort();
  async function wait(days) {
    server.clock.advance(days * DAY_MS);
    await Promise.all([therapist.signInAgain(), patient.signInAgain()]);
  }

  it("hides a draft, then notifies on activation and once per saved change", async () => {
    const draft = await give({ status: "draft" });
    expect(await patient.call("GET /plans")).toEqual([]);
    expect(await patient.refusal("GET /plans/:id", { params: { id: draft.id } })).toBe("404 not_found");
    await expect(logDone(server, patient, draft.items[0])).rejects.toThrow("404");

    const active = await save(draft, { status: "active" });
    const unchanged = await save(active, {});
    const changed = await save(unchanged, { items: [{ ...active.items[0], sets: 4 }, planItem(2)] });
    expect(await notified()).toEqual(["plan_assigned", "plan_changed"]);
    expect(await patient.call("GET /plans")).toEqual([changed]);
    expect(changed.items.map((item) => item.lastChange.kind)).toEqual(["changed", "added"]);

    const history = await therapist.call("GET /plans/:id/history", { params: { id: draft.id } });
    expect(history.map(({ changes }) => changes.map(({ kind }) => kind))).toEqual([
      ["dose", "swapped"],
      ["activated"],
      ["created"],
    ]);
  });

  it("takes a repeated save as harmless, and refuses another device's stale one", async () => {
    const id = randomUUID();
    const [plan, repeated] = await Promise.all([give({ id }), give({ id })]);
    expect(repeated).toEqual(plan);
    const renamed = await save(plan, { name: "Hip" });
    expect(await save(plan, { name: "Hip" })).toEqual(renamed);
    expect(await refusalOf(plan, { name: "Shoulder" })).toBe("412 stale_version");

    await save(renamed, { name: "From another device" });
    const lateRepeat = await save(plan, { name: "Hip" });
    expect(await refusalOf(lateRepeat, { name: "Hip, phase 2" })).toBe("412 stale_version");
    expect(await notified()).toEqual(["plan_assigned", "plan_changed", "plan_changed"]);
  });

  it("lets one of two racing saves win", async () => {
    const plan = await give();
    const answers = await Promise.all(
      ["A", "B"].map((name) => therapist.request("PUT /plans/:id", edit(plan, { name }))),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 412]);
  });

  it("ends at the patient's midnight, and accepts an extension that was made in time", async () => {
    const traveller = await server.newPatient(therapist, { timeZone: "Pacific/Auckland" });
    const plan = await givePlan(server, therapist, traveller.id, { endDate: "2027-03-01" });
    expect(plan.status).toBe("active");
    await wait(0.1);
    const ended = await therapist.call("GET /plans/:id", { params: { id: plan.id } });
    expect(ended.status).toBe("ended");
    expect(await refusalOf(ended, { name: "Other" })).toBe("422 plan_ended");
    expect(await refusalOf(plan, { endDate: "2027-03-31" })).toBe("422 plan_ended");
    expect((await save(plan, { endDate: "2027-03-31", editedOn: "2027-03-01" })).status).toBe("active");
  });

  it("ends by hand as of yesterday, and a copy of its rows becomes new items", async () => {
    const plan = await give();
    await wait(2);
    await logDone(server, patient, plan.items[0]);
    expect(await refusalOf(plan, { startDate: "2027-03-03" })).toBe("422 plan_started");
    const ended = await save(plan, { status: "ended" });
    expect(ended).toMatchObject({ status: "ended", endDate: "2027-03-02" });

    const copy = await give({ items: ended.items });
    expect(copy.items.map(({ id }) => id)).not.toContain(plan.items[0].id);
    expect(copy.revisions.map(({ from }) => from)).toEqual(["2027-03-04", null]);
  });

  it("deletes only drafts", async () => {
    const [draft, active] = [await give({ status: "draft", items: [] }), await give()];
    await therapist.call("DELETE /plans/:id", { params: { id: draft.id } });
    expect(await therapist.refusal("DELETE /plans/:id", { params: { id: active.id } })).toBe(
      "422 plan_not_draft",
    );
    expect(await therapist.call("GET /plans")).toEqual([active]);
  });

  it("remembers the last dose of each exercise, without side and note", async () => {
    await give({ items: [planItem(0, { sets: 5 })] });
    await give({ items: [planItem(0, { load: "Red band", side: "left", note: "Mind the scar" })] });
    expect(await therapist.call("GET /last-doses")).toMatchObject([{ sets: 2, load: "Red band" }]);
  });

  it("names what is wrong with a plan", async () => {
    await expect(give({ items: [] })).rejects.toThrow("plan_empty");
    await expect(give({ endDate: "2027-02-01" })).rejects.toThrow("endDate lies before the start date");
    await expect(give({ items: [planItem(0, { holdSeconds: 30 })] })).rejects.toThrow("repsOrHold");
    await expect(give({ items: [planItem(0, { weekdays: [1] })] })).rejects.toThrow("weekdayCount");
    await expect(give({ items: [planItem(0, { perWeek: 8 })] })).rejects.toThrow("tooLarge");
    await expect(give({ items: [planItem(0, { exerciseId: "unknown" })] })).rejects.toThrow("not_found");
  });

  it("finds no id of another practice, in a body either", async () => {
    const plan = await give();
    const stranger = await server.newTherapist();
    const theirs = await stranger.call("POST /patients", { body: { name: "Max Beispiel" } });
    await expect(givePlan(server, stranger, patient.id)).rejects.toThrow("404");
    await expect(givePlan(server, stranger, theirs.id, { id: plan.id })).rejects.toThrow("404");
    await expect(givePlan(server, stranger, theirs.id, { items: plan.items })).rejects.toThrow("404");
    expect(await stranger.refusal("GET /plans", { query: { patientId: patient.id } })).toBe("404 not_found");
    expect(await stranger.call("GET /plans")).toEqual([]);
  });
});
