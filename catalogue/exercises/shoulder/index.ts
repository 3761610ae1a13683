import type { Entry } from "../../entry";

export const shoulder: Entry[] = [];
