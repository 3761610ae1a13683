import { describe, expect, test } from "vitest";
import { item, patientStory } from "../../adherence/__tests__/patientStory";
import { changesBetween } from "../changes";
import { estimatedMinutes } from "../dose";
import { changeDatesOf } from "../schedule";

/** On Thursday 4 March, with a plan of two items that began on Monday. */
function underWay(fields = {}) {
  const story = patientStory("2027-03-01");
  story.save({ items: [item("a"), item("b")], ...fields });
  story.wait(3);
  return story;
}

const listed = (day) => day.entries.map(({ item }) => `${item.itemId}×${item.perWeek}`);

describe("editing", () => {
  test("renaming and reordering keep the items and what was done", () => {
    const story = underWay();
    [0, 1, 2].forEach((daysAgo) => story.log("a", daysAgo));
    const plan = story.save({ name: "Knee, phase 2", items: [item("b"), item("a")] });
    expect(plan.items).toMatchObject([{ id: "b", order: 0 }, { id: "a" }]);
    expect(changeDatesOf(plan)).toEqual([]);
    expect(story.progress().adherence).toBe(50);
  });

  test("rows without ids take over the items of their exercises", () => {
    const plan = underWay().save({
      items: [item("b", 5, { id: undefined }), item("a", 3, { id: undefined })],
    });
    expect(plan.items.map(({ id }) => id)).toEqual(["b", "a"]);
  });

  test("applies from today, and the last save of a day wins", () => {
    const story = underWay();
    story.save({ items: [item("a", 7), item("c")] });
    const plan = story.save({ items: [item("a", 5), item("c", 2)] });
    expect(listed(story.day(-1))).toEqual(["a×3", "b×3"]);
    expect(listed(story.day())).toEqual(["a×5", "c×2"]);
    expect(changeDatesOf(plan)).toEqual(["2027-03-04"]);
  });

  test("an item put back on the day of its removal leaves no trace", () => {
    const story = underWay();
    const { revisions } = story.plan();
    story.save({ items: [item("a")] });
    expect(story.save({ items: [item("a"), item("b")] }).revisions).toEqual(revisions);
  });

  test("a swapped exercise is a new item, which starts today", () => {
    const story = underWay();
    const plan = story.save({ items: [item("a", 3, { exerciseId: "other" }), item("b")] });
    expect(plan.items[0]).toMatchObject({ id: "new-1", replacesItemId: "a" });
    expect(story.dueIds()).toEqual(["new-1", "b"]);
  });

  test("an item done today still counts today, and its replacement starts tomorrow", () => {
    const story = underWay();
    story.log("a");
    story.save({ items: [item("c"), item("b")] });
    expect(story.dueIds()).toEqual(["b"]);
    expect(story.progress()).toMatchObject({ done: 1, target: 6 });
    expect(listed(story.day(1))).toEqual(["c×3", "b×3"]);
  });

  test("a late log for a removed item counts on its own date", () => {
    const story = underWay();
    story.save({ items: [item("b")] });
    story.wait();
    story.log("a", 2);
    story.log("a", 1);
    expect(story.progress()).toMatchObject({ done: 2, target: 5.4 });
  });

  test("the start date moves only while no day has counted", () => {
    expect(underWay().trySave({ startDate: "2027-03-02" }).refusal).toBe("plan_started");
    expect(underWay({ startDate: "2027-03-10" }).save({ startDate: "2027-03-02" }).startDate).toBe(
      "2027-03-04",
    );
  });

  test("an active plan needs an item and never becomes a draft again", () => {
    expect(underWay().trySave({ items: [] }).refusal).toBe("plan_empty");
    expect(underWay().trySave({ status: "draft" }).refusal).toBe("plan_not_draft");
    expect(underWay({ status: "draft" }).save({ items: [] }).revisions).toEqual([]);
  });
});

describe("ending", () => {
  test.each([{ status: "ended" }, { endDate: "2027-03-01" }])("%o makes yesterday the last day", (fields) => {
    const story = underWay();
    expect(story.save(fields)).toMatchObject({ status: "ended", endDate: "2027-03-03" });
    expect([story.day(-1).state, story.day().state]).toEqual(["due", "none"]);
    expect(story.trySave({ name: "Other" }).refusal).toBe("plan_ended");
  });

  test("what was done today counts, and the same exercise in a new plan waits for tomorrow", () => {
    const story = underWay();
    story.log("a");
    story.save({ status: "ended" });
    story.save({ items: [item("a", 3, { id: "a2" }), item("b", 3, { id: "b2" })] }, "next");
    expect(story.dueIds()).toEqual(["b2"]);
    expect(story.progress()).toMatchObject({ done: 1, target: 6 });
  });

  test("an extension made before the end is accepted late, and the days between stay free", () => {
    const story = underWay({ endDate: "2027-03-02" });
    expect(story.trySave({ endDate: "2027-03-20", editedOn: "2027-03-03" }).refusal).toBe("plan_ended");
    expect(story.save({ endDate: "2027-03-20", editedOn: "2027-03-02" }).status).toBe("active");
    expect(story.progress().strip).toEqual([null, null, null, 0, 0, null, 0]);
  });
});

test("the history names each change of a save", () => {
  const story = underWay({ items: ["a", "b", "c", "d"].map((id) => item(id)) });
  const before = story.plan();
  const swapped = item("e", 3, { replacesItemId: "c" });
  const after = story.save({ name: "Hip", items: [item("b", 5), item("a"), swapped] });
  expect(changesBetween(before, after)).toMatchObject([
    { kind: "name", before: "Knee", after: "Hip" },
    { kind: "dose", itemId: "b", before: { perWeek: 3 }, dose: { perWeek: 5 } },
    { kind: "swapped", beforeExerciseId: "exercise-c", exerciseId: "exercise-e" },
    { kind: "removed", itemId: "d" },
    { kind: "reordered" },
  ]);
  expect(changesBetween(after, story.save({}))).toEqual([]);
});

test("minutes allow for sides, rests and times a day", () => {
  const stretch = { sets: 3, holdSeconds: 30, perWeek: 7, side: "each", restSeconds: 20, timesPerDay: 2 };
  expect(estimatedMinutes([stretch])).toBe(8);
  expect(estimatedMinutes([])).toBe(0);
});
