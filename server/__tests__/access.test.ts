import { describe, expect, it } from "vitest";
import { contract } from "@shared/api";
import { databases } from "./support/databases";
import { furnishedPractice, inputsByRoute, PRIVATE } from "./support/everyRoute";
import { standInForEach } from "./support/standInForEach";

const signedInRoutes = Object.keys(contract).filter((key) => contract[key].access !== "public");
const roleFor = (key) => /^(therapist|patient)/.exec(contract[key].access)?.[1];
const routesOpenTo = (role) => signedInRoutes.filter((key) => (roleFor(key) ?? role) === role);
const idsIn = (value) => JSON.stringify(value ?? "").match(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g) ?? [];

describe.each(databases)("every route on %s", (database) => {
  const server = standInForEach({ database });

  /** What the practice's therapist can read, which nobody else may change. */
  async function viewOf({ therapist, patientId }) {
    const lists = ["GET /patients", "GET /templates", "GET /notifications", "GET /practice"];
    const answers = await Promise.all(lists.map((key) => therapist.call(key)));
    const record = await therapist.call("GET /patients/:id/export", { params: { id: patientId } });
    const exercises = (await therapist.call("GET /exercises")).filter(({ practiceId }) => practiceId);
    return { answers, record, exercises };
  }

  it("has a sample input, with which its owner gets past the gate", async () => {
    const home = await furnishedPractice(server);
    const inputs = inputsByRoute(home);
    const takesInput = (key) =>
      key.includes(":") ||
      contract[key].body ||
      contract[key].maxBytes ||
      contract[key].query?.shape.patientId;
    expect(Object.keys(contract).filter((key) => takesInput(key) && !inputs[key])).toEqual([]);

    const patientsOwn = ["POST /completions/:id/undo", "POST /media/uploads"];
    for (const key of Object.keys(inputs).filter((name) => signedInRoutes.includes(name))) {
      const owner = roleFor(key) === "patient" || patientsOwn.includes(key) ? home.patient : home.therapist;
      const { status, text } = await owner.request(key, inputs[key][0]);
      expect.soft([200, 201, 204, 409, 422], `${key}: ${text}`).toContain(status);
    }
  });

  it("refuses a missing token, the wrong role, and a patient who is archived or not linked", async () => {
    const home = await furnishedPractice(server);
    const inputs = inputsByRoute(home);
    const stranger = await server.newAccount("patient");
    await home.therapist.call("POST /patients/:id/archive", { params: { id: home.patientId } });

    for (const key of signedInRoutes) {
      const refusalFor = (client) => client.refusal(key, inputs[key]?.[0]);
      expect.soft(await refusalFor(server.guest), key).toBe("401 unauthorized");
      const wrongRole = { therapist: home.patient, patient: home.therapist }[roleFor(key)];
      if (wrongRole) expect.soft(await refusalFor(wrongRole), key).toBe("403 forbidden");
      if (!["member", "patient"].includes(contract[key].access)) continue;
      expect.soft(await refusalFor(home.patient), key).toBe("403 archived");
      expect.soft(await refusalFor(stranger), key).toBe("403 not_linked");
    }
  });

  it("shows and changes nothing for another practice or another patient", async () => {
    server.clock.set(Date.now());
    const [home, away] = [await furnishedPractice(server), await furnishedPractice(server)];
    const neighbour = await server.newPatient(home.therapist);
    const visitors = [
      [away.therapist, away],
      [away.patient, away],
      [neighbour, { ...away, patientId: neighbour.id }],
    ];
    const before = await viewOf(home);
    const { therapist, patient, ...records } = home;
    const known = [...idsIn(neighbour.user), therapist.user.id];
    const privateIds = new Set([...idsIn(records), patient.user.id].filter((id) => !known.includes(id)));
    const namesPrivate = (value) => idsIn(value).some((id) => privateIds.has(id));

    for (const [client, visitor] of visitors) {
      const inputs = inputsByRoute(home, visitor);
      for (const key of routesOpenTo(client.user.role)) {
        // Without input as well, since a list must leave out what is not the caller's.
        for (const input of [...(inputs[key] ?? []), ...(key.includes(":") ? [] : [undefined])]) {
          const { status, text } = await client.request(key, input);
          const label = `${key} ${JSON.stringify(input)} as ${client.email}: ${status} ${text.slice(0, 300)}`;
          expect.soft(namesPrivate(text), label).toBe(false);
          if (client === neighbour) expect.soft(text, label).not.toContain(PRIVATE);
          if (namesPrivate(input) && key !== "POST /notifications/read") expect.soft(status, label).toBe(404);
        }
      }
    }

    // The neighbour's own requests rightly reach the therapist, so only this patient's part is compared.
    const ofPatient = ({ answers: [patients, templates, notifications, practice], ...rest }) => ({
      ...rest,
      templates,
      practice,
      patient: patients.find(({ id }) => id === home.patientId),
      notifications: notifications.filter(({ patientId }) => patientId === home.patientId),
    });
    expect(ofPatient(await viewOf(home))).toEqual(ofPatient(before));
  });

  it("is in the OpenAPI document", async () => {
    const { paths } = await server.guest.call("GET /openapi.json");
    const documented = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ":$1")}`),
    );
    expect(documented.sort()).toEqual(Object.keys(contract).sort());
  });
});
