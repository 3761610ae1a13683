import type { Movements } from "../../figure/movement";
import backExtensors from "./back-extensors";
import directionalMovements from "./directional-movements";
import floorMobility from "./floor-mobility";
import hingesAndLifting from "./hinges-and-lifting";
import uprightMobility from "./upright-mobility";

export const lowBack: Movements = {
  ...backExtensors,
  ...directionalMovements,
  ...floorMobility,
  ...hingesAndLifting,
  ...uprightMobility,
};
