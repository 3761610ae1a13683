import iconv from "iconv-lite";
import { describe, expect, test } from "vitest";
import { previewOf } from "@server/services/patientImport/preview";
import { workbook } from "./support/workbook";

const bytesOf = (file) => (typeof file === "string" ? Buffer.from(file) : file);
const read = (file, options = {}, known = []) => previewOf(bytesOf(file), options, known, "2027-01-06");
const people = async (file, options) =>
  (await read(file, options)).rows.map(({ name, birthDate, phone, email }) => [
    name,
    birthDate,
    phone,
    email,
  ]);
const problemsOf = ({ problems }) => problems.map(({ code }) => code);
const refusalOf = (file) =>
  read(file).then(
    () => "read",
    (error) => error.code,
  );

// Everyone here is made up.
const three = [
  ["Jörg Müller", "1961-04-03", "0171 3920001", "joerg@example.org"],
  ["Zoë Bélair", "1988-11-23", "0171 3920002", "zoe@example.org"],
  ["Søren Weiß", "1954-02-28", "0171 3920003", null],
];

/** One line for each of the three, from a pattern with F(irst), L(ast), d, m, y, P(hone) and E(mail) in braces. */
function linesOf(pattern, end = "\r\n") {
  return three
    .map(([name, born, P, E]) => {
      const [F, L] = name.split(" ");
      const [yyyy, mm, dd] = born.split("-");
      const values = { F, L, P, E: E ?? "", yyyy, yy: yyyy.slice(2), mm, dd, m: Number(mm), d: Number(dd) };
      return pattern.replace(/\{(\w+)\}/g, (_, key) => values[key]) + end;
    })
    .join("");
}

const plain = `Name,Date of birth,Phone,Email\n${linesOf("{F} {L},{yyyy}-{mm}-{dd},{P},{E}", "\n")}`;
const german = `Liste der Patienten;;;;\r\n;;;;\r\nName;Vorname;Geb.-Datum;Tel.;E-Mail\r\n${linesOf("{L};{F};{dd}.{mm}.{yy};{P};{E}\r\n;;;;")}Summe: 3;;;;`;
const quotedPrintable = (text) =>
  [...Buffer.from(text)].map((byte) => `=${byte.toString(16).toUpperCase()}`).join("");

describe("the same three patients come out of", () => {
  test.each(
    Object.entries({
      "plain CSV": plain,
      "capital headers and old Mac line ends": plain
        .replace(/^.*/, (header) => header.toUpperCase())
        .replaceAll("\n", "\r"),
      "Excel's separator line": `sep=,\n${plain}`,
      "decomposed accents": plain.normalize("NFD"),
      "German Excel in Windows-1252": iconv.encode(german, "windows-1252"),
      "Excel's Unicode text": iconv.encode(german.replaceAll(";", "\t"), "utf16le", { addBOM: true }),
      "Google Contacts": `\ufeffFirst Name,Middle Name,Last Name,Phonetic First Name,Birthday,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value\n${linesOf("{F},,{L},,{yyyy}-{mm}-{dd},Home,{E},Mobile,{P} ::: 030 23125000")}`,
      "Google's older export": `Name,Given Name,Family Name,Birthday,E-mail 1 - Type,E-mail 1 - Value,Phone 1 - Type,Phone 1 - Value\n${linesOf("{F} {L},{F},{L},{yyyy}-{mm}-{dd},*,{E},Mobile,{P}")}`,
      "American Outlook": `"Title","First Name","Last Name","Business Fax","Business Phone","Mobile Phone","Anniversary","Birthday","E-mail Address","E-mail Display Name"\r\n${linesOf('"","{F}","{L}","030 1","030 23125000","{P}","0/0/00","{m}/{d}/{yyyy}","{E}","x"')}`,
      "German Outlook": `Anrede,Vorname,Weitere Vornamen,Nachname,Telefon geschäftlich,Mobiltelefon,E-Mail-Adresse,Geburtstag,Jahrestag\n${linesOf("Herr,{F},,{L},,{P},{E},{d}.{m}.{yyyy},0.0.00")}`,
      "a practice program's report": `Praxis Beispiel\nStand 05.01.2027\nPat.-Nr.|Name, Vorname|Letzter Termin|geb. am|Telefon Arzt|Telefon privat|eMail\n${linesOf("1001|{L}, {F}|04.01.2027|{dd}.{mm}.{yyyy} 00:00:00|030 23125000|{P}|{E}")}Seite 1 von 1`,
      "pasted rows": linesOf("{L}, {F}\t{d}/{m}/{yyyy}\t{P}\t{E}"),
      "pasted rows in another order, with a title": `Mittwochsgruppe\n\n${linesOf("7\t{E}\tFrau\t{F}\t{L}\t04.01.2027\t{dd}{mm}{yyyy}\t{P}")}`,
      "French headers": `Nom;Naissance;Téléphone;Courriel\n${linesOf("{F} {L};{dd}/{mm}/{yyyy};{P};{E}")}`,
      "text kept from being a number": `Name;DOB;Phone;Email\n${linesOf(`{F} {L};{yyyy}{mm}{dd};'{P};{E}`)}`,
      "vCard 3": linesOf(
        "BEGIN:VCARD\r\nVERSION:3.0\r\nN:{L};{F};;Dr.;\r\nFN:Dr. {F} {L}\r\nPHOTO;ENCODING=b:AAAA\r\n BBBB\r\nBDAY;VALUE=date:{yyyy}{mm}{dd}\r\nTEL;TYPE=HOME,FAX:030 1\r\nTEL;type=CELL;type=pref:{P}\r\nitem1.EMAIL:\r\n {E}\r\nEND:VCARD",
      ),
      "vCard 4": linesOf(
        'BEGIN:VCARD\nVERSION:4.0\nFN:{F} {L}\nBDAY:{yyyy}{mm}{dd}\nTEL;VALUE=uri;TYPE="voice,home":tel:{P}\nEMAIL;PREF=1:{E}\nEND:VCARD',
        "\n",
      ),
      "Android's vCard 2.1": linesOf(
        "BEGIN:VCARD\r\nVERSION:2.1\r\nN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:<{L}>;=\r\n<{F}>;;;\r\nTEL;CELL;PREF:{P}\r\nEMAIL;HOME:{E}\r\nBDAY:{yyyy}-{mm}-{dd}\r\nEND:VCARD",
      ).replace(/<(.*?)>/g, (_, text) => quotedPrintable(text)),
      "a workbook's second sheet": workbook({
        Notes: [["Made on Monday"]],
        Patients: [
          ["Patienten"],
          [],
          ["Name", "Geburtsdatum", "Telefon", "E-Mail"],
          ...three.map(([name, born, ...rest]) => [name, new Date(born), ...rest]),
        ],
      }),
    }),
  )("%s", async (_, file) => {
    expect(await people(file)).toEqual(three);
  });
});

