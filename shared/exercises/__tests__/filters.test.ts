import { describe, expect, it } from "vitest";
import { applyFilters, countOptions } from "../filters";
import { stepsOf } from "../steps";

const exercises = [
  { id: "a", bodyRegion: "knee", equipment: ["band", "chair"], kind: "strength" },
  { id: "b", bodyRegion: "knee", equipment: [], kind: "stretch" },
  { id: "c", bodyRegion: "hip", equipment: ["band"], kind: null },
];
const idsFor = (filters) => applyFilters(exercises, filters).map(({ id }) => id);

describe("filters", () => {
  it("take any option of a facet, and all facets together", () => {
    expect(idsFor({ equipment: ["none", "chair"] })).toEqual(["a", "b"]);
    expect(idsFor({ equipment: ["band"], bodyRegion: ["knee"], kind: [] })).toEqual(["a"]);
  });

  it("count a facet's options under the other facets alone", () => {
    const counts = countOptions(exercises, { bodyRegion: ["knee"], equipment: ["chair"] }, "equipment");
    expect(Object.fromEntries(counts)).toEqual({ band: 1, chair: 1, none: 1 });
  });
});

it("reads steps without their own numbers or empty lines", () => {
  expect(stepsOf("1. Sit down.\r\n\r\n - Lift the leg.\n1.5 kg is enough.")).toEqual([
    "Sit down.",
    "Lift the leg.",
    "1.5 kg is enough.",
  ]);
});
