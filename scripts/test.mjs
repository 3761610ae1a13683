import { findChromium } from "../e2e/support/chromium.mjs";
import { ensureBuilt, succeeds } from "./setup.mjs";

const missing = [
  !findChromium() && "Browser tests: no Chromium or Chrome on PATH or in CHROMIUM_PATH.",
  !process.env.TEST_DATABASE_URL && "PostgreSQL tests: TEST_DATABASE_URL names no server.",
  !process.env.SEAWEEDFS_PATH && "Tests of several machines: SEAWEEDFS_PATH names no `weed` program.",
  !process.env.CADDY_PATH && "The test of ops/Caddyfile: CADDY_PATH names no `caddy` program.",
].filter(Boolean);

if (process.env.CI === "true" && missing.length > 0) {
  console.error(`Nothing may be skipped in CI.\n${missing.join("\n")}`);
  process.exit(1);
}

await ensureBuilt();

// The checks of one stage run side by side, since each of them uses little more than one core.
const stages = [
  {
    Format: "prettier --check --log-level warn .",
    Lint: "eslint --max-warnings 0 .",
    Types: "tsc -p tsconfig.json",
    "iOS and Android bundles": "tsx scripts/export-app.mjs phones",
  },
  { "Rules, server and catalogue": "vitest run" },
  { "Phone code": "jest" },
  findChromium() ? { Browser: "playwright test" } : {},
];

async function check([name, commandLine]) {
  console.log(`\n== ${name}`);
  const startedAt = Date.now();
  const passed = await succeeds(commandLine);
  return { name, passed, seconds: Math.round((Date.now() - startedAt) / 1000) };
}

const outcomes = [];
for (const stage of stages) outcomes.push(...(await Promise.all(Object.entries(stage).map(check))));

console.log();
for (const { name, passed, seconds } of outcomes)
  console.log(`${passed ? "passed" : "FAILED"}  ${name} (${seconds} s)`);
for (const line of missing) console.log(`SKIPPED ${line}`);
process.exit(outcomes.every(({ passed }) => passed) ? 0 : 1);
