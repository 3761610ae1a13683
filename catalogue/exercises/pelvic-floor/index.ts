import type { Entry } from "../../entry";
import { contractions } from "./contractions";
import { release } from "./release";

export const pelvicFloor: Entry[] = [...contractions, ...release];
