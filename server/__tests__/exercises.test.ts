import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { databases } from "./support/databases";
import { standInForEach } from "./support/standInForEach";

const hop = { title: "Garden gate hop", bodyRegion: "knee", instructions: "Stand.\nHop." };
const titles = (exercises) => exercises.map(({ title }) => title);
const photo = (background) =>
  sharp({ create: { width: 8, height: 6, channels: 3, background } })
    .png()
    .toBuffer();
const create = (therapist, fields) => therapist.call("POST /exercises", { body: { ...hop, ...fields } });
const search = (person, q, more) => person.call("GET /exercises", { query: { q, ...more } });

const prescribe = (therapist, patient, exerciseIds, fields) =>
  therapist.call("POST /plans", {
    body: {
      patientId: patient.id,
      name: "Knee",
      startDate: "2027-03-01",
      status: "active",
      items: exerciseIds.map((exerciseId) => ({ exerciseId, sets: 2, reps: 10, perWeek: 3 })),
      ...fields,
    },
  });

describe.each(databases)("exercises on %s", (database) => {
  const server = standInForEach({ database, now: "2027-03-03T09:00:00Z" });

  it("ranks the catalogue and the practice's own, in the language asked for", async () => {
    const therapist = await server.newTherapist();
    expect((await search(therapist, "sqaut"))[0].id).toBe("bodyweight-squat");
    expect((await search(therapist, "standing hamstring curl", { lang: "de" }))[0].title).toBe(
      "Anfersen im Stand",
    );

    const { id } = await create(therapist);
    expect((await search(therapist, "gardn gate"))[0].id).toBe(id);
    await therapist.call("PATCH /exercises/:id", { params: { id }, body: { title: "Zaunhüpfer" } });
    expect(await search(therapist, "zaunhuepfer")).toContainEqual(
      expect.objectContaining({ ...hop, title: "Zaunhüpfer" }),
    );
  });

  it("creates once however often it is asked, and names what is wrong", async () => {
    const therapist = await server.newTherapist();
    const id = randomUUID();
    const [first, second] = await Promise.all([create(therapist, { id }), create(therapist, { id })]);
    expect(second).toEqual(first);
    expect((await therapist.call("GET /exercises")).filter(({ practiceId }) => practiceId)).toEqual([first]);

    const body = { title: " ", bodyRegion: "tail", defaultDose: { sets: 1, perWeek: 1 } };
    expect((await therapist.request("POST /exercises", { body })).body.fields).toEqual({
      title: "required",
      bodyRegion: "invalid",
      "defaultDose.reps": "repsOrHold",
    });
  });

  it("keeps the catalogue and another practice's exercises out of reach", async () => {
    const [owner, other] = [await server.newTherapist(), await server.newTherapist()];
    const { id } = await create(owner);
    const edit = (target) => ({ params: { id: target }, body: { title: "Taken" } });
    expect(await owner.refusal("PATCH /exercises/:id", edit("clamshell"))).toBe("403 forbidden");
    expect(await owner.refusal("DELETE /exercises/:id", { params: { id: "clamshell" } })).toBe(
      "403 forbidden",
    );

    expect(titles(await search(owner, hop.title))).toContain(hop.title);
    expect(titles(await search(other, hop.title))).not.toContain(hop.title);
    expect(await other.refusal("PATCH /exercises/:id", edit(id))).toBe("404 not_found");
    expect(await other.refusal("POST /exercises", { body: { ...hop, id } })).toBe("404 not_found");
    for (const key of ["DELETE /exercises/:id", "GET /exercises/:id/usage", "PUT /favourite-exercises/:id"]) {
      expect(await other.refusal(key, { params: { id } })).toBe("404 not_found");
    }
    await expect(prescribe(other, await server.newPatient(other), [id])).rejects.toThrow("not_found");
  });

  it("shows a patient what their plans hold, also once it is deleted, and no draft", async () => {
    const therapist = await server.newTherapist();
    const patient = await server.newPatient(therapist);
    const [used, drafted] = [await create(therapist), await create(therapist, { title: "Draft only" })];
    await prescribe(therapist, patient, ["clamshell", used.id]);
    await prescribe(therapist, patient, ["dead-bug", drafted.id], { status: "draft" });
    await therapist.call("DELETE /exercises/:id", { params: used });

    expect(await patient.call("GET /exercises")).toMatchObject([
      { id: "clamshell" },
      { ...hop, deleted: true },
    ]);
    expect(titles(await therapist.call("GET /exercises"))).not.toContain(hop.title);
    expect(titles(await therapist.call("GET /exercises", { query: { includeDeleted: "true" } }))).toContain(
      hop.title,
    );
    expect(await patient.refusal("POST /exercises", { body: hop })).toBe("403 forbidden");
  });

  it("counts each patient with an active plan once", async () => {
    const therapist = await server.newTherapist();
    const { id } = await create(therapist);
    const [twice, drafted, ending] = await Promise.all([1, 2, 3].map(() => server.newPatient(therapist)));
    await prescribe(therapist, twice, [id]);
    await prescribe(therapist, twice, [id]);
    await prescribe(therapist, drafted, [id], { status: "draft" });
    await prescribe(therapist, ending, [id], { endDate: "2027-03-04" });
    expect(await therapist.call("GET /exercises/:id/usage", { params: { id } })).toEqual({ patients: 2 });

    server.clock.set("2027-03-05T09:00:00Z");
    await therapist.signInAgain();
    expect(await therapist.call("GET /exercises/:id/usage", { params: { id } })).toEqual({ patients: 1 });
  });

  it("keeps a photo for as long as an exercise shows it", async () => {
    const therapist = await server.newTherapist();
    const upload = await therapist.upload(await photo("red"), "image/png");
    const original = await create(therapist, { mediaPath: upload.mediaPath });
    const copy = await create(therapist, { mediaPath: original.mediaPath });
    const status = async () => (await fetch(server.url + copy.mediaPath)).status;
    expect(copy.mediaType).toBe("image");

    await therapist.call("PATCH /exercises/:id", { params: original, body: { mediaPath: null } });
    await therapist.call("PATCH /exercises/:id", { params: copy, body: { mediaPath: copy.mediaPath } });
    expect(await status()).toBe(200);
    await therapist.call("PATCH /exercises/:id", { params: copy, body: { mediaPath: null } });
    expect(await status()).toBe(404);
  });

  it("lets a copy show the original's demo, and takes no other address", async () => {
    const therapist = await server.newTherapist();
    const { mediaPath, mediaType } = (await search(therapist, "glute bridge"))[0];
    expect(await create(therapist, { mediaPath })).toMatchObject({ mediaPath, mediaType });
    for (const path of ["/demos/no-such-entry/0/animation.webp", "/somewhere/else.png"]) {
      expect(await therapist.refusal("POST /exercises", { body: { ...hop, mediaPath: path } })).toBe(
        "404 not_found",
      );
    }
  });

  it("keeps each practice's favourites", async () => {
    const [therapist, other] = [await server.newTherapist(), await server.newTherapist()];
    for (const id of ["clamshell", "dead-bug", "clamshell"]) {
      await therapist.call("PUT /favourite-exercises/:id", { params: { id } });
    }
    await therapist.call("DELETE /favourite-exercises/:id", { params: { id: "dead-bug" } });
    expect(await therapist.call("GET /favourite-exercises")).toEqual(["clamshell"]);
    expect(await other.call("GET /favourite-exercises")).toEqual([]);
  });
});
