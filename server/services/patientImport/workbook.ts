import { limits } from "@shared/limits";
import { Refusal } from "../../errors";
import { MOST_COLUMNS, SPREADSHEET_ROWS, type Sheet } from "./table";

const UNPACK_STEP_BYTES = 4096;
const MOST_PARTS = 2000;
const MOST_CELLS = limits.importRows * MOST_COLUMNS;

/** Counts what really comes out, since the sizes that an archive declares may be false. */
async function unpack(bytes: Uint8Array) {
  const { Unzip, UnzipInflate } = await import("fflate");
  const parts = new Map<string, Buffer>();
  let [size, count] = [0, 0];
  const archive = new Unzip((file) => {
    count += 1;
    if (!/\.(xml|rels)$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      size += chunk.length;
      chunks.push(chunk);
      if (isLast) parts.set(file.name, Buffer.concat(chunks));
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += UNPACK_STEP_BYTES) {
    archive.push(bytes.subarray(at, at + UNPACK_STEP_BYTES), at + UNPACK_STEP_BYTES >= bytes.length);
    if (size > limits.importBytes || count > MOST_PARTS) throw new Refusal("import_too_large");
  }
  return parts;
}

const columnNumber = (letters: string) =>
  [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader fills the whole rectangle up to the farthest cell, however few cells there are. */
function cellsSpanned(xml: string) {
  let [lastRow, height, width] = [0, 0, 0];
  for (const [tag, letters = "", row] of xml.matchAll(
    /<(?:\w+:)?(?:row|c)\s(?:[^<>]*?\s)?r\s*=\s*["']([A-Z]*)([^"'<>]*)["'][^<>]*>/g,
  )) {
    lastRow = Math.max(lastRow, Number(row));
    if (tag.endsWith("/>") || !letters) continue;
    height = lastRow;
    width = Math.max(width, columnNumber(letters));
  }
  return lastRow <= SPREADSHEET_ROWS ? Math.max(height * width, lastRow) : Infinity;
}

function textOf(cell: unknown) {
  if (!(cell instanceof Date)) return String(cell ?? "");
  return Number.isNaN(cell.getTime()) ? "?" : cell.toISOString().slice(0, 10);
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  const { zipSync } = await import("fflate");
  const { default: readXlsxFile } = await import("read-excel-file/universal");
  try {
    const parts = await unpack(bytes);
    const cells = [...parts.values()].reduce((sum, part) => sum + cellsSpanned(part.toString("latin1")), 0);
    if (cells > MOST_CELLS) throw new Refusal("import_too_many_rows");
    // Packed again, so that the reader sees just what was measured.
    const sheets = await readXlsxFile(zipSync(Object.fromEntries(parts), { level: 0 }));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map(textOf)),
      firstLine: 1,
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal("import_unreadable");
  }
}
