import { expect } from "./fixtures";

export const button = (scope, name) => scope.getByRole("button", { name, exact: typeof name === "string" });
export const rowsOf = (page) => page.getByTestId("plan-row");
export const rowOf = (page, title) => page.getByRole("group", { name: title, exact: true });
export const numberIn = (row, name) => row.getByRole("textbox", { name, exact: true });
export const titlesOf = (page) => rowsOf(page).evaluateAll((rows) => rows.map((row) => row.ariaLabel));
export const plansOf = (therapist, { id }) => therapist.call("GET /plans", { query: { patientId: id } });
export const editorOf = (plan) => `/app/patients/${plan.patientId}/plans/${plan.id}/edit`;

/** Searches the picker and taps the exercise. */
export async function pick(page, title) {
  await page.getByRole("searchbox", { name: "Search exercises" }).fill(title);
  const card = page.getByTestId("exercise-card").filter({ has: page.getByText(title, { exact: true }) });
  await card.first().click();
}

export async function choose(page, menuOf, item) {
  await button(menuOf, /^Actions for/)
    .first()
    .click();
  await button(page.getByRole("dialog"), item).click();
}

export async function expectOrder(page, titles) {
  await expect.poll(() => titlesOf(page)).toEqual(titles);
}

export function activePlan(therapist, patient, exerciseIds, { dose, ...fields } = {}) {
  const startDate = new Date().toLocaleDateString("sv", { timeZone: "Europe/Berlin" });
  const items = exerciseIds.map((exerciseId) => ({ exerciseId, sets: 2, reps: 10, perWeek: 3, ...dose }));
  const body = { patientId: patient.id, name: "Knee", startDate, status: "active", items, ...fields };
  return therapist.call("POST /plans", { body });
}

/** A save from another device. */
export const saveElsewhere = (therapist, plan, changes) =>
  therapist.call("PUT /plans/:id", { params: { id: plan.id }, body: { ...plan, ...changes } });
