import path from "node:path";

/** Sources run from server/ and the bundle from dist/, both one folder below the package. */
export const packageRoot = path.join(__dirname, "..");

export const runsFromSource = __filename.endsWith(".ts");
