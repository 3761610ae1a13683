import { createHash } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import { build } from "esbuild";

const notForOffline = /\.(br|gz|map)$|^(sw\.js|metadata\.json)$/;

/** Writes sw.js into an exported browser app, listing the files that a start without a connection needs. */
export async function buildServiceWorker(webDir: string) {
  const entries = await readdir(webDir, { recursive: true, withFileTypes: true });
  const files = entries
    .filter((entry) => entry.isFile() && !notForOffline.test(entry.name))
    .map((entry) => path.relative(webDir, path.join(entry.parentPath, entry.name)).replaceAll(path.sep, "/"))
    .sort();
  const version = createHash("sha256");
  for (const file of files) version.update(file).update(await readFile(path.join(webDir, file)));
  await build({
    entryPoints: ["client/serviceWorker.ts"],
    outfile: path.join(webDir, "sw.js"),
    bundle: true,
    minify: true,
    define: {
      APP_FILES: JSON.stringify(files.map((file) => `/app/${file === "index.html" ? "" : file}`)),
      APP_VERSION: JSON.stringify(version.digest("hex").slice(0, 16)),
    },
  });
}
