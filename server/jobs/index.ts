import { cleanUpJob } from "./cleanUp";
import type { Job } from "./job";

export const jobs: Job[] = [cleanUpJob];
