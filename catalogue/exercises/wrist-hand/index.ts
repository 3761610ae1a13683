import type { Entry } from "../../entry";

export const wristHand: Entry[] = [];
