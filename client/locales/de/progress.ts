import type en from "../en/progress";

export default {} satisfies typeof en;
