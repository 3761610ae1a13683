import type { Entry } from "../../entry";
import { floorMobility } from "./floor-mobility";
import { directionalMovements } from "./directional-movements";
import { hingesAndLifting } from "./hinges-and-lifting";
import { uprightMobility } from "./upright-mobility";
import { backExtensors } from "./back-extensors";

export const lowBack: Entry[] = [
  ...floorMobility,
  ...directionalMovements,
  ...hingesAndLifting,
  ...uprightMobility,
  ...backExtensors,
];
