import type { Entry } from "../../entry";

export const knee: Entry[] = [];