describe("birth dates", () => {
  const datesOf = async (dates, options, header = "Born") => {
    const { rows, dateQuestion } = await read(
      `Name;${header}\n${dates.map((date, index) => `Person ${"ABCDEFGH"[index]};${date}`).join("\n")}`,
      options,
    );
    return {
      dates: rows.map(({ birthDate }) => birthDate),
      problems: rows.flatMap(problemsOf),
      dateQuestion,
    };
  };

  test("that could be day-first or month-first get a question, not a guess", async () => {
    const written = ["3/4/1961", "5/5/1970", "1/2/1980"];
    expect(await datesOf(written)).toEqual({
      dates: [null, "1970-05-05", null],
      problems: ["birth_date_ambiguous", "birth_date_ambiguous"],
      dateQuestion: { value: "3/4/1961", dayFirst: "1961-04-03", monthFirst: "1961-03-04" },
    });
    expect((await datesOf(written, { dateOrder: "monthFirst" })).dates).toEqual([
      "1961-03-04",
      "1970-05-05",
      "1980-01-02",
    ]);
    expect((await datesOf(["3/4/1961", "23/11/1988", "11/23/1988"])).dateQuestion).not.toBeNull();
  });

  test("follow the signs that the file gives", async () => {
    expect((await datesOf(["03.04.1961"])).dates).toEqual(["1961-04-03"]);
    expect((await datesOf(["3/4/1961"], {}, "Geburtsdatum")).dates).toEqual(["1961-04-03"]);
    expect((await datesOf(["3/4/1961"], {}, "DOB (MM/DD/YYYY)")).dates).toEqual(["1961-03-04"]);
    expect((await datesOf(["03.04.1961", "23.11.1988", "24.11.1988", "03.13.1961"])).dates).toEqual([
      "1961-04-03",
      "1988-11-23",
      "1988-11-24",
      null,
    ]);
    expect((await datesOf(["22374", "3. März 1961", "April 3rd, 1961"])).dates).toEqual([
      "1961-04-03",
      "1961-03-03",
      "1961-04-03",
    ]);
  });

  test("are left empty and flagged when missing or implausible", async () => {
    expect(
      await datesOf(["", "0/0/00", "31.02.1960", "--04-03", "1961", "01.01.1900", "03.04.2061", "01.06.25"]),
    ).toMatchObject({
      dates: [null, null, null, null, null, null, null, "2025-06-01"],
      problems: [
        ...["missing", "missing", "invalid", "invalid", "invalid", "implausible", "implausible"].map(
          (kind) => `birth_date_${kind}`,
        ),
        "century_assumed",
      ],
    });
  });

  test("are not taken from a column of visits", async () => {
    expect(await people("Name;Zuletzt da;Patient seit\nErika Beispiel;04.01.2027;14.03.2001")).toEqual([
      ["Erika Beispiel", null, null, null],
    ]);
  });
});

