import { localDateAt } from "@shared/dates";

export const press = (page, name) => page.getByRole("button", { name, exact: true }).click();
export const tickOf = (page, title) => page.getByRole("checkbox", { name: `Done: ${title}`, exact: true });
export const cardOf = (page, title) => page.getByTestId("day-entry").filter({ has: tickOf(page, title) });

/** A patient whose plan starts today: daily exercises of 2 × 10, unless the doses say otherwise. */
export async function patientWithPlan(server, doses) {
  const therapist = await server.newTherapist();
  const patient = await server.newPatient(therapist);
  const library = await therapist.call("GET /exercises");
  const exercises = [...library.filter(({ mediaPath }) => mediaPath), ...library].slice(0, doses.length);
  const items = doses.map((dose, index) => ({
    exerciseId: exercises[index].id,
    sets: 2,
    reps: 10,
    perWeek: 7,
    ...dose,
  }));
  const startDate = localDateAt(server.clock.now(), "Europe/Berlin");
  const body = { patientId: patient.id, name: "Sample plan", startDate, status: "active", items };
  const plan = await therapist.call("POST /plans", { body });
  return { therapist, patient, plan, exercises, titles: exercises.map(({ title }) => title) };
}

export const logsOf = async (therapist, patient) =>
  (await therapist.call("GET /patients/:id/logbook", { params: { id: patient.id } })).logs;
