import type { Exercise } from "../api/exercises";
import type { Dose, LastDose, Plan, PlanItemInput } from "../api/plans";
import type { CalendarDate } from "../dates";
import { changedDoseFields, doseOf, isSameDose } from "./dose";
import { statusOn } from "./schedule";

export interface PlanRow extends Dose {
  id: string;
  exerciseId: string;
  replacesItemId: string | null;
}

/** What the editor changes, in a plan or a template. A template's start date is empty. */
export interface PlanContent {
  name: string;
  startDate: CalendarDate;
  endDate: CalendarDate | null;
  items: PlanRow[];
}

export const emptyContent: PlanContent = { name: "", startDate: "", endDate: null, items: [] };

export interface ContentSource {
  name: string;
  startDate?: CalendarDate;
  endDate?: CalendarDate | null;
  items: readonly PlanItemInput[];
}

export function contentOf({ name, startDate = "", endDate = null, items }: ContentSource): PlanContent {
  const rows = items.map((item) => ({
    ...doseOf(item),
    id: item.id ?? "",
    exerciseId: item.exerciseId,
    replacesItemId: item.replacesItemId ?? null,
  }));
  return { name, startDate, endDate, items: rows };
}

export function isSameContent(a: PlanContent, b: PlanContent) {
  return (
    a.name.trim() === b.name.trim() &&
    a.startDate === b.startDate &&
    a.endDate === b.endDate &&
    a.items.length === b.items.length &&
    a.items.every((row, at) => {
      const other = b.items[at];
      return row === other || (row.id === other?.id && isSameDose(row, other));
    })
  );
}

/** Fresh rows for another plan or a template. Which side is affected belongs to one patient, as notes do. */
export function copyRows(
  items: readonly PlanItemInput[],
  keep: { notes: boolean; sides: boolean },
  newId: () => string,
): PlanRow[] {
  return items.map((item) => ({
    ...doseOf(item),
    id: newId(),
    exerciseId: item.exerciseId,
    replacesItemId: null,
    note: keep.notes ? (item.note ?? null) : null,
    side: keep.sides || item.side === "each" ? (item.side ?? null) : null,
  }));
}

/** The value that all have, if they agree. */
export function commonValue<Value>(values: readonly Value[]): Value | undefined {
  return new Set(values.map((value) => JSON.stringify(value))).size === 1 ? values[0] : undefined;
}

/** The therapist's last dose or else the exercise's own, on the side that the plan's other rows agree on. */
export function newRow(
  exercise: Pick<Exercise, "id" | "defaultDose" | "oneSided">,
  lastDose: LastDose | undefined,
  others: readonly PlanRow[],
  id: string,
): PlanRow {
  const side = exercise.oneSided ? commonValue(others.flatMap((row) => row.side ?? [])) : null;
  const dose = doseOf({ ...(lastDose ?? exercise.defaultDose), side });
  return { ...dose, id, exerciseId: exercise.id, replacesItemId: null };
}

/** Keeps the dose. Swapping back to the saved exercise gives the saved item back, with its logs. */
export function swappedRow(
  row: PlanRow,
  exercise: Pick<Exercise, "id" | "oneSided">,
  savedRows: readonly PlanRow[],
  id: string,
): PlanRow {
  const saved = savedRows.find((other) => other.id === row.id || other.id === row.replacesItemId);
  const dose = { ...row, exerciseId: exercise.id, side: exercise.oneSided ? row.side : null };
  return saved?.exerciseId === exercise.id
    ? { ...dose, id: saved.id, replacesItemId: saved.replacesItemId }
    : { ...dose, id, replacesItemId: saved?.id ?? row.replacesItemId };
}

export function insertRow(rows: readonly PlanRow[], row: PlanRow, at: number) {
  const others = rows.filter(({ id }) => id !== row.id);
  const index = Math.max(0, at);
  return [...others.slice(0, index), row, ...others.slice(index)];
}

// Fields that only make sense together are taken from one side together.
const doseGroups: (keyof Dose)[][] = [
  ["reps", "holdSeconds"],
  ["perWeek", "weekdays"],
];

function mergeRow(base: PlanRow, mine: PlanRow, theirs: PlanRow): PlanRow {
  const fields = changedDoseFields(base, mine).flatMap(
    (field) => doseGroups.find((group) => group.includes(field)) ?? field,
  );
  return { ...theirs, ...Object.fromEntries(fields.map((field) => [field, mine[field]])) };
}

/** Both devices' changes to `base`. Where both changed the same thing, `mine` holds. */
export function mergeContent(base: PlanContent, mine: PlanContent, theirs: PlanContent): PlanContent {
  const byId = ({ items }: PlanContent) => new Map(items.map((row) => [row.id, row]));
  const [inBase, inMine, inTheirs] = [byId(base), byId(mine), byId(theirs)];
  const sharedOrder = ({ items }: PlanContent) =>
    items.flatMap(({ id }) => (inBase.has(id) && inMine.has(id) ? id : [])).join();
  const [leading, following] = sharedOrder(mine) === sharedOrder(base) ? [theirs, mine] : [mine, theirs];

  const ids = leading.items.map(({ id }) => id);
  following.items.forEach(({ id }, at) => {
    if (!ids.includes(id)) ids.splice(ids.indexOf(following.items[at - 1]?.id ?? "") + 1, 0, id);
  });

  const items = ids.flatMap((id) => {
    const [was, own, other] = [inBase.get(id), inMine.get(id), inTheirs.get(id)];
    if (!was) return own ?? other ?? [];
    if (own && other) return mergeRow(was, own, other);
    return own && !isSameDose(was, own) ? own : [];
  });
  const pick = <Key extends keyof PlanContent>(key: Key) => (mine[key] === base[key] ? theirs : mine)[key];
  return { name: pick("name"), startDate: pick("startDate"), endDate: pick("endDate"), items };
}

/** The running plan that this one continues and would overlap, so that nothing is prescribed twice. */
export function overlappedPlan(
  id: string,
  content: PlanContent,
  plans: readonly Plan[],
  today: CalendarDate,
) {
  const continued = new Set(content.items.map((row) => row.replacesItemId));
  return plans.find(
    (plan) =>
      plan.id !== id &&
      statusOn(plan, today) === "active" &&
      (!plan.endDate || plan.endDate >= content.startDate) &&
      plan.items.some((item) => continued.has(item.id)),
  );
}
