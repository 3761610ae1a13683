// Bundles the app: `web` into dist/web, `phones` (iOS and Android) into dist/phones.
import { spawnSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";
import { buildServiceWorker } from "./buildServiceWorker.ts";
import { compressFiles } from "./compressFiles.ts";

const flagsByTarget = {
  web: ["--platform", "web"],
  // The Hermes compiler has no build for Linux on Arm.
  phones: ["--platform", "ios", "--platform", "android"].concat(
    process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [],
  ),
};

const [target, ...moreFlags] = process.argv.slice(2).filter((flag) => flag !== "--compress");
const flags = flagsByTarget[target];
if (!flags) throw new Error(`Name one of: ${Object.keys(flagsByTarget).join(", ")}`);

const expo = createRequire(import.meta.url).resolve("expo/bin/cli");
const { status } = spawnSync(
  process.execPath,
  [expo, "export", "--output-dir", `dist/${target}`, ...flags, ...moreFlags],
  {
    cwd: fileURLToPath(new URL("..", import.meta.url)),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
    stdio: "inherit",
  },
);
if (status !== 0) process.exit(status ?? 1);

// Expo puts all that two lazy screens share into one file, and has no setting to keep it from loading
// first. The page only names that file; client/lib/sharedChunk.web.ts loads it when it is needed.
if (target === "web") {
  const page = new URL("../dist/web/index.html", import.meta.url);
  const sharedScript = /<script src="([^"]*\/__common-[^"]*)" defer><\/script>/;
  writeFileSync(
    page,
    readFileSync(page, "utf8").replace(sharedScript, '<meta name="shared-chunk" content="$1">'),
  );
  const folder = fileURLToPath(new URL(".", page));
  await buildServiceWorker(folder);
  if (process.argv.includes("--compress")) await compressFiles(folder);
}
