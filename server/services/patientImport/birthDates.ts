import type { ImportPreview } from "@shared/api/patientImport";
import { addDays, type CalendarDate } from "@shared/dates";
import {
  ageOn,
  isPlausibleBirthDate,
  readingsOf,
  type DateOrder,
  type DateReadings,
} from "@shared/patients/birthDate";
import type { ImportProblemCode } from "@shared/patients/importVocabulary";

export interface BirthDateCell {
  date: CalendarDate | null;
  problem?: ImportProblemCode;
}

const SPREADSHEET_DAY_ZERO = "1899-12-30";
/** "26" could mean this century or the last for anyone up to this age. */
const DOUBTFUL_CENTURY_AGE = 5;

const isBlank = (cell: string) => /^[0\s./:?-]*$/.test(cell);
const isDotted = (cell: string) => /^\d+\. ?\d/.test(cell);

/** Spreadsheets drop the zero of 03041961, and write a date that lost its format as a count of days. */
function restoreNumbers(cells: string[]) {
  const hasShortYears = cells.some((cell) => /^\d{6}$/.test(cell));
  return cells.map((cell) => {
    if (/^\d{7}$/.test(cell) || (hasShortYears && /^\d{5}$/.test(cell))) return `0${cell}`;
    return /^[1-9]\d{4}([.,]0+)?$/.test(cell) ? addDays(SPREADSHEET_DAY_ZERO, parseInt(cell)) : cell;
  });
}

function signsIn(readings: (DateReadings | null)[]) {
  const onlyAs = (order: DateOrder, other: DateOrder) =>
    readings.filter((both) => both?.[order] && !both[other]).length;
  return { dayFirst: onlyAs("dayFirst", "monthFirst"), monthFirst: onlyAs("monthFirst", "dayFirst") };
}

function orderOfHeader(header: string): DateOrder | undefined {
  if (/mm\W?dd/i.test(header) && !/y\W?mm/i.test(header)) return "monthFirst";
  return /(dd|tt)\W?mm|geb/i.test(header) ? "dayFirst" : undefined;
}

/** Reads a column as a whole, since one date such as 23/11/1988 tells how to read 3/4/1961. */
export function readBirthDates(
  written: string[],
  header: string,
  answer: DateOrder | undefined,
  today: CalendarDate,
) {
  const readings = restoreNumbers(written).map((cell) => readingsOf(cell, today));
  const signs = signsIn(readings);
  const dottedSigns = signsIn(readings.filter((_, index) => isDotted(written[index] ?? "")));
  const shown = (["dayFirst", "monthFirst"] as const).filter((order) => signs[order] > 0);
  const listOrder = shown.length > 0 ? (shown.length === 1 ? shown[0] : undefined) : orderOfHeader(header);
  // Dots are day-first by custom, and one slip such as 03.13.1961 does not overturn that.
  const isCustomary = dottedSigns.monthFirst === 0 || dottedSigns.dayFirst > dottedSigns.monthFirst;
  const dottedOrder =
    isCustomary && orderOfHeader(header) !== "monthFirst"
      ? "dayFirst"
      : dottedSigns.monthFirst === 1
        ? undefined
        : listOrder;
  let question: ImportPreview["dateQuestion"] = null;

  const cells = readings.map((both, index): BirthDateCell => {
    const value = written[index] ?? "";
    if (!both) return { date: null, problem: isBlank(value) ? "birth_date_missing" : "birth_date_invalid" };
    const { dayFirst, monthFirst } = both;
    const ownOrder = isDotted(value) ? dottedOrder : listOrder;
    if (!ownOrder && dayFirst && monthFirst && dayFirst !== monthFirst) {
      question ??= { value, dayFirst, monthFirst };
      if (!answer) return { date: null, problem: "birth_date_ambiguous" };
    }
    const order = ownOrder ?? answer;
    const date = ownOrder ? both[ownOrder] : (order && both[order]) || dayFirst || monthFirst;
    if (!date) return { date: null, problem: "birth_date_invalid" };
    if (!isPlausibleBirthDate(date, today)) return { date: null, problem: "birth_date_implausible" };
    return both.shortYear && ageOn(date, today) <= DOUBTFUL_CENTURY_AGE
      ? { date, problem: "century_assumed" }
      : { date };
  });
  return { cells, question };
}