test("address, diagnosis and insurance are gathered from their columns", async () => {
  const { rows } = await read(
    "Nachname;Vorname;Straße;Hausnr.;PLZ;Ort;Diagnose;ICD-10;Krankenkasse;Versichertennummer\nBeispiel;Erika;Musterweg;1;12345;Musterstadt;Gonarthrose;M17.1;Musterkasse;A000000000",
  );
  expect(rows[0]).toMatchObject({
    address: "Musterweg 1\n12345 Musterstadt",
    diagnosisNote: "Gonarthrose, M17.1",
    insuranceNote: "Musterkasse, A000000000",
  });
  const card = await read(
    "BEGIN:VCARD\nVERSION:3.0\nFN:Erika Beispiel\nADR;TYPE=HOME:;;Musterweg 1\\, Hof;Musterstadt;;12345;\nEND:VCARD",
  );
  expect(card.rows[0].address).toBe("Musterweg 1, Hof\n12345 Musterstadt");
});

test("each row says what is wrong with it", async () => {
  const { rows } = await read(
    "Name;Born;Phone;Email\n;3.4.1961;;\nA Beispiel;3.4.1962;1,71392E+09;a@\nB M?ller;3.4.1963;1713920001;;extra",
  );
  expect(rows.map((row) => [row.line, row.importable, ...problemsOf(row)])).toEqual([
    [2, false, "name_missing"],
    [3, true, "phone_invalid", "email_invalid"],
    [4, true, "letters_damaged", "extra_cells", "phone_without_zero"],
  ]);
});

test("a pasted patient with only a name is kept, and a title is reported", async () => {
  const { rows, skippedLines } = await read(
    "Patientenliste\nErika Beispiel\nJörg Müller\t03.04.1961\nJimmy Page\nFranz Ende",
  );
  expect(rows.map(({ name }) => name)).toEqual(["Erika Beispiel", "Jörg Müller", "Jimmy Page", "Franz Ende"]);
  expect(skippedLines).toEqual([{ line: 1, text: "Patientenliste" }]);
});

test("a single column of names is not split at its commas", async () => {
  expect((await read(linesOf("{L}, {F}"))).rows.map(({ name }) => name)).toEqual(three.map(([name]) => name));
});

test("columns can be corrected", async () => {
  const file = linesOf("{L}\t{F}\t{dd}.{mm}.{yyyy}\t{P}\t{E}");
  expect((await read(file)).columns[0]).toMatchObject({ field: "firstName", guessed: true });
  expect(await people(file, { columns: ["lastName", "firstName", "birthDate", "phone", "email"] })).toEqual(
    three,
  );
});

test("duplicates are found in the practice and within the file", async () => {
  const known = [{ id: "known", name: "Joerg Mueller", birthDate: "1961-04-03" }];
  const { rows } = await read(
    "Name;Born\nMüller, Jörg;3.4.1961\nJörg Müller;3.4.1991\nJörg Müller;3.4.1991\nJörg Müller;",
    {},
    known,
  );
  expect(
    rows.map(({ importable, duplicate }) => [
      importable,
      duplicate?.likeness,
      duplicate?.patientId ?? duplicate?.line,
    ]),
  ).toEqual([
    [false, "same", "known"],
    [true, undefined, undefined],
    [false, "same", 3],
    [true, "likely", "known"],
  ]);
});

test.each([
  ["nothing", "", "import_empty"],
  ["just a header", "Name;Phone\n", "import_empty"],
  ["a PDF", "%PDF-1.7\n", "import_unreadable"],
  ["a picture", Buffer.from("89504e470d0a1a0a0000000d49484452", "hex"), "import_unreadable"],
  ["half a workbook", workbook({ A: three }).subarray(0, 500), "import_unreadable"],
  ["an XLS file", Buffer.from("d0cf11e0a1b11ae1", "hex"), "import_old_excel"],
  ["a quote that never closes", 'Name,Phone\n"Erika Beispiel,1\nMax Beispiel,2\n', "import_open_quote"],
  ["20,001 rows", `Name;Phone\n${"Erika Beispiel;\n".repeat(20_001)}`, "import_too_many_rows"],
  ["a workbook that unpacks to over 10 MB", workbook({ A: " ".repeat(10_000_001) }), "import_too_large"],
  [
    "a workbook with a cell in its far corner",
    workbook({ A: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
    "import_too_many_rows",
  ],
])("%s is refused with its cause", async (_, file, code) => {
  expect(await refusalOf(file)).toBe(code);
});
