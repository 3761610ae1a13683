import type { Entry } from "../../entry";
import { breathing } from "./breathing";
import { nerveGlides } from "./nerve-glides";
import { vestibular } from "./vestibular";

export const breathingNervesVestibular: Entry[] = [...breathing, ...nerveGlides, ...vestibular];
