// "1. ", "2) " or "- " as people type them; "1.5 kg" is no such mark.
const listMark = /^(\d{1,2}[.)]|[-•*])\s+/;

/** One step a line, without any numbering of its own. */
export function stepsOf(instructions: string) {
  return instructions
    .split(/[\r\n]+/)
    .map((line) => line.trim().replace(listMark, ""))
    .filter(Boolean);
}
