import { landmark, landmarksNamed, type Landmark } from "../body/landmarks";
import { locate, type Skeleton } from "../body/skeleton";
import { directions, parseOffset, toNumber } from "../pose/parse";
import { add, ZERO, type Vector } from "../vector";
import { atHeight } from "./solids";

/** Where a prop is: at a landmark, perhaps shifted, perhaps staying where that was at the start. */
export interface Place {
  part: Landmark;
  offset: Vector;
  fixed: boolean;
  onFloor: boolean;
}

/** Reads "r.hand anchor left 60 size 4" into its places and its size. */
export function parsePlaces(words: string[]): { places: Place[]; size?: number } {
  const places: Place[] = [];
  let size: number | undefined;
  const at = (part: Landmark): Place => ({ part, offset: ZERO, fixed: false, onFloor: false });
  for (let index = 0; index < words.length; index++) {
    const word = words[index]!;
    const last = places.at(-1) ?? at(landmark("pelvis"));
    if (word === "size") size = toNumber(words[++index]);
    else if (word === "anchor") places.push({ ...at(last.part), fixed: true });
    else if (word === "floor") places.push({ ...at(last.part), fixed: true, onFloor: true });
    else if (word === "fixed") last.fixed = true;
    else if (word in directions) {
      if (places.length === 0) places.push(last);
      last.offset = add(last.offset, parseOffset([word, words[++index] ?? ""]).by);
    } else if (word !== "under") places.push(...landmarksNamed(word).map(at));
  }
  if (places.length === 0) throw new Error(`A prop needs a landmark, as in "weight r.hand"`);
  return { places, size };
}

/** A thing in the hand lies inside the fingers. */
export const heldPoint = (part: Landmark) =>
  part.name.endsWith(".hand") ? landmark(`${part.name[0]}.grip`) : part;

export function whereIs({ part, offset, fixed, onFloor }: Place, now: Skeleton, start: Skeleton): Vector {
  const place = add(locate(fixed ? start : now, heldPoint(part)), offset);
  return onFloor ? atHeight(place, 1) : place;
}
