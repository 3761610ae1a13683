import type { Entry } from "../../entry";

export const hip: Entry[] = [];
