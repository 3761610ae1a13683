import type { Movements } from "../../figure/movement";

export default {} satisfies Movements;
