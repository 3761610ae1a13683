import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { planItemInput } from "../../api/plans";
import { contentOf, copyRows, insertRow, isSameContent, mergeContent, newRow, swappedRow } from "../content";

const item = (id, more = {}) => ({
  id,
  exerciseId: `exercise-${id}`,
  sets: 2,
  reps: 10,
  perWeek: 3,
  ...more,
});
const plan = (items, more = {}) => contentOf({ name: "Knee", startDate: "2027-03-01", items, ...more });
const idsOf = ({ items }) => items.map(({ id }) => id).join("");

describe("a new row", () => {
  const exercise = { id: "quad-set", oneSided: true, defaultDose: { sets: 1, reps: 10, perWeek: 7 } };

  it("takes the last dose before the default", () => {
    expect(newRow(exercise, undefined, [], "n")).toMatchObject({ sets: 1, reps: 10, perWeek: 7, side: null });
    const last = { sets: 3, reps: null, holdSeconds: 8, perWeek: 5, load: "2 kg" };
    expect(newRow(exercise, last, [], "n")).toMatchObject(last);
  });

  it("takes the plan's side only where the rows agree and the exercise has one", () => {
    const left = plan([item("a", { side: "left" }), item("b")]).items;
    expect(newRow(exercise, undefined, left, "n").side).toBe("left");
    expect(newRow({ ...exercise, oneSided: false }, undefined, left, "n").side).toBeNull();
    const mixed = plan([item("a", { side: "left" }), item("b", { side: "right" })]).items;
    expect(newRow(exercise, undefined, mixed, "n").side).toBeNull();
  });
});

it("swaps keep the dose and lead back to the saved item", () => {
  const saved = plan([item("a", { sets: 5, note: "Slowly" })]).items;
  const once = swappedRow(saved[0], { id: "harder" }, saved, "b");
  const twice = swappedRow(once, { id: "hardest" }, saved, "c");
  expect(twice).toMatchObject({
    id: "c",
    exerciseId: "hardest",
    replacesItemId: "a",
    sets: 5,
    note: "Slowly",
  });
  expect(swappedRow(twice, { id: "exercise-a" }, saved, "d")).toEqual(saved[0]);
});

it("leaves notes and the affected side out of a copy for someone else", () => {
  const items = [item("a", { side: "left", note: "For Anna" }), item("b", { side: "each" })];
  expect(copyRows(items, { notes: false, sides: false }, () => "n")).toMatchObject([
    { id: "n", side: null, note: null },
    { id: "n", side: "each" },
  ]);
});

describe("combining two devices' changes", () => {
  const base = plan([item("a"), item("b"), item("c")]);

  it("keeps what each added, removed and changed", () => {
    const mine = plan([item("a", { sets: 4 }), item("b"), item("c"), item("m")]);
    const theirs = plan([item("t"), item("a", { sets: 3, note: "Slowly" }), item("c")], { name: "Knee 2" });
    const merged = mergeContent(base, mine, theirs);
    expect([merged.name, idsOf(merged)]).toEqual(["Knee 2", "tacm"]);
    expect(merged.items[1]).toMatchObject({ sets: 4, note: "Slowly" });
  });

  it("keeps my order, and a row that I changed and they removed", () => {
    const mine = plan([item("c"), item("b", { reps: 12 }), item("a")]);
    expect(idsOf(mergeContent(base, mine, plan([item("a"), item("c")])))).toBe("cba");
  });

  it("gives valid doses, each row once, and one side's plan where the other changed nothing", () => {
    const change = fc.constantFrom(
      {},
      { sets: 5 },
      { reps: 20 },
      { reps: null, holdSeconds: 30 },
      { perWeek: 7 },
      { weekdays: [1, 4] },
    );
    const edited = (own) =>
      fc
        .tuple(fc.shuffledSubarray(["a", "b", "c", own]), fc.array(change, { minLength: 4, maxLength: 4 }))
        .map(([ids, changes]) => plan(ids.map((id, at) => item(id, changes[at]))));
    fc.assert(
      fc.property(edited("m"), edited("t"), (mine, theirs) => {
        const { items } = mergeContent(base, mine, theirs);
        expect(new Set(items.map(({ id }) => id)).size).toBe(items.length);
        for (const { id: _id, ...row } of items) expect(planItemInput.safeParse(row).success).toBe(true);
        expect(isSameContent(mergeContent(base, mine, base), mine)).toBe(true);
        expect(isSameContent(mergeContent(base, base, theirs), theirs)).toBe(true);
      }),
      { seed: 4, numRuns: 300 },
    );
  });
});

it("moves a row, and no further than the ends", () => {
  const { items } = plan([item("a"), item("b"), item("c")]);
  const moved = (from, to) => idsOf({ items: insertRow(items, items[from], to) });
  expect([moved(0, 1), moved(2, -1), moved(0, 9)]).toEqual(["bac", "cab", "bca"]);
});
