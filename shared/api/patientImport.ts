import { z } from "zod";
import { limits } from "../limits";
import { importFields, importProblems, type ImportProblemCode } from "../patients/importVocabulary";
import { calendarDate, id } from "./fields";
import { patientFields } from "./patients";
import { defineRoutes } from "./route";

const importField = z.enum(importFields);
const dateOrder = z.enum(["dayFirst", "monthFirst"]);

const importOptions = z.object({
  columns: z
    .string()
    .max(5000)
    .transform((list) => list.split(","))
    .pipe(z.array(importField))
    .optional()
    .describe("Replaces the recognised columns: one field for each, joined by commas"),
  dateOrder: dateOrder.optional().describe("How to read a date such as 3/4/1961"),
  sheet: z.string().max(100).optional().describe("A workbook's sheet, by name"),
});
export type ImportOptions = z.infer<typeof importOptions>;

const importRow = z.object({
  line: z.int().describe("The row as a spreadsheet numbers it, or the contact's position in a vCard file"),
  name: z.string(),
  birthDate: calendarDate.nullable(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  address: z.string().nullable(),
  diagnosisNote: z.string(),
  insuranceNote: z.string().nullable(),
  problems: z.array(
    z.object({
      code: z.enum(Object.keys(importProblems) as ImportProblemCode[]),
      message: z.string(),
      value: z.string().describe("What the file says"),
    }),
  ),
  importable: z.boolean().describe("False without a usable name, and for someone who is there already"),
  duplicate: z
    .object({
      likeness: z.enum(["same", "likely"]),
      name: z.string(),
      patientId: id.nullable().describe("Set for a patient of the practice"),
      line: z.int().nullable().describe("Set for an earlier row of the file"),
    })
    .nullable(),
});
export type ImportRow = z.infer<typeof importRow>;

const importPreview = z.object({
  rows: z.array(importRow),
  columns: z.array(
    z.object({
      header: z.string(),
      field: importField,
      guessed: z.boolean().describe("Recognised from its content rather than its header"),
      examples: z.array(z.string()),
    }),
  ),
  dateQuestion: z
    .object({ value: z.string(), dayFirst: calendarDate, monthFirst: calendarDate })
    .nullable()
    .describe("One of the dates that the file leaves open. They stay empty until `dateOrder` is sent"),
  skippedLines: z
    .array(z.object({ line: z.int(), text: z.string() }))
    .describe("Titles and totals, at most 20"),
  sheet: z.string().nullable(),
  sheets: z.array(z.string()),
});
export type ImportPreview = z.infer<typeof importPreview>;

export const patientImportRoutes = defineRoutes({
  "POST /patients/import/preview": {
    summary: "Read a CSV, XLSX or vCard file, or pasted rows. Nothing is stored",
    access: "therapist",
    query: importOptions,
    maxBytes: limits.importBytes,
    response: importPreview,
  },
  "POST /patients/import": {
    summary: "Add a preview's rows, all or none. Whoever is there already is skipped",
    access: "therapist",
    body: z.object({ rows: z.array(patientFields).min(1).max(limits.importRows) }),
    // The file's text, and the field names that JSON repeats for each row.
    maxJsonBytes: 2 * limits.importBytes,
    response: z.object({ added: z.int(), skipped: z.int() }),
  },
});
