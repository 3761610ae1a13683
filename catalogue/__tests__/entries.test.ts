import { readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { exerciseLevels } from "@shared/exercises/vocabulary";
import { languages } from "@shared/languages";
import { fold, wordsOf } from "@shared/search/fold";
import { entrySchema } from "../entry";
import { entries } from "../exercises";

const byId = new Map(entries.map((entry) => [entry.id, entry]));
const repeated = (values) => values.filter((value, index) => values.indexOf(value) !== index);

describe("the catalogue", () => {
  it("fits the schema", () => {
    const problems = entries.flatMap(
      (entry) =>
        entrySchema.safeParse(entry).error?.issues.map(({ path }) => `${entry.id}: ${path.join(".")}`) ?? [],
    );
    expect(problems).toEqual([]);
  });

  it("gives each entry an id of its own", () => {
    expect(repeated(entries.map(({ id }) => id))).toEqual([]);
  });

  it.each(languages)("gives each entry a title and steps of its own in %s", (lang) => {
    expect(repeated(entries.map((entry) => wordsOf(fold(entry[lang].title)).join(" ")))).toEqual([]);
    expect(repeated(entries.map((entry) => entry[lang].steps.join(" ")))).toEqual([]);
  });

  it("names only other entries as neighbours, and none on the wrong side", () => {
    const rank = (entry) => exerciseLevels.indexOf(entry.level);
    const fits = (entry, id, direction) =>
      !id || (id !== entry.id && byId.has(id) && (rank(byId.get(id)) - rank(entry)) * direction >= 0);
    const wrong = entries.filter((entry) => !fits(entry, entry.easier, -1) || !fits(entry, entry.harder, 1));
    expect(wrong.map(({ id, easier, harder }) => `${easier} < ${id} < ${harder}`)).toEqual([]);
  });

  it("keeps every id that was released, and lists the new ones", () => {
    const released = readFileSync("catalogue/__tests__/released-ids.txt", "utf8")
      .split(/\s+/)
      .filter(Boolean);
    expect(
      released.filter((id) => !byId.has(id)),
      "Plans refer to these: put them back",
    ).toEqual([]);
    expect(
      [...byId.keys()].filter((id) => !released.includes(id)),
      "Add to released-ids.txt",
    ).toEqual([]);
  });
});
