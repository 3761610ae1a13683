// The physio-practice command, run from a clone.
import path from "node:path";
import { ensureBuilt, root } from "./setup.mjs";

await ensureBuilt();
process.env.CACHE_DIR ??= path.join(root, ".cache");
await import("../dist/cli.js");
