import type { Entry } from "../../entry";
import { neckMobility } from "./neck-mobility";
import { neckStretches } from "./neck-stretches";
import { neckControl } from "./neck-control";
import { neckIsometrics } from "./neck-isometrics";
import { jaw } from "./jaw";

export const neckJaw: Entry[] = [
  ...neckMobility,
  ...neckStretches,
  ...neckControl,
  ...neckIsometrics,
  ...jaw,
];
