import type { Platform } from "../context";

/** Work that is due again after an interval. It must be safe to repeat, and to stop halfway. */
export interface Job {
  name: string;
  everyMs: number;
  run(platform: Platform): Promise<unknown>;
}
