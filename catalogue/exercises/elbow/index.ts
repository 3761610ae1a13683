import type { Entry } from "../../entry";

export const elbow: Entry[] = [];
