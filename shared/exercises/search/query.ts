import { fold, wordsOf } from "../../search/fold";
import { isVagueWord, longestPhrase, otherWordings, type Wording } from "./thesaurus";
import type { Vocabulary } from "./vocabulary";
import { beginsFiller, isFiller } from "./words";

/** One thing that a query asks for, and each way in which a name may say it. The first is what was typed. */
export interface Term {
  wordings: Wording[];
  /** What was typed may be only the start of a word. */
  mayBeBegun: boolean;
  /** It helps to rank, but an exercise without it still matches. */
  isOptional: boolean;
}

/** One way to understand a query. */
export interface Reading {
  terms: Term[];
  weight: number;
}

const mostWords = 10;
const longestWord = 40;
// "Atemübung" asks for no more than "Atem".
const exerciseSuffix = /^(.{3,}?)ue?bung(en)?$/;

function typedWords(query: string, vocabulary: Vocabulary) {
  const all = wordsOf(fold(query)).map((word) => word.slice(0, longestWord).replace(exerciseSuffix, "$1"));
  const telling = all.filter((word) => !isFiller(word));
  // Alone, "an" is the start of "ankle".
  return (telling.length > 0 ? telling : all).slice(0, mostWords).map((word) => {
    const withUmlauts = word.replace(/(^|[^qae])([aou])e/g, "$1$2");
    const isBetter = withUmlauts !== word && vocabulary.matching(word, true).size === 0;
    return isBetter ? withUmlauts : word;
  });
}

/** "wadendehnung" gives "waden" and "dehnung", "deadbug" gives "dead" and "bug". */
function partsOf(word: string, vocabulary: Vocabulary, mostParts = 3): string[] | undefined {
  const isPart = (part: string) => (part.length >= 3 || part === "up") && vocabulary.has(part);
  if (word.length < 5 || mostParts < 2) return undefined;
  const cuts = Array.from({ length: word.length - 4 }, (_, step) => step + 3)
    .filter((at) => isPart(word.slice(0, at)))
    .reverse();
  const even = cuts.find((at) => isPart(word.slice(at)));
  if (even) return [word.slice(0, even), word.slice(even)];
  for (const at of cuts) {
    const rest = partsOf(word.slice(at), vocabulary, mostParts - 1);
    if (rest) return [word.slice(0, at), ...rest];
  }
  return undefined;
}

function termOf(words: string[], corrections: Map<string, string[]>): Term {
  const wordings = [{ words, weight: 1 }, ...otherWordings(words)];
  const mistyped = words.length === 1 ? (corrections.get(words[0] ?? "") ?? []) : [];
  mistyped.forEach((word, place) => {
    const doubt = 0.9 - 0.05 * place;
    for (const meant of [{ words: [word], weight: 1 }, ...otherWordings([word])]) {
      wordings.push({ words: meant.words, weight: meant.weight * doubt });
    }
  });
  // Beside other words, one letter is a shape, as in "prone Y", or too little of a word to go by.
  const isLetter = words.join("").length === 1;
  return {
    wordings,
    mayBeBegun: !isLetter,
    isOptional: isLetter || words.every((word) => isVagueWord(word) || beginsFiller(word)),
  };
}

/** Takes known phrases, such as "lower back", as one term. */
function phrasesOf(words: string[]) {
  const phrases: string[][] = [];
  for (let at = 0; at < words.length;) {
    let length = Math.min(longestPhrase, words.length - at);
    while (length > 1 && otherWordings(words.slice(at, at + length)).length === 0) length--;
    phrases.push(words.slice(at, (at += length)));
  }
  return phrases;
}

function correctionsOf(words: string[], vocabulary: Vocabulary) {
  const correctable = words.filter((word) => word.length >= 3);
  const unknown = correctable.filter((word) => !vocabulary.has(word));
  // A slip can also give a real word, as "hell" for "heel".
  return new Map(
    (unknown.length > 0 ? unknown : correctable).map((word) => [word, vocabulary.corrections(word)]),
  );
}

export function readingsOf(query: string, vocabulary: Vocabulary, mendsTypos: boolean): Reading[] {
  const words = typedWords(query, vocabulary);
  if (words.length === 0) return [];
  const corrections = mendsTypos ? correctionsOf(words, vocabulary) : new Map<string, string[]>();
  const split = words.flatMap((word) =>
    otherWordings([word]).length > 0 ? [word] : (partsOf(word, vocabulary) ?? [word]),
  );
  const read = (way: string[], weight: number) => ({
    terms: phrasesOf(way).map((phrase) => termOf(phrase, corrections)),
    weight,
  });
  return split.length > words.length ? [read(words, 1), read(split, 0.9)] : [read(words, 1)];
}
