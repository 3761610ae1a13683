import { addDays, localDateAt } from "@shared/dates";
import { catalogue } from "@server/services/catalogue";

export const exercises = catalogue.en;

export const planItem = (index, more = {}) => ({
  exerciseId: exercises[index].id,
  sets: 2,
  reps: 10,
  perWeek: 3,
  ...more,
});

export const dateOn = (server, daysAgo = 0) =>
  addDays(localDateAt(server.clock.now(), "Europe/Berlin"), -daysAgo);

/** Active from today unless told otherwise, with two exercises at three times a week. */
export function givePlan(server, therapist, patientId, fields = {}) {
  const body = {
    patientId,
    name: "Knee",
    startDate: dateOn(server),
    status: "active",
    items: [planItem(0), planItem(1)],
  };
  return therapist.call("POST /plans", { body: { ...body, ...fields } });
}

export function logBody(server, item, daysAgo = 0, more = {}) {
  const localDate = dateOn(server, daysAgo);
  return { planItemId: item.id, localDate, completedAt: `${localDate}T09:00:00Z`, ...more };
}

export const logDone = (server, person, ...rest) =>
  person.call("POST /completions", { body: logBody(server, ...rest) });
