import type en from "../en/patients";

export default {} satisfies typeof en;
