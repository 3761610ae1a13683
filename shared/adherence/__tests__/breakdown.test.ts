import { expect, test } from "vitest";
import { formats } from "../../format";
import { exerciseTotals, gridOf, notesOf, planChangeDates, withinRange } from "../breakdown";
import { drawPain, drawWeeks } from "../chartShapes";
import { ledgerOf } from "../ledger";
import { item, patientStory } from "./patientStory";

/** On Wednesday 17 March. The plan began on the 1st, and "b" made way for "c" on the 15th. */
function thirdWeek() {
  const story = patientStory("2027-03-01");
  story.save({ items: [item("a"), item("b", 2)] });
  story.wait(14);
  story.save({ items: [item("a"), item("c", 7)] });
  story.wait(2);
  story.log("a", 15, { painScore: 7, comment: "Stiff" });
  story.log("a", 1, { painScore: 3 });
  story.log("a", 1);
  story.log("b", 4);
  story.log("c", 2, { skipReason: "no_time" });
  story.log("c", 0, { comment: "Mistake", undoneAt: "2027-03-17T13:00:00.000Z" });
  return story;
}

test("the grid tells done, skipped, open and unprescribed days apart, and adds up to the figure", () => {
  const story = thirdWeek();
  const rows = gridOf(ledgerOf(story), story.logs, story.today);
  expect(
    rows.map(({ item, cells, done, target }) => [
      item.itemId,
      cells.map(({ state }) => state[0]).join(""),
      done,
      target,
    ]),
  ).toEqual([
    ["a", "ooooodo", 1, 3],
    ["c", "uuuusoo", 0, 7],
    ["b", "oodouuu", 1, 2],
  ]);
  expect(story.progress().done).toBe(2);
  expect(rows[0].cells[5].logs).toHaveLength(2);
});

test("a period lists each exercise's counts and pain, its notes and the plan's changes", () => {
  const story = thirdWeek();
  const period = withinRange(story.progress(), "12");
  expect(period.from).toBe("2027-03-01");
  expect(exerciseTotals(ledgerOf(story), story.logs, period)).toMatchObject([
    { exerciseId: "exercise-a", done: 2, target: 9, pain: { last: 3, highest: 7 } },
    { exerciseId: "exercise-c", done: 0, target: 7, skipped: 1, pain: null },
    { exerciseId: "exercise-b", done: 1, target: 4, current: null },
  ]);
  expect(notesOf(story.logs, period).map((log) => log.comment ?? log.skipReason)).toEqual([
    "no_time",
    "Stiff",
  ]);
  expect(planChangeDates(story.plans)).toEqual(["2027-03-15"]);

  story.wait(14);
  expect(withinRange(story.progress(), "4")).toMatchObject({ from: "2027-03-08", pain: [{ score: 3 }] });
});

test("the charts carry the weeks' figures and a fixed pain scale", () => {
  const story = thirdWeek();
  const progress = story.progress();
  const frame = { period: withinRange(progress, "all"), width: 300, format: formats.en, changeDates: [] };
  const values = drawWeeks(frame).labels.filter(({ ink }) => ink === "value");
  expect(values.map(({ text }) => text)).toEqual(["20", "20", "10"]);
  const scale = drawPain(frame).labels.filter(({ anchor }) => anchor === "end");
  expect(scale.map(({ text }) => text)).toEqual(["0", "2", "4", "6", "8", "10"]);
});
