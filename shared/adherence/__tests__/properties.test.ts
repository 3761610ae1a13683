import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays, datesBetween, localDateAt, weekStart } from "../../dates";
import { doseOf } from "../../plans/dose";
import { dayOf } from "../due";
import { item, patientStory } from "./patientStory";
import { referenceDiary } from "./reference";

const HOUR = 3_600_000;
const kinds = [
  "plan",
  "dose",
  "add",
  "remove",
  "swap",
  "end",
  "log",
  "log",
  "log",
  "skip",
  "undo",
  "wait",
  "wait",
];
const stepsOf = (names) =>
  fc.array(fc.record({ kind: fc.constantFrom(...names), a: fc.nat(99), b: fc.nat(99) }), {
    minLength: 20,
    maxLength: 70,
    size: "max",
  });
const zones = fc.constantFrom(
  "Europe/Berlin",
  "America/Santiago",
  "Pacific/Kiritimati",
  "Australia/Lord_Howe",
);
// Each lies shortly before a clock change or the turn of the year.
const beginnings = fc.constantFrom(
  "2027-03-18T22:30:00Z",
  "2027-09-26T23:30:00Z",
  "2027-10-22T11:00:00Z",
  "2027-12-24T00:00:00Z",
);
const pick = (list, index) => list[index % list.length];

/** Carries out one random step, and gives the items that it took out of a running plan. */
function act(story, { kind, a, b }, serial) {
  const running = story.plans.filter(
    (plan) => !plan.closedOn && (!plan.endDate || plan.endDate >= story.today),
  );
  const plan = pick(running, a);
  const row = plan && pick(plan.items, b);
  const fresh = item(`i${serial}`, 1 + (b % 7));
  const save = (fields) => story.trySave(fields, plan.id).plan;
  const rows = (replacement) => plan.items.flatMap((other) => (other === row ? replacement : [other]));
  const everyItem = story.plans.flatMap(({ revisions }) => revisions);
  const anyPlan = pick(story.plans, a);

  if (kind === "plan" || everyItem.length === 0) {
    const startDate = addDays(story.today, a % 4 === 0 ? 2 : 0);
    story.save(
      { items: [fresh], startDate, endDate: a % 2 ? addDays(startDate, b % 20) : null },
      `p${serial}`,
    );
  } else if (kind === "log" || kind === "skip") {
    story.log(pick(everyItem, b).itemId, a % 3, kind === "skip" ? { skipReason: "forgot" } : {});
  } else if (kind === "undo" && story.logs.length > 0) {
    pick(story.logs, a).undoneAt = "2027-01-01T00:00:00.000Z";
  } else if (kind === "dates") {
    const date = addDays(story.today, (b % 21) - 10);
    const fields = b % 2 ? { startDate: date, endDate: null } : { endDate: date, editedOn: anyPlan.endDate };
    if (b % 2 || date >= anyPlan.startDate) story.trySave({ ...fields, status: "active" }, anyPlan.id);
  } else if (plan) {
    if (kind === "dose") save({ items: rows([{ ...row, perWeek: 1 + (a % 7) }]) });
    if (kind === "add") save({ items: [fresh, ...plan.items] });
    if (kind === "restore") {
      const gone = plan.revisions.find(({ itemId }) => !plan.items.some(({ id }) => id === itemId));
      if (gone) save({ items: [...plan.items, { ...gone, id: gone.itemId, perWeek: 1 + (a % 7) }] });
    }
    if (kind === "remove" && save({ items: rows([]) })) return [row];
    if (kind === "swap" && save({ items: rows([{ ...fresh, replacesItemId: row.id }]) })) return [row];
    if (kind === "end" && save({ status: "ended" })) return plan.items;
  }
  return [];
}

test("the 7-day figure and every week agree with a day-by-day diary", () => {
  fc.assert(
    fc.property(zones, beginnings, stepsOf(kinds), (zone, beginning, steps) => {
      let now = Date.parse(beginning);
      const story = patientStory(localDateAt(now, zone));
      const diary = referenceDiary(story.today);
      let dropped = [];
      let waiting = new Set();
      const hasBegun = (row) => !waiting.has(row.id) && story.plan(row.planId).startDate <= story.today;
      const isInForce = (plan) =>
        !plan.closedOn && plan.startDate <= story.today && (plan.endDate ?? "9") >= story.today;
      const writePage = () =>
        diary.write(
          story.today,
          story.plans
            .filter(isInForce)
            .flatMap((plan) => plan.items)
            .filter(hasBegun),
          dropped.filter(hasBegun),
        );

      steps.forEach((step, serial) => {
        if (step.kind === "wait") {
          now += (1 + step.a) * HOUR;
          while (story.today < localDateAt(now, zone)) {
            writePage();
            [dropped, waiting] = [[], new Set()];
            story.wait();
          }
          return;
        }
        const taken = act(story, step, serial);
        dropped.push(...taken);
        const wasDoneToday = (row) =>
          story.logs.some(
            (log) =>
              log.planItemId === row.id && log.localDate === story.today && !log.undoneAt && !log.skipReason,
          );
        if (step.kind === "swap" && taken.filter(hasBegun).some(wasDoneToday)) waiting.add(`i${serial}`);
        const owner = story.plans.find((plan) => plan.items.some(({ id }) => id === `i${serial}`));
        const soonest = addDays(story.today, waiting.has(`i${serial}`) ? 1 : 0);
        if (owner) diary.begin(`i${serial}`, owner.startDate > soonest ? owner.startDate : soonest);
      });
      writePage();

      const { adherence, weeks } = story.progress();
      const expected = diary.figure(addDays(story.today, -6), story.today, story.logs);
      expect(adherence).toBe(story.plans.some(isInForce) ? expected : null);
      for (const week of weeks) {
        const end = addDays(week.start, 6) < story.today ? addDays(week.start, 6) : story.today;
        expect(week.adherence).toBe(diary.figure(week.start, end, story.logs));
      }
    }),
    { seed: 6, numRuns: 400 },
  );
});

test("no edit changes an earlier day's prescription or a finished week, or orphans a log", () => {
  const edits = ["plan", "dose", "add", "remove", "restore", "swap", "end", "dates"];
  fc.assert(
    fc.property(stepsOf([...kinds, "restore", "dates", "dates"]), (steps) => {
      const story = patientStory("2027-03-04");
      const past = () => ({
        days: datesBetween(addDays(story.today, -9), addDays(story.today, -1)).map((date) =>
          dayOf(story, date)
            .entries.filter(({ plan }) => plan.activatedOn <= date)
            .map(({ item }) => JSON.stringify([item.itemId, item.exerciseId, doseOf(item)]))
            .sort(),
        ),
        weeks: story
          .progress()
          .weeks.filter((week) => week.start < weekStart(story.today) && week.adherence !== null),
      });
      steps.forEach((step, serial) => {
        if (step.kind === "wait") return story.wait(1 + (step.a % 4));
        const before = edits.includes(step.kind) && past();
        act(story, step, serial);
        if (before) expect(past()).toEqual(before);
      });
      const itemIds = story.plans.flatMap((plan) => plan.revisions.map((revision) => revision.itemId));
      expect(story.logs.filter((log) => !itemIds.includes(log.planItemId))).toEqual([]);
    }),
    { seed: 4, numRuns: 60 },
  );
});
