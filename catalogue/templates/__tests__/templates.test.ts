import { expect, it } from "vitest";
import { planItemInput } from "@shared/api/plans";
import { starterTemplates } from "..";

it.each(["en", "de"])("has 30 distinct starters of three to six catalogue exercises (%s)", (language) => {
  const templates = starterTemplates(language);
  expect(templates).toHaveLength(30);
  expect(new Set(templates.map(({ id }) => id)).size).toBe(30);
  expect(new Set(templates.map(({ name }) => name)).size).toBe(30);
  for (const { id, items } of templates) {
    expect(items.length, id).toBeGreaterThanOrEqual(3);
    expect(items.length, id).toBeLessThanOrEqual(6);
    expect(new Set(items.map(({ exerciseId }) => exerciseId)).size, id).toBe(items.length);
    for (const item of items)
      expect(planItemInput.safeParse({ ...item, id: undefined }).success, id).toBe(true);
  }
});

it("names each starter in both languages", () => {
  const german = starterTemplates("de");
  starterTemplates("en").forEach(({ name }, at) => expect(german[at].name).not.toBe(name));
});
