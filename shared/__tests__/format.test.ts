import { expect, test } from "vitest";

import { formats, parseTypedDate } from "../format";

const { en, de } = formats;

test("dates are written in each language's way", () => {
  expect(en.date("2027-03-01")).toBe("1 Mar 2027");
  expect(de.date("2027-03-01", "full")).toBe("Montag, 1. März");
  expect(de.date("2027-03-01", "numeric")).toBe("01.03.2027");
  expect(en.dateTime("2027-06-30T22:30:00Z", "Europe/Berlin")).toBe("Thu, 1 Jul, 00:30");
});

test("near days get words, and far ones their date", () => {
  const today = "2027-01-02";
  expect(
    ["2027-01-01", today, "2026-12-30", "2027-01-07", "2026-11-01"].map((day) => en.relative(day, today)),
  ).toEqual(["yesterday", "today", "3 days ago", "in 5 days", "1 Nov 2026"]);
  expect(de.day("2027-01-03", today)).toBe("Morgen");
});

test.each(["4.3.1958", "04/03/1958", " 4. 3. 1958 ", "04031958", "4-3-1958", "1958-03-04"])(
  "%j is read day first",
  (typed) => expect(parseTypedDate(typed)).toBe("1958-03-04"),
);

test.each(["", "31.2.1958", "3/24/1958", "4.3.58", "soon"])("%j is not guessed at", (typed) =>
  expect(parseTypedDate(typed)).toBeNull(),
);
