// npm runs this for `npm pack`, for an install from a git URL, and after any install in a clone.
import { realpathSync } from "node:fs";
import { ensureBuilt, root } from "./setup.mjs";

const command = process.env.npm_command ?? "";
const project = process.env.npm_config_local_prefix ?? root;
const isInstallInClone =
  /^(un)?install$|^(ci|update)$/.test(command) && realpathSync(project) === realpathSync(root);

if (!isInstallInClone) {
  // The outer npm's settings, such as --global or --dry-run, are not meant for our own install.
  for (const name of ["global", "prefix", "local_prefix", "dry_run"])
    delete process.env[`npm_config_${name}`];
  await ensureBuilt();
}
