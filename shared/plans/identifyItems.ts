import type { Plan, PlanItemInput } from "../api/plans";

export type IdentifiedItem = PlanItemInput & { id: string; replacesItemId: string | null };

/**
 * Gives each saved row its lasting id. A row without one takes over an unclaimed item of the same exercise,
 * and a row whose exercise was swapped becomes a new item, so that no log ever changes its meaning.
 */
export function identifyItems(
  current: Plan | null,
  rows: readonly PlanItemInput[],
  newId: () => string,
): IdentifiedItem[] {
  const known = new Map(current?.revisions.map((revision) => [revision.itemId, revision]));
  const claimedIds = new Set(rows.map((row) => row.id));
  const unclaimed = current?.items.filter((item) => !claimedIds.has(item.id)) ?? [];

  const items = rows.map((row): IdentifiedItem => {
    const index = row.id ? -1 : unclaimed.findIndex((item) => item.exerciseId === row.exerciseId);
    const id = row.id ?? (index < 0 ? undefined : unclaimed.splice(index, 1)[0]?.id) ?? newId();
    const before = known.get(id);
    if (!before) return { ...row, id, replacesItemId: row.replacesItemId ?? null };
    if (before.exerciseId !== row.exerciseId) return { ...row, id: newId(), replacesItemId: id };
    return { ...row, id, replacesItemId: before.replacesItemId };
  });

  // Where a save both drops and adds items without saying more, each new one stands in for a dropped one.
  const dropped = unclaimed.filter(({ id }) => !items.some((item) => item.replacesItemId === id));
  return items.map((item) =>
    known.has(item.id) || item.replacesItemId
      ? item
      : { ...item, replacesItemId: dropped.shift()?.id ?? null },
  );
}
