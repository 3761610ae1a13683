import type { Exercise } from "../../api/exercises";
import {
  equipmentLabels,
  kindLabels,
  levelLabels,
  noEquipmentLabel,
  positionLabels,
  regionLabels,
} from "../labels";
import { thesaurusWords } from "./thesaurus";
import { Vocabulary } from "./vocabulary";
import { keywordsOf } from "./words";

export type Searchable = Pick<
  Exercise,
  "title" | "aliases" | "bodyRegion" | "equipment" | "kind" | "position" | "level"
>;

/** Exercises, names and labels are known by their numbers, so that ranking runs over plain arrays. */
export interface SearchIndex<Item> {
  items: readonly Item[];
  vocabulary: Vocabulary;
  /** For each word, the names that hold it. */
  namesOfWord: number[][];
  itemOfName: number[];
  wordsOfName: number[][];
  /** The number of each item's title. Its other names follow it. */
  titleOfItem: number[];
  /** A region, kind, position, level or piece of equipment, and what is filed under it. */
  labels: { words: number[]; items: number[] }[];
}

type Label = { en: string; de: string };

// "No equipment" would otherwise be found by "no", and "On the back" by "back".
const withoutEquipment: Label = { en: "bodyweight", de: noEquipmentLabel.de };
const positions: typeof positionLabels = {
  ...positionLabels,
  supine: { en: "supine lying", de: positionLabels.supine.de },
  prone: { en: "prone lying", de: positionLabels.prone.de },
  side_lying: { en: "sidelying lying", de: positionLabels.side_lying.de },
};
const equipment: typeof equipmentLabels = {
  ...equipmentLabels,
  ankle_weight: { en: "weight", de: equipmentLabels.ankle_weight.de },
  balance_pad: { en: "pad", de: equipmentLabels.balance_pad.de },
  wall: { en: "wall", de: "" },
};

function labelsOf(item: Searchable) {
  return [
    regionLabels[item.bodyRegion],
    item.kind && kindLabels[item.kind],
    item.position && positions[item.position],
    item.level && levelLabels[item.level],
    ...(item.equipment.length > 0 ? item.equipment.map((kind) => equipment[kind]) : [withoutEquipment]),
  ].filter((label) => label !== null);
}

export function buildIndex<Item extends Searchable>(items: readonly Item[]): SearchIndex<Item> {
  const vocabulary = new Vocabulary();
  const namesOfWord: number[][] = [];
  const itemOfName: number[] = [];
  const wordsOfName: number[][] = [];
  const titleOfItem: number[] = [];
  const itemsOfLabel = new Map<Label, number[]>();

  items.forEach((item, itemNumber) => {
    titleOfItem.push(itemOfName.length);
    for (const name of [item.title, ...item.aliases]) {
      const words = keywordsOf(name).map((word) => vocabulary.add(word));
      for (const word of words) (namesOfWord[word] ??= []).push(itemOfName.length);
      itemOfName.push(itemNumber);
      wordsOfName.push(words);
    }
    for (const label of labelsOf(item)) {
      if (!itemsOfLabel.get(label)?.push(itemNumber)) itemsOfLabel.set(label, [itemNumber]);
    }
  });

  const labels = [...itemsOfLabel].map(([{ en, de }, filed]) => ({
    words: keywordsOf(`${en} ${de}`).map((word) => vocabulary.add(word)),
    items: filed,
  }));
  // So that a synonym can be corrected, or be a part of a compound, like any word of a name.
  for (const word of thesaurusWords()) vocabulary.add(word);
  return { items, vocabulary, namesOfWord, itemOfName, wordsOfName, titleOfItem, labels };
}
