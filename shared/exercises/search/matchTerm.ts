import type { Term } from "./query";
import type { SearchIndex } from "./searchIndex";
import type { WordMatches } from "./vocabulary";

// Phones interpret this code without a JIT, hence the typed arrays and counting loops.

/** How well each name, or each item, answers a term: 0 for not at all, up to 1. */
class Qualities {
  readonly values: Float32Array;
  /** The numbers with a value, so that no loop has to pass all the others. */
  readonly found: number[] = [];

  constructor(size: number) {
    this.values = new Float32Array(size);
  }

  raise(numbers: readonly number[], quality: number) {
    const { values, found } = this;
    for (let at = 0, end = numbers.length; at < end; at++) {
      const number = numbers[at]!;
      const known = values[number]!;
      if (known === 0) found[found.length] = number;
      if (quality > known) values[number] = quality;
    }
  }
}

type Index = SearchIndex<unknown>;

/** A phrase counts only where one name holds all its words. */
function raiseByPhrase(index: Index, names: Qualities, phrase: WordMatches[], weight: number) {
  const holders = (matches: WordMatches) =>
    [...matches.keys()].reduce((sum, word) => sum + (index.namesOfWord[word]?.length ?? 0), 0);
  const rarest = phrase.reduce((a, b) => (holders(a) <= holders(b) ? a : b));
  rarest.forEach((quality, word) => {
    const candidates = index.namesOfWord[word] ?? [];
    for (let at = 0; at < candidates.length; at++) {
      const name = candidates[at]!;
      const least = Math.min(quality, qualityIn(index.wordsOfName[name]!, phrase));
      if (least > 0) names.raise([name], least * weight);
    }
  });
}

/** That of the phrase's word which these words answer least well. */
function qualityIn(words: number[], phrase: WordMatches[]) {
  let least = 1;
  for (let part = 0; part < phrase.length && least > 0; part++) {
    let best = 0;
    for (let at = 0; at < words.length; at++) {
      const quality = phrase[part]!.get(words[at]!);
      if (quality !== undefined && quality > best) best = quality;
    }
    if (best < least) least = best;
  }
  return least;
}

// A label is not found by a part of it: "Ball" does not mean "Gymnastikball".
const leastForLabel = 0.75;

function match(index: Index, { wordings, mayBeBegun }: Term) {
  const names = new Qualities(index.itemOfName.length);
  const labelled = new Qualities(index.items.length);
  const anywhere = new Qualities(index.items.length);
  const wordQualities: WordMatches = new Map();
  const labelQualities = index.labels.map(() => 0);

  wordings.forEach(({ words, weight }, place) => {
    const phrase = words.map((word) => index.vocabulary.matching(word, place === 0 && mayBeBegun));
    if (phrase.length > 1) raiseByPhrase(index, names, phrase, weight);
    else
      phrase[0]?.forEach((quality, word) =>
        wordQualities.set(word, Math.max(quality * weight, wordQualities.get(word) ?? 0)),
      );
    index.labels.forEach((label, number) => {
      const quality = qualityIn(label.words, phrase);
      if (quality >= leastForLabel)
        labelQualities[number] = Math.max(labelQualities[number]!, quality * weight);
    });
  });

  wordQualities.forEach((quality, word) => names.raise(index.namesOfWord[word] ?? [], quality));
  labelQualities.forEach((quality, number) => {
    if (quality > 0)
      for (const target of [labelled, anywhere]) target.raise(index.labels[number]!.items, quality);
  });
  const { itemOfName } = index;
  const { found, values } = names;
  const best = anywhere.values;
  for (let at = 0, end = found.length; at < end; at++) {
    const name = found[at]!;
    const item = itemOfName[name]!;
    if (best[item] === 0) anywhere.found.push(item);
    if (values[name]! > best[item]!) best[item] = values[name]!;
  }
  return { names, labelled, anywhere };
}

const mostRemembered = 12;
const remembered = new WeakMap<Index, Map<string, ReturnType<typeof match>>>();

/** Where a term is found. While the last word is being typed, those before it are remembered. */
export function matchTerm(index: Index, term: Term) {
  const recent = remembered.get(index) ?? new Map<string, ReturnType<typeof match>>();
  remembered.set(index, recent);
  const key = JSON.stringify(term);
  const matched = recent.get(key) ?? match(index, term);
  recent.delete(key);
  recent.set(key, matched);
  if (recent.size > mostRemembered) recent.delete(recent.keys().next().value!);
  return matched;
}
