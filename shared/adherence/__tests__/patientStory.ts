import { addDays } from "../../dates";
import { applySave } from "../../plans/applySave";
import { dayOf } from "../due";
import { progressOf } from "../progress";

export const item = (id, perWeek = 3, more = {}) => ({
  id,
  exerciseId: `exercise-${id}`,
  sets: 2,
  reps: 10,
  perWeek,
  ...more,
});

/** One patient's plans and logs, changed day by day through the real rules. */
export function patientStory(firstDay, { joinedOn = firstDay } = {}) {
  let serial = 0;
  const story = {
    today: firstDay,
    joinedOn,
    plans: [],
    logs: [],
    lastSyncAt: undefined,
    wait(days = 1) {
      story.today = addDays(story.today, days);
    },
    plan: (id = "plan") => story.plans.find((plan) => plan.id === id) ?? null,
    trySave(fields, id = "plan") {
      const current = story.plan(id);
      const base = current ?? {
        id,
        patientId: "patient",
        name: "Knee",
        startDate: story.today,
        status: "active",
      };
      const otherPlans = story.plans.filter((plan) => plan.id !== id);
      const outcome = applySave(
        current,
        { ...base, ...fields },
        {
          today: story.today,
          now: `${story.today}T10:00:00.000Z`,
          otherPlans,
          logs: story.logs,
          newId: () => `new-${++serial}`,
        },
      );
      if (outcome.plan) story.plans = [...otherPlans, outcome.plan];
      return outcome;
    },
    save(fields, id = "plan") {
      const { plan, refusal } = story.trySave(fields, id);
      if (refusal) throw new Error(refusal);
      return plan;
    },
    log(planItemId, daysAgo = 0, more = {}) {
      const localDate = addDays(story.today, -daysAgo);
      const log = {
        id: `log-${++serial}`,
        planItemId,
        localDate,
        completedAt: `${localDate}T12:00:00.000Z`,
        ...more,
      };
      story.logs.push(log);
      return log;
    },
    progress: () =>
      progressOf(
        {
          ...story,
          timeZone: "Europe/Berlin",
          lastSyncAt: story.lastSyncAt === undefined ? `${story.today}T08:00:00.000Z` : story.lastSyncAt,
        },
        story.today,
      ),
    day: (daysAhead = 0) => dayOf(story, addDays(story.today, daysAhead)),
    entry: (itemId) => story.day().entries.find((entry) => entry.item.itemId === itemId),
    dueIds: () => story.day().entries.flatMap(({ item, state }) => (state === "due" ? [item.itemId] : [])),
  };
  return story;
}
