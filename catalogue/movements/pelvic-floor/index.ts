import type { Movements } from "../../figure/movement";
import contractions from "./contractions";
import release from "./release";

export const pelvicFloor: Movements = { ...contractions, ...release };
