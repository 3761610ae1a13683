import type { Reading, Term } from "./query";
import type { SearchIndex } from "./searchIndex";
import type { WordMatches } from "./vocabulary";

/** How well each name, or each item, answers something: 0 for not at all, up to 1. */
class Qualities {
  readonly values: Float32Array;
  /** The numbers with a value, so that no loop has to pass all the others. */
  readonly found: number[] = [];

  constructor(size: number) {
    this.values = new Float32Array(size);
  }

  raise(numbers: readonly number[], quality: number) {
    const { values, found } = this;
    for (let at = 0; at < numbers.length; at++) {
      const number = numbers[at]!;
      const known = values[number]!;
      if (known === 0) found.push(number);
      if (quality > known) values[number] = quality;
    }
  }
}

type Index = SearchIndex<unknown>;

function raiseNames(index: Index, names: Qualities, words: WordMatches[], weight: number) {
  const raiseBy = (target: Qualities, matches: WordMatches, factor: number) =>
    matches.forEach((quality, word) => target.raise(index.namesOfWord[word] ?? [], quality * factor));
  if (words.length === 1) return raiseBy(names, words[0]!, weight);
  // A phrase counts only where one name holds all its words.
  const each = words.map((matches) => {
    const holders = new Qualities(index.itemOfName.length);
    raiseBy(holders, matches, 1);
    return holders;
  });
  for (const name of each[0]!.found) {
    let least = 1;
    for (let at = 0; at < each.length && least > 0; at++) least = Math.min(least, each[at]!.values[name]!);
    if (least > 0) names.raise([name], least * weight);
  }
}

function matchTerm(index: Index, term: Term) {
  const names = new Qualities(index.itemOfName.length);
  const labelled = new Qualities(index.items.length);
  const labelQualities = index.labels.map(() => 0);
  for (const { words, weight } of term.wordings) {
    const matches = words.map((word) => index.vocabulary.matching(word, weight === 1));
    raiseNames(index, names, matches, weight);
    index.labels.forEach((label, number) => {
      let least = 1;
      for (const match of matches) {
        let best = 0;
        for (const word of label.words) best = Math.max(best, match.get(word) ?? 0);
        least = Math.min(least, best);
      }
      // A label is not found by a part of it: "Hand" does not mean "Handtuch".
      if (least > 0.7) labelQualities[number] = Math.max(labelQualities[number]!, least * weight);
    });
  }
  labelQualities.forEach(
    (quality, number) => quality > 0 && labelled.raise(index.labels[number]!.items, quality),
  );
  return { names, labelled };
}

export interface Scores {
  /** By item; 0 for one that does not match. */
  score: Float32Array;
  /** By item: 1 where every word of the query was found. */
  isComplete: Uint8Array;
}

const weights = { anywhere: 1, oneName: 1, wholeName: 1, labels: 0.3, onlyLabels: 0.7, alias: 0.93 };
const leastShare = 0.3;

/**
 * Raises each item's score to what this reading gives it. Rare words count for more than common ones, and
 * an item scores for having the words anywhere, in one name, in a name with nothing else, and among its labels.
 */
export function scoreReading(index: Index, reading: Reading, { score, isComplete }: Scores) {
  const { items, itemOfName, lengthOfName, titleOfItem } = index;
  const inName = new Float32Array(itemOfName.length);
  const wordsInName = new Float32Array(itemOfName.length);
  const anywhere = new Float32Array(items.length);
  const inLabels = new Float32Array(items.length);
  const termsFound = new Uint8Array(items.length);
  const labelsFound = new Uint8Array(items.length);
  const hitNames: number[] = [];
  const hasRequired = reading.terms.some((term) => !term.isOptional);
  let total = 0;
  let required = 0;

  for (const term of reading.terms) {
    const { names, labelled } = matchTerm(index, term);
    const counts = hasRequired && term.isOptional ? 0 : 1;
    const rarity = Math.log(2 + items.length / (3 + names.found.length / 2 + labelled.found.length));
    const importance = (counts ? 1 : 0.2) * (names.found.length + labelled.found.length > 0 ? 1 + rarity : 1);
    const length = term.wordings[0]!.words.length;
    total += importance;
    required += counts;

    const ofItem = labelled.values.slice();
    const { found, values } = names;
    for (let at = 0; at < found.length; at++) {
      const name = found[at]!;
      const quality = values[name]!;
      const item = itemOfName[name]!;
      if (inName[name] === 0) hitNames.push(name);
      inName[name]! += quality * importance;
      wordsInName[name]! += length;
      if (quality > ofItem[item]!) ofItem[item] = quality;
    }
    for (let item = 0; item < ofItem.length; item++) {
      const quality = ofItem[item]!;
      if (quality === 0) continue;
      anywhere[item]! += quality * importance;
      termsFound[item]! += counts;
      const label = labelled.values[item]!;
      if (label === 0) continue;
      inLabels[item]! += label * importance;
      labelsFound[item]! += counts;
    }
  }

  const bestName = new Float32Array(items.length);
  for (let at = 0; at < hitNames.length; at++) {
    const name = hitNames[at]!;
    const item = itemOfName[name]!;
    const share = inName[name]! / total;
    const filled = wordsInName[name]! >= lengthOfName[name]! ? 1 : wordsInName[name]! / lengthOfName[name]!;
    const value =
      (share * weights.oneName + share * share * filled * filled * weights.wholeName) *
      (titleOfItem[item] === name ? 1 : weights.alias) *
      (share > 0.99 && filled === 1 ? 1.5 : 1);
    if (value > bestName[item]!) bestName[item] = value;
  }

  for (let item = 0; item < items.length; item++) {
    if (termsFound[item] === 0) continue;
    const share = anywhere[item]! / total;
    if (termsFound[item] === required) isComplete[item] = 1;
    else if (share < leastShare) continue;
    const labelWeight = labelsFound[item] === required ? weights.onlyLabels : weights.labels;
    const value =
      (share * weights.anywhere + bestName[item]! + (inLabels[item]! / total) * labelWeight) * reading.weight;
    if (value > score[item]!) score[item] = value;
  }
}
