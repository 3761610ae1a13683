import { Refusal } from "../../errors";
import { readDelimited } from "./delimited";
import type { Sheet } from "./table";
import { loadDecoder } from "./text";
import { readVCards } from "./vcard";
import { readWorkbook } from "./workbook";

const ZIP = "504b0304";
/** Excel before 2007, and any workbook with a password. */
const COMPOUND_FILE = "d0cf11e0";
const otherFormat = /^\s*(%PDF|\{\\rtf|<[?!a-z]|\[?\s*\{\s*")|[\0-\x08]/i;

/**
 * Goes by the content, as pasted rows have no file name and an export's ending often misleads.
 * Each reader loads its libraries on first use: they are large, and most server processes never need them.
 */
export async function readFile(bytes: Uint8Array): Promise<Sheet[]> {
  if (bytes.length === 0) throw new Refusal("import_empty");
  const signature = Buffer.from(bytes.subarray(0, 4)).toString("hex");
  if (signature === ZIP) return readWorkbook(bytes);
  if (signature === COMPOUND_FILE) throw new Refusal("import_old_excel");

  const decode = await loadDecoder();
  const text = decode(bytes).replace(/\r\n?/g, "\n");
  const start = text.trimStart().slice(0, 2000);
  if (otherFormat.test(start)) throw new Refusal("import_unreadable");
  return [/^BEGIN:VCARD/im.test(start) ? await readVCards(text, decode) : await readDelimited(text)];
}
