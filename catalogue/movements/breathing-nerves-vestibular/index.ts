import type { Movements } from "../../figure/movement";
import breathing from "./breathing";
import nerveGlides from "./nerve-glides";
import vestibular from "./vestibular";

export const breathingNervesVestibular: Movements = { ...breathing, ...nerveGlides, ...vestibular };
