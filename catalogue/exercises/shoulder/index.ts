import type { Entry } from "../../entry";
import { rotatorCuff } from "./rotator-cuff";
import { assistedMotion } from "./assisted-motion";
import { stickAndPulley } from "./stick-and-pulley";
import { shoulderBlade } from "./shoulder-blade";
import { stretches } from "./stretches";
import { activeMotion } from "./active-motion";
import { isometrics } from "./isometrics";
import { pullsAndPresses } from "./pulls-and-presses";
import { weightBearing } from "./weight-bearing";
import { returnToSport } from "./return-to-sport";

export const shoulder: Entry[] = [
  ...rotatorCuff,
  ...assistedMotion,
  ...stickAndPulley,
  ...shoulderBlade,
  ...stretches,
  ...activeMotion,
  ...isometrics,
  ...pullsAndPresses,
  ...weightBearing,
  ...returnToSport,
];
