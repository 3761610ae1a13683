import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import { appointmentStatuses } from "@shared/appointments/rules";
import { databases } from "./support/databases";
import { book, on, treat } from "./support/office";
import { standInForEach } from "./support/standInForEach";

const at = (time, day = 15) => `2027-03-${day}T${time}:00.000Z`;
const change = "PATCH /appointments/:id";

describe.each(databases)("appointments on %s", (database) => {
  const server = standInForEach({ database, now: "2027-03-10T09:00:00Z" });
  let therapist, patient;
  beforeEach(async () => {
    therapist = await server.newTherapist();
    patient = await server.newPatient(therapist);
  });
  const booking = (start, more) => ({ body: { patientId: patient.id, start, durationMin: 45, ...more } });
  const ask = (start, note) => patient.call("POST /appointments", { body: { start, note } });
  const newsOf = async (person) =>
    (await person.call("GET /notifications"))
      .map(({ kind }) => kind)
      .filter((kind) => kind.startsWith("app"))
      .sort();

  test("booking, moving and accepting are all checked for overlaps; back-to-back is fine", async () => {
    const first = await book(therapist, patient, at("10:00"));
    const refused = await therapist.request("POST /appointments", booking("2027-03-15T11:30:00+01:00"));
    expect([refused.status, refused.body.message]).toEqual([409, "Time slot overlaps"]);
    expect(await therapist.refusal("POST /appointments", booking(at("09:00"), { durationMin: 120 }))).toBe(
      "409 slot_overlaps",
    );
    const second = await book(therapist, patient, at("10:45"));
    expect(await therapist.refusal(change, on(second, { start: at("10:44") }))).toBe("409 slot_overlaps");
    expect(await therapist.refusal(change, on(first, { durationMin: 50 }))).toBe("409 slot_overlaps");
    await therapist.call(change, on(first, { start: at("09:50") }));

    const request = await ask(at("10:00"));
    expect(await therapist.refusal(change, on(request, { status: "scheduled" }))).toBe("409 slot_overlaps");
    expect((await patient.call("GET /appointments/:id", on(request))).status).toBe("requested");
    await therapist.call(change, on(first, { status: "cancelled" }));
    expect((await therapist.call(change, on(request, { status: "scheduled" }))).status).toBe("scheduled");

    const other = await server.newTherapist();
    await book(other, await server.newPatient(other), at("10:00"));
  });

  test("40 racing bookings of one slot have one winner", async () => {
    const answers = await Promise.all(
      Array.from({ length: 40 }, () => therapist.request("POST /appointments", booking(at("10:00")))),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([201, ...Array(39).fill(409)]);
    expect(await therapist.call("GET /appointments")).toHaveLength(1);
  });

  test("only the listed changes of state are possible, and a closed appointment keeps its time", async () => {
    const entry = await book(therapist, patient, at("10:00"));
    const reset = (status) => server.db.updateTable("appointments").set({ status }).execute();
    const possible = [];
    for (const from of appointmentStatuses) {
      for (const status of appointmentStatuses.filter((to) => to !== from)) {
        await reset(from);
        const answer = await therapist.request(change, on(entry, { status }));
        if (answer.ok) possible.push(`${from} > ${status}`);
        else expect(answer.status).toBe(422);
      }
    }
    expect(possible).toEqual([
      "requested > scheduled",
      "requested > declined",
      "scheduled > completed",
      "scheduled > no_show",
      "scheduled > cancelled",
    ]);
    await reset("completed");
    expect(await therapist.refusal(change, on(entry, { start: at("12:00") }))).toBe("422 invalid_state");
    expect((await therapist.call(change, on(entry, { note: "Went well" }))).note).toBe("Went well");
  });

  test("a patient cancels only with more than 24 hours to go, and can change nothing else", async () => {
    const entry = await book(therapist, patient, "2027-03-11T09:00:00Z");
    expect(await patient.refusal(change, on(entry, { status: "cancelled" }))).toBe("422 too_late_to_cancel");
    await therapist.call(change, on(entry, { start: "2027-03-11T09:00:01Z" }));
    for (const body of [{ status: "completed" }, { start: at("10:00") }, { status: "cancelled", note: "x" }])
      expect(await patient.refusal(change, on(entry, body))).toBe("403 forbidden");
    await patient.call(change, on(entry, { status: "cancelled" }));
    server.clock.advance(60_000);
    expect((await patient.call(change, on(entry, { status: "cancelled" }))).status).toBe("cancelled");
    expect(await newsOf(therapist)).toEqual(["appointment_changed"]);
  });

  test("each side hears of the other's changes, and the therapist's note stays theirs", async () => {
    const request = await ask(at("10:00"), "Mornings suit me");
    expect(request).toMatchObject({ status: "requested", requestNote: "Mornings suit me" });
    expect(await newsOf(therapist)).toEqual(["appointment_requested"]);
    await therapist.call(change, on(request, { note: "Private" }));
    expect(await newsOf(patient)).toEqual([]);
    await therapist.call(change, on(request, { status: "scheduled" }));
    expect(await newsOf(patient)).toEqual(["appointment_changed"]);
    expect((await patient.call("GET /appointments"))[0]).not.toHaveProperty("note");

    const neighbour = await server.newPatient(therapist);
    expect(await neighbour.call("GET /appointments")).toEqual([]);
    expect(await neighbour.refusal("GET /appointments/:id", on(request))).toBe("404 not_found");
    expect(await neighbour.refusal("POST /appointments", booking(at("12:00")))).toBe("404 not_found");
  });

  test("a repeated booking is harmless, and requests have their limits", async () => {
    const again = booking(at("10:00"), { id: randomUUID() });
    expect(await therapist.call("POST /appointments", again)).toEqual(
      await therapist.call("POST /appointments", again),
    );
    expect(await patient.refusal("POST /appointments", booking(at("08:00", 10)))).toBe(
      "422 appointment_past",
    );
    for (let count = 0; count < 20; count++) await ask(at("12:00"));
    expect(await patient.refusal("POST /appointments", booking(at("12:00")))).toBe("422 too_many_requests");
  });

  test("days are the practice's, also across a clock change", async () => {
    const starts = ["2027-03-27T22:45", "2027-03-27T23:30", "2027-03-28T21:15", "2027-03-28T22:00"].map(
      (start) => `${start}:00.000Z`,
    );
    for (const start of starts) await book(therapist, patient, start);
    const sunday = await therapist.call("GET /appointments", {
      query: { from: "2027-03-28", to: "2027-03-28" },
    });
    expect(sunday.map(({ start }) => start)).toEqual(starts.slice(1, 3));
  });

  test("the patient list shows what is next, and archiving calls off what is to come", async () => {
    await treat(therapist, patient, at("07:00", 10));
    await book(therapist, patient, at("08:00", 10));
    await ask(at("10:00", 12));
    await book(therapist, patient, at("10:00"));
    expect(await therapist.call("GET /patients")).toMatchObject([
      { nextAppointmentAt: at("10:00"), hasAppointmentToday: true },
    ]);
    expect((await therapist.call("POST /patients/:id/archive", on(patient))).nextAppointmentAt).toBeNull();
    const statuses = (await therapist.call("GET /appointments")).map(({ status }) => status);
    expect(statuses).toEqual(["completed", "scheduled", "declined", "cancelled"]);
    expect(await therapist.refusal("POST /appointments", booking(at("12:00")))).toBe("422 patient_archived");
  });

  test("what a stranger's account asked for goes when it is unlinked", async () => {
    await ask(at("10:00"), "From a stranger");
    await therapist.call(change, on(await ask(at("12:00"), "From a stranger"), { status: "scheduled" }));
    await therapist.call("POST /patients/:id/unlink", on(patient, { samePerson: false }));
    expect(await therapist.call("GET /appointments")).toMatchObject([
      { start: at("12:00"), requestNote: null },
    ]);
  });
});
