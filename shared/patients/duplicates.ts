import { fold, foldSpelledOut, wordsOf } from "../search/fold";

export interface Person {
  name: string;
  birthDate?: string | null;
  phone?: string | null;
  email?: string | null;
}

/** `same` is never imported a second time; `likely` is only pointed out. */
export type Likeness = "same" | "likely";

const titles = new Set(["dr", "med", "prof", "herr", "frau", "mr", "mrs", "ms"]);
const PHONE_TAIL_DIGITS = 8;
// Past this many namesakes or shared birthdays, a hint helps nobody and comparing would take quadratic time.
const MOST_COMPARED = 50;

const nameWords = (folded: string) => wordsOf(folded).filter((word) => !titles.has(word));

function keysOf({ name, birthDate, phone, email }: Person) {
  const words = nameWords(foldSpelledOut(name)).sort();
  const fullName = words.join(" ") || name;
  // The tail is the same with or without a country code.
  const phoneTail = phone?.replace(/\D/g, "").slice(-PHONE_TAIL_DIGITS) ?? "";
  return {
    words,
    birthDate,
    names: [...new Set([fullName, nameWords(fold(name)).sort().join(" ") || name])],
    born: birthDate && `${fullName}|born|${birthDate}`,
    contacts: [
      phoneTail && `${fullName}|phone|${phoneTail}`,
      email && `${fullName}|email|${email.toLowerCase()}`,
      !birthDate && !phoneTail && !email && `${fullName}|nothing`,
    ].filter((key) => typeof key === "string" && key !== "") as string[],
  };
}

/** Finds, among the people added to it, someone who is probably the same person. */
export class DuplicateFinder<Known extends Person> {
  private exact = new Map<string, Known>();
  private groups = new Map<string, { known: Known; words: string[] }[]>();

  constructor(people: Iterable<Known> = []) {
    for (const person of people) this.add(person);
  }

  add(known: Known) {
    const { words, names, born, contacts, birthDate } = keysOf(known);
    const undated = birthDate ? [] : contacts.map((key) => `${key}|undated`);
    for (const key of [born, ...contacts, ...undated])
      if (key && !this.exact.has(key)) this.exact.set(key, known);
    for (const key of birthDate ? [...names, birthDate] : names) {
      const group = this.groups.get(key) ?? [];
      if (group.length < MOST_COMPARED) group.push({ known, words });
      this.groups.set(key, group);
    }
  }

  find(person: Person): { known: Known; likeness: Likeness } | null {
    const { words, names, born, contacts, birthDate } = keysOf(person);
    // Parent and child may share a name and a phone, so two different birth dates always tell them apart.
    for (const key of born ? [born, ...contacts.map((contact) => `${contact}|undated`)] : contacts) {
      const known = this.exact.get(key);
      if (known) return { known, likeness: "same" };
    }
    const namesake = names
      .flatMap((name) => this.groups.get(name) ?? [])
      .find(({ known }) => !known.birthDate || !birthDate || known.birthDate === birthDate);
    const renamed = this.groups
      .get(birthDate ?? "")
      ?.find((other) => other.words.some((word) => words.includes(word)));
    const likely = namesake ?? renamed;
    return likely ? { known: likely.known, likeness: "likely" } : null;
  }
}
