import fc from "fast-check";
import { expect, test } from "vitest";
import {
  addDays,
  datesBetween,
  daysBetween,
  instantAt,
  localDateAt,
  startOfDay,
  wallTimeAt,
  weekdayOf,
  weekStart,
} from "../dates";

const berlin = "Europe/Berlin";

test("a moment just after midnight belongs to the new local day", () => {
  expect(localDateAt("2027-06-14T22:30:00Z", berlin)).toBe("2027-06-15");
  expect(localDateAt("2027-06-14T21:59:59.999Z", berlin)).toBe("2027-06-14");
  expect(localDateAt("2027-06-14T22:30:00Z", "America/New_York")).toBe("2027-06-14");
});

test("calendar arithmetic crosses clock changes, leap days and years", () => {
  expect(addDays("2027-03-29", -6)).toBe("2027-03-23");
  expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
  expect(daysBetween("2027-10-30", "2027-11-01")).toBe(2);
  expect(datesBetween("2027-12-31", "2028-01-01")).toEqual(["2027-12-31", "2028-01-01"]);
  expect(datesBetween("2028-01-05", "2028-01-01")).toEqual([]);
});

test("weeks run from Monday to Sunday", () => {
  expect([weekdayOf("2027-03-01"), weekdayOf("2027-03-07")]).toEqual([1, 7]);
  expect(weekStart("2027-01-03")).toBe("2026-12-28");
  expect(weekStart("2027-01-04")).toBe("2027-01-04");
});

test("10:00 stays 10:00 on both sides of a clock change", () => {
  expect(instantAt("2027-03-26", "10:00", berlin)).toBe("2027-03-26T09:00:00.000Z");
  expect(instantAt("2027-04-02", "10:00", berlin)).toBe("2027-04-02T08:00:00.000Z");
});

test("a skipped time moves forward and a repeated one means the first", () => {
  expect(wallTimeAt(instantAt("2027-03-28", "02:30", berlin), berlin).time).toBe("03:30");
  expect(instantAt("2027-10-31", "02:30", berlin)).toBe("2027-10-31T00:30:00.000Z");
  expect(wallTimeAt(startOfDay("2027-03-28", "Atlantic/Azores"), "Atlantic/Azores")).toEqual({
    date: "2027-03-28",
    time: "01:00",
  });
});

test("wall times agree with the platform's calendar and convert back", () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));
  const minutes = fc.integer({ min: Date.UTC(2020, 0) / 60_000, max: Date.UTC(2035, 0) / 60_000 });
  fc.assert(
    fc.property(zones, minutes, (timeZone, minute) => {
      const wall = wallTimeAt(minute * 60_000, timeZone);
      const expected = new Date(minute * 60_000).toLocaleString("sv-SE", { timeZone });
      expect(`${wall.date} ${wall.time}:00`).toBe(expected);
      expect(wallTimeAt(instantAt(wall.date, wall.time, timeZone), timeZone)).toEqual(wall);
    }),
    { seed: 1, numRuns: 300 },
  );
});
