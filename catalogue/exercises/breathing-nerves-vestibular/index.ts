import type { Entry } from "../../entry";

export const breathingNervesVestibular: Entry[] = [];
