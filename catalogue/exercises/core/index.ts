import type { Entry } from "../../entry";

export const core: Entry[] = [];
