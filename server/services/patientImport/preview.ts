import type { ImportOptions, ImportPreview, ImportRow } from "@shared/api/patientImport";
import type { CalendarDate } from "@shared/dates";
import { limits } from "@shared/limits";
import { DuplicateFinder, type Person } from "@shared/patients/duplicates";
import { Refusal } from "../../errors";
import { readBirthDates } from "./birthDates";
import { hasKnownHeader, layoutOf } from "./layout";
import { readFile } from "./readFile";
import { rowOf, valuesOf, type ColumnsByField } from "./rows";
import { filledLines } from "./table";

const SHOWN_EXAMPLES = 3;
const SHOWN_CAPTIONS = 20;

type Known = Person & { id?: string; line?: number };

function markDuplicates(rows: ImportRow[], patients: Known[]) {
  const finder = new DuplicateFinder(patients);
  for (const row of rows) {
    if (!row.importable) continue;
    const match = finder.find(row);
    if (match) {
      const { name, id = null, line = null } = match.known;
      row.duplicate = { likeness: match.likeness, name, patientId: id, line };
    }
    if (match?.likeness === "same") row.importable = false;
    else finder.add(row);
  }
}

/** What importing this file would do. `patients` are those that the practice has already. */
export async function previewOf(
  bytes: Uint8Array,
  options: ImportOptions,
  patients: Known[],
  today: CalendarDate,
): Promise<ImportPreview> {
  const sheets = (await readFile(bytes))
    .map((sheet) => ({ name: sheet.name, lines: filledLines(sheet) }))
    .filter(({ lines }) => lines.length > 0);
  const sheet =
    sheets.find(({ name }) => name === options.sheet) ??
    sheets.find(({ lines }) => hasKnownHeader(lines)) ??
    sheets[0];
  const { columns: recognised, body, captions, headerWidth } = layoutOf(sheet?.lines ?? [], today);
  if (!sheet || (body.length === 0 && sheets.length === 1)) throw new Refusal("import_empty");
  if (body.length > limits.importRows) throw new Refusal("import_too_many_rows");

  const columns = recognised.map((column, index) => ({
    ...column,
    ...(options.columns && { field: options.columns[index] ?? "ignore", guessed: false }),
    examples: column.examples.slice(0, SHOWN_EXAMPLES),
  }));
  const byField: ColumnsByField = new Map();
  columns.forEach(({ field }, index) => byField.set(field, [...(byField.get(field) ?? []), index]));

  const birthDates = readBirthDates(
    body.map((line) => valuesOf(line, byField, "birthDate")[0] ?? ""),
    columns.find(({ field }) => field === "birthDate")?.header ?? "",
    options.dateOrder,
    today,
  );
  const rows = body.map((line, index) =>
    rowOf(line, byField, birthDates.cells[index] ?? { date: null }, headerWidth),
  );
  markDuplicates(rows, patients);

  return {
    rows,
    columns,
    dateQuestion: birthDates.question,
    skippedLines: captions
      .slice(0, SHOWN_CAPTIONS)
      .map(({ line, cells }) => ({ line, text: cells.filter(Boolean).join(" ").slice(0, 100) })),
    sheet: sheet.name,
    sheets: sheets.flatMap(({ name }) => name ?? []),
  };
}
