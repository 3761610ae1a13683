import { matchTerm } from "./matchTerm";
import type { Reading } from "./query";
import type { SearchIndex } from "./searchIndex";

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
export function scoreReading(index: SearchIndex<unknown>, reading: Reading, { score, isComplete }: Scores) {
  const { items, itemOfName, wordsOfName, titleOfItem } = index;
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
    const { names, labelled, anywhere: ofItem } = matchTerm(index, term);
    const counts = hasRequired && term.isOptional ? 0 : 1;
    const rarity = Math.log(2 + items.length / (3 + names.found.length / 2 + labelled.found.length));
    const importance = (counts ? 1 : 0.2) * (names.found.length + labelled.found.length > 0 ? 1 + rarity : 1);
    const length = term.wordings[0]!.words.length;
    total += importance;
    required += counts;

    const { found, values } = names;
    for (let at = 0; at < found.length; at++) {
      const name = found[at]!;
      if (inName[name] === 0) hitNames.push(name);
      inName[name]! += values[name]! * importance;
      wordsInName[name]! += length;
    }
    for (let at = 0; at < ofItem.found.length; at++) {
      const item = ofItem.found[at]!;
      anywhere[item]! += ofItem.values[item]! * importance;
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
    const ratio = wordsInName[name]! / wordsOfName[name]!.length;
    const filled = ratio > 1 ? 1 : ratio;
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
