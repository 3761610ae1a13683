import type { Movements } from "../figure/movement";
import { ankleFoot } from "./ankle-foot";
import { balance } from "./balance";
import { breathingNervesVestibular } from "./breathing-nerves-vestibular";
import { core } from "./core";
import { elbow } from "./elbow";
import { hip } from "./hip";
import { knee } from "./knee";
import { lowBack } from "./low-back";
import { neckJaw } from "./neck-jaw";
import { pelvicFloor } from "./pelvic-floor";
import { shoulder } from "./shoulder";
import { upperBack } from "./upper-back";
import { wristHand } from "./wrist-hand";

export const movementsByFolder: Record<string, Movements> = {
  "ankle-foot": ankleFoot,
  balance,
  "breathing-nerves-vestibular": breathingNervesVestibular,
  core,
  elbow,
  hip,
  knee,
  "low-back": lowBack,
  "neck-jaw": neckJaw,
  "pelvic-floor": pelvicFloor,
  shoulder,
  "upper-back": upperBack,
  "wrist-hand": wristHand,
};

export const movements: Movements = Object.assign({}, ...Object.values(movementsByFolder));
