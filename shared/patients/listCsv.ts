import Papa from "papaparse";
import type { Patient } from "../api/patients";
import type { Language } from "../languages";

const words = {
  en: {
    delimiter: ",",
    header: [
      "Name",
      "Date of birth",
      "Phone",
      "Email",
      "Address",
      "Diagnosis",
      "Insurance",
      "Status",
      "Adherence (%)",
      "Last activity",
    ],
    status: { invited: "invited", active: "active", archived: "archived" },
  },
  // A German spreadsheet splits at semicolons.
  de: {
    delimiter: ";",
    header: [
      "Name",
      "Geburtsdatum",
      "Telefon",
      "E-Mail",
      "Adresse",
      "Diagnose",
      "Versicherung",
      "Status",
      "Adhärenz (%)",
      "Letzte Aktivität",
    ],
    status: { invited: "eingeladen", active: "aktiv", archived: "archiviert" },
  },
} satisfies Record<Language, unknown>;

const BYTE_ORDER_MARK = "\ufeff";
// The library's own pattern lets a cell with several lines pass.
const formulaStart = /^\s*[=+\-@]|^[\t\r]/;

/** The space keeps a spreadsheet from making a number of it and dropping the zero. */
const asText = (phone: string | null) => phone?.replace(/^(\d{4})(\d+)$/, "$1 $2");

export function patientsAsCsv(patients: readonly Patient[], language: Language) {
  const { delimiter, header, status } = words[language];
  const rows = patients.map((patient) => [
    patient.name,
    patient.birthDate,
    asText(patient.phone),
    patient.email,
    patient.address,
    patient.diagnosisNote,
    patient.insuranceNote,
    status[patient.status],
    patient.adherence,
    patient.lastActivityOn,
  ]);
  return `${BYTE_ORDER_MARK}${Papa.unparse([header, ...rows], { delimiter, escapeFormulae: formulaStart, quotes: true })}\r\n`;
}
