import { createHash } from "node:crypto";

/** The same seed gives the same numbers. */
export function seededRandom(seed: number) {
  let pool = Buffer.alloc(0);
  let refills = 0;
  function next() {
    if (pool.length === 0)
      pool = createHash("shake256", { outputLength: 4096 }).update(`${seed} ${refills++}`).digest();
    const value = pool.readUInt32BE();
    pool = pool.subarray(4);
    return value / 2 ** 32;
  }
  const between = (least: number, most: number) => least + Math.floor(next() * (most - least + 1));
  return {
    between,
    chance: (probability: number) => next() < probability,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item,
  };
}

export type Random = ReturnType<typeof seededRandom>;
