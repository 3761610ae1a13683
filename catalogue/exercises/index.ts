import type { Entry } from "../entry";
import { neckJaw } from "./neck-jaw";
import { shoulder } from "./shoulder";
import { elbow } from "./elbow";
import { wristHand } from "./wrist-hand";
import { upperBack } from "./upper-back";
import { lowBack } from "./low-back";
import { core } from "./core";
import { pelvicFloor } from "./pelvic-floor";
import { hip } from "./hip";
import { knee } from "./knee";
import { ankleFoot } from "./ankle-foot";
import { balance } from "./balance";
import { breathingNervesVestibular } from "./breathing-nerves-vestibular";

export const entries: Entry[] = [
  ...neckJaw,
  ...shoulder,
  ...elbow,
  ...wristHand,
  ...upperBack,
  ...lowBack,
  ...core,
  ...pelvicFloor,
  ...hip,
  ...knee,
  ...ankleFoot,
  ...balance,
  ...breathingNervesVestibular,
];
