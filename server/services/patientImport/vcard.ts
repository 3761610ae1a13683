import { limits } from "@shared/limits";
import { Refusal } from "../../errors";
import type { Sheet } from "./table";
import type { Decode } from "./text";

type Property = [name: string, parameters: { type?: string | string[] }, type: string, value: unknown];

const header = [
  "Name",
  "First name",
  "Middle name",
  "Last name",
  "Birthday",
  "Mobile",
  "Phone",
  "Email",
  "Address",
];
const wantedLine = /^(?:[\w-]+\.)?(FN|N|BDAY|TEL|EMAIL|ADR)((?:;(?:"[^"]*"|[^:"])*)?):(.*)$/i;
const quotedPrintable = /^[^:]*QUOTED-PRINTABLE/i;

function unfold(card: string) {
  const lines: string[][] = [];
  for (const line of card.split("\n")) {
    const pieces = lines.at(-1) ?? [];
    const last = pieces.at(-1) ?? "";
    if (last.endsWith("=") && quotedPrintable.test(pieces[0]?.slice(0, 200) ?? ""))
      pieces.splice(-1, 1, last.slice(0, -1), line);
    else if (/^[ \t]/.test(line)) pieces.push(line.slice(1));
    else lines.push([line]);
  }
  return lines.map((pieces) => pieces.join(""));
}

/** Version 2.1, which Android and Outlook write, has bare parameters and quoted-printable values. */
function modernised(line: string, decode: Decode) {
  const [, name, parameters = "", written = ""] = (line.length < 5000 && wantedLine.exec(line)) || [];
  if (!name) return [];
  let value = written;
  if (quotedPrintable.test(parameters)) {
    const octets = value.replace(/=([\da-f]{2})/gi, (_, hex: string) =>
      String.fromCharCode(parseInt(hex, 16)),
    );
    const charset = /CHARSET=([\w-]+)/i.exec(parameters)?.[1];
    value = decode(Buffer.from(octets, "latin1"), charset).replace(/\r\n?|\n/g, "\\n");
  }
  const type =
    /fax|cell|home/i.exec(parameters.replace(/home(?=.*(fax|cell))/i, ""))?.[0].toLowerCase() ?? "other";
  // As plain text, a birthday keeps its spelling instead of being forced into the standard's.
  return [`${name};TYPE=${type}${/BDAY|TEL/i.test(name) ? ";VALUE=text" : ""}:${value}`];
}

function rowOf(properties: Property[]) {
  const partsOf = (name: string, type?: string) => {
    const found = properties.find(
      ([own, { type: ownType }]) => own === name && (type ? ownType === type : ownType !== "fax"),
    );
    return found && [found[3]].flat().map((part) => [part].flat().join(" "));
  };
  const textOf = (name: string, type?: string) => partsOf(name, type)?.join(" ") ?? "";
  const [last = "", first = "", middle = ""] = partsOf("n") ?? [];
  const [, extra, street, city, , postalCode] = partsOf("adr", "home") ?? partsOf("adr") ?? [];
  const address = [street, extra, `${postalCode ?? ""} ${city ?? ""}`.trim()].filter(Boolean).join("\n");
  return [
    textOf("fn"),
    first,
    middle,
    last,
    textOf("bday"),
    textOf("tel", "cell"),
    textOf("tel"),
    textOf("email"),
    address,
  ];
}

export async function readVCards(text: string, decode: Decode): Promise<Sheet> {
  const { default: ICAL } = await import("ical.js");
  const cards = text.split(/^BEGIN:VCARD[ \t]*$/im).slice(1);
  if (cards.length > limits.importRows) throw new Refusal("import_too_many_rows");
  const rows = cards.map((card) => {
    const lines = unfold(card).flatMap((line) => modernised(line, decode));
    return rowOf(ICAL.parse(["BEGIN:VCARD", "VERSION:4.0", ...lines, "END:VCARD"].join("\r\n"))[1]);
  });
  return { name: null, rows: [header, ...rows], firstLine: 0 };
}
