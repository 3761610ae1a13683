import type { Entry } from "../../entry";

export const neckJaw: Entry[] = [];
