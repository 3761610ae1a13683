import type { Movements } from "../../figure/movement";
import fingerMobility from "./finger-mobility";
import gripAndPinch from "./grip-and-pinch";
import thumb from "./thumb";
import wristRange from "./wrist-range";
import wristStrength from "./wrist-strength";

export const wristHand: Movements = {
  ...fingerMobility,
  ...gripAndPinch,
  ...thumb,
  ...wristRange,
  ...wristStrength,
};
