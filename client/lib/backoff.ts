const longestWaitMs = 15_000;

/** Doubles with each try. The jitter keeps devices from all returning to a restarted server at once. */
export const backoffMs = (tries: number) =>
  Math.min(500 * 2 ** tries, longestWaitMs) * (0.75 + Math.random() / 4);
