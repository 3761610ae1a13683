import type { Movements } from "../../figure/movement";
import hamstrings from "./hamstrings";
import jumps from "./jumps";
import lungesAndSteps from "./lunges-and-steps";
import quadriceps from "./quadriceps";
import rangeOfMotion from "./range-of-motion";
import squats from "./squats";
import thighStretches from "./thigh-stretches";

export const knee: Movements = {
  ...hamstrings,
  ...jumps,
  ...lungesAndSteps,
  ...quadriceps,
  ...rangeOfMotion,
  ...squats,
  ...thighStretches,
};
