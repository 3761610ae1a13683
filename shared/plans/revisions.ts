import type { ItemRevision, PlanItem } from "../api/plans";
import { laterOf, type CalendarDate } from "../dates";
import { doseOf, isSameDose } from "./dose";

export function revisionOf(item: PlanItem, from: CalendarDate | null): ItemRevision {
  const { id: itemId, exerciseId, replacesItemId } = item;
  return { itemId, exerciseId, replacesItemId, from, stopsOn: null, removed: false, ...doseOf(item) };
}

export function stopRevisions(revisions: ItemRevision[], stopsOn: CalendarDate): ItemRevision[] {
  return revisions.map((revision) => (revision.stopsOn === null ? { ...revision, stopsOn } : revision));
}

/**
 * Makes the revisions prescribe `items` from `today` on, and leaves every earlier day as it was.
 * `firstDayOfNew` says when an item that the plan never held begins.
 */
export function reviseFrom(
  revisions: ItemRevision[],
  items: PlanItem[],
  today: CalendarDate,
  firstDayOfNew: (item: PlanItem) => CalendarDate,
): ItemRevision[] {
  // A patient who travels west can go back a day, and revisions must not overlap.
  const from = revisions.reduce((date, revision) => laterOf(date, revision.stopsOn ?? date), today);
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const knownIds = new Set(revisions.map((revision) => revision.itemId));
  const unchangedIds = new Set<string>();
  const laterStarts = new Map<string, CalendarDate>();

  const kept = revisions.flatMap((revision): ItemRevision[] => {
    const item = itemsById.get(revision.itemId);
    const isRestored = item !== undefined && revision.removed && revision.stopsOn === from;
    if (revision.stopsOn !== null && !isRestored) return [revision];
    if (!item) return [{ ...revision, stopsOn: from, removed: true }];
    if (isSameDose(revision, item)) {
      unchangedIds.add(item.id);
      return [{ ...revision, stopsOn: null, removed: false }];
    }
    if (revision.from === null || revision.from < from)
      return [{ ...revision, stopsOn: from, removed: false }];
    laterStarts.set(item.id, revision.from);
    return [];
  });

  const added = items
    .filter((item) => !unchangedIds.has(item.id))
    .map((item) =>
      revisionOf(item, laterStarts.get(item.id) ?? (knownIds.has(item.id) ? from : firstDayOfNew(item))),
    );
  return [...kept, ...added];
}
