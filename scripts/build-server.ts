import { buildSync } from "esbuild";

buildSync({
  entryPoints: ["server/cli.ts", "server/demoPainter.ts"],
  outdir: "dist",
  bundle: true,
  packages: "external",
  platform: "node",
  target: "node20",
  banner: { js: "#!/usr/bin/env node" },
});
