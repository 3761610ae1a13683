import type { Movements } from "../../figure/movement";
import abductors from "./abductors";
import adductorsAndFlexors from "./adductors-and-flexors";
import bridges from "./bridges";
import earlyActivation from "./early-activation";
import extensors from "./extensors";
import rotationAndMobility from "./rotation-and-mobility";
import stretches from "./stretches";

export const hip: Movements = {
  ...abductors,
  ...adductorsAndFlexors,
  ...bridges,
  ...earlyActivation,
  ...extensors,
  ...rotationAndMobility,
  ...stretches,
};
