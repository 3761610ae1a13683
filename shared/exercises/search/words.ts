import { fold, wordsOf } from "../../search/fold";

const fillers = new Set(
  `a an the and or with without for of on in at to from your into using after exercise exercises ex
   der die das dem den des ein eine einer einem und oder mit fur von vom am an auf aus im zum zur zu nach bei ubung ubungen uebung uebungen`.split(
    /\s+/,
  ),
);

export const isFiller = (word: string) => fillers.has(word);

/** "wi", while "squat with band" is being typed. */
export const beginsFiller = (word: string) => [...fillers].some((filler) => filler.startsWith(word));

/** The folded words of a text that say something. */
export const keywordsOf = (text: string) => wordsOf(fold(text)).filter((word) => !fillers.has(word));

const irregular = new Map([
  ["feet", "foot"],
  ["calves", "calf"],
  ["toes", "toe"],
  ["knees", "knee"],
  ["eyes", "eye"],
  ["knien", "knie"],
  ["knie", "knie"],
  ["knee", "knee"],
  ["wade", "wade"],
  ["waden", "wade"],
  ["arme", "arm"],
  ["armen", "arm"],
  ["ups", "up"],
  ["abs", "abs"],
]);

const ending = /(ungen|ungs?|ings?|ions?|ors?|ers?|ed|en|es|e|[^s]s)$/;

/** A rough stem for both languages at once: "stretches" and "stretching", "dehnen" and "Dehnung". */
export function stemOf(word: string) {
  const known = irregular.get(word);
  if (known) return known;
  const found = ending.exec(word)?.[0];
  if (!found) return word;
  const stem = word.slice(0, found.length === 2 && found[1] === "s" && found !== "es" ? -1 : -found.length);
  if (stem.length < 3) return word;
  // "stepping" leaves "stepp".
  return /^(ing|ed)/.test(found) ? stem.replace(/([bdgmnpt])\1$/, "$1") : stem;
}
