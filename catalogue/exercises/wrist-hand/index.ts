import type { Entry } from "../../entry";
import { wristRange } from "./wrist-range";
import { fingerMobility } from "./finger-mobility";
import { gripAndPinch } from "./grip-and-pinch";
import { thumb } from "./thumb";
import { wristStrength } from "./wrist-strength";

export const wristHand: Entry[] = [
  ...wristRange,
  ...fingerMobility,
  ...gripAndPinch,
  ...thumb,
  ...wristStrength,
];
