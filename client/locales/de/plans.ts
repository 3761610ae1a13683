import type en from "../en/plans";

export default {} satisfies typeof en;
