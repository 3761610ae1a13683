import type en from "../en/invoices";

export default {} satisfies typeof en;
