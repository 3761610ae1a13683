import type { Movements } from "../../figure/movement";
import ankleMobility from "./ankle-mobility";
import ankleStrength from "./ankle-strength";
import calfAndSoleStretches from "./calf-and-sole-stretches";
import calfRaises from "./calf-raises";
import toesAndArch from "./toes-and-arch";
import walksAndHops from "./walks-and-hops";

export const ankleFoot: Movements = {
  ...ankleMobility,
  ...ankleStrength,
  ...calfAndSoleStretches,
  ...calfRaises,
  ...toesAndArch,
  ...walksAndHops,
};
