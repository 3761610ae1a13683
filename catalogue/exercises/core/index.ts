import type { Entry } from "../../entry";
import { supineControl } from "./supine-control";
import { planks } from "./planks";
import { allFours } from "./all-fours";
import { curls } from "./curls";
import { upright } from "./upright";

export const core: Entry[] = [...supineControl, ...planks, ...allFours, ...curls, ...upright];
