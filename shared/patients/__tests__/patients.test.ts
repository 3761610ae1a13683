import Papa from "papaparse";
import { describe, expect, test } from "vitest";
import { parseBirthDate } from "../birthDate";
import { DuplicateFinder } from "../duplicates";
import { emptyRow } from "../emptyRow";
import { patientsAsCsv } from "../listCsv";
import { filterCounts, sortPatients } from "../listView";
import { searchPatients } from "../search";

const today = "2027-01-06";
const blank = {
  birthDate: null,
  phone: null,
  email: null,
  address: null,
  diagnosisNote: "",
  insuranceNote: null,
};
const patient = (name, more = {}) => ({ ...emptyRow, ...blank, id: name, status: "active", name, ...more });
const namesOf = (patients) => patients.map(({ name }) => name);

describe("search", () => {
  // Made-up people.
  const patients = [
    patient("Anna Obermüller", { diagnosisNote: "Überweisung von Dr. Weiß", phone: "+49 (0)30 23125001" }),
    patient("Jörg Müller", { birthDate: "1961-04-03", phone: "0171 3920001", email: "jm@example.org" }),
    patient("Søren Weiß", {
      birthDate: "1954-02-28",
      phone: "+49 171 3920003",
      diagnosisNote: "Kreuzbandriss, S83.5",
    }),
    patient("Łucja Bélair"),
    patient("Sean O'Brien-Schaefer"),
  ];

  test.each([
    ...[
      "muller",
      "mueller",
      "müller jörg",
      "Müller, J",
      "MÜL",
      "mülelr",
      "jrög",
      "miller",
      "0171 3920001",
      "+49 171 3920001",
      "20001",
      "jm@example.org",
      "3.4.1961",
      "03/04/61",
      "1961",
      "1961-04-03",
      "03.04.",
      "030461",
      "müller 1961",
    ].map((query) => [query, "Jörg Müller"]),
    ...["soren", "soeren", "weiss", "01713920003", "bandriss", "s83.5"].map((query) => [query, "Søren Weiß"]),
    ...["lucja", "belair", "bellair lucja"].map((query) => [query, "Łucja Bélair"]),
    ...["obrien", "o'brien", "schäfer"].map((query) => [query, "Sean O'Brien-Schaefer"]),
    ["030 23125001", "Anna Obermüller"],
  ])("%s ranks %s first", (query, name) => {
    expect(searchPatients(patients, query)[0]?.name).toBe(name);
  });

  test("names come before notes, and strangers are left out", () => {
    expect(namesOf(searchPatients(patients, "weiß"))).toEqual(["Søren Weiß", "Anna Obermüller"]);
    expect(searchPatients(patients, "müller 1954")).toEqual([]);
    expect(searchPatients(patients, "xylophon")).toEqual([]);
  });
});

test.each([
  "14.03.1958",
  "14.3.58",
  "14/3/1958",
  "14031958",
  "140358",
  "1958-03-14",
  "14. März 1958",
  "14 Mar 58",
  "March 14th, 1958",
  " 14 3 1958 ",
])("%s is read as a birth date", (typed) => {
  expect(parseBirthDate(typed, today)).toBe("1958-03-14");
});

test.each(["", "14.03.", "14.03.195", "30.02.1958", "3/14/1958", "14 Foo 1958"])(
  "'%s' is no birth date",
  (typed) => {
    expect(parseBirthDate(typed, today)).toBeNull();
  },
);

test.each([
  [{ name: "müller, Dr. Jörg", birthDate: "1961-04-03" }, "same"],
  [{ name: "Jörg Müller", phone: "+49 171 3920001" }, "same"],
  [{ name: "Jorg Muller", birthDate: "1961-04-03" }, "likely"],
  [{ name: "Jörg Beispiel", birthDate: "1961-04-03" }, "likely"],
  [{ name: "Jörg Müller" }, "likely"],
  [{ name: "Jörg Müller", birthDate: "1991-04-03", phone: "0171 3920001" }, undefined],
  [{ name: "Erika Beispiel", birthDate: "1961-04-03" }, undefined],
])("%j beside Jörg Müller is %s", (person, likeness) => {
  const finder = new DuplicateFinder([
    { name: "Jörg Müller", birthDate: "1961-04-03", phone: "0171 3920001" },
  ]);
  expect(finder.find(person)?.likeness).toBe(likeness);
});

describe("the list", () => {
  const patients = [
    patient("Zoë Adler", {
      adherence: 49,
      planInForce: true,
      planEndsOn: "2027-01-12",
      lastActivityOn: "2027-01-02",
    }),
    patient("Ömer Zorn", {
      adherence: 50,
      planInForce: true,
      planEndsOn: "2027-01-13",
      lastActivityOn: today,
      nextAppointmentAt: "2027-01-09T08:00:00.000Z",
    }),
    patient("anna Öhl", {
      status: "invited",
      hasAppointmentToday: true,
      nextAppointmentAt: "2027-01-06T15:00:00.000Z",
    }),
    patient("Paul Pohl", { status: "archived" }),
  ];

  test("counts archived patients under no other filter", () => {
    expect(filterCounts(patients, today)).toEqual({
      all: 3,
      today: 1,
      low: 1,
      noPlan: 1,
      ending: 1,
      invited: 1,
      archived: 1,
    });
  });

  test.each([
    ["name", "anna Ömer Paul Zoë"],
    ["lastName", "Zoë anna Paul Ömer"],
    ["appointment", "anna Ömer Paul Zoë"],
    ["adherence", "Zoë Ömer anna Paul"],
    ["activity", "Ömer Zoë anna Paul"],
  ])("sorts by %s", (sort, order) => {
    expect(
      sortPatients(patients, sort, "de")
        .map(({ name }) => name.split(" ")[0])
        .join(" "),
    ).toBe(order);
  });
});

test("no exported cell runs as a formula or loses its zero", () => {
  const risky = patient("=1+1", {
    phone: "01713920001",
    address: "@SUM(A1)\nsecond line",
    diagnosisNote: 'a;"b"',
    insuranceNote: " -2",
  });
  const csv = patientsAsCsv([risky], "de");
  expect(csv.startsWith('\ufeff"Name";')).toBe(true);
  expect(Papa.parse(csv, { delimiter: ";" }).data[1].slice(0, 7)).toEqual([
    "'=1+1",
    "",
    "0171 3920001",
    "",
    "'@SUM(A1)\nsecond line",
    'a;"b"',
    "' -2",
  ]);
});
