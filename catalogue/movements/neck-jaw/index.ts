import type { Movements } from "../../figure/movement";
import jaw from "./jaw";
import neckControl from "./neck-control";
import neckIsometrics from "./neck-isometrics";
import neckMobility from "./neck-mobility";
import neckStretches from "./neck-stretches";

export const neckJaw: Movements = {
  ...jaw,
  ...neckControl,
  ...neckIsometrics,
  ...neckMobility,
  ...neckStretches,
};
