import type { Entry } from "../../entry";

export const ankleFoot: Entry[] = [];
