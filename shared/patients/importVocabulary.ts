/** What a column of an imported list can hold. */
export const importFields = [
  "name",
  "firstName",
  "middleName",
  "lastName",
  "birthDate",
  "mobile",
  "phone",
  "email",
  "address",
  "street",
  "houseNumber",
  "postalCode",
  "city",
  "diagnosisNote",
  "insuranceNote",
  "ignore",
] as const;
export type ImportField = (typeof importFields)[number];

export const importProblems = {
  name_missing: "The row has no name and cannot be imported",
  name_invalid: "The name is not usable, so the row cannot be imported",
  birth_date_missing: "There is no birth date",
  birth_date_invalid: "The birth date cannot be read and is left empty",
  birth_date_implausible: "The birth date is in the future or over 120 years ago and is left empty",
  birth_date_ambiguous: "The birth date could be day-first or month-first. Send dateOrder to say which",
  century_assumed: "The year has two digits and was read as this century's",
  phone_invalid: "The phone number cannot be read and is left empty",
  phone_without_zero: "The phone number may have lost its leading zero",
  email_invalid: "The email address is not valid and is left empty",
  text_shortened: "A text was too long and is shortened",
  letters_damaged: "Some letters were already damaged in the file",
  extra_cells: "The row has more cells than the header, so its values may have slipped",
} as const;
export type ImportProblemCode = keyof typeof importProblems;
