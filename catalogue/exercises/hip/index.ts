import type { Entry } from "../../entry";
import { bridges } from "./bridges";
import { abductors } from "./abductors";
import { stretches } from "./stretches";
import { extensors } from "./extensors";
import { earlyActivation } from "./early-activation";
import { adductorsAndFlexors } from "./adductors-and-flexors";
import { rotationAndMobility } from "./rotation-and-mobility";

export const hip: Entry[] = [
  ...bridges,
  ...abductors,
  ...stretches,
  ...extensors,
  ...earlyActivation,
  ...adductorsAndFlexors,
  ...rotationAndMobility,
];
