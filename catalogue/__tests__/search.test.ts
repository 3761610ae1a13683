import { describe, expect, it } from "vitest";
import { quickSearch, searchExercises } from "@shared/exercises/search";
import { entries } from "../exercises";

const exercises = entries.map(({ en, de, region, ...labels }) => ({
  ...labels,
  bodyRegion: region,
  title: en.title,
  aliases: [...en.aliases, de.title, ...de.aliases],
}));

const found = (query) => searchExercises(exercises, query).items;
const top = (query, count = 3) =>
  found(query)
    .slice(0, count)
    .map(({ id }) => id);

const slips = [
  (text, at) => text.slice(0, at) + text.slice(at + 1),
  (text, at) => `${text.slice(0, at)}k${text.slice(at + 1)}`,
  (text, at) => `${text.slice(0, at)}m${text.slice(at)}`,
  (text, at) => text.slice(0, at) + text.charAt(at + 1) + text[at] + text.slice(at + 2),
];

describe("searching the catalogue", () => {
  it("puts each entry first for its title, and in the top three for each other name", () => {
    const missed = exercises.flatMap(({ id, title, aliases }) => [
      ...(top(title, 1).includes(id) ? [] : [`${id}: ${title}`]),
      ...aliases.filter((alias) => !top(alias).includes(id)).map((alias) => `${id}: ${alias}`),
    ]);
    expect(missed).toEqual([]);
  }, 60_000);

  it("keeps nine in ten names in the top three with one typo", () => {
    const tried = exercises.filter((_, index) => index % 3 === 0);
    const hits = tried.filter(({ id, title, aliases }, index) => {
      const names = [title, ...aliases];
      const name = names[index % names.length];
      return top(slips[index % slips.length](name, (index * 7) % name.length)).includes(id);
    });
    expect(hits.length / tried.length).toBeGreaterThanOrEqual(0.9);
  }, 60_000);

  it.each([
    ["sqaut", "bodyweight-squat"],
    ["hamstrng strech", "supine-hamstring-stretch"],
    ["stretch for calves", "wall-calf-stretch"],
    ["raise heel", "heel-raise"],
    ["deadbug", "dead-bug"],
    ["clam shells", "clamshell"],
    ["SL RDL", "single-leg-deadlift"],
    ["seated knee ext", "long-arc-quad"],
    ["shoulder ER theraband", "band-external-rotation"],
    ["median nerve floss", "median-nerve-glide"],
    ["lateral epicondylitis", "eccentric-wrist-extension"],
    ["Kniebeugen", "bodyweight-squat"],
    ["Hüftbeugerdehnung", "half-kneeling-hip-flexor-stretch"],
    ["hueftbeuger dehnen", "half-kneeling-hip-flexor-stretch"],
    ["huftbeuger dehnen", "half-kneeling-hip-flexor-stretch"],
    ["Gesäßdehnung", "figure-four-stretch"],
    ["Brücke einbeinig", "single-leg-bridge"],
    ["Waden stretch", "wall-calf-stretch"],
  ])("finds what %s means", (query, id) => {
    expect(top(query)).toContain(id);
  });

  it.each([
    ["knee band", { bodyRegion: "knee", equipment: expect.arrayContaining(["band"]) }],
    ["supine hip", { bodyRegion: "hip", position: "supine" }],
    ["Schulter Stab", { bodyRegion: "shoulder", equipment: expect.arrayContaining(["stick"]) }],
    ["Nackenübungen im Sitzen", { bodyRegion: "neck", position: "sitting" }],
    ["Knie-TEP", { bodyRegion: "knee" }],
    ["low back pain", { bodyRegion: "low_back" }],
  ])("narrows by the labels in %s", (query, labels) => {
    expect(found(query).slice(0, 4)).toMatchObject(Array(4).fill(labels));
    expect(found(query).length).toBeLessThan(exercises.length / 4);
  });

  it("leaves typos to the slower pass", () => {
    expect(quickSearch(exercises, "sqaut")).toMatchObject({ items: [], mayBeMistyped: true });
    expect(quickSearch(exercises, "squa")).toMatchObject({ isExact: true, mayBeMistyped: false });
  });

  it("says when results only come close", () => {
    const result = searchExercises(exercises, "underwater squat");
    expect(result.isExact).toBe(false);
    expect(result.items[0].title).toMatch(/squat/i);
  });

  it.each(["xyzzy", "(.*", "constructor", "膝", "q".repeat(200)])("finds nothing for %s", (query) => {
    expect(found(query)).toEqual([]);
  });

  it("keeps everything, in order, for an empty query", () => {
    expect(found("  ")).toBe(exercises);
  });
});
