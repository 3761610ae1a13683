import { email as emailInput } from "@shared/api/fields";
import type { ImportRow } from "@shared/api/patientImport";
import { patientTextLimits } from "@shared/api/patients";
import { importProblems, type ImportField, type ImportProblemCode } from "@shared/patients/importVocabulary";
import type { BirthDateCell } from "./birthDates";
import type { Line } from "./table";

export type ColumnsByField = Map<ImportField, number[]>;

const placeholder = /^([-–—?/.0]+|n\/?a|none|null|k\.? ?a\.?|keine?|unbekannt|unknown|#n\/?[av])$/i;
const nameSuffix = /^([js]r|jun|sen|ph\.?d|m\.?d|[bm]\.?sc|i{2,3})\.?$/i;
/** What a wrong encoding leaves in a name: a replacement sign, a question mark, or a symbol such as in "MÃ¼ller". */
const damagedLetters = /[\ufffd?¡-³µ-¿„†‡ˆ‰˜™…Ÿƒ‚]|\p{L}[”‘]\p{L}/u;

const oneLine = (text: string) => text.replace(/\s+/g, " ").trim();
const joined = (parts: string[], separator: string) => parts.filter(Boolean).join(separator);

export const valuesOf = ({ cells }: Line, columns: ColumnsByField, field: ImportField) =>
  (columns.get(field) ?? [])
    .map((index) => cells[index] ?? "")
    .filter((cell) => cell && !placeholder.test(cell));

function firstNameFirst(name: string) {
  const [last = "", first = "", ...more] = name.split(",").map((part) => part.trim());
  return first && more.length === 0 && !nameSuffix.test(first) ? `${first} ${last}` : name;
}

export function rowOf(
  line: Line,
  columns: ColumnsByField,
  born: BirthDateCell,
  headerWidth: number,
): ImportRow {
  const problems: ImportRow["problems"] = [];
  const flag = (code: ImportProblemCode, value = "") => {
    problems.push({ code, message: importProblems[code], value: value.slice(0, 100) });
    return null;
  };
  const all = (field: ImportField) => valuesOf(line, columns, field);
  const one = (field: ImportField) => all(field)[0] ?? "";
  const fitted = (text: string, length: number) => {
    if (text.length > length) flag("text_shortened", text);
    return text.slice(0, length).replace(/\p{Surrogate}$/u, "");
  };

  function readName() {
    const parts = joined([one("firstName"), ...all("middleName"), one("lastName")], " ");
    const name = oneLine(one("firstName") && one("lastName") ? parts : firstNameFirst(one("name")) || parts);
    if (!name) return flag("name_missing");
    if (name.length > patientTextLimits.name || !/\p{L}/u.test(name) || /\S@\S/.test(name))
      return flag("name_invalid", name);
    if (damagedLetters.test(name)) flag("letters_damaged", name);
    return name;
  }

  function readPhone() {
    const written = [...all("mobile"), ...all("phone")];
    const phone = written
      .map((cell) =>
        oneLine(cell.split(/:::|[;,\n](?!\d+E)|\bor\b|\boder\b/)[0] ?? "").replace(/^tel\.?: ?/i, ""),
      )
      .find(
        (number) =>
          number.length <= patientTextLimits.phone &&
          /(\d\D*){4}/.test(number) &&
          !/\dE\+?\d|@/i.test(number),
      );
    if (!phone) return written[0] ? flag("phone_invalid", written[0]) : null;
    if (/^[1-9]\d{7,}$/.test(phone)) flag("phone_without_zero", phone);
    return phone;
  }

  function readEmail() {
    for (const word of all("email").flatMap((cell) =>
      cell.slice(0, 1000).split(/[\s;,<>()]+|:::|mailto:/i),
    )) {
      const address = word.includes("@") && emailInput.safeParse(word).data;
      if (address) return address;
    }
    return one("email") ? flag("email_invalid", one("email")) : null;
  }

  function readAddress() {
    const street = joined([joined(all("street"), "\n"), one("houseNumber")], " ");
    const town = joined([one("postalCode"), one("city")], " ");
    const whole = one("address").split(":::")[0]?.trim() ?? "";
    // Beside a column for the town, "Address" holds just the street.
    return town &&
      whole.includes(one("city") || town) &&
      (!street || whole.includes(one("street"))) &&
      whole.includes(one("postalCode"))
      ? whole
      : joined([street && town ? street : whole || street, town], "\n");
  }

  const name = readName();
  if (born.problem) flag(born.problem, one("birthDate"));
  if (headerWidth > 0 && line.cells.slice(headerWidth).some(Boolean)) flag("extra_cells");
  return {
    line: line.line,
    name: name ?? "",
    birthDate: born.date,
    phone: readPhone(),
    email: readEmail(),
    address: fitted(readAddress(), patientTextLimits.address) || null,
    diagnosisNote: fitted(all("diagnosisNote").join(", "), patientTextLimits.diagnosisNote),
    insuranceNote: fitted(all("insuranceNote").join(", "), patientTextLimits.insuranceNote) || null,
    problems,
    importable: name !== null,
    duplicate: null,
  };
}
