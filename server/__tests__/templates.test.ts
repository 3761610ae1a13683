import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { databases } from "./support/databases";
import { standInForEach } from "./support/standInForEach";

const items = [{ exerciseId: "quad-set", sets: 2, reps: 10, perWeek: 7 }];

describe.each(databases)("templates on %s", (database) => {
  const server = standInForEach({ database });

  it("creates one once, lists it before the starters, and deletes it", async () => {
    const therapist = await server.newTherapist();
    const body = { id: randomUUID(), name: "Knee", items };
    const created = await therapist.call("POST /templates", { body });
    expect(await therapist.call("POST /templates", { body })).toEqual(created);

    const listed = await therapist.call("GET /templates", { query: { lang: "de" } });
    expect(listed).toHaveLength(31);
    expect(listed.slice(0, 2)).toMatchObject([
      created,
      { practiceId: null, name: "Knie-TEP 1: die ersten zwei Wochen" },
    ]);

    await therapist.call("DELETE /templates/:id", { params: { id: body.id } });
    expect(await therapist.call("GET /templates")).toHaveLength(30);
  });

  it("refuses a stale save, but not a repeated one", async () => {
    const therapist = await server.newTherapist();
    const { id } = await therapist.call("POST /templates", { body: { name: "Knee", items } });
    const save = (name) => ({ params: { id }, body: { name, items, version: 1 } });
    const saved = await therapist.call("PUT /templates/:id", save("Knee, early"));
    expect(saved.version).toBe(2);
    expect(await therapist.call("PUT /templates/:id", save("Knee, early"))).toEqual(saved);
    expect(await therapist.refusal("PUT /templates/:id", save("Knee, late"))).toBe("412 stale_version");
  });

  it("keeps templates from other practices and patients, and starters from changes", async () => {
    const [therapist, other] = [await server.newTherapist(), await server.newTherapist()];
    const { id } = await therapist.call("POST /templates", { body: { name: "Knee", items } });
    const body = { name: "Mine", items, version: 1 };
    expect(await other.call("GET /templates")).toHaveLength(30);
    expect(await other.refusal("POST /templates", { body: { ...body, id } })).toBe("404 not_found");
    expect(await other.refusal("PUT /templates/:id", { params: { id }, body })).toBe("404 not_found");
    expect(await other.refusal("DELETE /templates/:id", { params: { id } })).toBe("404 not_found");
    expect(await (await server.newPatient(therapist)).refusal("GET /templates")).toBe("403 forbidden");
    const starter = { params: { id: "frozen-shoulder" }, body };
    expect(await therapist.refusal("PUT /templates/:id", starter)).toBe("404 not_found");
  });

  it("refuses an empty template and an unknown exercise", async () => {
    const therapist = await server.newTherapist();
    const create = (rows) => therapist.refusal("POST /templates", { body: { name: "Knee", items: rows } });
    expect(await create([])).toBe("400 invalid_request");
    expect(await create([{ ...items[0], exerciseId: "no-such-exercise" }])).toBe("404 not_found");
  });
});
