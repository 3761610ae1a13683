import { vagueWords, leadsTo, sameMeaning } from "./synonyms";
import { keywordsOf, stemOf } from "./words";

export interface Wording {
  words: string[];
  /** 1 for what was typed, less for what may have been meant. */
  weight: number;
}

export const longestPhrase = 3;

// Words that share a stem but not a meaning: a "Kniebeuge" is a squat, a "Kniebeuger" a hamstring.
const takenAsWritten = new Set([
  "kniebeuger",
  "extensor",
  "extensors",
  "flexor",
  "flexors",
  "slide",
  "slides",
]);
const keyOf = (words: string[]) =>
  words.map((word) => (takenAsWritten.has(word) ? word : stemOf(word))).join(" ");

function build() {
  const wordings = new Map<string, Wording[]>();
  const words = new Set(vagueWords.flatMap(keywordsOf));
  const link = (phrase: string[], others: string[][], weight: number) => {
    const known = wordings.get(keyOf(phrase)) ?? [];
    wordings.set(keyOf(phrase), [...known, ...others.map((other) => ({ words: other, weight }))]);
    for (const word of phrase) words.add(word);
  };
  const groups = sameMeaning.map((group) => group.map(keywordsOf));
  for (const group of groups) for (const phrase of group) link(phrase, group, 0.85);
  for (const { target, words: sources } of leadsTo) {
    for (const source of sources) link(keywordsOf(source), [keywordsOf(target)], 0.6);
  }
  return { wordings, words, vague: new Set(vagueWords.flatMap(keywordsOf).map(stemOf)) };
}

let built: ReturnType<typeof build> | undefined;
const thesaurus = () => (built ??= build());

export const otherWordings = (phrase: string[]) => thesaurus().wordings.get(keyOf(phrase)) ?? [];
export const thesaurusWords = () => thesaurus().words;
export const isVagueWord = (word: string) => thesaurus().vague.has(stemOf(word));
