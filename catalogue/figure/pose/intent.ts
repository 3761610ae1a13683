import { controls, limbControls, type Pose } from "../body/controls";
import { touchPoints, type Landmark } from "../body/landmarks";
import { add, type Vector } from "../vector";
import { isPalm, type Contact, type Reach } from "./goals";
import { parsePose, type Instruction, type Offset, type Pace } from "./parse";
import { surfaces } from "./surfaces";

/** What the author asks of one pose, with all that carries over from the pose before. */
export interface Intent {
  angles: Pose;
  /** The controls that this pose names: exactly, or at all. */
  exact: Set<number>;
  named: Set<number>;
  /** The controls that any pose so far has named exactly. They give way less readily. */
  held: Set<number>;
  contacts: Contact[];
  reaches: Reach[];
  moves: { part: Landmark; offset: Offset }[];
  /** The limbs that are picked up and put down elsewhere on the way to this pose. */
  stepping: Set<string>;
  over?: string;
  pace?: Pace;
}

export interface Context {
  /** The base position's angles, to which a limb returns when it is put down. */
  neutral: Pose;
  /** Where a point last touched anything. */
  lastPlace(point: Landmark): Vector;
}

export function carryOver(before?: Intent): Intent {
  return {
    angles: before?.angles.slice() ?? new Float64Array(controls.length),
    exact: new Set(),
    named: new Set(),
    held: new Set(before?.held),
    contacts: before?.contacts.map((contact) => ({ ...contact })) ?? [],
    reaches: [...(before?.reaches ?? [])],
    moves: [],
    stepping: new Set(),
    over: before?.over,
  };
}

function release(intent: Intent, lets: (part: Landmark) => boolean) {
  intent.contacts = intent.contacts.filter(({ point }) => !lets(point));
  intent.reaches = intent.reaches.filter(({ part }) => !lets(part));
}

/** Moving a limb on purpose takes it off whatever it merely lay on before this pose. */
function wake(intent: Intent, control: number, earlier: Set<Contact | Reach>) {
  if (!/shoulder|elbow$|hip|knee|neck|thumb/.test(controls[control]!.name)) return;
  const limb = Object.keys(limbControls).find((name) => limbControls[name]!.includes(control));
  intent.contacts = intent.contacts.filter(
    (contact) => !(earlier.has(contact) && contact.grip === "rests" && contact.point.limb === limb),
  );
  intent.reaches = intent.reaches.filter(
    (reach) => !(earlier.has(reach) && reach.part.limb === limb && !limb.endsWith("leg")),
  );
}

function touch(intent: Intent, instruction: Extract<Instruction, { kind: "touch" }>, context?: Context) {
  const { part, grip, offset } = instruction;
  const isLimb = part.limb.includes(".");
  const current = intent.contacts.filter(({ point }) => (isLimb ? point.limb === part.limb : point === part));
  const points = touchPoints(part);
  const before = current.find(({ point }) => points.includes(point)) ?? current[0];
  const surface = instruction.surface ?? before?.surface ?? "floor";
  const { normal, arm } = surfaces[surface]!;
  const isFoot = /foot|heel|toe/.test(part.name);

  release(
    intent,
    (point) => points.includes(point) || (isFoot && point.limb === part.limb && /heel|oe/.test(point.name)),
  );
  intent.reaches = intent.reaches.filter((reach) => reach.part.limb !== part.limb);
  intent.contacts = intent.contacts.filter(
    (contact) =>
      !(
        context &&
        !part.name.endsWith(".knee") &&
        contact.grip === "rests" &&
        contact.point.limb === part.limb
      ),
  );

  const axisOfGap = normal.findIndex(Boolean);
  const travels = offset.axes.some((axis) => axis !== axisOfGap);
  const gap = offset.by[axisOfGap]! * normal[axisOfGap]!;
  points.forEach((point, index) => {
    const pin = travels && index === 0 && context ? add(context.lastPlace(point), offset.by) : undefined;
    intent.contacts.push({ point, surface, grip, gap, pin });
  });

  const suggest = (control: number, value: number) => {
    if (intent.named.has(control)) return;
    intent.angles[control] = value;
    intent.held.delete(control);
  };
  if (context && isLimb && grip === "on") {
    intent.stepping.add(part.limb);
    if (isFoot) for (const control of limbControls[part.limb]!) suggest(control, context.neutral[control]!);
  }
  if (isPalm(part) && grip !== "rests" && arm && before?.surface !== surface) {
    for (const hint of parsePose(arm, part.name[0]))
      if (hint.kind === "angle") suggest(hint.control, hint.value);
  }
}

/** Applies a pose's clauses in order. Without a context they describe a base position. */
export function applyInstructions(intent: Intent, instructions: Instruction[], context?: Context) {
  const earlier = new Set([...intent.contacts, ...intent.reaches]);
  if (instructions.some((each) => each.kind === "touch" && each.part.limb.endsWith("leg")))
    intent.over = undefined;
  for (const instruction of instructions) {
    if (instruction.kind === "angle") {
      const { control, value, exact } = instruction;
      intent.angles[control] = value;
      intent.named.add(control);
      for (const set of [intent.exact, intent.held]) {
        if (exact && context) set.add(control);
        else set.delete(control);
      }
      wake(intent, control, earlier);
    } else if (instruction.kind === "touch") {
      touch(intent, instruction, context);
    } else if (instruction.kind === "reach") {
      const { part, target, offset } = instruction;
      release(intent, ({ limb }) => limb === part.limb);
      intent.reaches.push({ part, target, offset: offset.by });
      if (part.limb.endsWith("thumb"))
        for (const control of limbControls[part.limb]!) intent.exact.delete(control);
    } else if (instruction.kind === "lift") {
      const { limb, points } = instruction;
      const whole = limb ?? (points[0]!.name.endsWith(".foot") ? points[0]!.limb : undefined);
      release(intent, (part) => part.limb === whole || points.includes(part));
    } else if (instruction.kind === "move") intent.moves.push(instruction);
    else if (instruction.kind === "over") intent.over = instruction.side;
    else if (instruction.kind === "pace") intent.pace = instruction.pace;
  }
}
