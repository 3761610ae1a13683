import { onTestFinished, vi } from "vitest";

import { startStandIn } from "@server/__tests__/support/standIn";

import { createDevice } from "./device";
import { openLine } from "./line";

export const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 10 });

/** A practice with one patient, and a phone on which one of the two has signed in. */
export async function setUp(role = "therapist") {
  const server = await startStandIn();
  onTestFinished(() => server.close());
  const therapist = await server.newTherapist();
  const patient = await server.newPatient(therapist);
  const line = await openLine(server.url);
  const device = createDevice(line.url);
  const app = await device.launch();
  const signIn = (running, { email, password }) => running.signIn({ email, password });
  await signIn(app, role === "therapist" ? therapist : patient);
  await eventually(() => app.liveSocket().connected);
  const patientNames = async () => (await therapist.call("GET /patients")).map(({ name }) => name).sort();
  return { server, therapist, patient, line, device, app, signIn, patientNames };
}
