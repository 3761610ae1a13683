import type { Movements } from "../../figure/movement";
import sideBendsAndRounding from "./side-bends-and-rounding";
import thoracicExtension from "./thoracic-extension";
import thoracicRotation from "./thoracic-rotation";

export const upperBack: Movements = { ...sideBendsAndRounding, ...thoracicExtension, ...thoracicRotation };
