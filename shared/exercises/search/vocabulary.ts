import Fuse from "fuse.js";

import { stemOf } from "./words";

/** How well a word of the index answers a typed word, from 0 to 1, by the word's number. */
export type WordMatches = Map<number, number>;

const quality = { same: 1, sameStem: 0.95, begun: 0.75, part: 0.7, inside: 0.5 };
const mostCorrections = 4;

/** The distinct words of an index. A query is compared with these, which are far fewer than the names. */
export class Vocabulary {
  readonly words: string[] = [];
  private readonly numbers = new Map<string, number>();
  private readonly byStem = new Map<string, number[]>();
  private readonly byPair = new Map<string, number[]>();

  /** Adds the word if it is new, and gives its number. */
  add(word: string) {
    const known = this.numbers.get(word);
    if (known !== undefined) return known;
    const number = this.words.push(word) - 1;
    this.numbers.set(word, number);
    file(this.byStem, stemOf(word), number);
    file(this.byPair, word.charAt(0), number);
    for (let at = 0; at < word.length - 1; at++) file(this.byPair, word.slice(at, at + 2), number);
    return number;
  }

  has(word: string) {
    return this.byStem.has(stemOf(word));
  }

  /** The word, its other forms and compounds with it; if `isTyped`, also what it is the beginning of. */
  matching(word: string, isTyped: boolean): WordMatches {
    const stem = stemOf(word);
    const matches: WordMatches = new Map();
    // A short word that is whole, as "ARO", is seldom the start of another, as "AROM".
    const begun = word.length <= 3 && this.numbers.has(word) ? quality.inside : quality.begun;
    const canBePart = stem.length >= 4 || shortParts.has(stem);
    for (const number of isTyped || canBePart ? (this.byPair.get(word.slice(0, 2)) ?? []) : []) {
      const other = this.words[number] ?? "";
      const at = other.indexOf(stem);
      if (at < 0) continue;
      const found = isTyped && other.startsWith(word) ? begun : canBePart ? this.asPart(stem, other, at) : 0;
      if (found > 0) matches.set(number, found);
    }
    for (const number of this.byStem.get(stem) ?? []) {
      matches.set(number, this.words[number] === word ? quality.same : quality.sameStem);
    }
    return matches;
  }

  /** "Wade" is a part of "Wadendehnung", but "quad" is none of "quadratus". */
  private asPart(stem: string, compound: string, at: number) {
    const rest = compound.slice(at + stem.length);
    const isFollowedByWord =
      rest.length >= 3 && [0, 1, 2, 3].some((link) => this.has(rest.slice(link)) && rest.length - link >= 3);
    if (at === 0 ? isFollowedByWord : at >= 3 && stemOf(compound.slice(at)) === stem) return quality.part;
    return (at === 0 ? stem.length >= 5 : at >= 3 && stem.length >= 4) ? quality.inside : 0;
  }

  /** The words that a mistyped one may stand for, the likeliest first. This is the slow part of a search. */
  corrections(word: string) {
    // fuse.js counts two swapped letters as two mistakes, which is too many for a short word.
    const swaps = [...word.slice(1)]
      .map((letter, at) => word.slice(0, at) + letter + word.charAt(at) + word.slice(at + 2))
      .filter((swapped) => swapped !== word && this.has(swapped));
    const candidates = this.words.filter((other) => other !== word && other.length >= word.length - 2);
    const mistakes = word.length < 8 ? 1 : 2;
    const fuse = new Fuse(candidates, {
      includeScore: true,
      ignoreFieldNorm: true,
      distance: 10 * word.length,
      threshold: (mistakes + 0.15) / word.length,
    });
    const near = fuse
      .search(word)
      .map(({ item, score = 0 }) => {
        const lengthGap = Math.abs(item.length - word.length);
        return {
          item,
          cost: score * word.length + Math.min(lengthGap, 4) * 0.3 + (item[0] === word[0] ? 0 : 0.2),
        };
      })
      .sort((a, b) => a.cost - b.cost);
    const limit = (swaps.length > 0 ? 0.9 : (near[0]?.cost ?? 0)) + 0.5;
    const likely = near.filter(({ cost }) => cost <= limit).map(({ item }) => item);
    return [...new Set([...swaps, ...likely])].slice(0, mostCorrections);
  }
}

/** Stems of three letters that German builds compounds from. */
const shortParts = new Set(["arm", "heb", "zeh", "zug", "tur"]);

function file(shelves: Map<string, number[]>, key: string, number: number) {
  const shelf = shelves.get(key);
  if (!shelf) shelves.set(key, [number]);
  else if (shelf[shelf.length - 1] !== number) shelf.push(number);
}
