// Bundles the app: `web` into dist/web, `phones` (iOS and Android) into dist/phones.
import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

const flagsByTarget = {
  web: ["--platform", "web"],
  // The Hermes compiler has no build for Linux on Arm.
  phones: ["--platform", "ios", "--platform", "android"].concat(
    process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [],
  ),
};

const [target, ...moreFlags] = process.argv.slice(2);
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
process.exit(status ?? 1);
