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

ensureBuilt();

const steps = {
  Format: "prettier --check --log-level warn .",
  Lint: "eslint --max-warnings 0 .",
  Types: "tsc -p tsconfig.json",
  "Rules, server and catalogue": "vitest run",
  "Phone code": "jest",
  "iOS and Android bundles": "tsx scripts/export-app.mjs phones",
  ...(findChromium() && { Browser: "playwright test" }),
};

const outcomes = Object.entries(steps).map(([name, commandLine]) => {
  console.log(`\n== ${name}`);
  const startedAt = Date.now();
  return { name, passed: succeeds(commandLine), seconds: Math.round((Date.now() - startedAt) / 1000) };
});

console.log();
for (const { name, passed, seconds } of outcomes)
  console.log(`${passed ? "passed" : "FAILED"}  ${name} (${seconds} s)`);
for (const line of missing) console.log(`SKIPPED ${line}`);
process.exit(outcomes.every(({ passed }) => passed) ? 0 : 1);
