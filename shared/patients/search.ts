import Fuse from "fuse.js";
import type { Patient } from "../api/patients";
import { spellingsOf, wordsOf } from "../search/fold";

export type Searchable = Pick<Patient, "name" | "birthDate" | "phone" | "email" | "diagnosisNote">;

/** Words have a space on both sides, so that `includes` can ask for a word's start or the whole of it. */
interface Keys {
  nameWords: string[];
  name: string;
  details: string;
  born: string;
  phone: string;
}

const ranks = { wholeWord: 0, wordStart: 1, withinWord: 2, detail: 3, typo: 4, none: Infinity };
const ENOUGH_HITS = 5;
const LONGEST_QUERY = 100;

const allWordsOf = (text: string) => [...new Set(spellingsOf(text).flatMap(wordsOf))];
const spaced = (words: string[]) => ` ${words.join(" ")} `;
const digitsOf = (text: string) => text.replace(/\D/g, "");

function bornKey(birthDate: string | null) {
  if (!birthDate) return "";
  const [year = "", month, day] = birthDate.split("-");
  const [shortYear, bareDay, bareMonth] = [year.slice(2), Number(day), Number(month)];
  return spaced([
    `${year}.${month}.${day}`,
    ...[`${day}.${month}.`, `${bareDay}.${bareMonth}.`, `${bareDay}.${month}.`, `${day}${month}`].flatMap(
      (start) => [start + year, start + shortYear],
    ),
  ]);
}

// Rows keep their identity while they do not change, so a live update prepares just one again.
const prepared = new WeakMap<Searchable, Keys>();

function keysOf(patient: Searchable) {
  let keys = prepared.get(patient);
  if (!keys) {
    const nameWords = allWordsOf(patient.name);
    keys = {
      nameWords,
      name: spaced(nameWords),
      details: spaced(allWordsOf(`${patient.email ?? ""} ${patient.diagnosisNote}`)),
      born: bornKey(patient.birthDate),
      phone: digitsOf(patient.phone ?? ""),
    };
    prepared.set(patient, keys);
  }
  return keys;
}

/** "0171 39" finds "+49 171 39…", and the other way round. */
function phoneTest(typed: string) {
  const digits = digitsOf(typed);
  const international = /^(\+|00)/.test(typed) ? digits.replace(/^00/, "") : null;
  const endings = international
    ? [international, `0${international.slice(2)}`, `0${international.slice(3)}`]
    : [digits];
  const national = /^0[1-9]\d\d/.test(digits) ? new RegExp(`^(00)?[1-9]\\d{1,2}0?${digits.slice(1)}`) : null;
  const usable = endings.filter((ending) => ending.length >= 3);
  return (phone: string) => usable.some((ending) => phone.includes(ending)) || national?.test(phone) === true;
}

interface Term {
  /** Set for a term that may be a mistyped name. */
  word?: string;
  rankIn(keys: Keys): number;
}

function numberTerm(typed: string): Term {
  const date = ` ${typed.replace(/[\s./-]+/g, ".")}`;
  const isPhone = typed.includes(".") ? () => false : phoneTest(typed);
  const word = spaced(wordsOf(typed)).trimEnd();
  return {
    rankIn({ born, phone, name, details }) {
      if (born.includes(date) || name.includes(word)) return ranks.wordStart;
      return isPhone(phone) || details.includes(word) ? ranks.detail : ranks.none;
    },
  };
}

function wordTerm(typed: string): Term {
  const spellings = spellingsOf(typed).map((written) => {
    const text = wordsOf(written).join(" ");
    // A longer text is also found within a word, as German joins its diagnoses: "Kreuzbandriss".
    const inDetails = text.length > 3 ? text : ` ${text}${text.length < 2 ? " " : ""}`;
    return { text, start: ` ${text}`, whole: ` ${text} `, inDetails };
  });
  return {
    word: spellings[0]?.text,
    rankIn({ name, details }) {
      let rank = ranks.none;
      for (const { text, start, whole, inDetails } of spellings) {
        if (name.includes(start))
          rank = Math.min(rank, name.includes(whole) ? ranks.wholeWord : ranks.wordStart);
        else if (text.length > 2 && name.includes(text)) rank = Math.min(rank, ranks.withinWord);
        else if (details.includes(inDetails)) rank = Math.min(rank, ranks.detail);
      }
      return rank;
    },
  };
}

function termsOf(query: string): Term[] {
  const isNumber = (text: string) => /^[\d\s()+./-]+$/.test(text) && /\d/.test(text);
  if (isNumber(query)) return [numberTerm(query)];
  return query
    .split(/[\s,]+/)
    .flatMap((part) => (isNumber(part) ? [numberTerm(part)] : wordsOf(part).map(wordTerm)));
}

/** Name words within a slip or two of what was typed, each with how far off it is. */
function wordsNear(typed: string, vocabulary: string[]) {
  const letters = new Set(typed);
  // fuse.js is slow on a phone, and a word that lacks three of the letters cannot come close.
  const candidates = vocabulary.filter((word) => {
    let missing = 0;
    for (const letter of letters) if (!word.includes(letter)) missing += 1;
    return missing <= (typed.length < 6 ? 1 : 2);
  });
  const fuse = new Fuse(candidates, {
    threshold: 0.34,
    distance: 10,
    includeScore: true,
    ignoreFieldNorm: true,
  });
  const near = new Map(fuse.search(typed).map(({ item, score = 0 }) => [item, score]));
  // fuse.js counts two swapped letters as two slips.
  for (let at = 1; at < typed.length; at += 1) {
    const swapped = typed.slice(0, at - 1) + typed[at] + typed[at - 1] + typed.slice(at + 1);
    for (const word of candidates) if (word.startsWith(swapped)) near.set(word, 0.1);
  }
  return near;
}

function forgiving(term: Term, vocabulary: string[]): Term {
  if (!term.word || term.word.length < 4) return term;
  const near = wordsNear(term.word, vocabulary);
  return {
    rankIn(keys) {
      let rank = term.rankIn(keys);
      for (const word of keys.nameWords) rank = Math.min(rank, ranks.typo + (near.get(word) ?? ranks.none));
      return rank;
    },
  };
}

/** Those who match every word of the query, best first. Equal matches keep their order. */
export function searchPatients<Row extends Searchable>(
  patients: readonly Row[],
  query: string,
): readonly Row[] {
  const terms = termsOf(query.trim().slice(0, LONGEST_QUERY).normalize("NFC"));
  if (terms.length === 0) return patients;

  const hitsFor = (wanted: Term[]) => {
    const hits: { patient: Row; rank: number }[] = [];
    for (const patient of patients) {
      const keys = keysOf(patient);
      let [worst, sum] = [0, 0];
      for (const term of wanted) {
        const rank = term.rankIn(keys);
        [worst, sum] = [Math.max(worst, rank), sum + rank];
        if (rank === ranks.none) break;
      }
      if (worst < ranks.none) hits.push({ patient, rank: worst * 100 + sum });
    }
    return hits;
  };

  let hits = hitsFor(terms);
  if (hits.length < ENOUGH_HITS && !query.includes("@")) {
    const vocabulary = [...new Set(patients.flatMap((patient) => keysOf(patient).nameWords))];
    hits = hitsFor(terms.map((term) => forgiving(term, vocabulary)));
  }
  return hits.sort((a, b) => a.rank - b.rank).map(({ patient }) => patient);
}

/** Does ahead of time what the first keystroke would otherwise wait for. */
export const prepareSearch = (patients: readonly Searchable[]) => patients.forEach(keysOf);
