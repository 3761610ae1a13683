import { randomUUID } from "node:crypto";
import { localDateAt } from "@shared/dates";

/** Gives the patient a plan. Returns a maker of `POST /completions` inputs, each with a new id. */
export async function planForLogs(therapist, patient) {
  const completedAt = new Date().toISOString();
  const localDate = localDateAt(completedAt, "Europe/Berlin");
  const items = [{ exerciseId: "glute-bridge", sets: 2, reps: 10, perWeek: 3 }];
  const body = { patientId: patient.id, name: "Hip", startDate: localDate, status: "active", items };
  const plan = await therapist.call("POST /plans", { body });
  return (fields) => ({
    body: { id: randomUUID(), planItemId: plan.items[0].id, completedAt, localDate, ...fields },
  });
}

export async function logIdsOf(patient) {
  const { logs } = await patient.call("GET /patients/:id/logbook", { params: { id: patient.id } });
  return logs.map(({ id }) => id).sort();
}
