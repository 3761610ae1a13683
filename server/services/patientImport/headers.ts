import type { ImportField } from "@shared/patients/importVocabulary";
import { foldSpelledOut } from "@shared/search/fold";

const phoneWord = "(tele?(fon|phone)?|phone|ruf|festnetz|landline|contact(?=n))(n(umme)?r|no|number)?";
const privately = "(privat|private|home|p)?";

// Matched against the header's letters and digits alone: "E-mail 1 - Value" is "email1value".
const patterns: [ImportField, string][] = [
  ["name", "(full|display|anzeige|vollstaendiger|contact)?name|patient(in)?|client|klient(in)?|kunde|person"],
  [
    "name",
    "(nach)?namen?(und)?vorname|vor(name)?(und|u)?(nach|zu)?name(?<!^vorname)|(last|sur)name(and)?firstname|first(name)?(and)?lastname",
  ],
  ["firstName", "vornamen?|rufname|(first|given|fore|christian)names?|first"],
  ["middleName", "(middle|additional)names?|(weitere|zweiter)vornamen?|namenszusatz|vorsatzwort"],
  ["lastName", "(nach|familien|zu|last|family|sur)name|last"],
  ["birthDate", "geb(urts?)?(datum|dat|tag|am)?|geboren(am)?|dob|(dateof)?birth(day|date)?|born(on)?"],
  ["mobile", `(${phoneWord})?(mobile?|handy|cell(ular)?|mobilfunk)(${phoneWord}|n(umme)?r|no|number)?\\d?`],
  [
    "phone",
    `(home|primary|business|work|other|main|privat|weiteres|haupt)?${phoneWord}(privat|home|work|geschaeftlich|dienstlich|p|g)?\\d?(value)?`,
  ],
  ["email", `(home|work|primary)?e?mail\\d?(add?resse?|value)?${privately}\\d?`],
  ["address", `(home|postal|post|wohn|privat)?(add?resse?|anschrift)${privately}(1formatted)?`],
  [
    "street",
    `(home|address1)?(street(address)?|strasse|str)((und)?(haus)?n(umme)?r)?${privately}|address(line)?[12]`,
  ],
  ["houseNumber", "hausn(umme)?r|hnr|house(no|number)"],
  ["postalCode", `(home|address1)?(plz|postleitzahl|post(al)?code|zip(code)?)${privately}`],
  ["city", `(home|address1|plz|plzund)?(ort|wohnort|stadt|city|town)${privately}`],
  ["diagnosisNote", "(haupt)?diagnos(e|en|is|es)(note|text)?|icd(10)?(code)?|befund|condition"],
  [
    "insuranceNote",
    "(kranken)?(kasse|versicherung)|kostentraeger|(kv|versicherten|versicherungs)n(umme)?r|(health)?insur(ance|er)(note|no|number|company|provider)?",
  ],
];
const matchers = patterns.map(([field, pattern]) => ({ field, pattern: new RegExp(`^(?:${pattern})$`) }));

/** Columns that hold dates, numbers or addresses, but not the patient's own. */
const aboutSomethingElse =
  /fax|arzt|doctor|gp|therap|notfall|emergency|kontaktperson|kin$|angehoer|assist|seit|since|termin|visit|appointment|besuch|behandl|aufnahme|angelegt|erstellt|created|updated|anniversary|jahrestag|n(umme)?r$|number$|no$|id$/;

const keyOf = (header: string) => foldSpelledOut(header).replace(/[^a-z\d]/g, "");

export function fieldOfHeader(header: string): ImportField | undefined {
  if (header.length > 60) return undefined;
  // "Phone (mobile)" is told by its brackets; "Born (DD/MM/YYYY)" in spite of them.
  for (const key of [
    keyOf(header),
    keyOf(header.replace(/[([](?![^)\]]*(arzt|doctor|fax|notfall|emergency)).*|(tt|dd|mm|yyyy)\W.*/i, "")),
  ]) {
    const plain = key.replace(/^(patient(en|s)?|pat|clients?|kunden)(?=.{3})|(despatienten|ofpatient)$/, "");
    const match = matchers.find(({ pattern }) => pattern.test(key) || pattern.test(plain));
    if (match) return match.field;
  }
  return undefined;
}

export const isAboutSomethingElse = (header: string) => aboutSomethingElse.test(keyOf(header));
