import { expect, it } from "vitest";
import { doseChangeTexts, doseText, frequencyText, shortAmountText } from "../doseText";

const dose = { sets: 3, reps: 10, perWeek: 3 };

it("words a dose in both languages", () => {
  const full = { ...dose, side: "left", load: "2 kg", restSeconds: 0, tempo: "3-1-1", note: "Slowly" };
  expect(doseText(full, "en")).toBe(
    "3 sets × 10 reps · 3× a week · Left side · 2 kg · 0 s rest · Tempo: 3-1-1",
  );
  expect(doseText({ sets: 1, holdSeconds: 150, perWeek: 7 }, "de")).toBe(
    "1 Satz × 2 min 30 s halten · Jeden Tag",
  );
  expect(shortAmountText({ sets: 2, holdSeconds: 30, perWeek: 7 })).toBe("2 × 30 s");
});

it("names fixed days and repeats within a day", () => {
  expect(frequencyText({ ...dose, weekdays: [1, 3, 5], timesPerDay: 2 }, "en")).toBe(
    "Mon, Wed, Fri, 2× a day",
  );
  expect(frequencyText({ ...dose, perWeek: 7, timesPerDay: 3 }, "de")).toBe("3× am Tag");
});

it("tells each changed part once", () => {
  const after = { sets: 2, holdSeconds: 20, perWeek: 3, side: "each", note: "New" };
  expect(doseChangeTexts({ ...dose, load: "Red band" }, after, "en")).toEqual([
    "3 sets × 10 reps → 2 sets × hold 20 s",
    "+ Each side",
    "Red band → none",
  ]);
});
