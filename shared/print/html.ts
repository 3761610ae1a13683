/** Markup that is safe to print as it is. */
export class Html {
  constructor(readonly text: string) {}
}

type Value = Html | string | number | false | null | undefined | readonly Value[];

function render(value: Value): string {
  if (value instanceof Html) return value.text;
  if (Array.isArray(value)) return value.map(render).join("");
  if (value === false || value === null || value === undefined) return "";
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Builds markup in which every inserted value stays text, unless it is markup built here. */
export function markup(parts: TemplateStringsArray, ...values: Value[]) {
  return new Html(parts.map((part, index) => part + render(values[index])).join(""));
}
