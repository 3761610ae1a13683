const stayStill = () => {};

/** A browser's only vibration is a coarse buzz, which is worse than none. */
export const haptics = { tap: stayStill, tick: stayStill, success: stayStill };
