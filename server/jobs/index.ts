import { backUpJob, pruneBackupsJob } from "./backUp";
import { cleanUpJob } from "./cleanUp";
import { erasureJob } from "./erasure";
import type { Job } from "./job";

export const jobs: Job[] = [erasureJob, cleanUpJob, backUpJob, pruneBackupsJob];
