import type { Entry } from "../../entry";

export const lowBack: Entry[] = [];
