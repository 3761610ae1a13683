import type en from "../en/exercises";

export default {} satisfies typeof en;
