import type en from "../en/videos";

export default {} satisfies typeof en;
