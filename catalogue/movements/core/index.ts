import type { Movements } from "../../figure/movement";
import allFours from "./all-fours";
import curls from "./curls";
import planks from "./planks";
import supineControl from "./supine-control";
import upright from "./upright";

export const core: Movements = { ...allFours, ...curls, ...planks, ...supineControl, ...upright };
