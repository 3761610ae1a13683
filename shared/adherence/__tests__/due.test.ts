import { expect, test } from "vitest";
import { continuationOf } from "../../plans/continuation";
import { item, patientStory } from "./patientStory";

const monday = "2027-03-01";

function storyWith(...items) {
  const story = patientStory(monday);
  story.save({ items });
  return story;
}

/** Does just what is due, and gives the numbers of the days with something to do. */
function follow(story, days, eachEvening = (_day) => {}) {
  const busyDays = [];
  for (let day = 1; day <= days; day += 1) {
    if (story.dueIds().length > 0) busyDays.push(day);
    story.dueIds().forEach((id) => story.log(id));
    eachEvening(day);
    story.wait();
  }
  return busyDays;
}

test("exercises are spread over the week", () => {
  expect(follow(storyWith(item("a", 3)), 8)).toEqual([1, 3, 5, 8]);
  expect(follow(storyWith(item("a", 4)), 8)).toEqual([1, 2, 4, 6, 8]);
  expect(follow(storyWith(item("a", 2, { weekdays: [6, 2] })), 9)).toEqual([2, 6, 9]);
});

test.each([1, 2, 3, 4, 5, 6, 7])("doing what is due %i times a week gives 100 %% from day 7", (perWeek) => {
  const story = storyWith(item("a", perWeek));
  follow(story, 30, (day) => {
    if (day >= 7) expect(story.progress()).toMatchObject({ adherence: 100, done: perWeek });
  });
});

test("a plan continued as a copy keeps its rhythm", () => {
  const story = storyWith(item("a"));
  const ending = story.save({ endDate: "2027-03-03" });
  let serial = 0;
  const copy = continuationOf(ending, story.today, () => `copy-${++serial}`);
  expect(copy).toMatchObject({ startDate: "2027-03-04", endDate: "2027-03-06" });
  story.save({ ...copy, endDate: null, status: "active" }, copy.id);
  expect(follow(story, 10)).toEqual([1, 3, 5, 8, 10]);
});

test("an item stays due until it is done as often as prescribed, and the day counts once", () => {
  const story = storyWith(item("a", 7, { timesPerDay: 3 }));
  const minutes = story.day().minutesLeft;
  story.log("a");
  story.log("a");
  expect(story.entry("a")).toMatchObject({ state: "due", timesDone: 2, daysDone: 1 });
  expect([minutes, story.day().minutesLeft]).toEqual([7, 3]);
  story.log("a");
  expect(story.day().state).toBe("done");
  expect(story.progress().done).toBe(1);
});

test("a skip clears today, and the item is due again tomorrow", () => {
  const story = storyWith(item("a"));
  const skip = story.log("a", 0, { skipReason: "unwell" });
  expect(story.entry("a")).toMatchObject({ state: "skipped", daysDone: 0, nextDueOn: "2027-03-02" });
  skip.undoneAt = "2027-03-01T13:00:00.000Z";
  expect(story.entry("a")).toMatchObject({ state: "due", logs: [] });
});

test("on a rest day the items stay listed and can be logged", () => {
  const story = storyWith(item("a"));
  story.log("a");
  story.wait();
  expect(story.day().state).toBe("rest");
  expect(story.entry("a")).toMatchObject({ state: "rest", daysDone: 1, nextDueOn: "2027-03-03" });
  story.log("a");
  expect(story.entry("a")).toMatchObject({ state: "done", isScheduled: false, daysDone: 2 });
});

test("a day is empty only when no plan is in force or coming", () => {
  const story = patientStory(monday);
  story.save({ items: [item("a")], status: "draft", startDate: "2027-03-04", endDate: "2027-03-05" });
  expect(story.day()).toMatchObject({ state: "none", entries: [] });
  story.save({ status: "active" });
  expect(story.day()).toMatchObject({ state: "coming", startsOn: "2027-03-04", entries: [] });
  expect([3, 4, 5].map((ahead) => story.day(ahead).state)).toEqual(["due", "due", "none"]);
});

test("what an edit brought is marked until the patient logs it, for at most a week", () => {
  const story = storyWith(item("a"), item("b"));
  story.wait();
  story.save({ items: [item("c"), item("a", 5), item("b")] });
  const news = () => story.day().entries.map((entry) => entry.news);
  expect(news()).toEqual(["added", "changed", null]);
  story.log("c");
  expect(news()).toEqual([null, "changed", null]);
  story.wait(8);
  expect(news()).toEqual([null, null, null]);
});
