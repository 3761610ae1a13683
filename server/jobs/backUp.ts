import { backUp, pruneBackups } from "../backup/backUp";
import { DAY_MS, HOUR_MS } from "../clock";
import type { Job } from "./job";

export const backUpJob: Job = {
  name: "back-up",
  everyMs: DAY_MS,
  // Whoever runs PostgreSQL schedules its backups.
  run: async (platform) => platform.config.DATABASE_URL || backUp(platform),
};

export const pruneBackupsJob: Job = { name: "prune-backups", everyMs: HOUR_MS, run: pruneBackups };
