import type { Entry } from "../../entry";

export const upperBack: Entry[] = [];
