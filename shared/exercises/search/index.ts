import { fold } from "../../search/fold";
import { readingsOf } from "./query";
import { scoreReading, type Scores } from "./rank";
import { buildIndex, type Searchable, type SearchIndex } from "./searchIndex";

export interface SearchResult<Item> {
  /** The best first. */
  items: readonly Item[];
  /** False when nothing has all the words, and these only come closest. */
  isExact: boolean;
  /** Whether a search that mends typos could do better. */
  mayBeMistyped: boolean;
}

const indexes = new WeakMap<readonly Searchable[], SearchIndex<Searchable>>();

/** Builds the list's index, once. Call it ahead of time to keep the first keystroke quick. */
export function prepareSearch<Item extends Searchable>(items: readonly Item[]) {
  if (!indexes.has(items)) indexes.set(items, buildIndex(items));
  return indexes.get(items) as SearchIndex<Item>;
}

const mostNearMisses = 30;

/** Sorts numbers that hold score and place together, which needs no comparing function. */
function bestFirst<Item>(items: readonly Item[], score: Float32Array, isWanted: Uint8Array | Float32Array) {
  const count = items.length;
  const keys = new Float64Array(count);
  let found = 0;
  for (let item = 0; item < count; item++) {
    if (isWanted[item]) keys[found++] = (((10 - score[item]!) * 10_000) | 0) * count + item;
  }
  const sorted = keys.subarray(0, found).sort();
  const ranked: Item[] = [];
  for (let at = 0; at < found; at++) ranked.push(items[sorted[at]! % count]!);
  return ranked;
}

/** One letter begins a word in nearly every exercise's names, so only titles are asked, and none is ranked. */
function withInitial<Item>(
  { items, vocabulary, wordsOfName, titleOfItem }: SearchIndex<Item>,
  letter: string,
) {
  const begins = (word: number) => vocabulary.words[word]![0] === letter;
  return items.filter((_, item) => wordsOfName[titleOfItem[item]!]!.some(begins));
}

function run<Item extends Searchable>(
  items: readonly Item[],
  query: string,
  mendsTypos: boolean,
): SearchResult<Item> {
  if (query.trim() === "") return { items, isExact: true, mayBeMistyped: false };
  const index = prepareSearch(items);
  const letter = fold(query.trim());
  if (letter.length === 1) return { items: withInitial(index, letter), isExact: true, mayBeMistyped: false };
  const scores: Scores = { score: new Float32Array(items.length), isComplete: new Uint8Array(items.length) };
  for (const reading of readingsOf(query, index.vocabulary, mendsTypos)) scoreReading(index, reading, scores);

  const hits = bestFirst(items, scores.score, scores.isComplete);
  if (hits.length > 0) return { items: hits, isExact: true, mayBeMistyped: false };
  const nearMisses = bestFirst(items, scores.score, scores.score).slice(0, mostNearMisses);
  return { items: nearMisses, isExact: false, mayBeMistyped: !mendsTypos };
}

/** Ranks by words, their beginnings, forms and synonyms. It is quick enough for every keystroke. */
export const quickSearch = <Item extends Searchable>(items: readonly Item[], query: string) =>
  run(items, query, false);

/** The same, and where that finds nothing, again with typos mended. */
export function searchExercises<Item extends Searchable>(items: readonly Item[], query: string) {
  const quick = quickSearch(items, query);
  return quick.mayBeMistyped ? run(items, query, true) : quick;
}
