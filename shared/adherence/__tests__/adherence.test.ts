import { describe, expect, test } from "vitest";
import { localDateAt } from "../../dates";
import { figureOf, isLow } from "../figure";
import { emptySummary, isPlanEndingSoon, lowAdherenceFirst, windowEndingOn } from "../summary";
import { item, patientStory } from "./patientStory";

const monday = "2027-03-01";

function twoItemsAtThreeAWeek(fields = {}, options = {}) {
  const story = patientStory(monday, options);
  story.save({ items: [item("a"), item("b")], ...fields });
  return story;
}

test.each([
  ["three of six", [6, 6, 6, 6, 6, 6, 6], 3, 50],
  ["three of six on the plan's second day", [0, 0, 0, 0, 0, 6, 6], 3, 50],
  ["one of six", [6, 6, 6, 6, 6, 6, 6], 1, 17],
  ["both items daily", [6, 6, 6, 6, 6, 6, 6], 14, 100],
  ["load raised today", [6, 6, 6, 6, 6, 6, 21], 6, 74],
  ["load cut today", [14, 14, 14, 14, 14, 14, 3], 4, 32],
  ["two plans at once", [13, 13, 13, 13, 13, 13, 13], 6, 46],
  ["plan ended on Wednesday", [6, 6, 6, 0, 0, 0, 0], 4, 67],
  ["49.61 exactly", [18, 18, 18, 18, 18, 18, 19], 9, 49],
  ["99.59 exactly", [35, 35, 35, 35, 35, 35, 36], 35, 99],
  ["an exact half", [8, 8, 8, 8, 8, 8, 8], 1, 13],
])("%s", (_name, loads, done, shown) => {
  const { adherence } = figureOf(loads.map((load, index) => ({ load, done: index === 0 ? done : 0 })));
  expect(adherence).toBe(shown);
  expect(isLow(adherence)).toBe(shown < 50);
});

describe("the 7-day figure", () => {
  test("counts an item once a day, and neither skips nor undone logs", () => {
    const story = twoItemsAtThreeAWeek();
    story.log("a");
    story.log("a");
    story.log("b", 0, { skipReason: "pain" });
    story.log("b", 0, { undoneAt: "2027-03-01T13:00:00.000Z" });
    expect(story.progress()).toMatchObject({ adherence: 17, done: 1, target: 6, justStarted: true });
  });

  test("keeps its seven dates just after a clock change", () => {
    const window = windowEndingOn(localDateAt("2027-03-28T22:30:00Z", "Europe/Berlin"));
    expect([window[0], window[6], window.length]).toEqual(["2027-03-23", "2027-03-29", 7]);
  });

  test("forgets a log on its eighth day", () => {
    const story = twoItemsAtThreeAWeek();
    story.log("a");
    story.wait(6);
    expect(story.progress()).toMatchObject({ done: 1, justStarted: false, strip: [1, 0, 0, 0, 0, 0, 0] });
    story.wait();
    expect(story.progress()).toMatchObject({ adherence: 0, lastActivityOn: monday });
  });

  test("averages a load that was raised today", () => {
    const story = twoItemsAtThreeAWeek();
    story.wait(6);
    [1, 2, 3].forEach((daysAgo) => ["a", "b"].forEach((id) => story.log(id, daysAgo)));
    story.save({ items: [item("a", 7), item("b", 7), item("c", 7)] });
    expect(story.progress()).toMatchObject({ adherence: 74, target: 8.1 });
  });

  test("is null, never zero, without a plan in force", () => {
    expect(patientStory(monday).progress()).toMatchObject(emptySummary);
    for (const fields of [{ status: "draft" }, { startDate: "2027-03-02" }]) {
      expect(twoItemsAtThreeAWeek(fields).progress()).toMatchObject({
        adherence: null,
        noFigureReason: "no_plan",
      });
    }
    const story = twoItemsAtThreeAWeek({ endDate: monday });
    expect(story.progress().adherence).toBe(0);
    story.wait();
    expect(story.progress()).toMatchObject({ adherence: null, planInForce: false });
  });

  test("waits for the patient to join, unless there are ticks from paper", () => {
    const story = twoItemsAtThreeAWeek({}, { joinedOn: null });
    story.wait(10);
    expect(story.progress()).toMatchObject({ adherence: null, noFigureReason: "not_joined", weeks: [] });
    story.log("a", 2);
    expect(story.progress()).toMatchObject({ adherence: 17, strip: [null, null, null, null, 1, 0, 0] });
  });

  test("leaves out the days before activation, unless the plan has a log from then", () => {
    const story = twoItemsAtThreeAWeek({ startDate: "2027-02-01" }, { joinedOn: "2027-01-01" });
    expect(story.progress().weeks).toHaveLength(1);
    story.log("a", 14);
    expect(story.progress().weeks.map((week) => week.adherence)).toEqual([17, 0, 0]);
  });

  test("does not count a log from before the start date", () => {
    const story = twoItemsAtThreeAWeek();
    story.log("a", 1, { painScore: 4 });
    expect(story.progress()).toMatchObject({ done: 0, pain: [{ localDate: "2027-02-28", score: 4 }] });
  });

  test("says since when there is no data, from the third silent day", () => {
    const story = twoItemsAtThreeAWeek();
    story.lastSyncAt = "2027-03-01T23:30:00.000Z";
    story.wait(3);
    expect(story.progress().noDataSince).toBeNull();
    story.wait();
    expect(story.progress().noDataSince).toBe("2027-03-02");
    story.log("a", 1, { byTherapist: true });
    expect(story.progress().noDataSince).toBeNull();
  });
});

