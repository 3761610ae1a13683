import { backUpJob, pruneBackupsJob } from "./backUp";
import { cleanUpJob } from "./cleanUp";
import type { Job } from "./job";

export const jobs: Job[] = [cleanUpJob, backUpJob, pruneBackupsJob];
