import { expect, test } from "vitest";

import { reminderMoments } from "../reminders";
import { item, patientStory } from "./patientStory";

function remindersOf(story, times, utcTime = "06:00") {
  const now = Date.parse(`${story.today}T${utcTime}Z`);
  return reminderMoments(story, times, now, "Europe/Berlin").map((at) =>
    new Date(at).toISOString().slice(5, 16),
  );
}

test("only days with something due get a reminder, until the plan ends", () => {
  const story = patientStory("2027-03-01");
  story.save({ items: [item("a", 2, { weekdays: [1, 4] })], endDate: "2027-03-10" });
  expect(remindersOf(story, ["18:00"])).toEqual(["03-01T17:00", "03-04T17:00", "03-08T17:00"]);
});

test("once the day is done or skipped, its reminders go, and the rest day's too", () => {
  const story = patientStory("2027-03-01");
  story.save({ items: [item("a", 3), item("b", 1, { weekdays: [1] })] });
  story.log("a");
  expect(remindersOf(story, ["18:00"])[0]).toBe("03-01T17:00");
  story.log("b", 0, { skipReason: "unwell" });
  expect(remindersOf(story, ["18:00"])[0]).toBe("03-03T17:00");
});

test("a time that has passed is left out, and one chosen twice comes once", () => {
  const story = patientStory("2027-03-01");
  story.save({ items: [item("a", 7)], endDate: "2027-03-02" });
  expect(remindersOf(story, ["18:00", "09:00", "18:00"], "12:00")).toEqual([
    "03-01T17:00",
    "03-02T08:00",
    "03-02T17:00",
  ]);
});

test("the chosen time holds across a clock change", () => {
  const story = patientStory("2027-03-27");
  story.save({ items: [item("a", 7)], endDate: "2027-03-28" });
  expect(remindersOf(story, ["09:00"])).toEqual(["03-27T08:00", "03-28T07:00"]);
});

test("no more wait than iOS keeps", () => {
  const story = patientStory("2027-03-01");
  story.save({ items: [item("a", 7)] });
  const moments = remindersOf(story, ["08:00", "12:00", "16:00", "20:00"]);
  expect([moments.length, moments.at(-1)]).toEqual([60, "03-15T19:00"]);
});
