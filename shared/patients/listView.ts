import { isLow } from "../adherence/figure";
import { isPlanEndingSoon } from "../adherence/summary";
import type { Patient } from "../api/patients";
import type { CalendarDate } from "../dates";
import type { Language } from "../languages";

const tests = {
  all: () => true,
  today: (patient) => patient.hasAppointmentToday,
  low: (patient) => isLow(patient.adherence),
  noPlan: (patient) => !patient.planInForce,
  ending: isPlanEndingSoon,
  invited: (patient) => patient.status === "invited",
  archived: () => true,
} satisfies Record<string, (patient: Patient, today: CalendarDate) => boolean>;

export type PatientFilter = keyof typeof tests;
export const patientFilters = Object.keys(tests) as PatientFilter[];

export const passesFilter = (patient: Patient, filter: PatientFilter, today: CalendarDate) =>
  (patient.status === "archived") === (filter === "archived") && tests[filter](patient, today);

export function filterCounts(patients: readonly Patient[], today: CalendarDate) {
  const count = (filter: PatientFilter) =>
    patients.reduce((sum, patient) => sum + Number(passesFilter(patient, filter, today)), 0);
  return Object.fromEntries(patientFilters.map((filter) => [filter, count(filter)])) as Record<
    PatientFilter,
    number
  >;
}

export const patientSorts = ["name", "lastName", "appointment", "adherence", "activity"] as const;
export type PatientSort = (typeof patientSorts)[number];

/** Whoever has no value goes last, in either direction. */
function byValue<Value extends string | number>(a: Value | null, b: Value | null, direction = 1) {
  if (a === b) return 0;
  if (a === null || b === null) return a === null ? 1 : -1;
  return a < b ? -direction : direction;
}

function lastNameOf(name: string) {
  const comma = name.indexOf(",");
  return comma > 0 ? name.slice(0, comma) : name.slice(name.lastIndexOf(" ") + 1);
}

export function sortPatients(patients: readonly Patient[], sort: PatientSort, language: Language) {
  const { compare } = new Intl.Collator(language);
  const first = {
    name: () => 0,
    lastName: (a, b) => compare(lastNameOf(a.name), lastNameOf(b.name)),
    appointment: (a, b) => byValue(a.nextAppointmentAt, b.nextAppointmentAt),
    adherence: (a, b) => byValue(a.adherence, b.adherence),
    activity: (a, b) => byValue(a.lastActivityOn, b.lastActivityOn, -1),
  } satisfies Record<PatientSort, (a: Patient, b: Patient) => number>;
  return [...patients].sort(
    (a, b) =>
      first[sort](a, b) ||
      compare(a.name, b.name) ||
      byValue(a.birthDate, b.birthDate) ||
      byValue(a.id, b.id),
  );
}
