interface Identified {
  id: string;
}

/** Replaces the item with the same id, or else adds it at the end. */
export function upsertById<Item extends Identified>(list: Item[], item: Item): Item[] {
  return list.some(({ id }) => id === item.id) ? patchById(list, item.id, () => item) : [...list, item];
}

export function patchById<Item extends Identified>(
  list: Item[],
  id: string,
  change: Partial<Item> | ((item: Item) => Item),
): Item[] {
  const index = list.findIndex((item) => item.id === id);
  const item = list[index];
  if (!item) return list;
  const patched = [...list];
  patched[index] = typeof change === "function" ? change(item) : { ...item, ...change };
  return patched;
}

export function removeById<Item extends Identified>(list: Item[], id: string): Item[] {
  return list.some((item) => item.id === id) ? list.filter((item) => item.id !== id) : list;
}
