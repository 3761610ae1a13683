import type { Entry } from "../../entry";

export const pelvicFloor: Entry[] = [];
