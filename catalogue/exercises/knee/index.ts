import type { Entry } from "../../entry";
import { hamstrings } from "./hamstrings";
import { jumps } from "./jumps";
import { lungesAndSteps } from "./lunges-and-steps";
import { quadriceps } from "./quadriceps";
import { rangeOfMotion } from "./range-of-motion";
import { squats } from "./squats";
import { thighStretches } from "./thigh-stretches";

export const knee: Entry[] = [
  ...quadriceps,
  ...rangeOfMotion,
  ...squats,
  ...lungesAndSteps,
  ...hamstrings,
  ...thighStretches,
  ...jumps,
];
