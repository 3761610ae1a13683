import { controlIndex, fingers, sides } from "../body/controls";
import { landmark, landmarks, landmarksNamed, touchPoints, type Landmark } from "../body/landmarks";
import { clausesOf, lookUp } from "../movement";
import { add, ZERO, type Vector } from "../vector";
import { armPoses, handShapes } from "./named-poses";
import { surfaces } from "./surfaces";

/** "on" stays where it lands, "slides" may travel over its surface, "rests" also leaves when its limb is moved. */
export type Grip = "on" | "slides" | "rests";

export type Instruction =
  | { kind: "angle"; control: number; value: number; exact: boolean }
  | { kind: "touch"; part: Landmark; surface?: string; grip: Grip; offset: Offset }
  | { kind: "reach"; part: Landmark; target: Landmark; offset: Offset }
  | { kind: "lift"; limb?: string; points: Landmark[] }
  | { kind: "move"; part: Landmark; offset: Offset }
  | { kind: "over"; side: string }
  | { kind: "pace"; pace: Pace }
  | { kind: "restart" };

export type Pace = "slow" | "quick" | "hold";

export interface Offset {
  by: Vector;
  /** Which of x, y and z were named. */
  axes: number[];
}

export const directions: Record<string, Vector> = {
  ahead: [1, 0, 0],
  back: [-1, 0, 0],
  up: [0, 1, 0],
  down: [0, -1, 0],
  right: [0, 0, 1],
  left: [0, 0, -1],
};

export function toNumber(word: string | undefined): number {
  const value = Number(word);
  if (!word || Number.isNaN(value)) throw new Error(`expected a number, not "${word ?? ""}"`);
  return value;
}

/** Reads "ahead 30 up 5". "out" leads away from the midline on the side of `part`. */
export function parseOffset(words: string[], part = ""): Offset {
  const offset: Offset = { by: ZERO, axes: [] };
  for (let index = 0; index < words.length; index += 2) {
    const word = words[index] === "out" ? (part.startsWith("l.") ? "left" : "right") : words[index];
    const direction = lookUp(directions, word, "direction");
    offset.by = add(offset.by, direction, toNumber(words[index + 1]));
    offset.axes.push(direction.findIndex(Boolean));
  }
  return offset;
}

const sideOf = (name: string) => (/^[rl]\./.test(name) ? name[0] : undefined);
const bare = (name: string) => name.replace(/^[rl]\./, "");

/** Gives a paired name the side that its clause is about. */
function withSide(name: string, side: string | undefined, isPaired: boolean): string {
  if (name.startsWith("other.")) return `${side === "r" ? "l" : "r"}.${name.slice(6)}`;
  return side && isPaired ? `${side}.${name}` : name;
}

const pairedNames = new Set([
  "arm",
  "leg",
  ...[...Object.keys(controlIndex), ...Object.keys(landmarks)]
    .filter(sideOf)
    .map((name) => name.split(".")[1]),
]);

function parseAngles(joint: string, words: string[]): Instruction[] {
  if (bare(joint) === "fingers")
    return fingers.flatMap((finger) => parseAngles(`${joint[0]}.${finger}`, words));
  const pairs = words.length % 2 ? ["", ...words] : words;
  if (pairs.length === 0) throw new Error("expected a number");
  return pairs.flatMap((word, index): Instruction[] => {
    if (index % 2) return [];
    const control = lookUp(controlIndex, word ? `${joint}.${word}` : joint, "joint");
    const value = pairs[index + 1]!;
    return [
      { kind: "angle", control, value: toNumber(value.replace("~", "")), exact: !value.startsWith("~") },
    ];
  });
}

function parseVerb(verb: string, name: string, rest: string[]): Instruction[] {
  if (verb === "over") return [{ kind: "over", side: name[0]! }];
  if (verb === "lift" && /^(arm|leg)$/.test(bare(name))) return [{ kind: "lift", limb: name, points: [] }];
  return landmarksNamed(name).map((part): Instruction => {
    if (verb === "lift") return { kind: "lift", points: [part, ...touchPoints(part)] };
    const offset = parseOffset(rest, name);
    if (verb === "move") return { kind: "move", part, offset };
    return { kind: "touch", part, grip: verb === "slide" ? "slides" : "on", offset };
  });
}

function parseClause(words: string[], inherited?: string): Instruction[] {
  const [first = "", ...afterFirst] = words;
  if (first === "slow" || first === "quick" || first === "hold") return [{ kind: "pace", pace: first }];
  if (first === "start") return [{ kind: "restart" }];
  if (first === "jump")
    return parsePose(`lift leg, ankle ~-25, quick, move pelvis up ${afterFirst.join(" ")}`);

  const verb = ["lift", "step", "slide", "move", "over"].includes(first) ? first : undefined;
  const [written = "", ...rest] = verb ? afterFirst : words;
  // "ribs 1" is a breath, and "ribs" also names a pair of landmarks.
  const isPaired = pairedNames.has(written) && !(written in controlIndex && !verb);
  if (isPaired && !inherited) return sides.flatMap((side) => parseClause(words, side));
  const name = withSide(written, inherited, isPaired);
  const side = sideOf(name);
  if (verb) return parseVerb(verb, name, rest);

  const [second = "", target = "", ...offsetWords] = rest;
  if (second === "on" || second === "slides" || second === "rests") {
    const part = landmark(name);
    const offset = parseOffset(offsetWords, name);
    if (target in surfaces) return [{ kind: "touch", part, surface: target, grip: second, offset }];
    const targetName = withSide(target, side, pairedNames.has(target));
    const found = lookUp({ ...surfaces, ...landmarks }, targetName, "surface or landmark") as Landmark;
    return [{ kind: "reach", part, target: found, offset }];
  }
  if (bare(name) === "arm") return parsePose(lookUp(armPoses, second, "arm pose"), side);
  if (bare(name) === "hand") return parsePose(lookUp(handShapes, second, "hand shape"), side);
  return parseAngles(name, rest);
}

export function parsePose(text: string, side?: string): Instruction[] {
  return clausesOf(text).flatMap((words) => {
    try {
      return parseClause(words, side);
    } catch (error) {
      throw new Error(`In "${words.join(" ")}": ${(error as Error).message}`);
    }
  });
}