describe("weeks", () => {
  test("a new frequency leaves a finished week at 100 %", () => {
    const story = patientStory(monday);
    story.save({ items: [item("a")] });
    story.wait(7);
    [1, 3, 5].forEach((daysAgo) => story.log("a", daysAgo));
    story.save({ items: [item("a", 7)] });
    expect(story.progress().weeks).toEqual([
      { start: monday, adherence: 100, done: 3, target: 3, partial: false },
      { start: "2027-03-08", adherence: 0, done: 0, target: 7, partial: true },
    ]);
  });

  test("a week in which the plan ended is partial, and the next is a gap", () => {
    const story = twoItemsAtThreeAWeek({ endDate: "2027-03-03" });
    story.wait(9);
    [9, 7].forEach((daysAgo) => ["a", "b"].forEach((id) => story.log(id, daysAgo)));
    expect(story.progress().weeks).toMatchObject([{ adherence: 67, partial: true }, { adherence: null }]);
  });

  test("only a whole week under 80 % breaks a run", () => {
    const story = patientStory(monday);
    story.save({ items: [item("a", 1)], endDate: "2027-03-30" });
    for (const isDone of [true, false, true, true, false, false]) {
      if (isDone) story.log("a");
      story.wait(7);
    }
    expect(story.progress().weeksOnTarget).toBe(2);
  });
});

test("pain is each day's highest score, and a plain tick has none", () => {
  const story = twoItemsAtThreeAWeek();
  story.wait(2);
  story.log("a", 0, { painScore: null });
  story.log("a", 1, { painScore: 6 });
  story.log("a", 1, { painScore: 2 });
  story.log("b", 1, { painScore: 9, undoneAt: "2027-03-02T13:00:00.000Z" });
  story.log("a", 2, { painScore: 0 });
  expect(story.progress()).toMatchObject({
    lastPainScore: 6,
    pain: [
      { localDate: monday, score: 0 },
      { localDate: "2027-03-02", score: 6 },
    ],
  });
});

test("the low list runs lowest first, with those who just started last", () => {
  const rows = [50, 49, null, 0, 10].map((adherence) => ({ adherence, justStarted: adherence === 0 }));
  expect(lowAdherenceFirst(rows).map((row) => row.adherence)).toEqual([10, 49, 0]);
});

test("a plan is about to end only when none follows", () => {
  const story = twoItemsAtThreeAWeek({ endDate: "2027-03-07" });
  expect(isPlanEndingSoon(story.progress(), monday)).toBe(true);
  story.save({ startDate: "2027-03-08", items: [item("c")] }, "next");
  expect(isPlanEndingSoon(story.progress(), monday)).toBe(false);
});
