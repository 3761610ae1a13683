import { errorCodes } from "@shared/api/errors";
import { limits } from "@shared/limits";
import type Parser from "papaparse";
import { Refusal } from "../../errors";
import { MOST_EXTRA_LINES, SPREADSHEET_ROWS, type Sheet } from "./table";

/**
 * The separator that gives the most rows of one width. The parser's own guess wants all rows alike, which a
 * title or names such as "Müller, Jörg" defeat.
 */
function separatorOf(text: string, Papa: typeof Parser) {
  const head = text.trimStart().slice(0, 100_000);
  const isJustNames = !/,\S|,.*,|[\d@\t;|]/.test(head);
  if (isJustNames) return "\t";
  const scored = ["\t", ";", ",", "|"].map((delimiter) => {
    const rowsByWidth = new Map<number, number>();
    for (const { length } of Papa.parse<string[]>(head, { delimiter, preview: 100 }).data) {
      rowsByWidth.set(length, (rowsByWidth.get(length) ?? 0) + 1);
    }
    return {
      delimiter,
      score: Math.max(0, ...[...rowsByWidth].map(([width, rows]) => rows * Math.log(width))),
    };
  });
  return scored.reduce((best, next) => (next.score > best.score ? next : best)).delimiter;
}

export async function readDelimited(text: string): Promise<Sheet> {
  const { default: Papa } = await import("papaparse");
  const rows: string[][] = [];
  let filled = 0;
  Papa.parse<string[]>(text, {
    delimiter: separatorOf(text, Papa),
    newline: "\n",
    fastMode: false,
    step({ data, errors }) {
      // A quote that never closes swallows the rows after it.
      if (errors.length > 0) {
        const line = String(rows.length + 1);
        throw new Refusal("import_open_quote", {
          message: `Row ${line}: ${errorCodes.import_open_quote[1]}`,
          fields: { line },
        });
      }
      rows.push(data);
      if (data.some(Boolean)) filled += 1;
      if (filled > limits.importRows + MOST_EXTRA_LINES || rows.length > SPREADSHEET_ROWS) {
        throw new Refusal("import_too_many_rows");
      }
    },
  });
  return { name: null, rows, firstLine: 1 };
}
