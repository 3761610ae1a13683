import type { Movements } from "../../figure/movement";
import activeMotion from "./active-motion";
import assistedMotion from "./assisted-motion";
import isometrics from "./isometrics";
import pullsAndPresses from "./pulls-and-presses";
import returnToSport from "./return-to-sport";
import rotatorCuff from "./rotator-cuff";
import shoulderBlade from "./shoulder-blade";
import stickAndPulley from "./stick-and-pulley";
import stretches from "./stretches";
import weightBearing from "./weight-bearing";

export const shoulder: Movements = {
  ...activeMotion,
  ...assistedMotion,
  ...isometrics,
  ...pullsAndPresses,
  ...returnToSport,
  ...rotatorCuff,
  ...shoulderBlade,
  ...stickAndPulley,
  ...stretches,
  ...weightBearing,
};
