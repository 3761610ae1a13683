/** What a demo is drawn from. docs/adding-an-exercise.md explains every word that the strings may hold. */
export interface Movement {
  /** A base position, then what differs from it at the start: "hook-lying, arm crossed". */
  start: string;
  /** The poses that follow, each naming only what changes: "lift pelvis, hip 0". A pure hold has none. */
  moves?: string | string[];
  /** The working areas, drawn in amber: "r.glutes, lowBack". */
  show?: string;
  /** Equipment that the poses do not rest on: "band r.hand l.hand". */
  props?: string;
  view?: string;
  zoom?: string;
  /** Replaces the automatic arrow: "r.knee", "r.hand push left" or "none". */
  arrows?: string;
  /** How the loop closes. By default the moves are retraced. */
  play?: "slow-back" | "hold" | "cycle" | "sequence" | "circle" | "once";
  /** Which move the thumbnail shows, counted from 1. By default the one furthest from the start. */
  still?: number;
}

export type Movements = Record<string, Movement>;

/** Raise it with any change to the drawing, so that cached pictures are made again. */
export const RENDERER_VERSION = 1;

/** Splits "a b, c" into [["a", "b"], ["c"]]. */
export function clausesOf(text = ""): string[][] {
  return text
    .split(",")
    .map((clause) => clause.trim().split(/\s+/))
    .filter((words) => words[0] !== "");
}

export function lookUp<T>(table: Record<string, T>, name: string | undefined, what: string): T {
  const found = table[name ?? ""];
  if (found !== undefined) return found;
  const known = new Set(Object.keys(table).map((key) => key.replace(/^[rl]\./, "")));
  throw new Error(`"${name ?? ""}" is no ${what}. Choose from: ${[...known].join(" ")}`);
}
