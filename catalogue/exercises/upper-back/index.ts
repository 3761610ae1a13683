import type { Entry } from "../../entry";
import { thoracicRotation } from "./thoracic-rotation";
import { thoracicExtension } from "./thoracic-extension";
import { sideBendsAndRounding } from "./side-bends-and-rounding";

export const upperBack: Entry[] = [...thoracicRotation, ...thoracicExtension, ...sideBendsAndRounding];
