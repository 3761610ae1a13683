import type { Entry } from "../../entry";

export const balance: Entry[] = [];
