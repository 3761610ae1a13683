import type { CalendarDate } from "@shared/dates";
import { ageOn, readingsOf } from "@shared/patients/birthDate";
import type { ImportField } from "@shared/patients/importVocabulary";
import { fieldOfHeader, isAboutSomethingElse } from "./headers";
import { MOST_EXTRA_LINES, type Line } from "./table";

export interface Column {
  header: string;
  field: ImportField;
  guessed: boolean;
  examples: string[];
}

const SAMPLE_SIZE = 100;
/** Under a header that says nothing, more recent dates are likelier to be visits than births. */
const YOUNGEST_GUESSED_AGE = 10;

const isEmail = (cell: string) => /\S@\S/.test(cell);
const isPhone = (cell: string) => /^[+(0\d][\d\s()/.+-]{6,}$/.test(cell) && /^[+(0]|\d[ /-]\d/.test(cell);
const isWords = (cell: string) => /^[\p{L}\p{M}\s.,'’-]{2,}$/u.test(cell) && !notAName.test(cell);
const notAName = /^(herrn?|frau|mrs?|ms|miss|dr|prof|(fe)?male|männlich|weiblich|divers|ja|nein|yes|no)\.?$/i;
const holdsData = (cell: string) => /@|\d.*\d.*\d/.test(cell.slice(0, 100));
const mostly = (cells: string[], test: (cell: string) => boolean) =>
  cells.filter(test).length > cells.length / 2;

const captionWords =
  /\b(patient(en|s|innen)?|\w*liste|praxis|practice|clinic|physio\w*|export\w*|report|kontakte|contacts|summe|gesamt|total|anzahl|end of)\b|\b(stand|seite|page|count)\W+\d|^(sep=|#|```)|^\W+$/i;

/** A title, a page number or a total: words about the list, with no contact details beside them. */
function isCaption({ cells }: Line, today: CalendarDate) {
  const [first = "", ...others] = cells.filter(Boolean);
  const isDetail = (cell: string) => /\p{L}/u.test(cell) || isPhone(cell) || readingsOf(cell, today);
  // Word boundaries know only ASCII letters.
  return !others.some(isDetail) && captionWords.test(first.slice(0, 200).replace(/[^\0-~]/g, "x"));
}

/** Above rows without a header, a lone cell is a title unless it reads like a full name next to the others. */
function isTitle({ cells, line }: Line, next: Line | undefined) {
  const [only = "", other] = cells.filter(Boolean);
  return !other && (!isWords(only) || !only.includes(" ") || next?.line !== line + 1);
}

function findKnownHeader(lines: Line[]) {
  let best = { index: -1, known: 0 };
  lines.slice(0, MOST_EXTRA_LINES).forEach(({ cells }, index) => {
    const known = cells.filter(fieldOfHeader).length;
    // One known word among data is somebody called Ort or Kasse, or a column that says "Mobile".
    if (known > best.known && (known > 2 || !cells.some(holdsData))) best = { index, known };
  });
  const isDataAbove = lines
    .slice(0, Math.max(best.index, 0))
    .some(({ cells }) => cells.filter(Boolean).length > 1 && cells.some(holdsData));
  return best.known > 1 || !isDataAbove ? best.index : -1;
}

/** In another language, a header still shows by having words wherever the rows below have dates or numbers. */
function findUnknownHeader(lines: Line[]) {
  const index = lines.findIndex(({ cells }) => cells.filter(Boolean).length > 1);
  const cells = lines[index]?.cells ?? [];
  const below = lines.slice(index + 1, index + SAMPLE_SIZE);
  const overData = cells.filter((_, column) =>
    mostly(
      below.map((line) => line.cells[column] ?? ""),
      holdsData,
    ),
  );
  return overData.length > 0 && overData.every((cell) => /\p{L}{2}/u.test(cell)) && !cells.some(holdsData)
    ? index
    : -1;
}

export const hasKnownHeader = (lines: Line[]) => findKnownHeader(lines) >= 0;

function medianAge(cells: string[], today: CalendarDate) {
  const ages = cells.flatMap((cell) => {
    const readings = readingsOf(cell, today);
    const date = readings?.dayFirst ?? readings?.monthFirst;
    return date && !/^\d{6}$/.test(cell) ? [ageOn(date, today)] : [];
  });
  return ages.length >= cells.length / 2 ? (ages.sort((a, b) => a - b)[ages.length >> 1] ?? -1) : -1;
}

function guessFromContent(columns: Column[], today: CalendarDate) {
  const has = (...fields: ImportField[]) => columns.some(({ field }) => fields.includes(field));
  const open = () =>
    columns.filter(({ field, header }) => field === "ignore" && !isAboutSomethingElse(header));
  const assign = (column: Column | undefined, field: ImportField) =>
    column && Object.assign(column, { field, guessed: true });
  const holding = (test: (cell: string) => boolean) =>
    open().filter(({ examples }) => mostly(examples, test));

  if (!has("birthDate")) {
    const dated = open()
      .map((column) => ({ column, age: medianAge(column.examples, today) }))
      .filter(({ column, age }) => age >= (column.header ? YOUNGEST_GUESSED_AGE : 0));
    assign(dated.sort((a, b) => b.age - a.age)[0]?.column, "birthDate");
  }
  if (!has("email")) assign(holding(isEmail)[0], "email");
  if (!has("phone", "mobile"))
    assign(holding((cell) => isPhone(cell) && !readingsOf(cell, today))[0], "phone");
  if (!has("name", "firstName", "lastName")) {
    const [first, second] = holding(isWords);
    const isSplit =
      first &&
      second &&
      columns.indexOf(second) === columns.indexOf(first) + 1 &&
      !mostly(first.examples, (cell) => /[\s,]/.test(cell));
    assign(first, isSplit ? "firstName" : "name");
    if (isSplit) assign(second, "lastName");
  }
}

/** Beside "Vorname", "Name" means the last name; beside "Surname", the first. */
function settleName(columns: Column[]) {
  const has = (wanted: ImportField) => columns.some(({ field }) => field === wanted);
  const name = columns.find(({ field }) => field === "name");
  if (!name || has("firstName") === has("lastName")) return;
  const part = columns.find(({ field }) => field === "firstName" || field === "lastName")?.examples[0] ?? "";
  const isWhole = name.examples[0] !== part && name.examples[0]?.split(/[\s,]+/).includes(part);
  if (!isWhole) name.field = has("firstName") ? "lastName" : "firstName";
}

/** Tells the header, the captions and the patients apart, and what each column holds. */
export function layoutOf(lines: Line[], today: CalendarDate) {
  const known = findKnownHeader(lines);
  const headerAt = known >= 0 ? known : findUnknownHeader(lines);
  const header = lines[headerAt]?.cells ?? [];
  const captions = lines.slice(0, Math.max(headerAt, 0));
  const body: Line[] = [];
  const isWide = lines.some(({ cells }) => cells.filter(Boolean).length > 1);
  for (const line of lines.slice(headerAt + 1)) {
    // A printed report repeats its header on every page.
    if (headerAt >= 0 && line.cells.every((cell, index) => cell === (header[index] ?? ""))) continue;
    const isAboveList = headerAt < 0 && isWide && body.length === 0;
    const isAside = (isAboveList && isTitle(line, lines[captions.length + 1])) || isCaption(line, today);
    (isAside ? captions : body).push(line);
  }

  const width = body.reduce((most, { cells }) => Math.max(most, cells.length), header.length);
  const columns = Array.from({ length: width }, (_, index): Column => {
    const examples: string[] = [];
    for (const { cells } of body)
      if (cells[index] && examples.push(cells[index].slice(0, 100)) >= SAMPLE_SIZE) break;
    const title = header[index]?.slice(0, 100) ?? "";
    return { header: title, field: fieldOfHeader(title) ?? "ignore", guessed: false, examples };
  });
  settleName(columns);
  guessFromContent(columns, today);
  return { columns, body, captions, headerWidth: header.length };
}
