import type { Movements } from "../../figure/movement";
import elbowRange from "./elbow-range";
import forearmTendons from "./forearm-tendons";
import upperArmStrength from "./upper-arm-strength";

export const elbow: Movements = { ...elbowRange, ...forearmTendons, ...upperArmStrength };
