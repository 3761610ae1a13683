// Installs and builds whatever is missing or out of date. It runs before any package is installed.
import { spawn } from "node:child_process";
import { createHash } from "node:crypto";
import { once } from "node:events";
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

export const root = fileURLToPath(new URL("..", import.meta.url));

/** Runs a command line of ours, with the installed tools on PATH. Returns whether it succeeded. */
export async function succeeds(commandLine) {
  const PATH = [path.join(root, "node_modules", ".bin"), process.env.PATH].join(path.delimiter);
  const env = { ...process.env, PATH };
  const [status] = await once(spawn(commandLine, { cwd: root, env, shell: true, stdio: "inherit" }), "exit");
  return status === 0;
}

function fingerprint(inputs) {
  const hash = createHash("sha256");
  const visit = (entry) => {
    if (statSync(entry).isFile()) return hash.update(path.relative(root, entry)).update(readFileSync(entry));
    for (const name of readdirSync(entry).sort()) if (name !== "__tests__") visit(path.join(entry, name));
  };
  for (const input of inputs) visit(path.join(root, input));
  return hash.digest("hex");
}

async function ensure({ doing, commandLine, inputs, stamp, salt = "" }) {
  const stampFile = path.join(root, stamp);
  const wanted = fingerprint(inputs) + salt;
  if (existsSync(stampFile) && readFileSync(stampFile, "utf8") === wanted) return;
  console.log(`${doing}…`);
  if (!(await succeeds(commandLine))) process.exit(1);
  writeFileSync(stampFile, wanted);
}

async function ensureInstalled() {
  await ensure({
    doing: "Installing packages (a few minutes, the first time)",
    commandLine: `npm ${existsSync(path.join(root, "node_modules")) ? "install --no-save" : "ci"} --include=dev`,
    inputs: ["package-lock.json"],
    stamp: "node_modules/.installed",
    salt: process.versions.modules,
  });
}

export async function ensureBuilt() {
  await ensureInstalled();
  const common = ["shared", "scripts", "package.json", "package-lock.json"];
  await ensure({
    doing: "Building the server",
    commandLine: "tsx scripts/build-server.ts",
    inputs: ["server", "catalogue", ...common],
    stamp: "dist/.server-built",
  });
  await ensure({
    doing: "Building the browser app (a minute or two, the first time)",
    commandLine: "tsx scripts/export-app.mjs web --compress",
    inputs: ["client", "assets", "public", "app.config.ts", ...common],
    stamp: "dist/web/.built",
  });
}
