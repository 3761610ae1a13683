let latest = 0;

/** Orders events on this device. It follows the clock, but never goes back when the clock does. */
export function nextStamp() {
  latest = Math.max(latest + 1, Date.now());
  return latest;
}

/** Takes in a stamp from an earlier run or another tab. */
export function observeStamp(stamp: number) {
  latest = Math.max(latest, stamp);
}
