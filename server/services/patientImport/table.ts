import { Refusal } from "../../errors";

/** Room for titles, a header and totals beside the patients. */
export const MOST_EXTRA_LINES = 50;
export const MOST_COLUMNS = 300;
/** The height of an Excel sheet, all of which may be saved as empty rows. */
export const SPREADSHEET_ROWS = 1_048_576;

/** Cells as text, whatever the file's format. A row's position is its line, so empty rows are kept. */
export interface Sheet {
  name: string | null;
  rows: string[][];
  /** The line of `rows[0]`. */
  firstLine: number;
}

export interface Line {
  line: number;
  cells: string[];
}

/** Longer than any field, so that what is cut here is still reported as shortened. */
const LONGEST_CELL = 6000;

// Phones wrap copied numbers in direction marks. Joiners stay, as some scripts need them.
const invisible = /(?![\n\t\r\u200c\u200d])[\p{Cc}\p{Cf}\p{Surrogate}]/gu;

/** Also undoes what keeps a cell from being read as a number or formula: `="0171"` and `'+49`. */
function cleanCell(cell: string) {
  if (cell === "") return cell;
  return cell
    .slice(0, LONGEST_CELL)
    .replace(/[\x80-\x9f]/g, "\ufffd")
    .replace(invisible, "")
    .normalize("NFC")
    .trim()
    .replace(/^="(.*)"$/, "$1")
    .replace(/^'(?=[=+\-@\d])/, "");
}

export function filledLines({ rows, firstLine }: Sheet): Line[] {
  const lines: Line[] = [];
  rows.forEach((row, index) => {
    if (row.slice(MOST_COLUMNS).some(Boolean)) throw new Refusal("import_too_many_rows");
    const cells = row.slice(0, MOST_COLUMNS).map(cleanCell);
    if (cells.some(Boolean)) lines.push({ line: firstLine + index, cells });
  });
  return lines;
}
