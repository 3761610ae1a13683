import type en from "../en/calendar";

export default {} satisfies typeof en;
