import type { Entry } from "../../entry";
import { elbowRange } from "./elbow-range";
import { forearmTendons } from "./forearm-tendons";
import { upperArmStrength } from "./upper-arm-strength";

export const elbow: Entry[] = [...elbowRange, ...forearmTendons, ...upperArmStrength];
