// Letters that Unicode does not split into a base letter and an accent.
const plainLetters: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ħ: "h",
  ı: "i",
  þ: "th",
};
const unsplittable = new RegExp(`[${Object.keys(plainLetters).join("")}]`, "g");
const spelledOut: Record<string, string> = { ä: "ae", ö: "oe", ü: "ue", ø: "oe", å: "aa" };
const notAscii = /[^ -~]/;

/** Lower case and without accents: "Søren Weiß" gives "soren weiss". */
export function fold(text: string) {
  const lower = text.toLowerCase();
  if (!notAscii.test(lower)) return lower;
  return lower
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(unsplittable, (letter) => plainLetters[letter] ?? letter);
}

/** Like `fold`, with umlauts written as on a keyboard without them: "Müller" gives "mueller". */
export function foldSpelledOut(text: string) {
  const lower = text.toLowerCase();
  if (!notAscii.test(lower)) return lower;
  return fold(lower.normalize("NFC").replace(/[äöüøå]/g, (letter) => spelledOut[letter] ?? letter));
}

/** Both folded spellings, or one where they agree. Index all of a text's, and try all of a query's. */
export function spellingsOf(text: string): string[] {
  const [plain, spelled] = [fold(text), foldSpelledOut(text)];
  return plain === spelled ? [plain] : [plain, spelled];
}

/** Splits at spaces and punctuation. An apostrophe does not split: "o'brien" is one word, "obrien". */
export function wordsOf(text: string): string[] {
  return text
    .replace(/['’`´]/g, "")
    .split(/[\s!-/:-@[-`{-~«»·\u2010-\u2027]+/)
    .filter(Boolean);
}
